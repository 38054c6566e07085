/// <reference types="vite/client" />
import { getGlobalDispatcher, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

const RESTART_DELAY_MS = 3_000;

/** Sets the worker's URL, and restarts the worker each time that its script fails to load. */
export function configureWorker(): void {
  setWorkerUrl(workerUrl);
  const dispatcher = getGlobalDispatcher();
  dispatcher.on('error', () =>
    setTimeout(() => dispatcher.ensureWorkers(), RESTART_DELAY_MS),
  );
}

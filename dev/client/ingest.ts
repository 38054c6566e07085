import { createApi, type Schemas } from './api';
import { waitUntil } from './waitUntil';

export type Fix = Schemas['TrackerFixRequest'];

const MAX_FIXES_PER_REQUEST = 1000;
const EVALUATION_TIMEOUT_MS = 300_000;

/** Posts the fixes in order, and throws if the server rejects one. */
export async function sendFixes(
  serverUrl: string,
  ingestKey: string,
  fixes: Fix[],
) {
  const api = createApi(serverUrl, ingestKey);
  for (let start = 0; start < fixes.length; start += MAX_FIXES_PER_REQUEST) {
    const batch = fixes.slice(start, start + MAX_FIXES_PER_REQUEST);
    // The OpenAPI file declares the single-fix body only.
    const body = batch as unknown as Fix;
    const { rejections } = await api.post('/ingest', { body });
    if (rejections.length > 0) {
      throw new Error(`/ingest rejected ${JSON.stringify(rejections)}`);
    }
  }
}

/** Resolves once every fix that was stored before this call is evaluated. */
export async function waitForEvaluation(serverUrl: string) {
  const api = createApi(serverUrl);
  const startTime = Date.now();
  await waitUntil(
    'the evaluation of stored fixes',
    async () => {
      const elapsedSeconds = (Date.now() - startTime) / 1000;
      const { evaluationLagSeconds } = await api.get('/health');
      return evaluationLagSeconds <= elapsedSeconds;
    },
    EVALUATION_TIMEOUT_MS,
  );
}

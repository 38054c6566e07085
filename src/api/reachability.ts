import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getPlatform, type Unsubscribe } from '../platform';
import { sendRequest } from './http';

const RETRY_INTERVAL_MS = 3_000;
const PING_TIMEOUT_MS = 5_000;

let latestCheckId = 0;
let appliedCheckId = 0;

/** Pings the server. "Online" means that it answers, whatever the device's network claims. */
export async function checkReachability(): Promise<void> {
  const checkId = ++latestCheckId;
  const isReachable = await sendRequest({
    url: '/ping',
    timeout: PING_TIMEOUT_MS,
  }).then(
    response => response.status === 204,
    () => false,
  );
  // On a slow link each ping is still pending when the next starts.
  if (checkId > appliedCheckId) {
    appliedCheckId = checkId;
    onlineManager.setOnline(isReachable);
  }
}

export function monitorReachability(): Unsubscribe {
  // Replaces the listener with which TanStack Query follows the browser's own events.
  onlineManager.setEventListener(() =>
    getPlatform().subscribeToNetworkChanges(checkReachability),
  );
  onlineManager.setOnline(true);
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) {
      checkReachability();
    }
  }, RETRY_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    onlineManager.setEventListener(() => undefined);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

import { useEffect } from 'react';
import { useIsForeground } from '../utils/useIsForeground';
import { useLivePositions } from './livePositions';
import { queryClient, refetchResources } from './queryClient';
import { checkReachability, useIsOnline } from './reachability';
import { openSocket, useSocket } from './socket';

const DISCONNECTED_POLL_INTERVAL_MS = 30_000;
/** No event announces what changes with the date, such as today's distance. */
const CONNECTED_POLL_INTERVAL_MS = 10 * 60_000;

/** Keeps the cache current while a user is signed in: by socket, or else by polling. */
export function useConnection(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isConnected = useSocket(state => state.isConnected);

  useLivePositions();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    checkReachability();
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    const { socket, isConnected: wasConnected } = useSocket.getState();
    if (!wasConnected) {
      // Socket.IO ignores connect() during its reconnection delay, which disconnect() ends.
      socket?.disconnect();
      socket?.connect();
    }
  }, [isForeground]);

  // After the effect above, which would otherwise interrupt the first connection.
  useEffect(() => (isOnline ? openSocket() : undefined), [isOnline]);

  useEffect(() => {
    const timer = setInterval(
      () => refetchResources('vehicles', 'alerts'),
      isConnected ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isConnected]);
}

import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { getPlatform, type Unsubscribe } from '../platform';
import { refetchQueries, refetchResources } from './queryClient';
import { checkReachability } from './reachability';
import { getServerUrl } from './serverUrl';
import { getAccessToken, refreshAccessToken } from './session';
import type { LiveSocket } from './transport';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export const useSocket = create<{
  socket: LiveSocket | null;
  isConnected: boolean;
}>(() => ({
  socket: null,
  isConnected: false,
}));

/** Connects the signed-in user's socket, and keeps it connected until the result is called. */
export function openSocket(): Unsubscribe {
  // An empty token makes the server refuse, which leads to the retry below.
  const getToken = () => getAccessToken().catch(() => '');
  const socket = getPlatform().transport.createSocket(getServerUrl(), getToken);
  let isClosed = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection itself, but not one that the server refused or ended.
  async function handleConnectionLoss() {
    useSocket.setState({ isConnected: false });
    if (socket.active) {
      checkReachability();
      return;
    }
    await refreshAccessToken().catch(() => {});
    if (!isClosed) {
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    useSocket.setState({ isConnected: true });
    // Events are not replayed, so anything may have changed since the last fetch.
    refetchQueries();
  });
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('access', () => refetchQueries());
  socket.on('change', ({ resource }: { resource: string }) =>
    refetchResources(resource),
  );
  useSocket.setState({ socket });
  socket.connect();

  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.off('disconnect', handleConnectionLoss);
    socket.disconnect();
    useSocket.setState({ socket: null, isConnected: false });
  };
}

/** Calls `handler` for each `event`. The socket carries the events of all of the user's fleets. */
export function useSocketEvent<Payload>(
  event: string,
  handler: (payload: Payload) => void,
): void {
  const socket = useSocket(state => state.socket);
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Payload) => handleEvent(payload);
    socket?.on(event, listener);
    return () => {
      socket?.off(event, listener);
    };
  }, [socket, event]);
}

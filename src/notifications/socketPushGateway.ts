import { api } from '../api/client';
import { useSocket } from '../api/socket';
import type { PushGateway, PushMessage } from '../platform/notifications';

/** Receives the server's push outbox over the app's socket, so only while the app runs. */
export function createSocketPushGateway(): PushGateway {
  const callbacks = new Set<(message: PushMessage) => void>();

  function deliverMessages(messages: PushMessage[]): void {
    callbacks.forEach(callback => messages.forEach(item => callback(item)));
  }

  useSocket.subscribe(({ socket }, previous) => {
    if (socket !== previous.socket) {
      previous.socket?.off('push', deliverMessages);
      socket?.on('push', deliverMessages);
    }
  });

  return {
    async register(token) {
      await api.put('/push-token', { body: { token } });
      deliverMessages((await api.get('/pushes')).results);
    },

    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}

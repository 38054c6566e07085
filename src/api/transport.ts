import type { AxiosAdapter } from 'axios';
import { io, type Socket } from 'socket.io-client';

export type LiveSocket = Pick<
  Socket,
  'on' | 'off' | 'connect' | 'disconnect' | 'active'
>;

/** How the app reaches a server. Screen tests pass in the in-memory server's. */
export interface Transport {
  httpAdapter?: AxiosAdapter;
  createSocket(serverUrl: string, getToken: () => Promise<string>): LiveSocket;
}

export const networkTransport: Transport = {
  createSocket: (serverUrl, getToken) =>
    io(serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: 1_000,
      reconnectionDelayMax: 30_000,
      auth: sendCredentials =>
        getToken().then(token => sendCredentials({ token })),
    }),
};

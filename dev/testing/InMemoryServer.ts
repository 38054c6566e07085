import { EventEmitter } from 'node:events';
import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  Method,
  PathWith,
  RequestBody,
  ResponseBody,
} from '../../src/api/operations';
import type { LiveSocket, Transport } from '../../src/api/transport';
import type { Schemas } from '../../src/api/types';

export interface RecordedRequest<Body = unknown> {
  method: string;
  url: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  authorization?: string;
}

type Handler<Body = never, Response = unknown> = (
  request: RecordedRequest<Body>,
) => Response | Promise<Response>;

/** Thrown by a handler to answer with an error. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ApiError'] = {
      code: 'error',
      message: `HTTP ${status}`,
    },
  ) {
    super(body.message);
  }
}

/** Answers the app's requests from handlers typed by the OpenAPI file. It repeats no rule logic. */
export class InMemoryServer implements Transport {
  isReachable = true;
  readonly requests: RecordedRequest[] = [];
  private routes: { method: string; pattern: RegExp; handler: Handler }[] = [];
  private sockets = new Set<EventEmitter>();

  /** A later handler replaces an earlier one. */
  handle<M extends Method, Path extends PathWith<M>>(
    method: M,
    template: Path,
    handler: Handler<RequestBody<M, Path>, ResponseBody<M, Path>>,
  ): void {
    const pattern = new RegExp(
      `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    );
    this.routes.unshift({ method, pattern, handler });
  }

  fail<M extends Method>(
    method: M,
    template: PathWith<M>,
    status: number,
    body?: Schemas['ApiError'],
  ): void {
    this.handle(method, template, () => {
      throw new HttpError(status, body);
    });
  }

  listRequests(method: Method, url: string): RecordedRequest[] {
    return this.requests.filter(
      request => request.method === method && request.url === url,
    );
  }

  /** Sends a Socket.IO event to the app. Call it inside `act`. */
  emit(event: string, payload?: unknown): void {
    this.sockets.forEach(socket => socket.emit(event, payload));
  }

  httpAdapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { statusText: '', headers: {}, config };
    try {
      const data = await this.dispatch(config);
      return {
        ...response,
        status: data === undefined ? 204 : 200,
        data: structuredClone(data),
      };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: error.status,
        data: error.body,
      });
    }
  };

  createSocket = (): LiveSocket => {
    const socket = Object.assign(new EventEmitter(), {
      active: true,
      connect: () => {
        if (this.isReachable && !this.sockets.has(socket)) {
          this.sockets.add(socket);
          socket.emit('connect');
        }
      },
      disconnect: () => this.sockets.delete(socket),
    });
    return socket as unknown as LiveSocket;
  };

  private dispatch({
    method = '',
    url: target = '',
    params,
    data,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const [url = '', search] = target.split('?');
    const route = this.routes.find(
      route => route.method === method && route.pattern.test(url),
    );
    const request = {
      method,
      url,
      path: { ...route?.pattern.exec(url)?.groups },
      query: { ...Object.fromEntries(new URLSearchParams(search)), ...params },
      body: typeof data === 'string' ? JSON.parse(data) : data,
      authorization: headers.Authorization?.toString(),
    };
    this.requests.push(request);
    if (!route) {
      throw new HttpError(501);
    }
    return route.handler(request as RecordedRequest<never>);
  }
}

import axios, { isAxiosError } from 'axios';
import type { components, paths } from '../../src/api/schema';

export type Schemas = components['schemas'];
export type Api = ReturnType<typeof createApi>;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Route<M extends Method> = {
  [R in keyof paths]: paths[R] extends Record<M, object> ? R : never;
}[keyof paths];
type Json<Body> = { content: { 'application/json': Body } };
type RequestBody<Operation> = Operation extends {
  requestBody?: Json<infer Body>;
}
  ? Body
  : unknown;
type RequestOptions<Operation> = Operation extends { parameters: infer Input }
  ? Omit<Input, 'header' | 'cookie'> & { body?: RequestBody<Operation> }
  : never;
type SuccessResponse<Operation> = Operation extends {
  responses: infer Responses;
}
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)]
  : never;
type ResponseBody<Response> =
  Response extends Json<infer Body> ? Body : undefined;

export class RequestError extends Error {
  constructor(
    message: string,
    /** Undefined when no response arrived. */
    readonly status: number | undefined,
  ) {
    super(message);
  }
}

/**
 * A client for scripts and tests, typed by the OpenAPI file. Each method
 * returns the response body, or throws a RequestError.
 */
export function createApi(baseURL: string, bearerToken?: string) {
  const client = axios.create({
    baseURL,
    proxy: false,
    headers: bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {},
  });

  function bindMethod<M extends Method>(method: M) {
    return async <R extends Route<M>>(
      route: R,
      options?: RequestOptions<paths[R][M]>,
    ): Promise<ResponseBody<SuccessResponse<paths[R][M]>>> => {
      const { path, query, body } = (options ?? {}) as {
        path?: Record<string, string>;
        query?: object;
        body?: unknown;
      };
      const url = route.replace(/{(\w+)}/g, (_, name: string) =>
        encodeURIComponent(String(path?.[name])),
      );
      try {
        const request = { method, url, params: query, data: body };
        return (await client.request(request)).data;
      } catch (error) {
        if (!isAxiosError(error)) {
          throw error;
        }
        const { status, data } = error.response ?? {};
        const reason = status ? `${status} ${JSON.stringify(data)}` : error;
        throw new RequestError(
          `${method.toUpperCase()} ${route} failed: ${reason}`,
          status,
        );
      }
    };
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

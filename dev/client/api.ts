import axios, { isAxiosError } from 'axios';
import type {
  Method,
  PathWith,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from '../../src/api/operations';
import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];
export type Api = ReturnType<typeof createApi>;

type RequestOptions<
  M extends Method,
  Path extends PathWith<M>,
> = RequestParameters<M, Path> & { body?: RequestBody<M, Path> };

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
    return async <Path extends PathWith<M>>(
      route: Path,
      options?: RequestOptions<M, Path>,
    ): Promise<ResponseBody<M, Path>> => {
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

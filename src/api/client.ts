import { type AxiosRequestConfig, isCancel } from 'axios';
import { useSession } from '../store/session';
import { getApiError, getErrorStatus } from './errors';
import { sendRequest } from './http';
import type {
  Method,
  PathWith,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './operations';
import { refetchResources } from './queryClient';
import { checkReachability } from './reachability';
import { getAccessToken, refreshAccessToken } from './session';

const BYTE_ORDER_MARK = '\uFEFF';

type RequestOptions<
  M extends Method,
  Path extends PathWith<M>,
> = RequestParameters<M, Path> & {
  body?: RequestBody<M, Path>;
  signal?: AbortSignal;
};

/** The options may be omitted only if none of them is required. */
type RequestArguments<M extends Method, Path extends PathWith<M>> =
  object extends RequestOptions<M, Path>
    ? [options?: RequestOptions<M, Path>]
    : [options: RequestOptions<M, Path>];

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function buildConfig(
  method: Method,
  template: string,
  options: unknown = {},
): AxiosRequestConfig {
  const { path, query, body, signal } = options as UntypedOptions;
  const url = template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(path?.[name] ?? ''),
  );
  // Without this header, React Native on Android refuses a FormData body.
  const headers =
    body instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : {};
  return { method, url, headers, params: query, data: body, signal };
}

/** Adds the access token, and refreshes it once if the server says that it expired. */
async function sendWithToken<Data>(config: AxiosRequestConfig): Promise<Data> {
  const { userId } = useSession.getState();
  const send = async (token: string | null) => {
    const headers = {
      ...config.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const { data } = await sendRequest<Data>({ ...config, headers });
    const currentUserId = useSession.getState().userId;
    // The caller would put the response into the new user's cache.
    if (currentUserId !== null && currentUserId !== userId) {
      throw new Error(
        `Another user signed in during the request to ${config.url}.`,
      );
    }
    return data;
  };
  try {
    return await send(userId && (await getAccessToken()));
  } catch (error) {
    const isSameUser =
      userId !== null && useSession.getState().userId === userId;
    if (isSameUser && getApiError(error)?.code === 'sign_in_expired') {
      return send(await refreshAccessToken());
    }
    throw error;
  }
}

async function requestData<Data>(config: AxiosRequestConfig): Promise<Data> {
  try {
    return await sendWithToken(config);
  } catch (error) {
    if (getErrorStatus(error) === 403) {
      // The role changed. Its refetch hides the action.
      refetchResources('fleets');
    } else if (!getApiError(error) && !isCancel(error)) {
      checkReachability();
    }
    throw error;
  }
}

function createMethod<M extends Method>(method: M) {
  return <Path extends PathWith<M>>(
    template: Path,
    ...[options]: RequestArguments<M, Path>
  ) =>
    requestData<ResponseBody<M, Path>>(buildConfig(method, template, options));
}

export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};

/** Returns a CSV file's text with its byte order mark, which decoding a response removes. */
export async function downloadCsv<Path extends PathWith<'get'>>(
  template: Path,
  ...[options]: RequestArguments<'get', Path>
): Promise<string> {
  const text = await requestData<string>(buildConfig('get', template, options));
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

export interface Page<Item> {
  results: Item[];
  next: string | null;
}

/** Follows a page's `next` URL, on the configured server whatever host that URL names. */
export function fetchNextPage<Item>(
  nextUrl: string,
  signal?: AbortSignal,
): Promise<Page<Item>> {
  return requestData({ url: nextUrl.replace(/^https?:\/\/[^/]+/, ''), signal });
}

export async function fetchAllPages<Item>(
  firstPage: Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await firstPage;
  const items = [...page.results];
  while (page.next) {
    page = await fetchNextPage<Item>(page.next);
    items.push(...page.results);
  }
  return items;
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import { getUserStorage } from '../store/userStorage';

export const CACHE_KEY = 'cache';
const PERSIST_INTERVAL_MS = 2_000;

/** Spread into a query's options to keep its data on the device, for use offline. */
export const PERSISTED_QUERY = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed request shows its error with a retry button, instead of a longer wait.
    queries: { retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Restores and persists the queries of `userId`. Returns the function that stops persisting. */
export async function openUserCache(userId: string): Promise<() => void> {
  const storage = getUserStorage(userId);
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: PERSIST_INTERVAL_MS,
    storage: {
      ...storage,
      // A throttled write can arrive after sign-out.
      setItem: (key, value) => isOpen && storage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: version };
  // An unreadable cache is discarded by the call itself, and the server has the data.
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => {});
  queryClient.invalidateQueries();
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: query =>
        !!query.meta?.isPersisted && query.state.data !== undefined,
    },
  });
  return () => {
    isOpen = false;
    unsubscribe();
  };
}

export function deleteUserCache(userId: string): void {
  getUserStorage(userId).removeItem(CACHE_KEY);
}

/** Refetches every query whose key starts with `queryKey`. The default is all of them. */
export async function refetchQueries(queryKey: QueryKey = []): Promise<void> {
  // invalidateQueries does not restart a first fetch, whose response may predate the change.
  await queryClient.cancelQueries({
    queryKey,
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refetches every query whose key starts with one of `resources`. */
export async function refetchResources(...resources: string[]): Promise<void> {
  await Promise.all(resources.map(resource => refetchQueries([resource])));
}

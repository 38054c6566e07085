import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PERSISTED_QUERY, queryClient } from './queryClient';
import type { Schemas } from './types';

export type NotificationPreferences = Schemas['NotificationPreferences'];

const MAX_PUSHES_PER_CONFIRMATION = 1_000;

const preferencesQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: ['notification-preferences'],
  queryFn: ({ signal }) => api.get('/notification-preferences', { signal }),
});

export function useNotificationPreferences() {
  return useQuery(preferencesQuery);
}

/** Shows a change at once, and sends the changes one at a time in their order. */
export function useUpdateNotificationPreferences() {
  const { queryKey } = preferencesQuery;
  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'notification-preferences' },
    mutationFn: (body: Partial<NotificationPreferences>) =>
      api.patch('/notification-preferences', { body }),
    onMutate(changes) {
      queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(
        queryKey,
        previous && { ...previous, ...changes },
      );
      return previous;
    },
    onSettled(saved, _error, _changes, previous) {
      // An earlier response would undo the changes that are still queued.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        queryClient.setQueryData(queryKey, saved ?? previous);
      }
    },
  });
}

export function confirmPushes(pushIds: string[]): Promise<unknown> {
  return api.post('/pushes/confirm', {
    body: { pushIds: pushIds.slice(-MAX_PUSHES_PER_CONFIRMATION) },
  });
}

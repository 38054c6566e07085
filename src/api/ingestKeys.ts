import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type IngestKey = Schemas['IngestKey'];

/** A vehicle's key covers its own tracker. A fleet's key covers all of its vehicles. */
export type KeyScope = { vehicleId: string } | { fleetId: string };

const getQueryKey = (scope: KeyScope) => ['ingest-key', scope];

export function useIngestKey(path: KeyScope) {
  return useQuery({
    queryKey: getQueryKey(path),
    queryFn: () =>
      'vehicleId' in path
        ? api.get('/vehicles/{vehicleId}/ingest-key', { path })
        : api.get('/fleets/{fleetId}/ingest-key', { path }),
  });
}

export function useRotateIngestKey() {
  return useMutation({
    mutationFn: (path: KeyScope) =>
      'vehicleId' in path
        ? api.post('/vehicles/{vehicleId}/ingest-key/rotate', { path })
        : api.post('/fleets/{fleetId}/ingest-key/rotate', { path }),
    onSuccess: (key, scope) =>
      queryClient.setQueryData(getQueryKey(scope), key),
  });
}

import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useFleet } from '../store/account';
import { api } from './client';
import { PERSISTED_QUERY, queryClient, refetchQueries } from './queryClient';
import type { Schemas } from './types';

export type Geofence = Schemas['Geofence'];
export type GeofenceSettings = Omit<Schemas['NewGeofenceRequest'], 'fleetId'>;

function getGeofencesQuery(fleetId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: ['geofences', fleetId],
    queryFn: async ({ signal }) =>
      (await api.get('/geofences', { query: { fleetId }, signal })).results,
  });
}

/** Shows a write at once. The refetch then restores the server's order. */
function updateCache(
  fleetId: string,
  update: (geofences: Geofence[]) => Geofence[],
): void {
  const { queryKey } = getGeofencesQuery(fleetId);
  queryClient.setQueryData(queryKey, cached => cached && update(cached));
  refetchQueries(queryKey);
}

/** The open fleet's geofences, by name. */
export function useGeofences() {
  return useQuery(getGeofencesQuery(useFleet().id));
}

/** The data is null if the open fleet has no such geofence. */
export function useGeofence(geofenceId: string) {
  return useQuery({
    ...getGeofencesQuery(useFleet().id),
    select: geofences => geofences.find(({ id }) => id === geofenceId) ?? null,
  });
}

/** Updates the geofence with `geofenceId`, or creates one. */
export function useSaveGeofence(geofenceId?: string) {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (body: GeofenceSettings) =>
      geofenceId
        ? api.patch('/geofences/{geofenceId}', { path: { geofenceId }, body })
        : api.post('/geofences', { body: { ...body, fleetId } }),
    onSuccess: saved =>
      updateCache(fleetId, geofences =>
        geofences.some(({ id }) => id === saved.id)
          ? geofences.map(other => (other.id === saved.id ? saved : other))
          : [...geofences, saved],
      ),
  });
}

export function useDeleteGeofence() {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (geofenceId: string) =>
      api.delete('/geofences/{geofenceId}', { path: { geofenceId } }),
    onSuccess: (_, geofenceId) =>
      updateCache(fleetId, geofences =>
        geofences.filter(({ id }) => id !== geofenceId),
      ),
  });
}

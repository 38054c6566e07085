import { useMutation, useQuery } from '@tanstack/react-query';
import { updatePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { api, fetchAllPages } from './client';
import {
  PERSISTED_QUERY,
  queryClient,
  refetchQueries,
  refetchResources,
} from './queryClient';
import type { Fleet, Schemas } from './types';

export function useFleets() {
  const userId = useSession(state => state.userId);
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['fleets', userId],
    queryFn: () => fetchAllPages(api.get('/fleets')),
    enabled: userId !== null,
  });
}

/** Adds a fleet that the user has just created or joined to the cache, and opens it. */
export function openNewFleet(fleet: Fleet): void {
  updatePreferences({ fleetId: fleet.id });
  queryClient.setQueriesData<Fleet[]>(
    { queryKey: ['fleets'] },
    (fleets = []) => [fleet, ...fleets.filter(({ id }) => id !== fleet.id)],
  );
}

export function useCreateFleet() {
  return useMutation({
    mutationFn: (body: Schemas['FleetRequest']) =>
      api.post('/fleets', { body }),
    onSuccess: openNewFleet,
  });
}

export function useUpdateFleet(fleetId: string) {
  return useMutation({
    mutationFn: (body: Schemas['FleetRequest']) =>
      api.patch('/fleets/{fleetId}', { path: { fleetId }, body }),
    // The time zone and unit affect the days and texts of most resources.
    onSuccess: () => refetchQueries(),
  });
}

export function useDeleteFleet() {
  return useMutation({
    mutationFn: (fleetId: string) =>
      api.delete('/fleets/{fleetId}', { path: { fleetId } }),
    onSuccess: () => refetchResources('fleets'),
  });
}

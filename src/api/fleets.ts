import { useMutation, useQuery } from '@tanstack/react-query';
import { updatePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { api, fetchAllPages } from './client';
import { PERSISTED_QUERY, queryClient } from './queryClient';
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

export function useCreateFleet() {
  return useMutation({
    mutationFn: (body: Schemas['FleetRequest']) =>
      api.post('/fleets', { body }),
    onSuccess: fleet => {
      updatePreferences({ fleetId: fleet.id });
      queryClient.setQueriesData<Fleet[]>(
        { queryKey: ['fleets'] },
        (fleets = []) => [fleet, ...fleets.filter(({ id }) => id !== fleet.id)],
      );
    },
  });
}

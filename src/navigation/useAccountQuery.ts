import { useMemo } from 'react';
import { useCurrentUser } from '../api/account';
import { useFleets } from '../api/fleets';
import type { Account } from '../store/account';
import { usePreferences } from '../store/preferences';

/** The signed-in user with their open fleet. The data is undefined until both have loaded. */
export function useAccountQuery() {
  const userQuery = useCurrentUser();
  const fleetsQuery = useFleets();
  const fleetId = usePreferences(state => state.fleetId);
  const user = userQuery.data;
  const fleets = fleetsQuery.data;
  const data = useMemo<Account | undefined>(
    () =>
      user &&
      fleets && {
        user,
        fleet: fleets.find(({ id }) => id === fleetId) ?? fleets[0],
      },
    [user, fleets, fleetId],
  );
  return {
    data,
    error: userQuery.error ?? fleetsQuery.error,
    refetch: () => Promise.all([userQuery.refetch(), fleetsQuery.refetch()]),
  };
}

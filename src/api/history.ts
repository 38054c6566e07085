import { queryOptions, useQuery } from '@tanstack/react-query';
import { useFleet } from '../store/account';
import { getStartOfDate, shiftDate, type DateRange } from '../utils/calendar';
import { api } from './client';
import type { Schemas } from './types';

export type History = Schemas['History'];
export type Trip = Schemas['Trip'];
export type Stop = Schemas['Stop'];
export type SignalGap = Schemas['SignalGap'];
export type CurrentPause = Schemas['CurrentPause'];

export const MAX_HISTORY_DAYS = 31;
const OPEN_RANGE_POLL_INTERVAL_MS = 60_000;

function getHistoryQuery(
  vehicleId: string,
  query: { from: string; to: string },
) {
  return queryOptions({
    queryKey: ['history', vehicleId, query],
    queryFn: ({ signal }) =>
      api.get('/vehicles/{vehicleId}/history', {
        path: { vehicleId },
        query,
        signal,
      }),
  });
}

/** `range` is in the fleet's local days. */
export function useHistory(vehicleId: string, range: DateRange) {
  const { timeZone } = useFleet();
  const from = getStartOfDate(range.from, timeZone);
  const to = getStartOfDate(shiftDate(range.to, 1), timeZone);
  return useQuery({
    ...getHistoryQuery(vehicleId, { from, to }),
    refetchInterval: () =>
      Date.now() < Date.parse(to) && OPEN_RANGE_POLL_INTERVAL_MS,
  });
}

/** The server simplifies the routes of a long range. This fetches one trip in full detail. */
export function useDetailedTrip(trip: Trip | undefined): Trip | undefined {
  const query = { from: trip?.startTs ?? '', to: trip?.route.at(-1)?.ts ?? '' };
  return useQuery({
    ...getHistoryQuery(trip?.vehicleId ?? '', query),
    enabled: trip !== undefined,
    select: ({ trips }) => trips.find(({ id }) => id === trip?.id),
  }).data;
}

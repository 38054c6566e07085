import { useQuery } from '@tanstack/react-query';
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

/** `range` is in the fleet's local days. */
export function useHistory(vehicleId: string, range: DateRange) {
  const { timeZone } = useFleet();
  const query = {
    from: getStartOfDate(range.from, timeZone),
    to: getStartOfDate(shiftDate(range.to, 1), timeZone),
  };
  return useQuery({
    queryKey: ['history', vehicleId, query],
    queryFn: ({ signal }) =>
      api.get('/vehicles/{vehicleId}/history', {
        path: { vehicleId },
        query,
        signal,
      }),
    refetchInterval: () =>
      Date.now() < Date.parse(query.to) && OPEN_RANGE_POLL_INTERVAL_MS,
  });
}

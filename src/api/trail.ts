import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useClock } from '../utils/clock';
import { api, fetchAllPages } from './client';
import type { Schemas, Vehicle } from './types';

export type TrailPoint = Pick<Schemas['Position'], 'ts' | 'lat' | 'lon'>;

const MINUTE_MS = 60_000;
const TRAIL_DURATION_MS = 30 * MINUTE_MS;
/** The device's clock may lag behind the tracker's. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

function fetchRecentPositions(vehicleId: string, signal: AbortSignal) {
  const query = {
    from: new Date(Date.now() - TRAIL_DURATION_MS).toISOString(),
    to: new Date(Date.now() + CLOCK_TOLERANCE_MS).toISOString(),
  };
  return fetchAllPages(
    api.get('/vehicles/{vehicleId}/positions', {
      path: { vehicleId },
      query,
      signal,
    }),
  );
}

const getTime = ({ ts }: Pick<TrailPoint, 'ts'>): number => Date.parse(ts);

/**
 * Returns the last 30 minutes of fixes, oldest first: the stored ones, then the
 * live ones since. Key the calling component by the vehicle's ID.
 */
export function useTrail({
  id,
  lastFixAt,
  lastLat,
  lastLon,
}: Vehicle): TrailPoint[] {
  const { data: storedPoints } = useQuery({
    queryKey: ['trail', id],
    queryFn: ({ signal }) => fetchRecentPositions(id, signal),
    // A live event carries only the newest fix of a batch.
    refetchInterval: MINUTE_MS,
  });
  const startTime = useClock(
    now => now - (now % MINUTE_MS) - TRAIL_DURATION_MS,
  );

  const [livePoints, setLivePoints] = useState<TrailPoint[]>([]);
  const hasFix = lastFixAt !== null && lastLat !== null && lastLon !== null;
  if (hasFix && livePoints.at(-1)?.ts !== lastFixAt) {
    setLivePoints([
      ...livePoints.filter(point => getTime(point) >= startTime),
      { ts: lastFixAt, lat: lastLat, lon: lastLon },
    ]);
  }

  return useMemo(() => {
    const lastStored = storedPoints?.at(-1);
    const storedUntil = lastStored ? getTime(lastStored) : 0;
    return [
      ...(storedPoints ?? []),
      ...livePoints.filter(point => getTime(point) > storedUntil),
    ].filter(point => getTime(point) >= startTime);
  }, [storedPoints, livePoints, startTime]);
}

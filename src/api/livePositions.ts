import { useEffect, useState } from 'react';
import { queryClient } from './queryClient';
import { useSocketEvent } from './socket';
import type { Vehicle } from './types';

/** A large fleet sends many events a second. They are applied together at this interval. */
const FLUSH_INTERVAL_MS = 250;

export type PositionUpdate = Pick<Vehicle, 'id' | 'lastReceivedAt'> &
  Partial<Vehicle>;

const getReceivedTime = ({ lastReceivedAt }: PositionUpdate): number =>
  lastReceivedAt ? Date.parse(lastReceivedAt) : 0;

/** An unchanged vehicle keeps its identity, so that its row does not render again. */
function applyUpdates(
  vehicles: Vehicle[],
  updatesById: Map<string, PositionUpdate>,
): Vehicle[] {
  return vehicles.map(vehicle => {
    const update = updatesById.get(vehicle.id);
    return update && getReceivedTime(update) >= getReceivedTime(vehicle)
      ? { ...vehicle, ...update }
      : vehicle;
  });
}

export function useLivePositions(): void {
  const [updatesById] = useState(() => new Map<string, PositionUpdate>());

  useSocketEvent<PositionUpdate[]>('position', updates =>
    updates.forEach(update => updatesById.set(update.id, update)),
  );

  useEffect(() => {
    const timer = setInterval(() => {
      // A response that is on its way may predate the updates, so they wait for it.
      if (
        updatesById.size === 0 ||
        queryClient.isFetching({ queryKey: ['vehicles'] })
      ) {
        return;
      }
      queryClient.setQueriesData<Vehicle[]>(
        { queryKey: ['vehicles'] },
        vehicles => vehicles && applyUpdates(vehicles, updatesById),
      );
      updatesById.clear();
    }, FLUSH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [updatesById]);
}

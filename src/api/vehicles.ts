import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useFleet } from '../store/account';
import { api } from './client';
import { PERSISTED_QUERY, queryClient, refetchQueries } from './queryClient';
import type { Schemas, Vehicle } from './types';

export type VehicleSettings = Omit<Schemas['NewVehicleRequest'], 'fleetId'>;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function sortByName(vehicles: Vehicle[]): Vehicle[] {
  return [...vehicles].sort((a, b) => nameCollator.compare(a.name, b.name));
}

/** Keys that start with "vehicles" hold a fleet's array and receive the live positions. */
function getVehiclesQuery(fleetId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: ['vehicles', fleetId],
    queryFn: async ({ signal }) =>
      sortByName(
        (await api.get('/vehicles', { query: { fleetId }, signal })).results,
      ),
    // useConnection keeps the data current.
    staleTime: Infinity,
  });
}

function replaceCachedVehicle(
  fleetId: string,
  id: string,
  replacements: Vehicle[],
): void {
  const { queryKey } = getVehiclesQuery(fleetId);
  queryClient.setQueryData(
    queryKey,
    vehicles =>
      vehicles &&
      sortByName([
        ...vehicles.filter(vehicle => vehicle.id !== id),
        ...replacements,
      ]),
  );
  refetchQueries(queryKey);
}

/** The open fleet's vehicles by name, with live positions. A hidden screen can unsubscribe. */
export function useVehicles({ isSubscribed = true } = {}) {
  return useQuery({
    ...getVehiclesQuery(useFleet().id),
    subscribed: isSubscribed,
  });
}

/** The data is null if the open fleet has no such vehicle. */
export function useVehicle(vehicleId: string) {
  const select = useCallback(
    (vehicles: Vehicle[]) =>
      vehicles.find(vehicle => vehicle.id === vehicleId) ?? null,
    [vehicleId],
  );
  return useQuery({ ...getVehiclesQuery(useFleet().id), select });
}

/** Updates the vehicle with `vehicleId`, or creates one. */
export function useSaveVehicle(vehicleId?: string) {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (body: VehicleSettings) =>
      vehicleId
        ? api.patch('/vehicles/{vehicleId}', { path: { vehicleId }, body })
        : api.post('/vehicles', { body: { ...body, fleetId } }),
    onSuccess: vehicle => replaceCachedVehicle(fleetId, vehicle.id, [vehicle]),
  });
}

export function useDeleteVehicle() {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (vehicleId: string) =>
      api.delete('/vehicles/{vehicleId}', { path: { vehicleId } }),
    onSuccess: (_, vehicleId) => replaceCachedVehicle(fleetId, vehicleId, []),
  });
}

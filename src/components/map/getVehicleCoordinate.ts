import type { Vehicle } from '../../api/types';
import type { Coordinate } from '../../platform/map';

/** Returns null until the vehicle's first fix. */
export function getVehicleCoordinate({
  lastLat,
  lastLon,
}: Pick<Vehicle, 'lastLat' | 'lastLon'>): Coordinate | null {
  return lastLat === null || lastLon === null
    ? null
    : { lat: lastLat, lon: lastLon };
}

export function getVehicleCoordinates(
  vehicles: readonly Vehicle[],
): Coordinate[] {
  return vehicles.flatMap(vehicle => getVehicleCoordinate(vehicle) ?? []);
}

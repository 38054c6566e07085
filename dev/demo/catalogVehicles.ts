import { KM_PER_UNIT } from '../../src/utils/format/units';
import { getVehicleProfiles } from './catalog';
import type { DemoContext } from './context';

/** The demo's named vehicles. Those that a user or `--vehicles` added are left out. */
export function listCatalogVehicles({ vehicles }: DemoContext) {
  return getVehicleProfiles(vehicles.length)
    .filter(profile => profile.base)
    .flatMap(
      ({ deviceId }) =>
        vehicles.find(vehicle => vehicle.deviceId === deviceId) ?? [],
    );
}

/** An odometer reading as a driver would type it. */
export function roundToMiles(odometerKm: number): number {
  return Math.round(odometerKm / KM_PER_UNIT.mi) * KM_PER_UNIT.mi;
}

import type { Schemas } from '../client/api';
import type { BASES } from './sites';

const KM_PER_MILE = 1.609344;
const SPEED_LIMIT_MPH = 40;

export const FLEET = {
  name: 'Lakeside Couriers',
  timeZone: 'America/Chicago',
  unit: 'mi',
} satisfies Schemas['FleetRequest'];

/**
 * When a vehicle works. A number is the start of a daily shift, in hours from
 * the hour at which the fleet was created: the shifts cover the whole day, and
 * most of them are under way when the demo first starts.
 */
export type Shift = number | 'weekdays' | 'offline';

type CatalogRow = readonly [
  name: string,
  plate: string,
  fuelType: Schemas['Vehicle']['fuelType'],
  odometerMiles: number,
  base: keyof typeof BASES,
  shift: Shift,
];

const CATALOG = [
  ['Van 12', 'IL 48213', 'diesel', 50_900, 'westTownDepot', -3],
  ['Truck 3', 'IL 77120', 'diesel', 112_400, 'northYard', -2],
  ['Van 7', 'IL 30958', 'petrol', 68_750, 'westTownDepot', -4],
  ['Pickup 1', 'IL 15604', 'petrol', 83_200, 'northYard', 'offline'],
  ['Van 4', 'IL 62871', 'petrol', 74_300, 'westTownDepot', 9],
  ['Van 9', 'IL 59342', 'electric', 18_600, 'westTownDepot', -1],
  ['Truck 5', 'IL 81467', 'diesel', 131_900, 'northYard', 'weekdays'],
  ['Van 2', 'IL 24786', 'diesel', 96_100, 'westTownDepot', -6],
  ['Van 10', 'IL 90215', 'electric', 12_300, 'northYard', -8],
  ['Truck 8', 'IL 43659', 'diesel', 58_400, 'westTownDepot', 3],
  ['Van 6', 'IL 37094', 'petrol', 61_800, 'northYard', 6],
  ['Van 11', 'IL 68530', 'diesel', 35_700, 'westTownDepot', 12],
] as const satisfies CatalogRow[];

export type VehicleName = (typeof CATALOG)[number][0];

export type VehicleProfile = Omit<Schemas['NewVehicleRequest'], 'fleetId'> & {
  odometerKm: number;
  /** Undefined for a vehicle beyond the catalog, which parks at a customer and has no history. */
  base?: keyof typeof BASES;
  shift: Shift;
};

export function getVehicleProfiles(count: number): VehicleProfile[] {
  return Array.from({ length: count }, (_, index) => {
    const [name, plate, fuelType, odometerMiles, base, shift] = CATALOG[
      index
    ] ?? [
      `Van ${index + 1}`,
      `IL ${100_000 + index}`,
      'diesel',
      20_000 + index,
      undefined,
      index % 24,
    ];
    return {
      name,
      plate,
      fuelType,
      base,
      shift,
      deviceId: `DEMO-${plate.replace('IL ', '')}`,
      speedLimitKmh: SPEED_LIMIT_MPH * KM_PER_MILE,
      odometerKm: odometerMiles * KM_PER_MILE,
    };
  });
}

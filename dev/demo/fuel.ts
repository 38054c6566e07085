import { getCalendarDate, shiftDate } from '../../src/utils/calendar';
import type { Schemas } from '../client/api';
import { listCatalogVehicles, roundToMiles } from './catalogVehicles';
import type { SeedModule } from './context';

const DAILY_DISTANCE_KM = 240;
const FILL_COUNT = 24;
const PARTIAL_FILL_INDEX = FILL_COUNT - 4;
const PARTIAL_FILL_SHARE = 0.4;

/** Amounts are in litres, or kWh for an electric vehicle. Prices are in USD per unit. */
const PROFILES = {
  diesel: { amountPer100Km: 11.2, price: 1.02, daysPerFill: 3 },
  petrol: { amountPer100Km: 13.1, price: 0.9, daysPerFill: 3 },
  electric: { amountPer100Km: 27, price: 0.19, daysPerFill: 1 },
  other: { amountPer100Km: 12, price: 1, daysPerFill: 3 },
};
const TRUCK_CONSUMPTION_FACTOR = 1.8;

/** A repeatable factor within `spread` of 1. */
const getVariation = (seed: number, spread: number) =>
  1 + spread * (Math.sin(seed * 0.55) * 0.7 + Math.sin(seed * 2.6) * 0.3);

function buildEntries(
  vehicle: Schemas['Vehicle'],
  vehicleIndex: number,
  today: string,
): Schemas['NewFuelEntryRequest'][] {
  const { amountPer100Km, price, daysPerFill } = PROFILES[vehicle.fuelType];
  const sizeFactor = vehicle.name.startsWith('Truck')
    ? TRUCK_CONSUMPTION_FACTOR
    : 1;
  const legKm = DAILY_DISTANCE_KM * daysPerFill;
  let missingAmount = 0;
  return Array.from({ length: FILL_COUNT }, (_, index) => {
    const seed = index + vehicleIndex;
    const ageDays =
      (FILL_COUNT - 1 - index) * daysPerFill + 1 + (vehicleIndex % daysPerFill);
    const isFullTank = index !== PARTIAL_FILL_INDEX;
    missingAmount +=
      (legKm / 100) * amountPer100Km * sizeFactor * getVariation(seed, 0.06);
    const litres = missingAmount * (isFullTank ? 1 : PARTIAL_FILL_SHARE);
    missingAmount -= litres;
    return {
      vehicleId: vehicle.id,
      date: shiftDate(today, -ageDays),
      litres,
      cost: Number((litres * price * getVariation(seed / 2, 0.04)).toFixed(2)),
      currency: 'USD',
      odometerKm: roundToMiles(
        vehicle.odometerKm - ageDays * DAILY_DISTANCE_KM,
      ),
      isFullTank,
    };
  }).filter(entry => entry.odometerKm >= 0);
}

export const seedFuel: SeedModule = async context => {
  const { api, fleet } = context;
  const today = getCalendarDate(Date.now(), fleet.timeZone);
  await Promise.all(
    listCatalogVehicles(context).map(async (vehicle, index) => {
      const { results } = await api.get('/fuel', {
        query: { vehicleId: vehicle.id },
      });
      for (const body of results.length === 0
        ? buildEntries(vehicle, index, today)
        : []) {
        await api.post('/fuel', { body });
      }
    }),
  );
};

import { getCalendarDate, shiftDate } from '../../src/utils/calendar';
import { KM_PER_UNIT } from '../../src/utils/format/units';
import type { Schemas } from '../client/api';
import type { VehicleName } from './catalog';
import { listCatalogVehicles, roundToMiles } from './catalogVehicles';
import type { DemoContext, SeedModule } from './context';

const DAILY_MILES = 150;
/** Keeps the odometers of yearly services above 0. */
const LONG_TERM_DAILY_MILES = 30;

interface DemoPlan {
  title: string;
  everyMiles?: number;
  everyDays?: number;
}

const OIL: DemoPlan = {
  title: 'Oil change',
  everyMiles: 6_000,
  everyDays: 180,
};
const TYRES: DemoPlan = { title: 'Tyre rotation', everyMiles: 7_500 };
const INSPECTION: DemoPlan = { title: 'Safety inspection', everyDays: 365 };

/** The share of an interval that is used, for the plans that need attention. */
const URGENT_PLANS: [VehicleName, DemoPlan, number][] = [
  ['Van 12', OIL, 0.96],
  ['Van 12', INSPECTION, 368 / 365],
  ['Truck 3', TYRES, 0.97],
  ['Van 4', OIL, 1.04],
];

/** Creates the plan at its last service, and records that service and the one before it. */
async function createPlan(
  { api, fleet }: DemoContext,
  vehicle: Schemas['Vehicle'],
  { title, everyMiles, everyDays }: DemoPlan,
  usedShare: number,
) {
  const today = getCalendarDate(Date.now(), fleet.timeZone);
  const intervalDays = everyMiles ? everyMiles / DAILY_MILES : (everyDays ?? 0);
  const intervalMiles = everyMiles ?? intervalDays * LONG_TERM_DAILY_MILES;
  const buildService = (share: number) => ({
    date: shiftDate(today, -Math.round(share * intervalDays)),
    odometerKm: roundToMiles(
      Math.max(0, vehicle.odometerKm - share * intervalMiles * KM_PER_UNIT.mi),
    ),
  });
  const latest = buildService(usedShare);
  const { id: planId } = await api.post('/maintenance', {
    body: {
      vehicleId: vehicle.id,
      title,
      everyKm: everyMiles && everyMiles * KM_PER_UNIT.mi,
      everyDays,
      lastDoneAt: latest.date,
      lastDoneKm: latest.odometerKm,
    },
  });
  for (const body of [buildService(usedShare + 1), latest]) {
    await api.post('/maintenance/{planId}/done', { path: { planId }, body });
  }
}

export const seedMaintenance: SeedModule = async context => {
  const seedVehicle = async (
    vehicle: Schemas['Vehicle'],
    vehicleIndex: number,
  ) => {
    const { results } = await context.api.get('/maintenance', {
      query: { vehicleId: vehicle.id },
    });
    if (results.length > 0) {
      return;
    }
    const plans =
      vehicle.fuelType === 'electric'
        ? [TYRES, INSPECTION]
        : [OIL, TYRES, INSPECTION];
    for (const [index, plan] of plans.entries()) {
      const urgentShare = URGENT_PLANS.find(
        ([name, urgent]) => name === vehicle.name && urgent === plan,
      )?.[2];
      const spreadShare =
        0.05 + (((vehicleIndex + 1) * 3 + index * 5) % 8) / 10;
      await createPlan(context, vehicle, plan, urgentShare ?? spreadShare);
    }
  };
  await Promise.all(listCatalogVehicles(context).map(seedVehicle));
};

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Schemas } from '../client/api';
import type { Fix } from '../client/ingest';
import type { VehicleProfile } from './catalog';
import type { DemoContext } from './context';
import type { City } from './simulation/city';
import { generateReadings } from './simulation/itinerary';
import { toCoordinate } from './simulation/plane';
import { getLastReportTime } from './simulation/shifts';

/** Returns the fixes that are due by `time` and that no earlier call returned. */
export type Tracker = (time: number) => Fix[];

// Longer than a parked tracker's interval, so that every vehicle has a position at once.
const MIN_HISTORY_MS = 10 * millisecondsInMinute;

/** The vehicle's own odometer can differ from the tracker's by an owner's correction. */
async function getTrackerOdometerKm(
  { api }: DemoContext,
  { id, lastFixAt }: Schemas['Vehicle'],
) {
  if (!lastFixAt) {
    return undefined;
  }
  const { results } = await api.get('/vehicles/{vehicleId}/positions', {
    path: { vehicleId: id },
    query: {
      from: lastFixAt,
      to: new Date(Date.parse(lastFixAt) + 1000).toISOString(),
    },
  });
  return results[0]?.odometerKm;
}

/** Creates a simulated tracker that continues after the vehicle's last stored fix. */
export async function createTracker(
  context: DemoContext,
  city: City,
  profile: VehicleProfile,
  vehicle: Schemas['Vehicle'],
  historyDays: number,
): Promise<Tracker> {
  const fleetCreatedAt = Date.parse(context.fleet.createdAt);
  const lastReportTime = getLastReportTime(profile.shift, fleetCreatedAt);
  const historyMs = Math.max(
    MIN_HISTORY_MS,
    profile.base ? historyDays * millisecondsInDay : 0,
  );
  const startTime = Math.max(
    Math.min(Date.now(), lastReportTime) - historyMs,
    vehicle.lastFixAt ? Date.parse(vehicle.lastFixAt) : 0,
  );
  let odometerKm =
    (await getTrackerOdometerKm(context, vehicle)) ?? profile.odometerKm;
  const readings = generateReadings(city, profile, fleetCreatedAt, startTime);
  let reading = readings.next().value;

  return time => {
    const fixes: Fix[] = [];
    while (reading && reading.time <= Math.min(time, lastReportTime)) {
      if (reading.time > startTime) {
        odometerKm += reading.distanceM / 1000;
        fixes.push({
          deviceId: profile.deviceId,
          ts: new Date(reading.time).toISOString(),
          ...toCoordinate(reading),
          speedKmh: Number(reading.speedKmh.toFixed(1)),
          heading: reading.heading,
          ignition: reading.ignition,
          odometerKm: Number(odometerKm.toFixed(3)),
        });
      }
      reading = readings.next().value;
    }
    return fixes;
  };
}

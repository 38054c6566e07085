import { millisecondsInMinute } from 'date-fns/constants';
import type { VehicleProfile } from '../catalog';
import { BASES } from '../sites';
import type { City } from './city';
import { driveRoute, remainStopped, type Reading } from './driving';
import { getDistanceM, toPoint } from './plane';
import { createRandom } from './random';
import { generateWorkPeriods } from './shifts';

const MIN_TRIP_DISTANCE_M = 3500;
const YARD_RADIUS_M = 70;
const MAX_START_DELAY_MINUTES = 12;
const IDLE_STOP_PROBABILITY = 0.45;

/**
 * Yields a vehicle's readings without end, from some time before `fromTime`.
 * They depend only on the vehicle and the fleet's creation time, so a restart
 * continues the same route.
 */
export function* generateReadings(
  city: City,
  profile: VehicleProfile,
  fleetCreatedAt: number,
  fromTime: number,
): Generator<Reading, void> {
  const vehicleRandom = createRandom(profile.deviceId);
  const gate = profile.base
    ? city.findNearestNode(toPoint(BASES[profile.base]))
    : vehicleRandom.getItem(city.customers);
  const parkingSpace = {
    x: gate.x + vehicleRandom.getNumber(-YARD_RADIUS_M, YARD_RADIUS_M),
    y: gate.y + vehicleRandom.getNumber(YARD_RADIUS_M / 3, YARD_RADIUS_M),
  };

  let reading: Reading | undefined;
  for (const { start, end } of generateWorkPeriods(
    profile.shift,
    fleetCreatedAt,
    fromTime,
  )) {
    const random = createRandom(`${profile.deviceId} ${start}`);
    const getRandomMs = (minMinutes: number, maxMinutes: number) =>
      Math.round(
        random.getNumber(minMinutes, maxMinutes) * millisecondsInMinute,
      );

    reading ??= {
      ...parkingSpace,
      time: start,
      speedKmh: 0,
      heading: 0,
      ignition: false,
      distanceM: 0,
    };
    reading = yield* remainStopped(
      reading,
      start + getRandomMs(0, MAX_START_DELAY_MINUTES),
      false,
    );
    let origin = gate;
    do {
      const customer = random.getItem(
        city.customers.filter(
          node => getDistanceM(node, origin) > MIN_TRIP_DISTANCE_M,
        ),
      );
      reading = yield* driveRoute(
        reading,
        city.findRoute(origin, customer),
        random,
      );
      const isIdling = random.getBoolean(IDLE_STOP_PROBABILITY);
      const stopMs = isIdling ? getRandomMs(3.5, 7) : getRandomMs(6, 12);
      reading = yield* remainStopped(reading, reading.time + stopMs, isIdling);
      origin = customer;
    } while (reading.time < end);
    reading = yield* driveRoute(
      reading,
      [...city.findRoute(origin, gate), parkingSpace],
      random,
    );
  }
}

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getVehicleProfiles, type VehicleProfile } from '../catalog';
import type { City } from './city';
import { generateReadings } from './itinerary';
import type { Point } from './plane';

const CREATED_AT = Date.parse('2026-03-06T15:20:00Z');
const ROUTE_NODE_COUNT = 200;
const profiles = getVehicleProfiles(12);

function createNode({ x, y }: Point) {
  return { x, y, sampleCount: 1, predecessors: new Set<never>() };
}

const city: City = {
  customers: [-4000, 0, 4000].map(x => createNode({ x, y: -3000 })),
  findNearestNode: createNode,
  findRoute: (start, end) =>
    Array.from({ length: ROUTE_NODE_COUNT + 1 }, (_, index) =>
      createNode({
        x: start.x + ((end.x - start.x) * index) / ROUTE_NODE_COUNT,
        y: start.y + ((end.y - start.y) * index) / ROUTE_NODE_COUNT,
      }),
    ),
};

function listReadings(profile: VehicleProfile, start: number, end: number) {
  const readings = [];
  for (const reading of generateReadings(city, profile, CREATED_AT, start)) {
    if (reading.time >= end) {
      break;
    }
    readings.push(reading);
  }
  return readings.filter(({ time }) => time >= start);
}

test.each(profiles)(
  '$name continues the same route after a restart',
  profile => {
    const restart = CREATED_AT + 2 * millisecondsInDay;
    const end = restart + 6 * millisecondsInHour;
    const uninterrupted = listReadings(profile, CREATED_AT, end);

    expect(listReadings(profile, restart, end)).toEqual(
      uninterrupted.filter(({ time }) => time >= restart),
    );
  },
);

test('some vehicle drives in every hour of a week', () => {
  const end = CREATED_AT + 7 * millisecondsInDay;

  const drivingHours = profiles
    .filter(({ shift }) => shift !== 'offline')
    .flatMap(profile => listReadings(profile, CREATED_AT, end))
    .filter(({ speedKmh }) => speedKmh > 5)
    .map(({ time }) => Math.floor((time - CREATED_AT) / millisecondsInHour));

  expect(new Set(drivingHours).size).toBe(7 * 24);
});

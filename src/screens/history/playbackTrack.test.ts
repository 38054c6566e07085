import { buildTrip, toTimestamp } from '../../../dev/testing/historyFixtures';
import {
  buildTrack,
  floorToVisibleStep,
  getSpeedProfile,
  getTravelledPath,
  sampleTrack,
} from './playbackTrack';

const MINUTE_MS = 60_000;

/** Each point is a minute of the day, a latitude and a speed. */
function buildRouteTrip(...points: [number, number, number][]) {
  return buildTrip({
    route: points.map(([minute, lat, speedKmh]) => ({
      ts: toTimestamp(minute),
      lat,
      lon: 0,
      speedKmh,
    })),
  });
}

const MORNING_TRIP = buildRouteTrip([0, 0, 20], [10, 1, 60]);
const EVENING_TRIP = buildRouteTrip([600, 2, 40], [605, 1, 40]);

test('a sample interpolates position, time and speed', () => {
  const sample = sampleTrack(buildTrack([MORNING_TRIP]), 5 * MINUTE_MS);

  expect(sample).toMatchObject({
    lat: 0.5,
    speedKmh: 40,
    time: Date.parse(toTimestamp(5)),
  });
});

test('a sample past the end is the last point', () => {
  expect(sampleTrack(buildTrack([MORNING_TRIP]), 99 * MINUTE_MS).lat).toBe(1);
});

test('the heading points along the route', () => {
  expect(sampleTrack(buildTrack([EVENING_TRIP]), 0).heading).toBe(180);
});

test('the time between trips is shortened to two minutes', () => {
  expect(buildTrack([MORNING_TRIP, EVENING_TRIP]).durationMs).toBe(
    17 * MINUTE_MS,
  );
});

test('a stop within a trip is shortened to two minutes', () => {
  const trip = buildRouteTrip([0, 0, 30], [1, 1, 0], [31, 1, 0], [32, 2, 30]);

  expect(buildTrack([trip]).durationMs).toBe(4 * MINUTE_MS);
});

test('the vehicle stands still between trips', () => {
  const track = buildTrack([MORNING_TRIP, EVENING_TRIP]);

  expect(sampleTrack(track, 11 * MINUTE_MS)).toMatchObject({
    lat: 1,
    speedKmh: 0,
  });
});

test('the travelled path starts with the current trip', () => {
  const track = buildTrack([MORNING_TRIP, EVENING_TRIP]);

  const path = getTravelledPath(track, sampleTrack(track, 14.5 * MINUTE_MS));

  expect(path.map(({ lat }) => lat)).toEqual([2, 1.5]);
});

test('the speed profile keeps a peak between two samples', () => {
  const trip = buildRouteTrip(
    [0, 0, 50],
    [3, 1, 50],
    [4, 2, 130],
    [5, 3, 50],
    [10, 4, 50],
  );

  expect(getSpeedProfile(buildTrack([trip]), 3)).toEqual([50, 130, 50]);
});

test.each([
  [15, 9_750],
  [13, 9_000],
  [12, 6_000],
])('at zoom %d, the route is drawn to %d ms of 10 s', (zoom, expectedMs) => {
  expect(floorToVisibleStep(10_000, zoom)).toBe(expectedMs);
});

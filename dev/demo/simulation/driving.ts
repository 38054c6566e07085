/** Turns routes and stops into the readings that a tracker would report. */
import { getDistanceM, getHeading, type Point } from './plane';
import type { Random } from './random';

export type Reading = Point & {
  /** Epoch milliseconds. */
  time: number;
  speedKmh: number;
  heading: number;
  ignition: boolean;
  /** Driven since the previous reading. */
  distanceM: number;
};

const MOVING_INTERVAL_MS = 10_000;
const IDLE_INTERVAL_MS = 30_000;
const PARKED_INTERVAL_MS = 300_000;

const CORNER_SPEED_KMH = 18;
const MIN_CORNER_DEGREES = 30;
const CORNER_WINDOW_NODES = 3;
const MAX_SPEED_CHANGE_PER_NODE_KMH = 5;
const RED_LIGHT_PROBABILITY_PER_NODE = 0.008;
const SPEEDING_PROBABILITY_PER_TRIP = 0.02;

function getTurnDegrees(route: Point[], index: number): number {
  const before = route[index - CORNER_WINDOW_NODES];
  const point = route[index];
  const after = route[index + CORNER_WINDOW_NODES];
  if (!before || !point || !after) {
    return 0;
  }
  const degrees = Math.abs(
    getHeading(before, point) - getHeading(point, after),
  );
  return Math.min(degrees, 360 - degrees);
}

function findCorners(route: Point[]): boolean[] {
  const turns = route.map((_, index) => getTurnDegrees(route, index));
  return turns.map(
    (degrees, index) =>
      degrees >=
      Math.max(
        MIN_CORNER_DEGREES,
        turns[index - 1] ?? 0,
        turns[index + 1] ?? 0,
      ),
  );
}

/** Yields a reading every 10 s and at each corner, and returns the arrival. */
export function* driveRoute(
  departure: Reading,
  route: Point[],
  random: Random,
): Generator<Reading, Reading> {
  const isCorner = findCorners(route);
  const isSpeeding = random.getBoolean(SPEEDING_PROBABILITY_PER_TRIP);
  const cruiseKmh = isSpeeding
    ? random.getNumber(68, 80)
    : random.getNumber(28, 42);
  const phase = random.getNumber(0, 2 * Math.PI);
  let current = {
    ...departure,
    time: departure.time + MOVING_INTERVAL_MS,
    ignition: true,
    distanceM: 0,
  };
  let reportedTime = departure.time;

  for (const [index, point] of route.entries()) {
    const targetKmh = isCorner[index]
      ? CORNER_SPEED_KMH
      : cruiseKmh + 7 * Math.sin(phase + index / 11);
    const speedKmh = Math.min(
      targetKmh,
      Math.max(current.speedKmh, 8) + MAX_SPEED_CHANGE_PER_NODE_KMH,
    );
    const distanceM = getDistanceM(current, point);
    const pointAhead = route[index + 2];
    current = {
      x: point.x,
      y: point.y,
      time: current.time + Math.ceil((distanceM / speedKmh) * 3600),
      speedKmh,
      heading: pointAhead ? getHeading(point, pointAhead) : current.heading,
      ignition: true,
      distanceM: current.distanceM + distanceM,
    };
    if (index === route.length - 1) {
      break;
    }
    const isRedLight = random.getBoolean(RED_LIGHT_PROBABILITY_PER_NODE);
    if (isRedLight) {
      current.speedKmh = 0;
    }
    if (
      isRedLight ||
      isCorner[index] ||
      current.time - reportedTime >= MOVING_INTERVAL_MS
    ) {
      yield current;
      reportedTime = current.time;
      const waitMs = isRedLight
        ? Math.round(random.getNumber(10_000, 25_000))
        : 0;
      current = { ...current, time: current.time + waitMs, distanceM: 0 };
    }
  }
  const arrival = { ...current, speedKmh: 0 };
  yield arrival;
  return arrival;
}

/** Yields the readings of a stop until `endTime`, and returns the departure. */
export function* remainStopped(
  arrival: Reading,
  endTime: number,
  ignition: boolean,
): Generator<Reading, Reading> {
  const stopped = { ...arrival, speedKmh: 0, distanceM: 0 };
  const intervalMs = ignition ? IDLE_INTERVAL_MS : PARKED_INTERVAL_MS;
  for (
    let time = arrival.time + MOVING_INTERVAL_MS;
    time < endTime;
    time += intervalMs
  ) {
    yield { ...stopped, time, ignition };
  }
  const departure = { ...stopped, time: endTime, ignition: true };
  yield departure;
  return departure;
}

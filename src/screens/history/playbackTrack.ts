import type { Trip } from '../../api/history';
import {
  getBearing,
  interpolateCoordinate,
} from '../../components/map/geometry';
import type { Coordinate } from '../../platform/map';

interface TrackPoint extends Coordinate {
  /** Position on the slider, in milliseconds from the track's start. */
  offsetMs: number;
  /** Epoch milliseconds. */
  time: number;
  speedKmh: number;
  heading: number;
  tripIndex: number;
}

interface TrackSample extends TrackPoint {
  /** Index of the last point at or before the sample. */
  pointIndex: number;
}

export interface PlaybackTrack {
  points: TrackPoint[];
  durationMs: number;
}

const MAX_STATIONARY_SPEED_KMH = 5;
/** A longer pause is shortened to this, so that playback skips the nights. */
const MAX_PAUSE_DURATION_MS = 120_000;
/** At this zoom, a vehicle at 120 km/h needs about this long to leave its marker's radius. */
const VISIBLE_STEP = { zoom: 15, durationMs: 750 };

export function buildTrack(trips: readonly Trip[]): PlaybackTrack {
  const points: TrackPoint[] = [];
  trips.forEach(({ route }, tripIndex) => {
    route.forEach(({ ts, lat, lon, speedKmh }, index) => {
      const previous = points.at(-1);
      const next = route[index + 1];
      const time = Date.parse(ts);
      const isStationary =
        (previous?.speedKmh ?? 0) <= MAX_STATIONARY_SPEED_KMH;
      const isPause =
        index === 0 || (isStationary && speedKmh <= MAX_STATIONARY_SPEED_KMH);
      const elapsedMs = time - (previous?.time ?? time);
      const hasDirection = next && (next.lat !== lat || next.lon !== lon);
      points.push({
        lat,
        lon,
        time,
        speedKmh,
        tripIndex,
        offsetMs:
          (previous?.offsetMs ?? 0) +
          (isPause ? Math.min(elapsedMs, MAX_PAUSE_DURATION_MS) : elapsedMs),
        heading: hasDirection
          ? getBearing({ lat, lon }, next)
          : (previous?.heading ?? 0),
      });
    });
  });
  return { points, durationMs: points.at(-1)?.offsetMs ?? 0 };
}

function findPointIndex(points: TrackPoint[], offsetMs: number): number {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (points[middle]!.offsetMs <= offsetMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** `track` must have at least one point. */
export function sampleTrack(
  { points }: PlaybackTrack,
  offsetMs: number,
): TrackSample {
  const pointIndex = findPointIndex(points, offsetMs);
  const start = points[pointIndex]!;
  const end = points[pointIndex + 1];
  if (!end || offsetMs <= start.offsetMs) {
    return { ...start, pointIndex };
  }
  const fraction =
    (offsetMs - start.offsetMs) / (end.offsetMs - start.offsetMs);
  const time = start.time + (end.time - start.time) * fraction;
  // Nothing is known of the way between two trips.
  if (end.tripIndex !== start.tripIndex) {
    return { ...start, pointIndex, offsetMs, time, speedKmh: 0 };
  }
  return {
    ...start,
    ...interpolateCoordinate(start, end, fraction),
    pointIndex,
    offsetMs,
    time,
    speedKmh: start.speedKmh + (end.speedKmh - start.speedKmh) * fraction,
  };
}

/** Rounds `offsetMs` down by less than the marker hides at `zoom`. */
export function floorToVisibleStep(offsetMs: number, zoom: number): number {
  const stepMs = VISIBLE_STEP.durationMs * 2 ** (VISIBLE_STEP.zoom - zoom);
  return Math.floor(offsetMs / stepMs) * stepMs;
}

/** Returns the sample's own trip from its start up to the sample. */
export function getTravelledPath(
  { points }: PlaybackTrack,
  sample: TrackSample,
): Coordinate[] {
  let startIndex = sample.pointIndex;
  while (points[startIndex - 1]?.tripIndex === sample.tripIndex) {
    startIndex--;
  }
  return [...points.slice(startIndex, sample.pointIndex + 1), sample];
}

/** Returns evenly spaced speeds. Each keeps the peak around it. */
export function getSpeedProfile(
  track: PlaybackTrack,
  sampleCount: number,
): number[] {
  const stepMs = track.durationMs / (sampleCount - 1);
  const speeds = Array.from(
    { length: sampleCount },
    (_, index) => sampleTrack(track, index * stepMs).speedKmh,
  );
  for (const { offsetMs, speedKmh } of track.points) {
    const index = Math.round(offsetMs / stepMs);
    speeds[index] = Math.max(speeds[index]!, speedKmh);
  }
  return speeds;
}

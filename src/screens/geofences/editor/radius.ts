import type { Coordinate } from '../../../platform/map';
import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  projectToPlane,
  getLength,
  type PlanePoint,
} from '../shape';

const RADIUS_RATIO = MAX_RADIUS_M / MIN_RADIUS_M;
const METRES_PER_DEGREE = 111_195;

/** Keeps a radius in range, with two significant digits. */
function roundRadius(radiusM: number): number {
  return Number(
    Math.min(Math.max(radiusM, MIN_RADIUS_M), MAX_RADIUS_M).toPrecision(2),
  );
}

/** A plane is accurate to well within the rounding, up to the largest radius. */
export function measureRadius(center: Coordinate, edge: Coordinate): number {
  const [start, end] = projectToPlane([center, edge]) as [
    PlanePoint,
    PlanePoint,
  ];
  return roundRadius(getLength(start, end) * METRES_PER_DEGREE);
}

/** The slider is logarithmic, so that a yard is as easy to size as a city. */
export function toSliderFraction(radiusM: number): number {
  return Math.log(radiusM / MIN_RADIUS_M) / Math.log(RADIUS_RATIO);
}

export function fromSliderFraction(fraction: number): number {
  return roundRadius(MIN_RADIUS_M * RADIUS_RATIO ** fraction);
}

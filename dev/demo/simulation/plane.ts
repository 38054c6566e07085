/** A flat projection of the city, exact to about 0.1%. */
import { BASES, type Coordinate } from '../sites';

/** Metres east and north of the depot. */
export type Point = { x: number; y: number };

const ORIGIN = BASES.westTownDepot;
const METRES_PER_LAT = 111_195;
const METRES_PER_LON = METRES_PER_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);

export function toPoint({ lat, lon }: Coordinate): Point {
  return {
    x: (lon - ORIGIN.lon) * METRES_PER_LON,
    y: (lat - ORIGIN.lat) * METRES_PER_LAT,
  };
}

export function toCoordinate({ x, y }: Point): Coordinate {
  return {
    lat: Number((ORIGIN.lat + y / METRES_PER_LAT).toFixed(6)),
    lon: Number((ORIGIN.lon + x / METRES_PER_LON).toFixed(6)),
  };
}

export function getDistanceM(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns whole degrees clockwise from north. */
export function getHeading(start: Point, end: Point): number {
  const radians = Math.atan2(end.x - start.x, end.y - start.y);
  return Math.round((radians * 180) / Math.PI + 360) % 360;
}

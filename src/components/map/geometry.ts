import type { Coordinate } from '../../platform/map';

const EARTH_RADIUS_M = 6_371_008.8;
const CIRCLE_VERTEX_COUNT = 72;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the longitude equivalent to `lon` within 180° of `referenceLon`. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/**
 * Returns GeoJSON positions whose longitudes continue past ±180°, so that a
 * segment across the antimeridian is not drawn around the world.
 */
export function unwrapPath(coordinates: readonly Coordinate[]): number[][] {
  let previousLon = coordinates[0]?.lon;
  return coordinates.map(({ lat, lon }) => {
    previousLon = wrapLongitude(lon, previousLon);
    return [previousLon, lat];
  });
}

export function interpolateCoordinate(
  start: Coordinate,
  end: Coordinate,
  fraction: number,
): Coordinate {
  const lonDelta = wrapLongitude(end.lon - start.lon);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: wrapLongitude(start.lon + lonDelta * fraction),
  };
}

/** Returns degrees clockwise from north. Accurate for nearby coordinates. */
export function getBearing(start: Coordinate, end: Coordinate): number {
  const east =
    wrapLongitude(end.lon - start.lon) *
    Math.cos(start.lat * RADIANS_PER_DEGREE);
  const bearing = Math.atan2(east, end.lat - start.lat) / RADIANS_PER_DEGREE;
  return (bearing + 360) % 360;
}

/** Follows a great circle; `bearing` is in degrees clockwise from north. */
export function getDestination(
  start: Coordinate,
  distanceM: number,
  bearing: number,
): Coordinate {
  const angle = distanceM / EARTH_RADIUS_M;
  const direction = bearing * RADIANS_PER_DEGREE;
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = Math.asin(
    Math.sin(startLat) * Math.cos(angle) +
      Math.cos(startLat) * Math.sin(angle) * Math.cos(direction),
  );
  const lonDelta = Math.atan2(
    Math.sin(direction) * Math.sin(angle) * Math.cos(startLat),
    Math.cos(angle) - Math.sin(startLat) * Math.sin(endLat),
  );
  return {
    lat: endLat / RADIANS_PER_DEGREE,
    lon: wrapLongitude(start.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

export function getCircleCoordinates(
  center: Coordinate,
  radiusM: number,
): Coordinate[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    getDestination(center, radiusM, (index * 360) / CIRCLE_VERTEX_COUNT),
  );
}

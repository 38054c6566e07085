import type { Position } from 'geojson';
import type { Coordinate } from '../../map';

export function toPosition({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

export function toCoordinate([lon = 0, lat = 0]: Position): Coordinate {
  // Mapbox reports longitudes beyond ±180° on the world's repeated copies.
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

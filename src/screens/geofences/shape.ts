import type { Geofence } from '../../api/geofences';
import { getCircleCoordinates } from '../../components/map';
import { unwrapPath } from '../../components/map/geometry';
import type { Coordinate } from '../../platform/map';

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 50_000;
export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 50;

/** Holds both kinds, so that switching between them in the editor loses neither. */
export interface Shape {
  kind: Geofence['kind'];
  center: Coordinate | null;
  radiusM: number;
  corners: Coordinate[];
}

export const EMPTY_SHAPE: Shape = {
  kind: 'circle',
  center: null,
  radiusM: 200,
  corners: [],
};

export function getShape({
  kind,
  centerLat,
  centerLon,
  radiusM,
  points,
}: Geofence): Shape {
  return {
    kind,
    center:
      centerLat === null || centerLon === null
        ? null
        : { lat: centerLat, lon: centerLon },
    radiusM: radiusM ?? EMPTY_SHAPE.radiusM,
    corners: (points ?? []).map(([lat, lon]) => ({ lat, lon })),
  };
}

export function toShapeFields({ kind, center, radiusM, corners }: Shape) {
  return kind === 'circle'
    ? { kind, centerLat: center?.lat, centerLon: center?.lon, radiusM }
    : { kind, points: corners.map(({ lat, lon }) => [lat, lon]) };
}

export function getOutline({
  kind,
  center,
  radiusM,
  corners,
}: Shape): Coordinate[] {
  if (kind === 'polygon') {
    return corners;
  }
  return center ? getCircleCoordinates(center, radiusM) : [];
}

export interface PlanePoint {
  x: number;
  y: number;
}

/** Projects nearby coordinates to a plane with equal scales, where `y` grows southward. */
export function projectToPlane(coordinates: Coordinate[]): PlanePoint[] {
  const lonScale = Math.cos(((coordinates[0]?.lat ?? 0) * Math.PI) / 180);
  return unwrapPath(coordinates).map(([lon = 0, lat = 0]) => ({
    x: lon * lonScale,
    y: -lat,
  }));
}

export function getLength(start: PlanePoint, end: PlanePoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

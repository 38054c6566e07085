import { MIN_ZOOM, type Coordinate, type MapCamera } from '../../platform/map';
import { wrapLongitude } from './geometry';

export interface Size {
  width: number;
  height: number;
}

/** The parts of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Web Mercator, with the world spanning 0 to 1 on both axes. */
interface WorldPoint {
  x: number;
  y: number;
}

const TILE_SIZE = 512;
const MAX_LATITUDE = 85.05;
/** Room around fitted coordinates for a marker, its label and the controls. */
const FIT_MARGIN = { horizontal: 64, vertical: 56 };

function project({ lat, lon }: Coordinate): WorldPoint {
  const clampedLat = Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE);
  const mercatorY = Math.asinh(Math.tan((clampedLat * Math.PI) / 180));
  return { x: lon / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function unproject({ x, y }: WorldPoint): Coordinate {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * (180 / Math.PI);
  return { lat, lon: wrapLongitude((x - 0.5) * 360) };
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the coordinate `right` and `down` points from the camera's centre. */
export function getOffsetCoordinate(
  { center, zoom }: MapCamera,
  right: number,
  down: number,
): Coordinate {
  const { x, y } = project(center);
  const worldSize = getWorldSize(zoom);
  return unproject({ x: x + right / worldSize, y: y + down / worldSize });
}

/** Returns the camera that shows `camera.center` amid the uncovered area. */
export function applyPadding(
  camera: MapCamera,
  { top, right, bottom, left }: MapPadding,
): MapCamera {
  const center = getOffsetCoordinate(
    camera,
    (right - left) / 2,
    (bottom - top) / 2,
  );
  return { center, zoom: camera.zoom };
}

/** The inverse of `applyPadding`. */
export function removePadding(
  camera: MapCamera,
  { top, right, bottom, left }: MapPadding,
): MapCamera {
  return applyPadding(camera, {
    top: bottom,
    right: left,
    bottom: top,
    left: right,
  });
}

/** Finds the narrowest span, which is the complement of the widest gap. */
function getHorizontalSpan(points: WorldPoint[]) {
  const xs = Float64Array.from(points, point => point.x).sort();
  let previousX = xs[xs.length - 1]! - 1;
  let span = { start: 0, length: 1 };
  for (const x of xs) {
    const length = 1 - (x - previousX);
    if (length < span.length) {
      span = { start: x, length: Math.max(length, 0) };
    }
    previousX = x;
  }
  return span;
}

/** `coordinates` must not be empty. The result still needs `applyPadding`. */
export function fitCamera(
  coordinates: readonly Coordinate[],
  size: Size,
  padding: MapPadding,
  maxZoom: number,
): MapCamera {
  const points = coordinates.map(project);
  const span = getHorizontalSpan(points);
  const minY = points.reduce((min, { y }) => Math.min(min, y), 1);
  const maxY = points.reduce((max, { y }) => Math.max(max, y), 0);

  const width = subtractMargin(
    size.width - padding.left - padding.right,
    FIT_MARGIN.horizontal,
  );
  const height = subtractMargin(
    size.height - padding.top - padding.bottom,
    FIT_MARGIN.vertical,
  );
  const worldSize = Math.min(width / span.length, height / (maxY - minY));
  const zoom = Math.log2(worldSize / TILE_SIZE);
  return {
    center: unproject({
      x: span.start + span.length / 2,
      y: (minY + maxY) / 2,
    }),
    zoom: Math.max(MIN_ZOOM, Math.min(zoom, maxZoom)),
  };
}

/** Keeps at least 60% of `length`, for small maps. */
function subtractMargin(length: number, margin: number): number {
  return Math.max(length - 2 * margin, length * 0.6, 1);
}

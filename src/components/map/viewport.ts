import { createContext } from 'react';
import type { MapCamera } from '../../platform/map';
import { getOffsetCoordinate, getWorldSize, type Size } from './camera';

/** The visible area plus a margin. `west` exceeds `east` at the antimeridian. */
export interface Viewport {
  zoom: number;
  bounds: [west: number, south: number, east: number, north: number];
}

const ZOOM_STEP = 0.5;
const PAN_STEP_POINTS = 64;

export const ViewportContext = createContext<Viewport | null>(null);

/**
 * Rounds the camera to steps, so that a pan or zoom changes the viewport a few
 * times a second and not on every frame.
 */
export function getViewport(camera: MapCamera, size: Size): Viewport {
  const zoom = Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const worldSize = getWorldSize(zoom);
  const lonStep = (360 * PAN_STEP_POINTS) / worldSize;
  // In Mercator, a degree of latitude at 60° is twice as long as at the equator.
  const latStep = lonStep / 2;
  const center = {
    lat: Math.round(camera.center.lat / latStep) * latStep,
    lon: Math.round(camera.center.lon / lonStep) * lonStep,
  };
  const right = size.width / 2 + 2 * PAN_STEP_POINTS;
  const down = size.height / 2 + 2 * PAN_STEP_POINTS;
  const northWest = getOffsetCoordinate({ center, zoom }, -right, -down);
  const southEast = getOffsetCoordinate({ center, zoom }, right, down);
  return {
    zoom,
    bounds:
      2 * right >= worldSize
        ? [-180, -90, 180, 90]
        : [northWest.lon, southEast.lat, southEast.lon, northWest.lat],
  };
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  return (
    first.zoom === second.zoom &&
    first.bounds.every((edge, index) => edge === second.bounds[index])
  );
}

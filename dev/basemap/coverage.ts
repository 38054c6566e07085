import type { Polygon } from 'geojson';

/** The sample tiles exist at this zoom only. */
export const SOURCE_ZOOM = 13;
/** West, south, east and north edges of the sample tiles. */
export const BOUNDS: [number, number, number, number] = [
  -87.8027, 41.7714, -87.5831, 41.9676,
];
export const TILE_PATH = '/basemap';

/** A rough outline of Lake Michigan beyond `BOUNDS`, so that the water has no straight edge. */
export const OUTER_LAKE: Polygon = {
  type: 'Polygon',
  // prettier-ignore
  coordinates: [[
    [-87.584, 41.802], [-87.584, 41.967], [-87.636, 41.967], [-87.654, 41.987],
    [-87.67, 42.055], [-87.83, 42.25], [-87.8, 43.5], [-86.5, 43.5], [-86.25, 42.5],
    [-86.6, 41.9], [-87.0, 41.68], [-87.3, 41.62], [-87.52, 41.71], [-87.584, 41.802],
  ]],
};

/** The sample tiles exist at this zoom only. */
export const SOURCE_ZOOM = 13;
/** West, south, east and north edges of the sample tiles. */
export const BOUNDS: [number, number, number, number] = [
  -87.8027, 41.7714, -87.5831, 41.9676,
];
export const TILE_PATH = '/basemap';

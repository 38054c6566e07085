export type Coordinate = { lat: number; lon: number };

/** Where the demo vehicles park between shifts. */
export const BASES = {
  westTownDepot: { lat: 41.8961, lon: -87.6672 },
  northYard: { lat: 41.9322, lon: -87.6879 },
} satisfies Record<string, Coordinate>;

export const DELIVERY_AREA = {
  south: 41.87,
  north: 41.95,
  west: -87.72,
  east: -87.63,
};

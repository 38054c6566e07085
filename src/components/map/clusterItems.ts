import Supercluster, { type PointFeature } from 'supercluster';
import type { Coordinate } from '../../platform/map';
import type { Viewport } from './viewport';

export interface Cluster<Item> {
  coordinate: Coordinate;
  /** In input order. A lone item is a cluster of one. */
  items: [Item, ...Item[]];
}

/** From this zoom on, every item has its own marker. */
export const UNCLUSTERED_ZOOM = 18;

const CROWDED_ITEM_COUNT = 60;
// In points. The larger radius keeps a phone under Mapbox's advised limit of
// about 100 marker views.
const SPARSE_RADIUS = 44;
const CROWDED_RADIUS = 80;

/** Groups the items within `viewport`, omitting those without a coordinate. */
export function clusterItems<Item>(
  items: readonly Item[],
  getCoordinate: (item: Item) => Coordinate | null,
  viewport: Viewport,
): Cluster<Item>[] {
  const level = Math.floor(viewport.zoom);
  const radius =
    items.length > CROWDED_ITEM_COUNT ? CROWDED_RADIUS : SPARSE_RADIUS;
  const points = items.flatMap((item, index) => {
    const coordinate = getCoordinate(item);
    return coordinate ? createPoint(coordinate, index) : [];
  });
  // Positions change every second, so only the visible level is indexed.
  const tree = new Supercluster<{ index: number }>({
    minZoom: level,
    maxZoom: level,
    radius: radius / 2 ** (viewport.zoom - level),
    minPoints: level < UNCLUSTERED_ZOOM ? 2 : Infinity,
  }).load(points);

  return tree.getClusters(viewport.bounds, level).map(feature => {
    const { properties, geometry } = feature;
    const leaves =
      'cluster' in properties
        ? tree.getLeaves(properties.cluster_id, Infinity)
        : [{ properties }];
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      coordinate: { lat, lon },
      items: leaves
        .map(leaf => leaf.properties.index)
        .sort((first, second) => first - second)
        .map(index => items[index]) as Cluster<Item>['items'],
    };
  });
}

function createPoint(
  { lat, lon }: Coordinate,
  index: number,
): PointFeature<{ index: number }> {
  return {
    type: 'Feature',
    properties: { index },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

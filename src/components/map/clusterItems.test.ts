import type { Coordinate } from '../../platform/map';
import { clusterItems } from './clusterItems';
import { getViewport } from './viewport';

const PHONE_SIZE = { width: 390, height: 844 };
const DEPOT = { lat: 41.9, lon: -87.65 };
const NEXT_DOOR = { lat: 41.9, lon: -87.6501 };
const NEXT_DISTRICT = { lat: 41.92, lon: -87.65 };

function getGroups(items: (Coordinate | null)[], center = DEPOT, zoom = 12) {
  const viewport = getViewport({ center, zoom }, PHONE_SIZE);
  return clusterItems(items, item => item, viewport).map(
    cluster => cluster.items,
  );
}

test('items whose markers would overlap share a cluster', () => {
  expect(getGroups([DEPOT, NEXT_DISTRICT, NEXT_DOOR])).toEqual([
    [DEPOT, NEXT_DOOR],
    [NEXT_DISTRICT],
  ]);
});

test('items at one coordinate separate at street zoom', () => {
  expect(getGroups([DEPOT, DEPOT], DEPOT, 18)).toEqual([[DEPOT], [DEPOT]]);
});

test('an item outside the viewport is omitted', () => {
  expect(getGroups([DEPOT, { lat: 40, lon: -80 }])).toEqual([[DEPOT]]);
});

test('an item without a coordinate is omitted', () => {
  expect(getGroups([null, DEPOT])).toEqual([[DEPOT]]);
});

test('a viewport on the antimeridian holds items from both sides', () => {
  const west = { lat: 0, lon: 179.99 };
  const east = { lat: 0, lon: -179.99 };

  expect(getGroups([west, east], { lat: 0, lon: 180 })).toEqual([
    [west],
    [east],
  ]);
});

test('2,000 items that fill a phone make at most 100 markers', () => {
  const items = Array.from({ length: 2000 }, (_, index) => ({
    lat: 41.84 + Math.floor(index / 40) * 0.0024,
    lon: -87.69 + (index % 40) * 0.002,
  }));

  expect(getGroups(items).length).toBeLessThanOrEqual(100);
});

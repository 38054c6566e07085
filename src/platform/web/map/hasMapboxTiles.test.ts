import { createMapboxBasemap } from './createMapboxBasemap';
import { hasMapboxTiles } from './hasMapboxTiles';

test('the basemap has Mapbox tiles with a token', () => {
  expect(hasMapboxTiles(createMapboxBasemap('pk.token')('light'))).toBe(true);
});

test('the blank basemap has no Mapbox tiles', () => {
  expect(hasMapboxTiles(createMapboxBasemap(undefined)('light'))).toBe(false);
});

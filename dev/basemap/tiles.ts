import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { PbfReader } from 'pbf';
import vtPbf from 'vt-pbf';
import { SOURCE_ZOOM } from './coverage';

const SOURCE_DIRECTORY = path.resolve(
  'node_modules/@mapbox/mvt-fixtures/real-world/chicago',
);
const LAYER_NAMES = ['landuse', 'water', 'road', 'road_label', 'place_label'];

function readSourceTiles() {
  return new Map(
    readdirSync(SOURCE_DIRECTORY).map(fileName => [
      path.basename(fileName, '.mvt'),
      readFileSync(path.join(SOURCE_DIRECTORY, fileName)),
    ]),
  );
}

export function readLayerFeatures(layerName: string): Feature[] {
  const features: Feature[] = [];
  for (const [key, bytes] of readSourceTiles()) {
    const [zoom = 0, x = 0, y = 0] = key.split('-').map(Number);
    const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
    for (let index = 0; layer && index < layer.length; index++) {
      features.push(layer.feature(index).toGeoJSON(x, y, zoom));
    }
  }
  return features;
}

function indexLayer(layerName: string) {
  return new GeoJSONVT(
    { type: 'FeatureCollection', features: readLayerFeatures(layerName) },
    { maxZoom: SOURCE_ZOOM },
  );
}

/** Serves the sample tiles as they are and re-tiles them for lower zooms. */
export function createTileReader() {
  const sourceTiles = readSourceTiles();
  const layerIndexes = LAYER_NAMES.map(
    name => [name, indexLayer(name)] as const,
  );

  return function readTile(zoom: number, x: number, y: number): Uint8Array {
    if (zoom >= SOURCE_ZOOM) {
      return sourceTiles.get(`${zoom}-${x}-${y}`) ?? new Uint8Array();
    }
    const layers = layerIndexes.flatMap(([name, index]) => {
      const tile = index.getTile(zoom, x, y);
      return tile ? [[name, tile]] : [];
    });
    return vtPbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2 });
  };
}

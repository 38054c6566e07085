import { use, useMemo } from 'react';
import {
  MapElementsContext,
  type Coordinate,
  type MapFeatures,
} from '../../platform/map';
import { unwrapPath } from './geometry';

export interface MapLine {
  coordinates: readonly Coordinate[];
  color: string;
  width?: number;
}

export interface MapArea {
  /** The vertices, without a repeat of the first. */
  coordinates: readonly Coordinate[];
  color: string;
}

const LINE_WIDTH = 4.5;
const OUTLINE_WIDTH = 2;

function buildLineFeatures(lines: readonly MapLine[]): MapFeatures {
  return {
    type: 'FeatureCollection',
    features: lines
      .filter(line => line.coordinates.length >= 2)
      .map(({ coordinates, color, width = LINE_WIDTH }) => ({
        type: 'Feature',
        properties: { color, width },
        geometry: { type: 'LineString', coordinates: unwrapPath(coordinates) },
      })),
  };
}

function buildAreaFeatures(areas: readonly MapArea[]): MapFeatures {
  return {
    type: 'FeatureCollection',
    features: areas
      .filter(area => area.coordinates.length >= 3)
      .map(({ coordinates, color }) => ({
        type: 'Feature',
        properties: { color, width: OUTLINE_WIDTH },
        geometry: {
          type: 'Polygon',
          coordinates: [unwrapPath([...coordinates, coordinates[0]!])],
        },
      })),
  };
}

export function MapLines({ lines }: { lines: readonly MapLine[] }) {
  const { Overlay } = use(MapElementsContext);
  const features = useMemo(() => buildLineFeatures(lines), [lines]);
  return <Overlay features={features} />;
}

export function MapAreas({ areas }: { areas: readonly MapArea[] }) {
  const { Overlay } = use(MapElementsContext);
  const features = useMemo(() => buildAreaFeatures(areas), [areas]);
  return <Overlay features={features} />;
}

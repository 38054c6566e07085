import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { GetBasemapStyle } from '../../src/platform/map';
import { BOUNDS, OUTER_LAKE, SOURCE_ZOOM, TILE_PATH } from './coverage';

const PALETTES = {
  light: {
    land: '#F0F1EC',
    park: '#D3E7CD',
    water: '#BBDCEE',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    casing: '#DEDFDA',
    motorway: '#F7E0AC',
    label: '#6F706E',
  },
  dark: {
    land: '#1D1D1F',
    park: '#1B291E',
    water: '#112636',
    street: '#2C2C2F',
    mainRoad: '#3A3A3E',
    casing: '#1D1D1F',
    motorway: '#4D463A',
    label: '#96969A',
  },
};
type Palette = (typeof PALETTES)['light'];

const SOURCE = 'chicago';
const FONTS = ['Poppins-Regular'];
const GREEN_AREAS = ['park', 'cemetery', 'pitch', 'wood', 'grass'];
const STREETS = ['street', 'street_limited', 'link'];
const MAIN_ROADS = ['primary', 'secondary', 'tertiary', 'trunk'];

function matchClasses(classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

/** `width` is in points at the source zoom. */
function createRoadLayer(
  id: string,
  classes: string[],
  color: string,
  width: number,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: SOURCE,
    'source-layer': 'road',
    filter: matchClasses(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        9,
        width / 8,
        SOURCE_ZOOM,
        width,
        19,
        width * 14,
      ],
    },
  };
}

function createRoadLabelLayer(
  id: string,
  classes: string[],
  minzoom: number,
  palette: Palette,
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source: SOURCE,
    'source-layer': 'road_label',
    minzoom,
    filter: matchClasses(classes),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-field': ['get', 'name'],
      'text-font': FONTS,
      'text-size': 11,
      'text-padding': 12,
    },
    paint: createLabelPaint(palette),
  };
}

function createLabelPaint(palette: Palette) {
  return {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1,
  };
}

/** `serverUrl` is the origin of the Vite server that runs `serveOfflineBasemap`. */
export function createOfflineBasemap(serverUrl: string): GetBasemapStyle {
  return colorScheme => {
    const palette = PALETTES[colorScheme];
    // With no `glyphs` URL, MapLibre draws labels in the page's own fonts.
    return {
      version: 8,
      center: [-87.65, 41.89],
      zoom: 12.5,
      sources: {
        lake: { type: 'geojson', data: OUTER_LAKE },
        [SOURCE]: {
          type: 'vector',
          tiles: [`${serverUrl}${TILE_PATH}/{z}/{x}/{y}.mvt`],
          bounds: BOUNDS,
          maxzoom: SOURCE_ZOOM,
          attribution: '<span>© OpenStreetMap</span> <span>© Mapbox</span>',
        },
      },
      layers: [
        {
          id: 'land',
          type: 'background',
          paint: { 'background-color': palette.land },
        },
        {
          id: 'lake',
          type: 'fill',
          source: 'lake',
          paint: { 'fill-color': palette.water },
        },
        {
          id: 'parks',
          type: 'fill',
          source: SOURCE,
          'source-layer': 'landuse',
          filter: matchClasses(GREEN_AREAS),
          paint: { 'fill-color': palette.park },
        },
        {
          id: 'water',
          type: 'fill',
          source: SOURCE,
          'source-layer': 'water',
          paint: { 'fill-color': palette.water },
        },
        createRoadLayer('streets', STREETS, palette.street, 2),
        createRoadLayer('main-road-casings', MAIN_ROADS, palette.casing, 5.6),
        createRoadLayer('main-roads', MAIN_ROADS, palette.mainRoad, 4),
        createRoadLayer('ramps', ['motorway_link'], palette.motorway, 3),
        createRoadLayer('motorways', ['motorway'], palette.motorway, 6),
        createRoadLabelLayer('street-labels', STREETS, 14, palette),
        createRoadLabelLayer('main-road-labels', MAIN_ROADS, 11.5, palette),
        {
          id: 'place-labels',
          type: 'symbol',
          source: SOURCE,
          'source-layer': 'place_label',
          maxzoom: 11.5,
          layout: {
            'symbol-sort-key': ['match', ['get', 'type'], 'city', 0, 1],
            'text-field': ['get', 'name'],
            'text-font': FONTS,
            'text-size': ['match', ['get', 'type'], 'city', 15, 11],
            'text-padding': 24,
          },
          paint: createLabelPaint(palette),
        },
      ],
    };
  };
}

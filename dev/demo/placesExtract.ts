import type { Feature, Position } from 'geojson';
import { readLayerFeatures } from '../basemap/tiles';
import type { Coordinate } from './sites';

type Street = { name: string; line: Coordinate[] };

// Chicago numbers its houses from State and Madison, 800 to the mile.
const GRID_ORIGIN = { lat: 41.8819, lon: -87.6275 };
const NUMBERS_PER_DEGREE = { lat: 54_900, lon: 40_400 };
const HOUSE_NUMBER_STEP = 40;
// Houses are generated only where the demo vehicles drive, to keep the import short.
const HOUSE_AREA = { south: 41.86, north: 41.96, west: -87.73, east: -87.61 };

function listLines({ geometry }: Feature): Position[][] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

function readStreets(): Street[] {
  return readLayerFeatures('road_label').flatMap(feature => {
    const name: unknown = feature.properties?.name;
    return typeof name === 'string'
      ? listLines(feature).map(line => ({
          name,
          line: line.map(([lon = 0, lat = 0]) => ({ lat, lon })),
        }))
      : [];
  });
}

function isInHouseArea({ lat, lon }: Coordinate) {
  const { south, north, west, east } = HOUSE_AREA;
  return lat > south && lat < north && lon > west && lon < east;
}

/** The tiles have no house numbers, so they are derived from the city's grid. */
function* generateHouses({ name, line }: Street) {
  if (!/^[NESW] /.test(name)) {
    return;
  }
  const axis = /^[NS]/.test(name) ? 'lat' : 'lon';
  const getNumber = (point: Coordinate) =>
    Math.abs(point[axis] - GRID_ORIGIN[axis]) * NUMBERS_PER_DEGREE[axis];
  for (const [index, end] of line.slice(1).entries()) {
    const start = line[index] ?? end;
    const [from, to] = [getNumber(start), getNumber(end)];
    const firstStep = Math.floor(Math.min(from, to) / HOUSE_NUMBER_STEP) + 1;
    for (
      let number = firstStep * HOUSE_NUMBER_STEP;
      number <= Math.max(from, to);
      number += HOUSE_NUMBER_STEP
    ) {
      const fraction = (number - from) / (to - from);
      const point = {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lon: start.lon + (end.lon - start.lon) * fraction,
      };
      if (isInHouseArea(point)) {
        yield { number, point };
      }
    }
  }
}

function escapeValue(text: string) {
  return text.replace(
    /[\s,=@%]/g,
    character => `%${character.charCodeAt(0).toString(16)}%`,
  );
}

/** Returns the basemap's streets in OPL, OpenStreetMap's format of one element a line. */
export function buildExtract(): string {
  const nodes: string[] = [];
  const ways: string[] = [];
  const addNode = ({ lat, lon }: Coordinate, tags = '') => {
    const id = `n${nodes.length + 1}`;
    nodes.push(`${id} T${tags} x${lon.toFixed(7)} y${lat.toFixed(7)}`);
    return id;
  };
  for (const street of readStreets()) {
    const name = escapeValue(street.name);
    const nodeIds = street.line.map(point => addNode(point));
    ways.push(
      `w${ways.length + 1} Thighway=road,name=${name} N${nodeIds.join(',')}`,
    );
    for (const { number, point } of generateHouses(street)) {
      addNode(point, `addr:street=${name},addr:housenumber=${number}`);
    }
  }
  return [...nodes, ...ways, ''].join('\n');
}

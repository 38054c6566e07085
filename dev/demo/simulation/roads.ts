/**
 * A routable graph of the basemap's main roads. The tiles' lines share no
 * vertex where they cross, so each line is sampled and the samples within one
 * grid cell become one node.
 */
import type { Feature } from 'geojson';
import { readLayerFeatures } from '../../basemap/tiles';
import { getDistanceM, toPoint, type Point } from './plane';

export type RoadNode = Point & {
  sampleCount: number;
  predecessors: Set<RoadNode>;
};

const ROAD_CLASSES = ['primary', 'secondary', 'tertiary'];
const CELL_SIZE_M = 25;
const SAMPLE_INTERVAL_M = 4;

function getLines({ geometry }: Feature): Point[][] {
  const lines =
    geometry.type === 'MultiLineString'
      ? geometry.coordinates
      : geometry.type === 'LineString'
        ? [geometry.coordinates]
        : [];
  return lines.map(line =>
    line.map(([lon = 0, lat = 0]) => toPoint({ lat, lon })),
  );
}

function* sampleLine(line: Point[]): Generator<Point> {
  for (const [index, end] of line.entries()) {
    const start = line[index - 1] ?? end;
    const count = Math.ceil(getDistanceM(start, end) / SAMPLE_INTERVAL_M) || 1;
    for (let step = 1; step <= count; step++) {
      yield {
        x: start.x + ((end.x - start.x) * step) / count,
        y: start.y + ((end.y - start.y) * step) / count,
      };
    }
  }
}

function buildNodes(features: Feature[]): RoadNode[] {
  const nodesByCell = new Map<string, RoadNode>();

  /** Moves the cell's node to the mean of its samples. */
  function addSample({ x, y }: Point): RoadNode {
    const cell = `${Math.round(x / CELL_SIZE_M)},${Math.round(y / CELL_SIZE_M)}`;
    const node = nodesByCell.get(cell) ?? {
      x,
      y,
      sampleCount: 0,
      predecessors: new Set(),
    };
    nodesByCell.set(cell, node);
    node.sampleCount++;
    node.x += (x - node.x) / node.sampleCount;
    node.y += (y - node.y) / node.sampleCount;
    return node;
  }

  for (const feature of features) {
    for (const line of getLines(feature)) {
      const nodes = Array.from(sampleLine(line), addSample);
      for (const [index, node] of nodes.entries()) {
        const previous = nodes[index - 1] ?? node;
        node.predecessors.add(previous);
        if (feature.properties?.oneway !== 'true') {
          previous.predecessors.add(node);
        }
      }
    }
  }
  return [...nodesByCell.values()];
}

/** Maps each node to its next one towards `destination`, by breadth-first search. */
function findNextNodes(destination: RoadNode) {
  const nextNodes = new Map([[destination, destination]]);
  for (const node of nextNodes.keys()) {
    for (const predecessor of node.predecessors) {
      if (!nextNodes.has(predecessor)) {
        nextNodes.set(predecessor, node);
      }
    }
  }
  return nextNodes;
}

export function loadRoads() {
  const nodes = buildNodes(
    readLayerFeatures('road').filter(({ properties }) =>
      ROAD_CLASSES.includes(properties?.class),
    ),
  );
  const nextNodesByDestination = new Map<RoadNode, Map<RoadNode, RoadNode>>();

  function findNearestNode(point: Point): RoadNode {
    return nodes.reduce((nearest, node) =>
      getDistanceM(node, point) < getDistanceM(nearest, point) ? node : nearest,
    );
  }

  /** Returns an empty array when no road leads from `start` to `destination`. */
  function findRoute(start: RoadNode, destination: RoadNode): RoadNode[] {
    const nextNodes =
      nextNodesByDestination.get(destination) ?? findNextNodes(destination);
    nextNodesByDestination.set(destination, nextNodes);
    const route = [];
    for (
      let node: RoadNode | undefined = start;
      node !== destination;
      node = nextNodes.get(node)
    ) {
      if (!node) {
        return [];
      }
      route.push(node);
    }
    return [...route, destination];
  }

  return { findNearestNode, findRoute };
}

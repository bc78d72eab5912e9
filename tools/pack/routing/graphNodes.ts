import {NodeKind} from '@infra/routing/road';
import {UNITS_PER_DEGREE, X_OFFSET, Y_OFFSET} from '@infra/routing/routingFormat';
import type {LatLon} from '@types';

import type {OsmReader} from '../osm/OsmReader';
import {BARRIER_KEYS, classifyNode} from './access';
import {iterateRoadWays} from './roadWays';
import {isStreetClass, UrbanAreas} from './UrbanAreas';

export const NO_NODE = -1;
const COORDINATE_BITS = 27;
/** Leaving out the lowest bits keeps a Hilbert index within the precision of a number. */
const MIN_HILBERT_CELL_SIZE = 4;

export interface GridPoint {
  x: number;
  y: number;
}

/** The OSM nodes where roads meet, end or are obstructed, numbered along a Hilbert curve. */
export interface GraphNodes {
  nodeCount: number;
  /** For each OSM node, its graph node or `NO_NODE`. */
  nodeByOsmIndex: Int32Array;
  xs: Uint32Array;
  ys: Uint32Array;
  nodeKinds: Uint8Array;
  /** The edges that leave a node are `firstEdges[node]` up to `firstEdges[node + 1]`. */
  firstEdges: Uint32Array;
  urbanAreas: UrbanAreas;
}

export function convertToGridPoint({lat, lon}: LatLon): GridPoint {
  return {
    x: Math.round(lon * UNITS_PER_DEGREE) + X_OFFSET,
    y: Math.round(lat * UNITS_PER_DEGREE) + Y_OFFSET,
  };
}

function getHilbertIndex({x, y}: GridPoint): number {
  let index = 0;
  for (let size = 1 << (COORDINATE_BITS - 1); size >= MIN_HILBERT_CELL_SIZE; size >>= 1) {
    const xBit = x & size ? 1 : 0;
    const yBit = y & size ? 1 : 0;
    index = index * 4 + ((3 * xBit) ^ yBit);
    if (yBit === 0) {
      [x, y] = xBit === 0 ? [y, x] : [~y, ~x];
    }
  }
  return index;
}

/** Returns arrays that are indexed like the OSM nodes. */
function scanOsmNodes(reader: OsmReader) {
  const osmNodeCount = reader.data.nodes.ids.length;
  const degrees = new Uint16Array(osmNodeCount);
  const isWayEnd = new Uint8Array(osmNodeCount);
  const isOnStreet = new Uint8Array(osmNodeCount);
  const isOnAllWeatherRoad = new Uint8Array(osmNodeCount);
  const kinds = new Uint8Array(osmNodeCount);
  for (const {nodeIndexes, roadClass, surface} of iterateRoadWays(reader)) {
    nodeIndexes.forEach((osmIndex, index) => {
      const isEnd = index === 0 || index === nodeIndexes.length - 1;
      degrees[osmIndex] += isEnd ? 1 : 2;
      isWayEnd[osmIndex] |= Number(isEnd);
      isOnStreet[osmIndex] |= Number(isStreetClass(roadClass));
      isOnAllWeatherRoad[osmIndex] |= Number(surface === 'paved' || roadClass === 'trunk');
    });
  }
  for (const {nodeIndex, tags} of reader.iterateNodes(BARRIER_KEYS)) {
    const kind = degrees[nodeIndex] > 0 ? classifyNode(tags) : NodeKind.Plain;
    // A ford on a main road is a dip that is dry on most days, and some routes have hundreds.
    kinds[nodeIndex] =
      kind === NodeKind.Ford && isOnAllWeatherRoad[nodeIndex] ? NodeKind.Plain : kind;
  }
  return {degrees, isWayEnd, isOnStreet, kinds};
}

export function findGraphNodes(reader: OsmReader): GraphNodes {
  const {degrees, isWayEnd, isOnStreet, kinds} = scanOsmNodes(reader);
  const entries: {osmIndex: number; hilbertIndex: number}[] = [];
  degrees.forEach((degree, osmIndex) => {
    if (degree > 2 || isWayEnd[osmIndex] || kinds[osmIndex] !== NodeKind.Plain) {
      const hilbertIndex = getHilbertIndex(convertToGridPoint(reader.getPosition(osmIndex)));
      entries.push({osmIndex, hilbertIndex});
    }
  });
  entries.sort((first, second) => first.hilbertIndex - second.hilbertIndex);

  const nodeCount = entries.length;
  const nodes: GraphNodes = {
    nodeCount,
    nodeByOsmIndex: new Int32Array(degrees.length).fill(NO_NODE),
    xs: new Uint32Array(nodeCount),
    ys: new Uint32Array(nodeCount),
    nodeKinds: new Uint8Array(nodeCount),
    firstEdges: new Uint32Array(nodeCount + 1),
    urbanAreas: new UrbanAreas(),
  };
  entries.forEach(({osmIndex}, node) => {
    const position = reader.getPosition(osmIndex);
    const {x, y} = convertToGridPoint(position);
    nodes.nodeByOsmIndex[osmIndex] = node;
    nodes.xs[node] = x;
    nodes.ys[node] = y;
    nodes.nodeKinds[node] = kinds[osmIndex];
    nodes.firstEdges[node + 1] = nodes.firstEdges[node] + degrees[osmIndex];
    if (isOnStreet[osmIndex]) {
      nodes.urbanAreas.addStreetNode(position);
    }
  });
  return nodes;
}

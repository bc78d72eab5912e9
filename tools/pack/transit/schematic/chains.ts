import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {SchematicPoint, Station, TransitLine} from '@types';
import {getOrCreate} from '@utils/collections';
import {getConsecutivePairs} from '@utils/collections';
import {getDistanceM, METERS_PER_DEGREE, projectOntoSegment, RADIANS_PER_DEGREE} from '@utils/geo';

import {countCrossings} from './geometry';

/** One station, or the stations of one interchange. */
export interface GraphNode {
  stations: Station[];
  /** True where trains start or end, even if the track goes on. */
  isRouteEnd: boolean;
  /** In metres from the diagram's largest interchange, with y pointing south. */
  groundPoint: SchematicPoint;
  lineIdsByNeighbor: Map<GraphNode, Set<string>>;
}

/** A run of track between two junctions. Its inner nodes have two neighbours each. */
export interface Chain {
  start: GraphNode;
  innerNodes: GraphNode[];
  end: GraphNode;
  lineIds: string[];
  /** The chains that it passes over or under on the ground. */
  crossedChains: Chain[];
}

const MAX_PASSING_DISTANCE_M = 60;

/** Returns a hop's two stops and, between them, the stations of `line` that it runs through. */
function expandHop(index: TransitIndex, line: TransitLine, hop: [string, string]): Station[] {
  const [from, to] = hop.map(id => index.getStation(id));
  const segments = getConsecutivePairs(index.getTrack(from.id, to.id));
  const passedStations = index.stations
    .filter(station => station.lineIds.includes(line.id) && !hop.includes(station.id))
    .filter(station =>
      segments.some(
        segment => projectOntoSegment(station, ...segment).distanceM < MAX_PASSING_DISTANCE_M,
      ),
    )
    .sort((first, second) => getDistanceM(from, first) - getDistanceM(from, second));
  return [from, ...passedStations, to];
}

/** Merges all branches and directions of `lines` into one undirected graph. */
export function createGraph(index: TransitIndex, lines: TransitLine[]): GraphNode[] {
  const nodesByKey = new Map<string, GraphNode>();
  const isServed = (station: Station) => lines.some(line => station.lineIds.includes(line.id));
  const [origin] = index.stations
    .filter(isServed)
    .sort(
      (first, second) =>
        index.getInterchangeIds(second.id).length - index.getInterchangeIds(first.id).length,
    );
  const routeEndIds = lines.flatMap(line => line.routes.map(route => route.stationIds.at(-1)));
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);

  function getNode({id, lat, lon}: Station): GraphNode {
    const stationIds = index.getInterchangeIds(id);
    return getOrCreate(nodesByKey, stationIds[0], () => ({
      stations: stationIds.map(stationId => index.getStation(stationId)).filter(isServed),
      isRouteEnd: stationIds.some(stationId => routeEndIds.includes(stationId)),
      groundPoint: {
        x: (lon - origin.lon) * lonScale * METERS_PER_DEGREE,
        y: (origin.lat - lat) * METERS_PER_DEGREE,
      },
      lineIdsByNeighbor: new Map(),
    }));
  }

  for (const line of lines) {
    const edges = line.routes
      .flatMap(route => getConsecutivePairs(route.stationIds))
      .flatMap(hop => getConsecutivePairs(expandHop(index, line, hop).map(getNode)))
      .filter(([from, to]) => from !== to);
    for (const [from, to] of edges) {
      getOrCreate(from.lineIdsByNeighbor, to, () => new Set()).add(line.id);
      getOrCreate(to.lineIdsByNeighbor, from, () => new Set()).add(line.id);
    }
  }
  return [...nodesByKey.values()];
}

export function hasEnd({start, end}: Chain, node: GraphNode): boolean {
  return node === start || node === end;
}

function getLineIds(from: GraphNode, to: GraphNode): string[] {
  return [...(from.lineIdsByNeighbor.get(to) ?? [])];
}

/** True where a line ends, forks or meets another. */
export function isJunction(node: GraphNode): boolean {
  const lineKeys = [...node.lineIdsByNeighbor.values()].map(lineIds => [...lineIds].join());
  return lineKeys.length !== 2 || lineKeys[0] !== lineKeys[1];
}

function followTrack(start: GraphNode, next: GraphNode, ends: Set<GraphNode>): GraphNode[] {
  const path = [start, next];
  while (!ends.has(path[path.length - 1])) {
    const [previous, current] = path.slice(-2);
    path.push(...[...current.lineIdsByNeighbor.keys()].filter(node => node !== previous));
  }
  return path;
}

/** A chain needs two different ends, so a loop becomes the three sides of a triangle. */
function splitLoop(path: GraphNode[]): GraphNode[][] {
  const hopCount = path.length - 1;
  if (path[0] !== path[hopCount]) {
    return [path];
  }
  const cornerIndexes = [0, 1, 2, 3].map(side => Math.round((side * hopCount) / 3));
  return getConsecutivePairs(cornerIndexes).map(([from, to]) => path.slice(from, to + 1));
}

function getGroundPolyline({start, innerNodes, end}: Chain): SchematicPoint[] {
  return [start, ...innerNodes, end].map(node => node.groundPoint);
}

/** Two crossings cancel out. */
function isCrossingOnGround(first: Chain, second: Chain): boolean {
  return countCrossings(getGroundPolyline(first), getGroundPolyline(second)) % 2 === 1;
}

/** Cuts the graph at its junctions and at `fixedNodes`. */
export function splitIntoChains(nodes: GraphNode[], fixedNodes: Iterable<GraphNode>): Chain[] {
  const ends = new Set([...nodes.filter(isJunction), ...fixedNodes]);
  const paths: GraphNode[][] = [];

  function addPathsFrom(start: GraphNode): void {
    for (const neighbor of start.lineIdsByNeighbor.keys()) {
      if (!paths.some(path => path.at(-1) === start && path.at(-2) === neighbor)) {
        paths.push(followTrack(start, neighbor, ends));
      }
    }
  }

  ends.forEach(addPathsFrom);
  for (const node of nodes) {
    // Only the nodes of a circular line with no junction are still unvisited.
    if (!paths.some(path => path.includes(node))) {
      ends.add(node);
      addPathsFrom(node);
    }
  }
  const chains = paths.flatMap(splitLoop).map(
    (path): Chain => ({
      start: path[0],
      innerNodes: path.slice(1, -1),
      end: path[path.length - 1],
      lineIds: getLineIds(path[0], path[1]),
      crossedChains: [],
    }),
  );
  for (const chain of chains) {
    chain.crossedChains = chains.filter(other => isCrossingOnGround(chain, other));
  }
  return chains;
}

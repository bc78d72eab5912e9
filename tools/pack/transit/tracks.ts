import simplify from 'simplify-js';

import type {LatLon, Station, TransitTrack} from '@types';
import {getOrCreate} from '@utils/collections';
import {getConsecutivePairs} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM, METERS_PER_DEGREE} from '@utils/geo';
import {getCumulativeDistancesM} from '@utils/polyline';

import type {OsmReader} from '../osm/OsmReader';
import type {OsmRoute} from './osmRoutes';
import {roundPosition} from './positions';
import type {Stop} from './StopReader';

/** The neighbours of each node, by node index. */
type TrackGraph = Map<number, number[]>;

const MAX_SNAP_DISTANCE_M = 200;
/** A longer path than this multiple of the straight line goes around a gap in the relation. */
const MAX_DETOUR_RATIO = 3;
const SIMPLIFY_TOLERANCE_DEG = 10 / METERS_PER_DEGREE;

function createTrackGraph(reader: OsmReader, wayIds: number[]): TrackGraph {
  const graph: TrackGraph = new Map();
  for (const wayId of wayIds) {
    for (const [from, to] of getConsecutivePairs([...(reader.getWay(wayId)?.nodeIndexes ?? [])])) {
      getOrCreate(graph, from, () => []).push(to);
      getOrCreate(graph, to, () => []).push(from);
    }
  }
  return graph;
}

/** A breadth-first search, so the order and direction of the ways do not matter. */
function findNodePath(graph: TrackGraph, start: number, end: number): number[] {
  const nextNodes = new Map<number, number | undefined>([[end, undefined]]);
  for (const node of nextNodes.keys()) {
    if (node === start) {
      break;
    }
    const newNeighbors = graph.get(node)?.filter(neighbor => !nextNodes.has(neighbor));
    newNeighbors?.forEach(neighbor => nextNodes.set(neighbor, node));
  }
  const path = [start];
  for (let node = nextNodes.get(start); node !== undefined; node = nextNodes.get(node)) {
    path.push(node);
  }
  return path;
}

/** Returns the bends between two stops: none where the track is straight or has a gap. */
function traceTrack(reader: OsmReader, graph: TrackGraph, from: Stop, to: Stop): LatLon[] {
  const [start, end] = [from, to].map(stop =>
    findMinimum(
      graph.keys(),
      node => getDistanceM(reader.getPosition(node), stop),
      MAX_SNAP_DISTANCE_M,
    ),
  );
  if (start === undefined || end === undefined) {
    return [];
  }
  const positions = reader.getPositions(findNodePath(graph, start, end));
  const lengthM = getCumulativeDistancesM(positions)[positions.length - 1];
  if (lengthM > getDistanceM(from, to) * MAX_DETOUR_RATIO) {
    return [];
  }
  const points = positions.map(({lat, lon}) => ({x: lon, y: lat}));
  return simplify(points, SIMPLIFY_TOLERANCE_DEG, true)
    .slice(1, -1)
    .map(({x, y}) => roundPosition({lat: y, lon: x}));
}

export function traceTracks(
  reader: OsmReader,
  osmRoutes: OsmRoute[],
  stationsByStop: Map<Stop, Station>,
): TransitTrack[] {
  const tracksByKey = new Map<string, TransitTrack>();
  for (const {stops, trackWayIds} of osmRoutes) {
    const graph = createTrackGraph(reader, trackWayIds);
    for (const hop of getConsecutivePairs(stops)) {
      const [fromId, toId] = hop.flatMap(stop => stationsByStop.get(stop)?.id ?? []);
      const key = [fromId, toId].sort().join();
      const positions = tracksByKey.has(key) ? [] : traceTrack(reader, graph, ...hop);
      if (positions.length > 0) {
        tracksByKey.set(key, {fromId, toId, positions});
      }
    }
  }
  return [...tracksByKey.values()];
}

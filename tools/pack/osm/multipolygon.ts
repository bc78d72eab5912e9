import {getOrCreate} from '@utils/collections';

import {containsBox, getBoundingBox} from '../boundingBox';
import {getRingAreaM2, isInsideRing} from './polygons';
import type {OsmWay, Polygon, Ring} from './types';

const MIN_RING_LENGTH = 4;

export function isClosed(nodeIndexes: ArrayLike<number>): boolean {
  return (
    nodeIndexes.length >= MIN_RING_LENGTH && nodeIndexes[0] === nodeIndexes[nodeIndexes.length - 1]
  );
}

/** Whether a way ends where no other continues it. */
export function hasOpenChain(ways: readonly OsmWay[]): boolean {
  const openEnds = new Set<number>();
  for (const nodeIndexes of new Map(ways.map(way => [way.id, way.nodeIndexes])).values()) {
    for (const endpoint of [nodeIndexes[0], nodeIndexes[nodeIndexes.length - 1]]) {
      if (!openEnds.delete(endpoint)) {
        openEnds.add(endpoint);
      }
    }
  }
  return openEnds.size > 0;
}

/** Joins ways end to end, in either direction. A chain that does not close is dropped. */
function joinRings(ways: readonly OsmWay[]): number[][] {
  const unusedWays = new Set(new Map(ways.map(way => [way.id, way.nodeIndexes])).values());
  const waysByEndpoint = new Map<number, Uint32Array[]>();
  for (const way of unusedWays) {
    for (const endpoint of isClosed(way) ? [] : [way[0], way[way.length - 1]]) {
      getOrCreate(waysByEndpoint, endpoint, () => []).push(way);
    }
  }

  const chains: number[][] = [];
  for (const firstWay of unusedWays) {
    unusedWays.delete(firstWay);
    const chain = Array.from(firstWay);
    while (!isClosed(chain)) {
      const endpoint = chain[chain.length - 1];
      const nextWay = waysByEndpoint.get(endpoint)?.find(way => unusedWays.has(way));
      if (!nextWay) {
        break;
      }
      unusedWays.delete(nextWay);
      const orientedWay = nextWay[0] === endpoint ? nextWay : nextWay.toReversed();
      orientedWay.subarray(1).forEach(nodeIndex => chain.push(nodeIndex));
    }
    chains.push(chain);
  }
  return chains.filter(isClosed);
}

/** A hole may touch its outer ring at a vertex, so the midpoint of a segment is tested. */
function containsHole(outerRing: Ring, [first, second]: Ring): boolean {
  return isInsideRing(outerRing, {
    lon: (first[0] + second[0]) / 2,
    lat: (first[1] + second[1]) / 2,
  });
}

/**
 * Returns the polygons from smallest to largest. Each hole goes to the smallest that contains it.
 * `isComplete` tells that no member of the relation is missing.
 */
export function assemblePolygons(
  {
    outerWays,
    innerWays,
    isComplete,
  }: {outerWays: OsmWay[]; innerWays: OsmWay[]; isComplete: boolean},
  getCoordinates: (nodeIndexes: number[]) => Ring,
): Polygon[] {
  const shells = joinRings(outerWays)
    .map(getCoordinates)
    .map(ring => ({rings: [ring], box: getBoundingBox(ring), areaM2: getRingAreaM2(ring)}))
    .sort((first, second) => first.areaM2 - second.areaM2);
  for (const hole of joinRings(innerWays).map(getCoordinates)) {
    const holeBox = getBoundingBox(hole);
    const candidates = shells.filter(({box}) => containsBox(box, holeBox));
    // The last candidate needs no test, which spares a river's bank one pass for each island.
    const defaultShell = isComplete ? candidates.pop() : undefined;
    const shell = candidates.find(({rings}) => containsHole(rings[0], hole)) ?? defaultShell;
    shell?.rings.push(hole);
  }
  return shells.map(({rings}) => rings);
}

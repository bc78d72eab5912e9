import type {SchematicBadge, SchematicPoint as Point} from '@types';

import {type Chain, type GraphNode, hasEnd} from './chains';
import {distributePoints, getBadgeLineIds} from './chainShapes';
import {countCrossings, getDistanceToPolyline} from './geometry';

export interface ChainPolyline {
  chain: Chain;
  polyline: Point[];
}

/** A stop any closer to a line that crosses its own would look like an interchange. */
const CROSSING_CLEARANCE = 20;
const MAX_SKIPPED_SLOTS = 6;

function isAdjacent(chain: Chain, other: Chain): boolean {
  return hasEnd(other, chain.start) || hasEnd(other, chain.end);
}

/** Spaces `slotCount` points evenly along `polyline`, leaving gaps where other lines cross it. */
function findSlots(polyline: Point[], slotCount: number, otherPolylines: Point[][]): Point[] {
  const isClear = (point: Point) =>
    otherPolylines.every(other => getDistanceToPolyline(point, other) >= CROSSING_CLEARANCE);
  for (let skippedCount = 0; skippedCount <= MAX_SKIPPED_SLOTS; skippedCount++) {
    const slots = distributePoints(polyline, slotCount + skippedCount).filter(isClear);
    if (slots.length >= slotCount) {
      return slots.slice(0, slotCount);
    }
  }
  return distributePoints(polyline, slotCount);
}

/** Positions every node on its chain, and the line badges next to the chain's busier end. */
export function placeStops(chainPolylines: ChainPolyline[]) {
  const pointsByNode = new Map<GraphNode, Point>();
  const badges: SchematicBadge[] = [];

  for (const {chain, polyline} of chainPolylines) {
    const {start, innerNodes, end} = chain;
    const [startDegree, endDegree] = [start, end].map(node => node.lineIdsByNeighbor.size);
    // Both ends of a line with no junction are termini, which show its badge already.
    const lineIds = startDegree + endDegree > 2 ? getBadgeLineIds(chain) : [];
    const otherPolylines = chainPolylines
      .filter(
        other => !isAdjacent(chain, other.chain) || countCrossings(polyline, other.polyline) > 0,
      )
      .map(other => other.polyline);
    const slots = findSlots(polyline, innerNodes.length + lineIds.length, otherPolylines);
    const badgeSlots = slots.splice(
      startDegree >= endDegree ? 0 : innerNodes.length,
      lineIds.length,
    );

    badges.push(...lineIds.map((lineId, index) => ({lineId, ...badgeSlots[index]})));
    pointsByNode.set(start, polyline[0]);
    innerNodes.forEach((node, index) => pointsByNode.set(node, slots[index]));
    pointsByNode.set(end, polyline[polyline.length - 1]);
  }
  return {pointsByNode, badges};
}

import {getConsecutivePairs, groupBy} from '@utils/collections';
import {getAngleDifferenceDeg, getBearingDeg} from '@utils/geo';

import type {NodeElement} from '../../../tools/pack/osm/types';
import type {JoinedRoad} from './junctions';
import {isGradeSeparated} from './junctions';

/** A directed piece of road, with its block on the right. */
export interface BlockSide {
  start: NodeElement;
  end: NodeElement;
  bearingDeg: number;
  highway: string;
}

/** Returns the faces of the planar graph of the roads at ground level, each in clockwise order. */
export function findBlocks(roads: JoinedRoad[]): BlockSide[][] {
  const sides = roads
    .filter(road => !isGradeSeparated(road.tags))
    .flatMap(({nodes, tags: {highway = 'residential'}}) =>
      [...getConsecutivePairs(nodes), ...getConsecutivePairs(nodes.toReversed())].map(
        ([start, end]) => ({
          start,
          end,
          highway,
          bearingDeg: getBearingDeg(start, end),
        }),
      ),
    );
  const sidesByStart = groupBy(sides, side => side.start);
  const unvisitedSides = new Set(sides);
  const blocks: BlockSide[][] = [];
  for (let side of unvisitedSides) {
    const block: BlockSide[] = [];
    while (unvisitedSides.delete(side)) {
      block.push(side);
      side = findRightmostExit(side, sidesByStart.get(side.end) ?? []);
    }
    blocks.push(block);
  }
  return blocks;
}

function findRightmostExit(side: BlockSide, exits: BlockSide[]): BlockSide {
  const getTurnDeg = (exit: BlockSide) =>
    exit.end === side.start ? -Infinity : getAngleDifferenceDeg(side.bearingDeg, exit.bearingDeg);
  return exits.reduce((rightmost, exit) =>
    getTurnDeg(exit) > getTurnDeg(rightmost) ? exit : rightmost,
  );
}

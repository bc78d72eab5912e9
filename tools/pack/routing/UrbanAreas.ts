import type {LatLon} from '@types';
import {getDistanceM, interpolatePosition} from '@utils/geo';

import type {RoadClass} from '../classification/roads';

const CELL_SIZE_DEG = 0.003;
const CELLS_PER_ROW = 360 / CELL_SIZE_DEG;
/** In nine cells, which cover about 80 city blocks. */
const MIN_STREET_NODE_COUNT = 12;
/** A road with no junction for this long is not slowed by the town around it. */
const MAX_URBAN_EDGE_M = 1500;

export function isStreetClass(roadClass: RoadClass): boolean {
  return roadClass === 'residential' || roadClass === 'living_street';
}

function getCellKey({lat, lon}: LatLon): number {
  return Math.floor(lat / CELL_SIZE_DEG) * CELLS_PER_ROW + Math.floor(lon / CELL_SIZE_DEG);
}

/** Tells town from country by the density of residential streets, since few towns have outlines. */
export class UrbanAreas {
  private readonly nodeCounts = new Map<number, number>();

  addStreetNode(position: LatLon): void {
    const centerKey = getCellKey(position);
    for (const rowKey of [centerKey - CELLS_PER_ROW, centerKey, centerKey + CELLS_PER_ROW]) {
      for (let key = rowKey - 1; key <= rowKey + 1; key++) {
        this.nodeCounts.set(key, (this.nodeCounts.get(key) ?? 0) + 1);
      }
    }
  }

  isUrbanEdge(start: LatLon, end: LatLon): boolean {
    const nodeCount = this.nodeCounts.get(getCellKey(interpolatePosition(start, end, 0.5))) ?? 0;
    return nodeCount >= MIN_STREET_NODE_COUNT && getDistanceM(start, end) <= MAX_URBAN_EDGE_M;
  }
}

import type {LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {getDistanceM, interpolatePosition} from '@utils/geo';

import type {OsmReader} from '../osm/OsmReader';
import {createImpliedCrossingFinder} from './impliedIntersections';
import type {Street} from './types';

/** The carriageways of Avenida 9 de Julio, the widest street, make one intersection. */
const MAX_CARRIAGEWAY_GAP_M = 140;

export interface Intersection {
  street: Street;
  crossStreet: Street;
  position: LatLon;
}

/** Returns the mean of each group of nearby positions. */
function clusterPositions(positions: readonly LatLon[]): LatLon[] {
  const clusters: {mean: LatLon; count: number}[] = [];
  for (const position of positions) {
    const cluster = clusters.find(({mean}) => getDistanceM(mean, position) < MAX_CARRIAGEWAY_GAP_M);
    if (cluster) {
      cluster.count++;
      cluster.mean = interpolatePosition(cluster.mean, position, 1 / cluster.count);
    } else {
      clusters.push({mean: position, count: 1});
    }
  }
  return clusters.map(({mean}) => mean);
}

/** Yields where each of `streets`, which are in order of ID, meets the streets before it. */
export function* iterateIntersections(
  reader: OsmReader,
  streets: readonly Street[],
): Generator<Intersection> {
  // One linked list of streets per node, in typed arrays: there are too many nodes for a Map.
  const linkCount = streets.reduce((count, {nodeIndexes}) => count + nodeIndexes.length, 1);
  const firstLinks = new Uint32Array(reader.data.nodes.ids.length);
  const nextLinks = new Uint32Array(linkCount);
  const streetIndexes = new Uint32Array(linkCount);
  let freeLink = 1;
  const findImpliedCrossings = createImpliedCrossingFinder(streets);

  for (const [streetIndex, street] of streets.entries()) {
    const offsetsByCrossStreet = new Map<Street, number[]>();
    street.nodeIndexes.forEach((nodeIndex, offset) => {
      for (let link = firstLinks[nodeIndex]; link !== 0; link = nextLinks[link]) {
        getOrCreate(offsetsByCrossStreet, streets[streetIndexes[link]], () => []).push(offset);
      }
      streetIndexes[freeLink] = streetIndex;
      nextLinks[freeLink] = firstLinks[nodeIndex];
      firstLinks[nodeIndex] = freeLink++;
    });

    const positionsByCrossStreet = new Map<Street, LatLon[]>();
    for (const {crossStreet, position} of findImpliedCrossings(street)) {
      getOrCreate(positionsByCrossStreet, crossStreet, () => []).push(position);
    }
    // Shared nodes replace the implied crossings of the same pair.
    for (const [crossStreet, offsets] of offsetsByCrossStreet) {
      const nodeIndexes = removeSharedStretches(offsets).map(offset => street.nodeIndexes[offset]);
      positionsByCrossStreet.set(crossStreet, reader.getPositions(nodeIndexes));
    }

    for (const [crossStreet, positions] of positionsByCrossStreet) {
      if (crossStreet.id < street.id && crossStreet.name !== street.name) {
        for (const position of clusterPositions(positions)) {
          yield {street, crossStreet, position};
        }
      }
    }
  }
}

/** Of consecutive shared nodes, as where a route follows an avenue, keeps the first and last. */
function removeSharedStretches(offsets: readonly number[]): number[] {
  return offsets.filter(
    (offset, index) => offsets[index - 1] !== offset - 1 || offsets[index + 1] !== offset + 1,
  );
}

import type {LatLon} from '@types';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

import type {OsmReader} from '../osm/OsmReader';
import {getAreaM2, getLabelPosition} from '../osm/polygons';
import type {OsmArea, OsmTags} from '../osm/types';
import type {Feature} from './types';

export function measureLine(line: readonly LatLon[]): {midpoint: LatLon; lengthM: number} {
  const distancesM = getCumulativeDistancesM(line);
  const lengthM = distancesM[distancesM.length - 1];
  return {midpoint: locateAlongPolyline(line, distancesM, lengthM / 2).position, lengthM};
}

function createAreaFeature({tags, polygons}: OsmArea): Feature {
  const radiusM = Math.sqrt(Math.max(0, getAreaM2(polygons)) / Math.PI);
  return {tags, polygons, position: getLabelPosition(polygons), radiusM};
}

/** Yields nodes, then ways, then multipolygons. */
export function* iterateFeatures(
  reader: OsmReader,
  keys: readonly string[],
  isIncluded: (tags: OsmTags) => boolean,
): Generator<Feature> {
  for (const {tags, lat, lon} of reader.iterateNodes(keys)) {
    if (isIncluded(tags)) {
      yield {tags, position: {lat, lon}, radiusM: 0};
    }
  }
  for (const elements of [reader.iterateWays(keys), reader.iterateRelations(keys)]) {
    for (const element of elements) {
      if (!isIncluded(element.tags)) {
        continue;
      }
      const area = reader.getArea(element);
      if (area) {
        yield createAreaFeature(area);
      } else if (element.type === 'way') {
        const {midpoint} = measureLine(reader.getPositions(element.nodeIndexes));
        yield {tags: element.tags, position: midpoint, radiusM: 0};
      }
    }
  }
}

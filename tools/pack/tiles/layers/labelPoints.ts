import Flatbush from 'flatbush';

import type {LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {getDistanceM, RADIANS_PER_DEGREE} from '@utils/geo';

import {getDisplayName} from '../../classification/places';
import type {OsmReader} from '../../osm/OsmReader';
import {getAreaM2, getLabelPosition, isInsideRing} from '../../osm/polygons';
import type {OsmTags} from '../../osm/types';

export interface LabelPoint<Category> extends LatLon {
  category: Category;
  name: string | undefined;
  tags: OsmTags;
  /** 0 for a node with no area. */
  areaM2: number;
}

/**
 * Returns one point for each node and area that `classifyTags` accepts. An area around a node of the
 * same category and name is the same thing mapped twice, so it only gives that node its size.
 */
export function collectLabelPoints<Category extends string>(
  reader: OsmReader,
  keys: readonly string[],
  classifyTags: (tags: OsmTags) => Category | undefined,
): LabelPoint<Category>[] {
  const points: LabelPoint<Category>[] = [];
  const nodePointsByName = new Map<string | undefined, LabelPoint<Category>[]>();
  for (const {tags, lat, lon} of reader.iterateNodes(keys)) {
    const category = classifyTags(tags);
    if (category) {
      const point = {category, name: getDisplayName(tags), tags, lat, lon, areaM2: 0};
      getOrCreate(nodePointsByName, point.name, () => []).push(point);
      points.push(point);
    }
  }
  nodePointsByName.delete(undefined);

  const isClassified = (tags: OsmTags) => classifyTags(tags) !== undefined;
  for (const {tags, polygons} of reader.iterateAreas(keys, isClassified)) {
    const category = classifyTags(tags) as Category;
    const name = getDisplayName(tags);
    const areaM2 = getAreaM2(polygons);
    const nodePoint = nodePointsByName
      .get(name)
      ?.find(
        point =>
          point.category === category && polygons.some(([ring]) => isInsideRing(ring, point)),
      );
    if (nodePoint) {
      nodePoint.areaM2 = areaM2;
    } else {
      points.push({category, name, tags, ...getLabelPosition(polygons), areaM2});
    }
  }
  return points;
}

/** Mercator preserves the ratio of nearby distances, which a nearest-neighbour search needs. */
function projectPosition({lat, lon}: LatLon): [number, number] {
  return [lon * RADIANS_PER_DEGREE, Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE))];
}

/**
 * Returns each point's distance to its `neighbourCount`-th nearest neighbour, or Infinity if it has
 * fewer. `isNeighbour` takes indexes in `points`.
 */
export function getNeighbourDistancesM(
  points: readonly LatLon[],
  neighbourCount: number,
  isNeighbour: (index: number, otherIndex: number) => boolean,
): number[] {
  if (points.length === 0) {
    return [];
  }
  const spatialIndex = new Flatbush(points.length);
  points.forEach(point => spatialIndex.add(...projectPosition(point)));
  spatialIndex.finish();

  return points.map((point, index) => {
    const neighbourIndex = spatialIndex
      .neighbors(...projectPosition(point), neighbourCount, Infinity, otherIndex =>
        isNeighbour(index, otherIndex),
      )
      .at(neighbourCount - 1);
    return neighbourIndex === undefined ? Infinity : getDistanceM(point, points[neighbourIndex]);
  });
}

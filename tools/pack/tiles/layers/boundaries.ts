import Flatbush from 'flatbush';

import {getConsecutivePairs, getOrCreate} from '@utils/collections';

import {getBoundingBox} from '../../boundingBox';
import {
  COUNTRY_ADMIN_LEVEL,
  getAdminLevel,
  PROVINCE_ADMIN_LEVEL,
} from '../../classification/places';
import {type NaturalEarthBorders, readNaturalEarthBorders} from '../../land/naturalEarth';
import type {OsmReader} from '../../osm/OsmReader';
import {
  createLineFeature,
  createPolygonFeature,
  type FeatureDescriptor,
  type TileFeature,
} from '../tileFeature';

type Line = number[][];

const COUNTRY_BORDER: FeatureDescriptor = {
  layer: 'boundaries',
  minZoom: 0,
  properties: {kind: 'country', kind_detail: COUNTRY_ADMIN_LEVEL},
};

/** Natural Earth can be kilometres off, which would mislead at a higher zoom. */
const APPROXIMATE_COUNTRY_BORDER: FeatureDescriptor = {...COUNTRY_BORDER, maxZoom: 10};

const PROVINCE_BORDER: FeatureDescriptor = {
  layer: 'boundaries',
  minZoom: 3,
  maxZoom: 11,
  properties: {kind: 'region', kind_detail: PROVINCE_ADMIN_LEVEL},
};

const FOREIGN_LAND: FeatureDescriptor = {
  layer: 'landuse',
  minZoom: 0,
  maxZoom: 7,
  properties: {kind: 'foreign'},
};

/**
 * Returns the level of each way that is a national border or separates two units of one level. A
 * way of a single province is its coast. A way of no relation has the level of its own tags.
 */
function getAdminLevelsByWayId(reader: OsmReader): Map<number, number> {
  const relationLevelsByWayId = new Map<number, number[]>();
  for (const {tags, members} of reader.iterateRelations(['admin_level'])) {
    const level = getAdminLevel(tags);
    for (const {type, ref} of members) {
      if (level && type === 'way') {
        getOrCreate(relationLevelsByWayId, ref, () => []).push(level);
      }
    }
  }

  const levelsByWayId = new Map<number, number>();
  for (const {id, tags} of reader.iterateWays(['admin_level'])) {
    levelsByWayId.set(id, getAdminLevel(tags) ?? Infinity);
  }
  for (const [wayId, levels] of relationLevelsByWayId) {
    const borderLevels = levels.filter(
      (level, index) => level === COUNTRY_ADMIN_LEVEL || levels.indexOf(level) < index,
    );
    levelsByWayId.set(wayId, Math.min(...borderLevels));
  }
  return levelsByWayId;
}

/** Keeps the segments that are nearer to Natural Earth's land border than to its coast. */
function selectLandSegments(lines: readonly Line[], borders: NaturalEarthBorders): Line[] {
  const landSegments = borders.argentinaLandBorder.flatMap(getConsecutivePairs);
  const outline = [...landSegments, ...borders.argentinaCoast.flatMap(getConsecutivePairs)];
  const outlineIndex = new Flatbush(outline.length);
  outline.forEach(segment => outlineIndex.add(...getBoundingBox(segment)));
  outlineIndex.finish();
  return lines.flatMap(getConsecutivePairs).filter(([start, end]) => {
    const [nearestIndex] = outlineIndex.neighbors(
      (start[0] + end[0]) / 2,
      (start[1] + end[1]) / 2,
      1,
    );
    return nearestIndex < landSegments.length;
  });
}

export function* extractBoundaries(reader: OsmReader): Generator<TileFeature> {
  const nationalLines: Line[] = [];
  for (const [wayId, level] of getAdminLevelsByWayId(reader)) {
    const way = reader.getWay(wayId);
    if (!way || way.tags.maritime === 'yes' || way.tags.natural === 'coastline') {
      continue;
    }
    if (level === PROVINCE_ADMIN_LEVEL) {
      yield createLineFeature(PROVINCE_BORDER, reader.getCoordinates(way.nodeIndexes));
    } else if (level === COUNTRY_ADMIN_LEVEL) {
      nationalLines.push(reader.getCoordinates(way.nodeIndexes));
    }
  }

  const borders = readNaturalEarthBorders();
  yield* selectLandSegments(nationalLines, borders).map(line =>
    createLineFeature(COUNTRY_BORDER, line),
  );
  const fallbackLines = nationalLines.length === 0 ? borders.argentinaLandBorder : [];
  for (const line of [...fallbackLines, ...borders.foreignBorders]) {
    yield createLineFeature(APPROXIMATE_COUNTRY_BORDER, line);
  }
  yield* borders.foreignLand.map(polygon => createPolygonFeature(FOREIGN_LAND, polygon));
}

import Flatbush from 'flatbush';

import {getBoundingBox} from '../../boundingBox';
import {COUNTRY_ADMIN_LEVEL, getAdminLevel} from '../../classification/places';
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

const INTERNAL_BORDER_BY_LEVEL = new Map<number, FeatureDescriptor>([
  [4, {layer: 'boundaries', minZoom: 3, properties: {kind: 'region', kind_detail: 4}}],
  [5, {layer: 'boundaries', minZoom: 9, maxZoom: 13, properties: {kind: 'county', kind_detail: 5}}],
]);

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
        relationLevelsByWayId.set(ref, [...(relationLevelsByWayId.get(ref) ?? []), level]);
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

function listSegments(lines: readonly Line[]): Line[] {
  return lines.flatMap(line => line.slice(1).map((point, index) => [line[index], point]));
}

/** Keeps the segments that are nearer to Natural Earth's land border than to its coast. */
function selectLandSegments(lines: readonly Line[], borders: NaturalEarthBorders): Line[] {
  const landSegments = listSegments(borders.argentinaLandBorder);
  const outline = [...landSegments, ...listSegments(borders.argentinaCoast)];
  const outlineIndex = new Flatbush(outline.length);
  outline.forEach(segment => outlineIndex.add(...getBoundingBox(segment)));
  outlineIndex.finish();
  return listSegments(lines).filter(([start, end]) => {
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
    const internalBorder = INTERNAL_BORDER_BY_LEVEL.get(level);
    if (internalBorder) {
      yield createLineFeature(internalBorder, reader.getCoordinates(way.nodeIndexes));
    } else if (level === COUNTRY_ADMIN_LEVEL) {
      nationalLines.push(reader.getCoordinates(way.nodeIndexes));
    }
  }

  const borders = readNaturalEarthBorders();
  const nationalBorder =
    nationalLines.length > 0
      ? selectLandSegments(nationalLines, borders)
      : borders.argentinaLandBorder;
  for (const line of [...nationalBorder, ...borders.foreignBorders]) {
    yield createLineFeature(COUNTRY_BORDER, line);
  }
  yield* borders.foreignLand.map(polygon => createPolygonFeature(FOREIGN_LAND, polygon));
}

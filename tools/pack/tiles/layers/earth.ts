import {readFileSync} from 'node:fs';

import {clampNumber} from '@utils/number';

import {classifyPlace} from '../../classification/places';
import type {OsmReader} from '../../osm/OsmReader';
import {getRingAreaM2} from '../../osm/polygons';
import type {OsmTags, Polygon} from '../../osm/types';
import {createPointFeature, createPolygonFeature, type TileFeature} from '../tileFeature';
import {getZoomForArea} from '../tileMath';
import {collectLabelPoints} from './labelPoints';
import {createOverviewFeatures, hasOverviewLabel, ISLAND_LABELS} from './overviewLabels';

const MIN_ISLAND_SIDE_PX = 1;
const MIN_LABELLED_SIDE_PX = 48;
const ISLAND_LABEL_ZOOMS = [6, 14] as const;

function classifyIsland(tags: OsmTags): 'island' | undefined {
  return tags.name && classifyPlace(tags) === 'island' ? 'island' : undefined;
}

export function* extractEarth(reader: OsmReader, landFilePath: string): Generator<TileFeature> {
  const polygons: Polygon[] = JSON.parse(readFileSync(landFilePath, 'utf8'));
  for (const polygon of polygons) {
    const minZoom = Math.max(0, getZoomForArea(getRingAreaM2(polygon[0]), MIN_ISLAND_SIDE_PX));
    yield createPolygonFeature({layer: 'earth', minZoom, properties: {}}, polygon);
  }

  yield* createOverviewFeatures('earth', ISLAND_LABELS);
  for (const island of collectLabelPoints(reader, ['place'], classifyIsland)) {
    const {name, areaM2} = island;
    if (name && !hasOverviewLabel(name)) {
      const minZoom = clampNumber(
        getZoomForArea(areaM2, MIN_LABELLED_SIDE_PX),
        ...ISLAND_LABEL_ZOOMS,
      );
      const properties = {kind: 'island', name, min_zoom: minZoom};
      yield createPointFeature({layer: 'earth', minZoom, properties}, island);
    }
  }
}

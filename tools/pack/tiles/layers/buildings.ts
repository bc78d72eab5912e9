import type {LatLon} from '@types';

import type {OsmReader} from '../../osm/OsmReader';
import {getLabelPosition} from '../../osm/polygons';
import {
  createPointFeature,
  createPolygonFeature,
  type FeatureDescriptor,
  type TileFeature,
} from '../tileFeature';
import {MAX_ZOOM} from '../tileMath';

const BUILDING: FeatureDescriptor = {
  layer: 'buildings',
  minZoom: MAX_ZOOM,
  properties: {kind: 'building'},
};

function createAddressFeature(houseNumber: string | undefined, position: LatLon): TileFeature {
  const properties = {kind: 'address', addr_housenumber: houseNumber};
  return createPointFeature({layer: 'buildings', minZoom: MAX_ZOOM, properties}, position);
}

export function* extractBuildings(reader: OsmReader): Generator<TileFeature> {
  const buildings = reader.iterateAreas(
    ['building'],
    ({building, location}) => building !== 'no' && location !== 'underground',
  );
  for (const {tags, polygons} of buildings) {
    yield* polygons.map(polygon => createPolygonFeature(BUILDING, polygon));
    if (tags['addr:housenumber']) {
      yield createAddressFeature(tags['addr:housenumber'], getLabelPosition(polygons));
    }
  }
  for (const node of reader.iterateNodes(['addr:housenumber'])) {
    yield createAddressFeature(node.tags['addr:housenumber'], node);
  }
}

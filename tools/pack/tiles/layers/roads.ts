import {getDisplayName} from '../../classification/places';
import {
  classifyRoad,
  getOnewayDirection,
  getRouteRefs,
  isBridge,
  isTunnel,
  type Road,
  ROAD_KEYS,
  type RoadClass,
} from '../../classification/roads';
import type {OsmReader} from '../../osm/OsmReader';
import type {OsmTags} from '../../osm/types';
import {createLineFeature, type TileFeature} from '../tileFeature';
import {MAX_ZOOM} from '../tileMath';
import type {LayerProperties} from '../tileSchema';

interface LineRule {
  kind: string;
  minZoom: number;
  /** The first zoom with the name, direction, bridges and tunnels, which all split a line. */
  detailZoom: number;
}

interface LineStyle extends Omit<LineRule, 'kind'> {
  properties: LayerProperties<'roads'>;
}

const NATIONAL_ROUTE_MIN_ZOOM = 3;
const LINK_MIN_ZOOM = 11;
const SIDING_MIN_ZOOM = 13;

const RULE_BY_ROAD_CLASS: Record<RoadClass, LineRule> = {
  motorway: {kind: 'highway', minZoom: 3, detailZoom: 11},
  trunk: {kind: 'major_road', minZoom: 3, detailZoom: 11},
  primary: {kind: 'major_road', minZoom: 6, detailZoom: 11},
  secondary: {kind: 'major_road', minZoom: 8, detailZoom: 11},
  tertiary: {kind: 'major_road', minZoom: 9, detailZoom: 11},
  unclassified: {kind: 'minor_road', minZoom: 11, detailZoom: 14},
  residential: {kind: 'minor_road', minZoom: 12, detailZoom: 14},
  living_street: {kind: 'minor_road', minZoom: 12, detailZoom: 14},
  service: {kind: 'minor_road', minZoom: 14, detailZoom: 14},
  track: {kind: 'path', minZoom: 12, detailZoom: 14},
  pedestrian: {kind: 'path', minZoom: 13, detailZoom: 14},
  path: {kind: 'path', minZoom: 13, detailZoom: 14},
  cycleway: {kind: 'path', minZoom: 14, detailZoom: 14},
  footway: {kind: 'path', minZoom: 14, detailZoom: 14},
  steps: {kind: 'path', minZoom: 14, detailZoom: 14},
  ferry: {kind: 'ferry', minZoom: 7, detailZoom: 11},
};

const OTHER_LINE_KEYS = ['railway', 'aeroway', 'man_made'];
const RULE_BY_OTHER_TAG: Partial<Record<string, LineRule>> = {
  'railway=rail': {kind: 'rail', minZoom: 8, detailZoom: 11},
  'railway=narrow_gauge': {kind: 'rail', minZoom: 8, detailZoom: 11},
  'railway=light_rail': {kind: 'rail', minZoom: 11, detailZoom: 11},
  'railway=tram': {kind: 'rail', minZoom: 13, detailZoom: 13},
  'railway=subway': {kind: 'rail', minZoom: 14, detailZoom: 14},
  'aeroway=runway': {kind: 'aeroway', minZoom: 10, detailZoom: 14},
  'aeroway=taxiway': {kind: 'aeroway', minZoom: 13, detailZoom: 14},
  'man_made=pier': {kind: 'path', minZoom: 14, detailZoom: 14},
};

const NETWORK_BY_REF_PREFIX = {'RN ': 'AR:national', 'RP ': 'AR:provincial'};

/** Where routes share a road, the national one gets the shield. */
function getShield(tags: OsmTags): LayerProperties<'roads'> {
  const refs = getRouteRefs(tags);
  for (const [prefix, network] of Object.entries(NETWORK_BY_REF_PREFIX)) {
    const ref = refs.find(candidate => candidate.startsWith(prefix));
    if (ref) {
      return {network, shield_text: ref.slice(prefix.length)};
    }
  }
  return {};
}

function getRoadStyle({roadClass, isLink, surface}: Road, tags: OsmTags): LineStyle {
  const {kind, minZoom, detailZoom} = RULE_BY_ROAD_CLASS[roadClass];
  const shield = isLink || !tags.ref ? {} : getShield(tags);
  const routeMinZoom = shield.network === 'AR:national' ? NATIONAL_ROUTE_MIN_ZOOM : minZoom;
  return {
    minZoom: isLink ? LINK_MIN_ZOOM : routeMinZoom,
    detailZoom,
    properties: {
      kind,
      // Streets and rural roads are drawn alike, and most tiles hold nothing else.
      kind_detail: kind === 'minor_road' && roadClass !== 'service' ? undefined : roadClass,
      is_link: isLink || undefined,
      surface: surface === 'unpaved' ? surface : undefined,
      ...shield,
    },
  };
}

function getLineStyle(tags: OsmTags): LineStyle | undefined {
  // Sidewalks and crossings would outline every block with a second line.
  if (tags.area === 'yes' || tags.footway === 'sidewalk' || tags.footway === 'crossing') {
    return undefined;
  }
  const road = classifyRoad(tags);
  if (road) {
    return getRoadStyle(road, tags);
  }
  for (const key of OTHER_LINE_KEYS) {
    const rule = RULE_BY_OTHER_TAG[`${key}=${tags[key]}`];
    if (rule) {
      const {kind, minZoom, detailZoom} = rule;
      return {
        minZoom: tags.service ? Math.max(minZoom, SIDING_MIN_ZOOM) : minZoom,
        detailZoom,
        properties: {kind, kind_detail: tags[key], service: tags.service},
      };
    }
  }
  return undefined;
}

export function* extractRoads(reader: OsmReader): Generator<TileFeature> {
  for (const {tags, nodeIndexes} of reader.iterateWays([...ROAD_KEYS, ...OTHER_LINE_KEYS])) {
    const style = getLineStyle(tags);
    if (!style) {
      continue;
    }
    const {minZoom, detailZoom, properties} = style;
    const drawOrder = MAX_ZOOM - minZoom;
    const direction = getOnewayDirection(tags);
    const line = reader.getCoordinates(direction === -1 ? nodeIndexes.toReversed() : nodeIndexes);
    if (minZoom < detailZoom) {
      const maxZoom = detailZoom - 1;
      yield createLineFeature({layer: 'roads', minZoom, maxZoom, drawOrder, properties}, line);
    }
    yield createLineFeature(
      {
        layer: 'roads',
        minZoom: Math.max(minZoom, detailZoom),
        drawOrder,
        properties: {
          name: getDisplayName(tags),
          oneway: direction === 0 ? undefined : 'yes',
          is_bridge: isBridge(tags) || undefined,
          is_tunnel: isTunnel(tags) || undefined,
          ...properties,
        },
      },
      line,
    );
  }
}

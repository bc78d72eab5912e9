import type {OsmTags} from '../osm/types';

/** From most to least important. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'track',
  'pedestrian',
  'cycleway',
  'footway',
  'path',
  'steps',
  'ferry',
] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];
export type RoadSurface = 'paved' | 'unpaved' | 'unknown';

export interface Road {
  roadClass: RoadClass;
  isLink: boolean;
  surface: RoadSurface;
}

/** `classifyRoad` returns undefined for a way that has none of these keys. */
export const ROAD_KEYS = ['highway', 'route'];

const ROAD_CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ...ROAD_CLASSES.filter(name => name !== 'ferry').map(name => [name, name] as const),
  ['motorway_link', 'motorway'],
  ['trunk_link', 'trunk'],
  ['primary_link', 'primary'],
  ['secondary_link', 'secondary'],
  ['tertiary_link', 'tertiary'],
  ['road', 'unclassified'],
  ['bridleway', 'path'],
]);

const PAVED_PATTERN =
  /^(paved|asphalt|asfalto|concrete|cement|chipseal|paving_stones|sett|(unhewn_)?cobblestone|brick|metal|wood)/;
// Not anchored to the start, so that a partly unpaved way ("asphalt;gravel") is unpaved.
const UNPAVED_PATTERN =
  /\b(unpaved|compacted|(fine_)?gravel|ripio|pebblestone|rock|ground|dirt|earth|tierra|soil|clay|grass|mud|sand|salt)\b/;

function classifySurface({surface = '', tracktype}: OsmTags): RoadSurface {
  if (UNPAVED_PATTERN.test(surface)) {
    return 'unpaved';
  }
  if (PAVED_PATTERN.test(surface) || tracktype === 'grade1') {
    return 'paved';
  }
  return tracktype ? 'unpaved' : 'unknown';
}

/** Returns undefined for a way that is no road, path or ferry. Access tags are not considered. */
export function classifyRoad(tags: OsmTags): Road | undefined {
  const roadClass = tags.route === 'ferry' ? 'ferry' : ROAD_CLASS_BY_HIGHWAY.get(tags.highway);
  return (
    roadClass && {
      roadClass,
      isLink: tags.highway?.endsWith('_link') ?? false,
      surface: classifySurface(tags),
    }
  );
}

export function isRoundabout({junction}: OsmTags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}

/** For vehicles: 1 along the way's node order, -1 against it, 0 in both directions. */
export function getOnewayDirection(tags: OsmTags): -1 | 0 | 1 {
  switch (tags.oneway) {
    case 'yes':
    case 'true':
    case '1':
      return 1;
    case '-1':
    case 'reverse':
      return -1;
    case undefined:
      return tags.highway === 'motorway' || isRoundabout(tags) ? 1 : 0;
    default:
      return 0;
  }
}

/** Splits `ref` and writes national and provincial routes uniformly: ["RN 40", "RP 11"]. */
export function getRouteRefs({ref}: OsmTags): string[] {
  return (ref?.split(';') ?? [])
    .map(part => part.trim().replace(/^(R[NP])[\s-]*(?=[A-Z]?-?\d)/, '$1 '))
    .filter(Boolean);
}

export function isTunnel({tunnel}: OsmTags): boolean {
  return tunnel !== undefined && tunnel !== 'no';
}

export function isBridge({bridge}: OsmTags): boolean {
  return bridge !== undefined && bridge !== 'no';
}

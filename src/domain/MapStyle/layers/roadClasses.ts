import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import {hasKind, interpolateByZoom, type ZoomStops} from '../expressions';
import type {MapFlavor} from '../flavor';

export const AVENUE_PREFIX = 'Avenida ';

export const IS_NAMED_AVENUE: ExpressionSpecification = [
  '==',
  ['slice', ['to-string', ['get', 'name']], 0, AVENUE_PREFIX.length],
  AVENUE_PREFIX,
];

export type RoadClassName =
  | 'service'
  | 'street'
  | 'secondary'
  | 'link'
  | 'avenue'
  | 'trunk'
  | 'motorway';

/** Many ordinary city streets are tagged secondary, so a wide yellow road needs more than that. */
const ROAD_CLASS_NAME: ExpressionSpecification = [
  'case',
  ['!', hasKind('highway', 'major_road', 'minor_road')],
  'none',
  ['has', 'is_link'],
  'link',
  [
    'match',
    ['get', 'kind_detail'],
    'motorway',
    'motorway',
    'trunk',
    'trunk',
    'primary',
    'avenue',
    ['secondary', 'tertiary'],
    ['case', IS_NAMED_AVENUE, 'avenue', 'secondary'],
    'service',
    'service',
    'street',
  ],
];

export function hasRoadClass(...names: RoadClassName[]): ExpressionSpecification {
  return ['match', ROAD_CLASS_NAME, names, true, false];
}

export interface RoadClass {
  name: RoadClassName;
  widths: ZoomStops;
  color: string | ExpressionSpecification;
  casingColor: string;
  /** Below this zoom the road is a single line. */
  casingMinZoom: number;
}

/** In drawing order. */
export function getRoadClasses(flavor: MapFlavor): RoadClass[] {
  const {extras} = flavor;
  return [
    {
      name: 'service',
      widths: {14: 0.4, 15: 1.4, 16: 3, 19: 14},
      color: flavor.minor_service,
      casingColor: flavor.minor_service_casing,
      casingMinZoom: 15,
    },
    {
      name: 'street',
      widths: {10: 0.3, 12: 0.6, 13: 1.2, 14: 2.6, 15: 5, 16: 9, 19: 42},
      color: interpolateByZoom({11.5: extras.distantMinor, 12.8: flavor.minor_a}),
      casingColor: flavor.minor_casing,
      casingMinZoom: 12,
    },
    {
      name: 'secondary',
      widths: {7: 0.7, 10: 1.1, 11: 1.3, 13: 2.2, 14: 3.6, 15: 6.2, 16: 10.5, 19: 46},
      color: interpolateByZoom({10: extras.distantMinor, 11.5: flavor.minor_a}),
      casingColor: flavor.minor_casing,
      casingMinZoom: 10,
    },
    {
      name: 'link',
      widths: {11: 0.4, 12: 0.7, 14: 2, 16: 6, 19: 26},
      color: flavor.link,
      casingColor: flavor.link_casing,
      casingMinZoom: 12,
    },
    {
      name: 'avenue',
      widths: {5: 0.5, 8: 1.4, 9: 1.4, 11: 1.7, 13: 3, 14: 5, 15: 8.5, 16: 14, 19: 56},
      color: interpolateByZoom({8: extras.distantPrimary, 10: flavor.major}),
      casingColor: flavor.major_casing_late,
      casingMinZoom: 8,
    },
    {
      name: 'trunk',
      widths: {3: 0.4, 5: 1, 6: 1.5, 7: 1.8, 8: 1.8, 11: 2.4, 13: 3.8, 15: 9, 16: 14, 19: 56},
      color: interpolateByZoom({7: extras.distantTrunk, 9: extras.trunk}),
      casingColor: extras.trunkCasing,
      casingMinZoom: 7,
    },
    {
      name: 'motorway',
      widths: {3: 0.6, 5: 1.2, 7: 1.9, 8: 2.1, 11: 2.7, 13: 4.2, 15: 9, 16: 14, 19: 56},
      color: interpolateByZoom({7: extras.distantTrunk, 9: flavor.highway}),
      casingColor: flavor.highway_casing_late,
      casingMinZoom: 5,
    },
  ];
}

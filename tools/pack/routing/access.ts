import {NodeKind} from '@infra/routing/road';
import type {TravelMode} from '@types';

import type {OsmTags} from '../osm/types';

/** A restricted road is used only to reach or leave a place on it. */
export type Access = 'allowed' | 'restricted' | 'forbidden';

/** From most to least specific. */
const ACCESS_KEYS: Record<TravelMode, string[]> = {
  car: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
  walk: ['foot', 'access'],
};

const ACCESS_PATTERNS: [Access, RegExp][] = [
  ['allowed', /\b(yes|designated|permissive|official|public)\b/],
  ['restricted', /\b(private|destination|customers|delivery|permit|residents)\b/],
  ['forbidden', /\b(no|military|emergency|agricultural|forestry|psv|bus|taxi)\b/],
];

/** A barrier that is not listed stops cars only. */
const NODE_KIND_PATTERNS: [NodeKind, RegExp][] = [
  [NodeKind.Border, /^border_control$/],
  [NodeKind.TollBooth, /^toll_booth$/],
  [NodeKind.Plain, /^(no|cattle_grid|entrance|height_restrictor|sally_port|arch|kerb)$/],
  [NodeKind.Gate, /^((lift_|swing_|sliding_|hampshire_|bump_)?gate|checkpoint|yes)$/],
  [NodeKind.Barrier, /^(wall|fence|hedge|retaining_wall)$/],
];

export const BARRIER_KEYS = ['barrier', 'highway'];

/** Returns undefined when no tag speaks for `mode`. */
export function getAccess(tags: OsmTags, mode: TravelMode): Access | undefined {
  for (const key of ACCESS_KEYS[mode]) {
    const value = tags[key];
    const match = value && ACCESS_PATTERNS.find(([, pattern]) => pattern.test(value));
    if (match) {
      return match[0];
    }
  }
  return undefined;
}

function applyAccess(kind: NodeKind, tags: OsmTags): NodeKind {
  const carAccess = tags.locked === 'yes' ? 'forbidden' : getAccess(tags, 'car');
  const walkAccess = getAccess(tags, 'walk');
  if (carAccess === 'allowed') {
    return kind === NodeKind.Gate ? kind : NodeKind.Plain;
  }
  if (carAccess !== 'forbidden' && (kind === NodeKind.Plain || kind === NodeKind.Gate)) {
    return carAccess === 'restricted' ? NodeKind.PrivateGate : kind;
  }
  const stopsWalkers = walkAccess ? walkAccess === 'forbidden' : kind === NodeKind.Barrier;
  return stopsWalkers ? NodeKind.Barrier : NodeKind.CarBarrier;
}

export function classifyNode(tags: OsmTags): NodeKind {
  const {barrier, highway} = tags;
  if (!barrier) {
    return highway === 'toll_gantry' ? NodeKind.TollBooth : NodeKind.Plain;
  }
  const [kind] = NODE_KIND_PATTERNS.find(([, pattern]) => pattern.test(barrier)) ?? [
    NodeKind.CarBarrier,
  ];
  return kind === NodeKind.Border || kind === NodeKind.TollBooth ? kind : applyAccess(kind, tags);
}

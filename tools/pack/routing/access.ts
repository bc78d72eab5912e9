import {NodeKind} from '@infra/routing/road';
import type {TravelMode} from '@types';

import type {OsmTags} from '../osm/types';

/** A restricted road is used only to reach or leave a place on it. */
export type Access = 'allowed' | 'restricted' | 'forbidden';

export type Direction = 'forward' | 'backward';

/** From most to least specific. */
const ACCESS_KEYS: Record<TravelMode, string[]> = {
  car: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
  walk: ['foot', 'access'],
};

function listDirectedKeys(direction: Direction) {
  return ACCESS_KEYS.car.map(key => ({
    key,
    directedKey: `${key}:${direction}`,
    conditionalKey: `${key}:${direction}:conditional`,
  }));
}

const DIRECTED_KEYS = {
  forward: listDirectedKeys('forward'),
  backward: listDirectedKeys('backward'),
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

export const BARRIER_KEYS = ['barrier', 'highway', 'ford'];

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

/** Returns `tags` with the access keys for one direction, such as `vehicle:backward`, applied. */
export function resolveDirection(tags: OsmTags, direction: Direction): OsmTags {
  let resolvedTags = tags;
  for (const {key, directedKey, conditionalKey} of DIRECTED_KEYS[direction]) {
    // A direction that closes at times is a bus lane for most of the day.
    const value = /^no\s*@/.test(tags[conditionalKey] ?? '') ? 'no' : tags[directedKey];
    resolvedTags = value ? {...resolvedTags, [key]: value} : resolvedTags;
  }
  return resolvedTags;
}

function applyAccess(kind: NodeKind, tags: OsmTags): NodeKind {
  const isLocked = tags.locked === 'yes';
  const isObstacle = kind === NodeKind.CarBarrier || kind === NodeKind.Barrier;
  const carAccess = isLocked ? 'forbidden' : getAccess(tags, 'car');
  if (carAccess === 'allowed') {
    return isObstacle ? NodeKind.Plain : kind;
  }
  if (carAccess !== 'forbidden' && !isObstacle) {
    const isPost = kind === NodeKind.Border || kind === NodeKind.TollBooth;
    return carAccess === 'restricted' && !isPost ? NodeKind.PrivateGate : kind;
  }
  const walkAccess = getAccess(isLocked ? {...tags, access: 'no'} : tags, 'walk');
  const stopsWalkers = walkAccess ? walkAccess === 'forbidden' : kind === NodeKind.Barrier;
  return stopsWalkers ? NodeKind.Barrier : NodeKind.CarBarrier;
}

export function classifyNode(tags: OsmTags): NodeKind {
  const {barrier, highway} = tags;
  if (highway === 'toll_gantry') {
    return NodeKind.TollBooth;
  }
  if (!barrier) {
    return tags.ford === 'yes' ? NodeKind.Ford : NodeKind.Plain;
  }
  const [kind] = NODE_KIND_PATTERNS.find(([, pattern]) => pattern.test(barrier)) ?? [
    NodeKind.CarBarrier,
  ];
  return applyAccess(kind, tags);
}

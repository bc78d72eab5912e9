import {CellSetId, containsPosition} from '@infra/routing/cellSet';
import {hasFlag} from '@infra/routing/road';
import type {LatLon} from '@types';
import {CodedError} from '@utils/CodedError';
import type {Computation} from '@utils/computation';

import type {GraphReader} from '../graph/GraphReader';
import type {Profile} from '../profile';
import {createGreatCircleBound, createHierarchyBound} from './lowerBounds';
import {findPath, type Path} from './pathSearch';
import {type Snap, snapToRoad} from './snapping';

const MAX_GAP_M = 100_000;
/** Admits the roads of the pack that lie abroad, and errors of the coverage outline. */
const MAX_UNCOVERED_GAP_M = 5_000;
/** The main network replaces an isolated road up to this distance plus twice the pin's gap. */
const MAX_RECONNECTION_M = 2_000;

export interface Leg {
  source: Snap;
  target: Snap;
  path: Path;
}

interface LegQuery {
  pins: LatLon[];
  /** At the first pin. */
  headingDeg: number | null;
  profile: Profile;
}

function* snapPins(graph: GraphReader, {pins, headingDeg, profile}: LegQuery): Computation<Snap[]> {
  const coverage = graph.readCellSet(CellSetId.Coverage);
  const snaps: Snap[] = [];
  for (const pin of pins) {
    const maxDistanceM = containsPosition(coverage, pin) ? MAX_GAP_M : MAX_UNCOVERED_GAP_M;
    const snap: Snap | null = yield* snapToRoad(graph, {
      pin,
      maxDistanceM,
      requiredFlag: profile.accessFlag,
      headingDeg: snaps.length === 0 ? headingDeg : null,
    });
    if (!snap) {
      throw new CodedError(
        'outside_coverage',
        `no road is within ${maxDistanceM} m of lat ${pin.lat}, lon ${pin.lon}`,
      );
    }
    snaps.push(snap);
  }
  return snaps;
}

/** Moves each snap that is on an isolated road to the main network, if that is near. */
function* reconnectSnaps(graph: GraphReader, snaps: Snap[], profile: Profile): Computation<Snap[]> {
  const requiredFlag = profile.connectedFlag;
  const connectedSnaps = [...snaps];
  for (const [index, {pin, anchors, distanceM}] of snaps.entries()) {
    if (!anchors.some(({edge}) => hasFlag(edge.road, requiredFlag))) {
      const maxDistanceM = MAX_RECONNECTION_M + 2 * distanceM;
      const snap = yield* snapToRoad(graph, {pin, requiredFlag, maxDistanceM, headingDeg: null});
      connectedSnaps[index] = snap ?? snaps[index];
    }
  }
  return connectedSnaps;
}

function* connectSnaps(
  graph: GraphReader,
  snaps: Snap[],
  {profile, headingDeg}: LegQuery,
): Computation<Leg[] | null> {
  const isCar = profile.mode === 'car';
  const legs: Leg[] = [];
  for (const [index, target] of snaps.slice(1).entries()) {
    const source = snaps[index];
    const getLowerBound = isCar
      ? yield* createHierarchyBound(graph, profile, target)
      : createGreatCircleBound(graph, profile, target);
    const path = yield* findPath(graph, {
      source,
      target,
      profile,
      getLowerBound,
      // A car leaves a stop facing the way it arrived.
      headingDeg: isCar && index > 0 ? legs[index - 1].path.end.bearingDeg : headingDeg,
    });
    if (!path) {
      return null;
    }
    legs.push({source, target, path});
  }
  return legs;
}

/** Finds a path between each two consecutive pins. */
export function* findLegs(graph: GraphReader, query: LegQuery): Computation<Leg[]> {
  const snaps = yield* snapPins(graph, query);
  const legs =
    (yield* connectSnaps(graph, snaps, query)) ??
    (yield* connectSnaps(graph, yield* reconnectSnaps(graph, snaps, query.profile), query));
  if (!legs) {
    throw new CodedError(
      'no_route',
      `no road for mode ${query.profile.mode} connects ${JSON.stringify(query.pins)}`,
    );
  }
  return legs;
}

import {CellSetId, containsPosition} from '@infra/routing/cellSet';
import {NodeKind, RoadFlag} from '@infra/routing/road';
import type {RouteFacts, RouteFeature, SpeedLimit, TravelMode} from '@types';
import type {Computation} from '@utils/computation';
import {getDistanceM, interpolatePosition} from '@utils/geo';

import type {GraphReader} from './graph/GraphReader';
import {getRoadLabel, type RouteTrace, type Segment, sumDistancesM} from './segments';

const MIN_FUEL_GAP_M = 150_000;
const FUEL_SAMPLE_SPACING_M = 2_000;
/** About how far a station is from where a route enters the cells around it. */
const FUEL_RADIUS_M = 3_000;
const POINTS_PER_YIELD = 512;
/** Each country may have its own post, and mountain posts stand far from the line. */
const MAX_BORDER_POST_SPACING_M = 45_000;
/** Toll roads and booths this close together are reported as one toll. */
const MAX_TOLL_INTERRUPTION_M = 2_000;

export function hasToll({road, entryKind}: Segment): boolean {
  return (road.flags & RoadFlag.Toll) !== 0 || entryKind === NodeKind.TollBooth;
}

/** Splits ordered segments wherever more than `maxGapM` lies between two of them. */
function groupSegments(segments: Segment[], maxGapM: number): Segment[][] {
  const groups: Segment[][] = [];
  let endM = -Infinity;
  for (const segment of segments) {
    if (segment.offsetM - endM > maxGapM) {
      groups.push([]);
    }
    groups[groups.length - 1].push(segment);
    endM = segment.offsetM + segment.distanceM;
  }
  return groups;
}

/** Returns the segment after the first post of each border crossing of a leg. */
export function findBorderCrossings(segments: Segment[]): Segment[] {
  return segments
    .filter(({entryKind}) => entryKind === NodeKind.Border)
    .filter(
      ({offsetM}, index, posts) =>
        index === 0 || offsetM - posts[index - 1].offsetM > MAX_BORDER_POST_SPACING_M,
    );
}

function* findFuelGap(
  graph: GraphReader,
  {polyline, segments}: RouteTrace,
): Computation<RouteFacts['fuelGap']> {
  const routeDistanceM = sumDistancesM(segments);
  if (routeDistanceM <= MIN_FUEL_GAP_M) {
    return null;
  }
  const nearFuel = graph.readCellSet(CellSetId.NearFuel);
  const fuelOffsetsM = [0];
  let startM = 0;
  let sampleM = 0;
  for (let index = 1; index < polyline.length; index++) {
    const lengthM = getDistanceM(polyline[index - 1], polyline[index]);
    for (; sampleM < startM + lengthM; sampleM += FUEL_SAMPLE_SPACING_M) {
      const fraction = (sampleM - startM) / lengthM;
      const sample = interpolatePosition(polyline[index - 1], polyline[index], fraction);
      if (containsPosition(nearFuel, sample)) {
        fuelOffsetsM.push(sampleM);
      }
    }
    startM += lengthM;
    if (index % POINTS_PER_YIELD === 0) {
      yield;
    }
  }
  const longestGap = fuelOffsetsM
    .map((fuelM, index) => {
      const offsetM = Math.max(0, fuelM - FUEL_RADIUS_M);
      const endM = (fuelOffsetsM.at(index + 1) ?? Infinity) + FUEL_RADIUS_M;
      return {offsetM, distanceM: Math.min(endM, routeDistanceM) - offsetM};
    })
    .reduce((longest, gap) => (gap.distanceM > longest.distanceM ? gap : longest));
  return longestGap.distanceM > MIN_FUEL_GAP_M ? longestGap : null;
}

export function* collectFacts(
  graph: GraphReader,
  trace: RouteTrace,
  mode: TravelMode,
): Computation<RouteFacts> {
  const {polyline, segments, legs, texts} = trace;
  const selectByFlag = (flag: number, group = segments) =>
    group.filter(({road}) => road.flags & flag);
  const createFeature = ([first]: Segment[], distanceM: number): RouteFeature => ({
    ...getRoadLabel(first.road, texts),
    at: polyline[first.polylineIndex],
    offsetM: first.offsetM,
    distanceM,
  });
  const isCar = mode === 'car';
  return {
    fuelGap: isCar ? yield* findFuelGap(graph, trace) : null,
    isFullyPaved: segments.every(({road}) => road.flags & (RoadFlag.Paved | RoadFlag.Ferry)),
    unpavedM: sumDistancesM(selectByFlag(RoadFlag.Unpaved)),
    unmappedSurfaceM: sumDistancesM(selectByFlag(RoadFlag.UnmappedSurface)),
    tolls: groupSegments(isCar ? segments.filter(hasToll) : [], MAX_TOLL_INTERRUPTION_M).map(
      group => createFeature(group, sumDistancesM(selectByFlag(RoadFlag.Toll, group))),
    ),
    ferries: groupSegments(selectByFlag(RoadFlag.Ferry), 1).map(group =>
      createFeature(group, sumDistancesM(group)),
    ),
    borders: legs
      .flatMap(leg => findBorderCrossings(leg.segments))
      .map(segment => createFeature([segment], 0)),
  };
}

export function collectSpeedLimits(segments: Segment[]): SpeedLimit[] {
  return segments
    .filter(({road}, index) => index === 0 || road.limitKmh !== segments[index - 1].road.limitKmh)
    .map(({polylineIndex, road}) => ({polylineIndex, limitKmh: road.limitKmh || null}));
}

import {hasFlag, LIST_SEPARATOR, type Road, RoadFlag} from '@infra/routing/road';
import type {RoadLabel, Step} from '@types';

import {getRoadLabel, type RouteTrace, type Segment, sumDistancesM} from '../segments';
import {hasLabel} from './junctions';
import {findIndexFrom, type Turn} from './turns';

/** A name that lasts less, such as a bridge's, gets no step. */
const MIN_RENAMED_STRETCH_M = 400;
/** A step takes the name of a road that begins within this distance of its manoeuvre. */
const MAX_UNNAMED_LEAD_M = 60;

type Texts = RouteTrace['texts'];

function sharesLabel(first: Road, second: Road, texts: Texts): boolean {
  if (first.nameId !== 0 && first.nameId === second.nameId) {
    return true;
  }
  if (first.refId === second.refId) {
    return first.refId !== 0;
  }
  const getRefs = ({refId}: Road) => texts.get(refId)?.split(LIST_SEPARATOR) ?? [];
  return getRefs(first).some(ref => getRefs(second).includes(ref));
}

function isNamedRoad({road}: Segment): boolean {
  return hasLabel(road) && !hasFlag(road, RoadFlag.Link);
}

/** Returns the index of the segment that names a stretch, which may lie past its links. */
function findNamingIndex(stretch: Segment[]): number {
  const roadIndex = findIndexFrom(stretch, 0, ({road}) => !hasFlag(road, RoadFlag.Link));
  const namedIndex = findIndexFrom(stretch, roadIndex, isNamedRoad);
  const leadM = sumDistancesM(stretch.slice(roadIndex, namedIndex));
  return namedIndex < stretch.length && leadM <= MAX_UNNAMED_LEAD_M ? namedIndex : 0;
}

/** Returns the indexes at which a stretch without turns becomes another road. */
function findRenamings(stretch: Segment[], texts: Texts): number[] {
  const indexes = [];
  let namingIndex = findNamingIndex(stretch);
  for (let index = namingIndex + 1; index < stretch.length; index++) {
    const {road} = stretch[index];
    const isCandidate = road !== stretch[index - 1].road && isNamedRoad(stretch[index]);
    if (isCandidate && !sharesLabel(stretch[namingIndex].road, road, texts)) {
      const endIndex = findIndexFrom(
        stretch,
        index,
        next => isNamedRoad(next) && !sharesLabel(road, next.road, texts),
      );
      if (sumDistancesM(stretch.slice(index, endIndex)) >= MIN_RENAMED_STRETCH_M) {
        indexes.push(index);
        namingIndex = index;
      }
    }
  }
  return indexes;
}

/** Adds a "continue" turn wherever the road between two turns changes its name and number. */
export function addRenamings(turns: Turn[], segments: Segment[], texts: Texts): Turn[] {
  return turns.flatMap((turn, turnIndex) => {
    const stretch = segments.slice(turn.exitIndex, turns.at(turnIndex + 1)?.segmentIndex);
    const renamings = (turn.action.ferry ? [] : findRenamings(stretch, texts)).map(
      (index): Turn => ({
        action: {maneuver: 'straight'},
        segmentIndex: turn.exitIndex + index,
        exitIndex: turn.exitIndex + index,
      }),
    );
    return [turn, ...renamings];
  });
}

/** Labels the segments between the end of a manoeuvre and the next one. */
export function labelStretch(stretch: Segment[], texts: Texts): RoadLabel & Pick<Step, 'toward'> {
  if (stretch.length === 0) {
    return {};
  }
  const {road} = stretch[findNamingIndex(stretch)];
  const {streetName, routeRef} = getRoadLabel(road, texts);
  // A route that leaves town as an avenue is known by its number alone.
  const isLocalName =
    streetName &&
    routeRef &&
    sumDistancesM(stretch.filter(segment => segment.road.nameId === road.nameId)) <
      sumDistancesM(stretch) / 4;
  return {
    streetName: isLocalName ? undefined : streetName,
    routeRef,
    toward: texts.get(stretch[0].road.destinationId),
  };
}

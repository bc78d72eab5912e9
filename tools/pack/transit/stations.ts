import {getTextKey} from '@infra/search/tokenizer';
import type {Station} from '@types';
import {groupLinkedItems, removeDuplicates} from '@utils/collections';
import {getDistanceM} from '@utils/geo';
import {getShortStationName} from '@utils/transitNames';

import {createIdGenerator} from './ids';
import type {OsmLine} from './lines';
import {getCenterPosition} from './positions';
import type {Stop} from './StopReader';

export interface OsmStation {
  station: Station;
  stops: Stop[];
}

interface LineStop {
  line: OsmLine;
  stop: Stop;
  nameKey: string;
}

/** The stop positions of two directions can be at opposite ends of staggered platforms. */
const SAME_NAME_DISTANCE_M = 600;
const ANY_NAME_DISTANCE_M = 50;

export function getStationNameKey(name: string): string {
  return getTextKey(getShortStationName(name));
}

function isSameStation(first: LineStop, second: LineStop): boolean {
  if (first.line.mode !== second.line.mode) {
    return false;
  }
  const {elementKey, stopAreaId} = first.stop;
  const hasSameName = first.nameKey === second.nameKey;
  const hasSameStopArea = stopAreaId !== undefined && stopAreaId === second.stop.stopAreaId;
  if (first.line !== second.line) {
    return elementKey === second.stop.elementKey || (hasSameStopArea && hasSameName);
  }
  const maxDistanceM = hasSameName ? SAME_NAME_DISTANCE_M : ANY_NAME_DISTANCE_M;
  return hasSameStopArea || getDistanceM(first.stop, second.stop) < maxDistanceM;
}

/** Merges the stops of every branch and direction into stations. */
export function groupStopsByStation(lines: OsmLine[]): OsmStation[] {
  const lineStops = lines.flatMap(line =>
    line.osmRoutes.flatMap(route =>
      route.stops.map(stop => ({line, stop, nameKey: getStationNameKey(stop.name)})),
    ),
  );
  const groups = groupLinkedItems(lineStops, isSameStation);
  const generateId = createIdGenerator();

  return groups.map(group => {
    const stops = group.map(({stop}) => stop);
    const [{name}] = stops;
    const [{line: firstLine}] = group;
    const station = {
      id: generateId(`${firstLine.id} ${getShortStationName(name)}`),
      name,
      lineIds: removeDuplicates(group.map(({line}) => line.id)),
      seq: groups.filter(([{line}]) => line === firstLine).indexOf(group),
      ...getCenterPosition(stops),
    };
    return {station, stops};
  });
}

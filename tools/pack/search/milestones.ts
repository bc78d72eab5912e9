import {projectOntoLines} from '@infra/search/projectOntoLines';
import type {LatLon} from '@types';

import type {OsmReader} from '../osm/OsmReader';
import type {StreetGrid} from './StreetGrid';
import type {Street} from './types';

const MAX_ROAD_DISTANCE_M = 60;
/** Routes that share a carriageway are simplified separately, so their distances differ slightly. */
const SAME_CARRIAGEWAY_TOLERANCE_M = 10;

export interface Milestone {
  road: Street;
  distanceM: number;
  position: LatLon;
}

/** Yields each kilometre post once for every name of the road that it stands by. */
export function* iterateMilestones(reader: OsmReader, grid: StreetGrid): Generator<Milestone> {
  for (const {tags, lat, lon} of reader.iterateNodes(['highway'])) {
    const [kilometres] = /\d+([.,]\d+)?/.exec(tags.distance ?? tags.pk ?? '') ?? [];
    if (tags.highway !== 'milestone' || !kilometres) {
      continue;
    }
    const position = {lat, lon};
    const roads = grid
      .findNearbyStreets(position)
      .filter(({category}) => category !== 'street')
      .map(road => ({road, gapM: projectOntoLines(position, road.lines).distanceM}));
    const maxGapM = Math.min(
      MAX_ROAD_DISTANCE_M,
      ...roads.map(({gapM}) => gapM + SAME_CARRIAGEWAY_TOLERANCE_M),
    );
    for (const {road} of roads.filter(({gapM}) => gapM <= maxGapM)) {
      yield {road, position, distanceM: Math.round(Number(kilometres.replace(',', '.')) * 1000)};
    }
  }
}

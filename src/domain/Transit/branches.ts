import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {TransitLine, TransitRoute} from '@types';
import {getShortStationName} from '@utils/transitNames';

interface Branch {
  /** "Retiro – Tigre". */
  name: string;
  /** One for each direction. */
  routes: TransitRoute[];
}

/** Groups the routes of `line` that join the same two termini by the same way. */
export function getBranches(index: TransitIndex, line: TransitLine): Branch[] {
  const branchesByKey = new Map<string, Branch>();
  for (const route of line.routes) {
    const {stationIds, headsign} = route;
    const [origin, terminus] = [stationIds[0], stationIds[stationIds.length - 1]].map(stationId =>
      getShortStationName(index.getStation(stationId).name),
    );
    const viaSuffix = headsign.replace(terminus, '');
    const key = [origin, terminus].sort().join() + viaSuffix;
    const branch = branchesByKey.get(key) ?? {name: `${origin} – ${headsign}`, routes: []};
    branchesByKey.set(key, {...branch, routes: [...branch.routes, route]});
  }
  return [...branchesByKey.values()];
}

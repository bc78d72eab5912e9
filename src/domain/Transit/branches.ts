import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {TransitLine, TransitRoute} from '@types';
import {getShortStationName} from '@utils/transitNames';

interface Branch {
  /** "Retiro – Tigre". */
  name: string;
  /** "Tigre" for a branch that starts where the first one does, otherwise `name`. */
  shortName: string;
  /** One for each direction. */
  routes: TransitRoute[];
}

/** Groups the routes of `line` that join the same two termini by the same way. */
export function getBranches(index: TransitIndex, line: TransitLine): Branch[] {
  const branchesByKey = new Map<string, Branch>();
  const getName = (stationId: string) => getShortStationName(index.getStation(stationId).name);
  const mainOrigin = getName(line.routes[0].stationIds[0]);

  for (const route of line.routes) {
    const {stationIds, headsign} = route;
    const origin = getName(stationIds[0]);
    const terminus = getName(stationIds[stationIds.length - 1]);
    const viaSuffix = headsign.replace(terminus, '');
    const key = [origin, terminus].sort().join() + viaSuffix;
    const name = `${origin} – ${headsign}`;
    const shortName = origin === mainOrigin ? headsign : name;
    const branch = branchesByKey.get(key) ?? {name, shortName, routes: []};
    branchesByKey.set(key, {...branch, routes: [...branch.routes, route]});
  }
  return [...branchesByKey.values()];
}

import {z} from 'zod';

import {readPackNetwork} from '@domain/Transit/readNetwork';
import {searchStations} from '@domain/Transit/stations';
import type {TransitTrip} from '@domain/Transit/transitTypes';
import {planTrip} from '@domain/Transit/tripPlanner';
import {TransitIndex} from '@infra/transit/TransitIndex';
import type {ActivePack} from '@store/activePack';
import type {Station, TransitLine} from '@types';
import {CodedError} from '@utils/CodedError';
import {foldText} from '@utils/text';
import {getShortLineName} from '@utils/transitNames';

import type {QueryHandler} from '../queryHandler';

/** `line` is a ref or a name: "LM", "Mitre". */
const stationQuerySchema = z.object({name: z.string(), line: z.string().optional()});
const requestSchema = z.object({
  cityId: z.string(),
  from: stationQuerySchema,
  to: stationQuerySchema,
});

type StationQuery = z.infer<typeof stationQuerySchema>;

const indexesByKey = new Map<string, TransitIndex>();

async function loadIndex(pack: ActivePack, cityId: string): Promise<TransitIndex> {
  const key = `${pack.manifest.dataVersion}/${cityId}`;
  const index = indexesByKey.get(key) ?? new TransitIndex(await readPackNetwork(pack, cityId));
  indexesByKey.set(key, index);
  return index;
}

function hasName({ref, altRefs, name}: TransitLine, lineName: string): boolean {
  return [ref, ...altRefs, name, getShortLineName(name)].map(foldText).includes(foldText(lineName));
}

function resolveStation(index: TransitIndex, query: StationQuery): Station {
  const {name, line: lineName} = query;
  const lineIds = index.lines
    .filter(line => !lineName || hasName(line, lineName))
    .map(({id}) => id);
  const candidates = index.stations.filter(station =>
    station.lineIds.some(id => lineIds.includes(id)),
  );
  const station = searchStations(candidates, name).at(0);
  if (!station) {
    throw new CodedError('unknown_station', `No station matches ${JSON.stringify(query)}`);
  }
  return station;
}

export function planNamedTrip(
  index: TransitIndex,
  from: StationQuery,
  to: StationQuery,
): TransitTrip {
  const [fromId, toId] = [from, to].map(query => resolveStation(index, query).id);
  const plan = planTrip(index, fromId, toId);
  if (plan.status !== 'found') {
    throw new CodedError(
      plan.status,
      `No ride leads from station "${fromId}" to station "${toId}"`,
    );
  }
  return plan.trip;
}

export const handleTransitQuery: QueryHandler = async (request, {pack}) => {
  const {cityId, from, to} = requestSchema.parse(request);
  const trip = planNamedTrip(await loadIndex(pack, cityId), from, to);
  const segments = trip.segments.map(segment => ({
    line: segment.line.ref,
    terminus: segment.headsigns.join(' / '),
    from: segment.from.name,
    to: segment.to.name,
    intermediateStations: segment.intermediateStations.map(({name}) => name),
    stopCount: segment.stopCount,
    durationMinutes: segment.durationMinutes,
  }));
  return {trip: {...trip, segments}};
};

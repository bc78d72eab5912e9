import {createNameMatcher} from '@infra/search/matchName';
import {type Token, tokenizeText} from '@infra/search/tokenizer';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {LatLon, Place, Station, TransitLine, TransitMode} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';
import {getShortLineName, getShortStationName} from '@utils/transitNames';

const MAX_QUERY_LENGTH = 100;
/** In the ranking points of `NameMatch`. */
const NON_PREFIX_PENALTY = 20;

const nameTokensByStation = new WeakMap<Station, Token[]>();

function getNameTokens(station: Station): Token[] {
  const tokens = nameTokensByStation.get(station) ?? tokenizeText(station.name);
  nameTokensByStation.set(station, tokens);
  return tokens;
}

/** Ignores case, accents and abbreviations, and completes the last word. The best match is first. */
export function searchStations(stations: readonly Station[], query: string): Station[] {
  const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
  if (tokens.length === 0) {
    return [];
  }
  const matchName = createNameMatcher(
    tokens.map((token, index) => ({...token, isPartial: index === tokens.length - 1})),
  );
  return stations
    .flatMap(station => {
      const nameTokens = getNameTokens(station);
      const fullMatch = matchName(nameTokens);
      if (!fullMatch) {
        return [];
      }
      const {penalty} = matchName(tokenizeText(getShortStationName(station.name))) ?? fullMatch;
      const isPrefix = tokens.every(({text}, index) => nameTokens[index]?.text.startsWith(text));
      return {station, penalty: isPrefix ? penalty : penalty + NON_PREFIX_PENALTY};
    })
    .sort((first, second) => first.penalty - second.penalty)
    .map(({station}) => station);
}

/** Lists the stations line by line in order of travel, starting with the lines of `firstMode`. */
export function listStations({lines, stations}: TransitIndex, firstMode: TransitMode): Station[] {
  const firstLines = lines.filter(line => line.mode === firstMode);
  const otherLines = lines.filter(line => line.mode !== firstMode);
  return [...firstLines, ...otherLines].flatMap(line =>
    stations
      .filter(station => station.lineIds[0] === line.id)
      .sort((first, second) => first.seq - second.seq),
  );
}

export function findNearestStation(stations: readonly Station[], position: LatLon) {
  const station = findMinimum(stations, candidate => getDistanceM(candidate, position));
  return station && {station, distanceM: getDistanceM(station, position)};
}

/** Returns the other stations of the interchange that `stationId` belongs to. */
export function getConnectedStations(index: TransitIndex, stationId: string): Station[] {
  return index
    .getInterchangeIds(stationId)
    .filter(id => id !== stationId)
    .map(id => index.getStation(id));
}

/** Returns the lines that can be boarded at a station or in its interchange. */
export function getInterchangeLines(index: TransitIndex, stationId: string): TransitLine[] {
  return [...new Set(index.getInterchangeIds(stationId).flatMap(id => index.getStationLines(id)))];
}

/** Returns the termini of the trains of `line` that leave a station. */
export function getDepartureHeadsigns(line: TransitLine, stationId: string): string[] {
  const routes = line.routes.filter(({stationIds}) => stationIds.slice(0, -1).includes(stationId));
  return [...new Set(routes.map(({headsign}) => headsign))];
}

export function convertStationToPlace(index: TransitIndex, station: Station): Place {
  const lines = index
    .getStationLines(station.id)
    .map(({ref, name, color, mode}) => ({ref, name: getShortLineName(name), color, mode}));
  const {name, lat, lon} = station;
  return {name, kind: 'station', category: 'station', lat, lon, lines};
}

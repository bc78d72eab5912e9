import {getContainingCellTag, getCoveringCellTags, STREET_TAG} from '@infra/search/indexTags';
import {createNameMatcher, type QueryToken} from '@infra/search/matchName';
import {decodeSearchPosition} from '@infra/search/searchFormat';
import {getDistanceM, interpolatePosition} from '@utils/geo';

import {
  findImportantIds,
  getDistanceParameters,
  GRID_LEVELS,
  ORDER_BY_DISTANCE,
  SELECT_MATCHING_IDS,
} from '../index/candidates';
import {matchAll, matchAny} from '../index/matchExpression';
import type {PlaceRecord} from '../index/searchIndex';
import {trimTrailingTokens} from '../parseQuery';
import type {Interpretation, ScoredResult, SearchScope} from '../searchTypes';
import {removeHouseNumber} from './searchAddresses';
import {addFilter, matchRequiredTokens} from './searchNames';
import {BLOCK_WORDS, CORNER_WORDS, isStreetName, scoreStreet, scoreStreetPoint} from './streets';

/** Enough for two names that each contain a connecting word. */
const MAX_SPLIT_COUNT = 3;
const MAX_STREETS_PER_NAME = 400;
const MAX_DISTANT_STREETS = 24;
const MAX_CROSSING_COUNT = 12;
const MAX_BLOCK_LENGTH_M = 1_000;
/** A block accounts for more of the query than either of its corners. */
const BLOCK_BONUS = 5;

// The unary plus makes SQLite scan each street's crossings instead of probing every pair.
const SELECT_CROSSINGS = `
  WITH first AS MATERIALIZED (${SELECT_MATCHING_IDS}), second AS MATERIALIZED (${SELECT_MATCHING_IDS})
  SELECT * FROM (
    SELECT street_id AS first_id, cross_street_id AS second_id, lat, lon, region_id
    FROM intersections WHERE street_id IN first AND +cross_street_id IN second
    UNION ALL
    SELECT cross_street_id, street_id, lat, lon, region_id
    FROM intersections WHERE street_id IN second AND +cross_street_id IN first
  ) ${ORDER_BY_DISTANCE} LIMIT ${MAX_CROSSING_COUNT}`;

interface CrossingRow {
  first_id: number;
  second_id: number;
  lat: number;
  lon: number;
  region_id: number | null;
}

type Tokens = readonly QueryToken[];

/** Returns every way of splitting `tokens` into two street names at one of `words`. */
function splitAtWords(tokens: Tokens, words: ReadonlySet<string>): [Tokens, Tokens][] {
  return tokens
    .flatMap(({text}, index): [Tokens, Tokens][] =>
      words.has(text)
        ? [[trimTrailingTokens(tokens.slice(0, index), words), tokens.slice(index + 1)]]
        : [],
    )
    .filter(names => names.every(isStreetName))
    .slice(0, MAX_SPLIT_COUNT);
}

/** Looks around the bias position, and failing that, wherever the rarer of the two names occurs. */
function selectCrossingRows(
  {index, biasPosition}: SearchScope,
  expressions: string[],
): readonly CrossingRow[] {
  const selectInCells = (cellTags: string[]) =>
    index.selectRows<CrossingRow>(SELECT_CROSSINGS, [
      ...expressions.flatMap(expression => [
        matchAll([expression, matchAny(cellTags)]),
        MAX_STREETS_PER_NAME,
      ]),
      ...getDistanceParameters(biasPosition),
    ]);

  const [rarerIds] = expressions
    .map(expression => findImportantIds(index, expression, MAX_DISTANT_STREETS))
    // Of two full lists, the one that reaches less important streets belongs to the rarer name.
    .sort(
      (first, second) => first.length - second.length || Math.max(...second) - Math.max(...first),
    );
  if (rarerIds.length === 0) {
    return [];
  }
  const localRows = selectInCells(getCoveringCellTags(biasPosition, GRID_LEVELS.city));
  if (localRows.length > 0) {
    return localRows;
  }
  const cellTags = index
    .loadEntries(rarerIds)
    .map(({position}) => getContainingCellTag(position, GRID_LEVELS.city));
  return selectInCells([...new Set(cellTags)]);
}

function findCrossings(scope: SearchScope, names: [Tokens, Tokens]) {
  const rows = selectCrossingRows(
    scope,
    names.map(tokens => matchRequiredTokens(addFilter(scope, STREET_TAG), tokens)),
  );
  const [matchFirst, matchSecond] = names.map(createNameMatcher);
  return rows
    .map(row => {
      const [street, crossStreet] = scope.index.loadEntries([row.first_id, row.second_id]);
      const record: PlaceRecord = {
        name: joinStreetNames(street.name, crossStreet.name),
        kind: 'address',
        category: 'intersection',
        position: decodeSearchPosition(row.lat, row.lon),
        regionId: row.region_id ?? (street.id > crossStreet.id ? street : crossStreet).regionId,
      };
      const nameScore = scoreStreet(street, matchFirst) + scoreStreet(crossStreet, matchSecond);
      return {street, crossStreet, record, nameScore};
    })
    .filter(({nameScore}) => nameScore > -Infinity);
}

/** Spanish writes "e" for "y" before the sound of "i". */
function joinStreetNames(first: string, second: string): string {
  return `${first} ${/^(h?[ií]|y)[^aeouáéóú]/i.test(second) ? 'e' : 'y'} ${second}`;
}

function searchCorner(scope: SearchScope, names: [Tokens, Tokens]): ScoredResult[] {
  return findCrossings(scope, names).map(({record, nameScore}) =>
    scoreStreetPoint(scope, record, nameScore),
  );
}

function searchBlock(
  scope: SearchScope,
  streetTokens: Tokens,
  crossNames: [Tokens, Tokens],
): ScoredResult[] {
  const [starts, ends] = crossNames.map(tokens => findCrossings(scope, [streetTokens, tokens]));
  return starts.flatMap(start =>
    ends
      .filter(
        end =>
          end.street.name === start.street.name &&
          end.crossStreet.name !== start.crossStreet.name &&
          getDistanceM(start.record.position, end.record.position) < MAX_BLOCK_LENGTH_M,
      )
      .map(end => {
        const record: PlaceRecord = {
          ...start.record,
          name: `${start.street.name} entre ${joinStreetNames(
            start.crossStreet.name,
            end.crossStreet.name,
          )}`,
          category: 'address',
          position: interpolatePosition(start.record.position, end.record.position, 0.5),
        };
        return scoreStreetPoint(scope, record, (start.nameScore + end.nameScore) / 2 + BLOCK_BONUS);
      }),
  );
}

/** "Corrientes y Callao". Every split is tried, because names contain "y" too. */
export const searchIntersections: Interpretation = (scope, tokens) =>
  splitAtWords(tokens, CORNER_WORDS).flatMap(names => searchCorner(scope, names));

/** "Corrientes Callao", with no connecting word. */
export const searchAdjacentStreets: Interpretation = (scope, tokens) =>
  tokens.length > MAX_SPLIT_COUNT + 1 || tokens.some(({text}) => CORNER_WORDS.has(text))
    ? []
    : tokens
        .map((_, index): [Tokens, Tokens] => [tokens.slice(0, index), tokens.slice(index)])
        .filter(names => names.every(isStreetName))
        .flatMap(names => searchCorner(scope, names));

/** "7 entre 45 y 46". Until both corners are found, it gives those that are. */
export const searchBlocks: Interpretation = (scope, tokens) =>
  splitAtWords(tokens, BLOCK_WORDS).flatMap(([streetTokens, crossTokens]) => {
    const splits = splitAtWords(crossTokens, CORNER_WORDS);
    // In La Plata the house number comes before the cross streets: "7 n° 776 e/ 46 y 47".
    const streetNames = [streetTokens, removeHouseNumber(streetTokens)].filter(isStreetName);
    const blocks = streetNames.flatMap(name =>
      splits.flatMap(crossNames => searchBlock(scope, name, crossNames)),
    );
    return blocks.length > 0
      ? blocks
      : [crossTokens, ...splits.flat()].flatMap(crossName =>
          searchCorner(scope, [streetTokens, crossName]),
        );
  });

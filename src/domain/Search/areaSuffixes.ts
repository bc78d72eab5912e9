import {getAreaTag} from '@infra/search/indexTags';
import type {QueryToken} from '@infra/search/matchName';
import {decodeSearchPosition} from '@infra/search/searchFormat';
import {getPhraseKey} from '@infra/search/tokenizer';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';

import {matchAny} from './index/matchExpression';
import type {SearchIndex} from './index/searchIndex';
import {BLOCK_WORDS, CORNER_WORDS, isStreetName} from './interpretations/streets';
import {trimTrailingTokens} from './parseQuery';
import {getDistancePenalty} from './ranking';
import type {SearchScope} from './searchTypes';

const MAX_AREA_NAME_LENGTH = 6;
const MIN_PARTIAL_KEY_LENGTH = 3;
/** A neighbourhood, its town and its province. */
const MAX_AREA_COUNT = 3;
const PREPOSITIONS = new Set(['en', 'de', 'in', 'provincia', 'pcia', 'prov', 'ciudad', 'barrio']);

const SELECT_AREAS = `
  SELECT * FROM area_names WHERE key BETWEEN ? AND ? ORDER BY importance DESC LIMIT 24`;

interface AreaRow {
  area_id: number;
  importance: number;
  lat: number;
  lon: number;
  radius_m: number;
  parent_ids: string;
}

export interface AreaSplit {
  /** The query without the names of the areas. */
  tokens: readonly QueryToken[];
  /** Restricted to the areas, and biased towards the most likely one. */
  scope: SearchScope;
  /** True when a comma sets the area apart, so it is unlikely to be part of a name. */
  isExplicit: boolean;
}

function findAreas(index: SearchIndex, tokens: readonly QueryToken[], startIndex: number) {
  const key = getPhraseKey(tokens.slice(startIndex));
  const areas = index.selectRows<AreaRow>(SELECT_AREAS, [key, key]);
  const {followsComma = false} = tokens[startIndex];
  const isBeingTyped =
    tokens.at(-1)?.isPartial &&
    key.length >= MIN_PARTIAL_KEY_LENGTH &&
    (followsComma || tokens[startIndex - 1].role === 'number');
  return areas.length === 0 && isBeingTyped
    ? {areas: index.selectRows<AreaRow>(SELECT_AREAS, [key, `${key}{`]), isExplicit: false}
    : {areas, isExplicit: followsComma};
}

function createAreaScope(scope: SearchScope, areas: readonly AreaRow[]): SearchScope {
  const {biasPosition} = scope;
  const getGapM = (area: AreaRow) =>
    Math.max(
      0,
      getDistanceM(biasPosition, decodeSearchPosition(area.lat, area.lon)) - area.radius_m,
    );
  const area = findMinimum(
    areas,
    candidate => getDistancePenalty(getGapM(candidate)) - candidate.importance,
  );
  return {
    ...scope,
    biasPosition:
      area && getGapM(area) > 0 ? decodeSearchPosition(area.lat, area.lon) : biasPosition,
    filters: [matchAny(areas.map(({area_id: id}) => getAreaTag(id)))],
  };
}

function isInsideAnyArea(area: AreaRow, parents: readonly AreaRow[]): boolean {
  const ids = [area.area_id, ...(JSON.parse(area.parent_ids) as number[])];
  return parents.some(parent => ids.includes(parent.area_id));
}

/** Returns every way of reading the end of `tokens` as nested areas: "…, Rosario, Santa Fe". */
export function splitAreaSuffixes(
  scope: SearchScope,
  tokens: readonly QueryToken[],
  outerAreas: readonly (readonly AreaRow[])[] = [],
): AreaSplit[] {
  const splits: AreaSplit[] = [];
  for (
    let start = Math.max(1, tokens.length - MAX_AREA_NAME_LENGTH);
    start < tokens.length;
    start++
  ) {
    const remainingTokens = trimTrailingTokens(tokens.slice(0, start), PREPOSITIONS);
    const isCrossStreet =
      CORNER_WORDS.has(tokens[start].text) ||
      [CORNER_WORDS, BLOCK_WORDS].some(words => words.has(tokens[start - 1].text));
    const isRepeated = splits.some(
      split => getPhraseKey(split.tokens) === getPhraseKey(remainingTokens),
    );
    if (isCrossStreet || isRepeated || !isStreetName(remainingTokens)) {
      continue;
    }
    const {areas: sameNameCandidates, isExplicit} = findAreas(scope.index, tokens, start);
    const areas = sameNameCandidates.filter(area =>
      outerAreas.every(parents => isInsideAnyArea(area, parents)),
    );
    if (areas.length > 0) {
      splits.push({tokens: remainingTokens, scope: createAreaScope(scope, areas), isExplicit});
      if (outerAreas.length + 1 < MAX_AREA_COUNT) {
        splits.push(...splitAreaSuffixes(scope, remainingTokens, [...outerAreas, areas]));
      }
    }
  }
  return splits;
}

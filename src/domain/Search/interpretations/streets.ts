import {STREET_TAG} from '@infra/search/indexTags';
import {createNameMatcher, type NameMatcher, type QueryToken} from '@infra/search/matchName';
import {getCanonicalTerm, getTextKey} from '@infra/search/tokenizer';
import {getDistanceM} from '@utils/geo';

import type {Entry, PlaceRecord} from '../index/searchIndex';
import {estimateDistanceM, getBestNamePenalty, getDistancePenalty, TIER_SCORES} from '../ranking';
import type {ScoredResult, SearchScope} from '../searchTypes';
import {addFilter, findCandidates} from './searchNames';

export const CORNER_WORDS = new Set(['y', 'e', 'esq', 'esquina', 'con', 'casi', 'and', 'at']);
export const BLOCK_WORDS = new Set(['entre', 'between']);

/** Once a number or a corner is given, a small street is almost as likely as an avenue. */
const STREET_IMPORTANCE_WEIGHT = 0.3;
const EXACT_POSITION_BONUS = 18;
const APPROXIMATE_POSITION_PENALTY = 3;
const ROUTE_TERMS = new Set(['ruta', 'nacional', 'provincial', 'rn', 'rp'].map(getTextKey));

/** False for "calle" or "ruta nacional", after which a number is the name. */
export function isStreetName(tokens: readonly QueryToken[]): boolean {
  return tokens.some(
    token =>
      token.isPartial ||
      (token.role !== 'streetType' &&
        token.role !== 'stopWord' &&
        !ROUTE_TERMS.has(getCanonicalTerm(token))),
  );
}

/** Scores the name and importance of a street. Returns -Infinity when no name matches. */
export function scoreStreet(street: Entry, matchName: NameMatcher): number {
  return STREET_IMPORTANCE_WEIGHT * street.importance - getBestNamePenalty(street, matchName);
}

/** Returns the streets that `tokens` may name, most likely first. */
export function findStreets(scope: SearchScope, tokens: readonly QueryToken[]) {
  const matchName = createNameMatcher(tokens);
  return (isStreetName(tokens) ? findCandidates(addFilter(scope, STREET_TAG), tokens) : [])
    .map(street => {
      const nameScore = scoreStreet(street, matchName);
      return {
        street,
        nameScore,
        score: nameScore - getDistancePenalty(estimateDistanceM(street, scope.biasPosition)),
      };
    })
    .filter(({score}) => score > -Infinity)
    .sort((first, second) => second.score - first.score);
}

/** Scores a point on a street, given the score of the street's name. */
export function scoreStreetPoint(
  {biasPosition}: SearchScope,
  record: PlaceRecord,
  nameScore: number,
): ScoredResult {
  const precisionScore = record.isApproximate
    ? -APPROXIMATE_POSITION_PENALTY
    : EXACT_POSITION_BONUS;
  const distancePenalty = getDistancePenalty(getDistanceM(biasPosition, record.position));
  return {record, score: TIER_SCORES.prefix + nameScore + precisionScore - distancePenalty};
}

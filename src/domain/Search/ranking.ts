import type {NameMatch, NameMatcher} from '@infra/search/matchName';
import type {Token} from '@infra/search/tokenizer';
import type {LatLon} from '@types';
import {getDistanceM} from '@utils/geo';

import type {Entry} from './index/searchIndex';

/** The base score of each tier. Importance, distance and match quality order results within it. */
export const TIER_SCORES = {category: 400, prefix: 200, otherWord: 0, typo: -200};
/** Reached by a prefix match that is either within the user's city or important. */
export const CONVINCING_SCORE = TIER_SCORES.prefix - 15;

const POINTS_PER_DOUBLING = 5;
const DISTANCE_UNIT_M = 1_000;
/** People look for towns and landmarks from afar, but for streets and shops near them. */
const FAR_SOUGHT_DISTANCE_WEIGHT = 0.7;
const MIN_LANDMARK_IMPORTANCE = 34;
const COMPLETE_PLACE_NAME_BONUS = 8;
const ALT_NAME_PENALTY = 3;

export type Rankable = Pick<
  Entry,
  'names' | 'kind' | 'category' | 'importance' | 'position' | 'radiusM'
>;

export function getDistancePenalty(distanceM: number): number {
  return POINTS_PER_DOUBLING * Math.log2(1 + distanceM / DISTANCE_UNIT_M);
}

/** A long street or a large park can be much nearer than its centre. */
export function estimateDistanceM({position, radiusM}: Rankable, from: LatLon): number {
  const centerDistanceM = getDistanceM(from, position);
  return Math.max(centerDistanceM - radiusM, centerDistanceM / 4);
}

/**
 * True when the match begins where people begin the name: at its first word, not counting street
 * types, titles, first names and descriptors, or at the last word of a street or city.
 */
function isPrefixMatch(
  {kind, category}: Rankable,
  name: readonly Token[],
  match: NameMatch,
): boolean {
  const headIndex = name.findIndex(({role}) => role === 'word' || role === 'number');
  const isKnownByLastWord = kind === 'address' || kind === 'station' || category === 'city';
  return (
    headIndex === -1 ||
    match.startIndex <= headIndex ||
    (isKnownByLastWord && match.startIndex === name.length - 1)
  );
}

function getTier(
  entry: Rankable,
  name: readonly Token[],
  match: NameMatch,
): keyof typeof TIER_SCORES {
  if (match.hasTypo) {
    return 'typo';
  }
  // Only streets go by their name with or without its type and titles.
  const isLoose = match.hasSurplus && entry.kind !== 'address';
  return !isLoose && isPrefixMatch(entry, name, match) ? 'prefix' : 'otherWord';
}

/** Returns -Infinity when none of the entry's names matches. */
export function scoreEntry(entry: Rankable, matchName: NameMatcher, biasPosition: LatLon): number {
  const isFarSought = entry.kind === 'place' || entry.importance >= MIN_LANDMARK_IMPORTANCE;
  let matchScore = -Infinity;
  entry.names.forEach((name, nameIndex) => {
    const match = matchName(name);
    if (match) {
      const tier = getTier(entry, name, match);
      const bonus = match.isComplete && entry.kind === 'place' ? COMPLETE_PLACE_NAME_BONUS : 0;
      matchScore = Math.max(
        matchScore,
        TIER_SCORES[tier] + bonus - getNamePenalty(match, nameIndex),
      );
    }
  });
  const distanceWeight = isFarSought ? FAR_SOUGHT_DISTANCE_WEIGHT : 1;
  return (
    matchScore +
    entry.importance -
    distanceWeight * getDistancePenalty(estimateDistanceM(entry, biasPosition))
  );
}

/** Returns Infinity when none of the entry's names matches. */
export function getBestNamePenalty({names}: Rankable, matchName: NameMatcher): number {
  return Math.min(...names.map((name, nameIndex) => getNamePenalty(matchName(name), nameIndex)));
}

function getNamePenalty(match: NameMatch | null, nameIndex: number): number {
  return (match?.penalty ?? Infinity) + (nameIndex > 0 ? ALT_NAME_PENALTY : 0);
}

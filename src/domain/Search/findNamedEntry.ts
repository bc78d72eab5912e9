import {createNameMatcher} from '@infra/search/matchName';
import {tokenizeText} from '@infra/search/tokenizer';
import type {Category, LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';

import {type Entry, getPlaceKind, type SearchIndex} from './index/searchIndex';
import {findCandidates} from './interpretations/searchNames';
import {getBestNamePenalty, getDistancePenalty} from './ranking';

const OTHER_CATEGORY_PENALTY = 10;
const OTHER_KIND_PENALTY = 40;

export interface NamedPlaceRequest {
  name: string;
  position: LatLon;
  maxDistanceM: number;
  /** Decides between places of the same name. */
  category?: Category;
}

function getCategoryPenalty(entry: Entry, category = entry.category): number {
  if (entry.kind !== getPlaceKind(category)) {
    return OTHER_KIND_PENALTY;
  }
  return entry.category === category ? 0 : OTHER_CATEGORY_PENALTY;
}

/** Finds the entry behind a name whose position is roughly known, such as a map label. */
export function findNamedEntry(index: SearchIndex, request: NamedPlaceRequest): Entry | undefined {
  const {name, position, maxDistanceM, category} = request;
  const tokens = tokenizeText(name);
  if (tokens.length === 0) {
    return undefined;
  }
  const matchName = createNameMatcher(tokens);
  return findMinimum(
    findCandidates({index, biasPosition: position, filters: []}, tokens),
    entry => {
      const distanceM = getDistanceM(position, entry.position);
      return distanceM > maxDistanceM + entry.radiusM
        ? Infinity
        : getBestNamePenalty(entry, matchName) +
            getCategoryPenalty(entry, category) +
            getDistancePenalty(distanceM);
    },
  );
}

import {createNameMatcher, getRequiredTokens, type QueryToken} from '@infra/search/matchName';

import {
  CANDIDATES_PER_SOURCE,
  findImportantIds,
  findLocalIds,
  GRID_LEVELS,
  matchNearbyCells,
} from '../index/candidates';
import {matchAll, matchTokens} from '../index/matchExpression';
import type {Entry} from '../index/searchIndex';
import {scoreEntry} from '../ranking';
import type {Interpretation, SearchScope} from '../searchTypes';

export function addFilter(scope: SearchScope, filter: string): SearchScope {
  return {...scope, filters: [...scope.filters, filter]};
}

export function matchRequiredTokens(
  {index, filters}: SearchScope,
  tokens: readonly QueryToken[],
): string {
  return matchAll([matchTokens(index, getRequiredTokens(tokens)), ...filters]);
}

/** Returns a bounded set of the important and the nearby entries that have the required tokens. */
export function findCandidates(scope: SearchScope, tokens: readonly QueryToken[]): Entry[] {
  const {index, biasPosition, filters} = scope;
  const expression = matchRequiredTokens(scope, tokens);
  const ids = findImportantIds(index, expression);
  if (ids.length === CANDIDATES_PER_SOURCE) {
    ids.push(...findLocalIds(index, expression, biasPosition));
    if (getRequiredTokens(tokens).length < tokens.length) {
      // Among many names with "Paz", those that also have "General" must not be crowded out.
      const fullExpression = matchAll([matchTokens(index, tokens), ...filters]);
      ids.push(
        ...findImportantIds(index, fullExpression),
        ...findImportantIds(
          index,
          matchNearbyCells(fullExpression, biasPosition, GRID_LEVELS.town),
        ),
      );
    }
  }
  return index.loadEntries(ids);
}

export const searchNames: Interpretation = (scope, tokens) => {
  const matchName = createNameMatcher(tokens);
  return findCandidates(scope, tokens)
    .map(entry => ({record: entry, score: scoreEntry(entry, matchName, scope.biasPosition)}))
    .filter(({score}) => score > -Infinity);
};

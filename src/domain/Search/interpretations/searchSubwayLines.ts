import {matchAll, matchFacets} from '../index/matchExpression';
import {TIER_SCORES} from '../ranking';
import type {Interpretation} from '../searchTypes';
import {searchNearest} from './searchCategories';
import {addFilter, searchNames} from './searchNames';

const LINE_WORDS = new Set(['subte', 'linea', 'subway', 'metro', 'line']);
const STATION_WORDS = new Set(['estacion', 'estaciones', 'station', 'stations']);
/** More than the Subte has. */
const MAX_STATION_COUNT = 150;

/** "subte B" gives the line's stations, nearest first, and "Callao línea D" one of them. */
export const searchSubwayLines: Interpretation = (scope, tokens) => {
  const lineRef = tokens[tokens.length - 1].text.toUpperCase();
  if (lineRef.length > 1 || !LINE_WORDS.has(tokens.at(-2)?.text ?? '')) {
    return [];
  }
  const subwayScope = addFilter(scope, matchFacets(['subway']));
  const nameTokens = tokens
    .slice(0, -1)
    .filter(
      ({text, role}) => role !== 'stopWord' && !LINE_WORDS.has(text) && !STATION_WORDS.has(text),
    );
  const stations =
    nameTokens.length > 0
      ? searchNames(subwayScope, nameTokens)
      : searchNearest(
          scope,
          matchAll(subwayScope.filters),
          TIER_SCORES.category,
          MAX_STATION_COUNT,
        );
  return stations.filter(({record}) =>
    scope.index.loadPlace(record).lines?.some(({ref}) => ref === lineRef),
  );
};

import type {QueryToken} from '@infra/search/matchName';
import type {LatLon} from '@types';

import type {PlaceRecord, SearchIndex} from './index/searchIndex';

export interface SearchScope {
  index: SearchIndex;
  biasPosition: LatLon;
  /** Match expressions that every entry must also satisfy. */
  filters: readonly string[];
}

export interface ScoredResult {
  record: PlaceRecord;
  score: number;
}

/** One way of reading a query. It returns nothing when the tokens do not have its form. */
export type Interpretation = (scope: SearchScope, tokens: readonly QueryToken[]) => ScoredResult[];

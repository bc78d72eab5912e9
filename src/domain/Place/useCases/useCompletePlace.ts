import type {Place} from '@types';

import {useSearchQuery} from '../../Search/useCases/useSearchQuery';
import {completePlace} from '../completePlace';

/** Returns `place` itself until its details have been read. */
export function useCompletePlace(place: Place | null): Place | null {
  return useSearchQuery('completePlace', place, completePlace).data ?? place;
}

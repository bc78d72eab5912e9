import type {Place} from '@types';

// PLACEHOLDER: returns the ID of the guide article for `place`, or null.
export function useGuideEntry(_place: Place): string | null {
  return null;
}

import type {Category} from '@types';
import {getPoiGroup} from '@utils/category';

/** POIs and bookmarks have their own pin. Addresses and localities share a plain one. */
export function getPinSpriteName(category: Category): string {
  return category === 'bookmark' || getPoiGroup(category) ? `pin-${category}` : 'pin-plain';
}

import type {Category} from '@types';
import {getPoiGroup} from '@utils/category';

/** POIs and bookmarks have their own icon. Addresses and localities share a plain one. */
export function getIconName(category: Category): string {
  return category === 'bookmark' || getPoiGroup(category) ? category : 'plain';
}

import type {Category} from '@types';
import {getPoiGroup} from '@utils/category';

/** SVG path around the origin, shared by the puck's sprite and its fixed view. */
export const PUCK_ARROW_PATH = 'M0-11.5 9 9.5 0 5-9 9.5z';

/** POIs and bookmarks have their own pin. Addresses and localities share a plain one. */
export function getPinSpriteName(category: Category): string {
  return category === 'bookmark' || getPoiGroup(category) ? `pin-${category}` : 'pin-plain';
}

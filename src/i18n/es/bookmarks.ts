import type {bookmarks as english} from '../en/bookmarks';

// PLACEHOLDER
export const bookmarks: typeof english = {};

import type {search as english} from '../en/search';

// PLACEHOLDER
export const search: typeof english = {};

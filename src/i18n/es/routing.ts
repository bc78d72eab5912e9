import type {routing as english} from '../en/routing';

// PLACEHOLDER
export const routing: typeof english = {};

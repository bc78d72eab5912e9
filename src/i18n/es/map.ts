import type {map as english} from '../en/map';

// PLACEHOLDER
export const map: typeof english = {};

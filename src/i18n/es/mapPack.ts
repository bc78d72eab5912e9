import type {mapPack as english} from '../en/mapPack';

// PLACEHOLDER
export const mapPack: typeof english = {};

import type {hotels as english} from '../en/hotels';

// PLACEHOLDER
export const hotels: typeof english = {};

import type {transit as english} from '../en/transit';

// PLACEHOLDER
export const transit: typeof english = {};

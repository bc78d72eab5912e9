import type {tracker as english} from '../en/tracker';

// PLACEHOLDER
export const tracker: typeof english = {};

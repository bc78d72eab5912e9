import type {common as english} from '../en/common';

// PLACEHOLDER
export const common: typeof english = {};

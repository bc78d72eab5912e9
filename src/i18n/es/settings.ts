import type {settings as english} from '../en/settings';

// PLACEHOLDER
export const settings: typeof english = {};

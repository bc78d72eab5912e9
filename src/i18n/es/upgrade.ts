import type {upgrade as english} from '../en/upgrade';

// PLACEHOLDER
export const upgrade: typeof english = {};

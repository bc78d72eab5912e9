import type {explore as english} from '../en/explore';

// PLACEHOLDER
export const explore: typeof english = {};

import type {category as english} from '../en/category';

// PLACEHOLDER
export const category: typeof english = {};

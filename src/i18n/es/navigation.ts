import type {navigation as english} from '../en/navigation';

// PLACEHOLDER
export const navigation: typeof english = {};

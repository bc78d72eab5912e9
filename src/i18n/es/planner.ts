import type {planner as english} from '../en/planner';

// PLACEHOLDER
export const planner: typeof english = {};

// PLACEHOLDER
export const planner = {};

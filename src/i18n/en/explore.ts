// PLACEHOLDER
export const explore = {};

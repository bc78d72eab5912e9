// PLACEHOLDER
export const category = {};

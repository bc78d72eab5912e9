// PLACEHOLDER
export const settings = {};

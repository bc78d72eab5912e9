// PLACEHOLDER
export const upgrade = {};

// PLACEHOLDER
export const tracker = {};

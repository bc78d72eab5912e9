// PLACEHOLDER
export const search = {};

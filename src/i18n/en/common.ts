// PLACEHOLDER
export const common = {};

// PLACEHOLDER
export const transit = {};

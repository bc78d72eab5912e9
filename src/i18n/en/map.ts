// PLACEHOLDER
export const map = {};

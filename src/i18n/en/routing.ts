// PLACEHOLDER
export const routing = {};

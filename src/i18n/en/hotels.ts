// PLACEHOLDER
export const hotels = {};

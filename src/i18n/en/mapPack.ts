// PLACEHOLDER
export const mapPack = {};

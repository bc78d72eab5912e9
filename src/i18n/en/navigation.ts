// PLACEHOLDER
export const navigation = {};

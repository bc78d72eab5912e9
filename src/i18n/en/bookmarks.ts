// PLACEHOLDER
export const bookmarks = {};

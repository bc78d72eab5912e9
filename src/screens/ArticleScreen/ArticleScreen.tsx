// PLACEHOLDER
export function ArticleScreen() {
  return null;
}

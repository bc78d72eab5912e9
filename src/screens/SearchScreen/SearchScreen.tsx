// PLACEHOLDER
export function SearchScreen() {
  return null;
}

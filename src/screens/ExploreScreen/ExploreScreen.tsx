// PLACEHOLDER
export function ExploreScreen() {
  return null;
}

// PLACEHOLDER
export function TracksScreen() {
  return null;
}

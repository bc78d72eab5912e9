// PLACEHOLDER
export function TrackerScreen() {
  return null;
}

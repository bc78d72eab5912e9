// PLACEHOLDER
export function MapScreen() {
  return null;
}

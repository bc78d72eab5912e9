// PLACEHOLDER
export function TransitScreen() {
  return null;
}

// PLACEHOLDER
export function TransitLineScreen() {
  return null;
}

// PLACEHOLDER
export function TransitTripScreen() {
  return null;
}

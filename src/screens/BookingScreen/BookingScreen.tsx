// PLACEHOLDER
export function BookingScreen() {
  return null;
}

// PLACEHOLDER
export function RoutePlannerScreen() {
  return null;
}

// PLACEHOLDER
export function NavigationScreen() {
  return null;
}

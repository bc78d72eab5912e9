// PLACEHOLDER
export function HotelsScreen() {
  return null;
}

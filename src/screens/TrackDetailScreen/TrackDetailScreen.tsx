// PLACEHOLDER
export function TrackDetailScreen() {
  return null;
}

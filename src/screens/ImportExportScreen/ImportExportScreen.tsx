// PLACEHOLDER
export function ImportExportScreen() {
  return null;
}

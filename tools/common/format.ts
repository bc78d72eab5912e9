export function formatPercentage(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

export function formatMegabytes(sizeBytes: number, fractionDigits = 1): string {
  return `${(sizeBytes / 1e6).toFixed(fractionDigits)} MB`;
}

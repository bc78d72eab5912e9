export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

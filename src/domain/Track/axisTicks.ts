/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minimum` (> 0). */
export function getRoundStep(minimum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimum));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minimum) ?? 10);
}

function listMultiples(step: number, firstIndex: number, lastIndex: number): number[] {
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns two to five round whole numbers that enclose the range. */
export function getEnclosingTicks(minimum: number, maximum: number): number[] {
  const step = getRoundStep(Math.max(1, maximum / 8, (maximum - minimum) / 3));
  return listMultiples(step, Math.floor(minimum / step), Math.floor(maximum / step) + 1);
}

/** Returns two to five round numbers from 0 up to `maximum` (> 0). */
export function getTicksFromZero(maximum: number): number[] {
  const step = getRoundStep(maximum / 4);
  return listMultiples(step, 0, Math.floor(maximum / step));
}

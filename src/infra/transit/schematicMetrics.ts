import type {SchematicBox, SchematicNode, SchematicPoint} from '@types';

// Sizes in points at zoom 1. The builder reserves space by them and the app draws with them.
export const LINE_WIDTH = 7;
export const BADGE_RADIUS = 12;
export const LABEL_FONT_SIZE = 11;
export const LABEL_ROW_HEIGHT = 13;

/** Outer radii, outline included. */
export const NODE_RADII: Record<SchematicNode['kind'], number> = {
  stop: 6,
  interchange: 9.5,
  terminus: BADGE_RADIUS,
};

export function getPointDistance(from: SchematicPoint, to: SchematicPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function interpolatePoint(
  from: SchematicPoint,
  to: SchematicPoint,
  fraction: number,
): SchematicPoint {
  return {x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction};
}

/** True when the gap between the boxes is under `margin` on both axes. */
export function areBoxesOverlapping(first: SchematicBox, second: SchematicBox, margin = 0) {
  return (
    first.x < second.x + second.width + margin &&
    second.x < first.x + first.width + margin &&
    first.y < second.y + second.height + margin &&
    second.y < first.y + first.height + margin
  );
}

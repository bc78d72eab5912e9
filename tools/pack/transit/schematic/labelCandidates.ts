import {LABEL_ROW_HEIGHT, NODE_RADII} from '@infra/transit/schematicMetrics';
import type {SchematicLabel, SchematicNode, SchematicPoint} from '@types';

import {measureText} from './measureText';

/** The direction from a node to its label, and the cost of choosing it. */
const SIDES = {
  e: {x: 1, y: 0, cost: 0},
  w: {x: -1, y: 0, cost: 0.5},
  n: {x: 0, y: -1, cost: 1},
  s: {x: 0, y: 1, cost: 1.2},
  ne: {x: 1, y: -1, cost: 2},
  se: {x: 1, y: 1, cost: 2.1},
  nw: {x: -1, y: -1, cost: 2.5},
  sw: {x: -1, y: 1, cost: 2.6},
};

export type LabelSide = keyof typeof SIDES;

export interface LabelRequest extends SchematicPoint {
  kind: SchematicNode['kind'];
  /** Each name starts a row. */
  names: string[];
  /** Set for a drawn label. */
  preferredSide?: LabelSide;
}

export interface LabelCandidate {
  label: SchematicLabel;
  cost: number;
}

const NODE_GAP = 4;
/** Extra vertical gaps: a label in a corner clears a horizontal line at 8, and a badge at 13. */
const GAP_OPTIONS = [
  {size: 0, cost: 0},
  {size: 8, cost: 2},
  {size: 13, cost: 4},
];
/** Sets the label of a crowded interchange between two diagonals. A stop's would be ambiguous. */
const INTERCHANGE_GAP_OPTIONS = [...GAP_OPTIONS, {size: 30, cost: 12}];
const PREFERRED_SIDE_COST = -5;
const WRAP_OPTIONS = [
  {maxWidth: 125, cost: 0},
  {maxWidth: 90, cost: 0.7},
  {maxWidth: 60, cost: 1.4},
];

function wrapText(text: string, maxWidth: number): string[] {
  const [firstWord, ...words] = text.split(' ');
  const rows = [firstWord];
  for (const word of words) {
    const extendedRow = `${rows[rows.length - 1]} ${word}`;
    if (word.length === 1 || measureText(extendedRow, false) <= maxWidth) {
      rows[rows.length - 1] = extendedRow;
    } else {
      rows.push(word);
    }
  }
  return rows;
}

function getAnchor(side: SchematicPoint): SchematicLabel['anchor'] {
  if (side.x === 0) {
    return 'middle';
  }
  return side.x > 0 ? 'start' : 'end';
}

function createLabel(
  {x, y, kind}: LabelRequest,
  rows: string[],
  side: SchematicPoint,
  extraGap: number,
): SchematicLabel {
  const width = Math.max(...rows.map(row => measureText(row, kind !== 'stop')));
  const height = rows.length * LABEL_ROW_HEIGHT;
  const isCorner = side.x !== 0 && side.y !== 0;
  const gapX = NODE_RADII[kind] + (isCorner && extraGap > 0 ? 1 : NODE_GAP);
  const gapY = (isCorner ? 0 : NODE_RADII[kind] + NODE_GAP) + extraGap;
  return {
    x: Math.round(x + side.x * (gapX + width / 2) - width / 2),
    y: Math.round(y + side.y * (gapY + height / 2) - height / 2),
    width,
    height,
    rows,
    anchor: getAnchor(side),
  };
}

/** Returns every way to wrap a label and set it beside its node. */
export function createLabelCandidates(request: LabelRequest): LabelCandidate[] {
  const wraps = WRAP_OPTIONS.map(({maxWidth, cost}) => ({
    rows: request.names.flatMap(name => wrapText(name, maxWidth)),
    cost,
  })).filter(({rows}, index, others) => rows.join() !== others[index - 1]?.rows.join());

  const gaps = request.kind === 'interchange' ? INTERCHANGE_GAP_OPTIONS : GAP_OPTIONS;

  return wraps.flatMap(wrap => {
    return Object.entries(SIDES).flatMap(([sideName, side]) => {
      const cost =
        wrap.cost + (sideName === request.preferredSide ? PREFERRED_SIDE_COST : side.cost);
      return gaps.map(gap => ({
        label: createLabel(request, wrap.rows, side, gap.size),
        cost: cost + gap.cost,
      }));
    });
  });
}

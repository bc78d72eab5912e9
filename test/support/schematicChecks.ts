import {
  areBoxesOverlapping,
  BADGE_RADIUS,
  getPointDistance,
  NODE_RADII,
} from '@infra/transit/schematicMetrics';
import type {Schematic} from '@types';
import {getConsecutivePairs} from '@utils/collections';

import {distributePoints, getCapacity} from '../../tools/pack/transit/schematic/chainShapes';
import {createSquare, getAngle} from '../../tools/pack/transit/schematic/geometry';

const ANGLE_TOLERANCE_STEPS = 0.02;

/** Describes every segment off the 45° steps, and every label or station that touches another part. */
export function findLegibilityFaults({paths, nodes, badges}: Schematic): string[] {
  const skewedPaths = paths.filter(({points}) =>
    getConsecutivePairs(points).some(([from, to]) => {
      const stepCount = getAngle(from, to) / (Math.PI / 4);
      return Math.abs(stepCount - Math.round(stepCount)) > ANGLE_TOLERANCE_STEPS;
    }),
  );
  const boxes = [
    ...paths
      .flatMap(({points}) => distributePoints(points, Math.ceil(getCapacity(points) * 10)))
      .map(point => createSquare(point, 1)),
    ...badges.map(badge => createSquare(badge, BADGE_RADIUS)),
    ...nodes.flatMap(node => [node.label, createSquare(node, NODE_RADII[node.kind])]),
  ];
  const coveredNodes = nodes.filter(({label}) =>
    boxes.some(box => box !== label && areBoxesOverlapping(box, label)),
  );
  const crowdedNodes = nodes.filter(node =>
    nodes.some(
      other =>
        other !== node &&
        getPointDistance(node, other) < NODE_RADII[node.kind] + NODE_RADII[other.kind],
    ),
  );
  return [
    ...skewedPaths.map(({lineId}) => `line ${lineId} leaves the 45° steps`),
    ...coveredNodes.map(({label}) => `label ${label.rows} is overlapped`),
    ...crowdedNodes.map(({label}) => `station ${label.rows} touches another`),
  ];
}

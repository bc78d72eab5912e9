import {
  areBoxesOverlapping,
  getPointDistance,
  interpolatePoint,
  LABEL_ROW_HEIGHT,
} from '@infra/transit/schematicMetrics';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Schematic, SchematicBadge, SchematicNode, SchematicPoint} from '@types';
import {groupBy} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';

import {searchStations} from './stations';

/** How far before and after a bend its curve extends. */
const CORNER_LENGTH = 9;
/** On screen. It gives every station a 48-point target. */
const PRESS_RADIUS = 24;

function formatPoint({x, y}: SchematicPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getCurveEnd(corner: SchematicPoint, neighbor: SchematicPoint): SchematicPoint {
  const fraction = Math.min(0.5, CORNER_LENGTH / getPointDistance(corner, neighbor));
  return interpolatePoint(corner, neighbor, fraction);
}

/** Returns SVG path data for a polyline with rounded bends. */
export function createRoundedPath(points: readonly SchematicPoint[]): string {
  const bends = points.slice(1, -1).map((corner, index) => {
    const entry = getCurveEnd(corner, points[index]);
    const exit = getCurveEnd(corner, points[index + 2]);
    return `L${formatPoint(entry)}Q${formatPoint(corner)} ${formatPoint(exit)}`;
  });
  return `M${formatPoint(points[0])}${bends.join('')}L${formatPoint(points[points.length - 1])}`;
}

/** Returns one badge for each line, at its point that is farthest from the diagram's focus. */
export function getOverviewBadges({
  paths,
  focus,
}: Pick<Schematic, 'paths' | 'focus'>): SchematicBadge[] {
  return [...groupBy(paths, path => path.lineId)].flatMap(([lineId, linePaths]) => {
    const points = linePaths.flatMap(path => path.points);
    const end = findMinimum(points, point => -getPointDistance(point, focus));
    return end ? {...end, lineId} : [];
  });
}

/** Returns the node whose label is under `point`, or else the nearest one within reach. */
export function findPressedNode(
  {nodes}: Schematic,
  point: SchematicPoint,
  zoom: number,
): SchematicNode | undefined {
  return (
    nodes.find(({label}) => areBoxesOverlapping(label, {...point, width: 0, height: 0})) ??
    findMinimum(nodes, node => getPointDistance(node, point), PRESS_RADIUS / zoom)
  );
}

/** In an interchange, a press level with a name selects the station of that name. */
export function getPressedStationId(
  index: TransitIndex,
  {stationIds, label}: SchematicNode,
  point: SchematicPoint,
): string {
  const row = label.rows[Math.floor((point.y - label.y) / LABEL_ROW_HEIGHT)] ?? '';
  const stations = stationIds.map(stationId => index.getStation(stationId));
  return searchStations(stations, row).at(0)?.id ?? stationIds[0];
}

import {
  BADGE_RADIUS,
  getPointDistance,
  LINE_WIDTH,
  NODE_RADII,
} from '@infra/transit/schematicMetrics';
import {TransitIndex} from '@infra/transit/TransitIndex';
import type {
  Schematic,
  SchematicBox,
  SchematicNode,
  SchematicPath,
  SchematicPoint as Point,
  TransitMode,
  TransitTopology,
} from '@types';
import {removeDuplicates} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';
import {getShortStationName} from '@utils/transitNames';

import {createGraph, type GraphNode, isJunction, splitIntoChains} from './chains';
import {distributePoints, getCapacity} from './chainShapes';
import {type Drawing, type DrawingMatch, matchDrawing} from './drawing';
import {
  addPoints,
  createSquare,
  getBoundingBox,
  getDistanceToPolyline,
  offsetPolyline,
  scalePoint,
} from './geometry';
import {layOutChains} from './layOutChains';
import {placeLabels} from './placeLabels';
import {type ChainPolyline, placeStops} from './placeStops';
import {SUBTE_DRAWING} from './subteDrawing';

interface Layout {
  mode: TransitMode;
  chainPolylines: ChainPolyline[];
  drawing?: Drawing;
  drawnNodes: DrawingMatch['nodes'];
}

const DRAWINGS = new Map([['buenos-aires/subway', SUBTE_DRAWING]]);
/** Labels keep their size, so spreading the lines by a larger factor gives them more room. */
const SPREAD_FACTORS = [1.1, 1.2, 1.35, 1.5, 2, 3];
const OBSTACLES_PER_SLOT = 12;
const FOCUS_RADIUS = 200;

function roundPoint({x, y}: Point): Point {
  return {x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10};
}

function getNodeKind(node: GraphNode): SchematicNode['kind'] {
  const lineCount = removeDuplicates(node.stations.flatMap(station => station.lineIds)).length;
  if (lineCount === 1 && node.lineIdsByNeighbor.size === 1) {
    return 'terminus';
  }
  return lineCount > 1 || node.isRouteEnd || isJunction(node) ? 'interchange' : 'stop';
}

/** Lines that share a chain run side by side. */
function createPaths({chain: {lineIds}, polyline}: ChainPolyline): SchematicPath[] {
  return lineIds.map((lineId, index) => {
    const offset = (index - (lineIds.length - 1) / 2) * LINE_WIDTH;
    return {lineId, points: offsetPolyline(polyline, offset).map(roundPoint)};
  });
}

function createPathObstacles({points}: SchematicPath): SchematicBox[] {
  const obstacleCount = Math.ceil(getCapacity(points) * OBSTACLES_PER_SLOT);
  return distributePoints(points, obstacleCount).map(point => createSquare(point, LINE_WIDTH / 2));
}

/** Returns the middle of the nodes around the largest interchange. */
function findCentralPoint(pointsByNode: Map<GraphNode, Point>): Point {
  const entry = findMinimum(pointsByNode, ([{groundPoint}]) =>
    Math.hypot(groundPoint.x, groundPoint.y),
  );
  const points = [...pointsByNode.values()];
  const hub = entry?.[1] ?? points[0];
  const nearPoints = points.filter(point => getPointDistance(point, hub) < FOCUS_RADIUS);
  return roundPoint(scalePoint(nearPoints.reduce(addPoints), 1 / nearPoints.length));
}

function renderLayout({mode, chainPolylines, drawing, drawnNodes}: Layout, spreadFactor: number) {
  const spreadPoint = (point: Point) => scalePoint(point, spreadFactor);
  const spreadChains = chainPolylines.map(({chain, polyline}) => ({
    chain,
    polyline: polyline.map(spreadPoint),
  }));
  const paths = spreadChains.flatMap(createPaths);
  const stops = placeStops(spreadChains);
  const badges = (drawing?.badges ?? [])
    .map(badge => ({...badge, ...spreadPoint(badge)}))
    .filter(badge => paths.some(({points}) => getDistanceToPolyline(badge, points) < 1))
    .concat(stops.badges)
    .map(badge => ({...badge, ...roundPoint(badge)}));
  const requests = [...stops.pointsByNode].map(([node, point]) => ({
    ...roundPoint(point),
    kind: getNodeKind(node),
    stationIds: node.stations.map(station => station.id),
    names:
      drawnNodes.get(node)?.rows ??
      removeDuplicates(node.stations.map(({name}) => getShortStationName(name))),
    preferredSide: drawnNodes.get(node)?.side,
  }));
  const obstacles = [
    ...paths.flatMap(createPathObstacles),
    ...badges.map(badge => createSquare(badge, BADGE_RADIUS)),
    ...requests.map(request => createSquare(request, NODE_RADII[request.kind])),
  ];
  const {labels, collisionCount} = placeLabels(requests, obstacles);

  const schematic: Schematic = {
    mode,
    bounds: getBoundingBox([...obstacles, ...labels]),
    focus: drawing ? spreadPoint(drawing.focus) : findCentralPoint(stops.pointsByNode),
    paths,
    badges,
    nodes: requests.map(({x, y, kind, stationIds}, index) => ({
      x,
      y,
      kind,
      stationIds,
      label: labels[index],
    })),
  };
  return {schematic, collisionCount};
}

/** Spreads the layout as little as its labels need. */
function renderLegibleLayout(layout: Layout): Schematic {
  let best = renderLayout(layout, 1);
  for (const spreadFactor of SPREAD_FACTORS) {
    if (best.collisionCount === 0) {
      break;
    }
    const attempt = renderLayout(layout, spreadFactor);
    best = attempt.collisionCount < best.collisionCount ? attempt : best;
  }
  return best.schematic;
}

function createLayout(cityId: string, index: TransitIndex, mode: TransitMode): Layout {
  const lines = index.lines.filter(line => line.mode === mode);
  const graph = createGraph(index, lines);
  const drawing = DRAWINGS.get(`${cityId}/${mode}`);
  const match = matchDrawing(graph, drawing);
  const chainPolylines = layOutChains(splitIntoChains(graph, match.nodes.keys()), match);
  return {mode, chainPolylines, drawing, drawnNodes: match.nodes};
}

/** Returns one diagram for each mode of the city's lines. */
export function createSchematics(cityId: string, topology: TransitTopology): Schematic[] {
  const index = new TransitIndex(topology);
  return removeDuplicates(topology.lines.map(line => line.mode))
    .map(mode => createLayout(cityId, index, mode))
    .filter(layout => layout.chainPolylines.length > 0)
    .map(renderLegibleLayout);
}

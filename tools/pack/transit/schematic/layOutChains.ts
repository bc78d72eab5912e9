import {randomLcg} from 'd3-random';

import {getPointDistance} from '@infra/transit/schematicMetrics';
import type {SchematicPoint as Point} from '@types';
import {getOrCreate} from '@utils/collections';
import {removeDuplicates} from '@utils/collections';

import type {Chain, GraphNode} from './chains';
import {createShape, SHAPE_COUNT, SLOT_LENGTHS} from './chainShapes';
import {CostedLayout} from './CostedLayout';
import type {DrawingMatch} from './drawing';
import {addPoints, getAngle, scalePoint} from './geometry';
import {getRequiredCapacity, placeChain, type PlacedChain} from './layoutCost';

/** An end of one or more chains. */
interface Vertex {
  point: Point;
  isFixed: boolean;
  /** Holds a central vertex near its place on the ground, so that unconnected lines stay together. */
  anchor?: Point;
  edges: Edge[];
}

interface Edge {
  index: number;
  chain: Chain;
  start: Vertex;
  end: Vertex;
  shapeIndex: number;
  drawnPolyline?: Point[];
}

const GRID_SIZE = 20;
const INITIAL_POINTS_PER_METER = 0.025;
const ANCHOR_POINTS_PER_METER = 0.08;
const ANCHOR_RADIUS_M = 8_000;
const ANCHOR_COST_PER_POINT = 0.06;
const RELAXATION_PASS_COUNT = 300;
const MOVES_PER_EDGE = 1200;
const MAX_MOVE_CELLS = 40;
const MOVE_DEPTHS = [0, 0, 1, 3];
/** Low enough that the lines keep the arrangement that they have on the ground. */
const INITIAL_TEMPERATURE = 2;
const FINAL_TEMPERATURE = 0.15;
const RANDOM_SEED = 0.5;

function createVertex(node: GraphNode, drawing: DrawingMatch): Vertex {
  const {groundPoint} = node;
  const isAnchored =
    drawing.nodes.size === 0 && Math.hypot(groundPoint.x, groundPoint.y) < ANCHOR_RADIUS_M;
  return {
    point: drawing.nodes.get(node)?.point ?? scalePoint(groundPoint, INITIAL_POINTS_PER_METER),
    isFixed: drawing.nodes.has(node),
    anchor: isAnchored ? scalePoint(groundPoint, ANCHOR_POINTS_PER_METER) : undefined,
    edges: [],
  };
}

function getAnchorCost({anchor}: Vertex, point: Point): number {
  return anchor ? getPointDistance(anchor, point) * ANCHOR_COST_PER_POINT : 0;
}

function createEdges(chains: Chain[], drawing: DrawingMatch): Edge[] {
  const verticesByNode = new Map<GraphNode, Vertex>();
  const getVertex = (node: GraphNode) =>
    getOrCreate(verticesByNode, node, () => createVertex(node, drawing));
  return chains.map((chain, index) => {
    const [start, end] = [chain.start, chain.end].map(getVertex);
    const drawnPolyline = drawing.findPolyline(chain);
    const edge = {index, chain, start, end, shapeIndex: 0, drawnPolyline};
    start.edges.push(edge);
    end.edges.push(edge);
    return edge;
  });
}

/** Returns where `vertex` would give `edge` its required length and its direction on the ground. */
function getIdealPoint(vertex: Vertex, {chain, start, end}: Edge): Point {
  const angle = getAngle(chain.start.groundPoint, chain.end.groundPoint);
  const direction = {x: Math.cos(angle), y: Math.sin(angle)};
  const length = getRequiredCapacity(chain) * SLOT_LENGTHS.diagonal;
  return vertex === end
    ? addPoints(start.point, scalePoint(direction, length))
    : addPoints(end.point, scalePoint(direction, -length));
}

/** Evens out the spacing of the stops, then snaps to the grid. */
function relaxVertices(vertices: Vertex[]): void {
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const vertex of vertices) {
      const points = [
        vertex.anchor ?? vertex.point,
        ...vertex.edges.map(edge => getIdealPoint(vertex, edge)),
      ];
      vertex.point = scalePoint(points.reduce(addPoints), 1 / points.length);
    }
  }
  for (const vertex of vertices) {
    const {x, y} = scalePoint(vertex.point, 1 / GRID_SIZE);
    vertex.point = scalePoint({x: Math.round(x), y: Math.round(y)}, GRID_SIZE);
  }
}

/** Simulated annealing over the positions of the free vertices and the shapes of their edges. */
class LayoutAnnealer {
  readonly layout: CostedLayout;
  private readonly getRandom = randomLcg(RANDOM_SEED);

  constructor(edges: Edge[]) {
    this.layout = new CostedLayout(
      edges.map(({chain, start, end, shapeIndex, drawnPolyline}) =>
        placeChain(chain, drawnPolyline ?? createShape(start.point, end.point, shapeIndex)),
      ),
    );
  }

  /** Reshapes `edge` and shifts the vertices on one side of it, unless that costs too much. */
  tryMove(edge: Edge, temperature: number): void {
    const movedVertices = this.pickVertices(edge);
    const offset = this.pickOffset();
    const shapeIndex = this.getRandom() < 0.5 ? edge.shapeIndex : this.pickIndex(SHAPE_COUNT);
    const getPoint = (vertex: Vertex) =>
      movedVertices.includes(vertex) ? addPoints(vertex.point, offset) : vertex.point;

    const changedEdges = removeDuplicates([edge, ...movedVertices.flatMap(vertex => vertex.edges)]);
    const changes = new Map(
      changedEdges.map(changed => {
        const shape = changed === edge ? shapeIndex : changed.shapeIndex;
        const polyline = createShape(getPoint(changed.start), getPoint(changed.end), shape);
        return [changed.index, placeChain(changed.chain, polyline)];
      }),
    );
    // The Metropolis criterion, as a limit on the increase in cost.
    let maxIncrease = -temperature * Math.log(this.getRandom());
    for (const vertex of movedVertices) {
      maxIncrease -= getAnchorCost(vertex, getPoint(vertex)) - getAnchorCost(vertex, vertex.point);
    }
    if (this.layout.tryChanges(changes, maxIncrease)) {
      edge.shapeIndex = shapeIndex;
      for (const vertex of movedVertices) {
        vertex.point = getPoint(vertex);
      }
    }
  }

  private pickIndex(count: number): number {
    return Math.floor(this.getRandom() * count);
  }

  /** Short moves are the most frequent. */
  private pickOffset(): Point {
    const cellCount = Math.floor(MAX_MOVE_CELLS ** this.getRandom());
    return scalePoint({x: this.pickIndex(3) - 1, y: this.pickIndex(3) - 1}, cellCount * GRID_SIZE);
  }

  /** Picks one end of `edge`, and the vertices up to a random depth behind it. */
  private pickVertices(edge: Edge): Vertex[] {
    let vertices = [this.getRandom() < 0.5 ? edge.start : edge.end];
    const depth = MOVE_DEPTHS[this.pickIndex(MOVE_DEPTHS.length)];
    for (let level = 0; level < depth; level++) {
      const edges = vertices.flatMap(vertex => vertex.edges).filter(other => other !== edge);
      vertices = removeDuplicates([...vertices, ...edges.flatMap(({start, end}) => [start, end])]);
    }
    return vertices.filter(vertex => !vertex.isFixed);
  }
}

/** Gives every chain a polyline in 45° steps, around the drawn ones. The result is deterministic. */
export function layOutChains(chains: Chain[], drawing: DrawingMatch): PlacedChain[] {
  const edges = createEdges(chains, drawing);
  const vertices = removeDuplicates(edges.flatMap(({start, end}) => [start, end]));
  relaxVertices(vertices.filter(vertex => !vertex.isFixed));

  const annealer = new LayoutAnnealer(edges);
  const freeEdges = edges.filter(edge => !edge.drawnPolyline);
  const coolingFactor = (FINAL_TEMPERATURE / INITIAL_TEMPERATURE) ** (1 / MOVES_PER_EDGE);
  for (let step = 0; step < MOVES_PER_EDGE; step++) {
    const temperature = INITIAL_TEMPERATURE * coolingFactor ** step;
    freeEdges.forEach(edge => annealer.tryMove(edge, temperature));
  }
  return annealer.layout.placedChains;
}

import {getCanonicalTerm, tokenizeText} from '@infra/search/tokenizer';
import type {SchematicBadge, SchematicPoint as Point, Station} from '@types';
import {removeDuplicates} from '@utils/collections';
import {getShortStationName} from '@utils/transitNames';

import type {Chain, GraphNode} from './chains';
import type {LabelSide} from './labelCandidates';

/** A bend, or a station. "\n" breaks its label. One line gives the side of an interchange. */
type DrawnVertex = [x: number, y: number, label?: string, side?: LabelSide];

export interface Drawing {
  focus: Point;
  verticesByLineId: Record<string, DrawnVertex[] | undefined>;
  badges: SchematicBadge[];
}

export interface DrawnNode {
  point: Point;
  rows: string[];
  side?: LabelSide;
}

/** The parts of a network that a drawing knows. */
export interface DrawingMatch {
  nodes: Map<GraphNode, DrawnNode>;
  findPolyline(chain: Chain): Point[] | undefined;
}

function getNameTerms(name: string): string[] {
  return tokenizeText(name.replace(/\n/g, ' '))
    .filter(({role}) => role !== 'stopWord' && role !== 'initial')
    .map(getCanonicalTerm);
}

function isVertexAtPoint([x, y]: DrawnVertex, point: Point | undefined): boolean {
  return x === point?.x && y === point.y;
}

/** A station matches the vertex of its line whose label has only words of the station's name. */
export function matchDrawing(graph: GraphNode[], drawing: Drawing | undefined): DrawingMatch {
  const getVertices = (lineId: string) => drawing?.verticesByLineId[lineId] ?? [];

  function findVertex({name, lineIds}: Station): DrawnVertex | undefined {
    const terms = getNameTerms(name);
    return lineIds
      .flatMap(getVertices)
      .find(([, , label]) => label && getNameTerms(label).every(term => terms.includes(term)));
  }

  const nodes = new Map<GraphNode, DrawnNode>();
  for (const node of graph) {
    const vertices = node.stations.map(findVertex);
    const vertex = vertices.find(candidate => candidate?.[3]) ?? vertices.find(Boolean);
    if (vertex && ![...nodes.values()].some(({point}) => isVertexAtPoint(vertex, point))) {
      const [x, y, , side] = vertex;
      const labels = node.stations.map(
        ({name}, index) => vertices[index]?.[2] ?? getShortStationName(name),
      );
      const rows = removeDuplicates(labels).flatMap(label => label.split('\n'));
      nodes.set(node, {point: {x, y}, rows, side});
    }
  }

  function findPolyline({start, end, lineIds}: Chain): Point[] | undefined {
    const vertices = getVertices(lineIds[0]);
    const [from, to] = [start, end].map(node =>
      vertices.findIndex(vertex => isVertexAtPoint(vertex, nodes.get(node)?.point)),
    );
    if (from === -1 || to === -1) {
      return undefined;
    }
    const points = vertices
      .slice(Math.min(from, to), Math.max(from, to) + 1)
      .map(([x, y]) => ({x, y}));
    return from < to ? points : points.toReversed();
  }

  return {nodes, findPolyline};
}

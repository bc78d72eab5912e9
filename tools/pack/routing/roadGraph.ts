import simplify from 'simplify-js';

import type {Road} from '@infra/routing/road';
import {
  DECIMETERS_PER_METER,
  decodeRoutingPosition,
  DEGREES_PER_BEARING_UNIT,
} from '@infra/routing/routingFormat';
import type {LatLon} from '@types';
import {getBearingDeg} from '@utils/geo';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

import type {OsmReader} from '../osm/OsmReader';
import {JaggedArrayBuilder} from '../osm/typedArrays';
import type {JaggedArray} from '../osm/types';
import {convertToGridPoint, findGraphNodes, type GraphNodes, NO_NODE} from './graphNodes';
import {IndexTable} from './IndexTable';
import {describeRoad} from './roadAttributes';
import {iterateRoadWays, type RoadWay} from './roadWays';
import {isStreetClass} from './UrbanAreas';

/** In coordinate units: about a metre, which is less than the error of the map itself. */
const SHAPE_TOLERANCE = 2;
/** A bearing is taken this far along the edge, past the curve of a corner. */
const BEARING_DISTANCE_M = 20;

/** The whole graph in memory. Each array below is indexed by edge. */
export interface RoadGraph extends GraphNodes {
  heads: Uint32Array;
  twins: Uint32Array;
  lengthsDm: Uint32Array;
  bearings: Uint8Array;
  wayIds: Float64Array;
  /** Supersedes the flags of the edge's road, since some flags depend on the edge. */
  flags: Uint16Array;
  roadIndexes: Uint32Array;
  roads: Road[];
  texts: string[];
  /** A row of `shapes` alternates x and y. The higher of two twins has the empty row 0. */
  shapeRows: Uint32Array;
  shapes: JaggedArray<Uint32Array>;
}

export function getEdgeRoad(graph: RoadGraph, edge: number): Road {
  return {...graph.roads[graph.roadIndexes[edge]], flags: graph.flags[edge]};
}

export function getNodeEdges({firstEdges}: GraphNodes, node: number): number[] {
  const edges = [];
  for (let edge = firstEdges[node]; edge < firstEdges[node + 1]; edge++) {
    edges.push(edge);
  }
  return edges;
}

function encodeBearing(positions: LatLon[]): number {
  const distancesM = getCumulativeDistancesM(positions);
  const {position} = locateAlongPolyline(positions, distancesM, BEARING_DISTANCE_M);
  const bearing = Math.round(getBearingDeg(positions[0], position) / DEGREES_PER_BEARING_UNIT);
  return bearing % (360 / DEGREES_PER_BEARING_UNIT);
}

class RoadGraphBuilder {
  private readonly reader: OsmReader;
  private readonly graph: Omit<RoadGraph, 'shapes'>;
  private readonly nextEdges: Uint32Array;
  private readonly roads = new IndexTable<Road>();
  private readonly texts = new IndexTable<string>();
  private readonly shapes = new JaggedArrayBuilder<Uint32Array>(Uint32Array);
  private shapeCount = 0;

  constructor(reader: OsmReader, nodes: GraphNodes) {
    const edgeCount = nodes.firstEdges[nodes.nodeCount];
    this.reader = reader;
    this.nextEdges = nodes.firstEdges.slice();
    this.texts.addValue('');
    this.shapes.endRow();
    this.graph = {
      ...nodes,
      heads: new Uint32Array(edgeCount),
      twins: new Uint32Array(edgeCount),
      lengthsDm: new Uint32Array(edgeCount),
      bearings: new Uint8Array(edgeCount),
      wayIds: new Float64Array(edgeCount),
      flags: new Uint16Array(edgeCount),
      roadIndexes: new Uint32Array(edgeCount),
      roads: this.roads.values,
      texts: this.texts.values,
      shapeRows: new Uint32Array(edgeCount),
    };
  }

  addWay(way: RoadWay): void {
    const {nodeIndexes} = way;
    let startIndex = 0;
    for (let index = 1; index < nodeIndexes.length; index++) {
      if (this.graph.nodeByOsmIndex[nodeIndexes[index]] !== NO_NODE) {
        this.addTwins(way, nodeIndexes.subarray(startIndex, index + 1));
        startIndex = index;
      }
    }
  }

  build(): RoadGraph {
    return {...this.graph, shapes: this.shapes.build()};
  }

  private addTwins(way: RoadWay, osmIndexes: Uint32Array): void {
    const {graph, reader} = this;
    const positions = reader.getPositions(osmIndexes);
    const tail = graph.nodeByOsmIndex[osmIndexes[0]];
    const head = graph.nodeByOsmIndex[osmIndexes[osmIndexes.length - 1]];
    const forwardEdge = this.nextEdges[tail]++;
    const backwardEdge = this.nextEdges[head]++;
    const isUrban =
      isStreetClass(way.roadClass) ||
      graph.urbanAreas.isUrbanEdge(positions[0], positions[positions.length - 1]);
    const getLengthM = () => getCumulativeDistancesM(reader.getPositions(way.nodeIndexes)).at(-1)!;

    for (const [direction, edge, twin, edgeHead, line] of [
      ['forward', forwardEdge, backwardEdge, head, positions],
      ['backward', backwardEdge, forwardEdge, tail, positions.toReversed()],
    ] as const) {
      const road = describeRoad({way, direction, isUrban, getLengthM}, this.texts);
      graph.heads[edge] = edgeHead;
      graph.twins[edge] = twin;
      graph.bearings[edge] = encodeBearing(line);
      graph.wayIds[edge] = way.id;
      graph.flags[edge] = road.flags;
      graph.roadIndexes[edge] = this.roads.addValue(road, Object.values(road).join());
      if (edge < twin) {
        graph.lengthsDm[edge] = graph.lengthsDm[twin] = this.addShape(edge, line);
      }
    }
  }

  /** Returns the length of the stored line, rounded up so that no path beats the great circle. */
  private addShape(edge: number, positions: LatLon[]): number {
    const points = simplify(positions.map(convertToGridPoint), SHAPE_TOLERANCE, true);
    if (points.length > 2) {
      for (const {x, y} of points.slice(1, -1)) {
        this.shapes.values.push(x);
        this.shapes.values.push(y);
      }
      this.shapes.endRow();
      this.graph.shapeRows[edge] = ++this.shapeCount;
    }
    const lengthM = getCumulativeDistancesM(points.map(({x, y}) => decodeRoutingPosition(x, y))).at(
      -1,
    )!;
    return Math.ceil(lengthM * DECIMETERS_PER_METER);
  }
}

/** Splits the roads at their junctions. */
export function createRoadGraph(reader: OsmReader): RoadGraph {
  const builder = new RoadGraphBuilder(reader, findGraphNodes(reader));
  for (const way of iterateRoadWays(reader)) {
    builder.addWay(way);
  }
  return builder.build();
}

import Database from 'better-sqlite3';

import {createRoutingService} from '@domain/Routing/routingService';
import type {RouteRequest} from '@domain/Routing/routingTypes';
import type {LatLon} from '@types';
import {offsetPosition, projectOntoSegment} from '@utils/geo';

import {openNodeDatabase} from '../../tools/common/openNodeDatabase';
import {createOsmData} from '../../tools/pack/osm/osmData';
import type {OsmElement, OsmMember, OsmTags} from '../../tools/pack/osm/types';
import {fillRoutingDatabase} from '../../tools/pack/routing/buildRouting';

const MAP_ORIGIN = {lat: -35, lon: -66};
const ON_ROUTE_TOLERANCE_M = 2;

interface TestMap {
  /** A letter is a node, and a digit is a pin. North is up; a row is as tall as two columns. */
  nodeMap: string;
  /** Keyed by the way's nodes. A way is a paved residential street unless its tags differ. */
  ways: Record<string, OsmTags>;
  nodeTags?: Record<string, OsmTags>;
  /** `via` is a node, or ways separated by spaces. The other fields are tags. */
  restrictions?: ({from: string; via: string; to: string} & OsmTags)[];
  rowHeightM?: number;
}

type TestRequest = Partial<Omit<RouteRequest, 'from' | 'to' | 'via'>> & {
  from: string;
  to: string;
  via?: string[];
};

type TestGraph = ReturnType<typeof buildTestGraph>;

export function buildRoutingDatabase(elements: Iterable<OsmElement>) {
  const database = new Database(':memory:');
  fillRoutingDatabase(database, createOsmData(elements), () => {});
  const content = database.serialize();
  database.close();
  return openNodeDatabase(content);
}

function parseNodeMap({nodeMap, rowHeightM = 100}: TestMap): Record<string, LatLon> {
  return Object.fromEntries(
    nodeMap.split('\n').flatMap((row, rowIndex) =>
      [...row.matchAll(/\w/g)].map(({0: name, index: columnIndex}) => [
        name,
        {
          lat: offsetPosition(MAP_ORIGIN, 180, rowIndex * rowHeightM).lat,
          lon: offsetPosition(MAP_ORIGIN, 90, (columnIndex * rowHeightM) / 2).lon,
        },
      ]),
    ),
  );
}

function* createElements(map: TestMap, positions: Record<string, LatLon>): Generator<OsmElement> {
  const wayNames = Object.keys(map.ways);
  const getId = (name: string) =>
    name.length === 1 ? name.charCodeAt(0) : wayNames.indexOf(name) + 1;
  const createMembers = (role: string, names: string): OsmMember[] =>
    names
      .split(' ')
      .map(name => ({type: name.length === 1 ? 'node' : 'way', ref: getId(name), role}));

  for (const [name, position] of Object.entries(positions)) {
    yield {type: 'node', id: getId(name), ...position, tags: map.nodeTags?.[name]};
  }
  for (const [name, tags] of Object.entries(map.ways)) {
    const defaultTags = tags.route ? {} : {highway: 'residential', surface: 'asphalt'};
    yield {
      type: 'way',
      id: getId(name),
      refs: [...name].map(getId),
      tags: {...defaultTags, ...tags},
    };
  }
  for (const [index, {from, via, to, ...tags}] of (map.restrictions ?? []).entries()) {
    const members = Object.entries({from, via, to}).flatMap(([role, names]) =>
      createMembers(role, names),
    );
    yield {type: 'relation', id: index + 1, members, tags: {type: 'restriction', ...tags}};
  }
}

export function buildTestGraph(map: TestMap) {
  const positions = parseNodeMap(map);
  const routingDatabase = buildRoutingDatabase(createElements(map, positions));
  return {positions, service: createRoutingService({routingDatabase})};
}

export function findTestRoute(
  {positions, service}: TestGraph,
  {from, to, via, ...request}: TestRequest,
) {
  return service.findRoute({
    mode: 'car',
    from: positions[from],
    to: positions[to],
    via: via?.map(name => positions[name]),
    ...request,
  });
}

/** Returns the nodes and pins that the route's polyline passes, in order. */
export async function findNodePath(graph: TestGraph, request: TestRequest): Promise<string> {
  const {polyline} = await findTestRoute(graph, request);
  const names = polyline.slice(1).flatMap((end, index) =>
    Object.entries(graph.positions)
      .map(([name, position]) => ({name, ...projectOntoSegment(position, polyline[index], end)}))
      .filter(({distanceM}) => distanceM < ON_ROUTE_TOLERANCE_M)
      .sort((first, second) => first.fraction - second.fraction)
      .map(({name}) => name),
  );
  return names.filter((name, index) => name !== names[index - 1]).join('');
}

export async function findInstructions(graph: TestGraph, request: TestRequest): Promise<string[]> {
  const {steps} = await findTestRoute(graph, request);
  return steps.map(step => step.instruction);
}

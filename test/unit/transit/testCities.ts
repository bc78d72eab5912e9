import {TransitIndex} from '@infra/transit/TransitIndex';
import {CAPITAL_POSITION} from '@utils/geo';

import {offsetEastNorth} from '../../../tools/common/positions';
import {createOsmData} from '../../../tools/pack/osm/osmData';
import {OsmReader} from '../../../tools/pack/osm/OsmReader';
import {deriveCities} from '../../../tools/pack/transit/deriveCities';

let nextId = 1;

export function createNode(eastM, northM, tags = {}) {
  const position = offsetEastNorth(CAPITAL_POSITION, eastM, northM);
  return {type: 'node', id: nextId++, ...position, tags, children: []};
}

export function createStop(name, eastM, northM = 0) {
  return createNode(eastM, northM, {public_transport: 'stop_position', ...(name && {name})});
}

export function createWay(nodes, tags = {}) {
  return {type: 'way', id: nextId++, refs: nodes.map(({id}) => id), tags, children: nodes};
}

/** A member's `role` property, if it has one, becomes its role. */
export function createRelation(tags, children) {
  const members = children.map(({type, id, role = ''}) => ({type, ref: id, role}));
  return {type: 'relation', id: nextId++, members, tags, children};
}

export function createRoute(ref, members, tags = {}) {
  return createRelation(
    {type: 'route', route: 'subway', 'public_transport:version': '2', ...(ref && {ref}), ...tags},
    members.map(member => ({role: member.type === 'node' ? 'stop' : '', ...member})),
  );
}

function flattenElement(element) {
  return [...element.children.flatMap(flattenElement), element];
}

/** Includes everything that `elements` refer to. */
export function createTestOsm(...elements) {
  return createOsmData(elements.flatMap(flattenElement));
}

export function deriveTestCities(...elements) {
  return deriveCities(new OsmReader(createTestOsm(...elements)));
}

export function deriveTopology(...elements) {
  return deriveTestCities(...elements)[0].topology;
}

/** Each letter of `stationMap` is a station, on a 1 km grid. A line lists its routes: "abc cba". */
export function buildTestNetwork(stationMap, routesByRef) {
  const stops = {};
  stationMap.forEach((row, rowIndex) =>
    [...row].forEach((name, columnIndex) => {
      stops[name] = createStop(name.toUpperCase(), columnIndex * 1000, rowIndex * -1000);
    }),
  );
  const routes = Object.entries(routesByRef).flatMap(([ref, sequences]) =>
    sequences.split(' ').map(names =>
      createRoute(
        ref,
        [...names].map(name => stops[name]),
      ),
    ),
  );
  const topology = deriveTopology(...routes);
  return {topology, index: new TransitIndex(topology)};
}

import {findPressedNode} from '@domain/Transit/schematicGeometry';

import {createSchematics} from '../../../tools/pack/transit/schematic/createSchematics';
import {findLegibilityFaults} from '../../support/schematicChecks';
import {buildTestNetwork} from './testCities';

function layOutNetwork(stationMap, routesByRef) {
  const {topology} = buildTestNetwork(stationMap, routesByRef);
  const stations = topology.stations.map(station => ({
    ...station,
    name: `Presidente Doctor ${station.name}`,
  }));
  return createSchematics('test', {...topology, stations})[0];
}

it.each([
  ['a horizontal line', ['abcdefg'], {1: 'abcdefg'}],
  ['a fork', ['abcde', '   fg'], {1: 'abcde abcfg'}],
  ['a circular line', ['abc', 'j d', 'gfe'], {1: 'abcdefgja'}],
  ['a terminal loop', ['abcd', '  fe'], {1: 'abcdefcba'}],
  ['two lines on one track', ['a   f', ' bcd ', 'g   j'], {1: 'abcdf', 2: 'gbcdj'}],
  ['a crossing with no station', ['  e  ', 'ab cd', '  f  ', '  g  '], {1: 'abcd', 2: 'efg'}],
  ['three lines through one station', ['a b', 'cxd', 'e f'], {1: 'axf', 2: 'bxe', 3: 'cxd'}],
])('draws %s legibly', (_, stationMap, routesByRef) => {
  expect(findLegibilityFaults(layOutNetwork(stationMap, routesByRef))).toEqual([]);
});

it('draws an express service on the track of the stopping one', () => {
  expect(layOutNetwork(['abcd'], {1: 'abcd ad'}).paths).toHaveLength(1);
});

it('keeps north at the top', () => {
  const {nodes} = layOutNetwork(['n', 'm', 's'], {1: 'smn'});

  const stationIds = nodes
    .sort((first, second) => first.y - second.y)
    .flatMap(node => node.stationIds);

  expect(stationIds).toEqual(['1-n', '1-m', '1-s']);
});

it('gives the same diagram on every run', () => {
  const layOutFork = () => layOutNetwork(['abc', ' de'], {1: 'abc abde'});

  expect(layOutFork()).toEqual(layOutFork());
});

describe('a press', () => {
  const node = {x: 0, y: 0, label: {x: 10, y: -6, width: 90, height: 13}};

  it.each([
    ['on the far end of a label', {x: 95, y: 0}, 1, node],
    ['beside a station', {x: -20, y: 0}, 1, node],
    ['on empty space', {x: -40, y: 0}, 1, undefined],
    ['further away on a zoomed-out diagram', {x: -40, y: 0}, 0.5, node],
  ])('%s selects the expected station', (_, point, zoom, expectedNode) => {
    expect(findPressedNode({nodes: [node]}, point, zoom)).toBe(expectedNode);
  });
});

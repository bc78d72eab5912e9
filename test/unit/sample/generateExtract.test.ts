import {getConsecutivePairs} from '@utils/collections';
import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

import {generateExtract} from '../../../dev/sample/generator/generateExtract';
import {generateLand} from '../../../dev/sample/generator/land';
import {parsePosition} from '../../../dev/sample/generator/position';
import {classifyRoad, getOnewayDirection} from '../../../tools/pack/classification/roads';
import {isInsideRing} from '../../../tools/pack/osm/polygons';

const {nodes, ways, relations} = generateExtract();

const getNode = id => nodes[id - 1];
const findNode = name => nodes.find(node => node.tags?.name === name);

describe('roads', () => {
  const arcs = ways
    .filter(({tags}) => classifyRoad(tags) && !/pedestrian|footway|path/.test(tags.highway))
    .flatMap(({refs, tags}) => {
      const forwardArcs = getConsecutivePairs(refs);
      return getOnewayDirection(tags) ? forwardArcs : [...forwardArcs, ...reverseArcs(forwardArcs)];
    });

  function reverseArcs(forwardArcs) {
    return forwardArcs.map(([from, to]) => [to, from]);
  }

  function listUnreachableNodes(graphArcs) {
    const headIdsByTail = new Map(graphArcs.flat().map(id => [id, []]));
    graphArcs.forEach(([from, to]) => headIdsByTail.get(from).push(to));
    const reachedIds = new Set([graphArcs[0][0]]);
    for (const id of reachedIds) {
      headIdsByTail.get(id).forEach(headId => reachedIds.add(headId));
    }
    return [...headIdsByTail.keys()].filter(id => !reachedIds.has(id)).map(getNode);
  }

  it('lets a car reach every road from central Buenos Aires', () => {
    expect(listUnreachableNodes(arcs)).toEqual([]);
  });

  it('lets a car reach central Buenos Aires from every road', () => {
    expect(listUnreachableNodes(reverseArcs(arcs))).toEqual([]);
  });

  it('passes within a block of the federal capital and the 23 provincial capitals', () => {
    const servedCapitals = nodes
      .filter(node => node.tags?.capital)
      .filter(capital => arcs.some(([id]) => getDistanceM(capital, getNode(id)) < 120));

    expect(servedCapitals).toHaveLength(24);
  });

  it('ends both ways of each turn restriction at its via node', () => {
    const restrictions = relations.filter(({tags}) => tags.type === 'restriction');

    expect(restrictions).not.toEqual([]);
    for (const {members} of restrictions) {
      const [from, via, to] = members;
      for (const {refs} of [ways[from.ref - 1], ways[to.ref - 1]]) {
        expect([refs[0], refs.at(-1)]).toContain(via.ref);
      }
    }
  });
});

describe('Buenos Aires', () => {
  it('has the Obelisco at the default centre of the map', () => {
    expect(getDistanceM(findNode('Obelisco'), CAPITAL_POSITION)).toBeLessThan(5);
  });

  it('has land under the Reserva Ecológica and water in Dársena Norte', () => {
    const land = generateLand();
    const isOnLand = position => land.some(([ring]) => isInsideRing(ring, position));

    expect(isOnLand({lat: -34.608, lon: -58.346})).toBe(true);
    expect(isOnLand({lat: -34.595, lon: -58.366})).toBe(false);
  });

  it('has buildings in a city block but none in Plaza de Mayo', () => {
    const corners = ways.flatMap(way => (way.tags.building ? way.refs.map(getNode) : []));
    const hasBuilding = position => corners.some(corner => getDistanceM(corner, position) < 40);

    expect(hasBuilding(parsePosition('1450/350'))).toBe(true);
    expect(hasBuilding(parsePosition('400/-50'))).toBe(false);
  });

  it('has all 90 stations of the Subte', () => {
    expect(nodes.filter(node => node.tags?.station === 'subway')).toHaveLength(90);
  });

  it.each([
    ['Pasco', 'Plaza de Mayo'],
    ['Alberti', 'San Pedrito'],
  ])('serves %s only towards %s', (stationName, terminus) => {
    const isStation = ({role, ref}) => role === 'stop' && getNode(ref).tags.name === stationName;
    const routes = relations.filter(({tags, members}) => tags.route && members.some(isStation));

    expect(routes.map(route => route.tags.to)).toEqual([terminus]);
  });
});

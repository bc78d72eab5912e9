import {getAngleDifferenceDeg, getBearingDeg} from '@utils/geo';

import type {NodeElement, WayElement} from '../../../tools/pack/osm/types';
import {findNearest} from './geometry';
import type {JoinedRoad} from './junctions';
import type {OsmExtract} from './OsmExtract';
import {toMember} from './OsmExtract';
import {parsePosition} from './position';
import {readTable} from './table';

/** A way with its nodes in a direction in which it can be driven. */
interface Traversal {
  way: WayElement;
  nodes: NodeElement[];
}

/** Adds `roads` as ways, with their barriers and turn restrictions. */
export function addRoadWays(extract: OsmExtract, roads: JoinedRoad[]): void {
  tagBarriers(roads);
  const bannedTurns = readTable<'from' | 'to'>('bannedLeftTurns');
  const listNodes = (name: string) =>
    roads.flatMap(road => (road.tags.name === name ? road.nodes : []));
  const viaNodes = new Set(
    bannedTurns.flatMap(({from, to}) => {
      const toNodes = new Set(listNodes(to));
      return listNodes(from).filter(node => toNodes.has(node));
    }),
  );

  // The ways of a restriction must end at its via node.
  const traversals = roads.flatMap(road =>
    splitAtNodes(road.nodes, viaNodes).flatMap(nodes => {
      const way = extract.addWay(nodes, road.tags);
      return road.tags.oneway === 'yes'
        ? [{way, nodes}]
        : [
            {way, nodes},
            {way, nodes: nodes.toReversed()},
          ];
    }),
  );
  const listTraversals = (name: string) => traversals.filter(({way}) => way.tags?.name === name);
  for (const {from, to} of bannedTurns) {
    for (const approach of listTraversals(from)) {
      for (const exit of listTraversals(to).filter(candidate => isLeftTurn(approach, candidate))) {
        extract.addRelation(
          [
            toMember(approach.way, 'from'),
            toMember(exit.nodes[0], 'via'),
            toMember(exit.way, 'to'),
          ],
          {type: 'restriction', restriction: 'no_left_turn'},
        );
      }
    }
  }
}

function tagBarriers(roads: JoinedRoad[]): void {
  const mainRoads = roads.filter(
    ({tags}) => tags.highway === 'motorway' || tags.highway === 'trunk',
  );
  const nodes = mainRoads.flatMap(road => road.nodes);
  for (const {name, barrier, position} of readTable<'name' | 'barrier' | 'position'>('barriers')) {
    const node = findNearest(nodes, parsePosition(position));
    node.tags = {barrier, name};
    if (barrier === 'toll_booth') {
      for (const road of mainRoads.filter(candidate => candidate.nodes.includes(node))) {
        road.tags = {...road.tags, toll: 'yes'};
      }
    }
  }
}

function splitAtNodes(nodes: NodeElement[], splitNodes: Set<NodeElement>): NodeElement[][] {
  const parts: NodeElement[][] = [[]];
  for (const node of nodes) {
    parts[parts.length - 1].push(node);
    if (splitNodes.has(node)) {
      parts.push([node]);
    }
  }
  return parts.filter(part => part.length > 1);
}

function isLeftTurn(approach: Traversal, exit: Traversal): boolean {
  const [previous, via] = approach.nodes.slice(-2);
  const [start, next] = exit.nodes;
  return (
    via === start &&
    getAngleDifferenceDeg(getBearingDeg(previous, via), getBearingDeg(via, next)) < 0
  );
}

import {RoadFlag} from '@infra/routing/road';

import type {OsmReader} from '../osm/OsmReader';
import type {OsmMember, OsmRelation, OsmTags} from '../osm/types';
import {NO_NODE} from './graphNodes';
import {getNodeEdges, type RoadGraph} from './roadGraph';

const RESTRICTION_PATTERN = /^(no|only)_(left_turn|right_turn|u_turn|straight_on|entry|exit)$/;

/** Consecutive edges. */
export type EdgePath = number[];

function getRestrictionKind(tags: OsmTags): string | undefined {
  if (/\b(motorcar|motor_vehicle)\b/.test(tags.except ?? '')) {
    return undefined;
  }
  const value =
    tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction;
  return RESTRICTION_PATTERN.exec(value ?? '')?.[1];
}

function getWayIds(members: OsmMember[], role: string): number[] {
  return members
    .filter(member => member.type === 'way' && member.role === role)
    .map(({ref}) => ref);
}

function getExits(graph: RoadGraph, edge: number): number[] {
  return getNodeEdges(graph, graph.heads[edge]).filter(exit => graph.flags[exit] & RoadFlag.Car);
}

/** Returns the edges of the `from` ways that end at the via node or, lacking one, at a way's end. */
function findFromEdges(reader: OsmReader, graph: RoadGraph, members: OsmMember[]): number[] {
  const viaMember = members.find(({type, role}) => type === 'node' && role === 'via');
  return reader.getMemberWays(members.filter(({role}) => role === 'from')).flatMap(way => {
    const osmIndexes = viaMember
      ? [reader.getNode(viaMember.ref)?.nodeIndex]
      : [way.nodeIndexes[0], way.nodeIndexes.at(-1)];
    return osmIndexes
      .map(osmIndex => (osmIndex === undefined ? NO_NODE : graph.nodeByOsmIndex[osmIndex]))
      .flatMap(node => (node === NO_NODE ? [] : getNodeEdges(graph, node)))
      .map(edge => graph.twins[edge])
      .filter(edge => graph.wayIds[edge] === way.id && graph.flags[edge] & RoadFlag.Car);
  });
}

/** Returns the continuations of `path` along all the `via` ways and onto a `to` way. */
function completePath(graph: RoadGraph, members: OsmMember[], path: EdgePath): EdgePath[] {
  const viaWayIds = getWayIds(members, 'via');
  const lastEdge = path[path.length - 1];
  const hasPassedVia = viaWayIds.every(id => path.some(edge => graph.wayIds[edge] === id));
  return getExits(graph, lastEdge).flatMap(exit => {
    const wayId = graph.wayIds[exit];
    const isUTurn = exit === graph.twins[lastEdge];
    if (hasPassedVia && getWayIds(members, 'to').includes(wayId)) {
      // From a way onto itself means a U-turn, also where the way goes on past the via node.
      return wayId !== graph.wayIds[lastEdge] || isUTurn ? [[...path, exit]] : [];
    }
    const isOnVia = viaWayIds.includes(wayId) && !isUTurn && !path.includes(exit);
    return isOnVia ? completePath(graph, members, [...path, exit]) : [];
  });
}

/** Returns every path that starts like `path` and then leaves it. */
function findDeviations(graph: RoadGraph, path: EdgePath): EdgePath[] {
  return path.slice(1).flatMap((nextEdge, index) =>
    getExits(graph, path[index])
      .filter(exit => exit !== nextEdge)
      .map(exit => [...path.slice(0, index + 1), exit]),
  );
}

function resolveRestriction(
  reader: OsmReader,
  graph: RoadGraph,
  relation: OsmRelation,
): EdgePath[] {
  const {tags, members} = relation;
  const kind = getRestrictionKind(tags);
  if (!kind) {
    return [];
  }
  const paths = findFromEdges(reader, graph, members).flatMap(edge =>
    completePath(graph, members, [edge]),
  );
  // More paths than members name means that a two-way member is not split at the via node.
  if (paths.length > getWayIds(members, 'from').length * getWayIds(members, 'to').length) {
    return [];
  }
  return kind === 'no' ? paths : paths.flatMap(path => findDeviations(graph, path));
}

/** Returns the paths that a car must not drive. An incomplete or ambiguous relation adds none. */
export function findForbiddenPaths(reader: OsmReader, graph: RoadGraph): EdgePath[] {
  return [...reader.iterateRelations(['type'])]
    .filter(({tags}) => tags.type === 'restriction' || tags.type === 'restriction:motorcar')
    .flatMap(relation => resolveRestriction(reader, graph, relation));
}

import type {Profile} from '@domain/Routing/profile';
import type {NodeKind} from '@infra/routing/road';
import {getOrCreate} from '@utils/collections';

import type {EdgePath} from './restrictions';
import {getNodeEdges, type RoadGraph} from './roadGraph';

/** The main network holds most edges, so one of a few evenly spaced seeds lies in it. */
const SEED_COUNT = 64;

/** Keeps the restricted flag only on edges that leave a public road, so that a path pays once. */
export function markRestrictedEntries(graph: RoadGraph, {accessFlag, restrictedFlag}: Profile) {
  const wayFlags = graph.flags.slice();
  for (let node = 0; node < graph.nodeCount; node++) {
    const edges = getNodeEdges(graph, node);
    const isPublic = edges.some(
      edge => (wayFlags[graph.twins[edge]] & (accessFlag | restrictedFlag)) === accessFlag,
    );
    for (const edge of isPublic ? [] : edges) {
      graph.flags[edge] &= ~restrictedFlag;
    }
  }
}

/** Marks the edges that `seed` leads to or, going backward, that lead to it. */
function floodEdges(
  {firstEdges, heads, twins, flags, nodeKinds}: RoadGraph,
  {accessFlag, nodeCosts}: Profile,
  forbiddenExits: Map<number, number[]>,
  seed: number,
  direction: 'forward' | 'backward',
): Uint8Array {
  const isForward = direction === 'forward';
  const isVisited = new Uint8Array(heads.length);
  const stack = [seed];
  isVisited[seed] = 1;
  for (let edge = stack.pop(); edge !== undefined; edge = stack.pop()) {
    const node = heads[isForward ? edge : twins[edge]];
    if (nodeCosts[nodeKinds[node] as NodeKind] === Infinity) {
      continue;
    }
    for (let exit = firstEdges[node]; exit < firstEdges[node + 1]; exit++) {
      const next = isForward ? exit : twins[exit];
      const isUsable = !isVisited[next] && flags[next] & accessFlag;
      if (
        isUsable &&
        !forbiddenExits.get(isForward ? edge : next)?.includes(isForward ? next : edge)
      ) {
        isVisited[next] = 1;
        stack.push(next);
      }
    }
  }
  return isVisited;
}

/** Sets the profile's connected and reachable flags. Via-way restrictions are not considered. */
export function markMainNetwork(graph: RoadGraph, profile: Profile, forbiddenPaths: EdgePath[]) {
  const forbiddenExits = new Map<number, number[]>();
  for (const [edge, exit] of forbiddenPaths.filter(path => path.length === 2)) {
    getOrCreate(forbiddenExits, edge, () => []).push(exit);
  }
  const usableEdges = graph.heads
    .map((_, edge) => edge)
    .filter(edge => graph.flags[edge] & profile.accessFlag);
  const seedSpacing = Math.ceil(usableEdges.length / SEED_COUNT);

  let main = {reachableEdges: new Uint32Array(), connectedEdges: new Uint32Array()};
  for (let index = 0; index < usableEdges.length; index += seedSpacing) {
    const seed = usableEdges[index];
    const isReachable = floodEdges(graph, profile, forbiddenExits, seed, 'forward');
    const reachableEdges = usableEdges.filter(edge => isReachable[edge]);
    const canReturn = floodEdges(graph, profile, forbiddenExits, seed, 'backward');
    const connectedEdges = reachableEdges.filter(edge => canReturn[edge]);
    main =
      connectedEdges.length > main.connectedEdges.length ? {reachableEdges, connectedEdges} : main;
    if (connectedEdges.length * 2 > usableEdges.length) {
      break;
    }
  }
  main.reachableEdges.forEach(edge => (graph.flags[edge] |= profile.reachableFlag));
  main.connectedEdges.forEach(edge => (graph.flags[edge] |= profile.connectedFlag));
}

import fc from 'fast-check';
import FlatQueue from 'flatqueue';

import {GraphReader} from '@domain/Routing/graph/GraphReader';
import {AVOID_COMBINATIONS, createProfile} from '@domain/Routing/profile';
import {createRoutingService} from '@domain/Routing/routingService';
import {createGreatCircleBound, createHierarchyBound} from '@domain/Routing/search/lowerBounds';
import {findPath} from '@domain/Routing/search/pathSearch';
import {snapToRoad} from '@domain/Routing/search/snapping';
import {hasFlag, RoadFlag} from '@infra/routing/road';
import {NODE_INDEX_BITS} from '@infra/routing/routingFormat';
import {runInSlices} from '@utils/computation';
import {getAngleDifferenceDeg, projectOntoSegment} from '@utils/geo';
import {getCumulativeDistancesM} from '@utils/polyline';

import {buildRoutingDatabase} from '../../support/testGraph';
import {createRandomNetwork, getNetworkPosition} from './randomNetwork';

const SEED = 1;
/** The nodes fill more than one page. */
const GRID_SIZE = 36;

const routingDatabase = buildRoutingDatabase(createRandomNetwork(SEED, GRID_SIZE));
const graph = new GraphReader(routingDatabase);
const coordinate = fc.noBias(fc.nat(GRID_SIZE * 100)).map(value => value / 100);
const position = fc.tuple(coordinate, coordinate).map(([x, y]) => getNetworkPosition(x, y));

function snapPin(pin, requiredFlag) {
  return runInSlices(snapToRoad(graph, {pin, requiredFlag, maxDistanceM: 5000, headingDeg: null}));
}

function listTurns(profile, edge, inheritedPaths) {
  const newPaths = graph.getGraphPage(edge.head >> NODE_INDEX_BITS).forbiddenPaths.get(edge.id);
  const paths = profile.mode === 'car' ? [...inheritedPaths, ...(newPaths ?? [])] : [];
  const exits = graph.getEdgeIds(edge.head).map(id => graph.getEdge(id));
  return exits
    .map(exit => {
      const angleDeg = getAngleDifferenceDeg(edge.endBearingDeg, exit.startBearingDeg);
      const junctionCost =
        exits.length > 2 ? profile.getTurnCost(edge.road, exit.road, angleDeg) : 0;
      return {
        exit,
        turnCost: exit.id === edge.twinId ? profile.getUTurnCost(exit.road) : junctionCost,
        paths: paths.filter(([id]) => id === exit.id).map(path => path.slice(1)),
      };
    })
    .filter(turn => hasFlag(turn.exit.road, profile.accessFlag))
    .filter(turn => turn.paths.every(path => path.length > 0));
}

/** Dijkstra's algorithm, with no heuristic and no pruning. Returns Infinity if there is no path. */
function findDijkstraCost(profile, source, target) {
  const queue = new FlatQueue();
  const settledStates = new Set();
  let bestCost = Infinity;

  function enterEdge(edge, startDm, startCost, paths) {
    const getCost = endDm => startCost + profile.getTravelCost(edge.road, endDm - startDm);
    const end = target.anchors.find(anchor => anchor.edge.id === edge.id);
    if (end && end.offsetDm >= startDm) {
      bestCost = Math.min(bestCost, getCost(end.offsetDm));
    }
    const cost = getCost(edge.lengthDm) + profile.nodeCosts[graph.getNodeKind(edge.head)];
    queue.push({edge, cost, paths}, cost);
  }

  source.anchors.forEach(({edge, offsetDm}) => enterEdge(edge, offsetDm, 0, []));
  while (queue.peekValue() < bestCost) {
    const {edge, cost, paths} = queue.pop();
    const state = profile.mode === 'car' ? `${edge.id} ${paths.join(' ')}` : edge.head;
    if (!settledStates.has(state)) {
      settledStates.add(state);
      for (const turn of listTurns(profile, edge, paths)) {
        enterEdge(turn.exit, 0, cost + turn.turnCost, turn.paths);
      }
    }
  }
  return bestCost;
}

async function findSearchCost(query) {
  const path = await runInSlices(findPath(graph, {...query, headingDeg: null}));
  return path?.cost ?? Infinity;
}

it.each([...AVOID_COMBINATIONS.map(avoid => ['car', avoid]), ['walk', []], ['walk', ['ferry']]])(
  'finds the cost of plain Dijkstra with every bound, by %s avoiding %j',
  (mode, avoid) => {
    const profile = createProfile(mode, avoid);

    return fc.assert(
      fc.asyncProperty(position, position, async (from, to) => {
        const source = await snapPin(from, profile.accessFlag);
        const target = await snapPin(to, profile.accessFlag);
        const bounds = [createGreatCircleBound(graph, profile, target)];
        if (mode === 'car') {
          bounds.push(await runInSlices(createHierarchyBound(graph, profile, target)));
        }
        const expectedCost = findDijkstraCost(profile, source, target);

        for (const getLowerBound of bounds) {
          expect(await findSearchCost({source, target, profile, getLowerBound})).toBe(expectedCost);
        }
      }),
      {seed: SEED, numRuns: 25, endOnFailure: true},
    );
  },
);

it('snaps to the point that a scan of every eligible edge finds', () => {
  const shapes = graph
    .findBlocks({west: -180, east: 180, south: -90, north: 90})
    .flatMap(({id}) => graph.getBlockNodes(id))
    .flatMap(node => graph.getEdgeIds(node))
    .map(id => graph.getEdge(id))
    .filter(({road}) => hasFlag(road, RoadFlag.Unpaved))
    .map(edge => graph.getEdgeShape(edge));

  return fc.assert(
    fc.asyncProperty(position, async pin => {
      const distancesM = shapes.map(
        ([start, end]) => projectOntoSegment(pin, start, end).distanceM,
      );

      expect((await snapPin(pin, RoadFlag.Unpaved)).distanceM).toBeCloseTo(
        Math.min(...distancesM),
        1,
      );
    }),
    {seed: SEED, numRuns: 50},
  );
});

it('gives each step the length of its part of the polyline', () => {
  const service = createRoutingService({routingDatabase});
  const request = fc.record({
    mode: fc.constantFrom('car', 'walk'),
    from: position,
    to: position,
    via: fc.array(position, {maxLength: 2}),
  });

  return fc.assert(
    fc.asyncProperty(request, async routeRequest => {
      const {polyline, steps} = await service.findRoute(routeRequest);
      const offsetsM = getCumulativeDistancesM(polyline);

      steps.forEach(({polylineIndex, distanceM}, index) => {
        const endIndex = steps[index + 1]?.polylineIndex ?? polyline.length - 1;
        expect(distanceM).toBeCloseTo(offsetsM[endIndex] - offsetsM[polylineIndex], -1);
      });
    }),
    {seed: SEED, numRuns: 30, endOnFailure: true},
  );
});

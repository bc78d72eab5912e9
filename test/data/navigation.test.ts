import {randomLcg} from 'd3-random';

import {createIndexedRoute} from '@domain/Navigation/indexedRoute';
import {isRenaming} from '@domain/Navigation/maneuvers';
import {CAPITAL_POSITION} from '@utils/geo';

import {getRandomPosition} from '../../tools/common/randomPosition';
import {replayGuidance} from '../../tools/common/replayGuidance';
import {simulateTrip} from '../../tools/common/simulateTrip';
import {openDataPack} from '../support/testData';

const TRIP_COUNT = 200;
const GPS_NOISE_M = 5;
const MAX_SPOKEN_ERROR_M = 50;
const FINAL_APPROACH_M = 50;
const LA_PLATA = {lat: -34.9205, lon: -57.9536};
const CITY_CENTERS = [
  CAPITAL_POSITION,
  LA_PLATA,
  {lat: -32.9568, lon: -60.6593},
  {lat: -31.4167, lon: -64.1833},
  {lat: -32.8895, lon: -68.8458},
];

/** A third are walks, a quarter have a stop, and some drives go on to La Plata. */
function createRequest(seed: number) {
  const random = randomLcg(seed / TRIP_COUNT);
  const mode = seed % 3 === 0 ? 'walk' : 'car';
  const center = CITY_CENTERS[seed % CITY_CENTERS.length];
  const getPosition = () => getRandomPosition(center, mode === 'walk' ? 1200 : 4000, random);
  return {
    mode,
    from: getPosition(),
    via: seed % 4 === 0 ? [getPosition()] : [],
    to: mode === 'car' && seed % 17 === 0 ? LA_PLATA : getPosition(),
  } as const;
}

async function replayTrip(routingService, seed: number) {
  const route = await routingService.findRoute(createRequest(seed));
  const {stepOffsetsM} = createIndexedRoute(route);
  // Some receivers report neither speed nor course.
  const missingFields = seed % 7 === 0 ? {speedMps: null, courseDeg: null} : {};
  const fixes = simulateTrip(route, {noiseM: GPS_NOISE_M, seed}).map(fix => ({
    ...fix,
    ...missingFields,
  }));
  const events = await replayGuidance(routingService, route, fixes);

  const announcements = events
    .flatMap(({fixIndex, announcements: items = []}) => items.map(item => ({...item, fixIndex})))
    .filter(({type}) => type === 'maneuver');
  // Arrival can be announced before a turn in the last metres of a leg.
  const isAtArrival = ({index}) =>
    stepOffsetsM[route.legs.find(leg => leg.lastStepIndex >= index).lastStepIndex] -
      stepOffsetsM[index] <
    FINAL_APPROACH_M;
  const spokenSteps = announcements.flatMap(({step, chainedSteps}) => [step, ...chainedSteps]);
  return {
    seed,
    states: events.flatMap(({state}) => state ?? []),
    silentStepIndexes: route.steps
      .filter(step => !isRenaming(route, step.index) && !isAtArrival(step))
      .filter(step => !spokenSteps.includes(step))
      .map(step => step.index),
    turns: announcements
      .filter(({step}) => step.departBearingDeg === undefined)
      .map(({step, distanceM, fixIndex}) => ({
        seed,
        stepIndex: step.index,
        spokenM: distanceM,
        actualM: stepOffsetsM[step.index] - fixes[fixIndex].offsetM,
      })),
  };
}

const trips = [];
const getTurns = () => trips.flatMap(trip => trip.turns);
const findSeeds = predicate => trips.filter(predicate).map(trip => trip.seed);

beforeAll(async () => {
  const {routingService} = openDataPack();
  for (let seed = 0; seed < TRIP_COUNT; seed++) {
    trips.push(await replayTrip(routingService, seed));
  }
});

describe(`${TRIP_COUNT} drives and walks with ${GPS_NOISE_M} m of GPS noise`, () => {
  it('all arrive', () => {
    expect(findSeeds(({states}) => states.at(-1) !== 'arrived')).toEqual([]);
  });

  it('never reroute', () => {
    expect(findSeeds(({states}) => states.includes('rerouting'))).toEqual([]);
  });

  it('announce every manoeuvre', () => {
    expect(findSeeds(({silentStepIndexes}) => silentStepIndexes.length > 0)).toEqual([]);
  });

  it('repeat no announcement', () => {
    const keys = getTurns().map(({seed, stepIndex, spokenM}) => `${seed} ${stepIndex} ${spokenM}`);

    expect(new Set(keys).size).toBe(keys.length);
  });

  it('make no announcement after its turn', () => {
    expect(getTurns().filter(({actualM}) => actualM < 0)).toEqual([]);
  });

  it('speak no false distance', () => {
    const isFalse = ({spokenM, actualM}) =>
      spokenM !== null && Math.abs(spokenM - actualM) > MAX_SPOKEN_ERROR_M;

    expect(getTurns().filter(isFalse)).toEqual([]);
  });
});

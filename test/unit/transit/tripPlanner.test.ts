import fc from 'fast-check';

import {getBranches} from '@domain/Transit/branches';
import {planTrip} from '@domain/Transit/tripPlanner';

import {buildTestNetwork} from './testCities';

function planBetween({index}, fromName, toName) {
  const getId = name => index.stations.find(station => station.name === name.toUpperCase()).id;
  return planTrip(index, getId(fromName), getId(toName));
}

const describeRides = ({trip}) =>
  trip.segments.map(({from, to, headsigns}) => `${from.name}-${to.name} towards ${headsigns}`);

const forkedLine = buildTestNetwork(['abcd', '  ef'], {1: 'abcd abef'});

it('takes 2 minutes a stop and 4 a transfer', () => {
  const network = buildTestNetwork(['abc', '  d'], {1: 'abc', 2: 'cd'});

  expect(planBetween(network, 'a', 'd').trip).toMatchObject({
    stopCount: 3,
    transferCount: 1,
    durationMinutes: 10,
  });
});

it('prefers fewer transfers to a faster trip', () => {
  const network = buildTestNetwork(['axg', 'b f', 'cde'], {1: 'abcdefg', 2: 'ax', 3: 'xg'});

  expect(planBetween(network, 'a', 'g').trip).toMatchObject({transferCount: 0, stopCount: 6});
});

it('doubles back to a station that only the other direction serves', () => {
  const network = buildTestNetwork(['abcd'], {1: 'acd dcba'});

  expect(describeRides(planBetween(network, 'a', 'b'))).toEqual(['A-C towards D', 'C-B towards A']);
});

it('changes trains between two branches of one line', () => {
  expect(describeRides(planBetween(forkedLine, 'c', 'e'))).toEqual([
    'C-B towards A',
    'B-E towards F',
  ]);
});

it('names every terminus whose trains make the ride', () => {
  expect(describeRides(planBetween(forkedLine, 'a', 'b'))).toEqual(['A-B towards D,F']);
});

it('pairs the two directions of each branch', () => {
  const {index} = forkedLine;

  expect(getBranches(index, index.lines[0])).toMatchObject([
    {name: 'A – D', routes: {length: 2}},
    {name: 'A – F', routes: {length: 2}},
  ]);
});

it('leaves the origin that branches share out of their short names', () => {
  const {index} = forkedLine;

  expect(getBranches(index, index.lines[0]).map(branch => branch.shortName)).toEqual(['D', 'F']);
});

it('reports the same station', () => {
  expect(planBetween(forkedLine, 'a', 'a')).toEqual({status: 'same_station'});
});

it('reports lines that do not connect', () => {
  const network = buildTestNetwork(['ab', 'cd'], {1: 'ab', 2: 'cd'});

  expect(planBetween(network, 'a', 'd')).toEqual({status: 'no_connection'});
});

const RIDE_COST = 1000;

/** Relaxes every possible ride once per station. */
function findLowestCost({lines, stations}, fromId, toId) {
  const costs = Object.fromEntries(stations.map(({id}) => [id, id === fromId ? 0 : Infinity]));
  const routes = lines.flatMap(line => line.routes);
  for (const {stationIds} of stations.flatMap(() => routes)) {
    stationIds.forEach((boardingId, start) =>
      stationIds.slice(start + 1).forEach((id, offset) => {
        costs[id] = Math.min(costs[id], costs[boardingId] + RIDE_COST + offset + 1);
      }),
    );
  }
  return costs[toId];
}

it('finds as few transfers and stops as an exhaustive search', () => {
  const sequence = fc.shuffledSubarray([...'bcdfgjklmnpq'], {minLength: 2, maxLength: 6});
  fc.assert(
    fc.property(fc.array(sequence, {minLength: 1, maxLength: 6}), sequences => {
      const {index} = buildTestNetwork(
        ['bcdf', 'gjkl', 'mnpq'],
        sequences.map(names => names.join('')),
      );
      const [from, ...destinations] = index.stations;
      for (const to of destinations) {
        const {trip} = planTrip(index, from.id, to.id);
        const cost = trip ? (trip.transferCount + 1) * RIDE_COST + trip.stopCount : Infinity;

        expect(cost).toBe(findLowestCost(index, from.id, to.id));
      }
    }),
    {seed: 8},
  );
});

import {selectFramedPlaces, selectPinnablePlaces} from '@domain/Place/selectMapPlaces';
import type {Place} from '@types';
import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

function createPlaces(distancesKm: number[]): Place[] {
  return distancesKm.map(distanceKm => ({
    ...offsetPosition(CAPITAL_POSITION, 270, distanceKm * 1000),
    name: `${distanceKm} km`,
    kind: 'poi',
    category: 'fuel',
  }));
}

it.each([
  ['omits a result that is far beyond the local ones', [0.1, 3, 200], 2],
  ['keeps results that are all similarly remote', [80, 120, 200], 3],
  ['keeps at most eight results', Array(12).fill(1), 8],
])('framing %s', (_, distancesKm, expectedCount) => {
  expect(selectFramedPlaces(createPlaces(distancesKm), CAPITAL_POSITION)).toHaveLength(
    expectedCount,
  );
});

it('pins only the results in the same area as the best one', () => {
  const places = createPlaces([1, 600, 8]);

  expect(selectPinnablePlaces(places)).toEqual([places[0], places[2]]);
});

it('pins nothing when the best result is alone in its area', () => {
  expect(selectPinnablePlaces(createPlaces([1, 600]))).toEqual([]);
});

import fc from 'fast-check';

import {getDistanceM} from '@utils/geo';

import {TestMap, toPosition} from './testMap';

describe('findNearbyPlaces', () => {
  // A spiral from a dense centre out to 900 km.
  const points = Array.from({length: 200}, (_, index) => {
    const radiusM = 100 * 1.047 ** index;
    return [radiusM * Math.cos(index), radiusM * Math.sin(index)];
  });
  const map = new TestMap().addNode([1, 1], {amenity: 'pharmacy', name: 'Central'});
  points.forEach((point, index) =>
    map.addNode(point, {amenity: 'fuel', name: `Surtidor ${index}`}),
  );
  const {findNearbyPlaces} = map.buildService();
  const request = {position: toPosition([0, 0]), categories: ['fuel'], limit: 5};

  it('finds the nearest place from any position', () => {
    const coordinate = fc.integer({min: -1_500_000, max: 1_500_000});

    fc.assert(
      fc.property(fc.tuple(coordinate, coordinate).map(toPosition), position => {
        const expectedM = Math.min(
          ...points.map(point => getDistanceM(position, toPosition(point))),
        );
        const [nearest] = findNearbyPlaces({...request, position});
        return Math.abs(getDistanceM(position, nearest) - expectedM) < 2;
      }),
      {seed: 1},
    );
  });

  it('continues a page where the previous one ended', () => {
    const names = findNearbyPlaces({...request, limit: 2, offset: 60}).map(({name}) => name);

    expect(names).toEqual(['Surtidor 60', 'Surtidor 61']);
  });

  it('stops at maxDistanceM', () => {
    expect(findNearbyPlaces({...request, maxDistanceM: 107})).toHaveLength(2);
  });

  it('answers from the other side of the world', () => {
    expect(findNearbyPlaces({...request, position: {lat: 90, lon: 180}})).toHaveLength(5);
  });
});

describe('reverseGeocode', () => {
  const {reverseGeocode} = new TestMap()
    .addNode([0, 300], {place: 'town', name: 'Tandil'})
    .addStreet('Mitre', [
      [0, 0],
      [100, 0],
    ])
    .addRange(
      'Mitre',
      [300, 400],
      [
        [0, 10],
        [100, 10],
      ],
    )
    .addRange(
      'Mitre',
      [301, 401],
      [
        [0, -10],
        [100, -10],
      ],
    )
    .addWay(
      [
        [5_000, 0],
        [60_000, 0],
      ],
      {highway: 'trunk', ref: 'RN226'},
    )
    .buildService();

  it.each([
    ['the house number on the even side', [48, 15], 'Mitre 348'],
    ['the house number on the odd side', [48, -15], 'Mitre 349'],
    ['the road where no address is mapped', [12_345, 80], 'Ruta Nacional 226'],
  ])('names %s', (_, point, expectedName) => {
    const position = toPosition(point);

    expect(reverseGeocode(position)).toMatchObject({
      name: expectedName,
      locality: 'Tandil',
      ...position,
    });
  });

  it('gives the coordinates and the nearest town far from any road', () => {
    expect(reverseGeocode(toPosition([0, 20_000]))).toMatchObject({
      category: 'coordinates',
      locality: 'Tandil',
    });
  });
});

describe('findNamedPlace', () => {
  const {findNamedPlace} = new TestMap()
    .addNode([0, 0], {railway: 'station', name: 'Plaza de Mayo'})
    .addNode([60, 0], {leisure: 'park', name: 'Plaza de Mayo'})
    .buildService();
  const request = {name: 'Plaza de Mayo', position: toPosition([0, 0]), maxDistanceM: 200};

  it('prefers the requested category to a nearer namesake', () => {
    expect(findNamedPlace({...request, category: 'park'}).category).toBe('park');
  });

  it('prefers a city to a nearer street when a town is requested', () => {
    const service = new TestMap()
      .addStreet('Mendoza', [
        [0, 0],
        [100, 0],
      ])
      .addNode([3_000, 0], {place: 'city', name: 'Mendoza'})
      .buildService();

    const place = service.findNamedPlace({
      ...request,
      name: 'Mendoza',
      category: 'town',
      maxDistanceM: 5_000,
    });

    expect(place.category).toBe('city');
  });

  it('returns null beyond maxDistanceM', () => {
    expect(findNamedPlace({...request, position: toPosition([900, 0])})).toBeNull();
  });
});

import {expectNear, TestMap} from './testMap';

const {searchFrom} = new TestMap()
  .addNode([0, 500], {place: 'town', name: 'Cañuelas'})
  .addNode([100_000, 500], {place: 'town', name: 'Monte'})
  .addWay(
    [
      [0, 0],
      [50_000, 0],
    ],
    {highway: 'trunk', ref: 'RN3'},
  )
  .addWay(
    [
      [50_000, 0],
      [100_000, 0],
    ],
    {highway: 'trunk', ref: 'RN 3', name: 'Ruta Nacional 3'},
  )
  .addWay(
    [
      [50_000, 0],
      [50_000, 30_000],
    ],
    {highway: 'primary', ref: 'RP34'},
  )
  .addStreet('Calle 3', [
    [0, 200],
    [300, 200],
  ])
  .addNode([80_000, 10], {highway: 'milestone', distance: '120'})
  .addNode([82_500, 10], {highway: 'milestone', distance: '122,5'})
  .buildService();

it.each(['RN 3', 'rn3', 'ruta 3', 'ruta nac. 3', 'route 3', 'autovía 3'])(
  'lists the road once for "%s"',
  query => {
    expect(searchFrom(query)).toMatchObject([{name: 'Ruta Nacional 3', category: 'road'}]);
  },
);

it('shows a road at its point nearest to the user', () => {
  expectNear(searchFrom('ruta 3', [90_000, 8_000])[0], [90_000, 0], 50);
});

it.each([
  ['ruta 3 km 120', [80_000, 10]],
  ['rn3 km 122,5', [82_500, 10]],
])('finds the kilometre post for "%s"', (query, expectedPoint) => {
  const [result] = searchFrom(query);

  expect(result.category).toBe('milestone');
  expectNear(result, expectedPoint);
});

it('gives the road, marked approximate, when the post is not mapped', () => {
  expect(searchFrom('ruta 3 km 900')[0]).toMatchObject({
    name: 'Ruta Nacional 3',
    isApproximate: true,
  });
});

it('finds the junction of two routes', () => {
  expectNear(searchFrom('ruta 3 y ruta 34')[0], [50_000, 0]);
});

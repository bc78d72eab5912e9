import {buildTestGraph, findTestRoute} from '../../support/testGraph';

const TRUNK = {highway: 'trunk', ref: 'RN40'};
const BORDER = {barrier: 'border_control'};
const FUEL = {amenity: 'fuel'};

/** Routes along a straight road whose nodes are 10 km apart, unless the map differs. */
function findRoute(map, request?) {
  const graph = buildTestGraph({nodeMap: 'a b c d e', rowHeightM: 10_000, ...map});
  return findTestRoute(graph, {from: 'a', to: 'e', ...request});
}

const approximateKm = distanceKm => expect.closeTo(distanceKm * 1000, -2);

describe('surface', () => {
  it('sums gravel and unmapped surface apart', async () => {
    const {facts} = await findRoute({
      ways: {
        ab: TRUNK,
        bc: {...TRUNK, surface: 'gravel'},
        cde: {highway: 'secondary', surface: undefined},
      },
    });

    expect(facts).toMatchObject({unpavedM: approximateKm(10), unmappedSurfaceM: approximateKm(20)});
  });

  it.each([
    ['asphalt', true],
    [undefined, false],
  ])('with surface %s, isFullyPaved is %s', async (surface, isFullyPaved) => {
    const {facts} = await findRoute({ways: {abc: TRUNK, cde: {...TRUNK, surface}}});

    expect(facts.isFullyPaved).toBe(isFullyPaved);
  });
});

describe('tolls', () => {
  const map = {
    ways: {ab: TRUNK, bcd: {...TRUNK, toll: 'yes'}, de: TRUNK},
    nodeTags: {c: {barrier: 'toll_booth'}},
  };

  it('reports a toll road and its booth as one toll, with the road', async () => {
    const {facts} = await findRoute(map);

    expect(facts.tolls).toMatchObject([
      {routeRef: 'RN 40', offsetM: approximateKm(10), distanceM: approximateKm(20)},
    ]);
  });

  it('reports none to a walker', async () => {
    expect((await findRoute(map, {mode: 'walk'})).facts.tolls).toEqual([]);
  });
});

describe('crossings', () => {
  it('reports a ferry of several ways once', async () => {
    const ferry = {route: 'ferry', motorcar: 'yes', name: 'Balsa'};

    const {facts} = await findRoute({ways: {ab: TRUNK, bc: ferry, cd: ferry, de: TRUNK}});

    expect(facts.ferries).toMatchObject([{streetName: 'Balsa', distanceM: approximateKm(20)}]);
  });

  it('reports the posts of both countries as one border', async () => {
    const {facts} = await findRoute({ways: {abcde: TRUNK}, nodeTags: {b: BORDER, c: BORDER}});

    expect(facts.borders).toMatchObject([{offsetM: approximateKm(10)}]);
  });

  it('adds the wait at a border to the duration', async () => {
    const domestic = await findRoute({ways: {abcde: TRUNK}});
    const international = await findRoute({ways: {abcde: TRUNK}, nodeTags: {b: BORDER}});

    expect(international.durationS - domestic.durationS).toBeCloseTo(30 * 60, 0);
  });
});

describe('the fuel gap', () => {
  it('is the longest stretch between stations', async () => {
    const {facts} = await findRoute({
      ways: {ae: TRUNK},
      nodeTags: {b: FUEL, d: FUEL},
      rowHeightM: 100_000,
    });

    expect(facts.fuelGap).toEqual({
      offsetM: expect.closeTo(100_000, -4),
      distanceM: expect.closeTo(200_000, -4),
    });
  });

  it('is the whole route when no station is mapped', async () => {
    const {facts, distanceM} = await findRoute({ways: {ae: TRUNK}, rowHeightM: 50_000});

    expect(facts.fuelGap).toEqual({offsetM: 0, distanceM});
  });

  it('is not reported up to 150 km', async () => {
    const {facts} = await findRoute({ways: {ae: TRUNK}, nodeTags: {c: FUEL}, rowHeightM: 70_000});

    expect(facts.fuelGap).toBeNull();
  });
});

it('lists where the mapped speed limit changes', async () => {
  const limited = {...TRUNK, maxspeed: '80'};

  const {speedLimits} = await findRoute({ways: {ab: limited, bc: limited, cde: TRUNK}});

  expect(speedLimits).toEqual([
    {polylineIndex: 0, limitKmh: 80},
    {polylineIndex: 2, limitKmh: null},
  ]);
});

import {tmpdir} from 'node:os';

import {TransitIndex} from '@infra/transit/TransitIndex';
import {getDistanceM} from '@utils/geo';

import {writeTransitFilesTask} from '../../../tools/pack/transit/buildTransit';
import {
  createNode,
  createRelation,
  createRoute,
  createStop,
  createTestOsm,
  createWay,
  deriveTestCities,
  deriveTopology,
} from './testCities';

const west = createStop('Oeste', -1000);
const center = createStop('Centro', 0);
const east = createStop('Este', 1000);

const createTrain = (ref, tags = {}) => createRoute(ref, [west, east], {route: 'train', ...tags});
const createStopArea = (name, members) =>
  createRelation({public_transport: 'stop_area', name}, members);

function getRouteNames(...elements) {
  const index = new TransitIndex(deriveTopology(...elements));
  return index.lines[0].routes.map(({stationIds}) =>
    stationIds.map(id => index.getStation(id).name).join(),
  );
}

describe('stops', () => {
  it('merges the stop positions of both directions into one station', () => {
    const {stations} = deriveTopology(
      createRoute('A', [west, center, east]),
      createRoute('A', [east, createStop('Centro', 200, 5), west]),
    );

    expect(stations).toHaveLength(3);
  });

  it.each(['Centro (B)', 'Estación Centro', 'Centro a Retiro', 'Centro - Andén 2'])(
    'names the stop "%s" Centro',
    name => {
      const [names] = getRouteNames(createRoute('A', [west, createStop(name, 0)]));

      expect(names).toBe('Oeste,Centro');
    },
  );

  it('names a nameless stop after its stop area', () => {
    const stop = createStop(null, 0);

    const [names] = getRouteNames(createRoute('A', [west, stop]), createStopArea('Centro', [stop]));

    expect(names).toBe('Oeste,Centro');
  });

  it('names a nameless stop after a nearby station that is a way', () => {
    const station = createWay([createNode(-50, 20), createNode(50, 20)], {
      railway: 'station',
      name: 'Moreno (C)',
    });

    const [names] = getRouteNames(createRoute('C', [west, createStop(null, 0)]), station);

    expect(names).toBe('Oeste,Moreno');
  });

  it('stops at a platform whose stop position is missing', () => {
    const platform = {...createWay([createNode(-50, 5), createNode(50, 5)]), role: 'platform'};

    const [names] = getRouteNames(
      createRoute('A', [west, platform, east]),
      createStopArea('Centro', [platform]),
    );

    expect(names).toBe('Oeste,Centro,Este');
  });

  it('ignores platforms that are listed after all the stops', () => {
    const platform = {...createNode(-1000, 5, {name: 'Oeste'}), role: 'platform'};

    expect(getRouteNames(createRoute('A', [west, east, platform]))[0]).toBe('Oeste,Este');
  });

  it('skips a member that is not in the extract', () => {
    const route = createRoute('A', [west, east]);
    route.members.push({type: 'node', ref: 1e9, role: 'stop'}, {type: 'way', ref: 1e9, role: ''});

    expect(getRouteNames(route)[0]).toBe('Oeste,Este');
  });

  it('orders the stops of an unordered version 1 relation', () => {
    const route = createRoute('A', [west, east, center], {'public_transport:version': '1'});

    expect(getRouteNames(route)[0]).toBe('Oeste,Centro,Este');
  });

  it('adds the return of a route that is mapped in one direction', () => {
    expect(getRouteNames(createRoute('A', [west, east]))).toEqual(['Oeste,Este', 'Este,Oeste']);
  });

  it('keeps a station that only one direction serves out of the other', () => {
    const routes = [createRoute('A', [west, center, east]), createRoute('A', [east, west])];

    expect(getRouteNames(...routes)).toEqual(['Oeste,Centro,Este', 'Este,Oeste']);
  });
});

describe('lines', () => {
  it.each([
    {service: 'long_distance'},
    {service: 'tourism'},
    {name: 'Tramway Histórico'},
    {state: 'proposed'},
    {disused: 'yes'},
    {route: 'railway'},
    {route: 'bus'},
  ])('leaves out a route tagged %j', tags => {
    expect(deriveTestCities(createTrain('X', tags))).toEqual([]);
  });

  it('leaves out an intercity train with no service tag', () => {
    const route = createRoute('X', [west, createStop('Lejos', 300_000)], {route: 'train'});

    expect(deriveTestCities(route)).toEqual([]);
  });

  it('leaves out a route with one station', () => {
    expect(deriveTestCities(createRoute('A', [center, createStop('Centro', 80)]))).toEqual([]);
  });

  it('joins a branch with its own ref to the line of the same name', () => {
    const {lines} = deriveTopology(
      createTrain('LGR9', {name: 'Línea Roca: Temperley → Haedo'}),
      createRelation({route_master: 'train', name: 'Línea Roca', ref: 'LR'}, [createTrain(null)]),
    );

    expect(lines).toMatchObject([{name: 'Línea Roca', ref: 'LR', altRefs: ['LGR9']}]);
  });

  it('uses the initials of a line that has no ref', () => {
    expect(deriveTopology(createTrain(null, {name: 'Tren del Valle'})).lines[0].ref).toBe('TV');
  });

  it('reads a colour name', () => {
    expect(deriveTopology(createTrain('X', {colour: 'red'})).lines[0].color).toBe('#FF0000');
  });

  it('tells apart lines with the same colour or none', () => {
    const colour = '#37bbed';

    const {lines} = deriveTopology(
      createTrain('X', {colour}),
      createTrain('Y', {colour}),
      createTrain('Z'),
    );

    expect(new Set(lines.map(line => line.color)).size).toBe(3);
  });

  it('counts a tram of the subway network as subway', () => {
    const {lines} = deriveTopology(
      createRoute('E', [west, center], {network: 'Subte'}),
      createRoute('P', [center, east], {route: 'tram', network: 'Subte'}),
    );

    expect(lines.map(line => line.mode)).toEqual(['subway', 'subway']);
  });

  it('names the way that a branch takes in its headsign', () => {
    const [line] = deriveTopology(createTrain('LR', {via: 'Quilmes'})).lines;

    expect(line.routes[0].headsign).toBe('Este (vía Quilmes)');
  });
});

describe('interchanges', () => {
  const lineA = createRoute('A', [west, center, east]);
  const createLineB = stop => createRoute('B', [stop, createStop('Norte', 0, 3000)]);

  it('joins the stations of a stop area group at any distance', () => {
    const stop = createStop('Plaza', 0, 500);
    const group = createRelation({public_transport: 'stop_area_group'}, [
      createStopArea('Centro', [center]),
      createStopArea('Plaza', [stop]),
    ]);

    expect(deriveTopology(lineA, createLineB(stop), group).interchanges).toEqual([
      ['a-centro', 'b-plaza'],
    ]);
  });

  it.each([
    ['Plaza', 200, 1],
    ['Plaza', 300, 0],
    ['Centro', 300, 1],
    ['Centro', 550, 0],
  ])('without a group, finds for Centro and %s at %i m: %i', (name, distanceM, expectedCount) => {
    const {interchanges} = deriveTopology(lineA, createLineB(createStop(name, 0, distanceM)));

    expect(interchanges).toHaveLength(expectedCount);
  });

  it('joins a station only to the nearer of two consecutive stations', () => {
    const {interchanges} = deriveTopology(
      createRoute('A', [createStop('Lima', -180), createStop('Piedras', 200)]),
      createLineB(center),
    );

    expect(interchanges).toEqual([['a-lima', 'b-centro']]);
  });
});

describe('tracks', () => {
  const bend = createNode(0, 400);

  it('follows ways that are out of order and reversed', () => {
    const ways = [createWay([east, bend]), createWay([west, bend])];

    const [{positions}] = deriveTopology(createRoute('A', [west, east, ...ways])).tracks;

    expect(positions.map(position => getDistanceM(position, bend) < 2)).toEqual([true]);
  });

  it('stores no shape for a track with a gap', () => {
    const ways = [createWay([west, bend]), createWay([center, east])];

    expect(deriveTopology(createRoute('A', [west, east, ...ways])).tracks).toEqual([]);
  });
});

describe('cities', () => {
  it('names a network after the capital rather than a larger department seat', () => {
    const [city] = deriveTestCities(
      createTrain('X'),
      createNode(0, 0, {
        place: 'city',
        name: 'Plottier',
        population: '300000',
        capital: 'yes',
        admin_level: '5',
      }),
      createNode(0, 900, {place: 'city', name: 'Neuquén', population: '100000', capital: '4'}),
    );

    expect(city).toMatchObject({id: 'neuquen', name: 'Neuquén'});
  });

  it('skips a city with nothing to draw, with a warning', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const group = createRelation({public_transport: 'stop_area_group'}, [
      createStopArea('Oeste', [west]),
      createStopArea('Este', [east]),
    ]);
    const osm = createTestOsm(createTrain('X'), group);

    const {transitCities} = writeTransitFilesTask.run({osm, outputDirectory: tmpdir()});

    expect(transitCities).toEqual([]);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('city "oeste"'));
  });

  it('separates networks that are far apart', () => {
    const farRoute = createRoute('A', [createStop('Uno', 90_000), createStop('Dos', 91_000)]);

    expect(deriveTestCities(createRoute('A', [west, east]), farRoute)).toHaveLength(2);
  });
});

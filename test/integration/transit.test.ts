import {readPackNetwork} from '@domain/Transit/readNetwork';

import {createSchematics} from '../../tools/pack/transit/schematic/createSchematics';
import {answerQuery} from '../../tools/query/answerQuery';
import {openSamplePack} from '../support/samplePack';
import {findLegibilityFaults} from '../support/schematicChecks';

const pack = openSamplePack();

/** A station is written as "name/line". */
function queryTrip(fromText, toText, cityId = 'buenos-aires') {
  const [from, to] = [fromText, toText].map(text => {
    const [name, line] = text.split('/');
    return {name, line};
  });
  return answerQuery(JSON.stringify({type: 'transit', cityId, from, to}), pack);
}

describe('the transit query', () => {
  it('changes between differently named stations of one interchange', async () => {
    const {trip} = await queryTrip('plaza italia/D', 'San Juan/C');

    expect(trip.segments).toMatchObject([
      {line: 'D', terminus: 'Catedral', to: '9 de Julio', stopCount: 8},
      {line: 'C', terminus: 'Constitución', from: 'Diagonal Norte', stopCount: 4},
    ]);
  });

  it('does not connect the two stations named Callao', async () => {
    const {trip} = await queryTrip('Callao/B', 'Callao/D');

    expect(trip).toMatchObject({transferCount: 1, stopCount: 4, durationMinutes: 12});
  });

  it('reaches Pasco only on a train towards Plaza de Mayo', async () => {
    const {trip} = await queryTrip('Lima/A', 'Pasco/A');

    expect(trip.segments.map(({terminus}) => terminus)).toEqual(['San Pedrito', 'Plaza de Mayo']);
  });

  it.each([
    ['same_station', ['Lima/A', 'lima/a']],
    ['same_interchange', ['Perú/A', 'Catedral/D']],
    ['unknown_station', ['Lima/B', 'Catedral/D']],
    ['unknown_city', ['Lima/A', 'Catedral/D', '../manifest']],
  ])('answers %s for %j', async (code, request) => {
    expect(await queryTrip(...request)).toMatchObject({error: {code}});
  });
});

describe('the Subte diagram', () => {
  const loadNetwork = () => readPackNetwork(pack, 'buenos-aires');
  const findNode = ({nodes}, stationId) => nodes.find(node => node.stationIds.includes(stationId));

  async function layOutWithNewStation(lineId, stopIndex, position) {
    const network = await loadNetwork();
    const line = network.lines.find(({id}) => id === lineId);
    const [route] = line.routes;
    line.routes = [{...route, stationIds: route.stationIds.toSpliced(stopIndex, 0, 'new')}];
    network.stations.push({
      id: 'new',
      name: 'Nueva Pompeya',
      lineIds: [lineId],
      seq: 0,
      ...position,
    });
    return createSchematics(network.id, network)[0];
  }

  it('is legible', async () => {
    expect(findLegibilityFaults((await loadNetwork()).schematics[0])).toEqual([]);
  });

  it('keeps the labels of the centre within the width of a phone', async () => {
    const {nodes} = (await loadNetwork()).schematics[0];

    const labels = nodes.filter(node => node.x > 0).map(node => node.label);

    expect(labels.filter(({x, width}) => x < 0 || x + width > 390)).toEqual([]);
  });

  it('extends a drawn line to a new terminus', async () => {
    const schematic = await layOutWithNewStation('h', 12, {lat: -34.651, lon: -58.416});

    expect(findNode(schematic, 'new').y).toBeGreaterThan(findNode(schematic, 'h-hospitales').y);
    expect(findLegibilityFaults(schematic)).toEqual([]);
  });

  it('puts a new intermediate station on the drawn line', async () => {
    const schematic = await layOutWithNewStation('c', 8, {lat: -34.625, lon: -58.3805});

    expect(findNode(schematic, 'new').x).toBe(findNode(schematic, 'c-san-juan').x);
    expect(findLegibilityFaults(schematic)).toEqual([]);
  });
});

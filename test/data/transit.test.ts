import {readPackNetwork} from '@domain/Transit/readNetwork';
import {searchStations} from '@domain/Transit/stations';
import {TransitIndex} from '@infra/transit/TransitIndex';

import {loadOsmDataTask} from '../../tools/pack/osm/loadOsmData';
import {OsmReader} from '../../tools/pack/osm/OsmReader';
import {openPbfFile} from '../../tools/pack/osm/pbfFile';
import {deriveCities} from '../../tools/pack/transit/deriveCities';
import {planNamedTrip} from '../../tools/query/handlers/handleTransitQuery';
import {findLegibilityFaults} from '../support/schematicChecks';
import {getDataPath, openDataPack, readDataTable} from '../support/testData';

const CITY_IDS = ['buenos-aires', 'cordoba', 'mendoza', 'neuquen', 'salta'];

const pack = openDataPack();
const rows = readDataTable('transit-trips.tsv');

class ReaderWithoutGroups extends OsmReader {
  *iterateRelations(keys) {
    yield* [...super.iterateRelations(keys)].filter(
      ({tags}) => tags.public_transport !== 'stop_area_group',
    );
  }
}

async function deriveTopologyWithoutGroups() {
  const files = [openPbfFile(getDataPath('argentina-composite.osm.pbf'))];
  const {osm} = await loadOsmDataTask.run({files, elements: []}, () => {});
  return deriveCities(new ReaderWithoutGroups(osm))[0].topology;
}

describe.each([
  ['in the pack', () => readPackNetwork(pack, 'buenos-aires')],
  ['without stop_area_group relations', deriveTopologyWithoutGroups],
])('Buenos Aires %s', (_, loadTopology) => {
  let index;

  beforeAll(async () => {
    index = new TransitIndex(await loadTopology());
  });

  it.each(rows)('plans $from ($from_line) to $to ($to_line)', row => {
    const trip = planNamedTrip(
      index,
      {name: row.from, line: row.from_line},
      {name: row.to, line: row.to_line},
    );

    expect(trip).toMatchObject({
      transferCount: Number(row.transfer_count),
      stopCount: Number(row.stop_count),
      durationMinutes: Number(row.minutes),
    });
  });
});

it('has the five cities', () => {
  expect(pack.manifest.transitCities.map(({id}) => id).sort()).toEqual(CITY_IDS);
});

describe.each(CITY_IDS)('%s', cityId => {
  it('has legible diagrams', async () => {
    const {schematics} = await readPackNetwork(pack, cityId);

    expect(schematics.flatMap(findLegibilityFaults)).toEqual([]);
  });

  it('draws every station once', async () => {
    const {schematics, stations} = await readPackNetwork(pack, cityId);

    const drawnIds = schematics.flatMap(({nodes}) => nodes.flatMap(node => node.stationIds));

    expect(drawnIds.sort()).toEqual(stations.map(({id}) => id).sort());
  });

  it('finds every station first among those of its line, by its name', async () => {
    const {stations} = await readPackNetwork(pack, cityId);

    const missedStations = stations.filter(station => {
      const candidates = stations.filter(({lineIds}) => lineIds.includes(station.lineIds[0]));
      return searchStations(candidates, station.name)[0] !== station;
    });

    expect(missedStations).toEqual([]);
  });
});

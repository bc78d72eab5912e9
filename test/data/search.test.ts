import {randomInt, randomLcg} from 'd3-random';

import {CAPITAL_POSITION, getDistanceM, offsetPosition} from '@utils/geo';
import {foldText} from '@utils/text';

import {loadOsmDataTask} from '../../tools/pack/osm/loadOsmData';
import {OsmReader} from '../../tools/pack/osm/OsmReader';
import {openPbfFile} from '../../tools/pack/osm/pbfFile';
import {isInsideRing} from '../../tools/pack/osm/polygons';
import {getDataPath, openDataPack, readDataTable} from '../support/testData';

const MAX_ERROR_M = 100;
const MAX_MISS_RATIO = 0.03;
const INTERSECTION_COUNT = 500;

const PROVINCIAL_CAPITALS =
  `Buenos Aires, La Plata, San Fernando del Valle de Catamarca, Resistencia,
  Rawson, Córdoba, Corrientes, Paraná, Formosa, San Salvador de Jujuy, Santa Rosa, La Rioja, Mendoza,
  Posadas, Neuquén, Viedma, Salta, San Juan, San Luis, Río Gallegos, Santa Fe, Santiago del Estero,
  Ushuaia, San Miguel de Tucumán`.split(/,\s+/);

const {searchService} = openDataPack();
let reader;

beforeAll(async () => {
  const file = await openPbfFile(getDataPath('argentina-composite.osm.pbf'));
  reader = new OsmReader((await loadOsmDataTask.run({files: [file], elements: []}, () => {})).osm);
});

/** A query is missed when its first result is near none of the expected positions. */
function expectFewMisses(cases) {
  const missedQueries = cases
    .filter(({query, biasPosition, expectedPositions}) => {
      const [first] = searchService.searchPlaces({query, biasPosition});
      return (
        !first || expectedPositions.every(position => getDistanceM(first, position) > MAX_ERROR_M)
      );
    })
    .map(({query}) => query);
  process.stdout.write(
    `Found ${cases.length - missedQueries.length} of ${cases.length}. Missed: ${missedQueries.join(
      '; ',
    )}\n`,
  );

  expect(missedQueries.length / cases.length).toBeLessThanOrEqual(MAX_MISS_RATIO);
}

/** "Avenida Presidente Julio Argentino Roca" is typed "roca", and "José de San Martín" "san martin". */
function shortenStreetName(name) {
  return /(\d+ de .*|((san|santa|la|las|los|el) )?\S+( (bis|[a-z]|i+|\d+))*)$/.exec(
    foldText(name).trim(),
  )[0];
}

/** Reads the corners from the extract rather than from the index under test. */
function collectIntersections() {
  const namesByNode = new Map();
  for (const {tags, nodeIndexes} of reader.iterateWays(['highway'])) {
    if (
      /^(residential|tertiary|secondary|primary)$/.test(tags.highway) &&
      tags.name &&
      !tags.name.startsWith('Ruta')
    ) {
      nodeIndexes.forEach(nodeIndex =>
        namesByNode.set(nodeIndex, new Set(namesByNode.get(nodeIndex)).add(tags.name)),
      );
    }
  }
  const intersectionsByNames = new Map();
  for (const [nodeIndex, nameSet] of namesByNode) {
    const names = [...nameSet].sort().slice(0, 2);
    const [first, second] = names.map(shortenStreetName);
    if (second && first !== second) {
      const positions = intersectionsByNames.get(String(names))?.positions ?? [];
      intersectionsByNames.set(String(names), {
        query: `${first} y ${second}`,
        positions: [...positions, reader.getPosition(nodeIndex)],
      });
    }
  }
  return [...intersectionsByNames.values()];
}

it('finds 97% of the registered addresses within 100 m, from the Obelisco', () => {
  expectFewMisses(
    readDataTable('addresses.tsv').map(({query, lat, lon}) => ({
      query,
      biasPosition: CAPITAL_POSITION,
      expectedPositions: [{lat: Number(lat), lon: Number(lon)}],
    })),
  );
});

it('finds 97% of seeded intersections by short names, from up to 3 km away', () => {
  const intersections = collectIntersections();
  const source = randomLcg(1);
  const drawInteger = limit => randomInt.source(source)(limit)();

  expectFewMisses(
    Array.from({length: INTERSECTION_COUNT}, () => {
      const {query, positions} = intersections[drawInteger(intersections.length)];
      return {
        query,
        biasPosition: offsetPosition(positions[0], drawInteger(360), drawInteger(3_000)),
        expectedPositions: positions,
      };
    }),
  );
});

it('finds 97% of seeded intersections of Buenos Aires by short names, from the Obelisco', () => {
  const [{polygons}] = reader.iterateAreas(
    ['admin_level'],
    ({name}) => name === 'Ciudad Autónoma de Buenos Aires',
  );
  const intersections = collectIntersections().filter(({positions}) =>
    polygons.some(([ring]) => isInsideRing(ring, positions[0])),
  );
  const drawIndex = randomInt.source(randomLcg(1))(intersections.length);

  expectFewMisses(
    Array.from({length: INTERSECTION_COUNT}, () => {
      const {query, positions} = intersections[drawIndex()];
      return {query, biasPosition: CAPITAL_POSITION, expectedPositions: positions};
    }),
  );
});

it.each(PROVINCIAL_CAPITALS)('puts the capital %s first for its name without accents', name => {
  const capital = [...reader.iterateNodes(['capital'])].find(({tags}) => tags.name === name);

  const [first] = searchService.searchPlaces({
    query: foldText(name),
    biasPosition: CAPITAL_POSITION,
  });

  expect(first).toMatchObject({
    name,
    kind: 'place',
    lat: expect.closeTo(capital.lat),
    lon: expect.closeTo(capital.lon),
  });
});

import fc from 'fast-check';

import {search as englishTexts} from '@i18n/en/search';
import {search as spanishTexts} from '@i18n/es/search';

import {TestMap, toPosition} from './testMap';

const createCityTags = (name, tags = {}) => ({place: 'city', name, population: '120000', ...tags});

const map = new TestMap()
  .addNode([50, 50], createCityTags('Buenos Aires', {capital: 'yes'}))
  .addNode([-980_000, 190_000], createCityTags('Mendoza', {capital: '4'}))
  .addNode([-530_000, 350_000], createCityTags('Córdoba', {capital: '4'}))
  .addNode([-620_000, 860_000], createCityTags('San Miguel de Tucumán', {capital: '4'}))
  .addBoundary('Tucumán', 4, [-620_000, 860_000], 70_000)
  .addNode([-900_000, -2_240_000], createCityTags('Ushuaia', {capital: '4'}))
  .addNode([-1_180_000, -720_000], createCityTags('San Carlos de Bariloche'))
  .addNode([-80_000, -1_900_000], {
    place: 'archipelago',
    name: 'Falkland Islands',
    'name:es': 'Islas Malvinas',
  })
  .addGrid(
    [0, 0],
    ['Mendoza', 'Avenida Córdoba', 'Tucumán'],
    ['Hipólito Yrigoyen', 'Bariloche', "O'Higgins"],
  )
  .addStreet('Gaona', [
    [0, 900],
    [100, 900],
  ])
  .addNode([30, 40], {amenity: 'fuel', name: 'YPF Full'})
  .addNode([1_000, 0], {amenity: 'fuel', name: 'Shell', 'fuel:cng': 'yes'})
  .addNode([4_000, 0], {amenity: 'fuel', name: 'YPF', brand: 'YPF', 'fuel:cng': 'yes'})
  .addNode([300, 300], {amenity: 'pharmacy', name: 'Doctor Ahorro'})
  .addNode([900, 300], {amenity: 'pharmacy', name: 'Farmacia'})
  .addNode([400, 300], {amenity: 'atm', operator: 'Banelco'})
  .addNode([10, 20], {amenity: 'restaurant', name: 'Viejo Molino Dorado'})
  .addNode([90_000, 0], {amenity: 'restaurant', name: 'Molino Rojo'})
  .addNode([700, 700], {amenity: 'fast_food', name: "McDonald's"})
  .addNode([360_000, 990_000], {waterway: 'waterfall', name: 'Cataratas del Iguazú'});
const {searchFrom, searchPlaces} = map.buildService();

const searchNames = query => searchFrom(query).map(({name}) => name);

describe('ranking', () => {
  it.each([
    ['Mendoza', 'Mendoza'],
    ['cordoba', 'Córdoba'],
    ['Bariloche', 'San Carlos de Bariloche'],
    ['Tucumán', 'San Miguel de Tucumán'],
  ])('puts the city first for "%s", above a nearby street of that name', (query, expectedName) => {
    const results = searchFrom(query);

    expect(results[0]).toMatchObject({name: expectedName, category: 'city'});
    expect(results).toContainEqual(expect.objectContaining({kind: 'address'}));
  });

  it('ranks a distant name that starts with the query above a near one that contains it', () => {
    expect(searchNames('molino')).toEqual(['Molino Rojo', 'Viejo Molino Dorado']);
  });

  it('finds the nearest of hundreds of streets of one name', () => {
    const country = new TestMap();
    for (let town = 0; town < 300; town++) {
      const x = town * 5_000;
      country.addNode([x, 50], {place: 'village', name: `Pueblo ${town}`}).addStreet(
        'Belgrano',
        [
          [x, 0],
          [x + 300, 0],
        ],
        {highway: town === 200 ? 'service' : 'residential'},
      );
    }

    expect(country.buildService().searchFrom('belg', [1_000_000, 0])[0].locality).toBe(
      'Pueblo 200',
    );
  });
});

describe('matching', () => {
  it.each([
    ['Bs As', 'Buenos Aires'],
    ['Usuaia', 'Ushuaia'],
    ['Irigoyen', 'Hipólito Yrigoyen'],
    ['mendzoa', 'Mendoza'],
    ['barilohe', 'San Carlos de Bariloche'],
    ['Falklands', 'Islas Malvinas'],
    ['o higgins', "O'Higgins"],
    ['mc donalds', "McDonald's"],
    ['Iguazu Falls', 'Cataratas del Iguazú'],
    ['dorado', 'Viejo Molino Dorado'],
    ['ga', 'Gaona'],
    ['CO\u0301RDOBA', 'Córdoba'],
  ])('finds "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('omits a name that only sounds alike when another begins with the query', () => {
    const service = new TestMap()
      .addGrid([0, 0], ['Callao', 'Calabria'], ['Mitre', 'Roca'])
      .buildService();

    expect(service.searchFrom('calla')).toMatchObject([{name: 'Callao'}]);
  });

  it('finds a bookmark by name, with its locality', () => {
    const bookmarks = [
      {id: '1', name: 'Hostel in Córdoba', note: '', ...toPosition([-530_100, 350_000])},
    ];

    expect(
      searchPlaces({query: 'cordoba', biasPosition: toPosition([0, 0]), bookmarks}),
    ).toContainEqual(
      expect.objectContaining({name: 'Hostel in Córdoba', kind: 'bookmark', locality: 'Córdoba'}),
    );
  });
});

describe('brands and categories', () => {
  it.each([
    ['YPF', ['YPF Full', 'YPF']],
    ['nafta', ['YPF Full', 'Shell', 'YPF']],
    ['gas stations near me', ['YPF Full', 'Shell', 'YPF']],
    ['GNC', ['Shell', 'YPF']],
    ['ypf gnc', ['YPF']],
    ['farmacia', ['Doctor Ahorro', 'Farmacia']],
    ['cajero', ['Banelco']],
    ['atm', ['Banelco']],
  ])('lists "%s" nearest first', (query, expectedNames) => {
    expect(searchNames(query)).toEqual(expectedNames);
  });
});

describe.each([englishTexts, spanishTexts])('the category shortcuts', ({shortcuts}) => {
  const town = new TestMap();
  Object.keys(shortcuts).forEach((category, index) =>
    town.addNode([index * 500, 0], {
      name: 'Uno',
      amenity: category,
      tourism: category,
      shop: category,
    }),
  );
  const service = town.buildService();

  it.each(Object.entries(shortcuts))(
    'find the category %s by the label "%s"',
    (category, label) => {
      expect(service.searchFrom(label)[0].category).toBe(category);
    },
  );
});

describe('coordinates and links', () => {
  it('returns the point that was typed', () => {
    expect(searchFrom('-34.6037, -58.3816')).toMatchObject([
      {category: 'coordinates', lat: -34.6037, lon: -58.3816, locality: 'Buenos Aires'},
    ]);
  });

  it.each(['34.6037, 58.3816', '-58.3816, -34.6037'])(
    'reads "%s" as a point in Argentina',
    query => {
      expect(searchFrom(query)).toMatchObject([{lat: -34.6037, lon: -58.3816}]);
    },
  );

  it('keeps the hemispheres that the text names', () => {
    expect(searchFrom('42.35 N, 71.05 W')).toMatchObject([{lat: 42.35, lon: -71.05}]);
  });

  it('keeps a point abroad that has no reading in Argentina', () => {
    expect(searchFrom('40.4168, -3.7038')).toMatchObject([{lat: 40.4168, lon: -3.7038}]);
  });

  it('searches for the text of a geo: link that has no position', () => {
    expect(searchNames('geo:0,0?q=San+Miguel+de+Tucum%C3%A1n')[0]).toBe('San Miguel de Tucumán');
  });
});

describe('arbitrary text', () => {
  it.each(['"', '*', 'NEAR(', '%', '🧉', 'constructor', 'zzzz', "'; DROP TABLE entries; --"])(
    'finds nothing for %s',
    query => {
      expect(searchFrom(query)).toEqual([]);
    },
  );

  it('finds nothing for 10,000 characters', () => {
    expect(searchFrom('xq'.repeat(5_000))).toEqual([]);
  });

  it('ignores search operators around a name', () => {
    expect(searchNames('"Mendoza"*')[0]).toBe('Mendoza');
  });

  it('returns valid positions for any mix of address words and characters', () => {
    const word = fc.constantFrom(
      ...'y e/ entre , 7 348 km ruta av de al mendoza caba ypf nafta n° geo: esq cerca'.split(' '),
    );
    const queries = fc
      .array(fc.oneof({arbitrary: word, weight: 6}, fc.string({unit: 'binary'})))
      .map(words => words.join(' '));

    fc.assert(
      fc.property(queries, query =>
        searchFrom(query).every(({lat, lon}) => Number.isFinite(lat + lon)),
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

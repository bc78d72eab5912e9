import {expectNear, TestMap} from './testMap';

const ROSARIO = [-200_000, 180_000];
const LA_PLATA = [40_000, -35_000];

const {searchFrom} = new TestMap()
  .addBoundary('Ciudad Autónoma de Buenos Aires', 4, [0, 0], 10_000)
  .addBoundary('Palermo', 9, [-5_000, 5_000], 1_000)
  .addNode([50, 50], {place: 'city', name: 'Buenos Aires', capital: 'yes'})
  .addGrid(
    [0, 0],
    ['Avenida Corrientes', 'Avenida Córdoba', 'Ortega y Gasset'],
    ['Avenida Callao', 'Hipólito Yrigoyen', 'Migueletes', 'San Martín'],
  )
  .addRange(
    'Avenida Corrientes',
    [300, 400],
    [
      [0, 10],
      [100, 10],
    ],
  )
  .addRange(
    'Avenida Corrientes',
    [301, 399],
    [
      [0, -10],
      [100, -10],
    ],
  )
  .addStreet('Avenida General Las Heras', [
    [0, 1_000],
    [300, 1_000],
  ])
  .addRange(
    'Av. Las Heras',
    [2_900, 3_000],
    [
      [0, 1_010],
      [100, 1_010],
    ],
  )
  .addStreet('Avenida 9 de Julio', [
    [1_000, 0],
    [1_000, 500],
  ])
  .addAddress('Avenida 9 de Julio', 1_000, [1_010, 100])
  .addAddress('Avenida 9 de Julio', 1_200, [1_010, 300])
  .addStreet('Humberto Primo', [
    [0, -1_000],
    [300, -1_000],
  ])
  .addRange(
    'Humberto Primo',
    [100, 300],
    [
      [0, -990],
      [100, -990],
      [100, -890],
    ],
  )
  .addAddress('Pasaje Oculto', 15, [3_000, 3_000])
  .addStreet('Rivadavia', [
    [2_000, 0],
    [2_100, 0],
    [2_600, 0],
    [2_700, 0],
  ])
  .addStreet('Herradura', [
    [2_100, 0],
    [2_100, 200],
    [2_600, 200],
    [2_600, 0],
  ])
  .addBoundary('Santa Fe', 4, ROSARIO, 50_000)
  .addNode([-199_950, 180_050], {place: 'city', name: 'Rosario'})
  .addGrid(ROSARIO, ['Córdoba', 'Salta'], ['Entre Ríos', 'Mitre', 'San Martín'])
  .addNode([40_050, -34_950], {place: 'city', name: 'La Plata'})
  .addGrid(LA_PLATA, ['Avenida 7', 'Calle 8'], ['Calle 45', 'Calle 46', 'Calle 50'])
  .buildService();

describe('house numbers', () => {
  it.each([
    'Corrientes 348',
    'av. corrientes al 348',
    'Corrientes N° 348 piso 2',
    'Corrientes 348, 3° B',
    '348 Corrientes Avenue',
    'Av. Corrientes 348, C1043AAQ CABA, Argentina',
    'corrintes 348',
  ])('interpolates "%s" to one point on the even side', query => {
    const results = searchFrom(query);

    expect(results).toMatchObject([{name: 'Avenida Corrientes 348', category: 'address'}]);
    expectNear(results[0], [48, 10]);
  });

  it('puts an odd number on the odd side', () => {
    expectNear(searchFrom('Corrientes 349')[0], [49, -10]);
  });

  it.each([
    'Av. Gral. Las Heras 2900',
    'las heras 2900',
    'las heras n2900',
    'LAS HERAS, GRAL. AV. 2900',
    'Juan Gregorio de Las Heras 2.900',
  ])('treats street types, titles, first names and word order as optional in "%s"', query => {
    expect(searchFrom(query)[0].name).toBe('Avenida General Las Heras 2900');
  });

  it.each([
    ['9 de Julio 1000', 'Avenida 9 de Julio 1000'],
    ['nueve de julio', 'Avenida 9 de Julio'],
    ['humberto 1° 100', 'Humberto Primo 100'],
  ])('reads a number in "%s" as part of the name', (query, expectedName) => {
    expect(searchFrom(query)[0].name).toBe(expectedName);
  });

  it('interpolates between two address points', () => {
    expectNear(searchFrom('9 de julio 1100')[0], [1_010, 200]);
  });

  it('follows the bend of an interpolation line', () => {
    expectNear(searchFrom('humberto primo 200')[0], [100, -990]);
  });

  it('finds an address whose street is not mapped', () => {
    expectNear(searchFrom('pasaje oculto 15')[0], [3_000, 3_000]);
  });

  it('gives the street, marked approximate, for a number that it does not have', () => {
    expect(searchFrom('Corrientes 99999')[0]).toMatchObject({
      name: 'Avenida Corrientes',
      isApproximate: true,
    });
  });
});

describe('intersections', () => {
  it.each([
    ['Corrientes y Callao', 'Avenida Corrientes y Avenida Callao', [0, 0]],
    ['callao esq. corrientes', 'Avenida Callao y Avenida Corrientes', [0, 0]],
    ['corrientes & cal', 'Avenida Corrientes y Avenida Callao', [0, 0]],
    ['córdoba e yrigoyen', 'Avenida Córdoba e Hipólito Yrigoyen', [100, 100]],
    ['Ortega y Gasset y Migueletes', 'Ortega y Gasset y Migueletes', [200, 200]],
  ])('finds "%s"', (query, expectedName, expectedPoint) => {
    const [result] = searchFrom(query);

    expect(result).toMatchObject({name: expectedName, category: 'intersection'});
    expectNear(result, expectedPoint);
  });

  it('gives two results for streets that cross twice', () => {
    expect(searchFrom('rivadavia y herradura').map(({category}) => category)).toEqual([
      'intersection',
      'intersection',
    ]);
  });

  it('gives one result for the two carriageways of an avenue', () => {
    const service = new TestMap()
      .addGrid([0, 0], ['Avenida Doble', 'Avenida Doble'], ['Lavalle', 'Tucumán'])
      .buildService();

    expect(service.searchFrom('doble y lavalle')).toHaveLength(1);
  });

  it('finds a corner that a square occupies', () => {
    const service = new TestMap()
      .addStreet('Avenida 7', [
        [-500, 0],
        [-120, 0],
      ])
      .addStreet('Avenida 7', [
        [120, 0],
        [500, 0],
      ])
      .addStreet('Avenida 60', [
        [0, -500],
        [0, -120],
      ])
      .addStreet('Avenida 60', [
        [0, 120],
        [0, 500],
      ])
      .buildService();

    expectNear(service.searchFrom('7 y 60', [400, 400])[0], [0, 0]);
  });

  it('finds a corner of numbered streets', () => {
    expect(searchFrom('7 y 50', LA_PLATA)[0].name).toBe('Avenida 7 y Calle 50');
  });

  it('finds a corner in a distant city when there is none nearby', () => {
    expect(searchFrom('salta y mitre')[0]).toMatchObject({
      category: 'intersection',
      locality: 'Rosario',
    });
  });

  it('keeps the first street listed until the second is typed', () => {
    expect(searchFrom('corrientes esq')[0].name).toBe('Avenida Corrientes');
  });

  it('gives the first street, marked approximate, when the streets do not meet', () => {
    expect(searchFrom('corrientes y herradura')[0]).toMatchObject({
      name: 'Avenida Corrientes',
      isApproximate: true,
    });
  });
});

describe('blocks', () => {
  it.each(['calle 7 e/ 45 y 46', '7 n° 776 entre 45 y 46'])(
    'puts "%s" in the middle of the block',
    query => {
      expectNear(searchFrom(query, LA_PLATA)[0], [40_050, -35_000]);
    },
  );

  it('tells the word "entre" from the street Entre Ríos', () => {
    expect(searchFrom('salta entre entre ríos y mitre', ROSARIO)[0].name).toBe(
      'Salta entre Entre Ríos y Mitre',
    );
  });
});

describe('a locality after the query', () => {
  it.each([
    'san martin y cordoba, rosario',
    'san martin y cordoba rosario',
    'san martin y cordoba, ros',
    'san martin y cordoba, santa fe',
    'san martin y cordoba, Rosario, Provincia de Santa Fe',
  ])('narrows "%s"', query => {
    expect(searchFrom(query)).toMatchObject([{category: 'intersection', locality: 'Rosario'}]);
  });

  it.each(['CABA', 'capital federal'])('accepts "%s" for the capital', alias => {
    expect(searchFrom(`san martin y cordoba ${alias}`, ROSARIO)[0].locality).toBe('Buenos Aires');
  });

  it.each(['Corrientes 348, Palermo', 'Corrientes 348, Narnia'])(
    'never empties the results of "%s"',
    query => {
      expect(searchFrom(query)[0].name).toBe('Avenida Corrientes 348');
    },
  );
});

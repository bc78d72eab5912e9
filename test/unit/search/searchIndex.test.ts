import {TestMap, toPosition} from './testMap';

const createLine = x => [
  [x, 0],
  [x + 400, 0],
];

describe('streets', () => {
  it('merges the ways of a street within a locality', () => {
    const {searchFrom} = new TestMap()
      .addNode([0, 100], {place: 'town', name: 'Haedo'})
      .addStreet('General Güemes', createLine(0))
      .addStreet('Gral. Guemes', createLine(400))
      .buildService();

    expect(searchFrom('guemes')).toHaveLength(1);
  });

  it('gives streets of one name in adjacent towns different localities', () => {
    const {searchFrom} = new TestMap()
      .addBoundary('Haedo', 8, [0, 0], 1_000)
      .addBoundary('Ramos Mejía', 8, [2_000, 0], 1_000)
      .addStreet('San Martín', createLine(600))
      .addStreet('San Martín', createLine(1_000))
      .buildService();

    expect(searchFrom('san martin').map(({locality}) => locality)).toEqual([
      'Haedo',
      'Ramos Mejía',
    ]);
  });

  it('attaches an address to the avenue beside it, not to a distant street of that name', () => {
    const {searchFrom} = new TestMap()
      .addBoundary('Haedo', 8, [0, 0], 9_000)
      .addStreet('San Martín', createLine(0))
      .addStreet('Avenida San Martín', createLine(5_000))
      .addNode([5_100, 10], {'addr:street': 'San Martín', 'addr:housenumber': '700'})
      .buildService();

    expect(searchFrom('san martin 700')[0].name).toBe('Avenida San Martín 700');
  });

  it('finds a street by its old name', () => {
    const {searchFrom} = new TestMap()
      .addStreet('Scalabrini Ortiz', createLine(0), {old_name: 'Canning'})
      .buildService();

    expect(searchFrom('canning')[0].name).toBe('Scalabrini Ortiz');
  });
});

describe('regions', () => {
  const cafeTags = {amenity: 'cafe', name: 'Tortoni'};

  it('names the neighbourhood, locality and province of a result', () => {
    const {searchFrom} = new TestMap()
      .addBoundary('Santa Fe', 4, [0, 0], 90_000)
      .addBoundary('Pichincha', 9, [0, 0], 500)
      .addNode([2_000, 0], {place: 'city', name: 'Rosario'})
      .addNode([0, 0], cafeTags)
      .buildService();

    expect(searchFrom('tortoni')[0]).toMatchObject({
      neighbourhood: 'Pichincha',
      locality: 'Rosario',
      province: 'Santa Fe',
    });
  });

  it('does not give a neighbourhood the outline of the town of the same name', () => {
    const {searchFrom} = new TestMap()
      .addBoundary('San Martín', 8, [0, 0], 9_000)
      .addNode([6_000, 0], {place: 'suburb', name: 'Barrio San Martín'})
      .addNode([0, 0], {place: 'town', name: 'San Martín'})
      .addNode([-6_000, 100], {place: 'suburb', name: 'Las Bóvedas'})
      .addNode([-6_000, 0], cafeTags)
      .buildService();

    expect(searchFrom('tortoni')[0].neighbourhood).toBe('Las Bóvedas');
  });

  it('never takes the locality from across a provincial border', () => {
    const {searchFrom} = new TestMap()
      .addBoundary('Río Negro', 4, [0, 0], 5_000)
      .addBoundary('Buenos Aires', 4, [10_000, 0], 5_000)
      .addNode([0, 0], {place: 'town', name: 'Viedma'})
      .addNode([5_200, 0], {place: 'town', name: 'Carmen de Patagones'})
      .addNode([4_900, 0], cafeTags)
      .buildService();

    expect(searchFrom('tortoni')[0].locality).toBe('Viedma');
  });

  it('gives the outskirts of a city to the city, not to a nearer hamlet', () => {
    const {searchFrom} = new TestMap()
      .addNode([0, 0], {place: 'city', name: 'Córdoba', population: '1.500.000'})
      .addNode([10_000, 0], {place: 'hamlet', name: 'El Chingolo'})
      .addNode([8_000, 0], cafeTags)
      .buildService();

    expect(searchFrom('tortoni')[0].locality).toBe('Córdoba');
  });

  it('takes the province from is_in:state where no boundary is mapped', () => {
    const {searchFrom} = new TestMap()
      .addNode([500, 0], {place: 'town', name: 'Cafayate', 'is_in:state': 'Salta'})
      .addNode([0, 0], cafeTags)
      .buildService();

    expect(searchFrom('tortoni')[0].province).toBe('Salta');
  });

  it('lists a town once when it has both a node and a boundary', () => {
    const {searchFrom} = new TestMap()
      .addBoundary('Haedo', 8, [0, 0], 1_000)
      .addNode([100, 0], {place: 'town', name: 'Haedo'})
      .buildService();

    expect(searchFrom('haedo')).toHaveLength(1);
  });
});

describe('POIs', () => {
  it('merges a node with its building, keeping the details of both', () => {
    const tags = {tourism: 'museum', name: 'Museo Evita'};
    const {searchFrom} = new TestMap()
      .addNode([5, 5], {
        ...tags,
        phone: '+54 11 5555-0100',
        'addr:street': 'Lafinur',
        'addr:housenumber': '2988',
      })
      .addSquare([0, 0], 20, {
        ...tags,
        opening_hours: 'Tu-Su 11:00-19:00',
        'contact:website': 'https://example.test',
      })
      .buildService();

    expect(searchFrom('evita')).toMatchObject([
      {
        address: 'Lafinur 2988',
        phone: '+54 11 5555-0100',
        openingHours: 'Tu-Su 11:00-19:00',
        website: 'https://example.test',
      },
    ]);
  });

  it('keeps two fuel stations of one brand that face each other', () => {
    const tags = {amenity: 'fuel', name: 'YPF'};
    const {searchFrom} = new TestMap().addNode([0, 0], tags).addNode([0, 80], tags).buildService();

    expect(searchFrom('ypf')).toHaveLength(2);
  });
});

describe('stations', () => {
  const line = {ref: 'B', name: 'B', color: '#EE1B2E', mode: 'subway'};
  const map = new TestMap()
    .addNode([40, 0], {railway: 'station', name: 'Callao (B)'})
    .addNode([500, 0], {railway: 'station', name: 'Clausurada'})
    .addStreet('Avenida Callao', createLine(0));
  map.transit = {
    lines: [{...line, wayIds: []}],
    stations: [
      {name: 'Callao', mode: 'subway', lineRefs: ['B'], color: line.color, ...toPosition([0, 0])},
    ],
  };
  const {searchFrom, findNearestStation} = map.buildService();

  it('lists a station once, with its line', () => {
    expect(searchFrom('estacion callao')).toMatchObject([
      {name: 'Callao', kind: 'station', lines: [line]},
    ]);
  });

  it('skips a station that no line serves when looking for the nearest', () => {
    expect(findNearestStation(toPosition([450, 0])).name).toBe('Callao');
  });

  it('finds no nearest station beyond walking distance', () => {
    expect(findNearestStation(toPosition([5_000, 0]))).toBeNull();
  });
});

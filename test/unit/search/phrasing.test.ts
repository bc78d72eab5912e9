import {TestMap, toPosition} from './testMap';

const {searchFrom} = new TestMap()
  .addNode([50, 50], {place: 'city', name: 'Buenos Aires'})
  .addGrid([3_000, 0], ['Avenida Corrientes', 'Lavalle'], ['Florida', 'Juan Bautista Justo'])
  .addAddress('Avenida Corrientes', 348, [3_040, 10])
  .addAddress('Juan Bautista Justo', 2500, [3_110, 50])
  .addNode([-3_000, 0], {historic: 'monument', name: 'Obelisco'})
  .addNode([10, 10], {amenity: 'pharmacy', name: 'Central'})
  .addNode([-3_050, 0], {amenity: 'pharmacy', name: 'Oeste'})
  .addNode([3_010, 20], {amenity: 'pharmacy', name: 'Este'})
  .addNode([3_045, 15], {tourism: 'hotel', name: 'Hotel Jousten'})
  .addNode([500, 500], {amenity: 'restaurant', name: 'Parrilla Peña'})
  .addNode([900, 900], {amenity: 'restaurant', name: 'La Mejor Pizza'})
  .addNode([20, 20], {amenity: 'restaurant', name: 'Pizza Uno'})
  .buildService();

const searchNames = (query: string) => searchFrom(query).map(({name}) => name);

describe('words around the subject', () => {
  it.each([
    ['farmacia de turno', 'Central'],
    ['donde hay una farmacia 24 horas', 'Central'],
    ['nearest pharmacy open now', 'Central'],
    ['mejor parrilla', 'Parrilla Peña'],
    ['cómo llegar al Obelisco', 'Obelisco'],
    ['esquina de Corrientes y Florida', 'Avenida Corrientes y Florida'],
  ])('are ignored in "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('are kept when a name has them', () => {
    expect(searchNames('la mejor pizza')[0]).toBe('La Mejor Pizza');
  });
});

describe('a search around another place', () => {
  it.each([
    ['farmacia cerca del obelisco', 'Oeste'],
    ['pharmacy near obelisco', 'Oeste'],
    ['farmacia en corrientes y florida', 'Este'],
  ])('starts from that place for "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('starts from the user while the place is still to be typed', () => {
    expect(searchNames('farmacia cerca del o')[0]).toBe('Central');
  });
});

describe('a name followed by its address', () => {
  it.each(['Hotel Jousten, Corrientes 348', 'Hotel Jousten Av. Corrientes 348'])(
    'gives both for "%s"',
    query => {
      expect(searchNames(query).sort()).toEqual(['Avenida Corrientes 348', 'Hotel Jousten']);
    },
  );

  it('gives the address when the name is not mapped', () => {
    expect(searchNames('Hotel Nuevo, Av. Corrientes 348, Buenos Aires')).toEqual([
      'Avenida Corrientes 348',
    ]);
  });
});

it.each([
  ['florida lavalle', 'Florida y Lavalle'],
  ['florida/lavalle', 'Florida y Lavalle'],
  ['florida street', 'Florida'],
  ['jb justo 2500', 'Juan Bautista Justo 2500'],
])('reads the street notation "%s"', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

describe('a Subte line', () => {
  const map = new TestMap().addNode([50, 50], {place: 'city', name: 'Buenos Aires'});
  const style = {mode: 'subway', color: '#D9262E'};
  map.transit = {
    lines: ['B', 'D'].map(ref => ({...style, ref, name: ref, wayIds: []})),
    stations: [
      {...style, name: 'Callao', lineRefs: ['B'], ...toPosition([900, 0])},
      {...style, name: 'Uruguay', lineRefs: ['B'], ...toPosition([400, 0])},
      {...style, name: 'Callao', lineRefs: ['D'], ...toPosition([900, 700])},
    ],
  };
  const service = map.buildService();

  it.each(['subte b', 'línea B', 'subte linea b'])('lists its stations for "%s"', query => {
    expect(service.searchFrom(query)).toMatchObject([{name: 'Uruguay'}, {name: 'Callao'}]);
  });

  it('chooses between stations of one name', () => {
    expect(service.searchFrom('callao linea d')).toMatchObject([{lines: [{ref: 'D'}]}]);
  });
});

import {searchStations} from '@domain/Transit/stations';

const STATIONS = [
  'Congreso de Tucumán',
  'Congreso - Raúl Alfonsín',
  'José María Moreno',
  'Moreno',
  'Agüero',
  '9 de Julio',
  '25 de Mayo',
  'Avenida de Mayo',
  'Núñez',
].map(name => ({name}));

const findNames = query => searchStations(STATIONS, query).map(({name}) => name);

it.each([
  ['AGUERO', 'Agüero'],
  ['nun', 'Núñez'],
  ['av. de mayo', 'Avenida de Mayo'],
  ['nueve de julio', '9 de Julio'],
  ['2', '25 de Mayo'],
  ['alfonsin', 'Congreso - Raúl Alfonsín'],
  ['congreso', 'Congreso - Raúl Alfonsín'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

it('ranks a name that starts with the query first', () => {
  expect(findNames('more')).toEqual(['Moreno', 'José María Moreno']);
});

it('finds nothing for punctuation, emoji or a very long text', () => {
  expect(['"*%(', '🚇', 'xq '.repeat(5000)].flatMap(findNames)).toEqual([]);
});

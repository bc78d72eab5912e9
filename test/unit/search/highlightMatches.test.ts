import fc from 'fast-check';

import {highlightMatches} from '@domain/Search/highlightMatches';

it.each([
  ['cordoba', 'Avenida [Córdoba]'],
  ['cord', 'Nueva [Córd]oba'],
  ['gral paz', 'Avenida [General] [Paz]'],
  ['nueve de j', '[9] [de] [J]ulio'],
  ['nafta', 'YPF Full'],
])('marks "%s" in %s', (query, expected) => {
  const spans = highlightMatches(expected.replace(/[[\]]/g, ''), query);

  expect(spans.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join('')).toBe(expected);
});

it('never changes the text of a name', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary'}),
      fc.string(),
      (name, query) =>
        highlightMatches(name, query)
          .map(({text}) => text)
          .join('') === name,
    ),
    {seed: 1},
  );
});

it('marks nothing when only a stop word matches', () => {
  expect(highlightMatches('Facultad de Medicina', 'subte d')).toEqual([
    {text: 'Facultad de Medicina', isMatch: false},
  ]);
});

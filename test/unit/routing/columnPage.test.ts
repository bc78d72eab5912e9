import fc from 'fast-check';

import {decodeColumnPage, encodeColumnPage} from '@infra/routing/columnPage';

it('decodes the columns that it encodes, whatever their widths', () => {
  const names = ['first', 'second', 'third'];
  const column = fc
    .constantFrom(0, 255, 256, 65_535, 65_536, 2 ** 32 - 1)
    .chain(max => fc.array(fc.integer({min: 0, max})));

  fc.assert(
    fc.property(fc.record({first: column, second: column, third: column}), columns => {
      const page = decodeColumnPage(names, encodeColumnPage(names, columns).buffer);

      expect(names.map(name => [...page[name]])).toEqual(names.map(name => columns[name]));
    }),
    {seed: 1},
  );
});

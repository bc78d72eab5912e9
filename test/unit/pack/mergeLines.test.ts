import fc from 'fast-check';

import {getConsecutivePairs} from '@utils/collections';

import {mergeLines} from '../../../tools/pack/tiles/mergeLines';

const [WEST, CENTER, EAST, NORTH] = [
  [-1, 0],
  [0, 0],
  [1, 0],
  [0, 1],
];

const gridPoints = fc.tuple(fc.nat(3), fc.nat(3));
const gridLines = fc.array(fc.array(gridPoints, {minLength: 2, maxLength: 4}));

it('goes straight through a junction', () => {
  const lines = [
    [WEST, CENTER],
    [CENTER, NORTH],
    [EAST, CENTER],
  ];

  expect(mergeLines(lines, false)).toEqual([
    [WEST, CENTER, EAST],
    [CENTER, NORTH],
  ]);
});

it('follows a corner where there is no other line', () => {
  expect(
    mergeLines(
      [
        [CENTER, NORTH],
        [WEST, CENTER],
      ],
      true,
    ),
  ).toEqual([[WEST, CENTER, NORTH]]);
});

it('keeps every segment exactly once', () => {
  const listUndirectedSegments = lines =>
    lines
      .flatMap(getConsecutivePairs)
      .map(segment => segment.sort())
      .sort();

  fc.assert(
    fc.property(gridLines, lines => {
      expect(listUndirectedSegments(mergeLines(lines, false))).toEqual(
        listUndirectedSegments(lines),
      );
    }),
    {seed: 1},
  );
});

it('keeps the direction of every one-way segment', () => {
  fc.assert(
    fc.property(gridLines, lines => {
      expect(mergeLines(lines, true).flatMap(getConsecutivePairs).sort()).toEqual(
        lines.flatMap(getConsecutivePairs).sort(),
      );
    }),
    {seed: 1},
  );
});

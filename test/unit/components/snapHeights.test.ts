import {getSnapHeights} from '../../../src/components/MapSheetLayout/snapHeights';

it('rests below its full height when the content is long', () => {
  expect(getSnapHeights({maxHeight: 700, headerHeight: 90, contentHeight: 900})).toEqual([
    90,
    expect.closeTo(490),
    700,
  ]);
});

it('rests at the height of short content', () => {
  const [, restingHeight] = getSnapHeights({maxHeight: 700, headerHeight: 90, contentHeight: 200});

  expect(restingHeight).toBe(290);
});

it.each([
  ['is not measured yet', 0],
  ['is taller than the screen', 500],
])('keeps the heights positive and ascending when the header %s', (_, headerHeight) => {
  const heights = getSnapHeights({maxHeight: 400, headerHeight, contentHeight: 0});

  expect(heights.every((height, index) => height > (heights[index - 1] ?? 0))).toBe(true);
});

import {getMaxFontScale, type TextVariant, typography} from '@theme/typography';

function getMaxFontSize(variant: TextVariant): number {
  return typography[variant].fontSize * getMaxFontScale(variant);
}

describe('the largest text size', () => {
  it('doubles body text', () => {
    expect(getMaxFontSize('body')).toBe(2 * typography.body.fontSize);
  });

  it.each<[TextVariant, TextVariant]>([
    ['metricLarge', 'metric'],
    ['metric', 'display'],
    ['display', 'title'],
    ['title', 'section'],
    ['section', 'body'],
  ])('keeps %s larger than %s', (largerVariant, smallerVariant) => {
    expect(getMaxFontSize(largerVariant)).toBeGreaterThan(getMaxFontSize(smallerVariant));
  });
});

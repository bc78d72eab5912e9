export const BOLD_FONT_FAMILY = 'Poppins-Bold';
export const ITALIC_FONT_FAMILY = 'Poppins-Italic';

export const typography = {
  metricLarge: {fontFamily: 'Poppins-SemiBold', fontSize: 52, lineHeight: 60, letterSpacing: -1},
  metric: {fontFamily: 'Poppins-SemiBold', fontSize: 36, lineHeight: 42, letterSpacing: -0.5},
  display: {fontFamily: 'Poppins-SemiBold', fontSize: 28, lineHeight: 36, letterSpacing: -0.5},
  title: {fontFamily: 'Poppins-SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
  section: {fontFamily: 'Poppins-SemiBold', fontSize: 17, lineHeight: 24},
  action: {fontFamily: 'Poppins-SemiBold', fontSize: 16, lineHeight: 24},
  itemTitle: {fontFamily: 'Poppins-Medium', fontSize: 15, lineHeight: 22},
  body: {fontFamily: 'Poppins-Regular', fontSize: 15, lineHeight: 23},
  label: {fontFamily: 'Poppins-Medium', fontSize: 13, lineHeight: 18},
  detail: {fontFamily: 'Poppins-Regular', fontSize: 13, lineHeight: 18},
  micro: {fontFamily: 'Poppins-Medium', fontSize: 11, lineHeight: 16},
};

export type TextVariant = keyof typeof typography;

export const TEXT_MAX_SCALE = 2;

/** Variants that are large already grow less, but always stay larger than the next variant. */
const LARGE_VARIANT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  metricLarge: 1.15,
  metric: 1.3,
  display: 1.4,
  title: 1.6,
};

export function getMaxFontScale(variant: TextVariant): number {
  return LARGE_VARIANT_MAX_SCALES[variant] ?? TEXT_MAX_SCALE;
}

/** Largest font scale for tab labels, badges and controls drawn over the map. */
export const COMPACT_TEXT_MAX_SCALE = 1.3;

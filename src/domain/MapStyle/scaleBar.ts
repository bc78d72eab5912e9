import type {Formatter} from '@i18n/formatter';

const ROUND_MULTIPLIERS = [5, 2, 1];

export interface ScaleBar {
  label: string;
  widthPx: number;
}

/** The longest bar within `maxWidthPx` whose length is 1, 2 or 5 times a power of ten. */
export function getScaleBar(
  metersPerPixel: number,
  maxWidthPx: number,
  {unitSystem, formatNumber}: Formatter,
): ScaleBar {
  const maxLengthM = metersPerPixel * maxWidthPx;
  const isLong = maxLengthM >= unitSystem.longUnitM;
  const unitM = isLong ? unitSystem.longUnitM : unitSystem.shortUnitM;
  const maxLength = maxLengthM / unitM;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * (ROUND_MULTIPLIERS.find(value => value * magnitude <= maxLength) ?? 1);
  return {
    label: `${formatNumber(length)} ${isLong ? unitSystem.longUnit : unitSystem.shortUnit}`,
    widthPx: Math.round((length * unitM) / metersPerPixel),
  };
}

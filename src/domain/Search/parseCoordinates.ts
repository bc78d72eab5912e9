import type {LatLon} from '@types';

const MAX_TEXT_LENGTH = 80;

const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?)`;
const ANGLE = String.raw`([+-]?)${NUMBER}(?:[° ]+${NUMBER}(?:[' ]+${NUMBER})?)?[°'" ]*`;
const SEPARATOR = String.raw`(?:\s*[,;/]\s*|\s+)`;
// Each pattern captures, for each axis: sign, degrees, minutes, seconds.
const POSITION_PATTERNS = [
  `${ANGLE}[NS]${SEPARATOR}?${ANGLE}[EWO]`,
  `[NS] ?${ANGLE}${SEPARATOR}?[EWO] ?${ANGLE}`,
  `${ANGLE}${SEPARATOR}${ANGLE}`,
].map(pattern => new RegExp(`^${pattern}$`));

function normalizeNotation(text: string): string {
  const normalized = text
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  return normalized.includes('.') ? normalized : normalized.replace(/(\d+),(\d+)/g, '$1.$2');
}

function parseAngle(
  [sign, degrees, minutes = '0', seconds = '0']: string[],
  isNegated: boolean,
): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isValid = Number(minutes) < 60 && Number(seconds) < 60;
  return isValid ? (sign === '-' || isNegated ? -magnitude : magnitude) : NaN;
}

/** Reads latitude and longitude: decimal, with points or commas, or in degrees and minutes. */
export function parseCoordinates(text: string): LatLon | null {
  // Whole numbers with no sign or unit, as in "7 50", are a street and a house number.
  if (
    text.length > MAX_TEXT_LENGTH ||
    !/\d[.,]\d{2}.*\d[.,]\d{2}|[-−–°º˚].*[-−–°º˚]|[ns].*\d.*[ewo]/i.test(text)
  ) {
    return null;
  }
  const notation = normalizeNotation(text);
  const match = POSITION_PATTERNS.map(pattern => pattern.exec(notation)).find(Boolean);
  if (!match) {
    return null;
  }
  const lat = parseAngle(match.slice(1, 5), notation.includes('S'));
  const lon = parseAngle(match.slice(5, 9), /[WO]/.test(notation));
  return createPosition(lat, lon);
}

/** Returns null when a value is out of range or NaN. */
export function createPosition(lat: number, lon: number): LatLon | null {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}

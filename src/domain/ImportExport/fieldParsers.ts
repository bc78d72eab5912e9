import {decodeHTML} from 'entities';

import type {Activity, LatLon} from '@types';

const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-][\d:]+)?$/;
const HTML_TAG_PATTERN = /<\/?[a-z][a-z\d]*(\s[^<>]*)?\/?>/gi;
const HTML_LINE_BREAK_PATTERN = /<(br|p|div|li|tr|h\d)\b[^<>]*>/gi;
const HTML_CODE_PATTERN = /<(script|style)\b[^<>]*>[^<]*/gi;

const ACTIVITY_PATTERNS: [Activity, RegExp][] = [
  ['other', /motor/i],
  ['run', /run|jog/i],
  ['walk', /walk|hik|trek/i],
  ['cycle', /cycl|bik|ride/i],
];

/** Some programs write a decimal comma. */
function parseDegrees(text = ''): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

export function parsePosition(latText?: string, lonText?: string): LatLon | null {
  const lat = parseDegrees(latText);
  const lon = parseDegrees(lonText);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}

/** A time without a zone is UTC. Devices write 1970 or earlier when they do not know the time. */
export function parseTimestampMs(text: string): number | null {
  const match = ISO_TIME_PATTERN.exec(text.trim());
  if (match === null) {
    return null;
  }
  const timestampMs = Date.parse(match[1] ? match[0] : `${match[0]}Z`);
  return timestampMs > 0 ? timestampMs : null;
}

export function parseActivity(text: string): Activity {
  return ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

/** Reduces a KML description, which is often HTML, to the plain text of a note. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(HTML_CODE_PATTERN, '')
    .replace(HTML_LINE_BREAK_PATTERN, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(HTML_TAG_PATTERN, '');
  return decodeHTML(text)
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');
}

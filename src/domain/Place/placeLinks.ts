import type {Place} from '@types';
import {formatCoordinates} from '@utils/geo';

/** OpenStreetMap separates several values of one tag with ";". */
export function splitTagValues(text = ''): string[] {
  return [...new Set(text.split(';').map(value => value.trim()))].filter(Boolean);
}

/** Dials only the first number of "4342-4328 / 4329" or "4342-4328 int. 12". */
export function getPhoneUrl(phone: string): string {
  const [number = ''] = phone.match(/\+?[\d(][\d\s().-]*/) ?? [];
  return `tel:${number.replace(/[^+\d]/g, '')}`;
}

/** Map data is untrusted, so the result is always a web URL. */
export function getWebsiteUrl(website: string): string {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}

export function getWebsiteLabel(website: string): string {
  return website.replace(/^(https?:\/\/)?(www\.)?|\/$/gi, '');
}

/** Ends in a web link, because messaging apps do not make a geo: link tappable. */
export function getShareText(title: string, place: Place): string {
  const lat = place.lat.toFixed(5);
  const lon = place.lon.toFixed(5);
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
  const lines = new Set([title, place.address, place.locality, formatCoordinates(place), url]);
  return [...lines].filter(Boolean).join('\n');
}

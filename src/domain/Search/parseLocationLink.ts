import type {LatLon} from '@types';

import {createPosition} from './parseCoordinates';

export type LocationLink =
  | {type: 'position'; position: LatLon; label?: string}
  | {type: 'query'; query: string; biasPosition?: LatLon};

const MAX_LINK_LENGTH = 2_000;
const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

const GEO_PATH_PATTERN = new RegExp(`^geo:/{0,2}${DEGREES},(?: |%20)*${DEGREES}`, 'i');
/** Android's "lat,lon(label)". */
const LABELLED_POSITION_PATTERN = new RegExp(
  String.raw`^(?:loc:)?${DEGREES}, *${DEGREES} *(?:\((.*)\))?$`,
);

/** Where map sites put coordinates. A marker comes before the centre of the view. */
const MAP_LINK_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|destination|daddr|coordinate|pin)=(?:loc:)?${DEGREES},[+ ]*${DEGREES}`,
  `/(?:place|search)/${DEGREES},[+ ]*${DEGREES}`,
  `[?&]lat=${DEGREES}&(?:lon|lng)=${DEGREES}`,
  `(?:@|[?&](?:ll|center)=|=ll\\.)${DEGREES},${DEGREES}`,
  `#(?:map=)?[\\d.]+/${DEGREES}/${DEGREES}`,
].map(pattern => new RegExp(pattern));

function readPosition(match: RegExpExecArray | null | undefined): LatLon | null {
  return match ? createPosition(Number(match[1]), Number(match[2])) : null;
}

function readQuery(link: string): string | undefined {
  const parameters = new URLSearchParams(/\?([^#]*)/.exec(link)?.[1]);
  return (parameters.get('q') ?? parameters.get('query'))?.trim();
}

function parseGeoLink(link: string): LocationLink | null {
  const pathPosition = readPosition(GEO_PATH_PATTERN.exec(link));
  // "geo:0,0" is the convention for a link that has no position.
  const position = pathPosition?.lat || pathPosition?.lon ? pathPosition : undefined;
  const query = readQuery(link);
  if (!query) {
    return position ? {type: 'position', position} : null;
  }
  const match = LABELLED_POSITION_PATTERN.exec(query);
  const marker = readPosition(match);
  return marker
    ? {type: 'position', position: marker, label: match?.[3] || undefined}
    : {type: 'query', query, biasPosition: position};
}

function parseMapLink(link: string): LocationLink | null {
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const position = readPosition(
    MAP_LINK_PATTERNS.map(pattern => pattern.exec(decodedLink)).find(Boolean),
  );
  if (position) {
    return {type: 'position', position};
  }
  const query = readQuery(link);
  return query ? {type: 'query', query} : null;
}

/** Reads a `geo:` link or a map site's link, which may follow other text, as in a shared message. */
export function parseLocationLink(text: string): LocationLink | null {
  const [link, scheme] = /\b(geo|https?):.*/i.exec(text.slice(0, MAX_LINK_LENGTH)) ?? [];
  if (!link) {
    return null;
  }
  return scheme.toLowerCase() === 'geo' ? parseGeoLink(link) : parseMapLink(link);
}

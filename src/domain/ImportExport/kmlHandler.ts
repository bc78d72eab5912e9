import type {LatLon} from '@types';

import {convertHtmlToText, parsePosition, parseTimestampMs} from './fieldParsers';
import {addEntry, createEntry, type ParsedFile} from './parsedFile';
import type {ElementHandler} from './xmlReader';

/** Whitespace separates tuples, except beside a comma, where people type it too. */
const TUPLE_PATTERN = /[^\s,]+(?:\s*,\s*[^\s,]+){0,5}/g;

/** `values` are longitude, latitude and an optional altitude. More are ambiguous. */
function parseTuple(values: string[]): LatLon | null {
  return values.length > 3 ? null : parsePosition(values[1], values[0]);
}

/** Reads KML into `file`. A placemark gives a bookmark per point and one track for its lines. */
export function createKmlHandler(file: ParsedFile): ElementHandler {
  let entry = createEntry();
  // A gx:Track lists its times and its positions separately, paired by order.
  let trackTimestampsMs: (number | null)[] = [];
  let trackPositions: (LatLon | null)[] = [];

  function addLineString(coordinates: string): void {
    entry.line.startSegment();
    for (const match of coordinates.matchAll(TUPLE_PATTERN)) {
      entry.line.addPoint(parseTuple(match[0].split(',')), null);
    }
  }

  function addTimedTrack(): void {
    entry.line.startSegment();
    trackPositions.forEach((position, index) =>
      entry.line.addPoint(position, trackTimestampsMs[index] ?? null),
    );
    trackTimestampsMs = [];
    trackPositions = [];
  }

  function readField(path: string, text: string): void {
    switch (path) {
      case 'Placemark/name':
        entry.name = text;
        break;
      case 'Placemark/description':
        entry.note = convertHtmlToText(text);
        break;
      case 'Point/coordinates':
        entry.positions.push(parseTuple(text.split(',')));
        break;
      case 'LineString/coordinates':
        addLineString(text);
        break;
      case 'Track/when':
        trackTimestampsMs.push(parseTimestampMs(text));
        break;
      case 'Track/coord':
        trackPositions.push(parseTuple(text.trim().split(/\s+/)));
        break;
    }
  }

  return {
    openElement(name) {
      if (name === 'Placemark') {
        entry = createEntry();
      }
    },
    closeElement(name, parentName, text) {
      if (name === 'Placemark') {
        addEntry(file, entry);
      } else if (name === 'Track') {
        addTimedTrack();
      } else {
        readField(`${parentName}/${name}`, text);
      }
    },
  };
}

import type {LatLon} from '@types';

import {parseActivity, parsePosition, parseTimestampMs} from './fieldParsers';
import {addEntry, createEntry, type ParsedFile} from './parsedFile';
import type {ElementHandler} from './xmlReader';

const isEntryElement = (name?: string) => name === 'wpt' || name === 'trk' || name === 'rte';
const isPointElement = (name?: string) => name === 'trkpt' || name === 'rtept';

/** Reads GPX 1.0 and 1.1 into `file`. A route becomes a track. */
export function createGpxHandler(file: ParsedFile): ElementHandler {
  let entry = createEntry();
  let pointPosition: LatLon | null = null;
  let pointTimestampMs: number | null = null;

  function setEntryField(name: string, text: string): void {
    if (name === 'name') {
      entry.name = text;
    } else if (name === 'desc') {
      entry.note = text.trim() || entry.note;
    } else if (name === 'cmt') {
      entry.note ||= text;
    } else if (name === 'type') {
      entry.activity = parseActivity(text);
    }
  }

  return {
    openElement(name, getAttributes) {
      if (isPointElement(name)) {
        const {lat, lon} = getAttributes();
        pointPosition = parsePosition(lat, lon);
        pointTimestampMs = null;
      } else if (name === 'trkseg') {
        entry.line.startSegment();
      } else if (name === 'wpt') {
        const {lat, lon} = getAttributes();
        entry.positions.push(parsePosition(lat, lon));
      }
    },
    closeElement(name, parentName, text) {
      if (isPointElement(name)) {
        entry.line.addPoint(pointPosition, pointTimestampMs);
      } else if (name === 'time' && isPointElement(parentName)) {
        pointTimestampMs = parseTimestampMs(text);
      } else if (isEntryElement(parentName)) {
        setEntryField(name, text);
      } else if (isEntryElement(name)) {
        addEntry(file, entry);
        entry = createEntry();
      }
    },
  };
}

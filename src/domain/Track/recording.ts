import type {Activity, Fix, TrackPoint} from '@types';

import {EMPTY_FILTER, filterFix, type FixFilter, flushFilter} from './fixFilter';
import {POINTS_PER_CHUNK} from './pointChunk';
import {addPointToTotals, EMPTY_TOTALS, type TrackTotals} from './trackTotals';

/** The stored part of a recording, apart from its points. */
export interface RecordingHeader {
  id: string;
  activity: Activity;
  state: 'recording' | 'paused';
  stateChangedAtMs: number;
  /** The time spent in the recording state before `stateChangedAtMs`. */
  previousElapsedMs: number;
}

/** A track that is not finished. */
export interface Recording {
  header: RecordingHeader;
  /** These never change, so the cost of a fix does not depend on the length of the track. */
  closedChunks: TrackPoint[][];
  openChunk: TrackPoint[];
  totals: TrackTotals;
  filter: FixFilter;
}

export function createRecording(id: string, activity: Activity, nowMs: number): Recording {
  return {
    header: {id, activity, state: 'recording', stateChangedAtMs: nowMs, previousElapsedMs: 0},
    closedChunks: [],
    openChunk: [],
    totals: EMPTY_TOTALS,
    filter: EMPTY_FILTER,
  };
}

/** The time since the start, without pauses. */
export function getElapsedMs(header: RecordingHeader, nowMs: number): number {
  const runningMs = header.state === 'recording' ? Math.max(0, nowMs - header.stateChangedAtMs) : 0;
  return header.previousElapsedMs + runningMs;
}

export function getCurrentSpeedMps({filter}: Recording): number | null {
  return filter.sampler?.smoothedFix.speedMps ?? null;
}

export function getRecordingChunks({closedChunks, openChunk}: Recording): TrackPoint[][] {
  return [...closedChunks, openChunk];
}

function changeState(
  header: RecordingHeader,
  state: RecordingHeader['state'],
  nowMs: number,
): RecordingHeader {
  return {
    ...header,
    state,
    stateChangedAtMs: nowMs,
    previousElapsedMs: getElapsedMs(header, nowMs),
  };
}

function appendPoint(recording: Recording, point: TrackPoint): Recording {
  const totals = addPointToTotals(recording.totals, point);
  return recording.openChunk.length < POINTS_PER_CHUNK
    ? {...recording, totals, openChunk: [...recording.openChunk, point]}
    : {...recording, totals, closedChunks: getRecordingChunks(recording), openChunk: [point]};
}

/** Returns the next state and the points that it gained, which the caller must store. */
export function appendTrackFix(
  recording: Recording,
  fix: Fix,
): {recording: Recording; addedPoints: TrackPoint[]} {
  if (recording.header.state === 'paused') {
    return {recording, addedPoints: []};
  }
  const {filter, points} = filterFix(recording.filter, fix);
  return {recording: points.reduce(appendPoint, {...recording, filter}), addedPoints: points};
}

/** Ends the current segment. */
export function pauseRecording(recording: Recording, nowMs: number): Recording {
  return flushFilter(recording.filter).reduce(appendPoint, {
    ...recording,
    header: changeState(recording.header, 'paused', nowMs),
    filter: EMPTY_FILTER,
  });
}

export function resumeRecording(recording: Recording, nowMs: number): Recording {
  return {...recording, header: changeState(recording.header, 'recording', nowMs)};
}

/** Rebuilds an interrupted recording, paused at the time of its last point. */
export function restoreRecording(header: RecordingHeader, chunks: TrackPoint[][]): Recording {
  const totals = chunks.flat().reduce(addPointToTotals, EMPTY_TOTALS);
  return {
    header: changeState(header, 'paused', totals.lastPoint?.timestampMs ?? header.stateChangedAtMs),
    closedChunks: chunks.slice(0, -1),
    openChunk: chunks.at(-1) ?? [],
    totals,
    filter: EMPTY_FILTER,
  };
}

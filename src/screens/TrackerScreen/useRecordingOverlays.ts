import {useMemo} from 'react';

import type {Overlay} from '@domain/MapStyle/overlays/overlay';
import {createTrackMarkerOverlay, createTrackOverlay} from '@domain/MapStyle/overlays/pathOverlays';
import {createLineDecimator, MAX_MAP_POINT_COUNT} from '@domain/Track/lineDecimator';
import {getRecordingChunks, type Recording} from '@domain/Track/recording';
import {computeSplits, getSplitPositions} from '@domain/Track/splits';
import {useContainer} from '@hooks/useContainer';
import {useFormatter} from '@hooks/useFormatter';
import type {LatLon, TrackPoint} from '@types';

function collectSegments(points: TrackPoint[]): LatLon[][] {
  const line = createLineDecimator(MAX_MAP_POINT_COUNT);
  points.forEach(line.addPoint);
  return line.getSegments();
}

/** The open chunk, joined to the closed ones and extended to the latest fix. */
function collectNewestSegments({closedChunks, openChunk, filter}: Recording): LatLon[][] {
  const segments = collectSegments([...(closedChunks.at(-1)?.slice(-1) ?? []), ...openChunk]);
  if (filter.sampler?.hasMoved) {
    segments.at(-1)?.push(filter.sampler.lastFix);
  }
  return segments;
}

/** A fix rebuilds only the newest part of the line. */
export function useRecordingOverlays(recording: Recording | null): Overlay[] {
  const {recordingStore} = useContainer();
  const {longUnitM} = useFormatter().unitSystem;
  const closedChunks = recording?.closedChunks;
  const start = closedChunks?.[0]?.[0] ?? recording?.openChunk[0];
  const splitCount = Math.floor((recording?.totals.distanceM ?? 0) / longUnitM);

  const olderLine = useMemo(
    () => createTrackOverlay(collectSegments(closedChunks?.flat() ?? []), 'olderTrack'),
    [closedChunks],
  );
  const newestLine = useMemo(
    () => createTrackOverlay(recording ? collectNewestSegments(recording) : []),
    [recording],
  );
  // The points come from the store, so that this runs once per split and not once per fix.
  const markers = useMemo(() => {
    const current = recordingStore.getState().recording;
    const splits = computeSplits(current ? getRecordingChunks(current).flat() : [], longUnitM);
    return createTrackMarkerOverlay({
      start,
      splits: getSplitPositions(splits).slice(0, splitCount),
    });
  }, [longUnitM, recordingStore, splitCount, start]);

  return [olderLine, newestLine, markers];
}

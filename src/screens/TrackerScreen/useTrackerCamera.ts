import {useMemo, useState} from 'react';

import type {CameraTarget} from '@domain/MapStyle/camera';
import type {Recording} from '@domain/Track/recording';
import type {MapViewport} from '@services';
import type {Fix, LatLon} from '@types';
import {getBounds, getDistanceM} from '@utils/geo';

const DEFAULT_ZOOM = 15;
/** Following keeps the zoom that the user chose, down to this level. */
const MIN_FOLLOW_ZOOM = 11;
/** The overview of a larger track hides the nearby streets. */
const MAX_AUTO_OVERVIEW_SPAN_M = 4000;
/** A track has no pins or labels, so it needs less room than the default. */
const OVERVIEW_MARGINS = {top: 28, bottom: 12};
const MOVE_DURATION_MS = 400;

/** `auto` is `overview` while the track is small, and then `follow`. */
type CameraMode = 'auto' | 'overview' | 'follow' | 'free';

function getCorners(positions: LatLon[]): [LatLon, LatLon] {
  const {south, west, north, east} = getBounds(positions);
  return [
    {lat: south, lon: west},
    {lat: north, lon: east},
  ];
}

export function useTrackerCamera(recording: Recording | null, fix: Fix | null) {
  const [mode, setMode] = useState<CameraMode>('auto');
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const {closedChunks, openChunk} = recording ?? {};
  const center = fix ?? recording?.totals.lastPoint;

  const olderCorners = useMemo(() => {
    const points = closedChunks?.flat() ?? [];
    return points.length > 0 ? getCorners(points) : [];
  }, [closedChunks]);
  const corners = useMemo(
    () =>
      center && openChunk?.length ? getCorners([center, ...olderCorners, ...openChunk]) : null,
    [center, olderCorners, openChunk],
  );
  const isOverview =
    corners !== null &&
    (mode === 'overview' ||
      (mode === 'auto' && getDistanceM(...corners) <= MAX_AUTO_OVERVIEW_SPAN_M));
  const offersOverview = corners !== null && !isOverview && mode !== 'free';

  const camera = useMemo((): CameraTarget | undefined => {
    if (!center || mode === 'free') {
      return undefined;
    }
    return isOverview
      ? {
          bounds: getBounds(corners),
          maxZoom: DEFAULT_ZOOM,
          margins: OVERVIEW_MARGINS,
          durationMs: MOVE_DURATION_MS,
        }
      : {center, zoom, durationMs: MOVE_DURATION_MS};
  }, [center, corners, isOverview, mode, zoom]);

  function switchMode(): void {
    const recordingMode = offersOverview ? 'overview' : 'follow';
    setMode(corners ? recordingMode : 'auto');
  }

  function handleViewportIdle(viewport: MapViewport): void {
    if (mode === 'free') {
      setZoom(Math.max(MIN_FOLLOW_ZOOM, viewport.zoom));
    }
  }

  return {
    camera,
    hasPosition: Boolean(center),
    offersOverview,
    switchMode,
    onUserGesture: () => setMode('free'),
    onViewportIdle: handleViewportIdle,
  };
}

import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MapCanvas} from '@components';
import {MapCornerButton} from '@components/TrackMapLayout/MapCornerButton';
import {createLocationOverlay} from '@domain/MapStyle/overlays/positionOverlays';
import type {Recording} from '@domain/Track/recording';
import {useHeading} from '@hooks/useHeading';
import type {MapInsets} from '@services';
import {sizes} from '@theme/metrics';
import type {Fix} from '@types';

import {useRecordingOverlays} from './useRecordingOverlays';

const DEFAULT_ZOOM = 15;
/** Following keeps the zoom that the user chose, down to this level. */
const MIN_FOLLOW_ZOOM = 11;
const FOLLOW_DURATION_MS = 400;

interface TrackerMapProps {
  recording: Recording | null;
  fix: Fix | null;
  insets: MapInsets;
}

export function TrackerMap({recording, fix, insets}: TrackerMapProps) {
  const {t} = useTranslation();
  const {headingDeg} = useHeading(fix !== null && recording?.header.state !== 'paused');
  const recordingOverlays = useRecordingOverlays(recording);
  const [isFollowing, setIsFollowing] = useState(true);
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const center = fix ?? recording?.totals.lastPoint;

  const locationOverlay = useMemo(
    () => fix && createLocationOverlay(fix, headingDeg),
    [fix, headingDeg],
  );
  const camera = useMemo(
    () => (isFollowing && center ? {center, zoom, durationMs: FOLLOW_DURATION_MS} : undefined),
    [center, isFollowing, zoom],
  );

  return (
    <>
      <MapCanvas
        camera={camera}
        overlays={[...recordingOverlays, locationOverlay]}
        insets={{...insets, top: insets.top + sizes.mapButton}}
        onUserGesture={() => setIsFollowing(false)}
        onViewportIdle={viewport =>
          !isFollowing && setZoom(Math.max(MIN_FOLLOW_ZOOM, viewport.zoom))
        }
      />
      {center && (
        <MapCornerButton
          insets={insets}
          icon={isFollowing ? 'my-location' : 'location-searching'}
          label={t(isFollowing ? 'map.following' : 'map.locate')}
          onPress={() => setIsFollowing(true)}
        />
      )}
    </>
  );
}

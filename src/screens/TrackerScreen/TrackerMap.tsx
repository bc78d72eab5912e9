import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {MapCanvas, MapCornerButton} from '@components';
import {createLocationOverlay} from '@domain/MapStyle/overlays/positionOverlays';
import type {Recording} from '@domain/Track/recording';
import {useHeading} from '@hooks/useHeading';
import type {MapInsets} from '@services';
import {sizes} from '@theme/metrics';
import type {Fix} from '@types';

import {useRecordingOverlays} from './useRecordingOverlays';
import {useTrackerCamera} from './useTrackerCamera';

interface TrackerMapProps {
  recording: Recording | null;
  fix: Fix | null;
  insets: MapInsets;
}

export function TrackerMap({recording, fix, insets}: TrackerMapProps) {
  const {t} = useTranslation();
  const {headingDeg} = useHeading(fix !== null && recording?.header.state !== 'paused');
  const recordingOverlays = useRecordingOverlays(recording);
  const {camera, hasPosition, offersOverview, switchMode, ...mapCallbacks} = useTrackerCamera(
    recording,
    fix,
  );
  const locationOverlay = useMemo(
    () => fix && createLocationOverlay(fix, headingDeg),
    [fix, headingDeg],
  );

  return (
    <>
      <MapCanvas
        hasCornerButton
        camera={camera}
        overlays={[...recordingOverlays, locationOverlay]}
        insets={{...insets, top: insets.top + sizes.mapButton}}
        {...mapCallbacks}
      />
      {hasPosition && (
        <MapCornerButton
          insets={insets}
          icon={offersOverview ? 'route' : 'my-location'}
          label={t(offersOverview ? 'tracker.showWholeTrack' : 'map.locate')}
          onPress={switchMode}
        />
      )}
    </>
  );
}

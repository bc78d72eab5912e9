import {useMemo} from 'react';

import type {Overlay} from '@domain/MapStyle/overlays/overlay';
import {createLocationOverlay} from '@domain/MapStyle/overlays/positionOverlays';

import {useHeading} from './useHeading';
import {useLiveFix} from './useLocation';

/** The live location dot, or null without a fix. Call it in the component that renders the map. */
export function useLocationOverlay(): Overlay | null {
  const fix = useLiveFix();
  const hasFix = fix !== null;
  const {headingDeg} = useHeading(hasFix);
  const {lat = 0, lon = 0, accuracyM = 0} = fix ?? {};

  // A fix that differs only in its timestamp must not make the map render again.
  return useMemo(
    () => (hasFix ? createLocationOverlay({lat, lon, accuracyM}, headingDeg) : null),
    [hasFix, lat, lon, accuracyM, headingDeg],
  );
}

import {useMemo} from 'react';

import type {Overlay} from '@domain/MapStyle/overlays/overlay';
import {createLocationOverlay} from '@domain/MapStyle/overlays/positionOverlays';

import {useHeading} from './useHeading';
import {useLiveFix} from './useLocation';

/** The live location dot, or null without a fix. Call it in the component that renders the map. */
export function useLocationOverlay(): Overlay | null {
  const fix = useLiveFix();
  const {headingDeg} = useHeading(fix !== null);
  return useMemo(() => fix && createLocationOverlay(fix, headingDeg), [fix, headingDeg]);
}

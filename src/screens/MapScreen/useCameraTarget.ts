import {useMemo} from 'react';

import type {CameraTarget} from '@domain/MapStyle/camera';
import {getMoveDurationMs, isInCoverage} from '@domain/MapStyle/framing';
import {useSavedViewport} from '@domain/MapStyle/useCases/useSavedViewport';
import {useLiveFix, useLocationStatus} from '@hooks/useLocation';

import type {CameraMode, ViewportStore} from './useCameraControl';

/** The camera ignores smaller moves, so that GPS noise does not keep the map rendering. */
const FOLLOW_STEP_M = 5;

export function useCameraTarget(
  mode: CameraMode,
  viewportStore: ViewportStore,
): CameraTarget | undefined {
  const fix = useLiveFix(FOLLOW_STEP_M);
  const isGranted = useLocationStatus().status === 'granted';
  const savedViewport = useSavedViewport(viewportStore.getState);

  return useMemo(() => {
    if (mode.type !== 'follow') {
      return mode.type === 'target' ? mode.target : undefined;
    }
    if (fix && isInCoverage(fix)) {
      const durationMs = getMoveDurationMs(viewportStore.getState(), fix);
      return {center: fix, zoom: mode.zoom, bearingDeg: 0, durationMs};
    }
    // With no mobile signal, the first fix can take a minute.
    return mode.isLaunch && isGranted && savedViewport ? savedViewport : undefined;
  }, [mode, fix, isGranted, savedViewport, viewportStore]);
}

import {useMemo, useState} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {type CameraTarget, CAPITAL_VIEWPORT} from '@domain/MapStyle/camera';
import {clampToCoverage, getMoveDurationMs, isInCoverage} from '@domain/MapStyle/framing';
import type {MapViewport} from '@services';
import type {LatLon} from '@types';
import {getBounds} from '@utils/geo';

const FOLLOW_ZOOM = 15;
/** Following keeps the user's zoom from this level up. */
const MIN_KEPT_ZOOM = 12;

export type CameraMode =
  | {type: 'follow'; zoom: number; isLaunch?: boolean}
  | {type: 'target'; target: CameraTarget}
  | {type: 'free'};

/** It changes on every frame of a movement, so only the controls that show it subscribe. */
export type ViewportStore = StoreApi<MapViewport>;

export type CameraActions = ReturnType<typeof createCameraActions>;

const FREE_MODE: CameraMode = {type: 'free'};

function createCameraActions(
  viewportStore: ViewportStore,
  updateMode: (getMode: (mode: CameraMode) => CameraMode) => void,
) {
  const setTarget = (target: CameraTarget) => updateMode(() => ({type: 'target', target}));
  const getDurationMs = (center: LatLon) => getMoveDurationMs(viewportStore.getState(), center);

  return {
    getCenter: () => viewportStore.getState().center,
    showPosition({lat, lon}: LatLon, zoom?: number) {
      setTarget({center: {lat, lon}, zoom, durationMs: getDurationMs({lat, lon})});
    },
    fitPositions(positions: LatLon[]) {
      setTarget({bounds: getBounds(positions), durationMs: getDurationMs(positions[0])});
    },
    followUser() {
      const {zoom} = viewportStore.getState();
      updateMode(() => ({type: 'follow', zoom: zoom > MIN_KEPT_ZOOM ? zoom : FOLLOW_ZOOM}));
    },
    resetNorth() {
      const {center, bearingDeg, pitchDeg} = viewportStore.getState();
      if (bearingDeg !== 0 || pitchDeg !== 0) {
        setTarget({center, bearingDeg: 0, pitchDeg: 0, durationMs: getDurationMs(center)});
      }
    },
    releaseTarget: () => updateMode(mode => (mode.type === 'target' ? FREE_MODE : mode)),
    handleUserGesture: () => updateMode(() => FREE_MODE),
    handleViewportChange: (viewport: MapViewport) => viewportStore.setState(viewport),
    /** Brings the map back when the user has dragged the country out of view. */
    handleViewportIdle(viewport: MapViewport) {
      viewportStore.setState(viewport);
      if (!isInCoverage(viewport.center)) {
        const center = clampToCoverage(viewport.center);
        const target = {center, durationMs: getDurationMs(center)};
        updateMode(mode => (mode.type === 'free' ? {type: 'target', target} : mode));
      }
    },
  };
}

export function useCameraControl() {
  const [mode, setMode] = useState<CameraMode>({type: 'follow', zoom: FOLLOW_ZOOM, isLaunch: true});
  const [viewportStore] = useState(() => createStore(() => CAPITAL_VIEWPORT));
  const actions = useMemo(() => createCameraActions(viewportStore, setMode), [viewportStore]);
  return {mode, viewportStore, actions};
}

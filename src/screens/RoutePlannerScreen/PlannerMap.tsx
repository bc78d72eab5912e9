import {useMemo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {MapCanvas} from '@components';
import type {CameraTarget} from '@domain/MapStyle/camera';
import {createMarkerOverlay, type Marker} from '@domain/MapStyle/overlays/markerOverlay';
import {createPuckOverlay} from '@domain/MapStyle/overlays/positionOverlays';
import {createMidpointMarker, createRouteDrawing} from '@domain/Navigation/routeDrawing';
import {
  getPreviewCamera,
  getPreviewCameraOffsetM,
  getPreviewPose,
} from '@domain/Navigation/routePreview';
import {useFormatter} from '@hooks/useFormatter';
import {useIsCompactLayout} from '@hooks/useIsCompactLayout';
import {getPlaceTitle} from '@i18n/placeText';
import type {MapInsets} from '@services';
import {getBounds} from '@utils/geo';

import type {RoutePlanner} from './useRoutePlannerScreen';

const STEP_ZOOM = 16.5;
const CAMERA_DURATION_MS = 500;

/** A compact map has no room for the names, which the card above it shows anyway. */
const COMPACT_MARGINS = {top: 48, bottom: 8};

const subscribeToNothing = () => () => {};

function useMarkers(
  {waypoints, userPosition, indexedRoute, playback, selectedStep}: RoutePlanner,
  hasNames: boolean,
): Marker[] {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const isOverview = !playback && !selectedStep;

  return useMemo(() => {
    const markers = waypoints.flatMap((waypoint, index): Marker[] => {
      const isPlace = waypoint !== 'current_location';
      const position = isPlace ? waypoint : userPosition;
      const label = isPlace && hasNames ? getPlaceTitle(waypoint, t) : undefined;
      if (position === null) {
        return [];
      }
      if (index > 0 && index < waypoints.length - 1) {
        return [{kind: 'stop', number: index, position}];
      }
      return [{kind: index === 0 ? 'ring' : 'destination', position, label}];
    });
    if (indexedRoute && isOverview) {
      markers.push(
        createMidpointMarker(indexedRoute, formatDuration(indexedRoute.route.durationS)),
      );
    }
    return markers;
  }, [waypoints, userPosition, indexedRoute, isOverview, hasNames, t, formatDuration]);
}

export function PlannerMap({planner, insets}: {planner: RoutePlanner; insets: Partial<MapInsets>}) {
  const {indexedRoute, selectedStep, playback} = planner;
  const preview = useSyncExternalStore(playback?.subscribe ?? subscribeToNothing, () =>
    playback?.getState(),
  );
  const isCompact = useIsCompactLayout();
  const markers = useMarkers(planner, !isCompact);
  const drawing = useMemo(
    () => indexedRoute && createRouteDrawing(indexedRoute.route),
    [indexedRoute],
  );
  const markerOverlay = useMemo(
    () => createMarkerOverlay(markers, {bounds: drawing?.bounds}),
    [markers, drawing],
  );
  const stepOverlay = useMemo(
    () =>
      indexedRoute &&
      selectedStep &&
      selectedStep.maneuver !== 'arrive' &&
      drawing?.line.getManeuverOverlay(indexedRoute.stepOffsetsM[selectedStep.index]),
    [drawing, indexedRoute, selectedStep],
  );

  const isPlaying = preview?.isPlaying ?? false;
  const cameraOffsetM =
    indexedRoute && preview ? getPreviewCameraOffsetM(indexedRoute.lengthM, preview) : null;
  const camera = useMemo((): CameraTarget | undefined => {
    if (indexedRoute && cameraOffsetM !== null) {
      return getPreviewCamera(indexedRoute, cameraOffsetM, isPlaying);
    }
    if (selectedStep) {
      return {
        center: selectedStep.at,
        zoom: STEP_ZOOM,
        durationMs: CAMERA_DURATION_MS,
        easing: 'fly',
      };
    }
    const bounds = drawing?.bounds ?? getBounds(markers.map(({position}) => position));
    const margins = isCompact ? COMPACT_MARGINS : undefined;
    return markers.length > 0 ? {bounds, margins, durationMs: CAMERA_DURATION_MS} : undefined;
  }, [indexedRoute, cameraOffsetM, isPlaying, selectedStep, drawing, markers, isCompact]);

  function getPreviewOverlays() {
    if (!indexedRoute || !drawing || !preview) {
      return [];
    }
    const {position, bearingDeg} = getPreviewPose(indexedRoute, preview.offsetM);
    return [
      ...drawing.line.getDrivenOverlays(preview.offsetM),
      createPuckOverlay(position, bearingDeg),
    ];
  }

  return (
    <MapCanvas
      camera={camera}
      insets={insets}
      overlays={[
        drawing?.gapOverlay,
        drawing?.line.overlay,
        stepOverlay,
        markerOverlay,
        ...getPreviewOverlays(),
      ]}
    />
  );
}

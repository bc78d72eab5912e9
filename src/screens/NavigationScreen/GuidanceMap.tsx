import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {MapCanvas} from '@components';
import type {CameraTarget} from '@domain/MapStyle/camera';
import {createMarkerOverlay, type Marker} from '@domain/MapStyle/overlays/markerOverlay';
import {createPuckOverlay} from '@domain/MapStyle/overlays/positionOverlays';
import {getFollowCamera, getMidwayOffsetM, predictPose} from '@domain/Navigation/followCamera';
import {getRemainingBounds, locateOnRoute} from '@domain/Navigation/indexedRoute';
import {getNextManeuver} from '@domain/Navigation/maneuvers';
import type {Itinerary, NavSession} from '@domain/Navigation/navigationTypes';
import {isSessionActive} from '@domain/Navigation/navSession';
import {createRouteDrawing} from '@domain/Navigation/routeDrawing';
import {shortenRoadName} from '@domain/Navigation/shortenRoadName';
import {getPlaceTitle} from '@i18n/placeText';
import type {MapInsets} from '@services';
import type {Bounds, ColorScheme} from '@types';
import {getBounds} from '@utils/geo';

import type {CameraMode} from './useNavigationScreen';

/** Distance from the puck to the bottom of the free map area. */
const PUCK_CLEARANCE = 120;
/** Keeps the overview clear of the buttons at the right and the speed at the bottom. */
const OVERVIEW_MARGINS = {top: 52, right: 96, bottom: 112, left: 40};
/** The summary's pin has no label below it. */
const SUMMARY_MARGINS = {bottom: 16};
const CAMERA_DURATION_MS = 700;
const SUMMARY_ZOOM = 16;
const ROAD_LABEL_OFFSET_M = 35;

interface GuidanceMapProps {
  session: NavSession;
  itinerary: Itinerary;
  cameraMode: CameraMode;
  colorScheme: ColorScheme;
  insets: MapInsets;
  onUserGesture(): void;
}

function useGuidanceCamera(
  session: NavSession,
  cameraMode: CameraMode,
  overviewBounds: Bounds | undefined,
  {bottom}: MapInsets,
) {
  const {height} = useSafeAreaFrame();
  const overviewCamera = useMemo(
    () =>
      overviewBounds && {
        bounds: overviewBounds,
        margins: OVERVIEW_MARGINS,
        durationMs: CAMERA_DURATION_MS,
      },
    [overviewBounds],
  );

  return useMemo((): CameraTarget | undefined => {
    if (!isSessionActive(session)) {
      const {position} = predictPose(session, 0);
      const positions =
        session.state === 'arrived' ? [position, session.indexedRoute.route.to] : [position];
      return {
        bounds: getBounds(positions),
        margins: SUMMARY_MARGINS,
        maxZoom: SUMMARY_ZOOM,
        durationMs: CAMERA_DURATION_MS,
      };
    }
    const padding = {top: Math.max(0, height - bottom - 2 * PUCK_CLEARANCE)};
    return cameraMode === 'follow' ? {...getFollowCamera(session), padding} : overviewCamera;
  }, [session, cameraMode, overviewCamera, height, bottom]);
}

export function GuidanceMap({session, itinerary, cameraMode, ...mapProps}: GuidanceMapProps) {
  const {t} = useTranslation();
  const {indexedRoute, currentStep, remainingVia} = session;
  const isActive = isSessionActive(session);
  const isFollowing = isActive && cameraMode === 'follow';
  const nextStep = getNextManeuver(indexedRoute.route, currentStep);
  const nextTurn = session.state === 'guiding' && nextStep.maneuver !== 'arrive' ? nextStep : null;
  const isOverview = cameraMode === 'overview';
  const overviewBounds = useMemo(
    () => (isOverview ? getRemainingBounds(indexedRoute, currentStep) : undefined),
    [isOverview, indexedRoute, currentStep],
  );
  const camera = useGuidanceCamera(session, cameraMode, overviewBounds, mapProps.insets);
  const {position, bearingDeg} = predictPose(session, 0);

  const {line, gapOverlay} = useMemo(() => createRouteDrawing(indexedRoute.route), [indexedRoute]);
  const turnOverlays = useMemo(() => {
    if (nextTurn === null) {
      return [];
    }
    const offsetM = indexedRoute.stepOffsetsM[nextTurn.index];
    const label: Marker = {
      kind: 'bubble',
      position: locateOnRoute(indexedRoute, offsetM + ROAD_LABEL_OFFSET_M).position,
      label: nextTurn.streetName ? shortenRoadName(nextTurn.streetName) : nextTurn.routeRef,
    };
    return [line.getManeuverOverlay(offsetM), createMarkerOverlay([label], {id: 'nextRoad'})];
  }, [indexedRoute, line, nextTurn]);
  const markerOverlay = useMemo(() => {
    const {stops, destination} = itinerary;
    const firstStopNumber = stops.length - remainingVia.length + 1;
    const label = isActive ? getPlaceTitle(destination, t) : undefined;
    const markers: Marker[] = [
      ...remainingVia.map(
        (stop, index): Marker => ({kind: 'stop', number: firstStopNumber + index, position: stop}),
      ),
      {kind: 'destination', position: destination, label},
    ];
    return createMarkerOverlay(markers, {bounds: overviewBounds});
  }, [itinerary, remainingVia, isActive, overviewBounds, t]);

  return (
    <MapCanvas
      {...mapProps}
      camera={camera}
      isGuidance={isActive}
      hasCenterPuck={isFollowing}
      overlays={[
        gapOverlay,
        line.overlay,
        ...line.getDrivenOverlays(getMidwayOffsetM(session)),
        ...(isOverview ? [] : turnOverlays),
        markerOverlay,
        !isFollowing && session.state !== 'arrived' && createPuckOverlay(position, bearingDeg),
      ]}
    />
  );
}

import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useStartGuidance} from '@domain/Navigation/useCases/useStartGuidance';
import {getWaypointPosition, setWaypoint, type Waypoint} from '@domain/Navigation/waypoints';
import {useBackButton} from '@hooks/useBackButton';
import {useContainer} from '@hooks/useContainer';
import {useToast} from '@hooks/useToast';
import type {Place, Step, TravelMode} from '@types';
import {getDistanceM} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';
import {usePreviewPlayback} from './usePreviewPlayback';
import {getPlanFailure, useRoutePlan} from './useRoutePlan';

/** A chosen start within this distance counts as where the user is. */
const MAX_START_DISTANCE_M = 100;

export type PlannerTab = 'steps' | 'preview';
export type RoutePlanner = ReturnType<typeof useRoutePlannerScreen>;

export function useRoutePlannerScreen({
  navigation,
  route: {params},
}: StackScreenProps<'RoutePlanner'>) {
  const {t} = useTranslation();
  const {locationStore} = useContainer();
  const showToast = useToast();
  const [waypoints, setWaypoints] = useState<Waypoint[]>([
    'current_location',
    params.destination ?? 'current_location',
  ]);
  const [mode, setMode] = useState<TravelMode>('car');
  const [tab, setTab] = useState<PlannerTab>('steps');
  const [pressedStep, setPressedStep] = useState<Step | null>(null);
  const [distantOrigin, setDistantOrigin] = useState<{place: Place; distanceM: number} | null>(
    null,
  );
  const plan = useRoutePlan(waypoints, mode);
  const startGuidance = useStartGuidance();

  const route = plan.indexedRoute?.route;
  const playback = usePreviewPlayback(tab === 'preview' ? plan.indexedRoute : null);
  const selectedStep = route?.steps.find(step => step === pressedStep) ?? null;

  const {pickedWaypoint} = params;
  useEffect(() => {
    if (pickedWaypoint) {
      setWaypoints(current =>
        setWaypoint(current, pickedWaypoint.waypointIndex, pickedWaypoint.place),
      );
      navigation.setParams({pickedWaypoint: undefined});
    }
  }, [navigation, pickedWaypoint]);

  function selectTab(nextTab: PlannerTab): void {
    setTab(nextTab);
    setPressedStep(null);
  }

  const showWholeRoute = () => selectTab('steps');
  useBackButton(playback || selectedStep ? showWholeRoute : null);

  function pickWaypoint(waypointIndex: number): void {
    const waypoint = waypoints.at(waypointIndex) ?? 'current_location';
    const waypointPosition = getWaypointPosition(waypoint, plan.userPosition) ?? undefined;
    navigation.push('Search', {waypointIndex, waypointPosition});
  }

  function startNavigation(): void {
    const [origin] = waypoints;
    const {fix} = locationStore.getState();
    if (origin !== 'current_location' && fix && getDistanceM(fix, origin) > MAX_START_DISTANCE_M) {
      setDistantOrigin({place: origin, distanceM: getDistanceM(fix, origin)});
    } else if (route) {
      startGuidance.mutate(
        {route, waypoints},
        {
          onSuccess: () => navigation.replace('Navigation'),
          onError: error =>
            showToast({
              message: t(`planner.status.${getPlanFailure(error)}.title`),
              tone: 'danger',
            }),
        },
      );
    }
  }

  return {
    ...plan,
    waypoints,
    mode,
    tab,
    playback,
    selectedStep,
    distantOrigin,
    isStarting: startGuidance.isPending,
    setMode,
    selectTab,
    selectStep: setPressedStep,
    showWholeRoute,
    startNavigation,
    goBack: navigation.goBack,
    pickWaypoint,
    removeWaypoint: (index: number) => setWaypoints(waypoints.toSpliced(index, 1)),
    reverseWaypoints: () => setWaypoints(waypoints.toReversed()),
    dismissDistantOrigin: () => setDistantOrigin(null),
    routeFromCurrentLocation() {
      setDistantOrigin(null);
      setWaypoints(setWaypoint(waypoints, 0, 'current_location'));
    },
  };
}

import {useTranslation} from 'react-i18next';

import {Button} from '@components';
import {isInCoverage} from '@domain/MapStyle/framing';
import {getWaypointPosition} from '@domain/Navigation/waypoints';
import {useLocationStatus} from '@hooks/useLocation';

import type {RoutePlanner} from './useRoutePlannerScreen';

/** Start, or whatever the user must do before they can start. */
export function PlannerAction({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {status: locationStatus, enableLocation} = useLocationStatus();
  const origin = getWaypointPosition(planner.waypoints[0], planner.userPosition);

  if (planner.status === 'outside_coverage' && origin && !isInCoverage(origin)) {
    return (
      <Button
        icon="search"
        label={t('planner.changeOrigin')}
        onPress={() => planner.pickWaypoint(0)}
      />
    );
  }
  switch (planner.status) {
    case 'cancelled':
    case 'unknown':
      return (
        <Button
          icon="refresh"
          label={t('planner.calculateAgain')}
          onPress={planner.retryCalculation}
        />
      );
    case 'walk_too_long':
      return (
        <Button
          icon="directions-car"
          label={t('planner.goByCar')}
          onPress={() => planner.setMode('car')}
        />
      );
    case 'no_route':
    case 'same_point':
    case 'outside_coverage':
      return (
        <Button
          icon="search"
          label={t('planner.changeDestination')}
          onPress={() => planner.pickWaypoint(planner.waypoints.length - 1)}
        />
      );
  }
  if (locationStatus !== 'granted') {
    return (
      <Button
        label={t(
          locationStatus === 'undetermined' ? 'common.location.allow' : 'common.location.enable',
        )}
        onPress={enableLocation}
      />
    );
  }
  return (
    <Button
      icon="navigation"
      label={t('planner.start')}
      disabled={planner.status !== 'ready'}
      isLoading={planner.isStarting}
      onPress={planner.startNavigation}
    />
  );
}

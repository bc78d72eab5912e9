import {useTranslation} from 'react-i18next';

import {Box, Button, type IconName, IconTile, Spinner, Text} from '@components';
import {MAX_VIA_COUNT, MAX_WALK_DISTANCE_M} from '@domain/Routing/routingTypes';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import type {Tone} from '@theme/tones';

import type {PlanStatus} from './useRoutePlan';
import type {RoutePlanner} from './useRoutePlannerScreen';

type NoticeStatus = Exclude<PlanStatus, 'ready'>;

/** Null shows a spinner. */
const SYMBOLS: Record<NoticeStatus, {icon: IconName; tone: Tone} | null> = {
  calculating: null,
  locating: null,
  location_off: {icon: 'location-off', tone: 'accent'},
  cancelled: {icon: 'pause', tone: 'neutral'},
  no_route: {icon: 'wrong-location', tone: 'danger'},
  same_point: {icon: 'place', tone: 'primary'},
  outside_coverage: {icon: 'public-off', tone: 'accent'},
  walk_too_long: {icon: 'directions-walk', tone: 'accent'},
  too_many_stops: {icon: 'place', tone: 'accent'},
  unknown: {icon: 'error-outline', tone: 'danger'},
};

export function PlanStatusNotice({status, planner}: {status: NoticeStatus; planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const isLargeText = useIsLargeText();
  const symbol = SYMBOLS[status];
  const limits = {walkLimit: formatDistance(MAX_WALK_DISTANCE_M), stopLimit: MAX_VIA_COUNT};

  return (
    <Box
      gap="md"
      marginHorizontal="lg"
      marginTop="xs"
      marginBottom="md"
      padding="md"
      borderRadius="card"
      backgroundColor="background">
      <Box
        flexDirection={isLargeText ? 'column' : 'row'}
        alignItems={isLargeText ? 'flex-start' : 'center'}
        gap="md">
        {symbol ? <IconTile {...symbol} isRound /> : <Spinner size="large" />}
        <Box flexShrink={1} aria-live="polite">
          <Text variant="section">{t(`planner.status.${status}.title`)}</Text>
          <Text variant="detail" color="textSecondary">
            {t(`planner.status.${status}.message`, limits)}
          </Text>
        </Box>
      </Box>
      {status === 'calculating' && (
        <Button
          isCompact
          variant="tonal"
          label={t('common.cancel')}
          onPress={planner.cancelCalculation}
        />
      )}
      {(status === 'locating' || status === 'location_off') && (
        <Button
          isCompact
          variant="tonal"
          label={t('planner.choosePlace')}
          onPress={() => planner.pickWaypoint(planner.waypoints.indexOf('current_location'))}
        />
      )}
    </Box>
  );
}

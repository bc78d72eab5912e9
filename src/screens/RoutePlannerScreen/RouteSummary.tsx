import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';

import {Box, Row, Text} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import type {Route} from '@types';
import {joinDetails} from '@utils/text';

import {TravelModeControl} from './TravelModeControl';
import type {RoutePlanner} from './useRoutePlannerScreen';

const SECONDS_PER_HOUR = 3600;
const SUMMARY_HEIGHT = 56;

function RouteTotals({route: {distanceM, durationS}}: {route: Route}) {
  const {t} = useTranslation();
  const {formatDate, formatDistance, formatDuration} = useFormatter();
  const arrivalMs = Date.now() + durationS * 1000;
  const time = formatDate(arrivalMs, isToday(arrivalMs) ? 'H:mm' : 'EEE\u00A0H:mm');

  return (
    <>
      <Text role="heading" variant={durationS < SECONDS_PER_HOUR ? 'display' : 'title'}>
        {formatDuration(durationS)}
      </Text>
      <Text variant="detail" color="textSecondary">
        {joinDetails(formatDistance(distanceM), t('planner.arriveAt', {time}))}
      </Text>
    </>
  );
}

/** With large text, the totals take the whole row and `PlannerControls` shows the mode. */
export function RouteSummary({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {indexedRoute} = planner;

  return (
    <Row gap="sm" paddingHorizontal="lg" paddingBottom="xs">
      <Box flex={1} minHeight={SUMMARY_HEIGHT} justifyContent="center">
        {indexedRoute ? (
          <RouteTotals route={indexedRoute.route} />
        ) : (
          <Text role="heading" variant="title">
            {t('planner.title')}
          </Text>
        )}
      </Box>
      {!isLargeText && <TravelModeControl planner={planner} />}
    </Row>
  );
}

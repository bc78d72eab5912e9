import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Box, Row, SegmentedControl, Text} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import type {Route} from '@types';
import {joinDetails} from '@utils/text';

import type {RoutePlanner} from './useRoutePlannerScreen';

const SECONDS_PER_HOUR = 3600;
const SUMMARY_HEIGHT = 56;
const MIN_WIDTH_WITH_MODE_ICONS = 375;
const MODES = [
  {value: 'car', icon: 'directions-car'},
  {value: 'walk', icon: 'directions-walk'},
] as const;

function RouteTotals({route: {distanceM, durationS}}: {route: Route}) {
  const {t} = useTranslation();
  const {formatDate, formatDistance, formatDuration} = useFormatter();
  const arrivalMs = Date.now() + durationS * 1000;
  const time = formatDate(arrivalMs, isToday(arrivalMs) ? 'H:mm' : 'EEE H:mm');

  return (
    <>
      <Text
        role="heading"
        variant={durationS < SECONDS_PER_HOUR ? 'display' : 'title'}
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {formatDuration(durationS)}
      </Text>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {joinDetails(formatDistance(distanceM), t('planner.arriveAt', {time}))}
      </Text>
    </>
  );
}

export function RouteSummary({planner: {indexedRoute, mode, setMode}}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const hasModeIcons = useSafeAreaFrame().width >= MIN_WIDTH_WITH_MODE_ICONS;

  return (
    <Row gap="sm" paddingHorizontal="lg" paddingBottom="xs">
      <Box flex={1} minHeight={SUMMARY_HEIGHT} justifyContent="center">
        {indexedRoute ? (
          <RouteTotals route={indexedRoute.route} />
        ) : (
          <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {t('planner.title')}
          </Text>
        )}
      </Box>
      <SegmentedControl
        aria-label={t('planner.mode.label')}
        options={MODES.map(({value, icon}) => ({
          value,
          label: t(`planner.mode.${value}`),
          icon: hasModeIcons ? icon : undefined,
        }))}
        value={mode}
        onChange={setMode}
      />
    </Row>
  );
}

import {isSameMonth} from 'date-fns/isSameMonth';
import {useTranslation} from 'react-i18next';

import {Box, Row, Text} from '@components';
import type {WeekSummary} from '@domain/Track/trackCalendar';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {formatTrackDistance, getTrackDistanceMeasure} from '@i18n/trackText';

const BAR_WIDTH = 12;
const EMPTY_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 58;

function DayBar({day, maxDistanceM}: {day: WeekSummary['days'][number]; maxDistanceM: number}) {
  const formatter = useFormatter();
  const {date, distanceM, isToday} = day;
  const isEmpty = distanceM === 0;

  return (
    <Box
      accessible
      role="img"
      aria-label={`${formatter.formatDate(date, 'EEEE')}, ${formatTrackDistance(
        distanceM,
        formatter,
      )}`}
      flex={1}
      gap="sm"
      alignItems="center">
      <Box
        width={BAR_WIDTH}
        height={
          isEmpty
            ? EMPTY_BAR_HEIGHT
            : Math.max(BAR_WIDTH, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM)
        }
        borderRadius="pill"
        backgroundColor={isToday ? 'accent' : 'onGuidance'}
        opacity={isEmpty && !isToday ? 0.3 : 1}
      />
      <Text variant="micro" color="onGuidanceSecondary">
        {formatter.formatDate(date, 'EEEEE').toUpperCase()}
      </Text>
    </Box>
  );
}

export function WeekCard({week}: {week: WeekSummary}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const formatter = useFormatter();
  const distance = getTrackDistanceMeasure(week.distanceM, formatter);
  const maxDistanceM = Math.max(...week.days.map(day => day.distanceM));
  const firstDate = week.days[0].date;
  const lastDate = week.days[week.days.length - 1].date;
  const firstDateText = formatter.formatDate(
    firstDate,
    isSameMonth(firstDate, lastDate) ? 'd' : 'd MMM',
  );

  return (
    <Row
      gap="md"
      flexWrap="wrap"
      alignItems="flex-end"
      padding="xl"
      borderRadius="card"
      backgroundColor="guidance">
      <Box accessible flex={1}>
        <Text variant="label" color="onGuidanceSecondary">
          {`${firstDateText} – ${formatter.formatDate(lastDate, 'd MMM')}`}
        </Text>
        <Text variant="metric" color="onGuidance">
          {distance.value}
          <Text variant="section" color="onGuidance">{` ${distance.unit}`}</Text>
        </Text>
        <Row flexWrap="wrap" columnGap="md">
          <Text variant="detail" color="onGuidanceSecondary">
            {t('tracker.list.trackCount', {count: week.trackCount})}
          </Text>
          {week.movingTimeS > 0 && (
            <Text variant="detail" color="onGuidanceSecondary">
              {formatter.formatDuration(week.movingTimeS)}
            </Text>
          )}
        </Row>
      </Box>
      <Row width={isLargeText ? '100%' : '45%'} alignItems="flex-end">
        {week.days.map(day => (
          <DayBar key={day.date.getTime()} day={day} maxDistanceM={maxDistanceM} />
        ))}
      </Row>
    </Row>
  );
}

import {useTranslation} from 'react-i18next';

import {Box, Row, StatRow, Tag, Text} from '@components';
import {getCurrentSpeedMps, type Recording} from '@domain/Track/recording';
import {getAverageSpeedMps} from '@domain/Track/trackTotals';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {formatPace, getTrackDistanceMeasure, getTrackSpeedMeasure} from '@i18n/trackText';
import {activityStyles} from '@theme/activityStyles';

import {ElapsedTime} from './ElapsedTime';
import type {GpsSignal} from './useGpsSignal';

export function LiveStats({recording, signal}: {recording: Recording; signal: GpsSignal}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const formatter = useFormatter();
  const {header, totals} = recording;
  const averageSpeedMps = getAverageSpeedMps(totals);
  const speedMps = signal === 'ready' || signal === 'weak' ? getCurrentSpeedMps(recording) : null;
  const pace = header.activity === 'run' && {
    label: t('tracker.stats.pace'),
    value: formatPace(averageSpeedMps, formatter),
    unit: `/${formatter.unitSystem.longUnit}`,
  };
  const stats = [
    {label: t('tracker.stats.distance'), ...getTrackDistanceMeasure(totals.distanceM, formatter)},
    {label: t('tracker.stats.speed'), ...getTrackSpeedMeasure(speedMps, formatter)},
    {label: t('tracker.stats.average'), ...getTrackSpeedMeasure(averageSpeedMps, formatter)},
  ];
  // Large text has no room beside the timer, but lists the figures one to a line.
  const isPaceBesideTimer = pace && !isLargeText;

  return (
    <>
      <Row gap="sm" flexWrap="wrap" alignItems="flex-end" justifyContent="space-between">
        <ElapsedTime header={header} />
        <Box gap="sm" alignItems="flex-end" alignSelf={isPaceBesideTimer ? 'flex-end' : 'center'}>
          <Tag
            {...activityStyles[header.activity]}
            label={t(`tracker.activities.${header.activity}`)}
          />
          {isPaceBesideTimer && (
            <Text variant="section">
              <Text variant="detail" color="textSecondary">{`${pace.label} `}</Text>
              {pace.value}
              <Text variant="label" color="textSecondary">{` ${pace.unit}`}</Text>
            </Text>
          )}
        </Box>
      </Row>
      <StatRow stats={pace && isLargeText ? [...stats, pace] : stats} />
    </>
  );
}

import {useTranslation} from 'react-i18next';

import {Box, Row, StatRow, Tag, Text} from '@components';
import {getCurrentSpeedMps, type Recording} from '@domain/Track/recording';
import {getAverageSpeedMps} from '@domain/Track/trackTotals';
import {useFormatter} from '@hooks/useFormatter';
import {formatPace, getTrackDistanceMeasure, getTrackSpeedMeasure} from '@i18n/trackText';
import {activityStyles} from '@theme/activityStyles';

import {ElapsedTime} from './ElapsedTime';
import type {GpsSignal} from './useGpsSignal';

export function LiveStats({recording, signal}: {recording: Recording; signal: GpsSignal}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {header, totals} = recording;
  const averageSpeedMps = getAverageSpeedMps(totals);
  const speedMps = signal === 'ready' || signal === 'weak' ? getCurrentSpeedMps(recording) : null;

  return (
    <>
      <Row gap="sm" flexWrap="wrap" alignItems="flex-end" justifyContent="space-between">
        <ElapsedTime header={header} />
        <Box
          flexGrow={1}
          gap="sm"
          alignItems="flex-end"
          alignSelf={header.activity === 'run' ? 'flex-end' : 'center'}>
          <Tag
            {...activityStyles[header.activity]}
            label={t(`tracker.activities.${header.activity}`)}
          />
          {header.activity === 'run' && (
            <Text variant="section">
              <Text variant="detail" color="textSecondary">{`${t('tracker.stats.pace')} `}</Text>
              {formatPace(averageSpeedMps, formatter)}
              <Text
                variant="label"
                color="textSecondary">{` /${formatter.unitSystem.longUnit}`}</Text>
            </Text>
          )}
        </Box>
      </Row>
      <StatRow
        stats={[
          {
            label: t('tracker.stats.distance'),
            ...getTrackDistanceMeasure(totals.distanceM, formatter),
          },
          {label: t('tracker.stats.speed'), ...getTrackSpeedMeasure(speedMps, formatter)},
          {label: t('tracker.stats.average'), ...getTrackSpeedMeasure(averageSpeedMps, formatter)},
        ]}
      />
    </>
  );
}

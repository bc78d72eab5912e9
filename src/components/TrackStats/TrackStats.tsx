import {useTranslation} from 'react-i18next';

import {getAverageSpeedMps} from '@domain/Track/trackTotals';
import {useFormatter} from '@hooks/useFormatter';
import {getTrackDistanceMeasure, getTrackSpeedMeasure} from '@i18n/trackText';
import type {Track} from '@types';

import {StatRow} from '../StatRow/StatRow';

interface TrackStatsProps {
  totals: Pick<Track, 'distanceM' | 'movingTimeS'>;
  /** Leaves out the average speed. */
  isCompact?: boolean;
}

/** Shows only the distance when there is no moving time. */
export function TrackStats({totals, isCompact}: TrackStatsProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const distance = {
    label: t('tracker.stats.distance'),
    ...getTrackDistanceMeasure(totals.distanceM, formatter),
  };
  const movingTime = {
    label: t('tracker.stats.movingTime'),
    value: formatter.formatStopwatch(totals.movingTimeS),
  };
  const average = {
    label: t('tracker.stats.average'),
    ...getTrackSpeedMeasure(getAverageSpeedMps(totals), formatter),
  };
  const timeStats = isCompact ? [movingTime] : [movingTime, average];

  return <StatRow stats={totals.movingTimeS > 0 ? [distance, ...timeStats] : [distance]} />;
}

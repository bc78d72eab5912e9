import {useTranslation} from 'react-i18next';

import {Banner, ErrorState, Skeleton} from '@components';
import type {TrackAnalysis} from '@domain/Track/trackAnalysis';
import type {Track} from '@types';

import {SpeedChart} from './SpeedChart';
import {SplitList} from './SplitList';

const SKELETON_HEIGHT = 360;

interface TrackAnalysisViewProps {
  track: Track;
  analysis?: TrackAnalysis;
  hasFailed: boolean;
  onRetry(): void;
}

/** The speed chart and the splits, or the reason that they are missing. */
export function TrackAnalysisView({track, analysis, hasFailed, onRetry}: TrackAnalysisViewProps) {
  const {t} = useTranslation();

  if (hasFailed) {
    return <ErrorState onRetry={onRetry} />;
  }
  if (track.startedAtMs === null) {
    return (
      <Banner
        icon="timer-off"
        tone="neutral"
        title={t('tracker.detail.noTimesTitle')}
        message={t('tracker.detail.noTimesMessage')}
      />
    );
  }
  if (!analysis) {
    return (
      <Skeleton
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        height={SKELETON_HEIGHT}
        borderRadius="card"
      />
    );
  }
  return (
    <>
      {analysis.speedProfile.length > 1 && (
        <SpeedChart analysis={analysis} distanceM={track.distanceM} />
      )}
      {track.movingTimeS > 0 && analysis.splits.length > 0 && (
        <SplitList track={track} splits={analysis.splits} />
      )}
    </>
  );
}

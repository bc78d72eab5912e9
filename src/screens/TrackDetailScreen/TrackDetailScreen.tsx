import {useTranslation} from 'react-i18next';

import {
  Banner,
  Box,
  ErrorState,
  IconButton,
  MapCanvas,
  MapCornerButton,
  MapLayout,
  Row,
  ScreenScrollView,
  Skeleton,
  TrackStats,
} from '@components';
import type {MapInsets} from '@services';

import type {StackScreenProps} from '../screenParams';
import {RenameDialog} from './RenameDialog';
import {SpeedChart} from './SpeedChart';
import {SplitList} from './SplitList';
import {TrackHeader} from './TrackHeader';
import {useTrackDetailScreen} from './useTrackDetailScreen';

export function TrackDetailScreen(props: StackScreenProps<'TrackDetail'>) {
  const {t} = useTranslation();
  const screen = useTrackDetailScreen(props);
  const {track, analysis, isMapExpanded} = screen;

  const renderMap = (insets: MapInsets) => (
    <>
      <MapCanvas camera={screen.camera} overlays={screen.overlays} insets={insets} />
      <MapCornerButton
        insets={insets}
        icon={isMapExpanded ? 'close-fullscreen' : 'open-in-full'}
        label={t(isMapExpanded ? 'tracker.detail.showStats' : 'tracker.detail.expandMap')}
        onPress={screen.toggleMap}
      />
    </>
  );

  function renderAnalysis() {
    if (screen.status === 'error') {
      return <ErrorState onRetry={screen.reloadAnalysis} />;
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
          height={360}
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

  return (
    <MapLayout
      maxPanelHeight="62%"
      renderMap={renderMap}
      topControls={
        <>
          <IconButton
            variant="floating"
            icon="arrow-back"
            label={t('common.back')}
            onPress={screen.goBack}
          />
          <Row gap="sm">
            <IconButton
              variant="floating"
              icon="share"
              color="primary"
              label={t('tracker.detail.share')}
              disabled={screen.isSharing}
              onPress={screen.shareTrack}
            />
            <IconButton
              variant="floating"
              icon="delete-outline"
              color="danger"
              label={t('tracker.detail.delete')}
              disabled={screen.isDeleted}
              onPress={screen.deleteTrack}
            />
          </Row>
        </>
      }>
      <ScreenScrollView>
        <Box gap="lg">
          <TrackHeader track={track} onRename={screen.startRenaming} />
          {!isMapExpanded && <TrackStats totals={track} />}
          {!isMapExpanded && renderAnalysis()}
        </Box>
      </ScreenScrollView>
      {screen.isRenaming && (
        <RenameDialog
          name={track.name}
          hasFailed={screen.hasRenameFailed}
          onSave={screen.renameTrack}
          onCancel={screen.cancelRenaming}
        />
      )}
    </MapLayout>
  );
}

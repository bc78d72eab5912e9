import {useTranslation} from 'react-i18next';

import {Box, IconButton, MapCanvas, MapSheetLayout, Row, TrackStats} from '@components';

import type {StackScreenProps} from '../screenParams';
import {RenameDialog} from './RenameDialog';
import {TrackAnalysisView} from './TrackAnalysisView';
import {TrackHeader} from './TrackHeader';
import {useTrackDetailScreen} from './useTrackDetailScreen';

export function TrackDetailScreen(props: StackScreenProps<'TrackDetail'>) {
  const {t} = useTranslation();
  const screen = useTrackDetailScreen(props);
  const {track} = screen;

  const topControls = (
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
  );

  return (
    <>
      <MapSheetLayout
        renderMap={insets => (
          <MapCanvas camera={screen.camera} overlays={screen.overlays} insets={insets} />
        )}
        topControls={topControls}
        header={<TrackHeader track={track} onRename={screen.startRenaming} />}>
        <Box gap="lg">
          <TrackStats totals={track} />
          <TrackAnalysisView
            track={track}
            analysis={screen.analysis}
            hasFailed={screen.hasAnalysisFailed}
            onRetry={screen.reloadAnalysis}
          />
        </Box>
      </MapSheetLayout>
      {screen.isRenaming && (
        <RenameDialog
          name={track.name}
          hasFailed={screen.hasRenameFailed}
          onSave={screen.renameTrack}
          onCancel={screen.cancelRenaming}
        />
      )}
    </>
  );
}

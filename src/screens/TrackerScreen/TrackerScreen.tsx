import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Banner, Box, Dialog, LocationRequiredBanner, MapLayout} from '@components';

import type {TrackerStackScreenProps} from '../screenParams';
import {ActivityPicker} from './ActivityPicker';
import {BatteryNoticeSheet} from './BatteryNoticeSheet';
import {LiveStats} from './LiveStats';
import {RecordingButtons} from './RecordingButtons';
import {TrackerMap} from './TrackerMap';
import {TrackerTopControls} from './TrackerTopControls';
import {useTrackerScreen} from './useTrackerScreen';

export function TrackerScreen(props: TrackerStackScreenProps<'TrackerHome'>) {
  const {t} = useTranslation();
  const screen = useTrackerScreen(props);
  const {recording, signal} = screen;

  return (
    <MapLayout
      // Without a position there is no locate button to leave room for.
      maxPanelHeight={signal === 'off' ? '76%' : '70%'}
      renderMap={insets => <TrackerMap recording={recording} fix={screen.fix} insets={insets} />}
      topControls={
        <TrackerTopControls
          state={recording?.header.state}
          signal={signal}
          onOpenTracks={screen.openTracks}
        />
      }>
      <ScrollView bounces={false}>
        <Box gap="md" paddingHorizontal="lg">
          <LocationRequiredBanner />
          {recording && screen.hasWriteError && (
            <Banner
              role="alert"
              icon="sd-card-alert"
              tone="danger"
              title={t('tracker.writeError.title')}
              message={t('tracker.writeError.message')}
            />
          )}
          {recording ? (
            <LiveStats recording={recording} signal={signal} />
          ) : (
            <ActivityPicker
              activity={screen.activity}
              usedFreeTrackCount={screen.usedFreeTrackCount}
              onChange={screen.selectActivity}
            />
          )}
        </Box>
      </ScrollView>
      <RecordingButtons screen={screen} />
      {screen.openModal === 'batteryNotice' && (
        <BatteryNoticeSheet onAccept={screen.acceptBatteryNotice} onDecline={screen.closeModal} />
      )}
      {screen.openModal === 'stop' && (
        <Dialog
          icon="sports-score"
          title={t('tracker.stopDialog.title')}
          message={t('tracker.stopDialog.message')}
          onDismiss={screen.closeModal}
          actions={[
            {label: t('tracker.saveTrack'), onPress: screen.stopRecording},
            {label: t('tracker.stopDialog.cancel'), variant: 'text', onPress: screen.closeModal},
          ]}
        />
      )}
    </MapLayout>
  );
}

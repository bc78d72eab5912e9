import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Dialog, TrackStats} from '@components';
import {useContainer} from '@hooks/useContainer';
import {activityStyles} from '@theme/activityStyles';

import type {StackParams} from '../screenParams';

/** Offers to resume or save the recording that was in progress when the last process ended. */
export function ResumeRecordingDialog() {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const {navigationStore, recordingStore} = useContainer();
  const recording = useStore(recordingStore, state =>
    state.isResumeOffered ? state.recording : null,
  );
  // iOS presents only one modal at a time.
  const isGuidanceOffered = useStore(navigationStore, state => state.interruptedGuidance !== null);
  const actions = recordingStore.getState();

  function resumeRecording(): void {
    actions.dismissResumeOffer();
    actions.resumeRecording();
    if (!navigationStore.getState().session) {
      navigation.navigate('Tabs', {screen: 'Tracker'}, {pop: true});
    }
  }

  function saveTrack(): void {
    actions.dismissResumeOffer();
    const track = actions.stopRecording();
    if (track && !navigationStore.getState().session) {
      navigation.navigate('TrackDetail', {track});
    }
  }

  if (recording === null || isGuidanceOffered) {
    return null;
  }
  return (
    <Dialog
      {...activityStyles[recording.header.activity]}
      title={t('tracker.interrupted.title')}
      message={t('tracker.interrupted.message')}
      onDismiss={actions.dismissResumeOffer}
      actions={[
        {label: t('tracker.resume'), icon: 'play-arrow', onPress: resumeRecording},
        {label: t('tracker.saveTrack'), variant: 'tonal', onPress: saveTrack},
      ]}>
      <TrackStats isCompact totals={recording.totals} />
    </Dialog>
  );
}

import {useState} from 'react';

import {useIsAdvanced} from '@domain/Entitlement/useCases/useIsAdvanced';
import {useIsFeatureLocked} from '@domain/Entitlement/useCases/useIsFeatureLocked';
import {useTracks} from '@domain/Track/useCases/useTracks';
import {useContainer} from '@hooks/useContainer';
import {useForegroundStore} from '@hooks/useForegroundStore';
import {useSettings} from '@hooks/useSettings';
import type {Activity} from '@types';

import type {TrackerStackScreenProps} from '../screenParams';
import {useGpsSignal} from './useGpsSignal';

export type TrackerScreenState = ReturnType<typeof useTrackerScreen>;

export function useTrackerScreen({navigation}: TrackerStackScreenProps<'TrackerHome'>) {
  const {recordingStore} = useContainer();
  const {recording, hasWriteError, ...actions} = useForegroundStore(recordingStore, state => state);
  const {settings, updateSettings} = useSettings();
  const {data: tracks = []} = useTracks();
  const isAdvanced = useIsAdvanced();
  const isStartLocked = useIsFeatureLocked({
    name: 'track_recording',
    savedTrackCount: tracks.length,
  });
  const {fix, signal} = useGpsSignal(recording?.header.state !== 'paused');
  const [selectedActivity, selectActivity] = useState<Activity | null>(null);
  const [openModal, setOpenModal] = useState<'batteryNotice' | 'stop' | null>(null);
  const activity = selectedActivity ?? tracks[0]?.activity ?? 'walk';

  function requestStart(): void {
    if (actions.isStartLocked()) {
      navigation.navigate('Upgrade');
    } else if (settings.batteryNoticeSeen) {
      actions.startRecording(activity);
    } else {
      setOpenModal('batteryNotice');
    }
  }

  function acceptBatteryNotice(): void {
    setOpenModal(null);
    updateSettings({batteryNoticeSeen: true});
    actions.startRecording(activity);
  }

  function stopRecording(): void {
    setOpenModal(null);
    const track = actions.stopRecording();
    if (track) {
      navigation.navigate('TrackDetail', {track});
    }
  }

  return {
    recording,
    hasWriteError,
    fix,
    signal,
    activity,
    openModal,
    isStartLocked,
    usedFreeTrackCount: isAdvanced ? 0 : tracks.length,
    selectActivity,
    requestStart,
    acceptBatteryNotice,
    pauseRecording: actions.pauseRecording,
    resumeRecording: actions.resumeRecording,
    requestStop: () => (recording?.totals.pointCount ? setOpenModal('stop') : stopRecording()),
    stopRecording,
    closeModal: () => setOpenModal(null),
    openTracks: () => navigation.navigate('Tracks'),
  };
}

import {useMemo} from 'react';
import {useStore} from 'zustand';

import {groupTracksByPeriod, summarizeWeek} from '@domain/Track/trackCalendar';
import {useDeleteTrack} from '@domain/Track/useCases/useDeleteTrack';
import {useTracks} from '@domain/Track/useCases/useTracks';
import {useContainer} from '@hooks/useContainer';
import type {Track} from '@types';

import type {TrackerStackScreenProps} from '../screenParams';
import {useTodayMs} from './useTodayMs';

export function useTracksScreen({navigation}: TrackerStackScreenProps<'Tracks'>) {
  const {data: tracks, status, refetch} = useTracks();
  const {mutate: deleteTrack} = useDeleteTrack();
  const isRecording = useStore(useContainer().recordingStore, state => state.recording !== null);
  const todayMs = useTodayMs();

  const sections = useMemo(
    () =>
      Array.from(groupTracksByPeriod(tracks ?? [], todayMs), ([period, data]) => ({
        key: String(period),
        period,
        data,
      })),
    [tracks, todayMs],
  );
  const week = useMemo(
    () => (tracks?.length ? summarizeWeek(tracks, todayMs) : null),
    [tracks, todayMs],
  );

  return {
    status,
    sections,
    week,
    isRecording,
    deleteTrack,
    reloadTracks: refetch,
    openTrack: (track: Track) => navigation.navigate('TrackDetail', {track}),
    openTracker: () => navigation.popTo('TrackerHome'),
    openImportExport: () => navigation.navigate('ImportExport'),
    goBack: navigation.goBack,
  };
}

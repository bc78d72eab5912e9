import {useMemo} from 'react';

import {groupTracksByPeriod, summarizeWeek} from '@domain/Track/trackCalendar';
import {useDeleteTrack} from '@domain/Track/useCases/useDeleteTrack';
import {useTracks} from '@domain/Track/useCases/useTracks';
import type {Track} from '@types';

import type {StackScreenProps} from '../screenParams';

export function useTracksScreen({navigation}: StackScreenProps<'Tracks'>) {
  const {data: tracks, status, refetch} = useTracks();
  const {mutate: deleteTrack} = useDeleteTrack();

  const sections = useMemo(
    () =>
      Array.from(groupTracksByPeriod(tracks ?? [], Date.now()), ([period, data]) => ({
        key: String(period),
        period,
        data,
      })),
    [tracks],
  );
  const week = useMemo(() => (tracks?.length ? summarizeWeek(tracks, Date.now()) : null), [tracks]);

  return {
    status,
    sections,
    week,
    deleteTrack,
    reloadTracks: refetch,
    openTrack: (track: Track) => navigation.navigate('TrackDetail', {track}),
    openTracker: () => navigation.popTo('Tabs', {screen: 'Tracker'}),
    openImportExport: () => navigation.navigate('ImportExport', undefined, {pop: true}),
    goBack: navigation.goBack,
  };
}

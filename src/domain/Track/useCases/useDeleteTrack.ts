import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useContainer} from '@hooks/useContainer';
import type {Track} from '@types';

import {TRACKS_QUERY_KEY} from '../trackService';
import {useSaveTrack} from './useSaveTrack';
import {useTrackService} from './useTrackService';

/** Deletes a track and offers Undo in a toast. Its points are erased when the toast closes. */
export function useDeleteTrack() {
  const {t} = useTranslation();
  const {queryClient, toastStore, reportWriteError} = useContainer();
  const service = useTrackService();
  const {mutate: saveTrack} = useSaveTrack();

  async function offerUndo(track: Track): Promise<void> {
    let isUndone = false;

    function undoDeletion(): void {
      isUndone = true;
      saveTrack(track);
    }

    toastStore.getState().showToast({
      message: t('tracker.list.deleted'),
      action: {label: t('common.undo'), onPress: undoDeletion},
    });
    await new Promise<void>(resolve => {
      const unsubscribe = toastStore.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
    if (!isUndone) {
      service.deletePoints(track);
    }
  }

  return useMutation({
    async mutationFn(track: Track) {
      service.deleteTrack(track);
      offerUndo(track).catch(reportWriteError);
    },
    onSuccess: () => queryClient.invalidateQueries({queryKey: TRACKS_QUERY_KEY}),
  });
}

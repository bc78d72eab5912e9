import {useMutation, useQueryClient} from '@tanstack/react-query';

import type {Track} from '@types';

import {TRACKS_QUERY_KEY} from '../trackService';
import {useTrackService} from './useTrackService';

export function useSaveTrack() {
  const {saveTrack} = useTrackService();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (track: Track) => saveTrack(track),
    onSuccess: () => queryClient.invalidateQueries({queryKey: TRACKS_QUERY_KEY}),
  });
}

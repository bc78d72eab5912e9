import {useQuery} from '@tanstack/react-query';

import {TRACKS_QUERY_KEY} from '../trackService';
import {useTrackService} from './useTrackService';

/** All finished tracks, newest first. */
export function useTracks() {
  const {listTracks} = useTrackService();
  return useQuery({queryKey: TRACKS_QUERY_KEY, queryFn: listTracks});
}

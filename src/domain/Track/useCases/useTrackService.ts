import {useMemo} from 'react';

import {useServices} from '@hooks/useServices';

import {createTrackService, type TrackService} from '../trackService';

export function useTrackService(): TrackService {
  const {storage} = useServices();
  return useMemo(() => createTrackService(storage.history), [storage]);
}

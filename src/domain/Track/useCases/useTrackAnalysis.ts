import {useQuery} from '@tanstack/react-query';

import {useFormatter} from '@hooks/useFormatter';
import type {Track} from '@types';

import {analyzeTrack} from '../trackAnalysis';
import {useTrackService} from './useTrackService';

export function useTrackAnalysis(track: Track) {
  const {readPoints} = useTrackService();
  const {longUnitM} = useFormatter().unitSystem;

  return useQuery({
    queryKey: ['trackAnalysis', track.id, longUnitM],
    queryFn: () => analyzeTrack(readPoints(track), track.distanceM, longUnitM),
    // The result holds thousands of points.
    gcTime: 0,
  });
}

import {useMemo, useState} from 'react';

import {useShareGpx} from '@domain/ImportExport/useCases/useShareGpx';
import type {CameraTarget} from '@domain/MapStyle/camera';
import {createTrackMarkerOverlay, createTrackOverlay} from '@domain/MapStyle/overlays/pathOverlays';
import {getSplitPositions} from '@domain/Track/splits';
import type {TrackAnalysis} from '@domain/Track/trackAnalysis';
import {useDeleteTrack} from '@domain/Track/useCases/useDeleteTrack';
import {useSaveTrack} from '@domain/Track/useCases/useSaveTrack';
import {useTrackAnalysis} from '@domain/Track/useCases/useTrackAnalysis';
import {useFormatter} from '@hooks/useFormatter';
import {getBounds} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';

/** A track has no labels below it, so it needs less room than the default. */
const MAP_MARGINS = {bottom: 12};

function createOverlays({segments, splits, splitLengthM}: TrackAnalysis, unitLengthM: number) {
  return [
    createTrackOverlay(segments),
    createTrackMarkerOverlay({
      start: segments[0]?.[0],
      finish: segments.at(-1)?.at(-1),
      // Markers are numbered consecutively, which is right only for splits of one unit.
      splits: splitLengthM === unitLengthM ? getSplitPositions(splits) : [],
    }),
  ];
}

export function useTrackDetailScreen({navigation, route}: StackScreenProps<'TrackDetail'>) {
  const {track} = route.params;
  const {longUnitM} = useFormatter().unitSystem;
  const {data: analysis, isError, refetch} = useTrackAnalysis(track);
  const saving = useSaveTrack();
  const deletion = useDeleteTrack();
  const sharing = useShareGpx();
  const [isRenaming, setIsRenaming] = useState(false);

  const overlays = useMemo(
    () => analysis && createOverlays(analysis, longUnitM),
    [analysis, longUnitM],
  );
  const camera = useMemo<CameraTarget>(
    () => ({
      bounds: getBounds([track.startPosition, ...(analysis?.segments.flat() ?? [])]),
      margins: MAP_MARGINS,
    }),
    [analysis, track.startPosition],
  );

  function renameTrack(name: string): void {
    saving.mutate(
      {...track, name},
      {
        onSuccess(renamedTrack) {
          navigation.setParams({track: renamedTrack});
          setIsRenaming(false);
        },
      },
    );
  }

  function startRenaming(): void {
    saving.reset();
    setIsRenaming(true);
  }

  return {
    track,
    analysis,
    hasAnalysisFailed: isError,
    camera,
    overlays,
    isRenaming,
    hasRenameFailed: saving.isError,
    isSharing: sharing.isPending,
    isDeleted: deletion.isSuccess,
    reloadAnalysis: refetch,
    startRenaming,
    cancelRenaming: () => setIsRenaming(false),
    renameTrack,
    shareTrack: () => sharing.mutate(track),
    deleteTrack: () => deletion.mutate(track, {onSuccess: () => navigation.goBack()}),
    goBack: () => navigation.goBack(),
  };
}

import {useEffect, useMemo} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {IndexedRoute} from '@domain/Navigation/navigationTypes';
import {getPreviewSpeedMps} from '@domain/Navigation/routePreview';
import {useIsForeground} from '@hooks/useIsForeground';
import {clampNumber} from '@utils/number';

const FRAME_INTERVAL_MS = 33;
/** A stalled frame moves the marker by no more than this much time. */
const MAX_FRAME_MS = 500;

interface PlaybackState {
  offsetM: number;
  isPlaying: boolean;
  rate: 1 | 4;
  startPlayback(): void;
  pausePlayback(): void;
  seekToOffset(offsetM: number): void;
  setRate(rate: 1 | 4): void;
}

export type Playback = StoreApi<PlaybackState>;

function createPlayback(lengthM: number): Playback {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<PlaybackState>((set, get) => {
    function scheduleFrame(): void {
      const startMs = Date.now();
      timer = setTimeout(() => {
        const elapsedS = clampNumber(Date.now() - startMs, 0, MAX_FRAME_MS) / 1000;
        const offsetM = Math.min(
          lengthM,
          get().offsetM + getPreviewSpeedMps(lengthM) * get().rate * elapsedS,
        );
        const isPlaying = offsetM < lengthM;
        if (isPlaying) {
          scheduleFrame();
        }
        set({offsetM, isPlaying});
      }, FRAME_INTERVAL_MS);
    }

    return {
      offsetM: 0,
      isPlaying: false,
      rate: 1,
      startPlayback() {
        clearTimeout(timer);
        set(({offsetM}) => ({isPlaying: true, offsetM: offsetM < lengthM ? offsetM : 0}));
        scheduleFrame();
      },
      pausePlayback: () => get().seekToOffset(get().offsetM),
      seekToOffset(offsetM) {
        clearTimeout(timer);
        set({isPlaying: false, offsetM: clampNumber(offsetM, 0, lengthM)});
      },
      setRate: rate => set({rate}),
    };
  });
}

/** A store, so that a frame re-renders only the components that show the marker's position. */
export function usePreviewPlayback(indexedRoute: IndexedRoute | null): Playback | null {
  const playback = useMemo(
    () => indexedRoute && createPlayback(indexedRoute.lengthM),
    [indexedRoute],
  );
  const isForeground = useIsForeground();
  // The cleanup pauses when the preview closes and when the app leaves the foreground.
  useEffect(() => playback?.getState().pausePlayback, [playback, isForeground]);
  return playback;
}

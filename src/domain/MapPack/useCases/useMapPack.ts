import {useStore} from 'zustand';

import {useContainer} from '@hooks/useContainer';
import type {MapPackStoreState} from '@store/mapPack.store';
import type {MapPackState} from '@types';

function getPackState({pack, installedPack, progress, failure}: MapPackStoreState): MapPackState {
  if (progress?.origin === 'download') {
    return 'downloading';
  }
  if (pack) {
    return 'ready';
  }
  return installedPack || failure?.code === 'damaged_file' ? 'corrupt' : 'missing';
}

/** The pack's life cycle and its actions. To read the pack's data, use `usePack`. */
export function useMapPack() {
  const storeState = useStore(useContainer().mapPackStore);
  return {...storeState, state: getPackState(storeState)};
}

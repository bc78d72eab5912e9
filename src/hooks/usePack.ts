import {createContext, useContext} from 'react';

import type {ActivePack} from '@store/activePack';

export const PackContext = createContext<ActivePack | null>(null);

/** A query that reads the pack includes `manifest.dataVersion` in its key. */
export function usePack(): ActivePack {
  const pack = useContext(PackContext);
  if (!pack) {
    throw new Error('usePack was called outside PackContext');
  }
  return pack;
}

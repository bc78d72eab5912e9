import {createStore} from 'zustand/vanilla';

interface LinkState {
  /** A URL from another app that no screen has opened yet. */
  pendingUrl: string | null;
  setPendingUrl(pendingUrl: string | null): void;
}

export function createLinkStore() {
  return createStore<LinkState>(set => ({
    pendingUrl: null,
    setPendingUrl: pendingUrl => set({pendingUrl}),
  }));
}

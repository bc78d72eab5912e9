import {createStore} from 'zustand/vanilla';

import type {Route} from '@types';

import type {StoreDependencies} from './storeDependencies';

// PLACEHOLDER: keep `session` null outside guidance, and keep `getGuidedRoute` for the simulator.
export function createNavigationStore(_dependencies: StoreDependencies) {
  return createStore<{session: object | null; getGuidedRoute(): Route | null}>(() => ({
    session: null,
    getGuidedRoute: () => null,
  }));
}

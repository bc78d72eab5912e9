import {createStore} from 'zustand/vanilla';

import type {StoreDependencies} from './storeDependencies';

// PLACEHOLDER
export function createRecordingStore(_dependencies: StoreDependencies) {
  return createStore(() => ({}));
}

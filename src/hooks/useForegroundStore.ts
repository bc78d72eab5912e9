import {useCallback, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand';

import {useIsForeground} from './useIsForeground';

/**
 * Like `useStore`, but does not re-render while the app is in the background. Use it for state that
 * changes with every fix: Android queues each background render, and replays them all on return.
 */
export function useForegroundStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isForeground = useIsForeground();
  const subscribe = useCallback(
    (onChange: () => void) => (isForeground ? store.subscribe(onChange) : () => {}),
    [isForeground, store],
  );

  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}

import {createContext, useContext} from 'react';

import type {AppContainer} from '@store/createAppContainer';

export const ContainerContext = createContext<AppContainer | null>(null);

export function useContainer(): AppContainer {
  const container = useContext(ContainerContext);
  if (!container) {
    throw new Error('useContainer was called outside ContainerContext');
  }
  return container;
}

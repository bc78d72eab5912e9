import {useEffect, useState} from 'react';

import {useServices} from './useServices';

export function useIsForeground(): boolean {
  const {appState} = useServices();
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => appState.watchForeground(setIsForeground), [appState]);
  return isForeground;
}

import {useStore} from 'zustand';

import {Box} from '@components';
import {useContainer} from '@hooks/useContainer';
import {PackContext} from '@hooks/usePack';
import {FirstRunScreen} from '@screens/FirstRunScreen/FirstRunScreen';

import {AppNavigator} from './AppNavigator';

/** Shows the navigators once a pack is open and the first run is complete. */
export function RootRoute() {
  const {mapPackStore, settingsStore} = useContainer();
  const pack = useStore(mapPackStore, state => state.pack);
  const isCheckingPack = useStore(mapPackStore, state => state.activity === 'checking');
  const isFirstRun = useStore(settingsStore, state => !state.settings.firstRunCompleted);

  if (pack && !isFirstRun) {
    return (
      <PackContext value={pack}>
        <AppNavigator />
      </PackContext>
    );
  }
  // The check of an installed pack takes milliseconds, too short for a screen of its own.
  return isCheckingPack && !isFirstRun ? (
    <Box flex={1} backgroundColor="background" />
  ) : (
    <FirstRunScreen />
  );
}

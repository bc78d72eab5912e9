import {createStore} from 'zustand/vanilla';

import type {LocationService} from '@services';
import type {Route} from '@types';

import {createMemoryStorage} from '../../tools/common/memoryStorage';
import {createSimulatedDevice} from '../standIns/simulatedDevice';
import {createTravelSimulator, FIX_INTERVAL_MS} from '../standIns/travelSimulator';

export type SimulatedDrive = ReturnType<typeof createSimulatedDrive>;

/**
 * Wraps `realLocation` with a switch. While it is on, the fixes follow the guided route, or stay
 * at rest when there is none. The real watch continues, as it keeps iOS running in the background.
 */
export function createSimulatedDrive(realLocation: LocationService, getRoute: () => Route | null) {
  const store = createStore(() => ({isEnabled: false}));
  const simulator = createTravelSimulator(getRoute);
  let {position} = createSimulatedDevice(createMemoryStorage()).conditions.getState();

  function createNextFix() {
    const fix = getRoute()
      ? simulator.createMovingFix(position)
      : simulator.createRestingFix(position);
    position = fix;
    return fix;
  }

  const location: LocationService = {
    watchPosition(onFix, onError) {
      const isEnabled = () => store.getState().isEnabled;
      const stopRealWatch = realLocation.watchPosition(
        fix => !isEnabled() && onFix(fix),
        code => !isEnabled() && onError(code),
      );
      const timer = setInterval(() => isEnabled() && onFix(createNextFix()), FIX_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        stopRealWatch();
      };
    },
  };

  return {location, store};
}

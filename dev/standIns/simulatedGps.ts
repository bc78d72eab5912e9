import type {LocationErrorCode, LocationService} from '@services';
import type {Fix, LatLon} from '@types';

import type {DeviceConditions, SimulatedDevice} from './simulatedDevice';

/** A fix whose omitted fields describe an accurate reading, now, at rest. */
export type PartialFix = LatLon & Partial<Fix>;

function getLocationError({
  permission,
  isLocationProviderEnabled,
}: DeviceConditions): LocationErrorCode | null {
  if (permission === 'denied' || permission === 'undetermined') {
    return 'permission_denied';
  }
  return isLocationProviderEnabled ? null : 'provider_disabled';
}

/** A receiver that reports the device's position when a watch starts, and then on `emitFix`. */
export function createSimulatedGps({conditions, outputs}: SimulatedDevice) {
  let fixListener: ((fix: Fix) => void) | null = null;

  function emitFix(fix: PartialFix): void {
    conditions.setState({position: {lat: fix.lat, lon: fix.lon}});
    if (conditions.getState().hasGpsSignal && !getLocationError(conditions.getState())) {
      fixListener?.({
        timestampMs: Date.now(),
        accuracyM: 5,
        speedMps: null,
        courseDeg: null,
        ...fix,
      });
    }
  }

  const service: LocationService = {
    watchPosition(onFix, onError) {
      function reportError(): void {
        const code = getLocationError(conditions.getState());
        if (code && fixListener) {
          onError(code);
        }
      }

      fixListener = onFix;
      outputs.setState({isGpsActive: true});
      const unsubscribe = conditions.subscribe(reportError);
      // A real receiver never answers before `watchPosition` returns.
      Promise.resolve().then(() => emitFix(conditions.getState().position));

      return () => {
        fixListener = null;
        outputs.setState({isGpsActive: false});
        unsubscribe();
      };
    },
  };

  return {service, emitFix};
}

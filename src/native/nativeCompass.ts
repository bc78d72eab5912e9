import {magnetometer, orientation, setUpdateIntervalForType} from 'react-native-sensors';

import type {CompassService} from '@services';

import {createHeadingConverter} from './screenHeading';

const UPDATE_INTERVAL_MS = 100;

export const nativeCompass: CompassService = {
  watchHeading(onHeading, onUnavailable) {
    const getHeadingDeg = createHeadingConverter();
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    setUpdateIntervalForType('magnetometer', UPDATE_INTERVAL_MS);

    // Orientation can exist with no north reference, so it starts after one magnetometer reading.
    let subscription = magnetometer.subscribe({next: startOrientation, error: onUnavailable});

    function startOrientation() {
      subscription.unsubscribe();
      subscription = orientation.subscribe({
        next: attitude => onHeading(getHeadingDeg(attitude)),
        error: onUnavailable,
      });
    }

    return () => subscription.unsubscribe();
  },
};

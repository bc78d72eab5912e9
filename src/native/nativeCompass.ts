import {Platform} from 'react-native';
import {magnetometer, orientation, setUpdateIntervalForType} from 'react-native-sensors';

import type {CompassService} from '@services';
import {normalizeDegrees, RADIANS_PER_DEGREE} from '@utils/geo';

const UPDATE_INTERVAL_MS = 100;

/**
 * On Android, yaw is the azimuth of the phone's top edge, clockwise. On iOS it is the angle of the
 * right edge from north, counterclockwise.
 */
function getHeadingDeg(yawRad: number): number {
  const yawDeg = yawRad / RADIANS_PER_DEGREE;
  return normalizeDegrees(Platform.OS === 'ios' ? -yawDeg - 90 : yawDeg);
}

export const nativeCompass: CompassService = {
  watchHeading(onHeading, onUnavailable) {
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    setUpdateIntervalForType('magnetometer', UPDATE_INTERVAL_MS);

    // Orientation can exist with no north reference, so it starts after one magnetometer reading.
    let subscription = magnetometer.subscribe({next: startOrientation, error: onUnavailable});

    function startOrientation() {
      subscription.unsubscribe();
      subscription = orientation.subscribe({
        next: ({yaw}) => onHeading(getHeadingDeg(yaw)),
        error: onUnavailable,
      });
    }

    return () => subscription.unsubscribe();
  },
};

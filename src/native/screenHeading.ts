import {Dimensions, Platform} from 'react-native';

import {normalizeDegrees, RADIANS_PER_DEGREE} from '@utils/geo';

/** The sine of 10 degrees. A flatter phone gives no sign of which long edge is the upper one. */
const MIN_EDGE_ELEVATION = 0.17;

/** Rotates the phone's axes to the world's: east, north, up on Android; north, west, up on iOS. */
interface Quaternion {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
}

/** The columns of the rotation matrix: where the right edge, top edge and screen point. */
function getPhoneAxes({qx, qy, qz, qw}: Quaternion) {
  return {
    right: {x: 1 - 2 * (qy * qy + qz * qz), y: 2 * (qx * qy + qw * qz), z: 2 * (qx * qz - qw * qy)},
    top: {x: 2 * (qx * qy - qw * qz), y: 1 - 2 * (qx * qx + qz * qz)},
    normal: {x: 2 * (qx * qz + qw * qy), y: 2 * (qy * qz - qw * qx)},
  };
}

/**
 * Returns a function from the phone's attitude to the direction in which its user faces. Unlike
 * yaw, that direction is also right in landscape, and upright in a car mount.
 */
export function createHeadingConverter(): (attitude: Quaternion) => number {
  let rightEdgeSign = 1;

  return attitude => {
    const {right, top, normal} = getPhoneAxes(attitude);
    if (Math.abs(right.z) > MIN_EDGE_ELEVATION) {
      rightEdgeSign = Math.sign(right.z);
    }
    const {width, height} = Dimensions.get('screen');
    const screenUp =
      width > height ? {x: rightEdgeSign * right.x, y: rightEdgeSign * right.y} : top;

    // A flat phone faces along `screenUp`, and an upright one away from its screen.
    const azimuthDeg =
      Math.atan2(screenUp.x - normal.x, screenUp.y - normal.y) / RADIANS_PER_DEGREE;
    return normalizeDegrees(Platform.OS === 'ios' ? azimuthDeg - 90 : azimuthDeg);
  };
}

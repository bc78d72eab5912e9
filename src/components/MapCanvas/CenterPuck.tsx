import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {dayFlavor} from '@domain/MapStyle/dayFlavor';
import {PUCK_ARROW_PATH} from '@domain/MapStyle/sprites';
import type {MapInsets} from '@services';
import {lightColors} from '@theme/colors';
import {RADIANS_PER_DEGREE} from '@utils/geo';

import {Box} from '../Box/Box';

const SIZE = 70;

/** A fixed view, so it stays still while the camera moves the map under it between fixes. */
export const CenterPuck = memo(({pitchDeg = 0, ...padding}: MapInsets & {pitchDeg?: number}) => {
  const color = dayFlavor.extras.route;
  // Half the true foreshortening keeps the arrow easy to read.
  const height = (SIZE * (1 + Math.cos(pitchDeg * RADIANS_PER_DEGREE))) / 2;
  return (
    <Box
      aria-hidden
      position="absolute"
      alignItems="center"
      justifyContent="center"
      pointerEvents="none"
      {...padding}>
      <Svg width={SIZE} height={height} viewBox="-26 -26 52 52" preserveAspectRatio="none">
        <Circle r={25} fill={color} opacity={0.22} />
        <Circle r={19} fill={lightColors.white} />
        <Path d={PUCK_ARROW_PATH} fill={color} stroke={color} strokeLinejoin="round" />
      </Svg>
    </Box>
  );
});

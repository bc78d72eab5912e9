import {memo, useId} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {nightFlavor} from '@domain/MapStyle/nightFlavor';
import {lightColors} from '@theme/colors';
import type {ColorScheme} from '@types';

import {Box} from '../Box/Box';

const HEIGHT_TO_STATUS_BAR_RATIO = 1.8;

/** Keeps the clock and the status icons legible over the map. */
export const StatusBarGradient = memo(({colorScheme}: {colorScheme: ColorScheme}) => {
  const gradientId = useId();
  const height = useSafeAreaInsets().top * HEIGHT_TO_STATUS_BAR_RATIO;
  const color = colorScheme === 'dark' ? nightFlavor.earth : lightColors.white;
  return (
    <Box aria-hidden position="absolute" top={0} left={0} right={0} pointerEvents="none">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={color} stopOpacity={0.88} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </Box>
  );
});

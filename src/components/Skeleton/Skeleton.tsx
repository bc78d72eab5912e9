import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {Box, type BoxProps} from '../Box/Box';

const PULSE_DURATION_MS = 800;
const DIMMED_OPACITY = 0.45;

/** A pulsing block that stands for content that is loading. */
export function Skeleton(props: BoxProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({flex: 1, opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(DIMMED_OPACITY, {duration: PULSE_DURATION_MS}), -1, true);
  }, [opacity]);

  return (
    <Box height={14} borderRadius="tag" overflow="hidden" {...props}>
      <Animated.View style={pulseStyle}>
        <Box flex={1} backgroundColor="divider" />
      </Animated.View>
    </Box>
  );
}

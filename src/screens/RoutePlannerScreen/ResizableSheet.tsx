import {type PropsWithChildren, type ReactNode, useEffect, useMemo} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {Box, SheetHandle, SheetPanel} from '@components';
import {clampNumber} from '@utils/number';

const DRAG_THRESHOLD = 8;
/** A released drag is projected this far ahead at its last velocity. */
const MOMENTUM_S = 0.15;

interface ResizableSheetProps extends PropsWithChildren {
  /** The heights at which the sheet rests, in ascending order. */
  snapHeights: number[];
  snapIndex: number;
  onSnapIndexChange(snapIndex: number): void;
  /** Dragging the header resizes the sheet. */
  header: ReactNode;
}

/**
 * A controlled sheet. `BottomSheet` can stop between snap points when they change during its
 * animation, and the planner's change with each tab, status and added stop.
 */
export function ResizableSheet({
  snapHeights,
  snapIndex,
  onSnapIndexChange,
  header,
  children,
}: ResizableSheetProps) {
  const restingHeight = snapHeights[snapIndex];
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({height: height.value}));

  useEffect(() => {
    height.value = withTiming(restingHeight);
  }, [height, restingHeight]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({translationY}) => {
          height.value = clampNumber(
            restingHeight - translationY,
            snapHeights[0],
            Math.max(...snapHeights),
          );
        })
        .onEnd(({translationY, velocityY}) => {
          const projectedHeight = restingHeight - translationY - velocityY * MOMENTUM_S;
          const distances = snapHeights.map(snapHeight => Math.abs(snapHeight - projectedHeight));
          const nearestIndex = distances.indexOf(Math.min(...distances));
          height.value = withTiming(snapHeights[nearestIndex]);
          onSnapIndexChange(nearestIndex);
        }),
    [height, restingHeight, snapHeights, onSnapIndexChange],
  );

  return (
    <Animated.View style={heightStyle}>
      <SheetPanel flex={1}>
        <GestureDetector gesture={dragGesture}>
          <Box>
            <SheetHandle />
            {header}
          </Box>
        </GestureDetector>
        {children}
      </SheetPanel>
    </Animated.View>
  );
}

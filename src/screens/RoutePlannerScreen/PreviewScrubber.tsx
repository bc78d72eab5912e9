import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {Box} from '@components';
import type {IndexedRoute} from '@domain/Navigation/navigationTypes';
import {useFormatter} from '@hooks/useFormatter';
import {sizes} from '@theme/metrics';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
const TICK_SIZE = 4;
const MIN_TICK_SPACING = 8;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const ManeuverTicks = memo(
  ({
    indexedRoute: {stepOffsetsM, lengthM},
    trackWidth,
  }: {
    indexedRoute: IndexedRoute;
    trackWidth: number;
  }) => {
    const slots = stepOffsetsM
      .slice(1, -1)
      .map(offsetM => Math.round(((offsetM / lengthM) * trackWidth) / MIN_TICK_SPACING));

    return [...new Set(slots)].map(slot => (
      <Box
        key={slot}
        position="absolute"
        left={slot * MIN_TICK_SPACING + (THUMB_SIZE - TICK_SIZE) / 2}
        width={TICK_SIZE}
        height={TICK_SIZE}
        borderRadius="pill"
        backgroundColor="secondary"
      />
    ));
  },
);

interface PreviewScrubberProps {
  indexedRoute: IndexedRoute;
  offsetM: number;
  onSeek(offsetM: number): void;
}

export function PreviewScrubber({indexedRoute, offsetM, onSeek}: PreviewScrubberProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const [trackWidth, setTrackWidth] = useState(1);
  const {lengthM} = indexedRoute;
  const thumbLeft = (offsetM / lengthM) * trackWidth;

  const gesture = useMemo(() => {
    const seekToTouch = ({x}: {x: number}) => onSeek(((x - THUMB_SIZE / 2) / trackWidth) * lengthM);
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(seekToTouch)
      .onUpdate(seekToTouch);
  }, [lengthM, onSeek, trackWidth]);

  return (
    <GestureDetector gesture={gesture}>
      <Box
        accessible
        role="slider"
        aria-label={t('planner.preview.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((offsetM / lengthM) * 100)}
        aria-valuetext={formatDistance(offsetM)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onSeek(
            offsetM + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_FRACTION * lengthM,
          )
        }
        onLayout={({nativeEvent: {layout}}) => setTrackWidth(layout.width - THUMB_SIZE)}>
        <Box height={sizes.touchTarget} justifyContent="center" pointerEvents="none">
          <Box height={TRACK_HEIGHT} borderRadius="pill" backgroundColor="divider" />
          <Box
            position="absolute"
            width={thumbLeft + THUMB_SIZE / 2}
            height={TRACK_HEIGHT}
            borderRadius="pill"
            backgroundColor="primary"
          />
          <ManeuverTicks indexedRoute={indexedRoute} trackWidth={trackWidth} />
          <Box
            position="absolute"
            left={thumbLeft}
            width={THUMB_SIZE}
            height={THUMB_SIZE}
            borderRadius="pill"
            borderWidth={6}
            borderColor="primary"
            backgroundColor="surface"
          />
        </Box>
      </Box>
    </GestureDetector>
  );
}

import {useCallback, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {sizes} from '@theme/metrics';
import type {Schematic, SchematicPoint} from '@types';

import {
  type Camera,
  clampCamera,
  getInitialCamera,
  getMinZoom,
  MAX_ZOOM,
  quantizeCamera,
  unprojectPoint,
  type Viewport,
  zoomCamera,
} from './schematicCamera';

const ANIMATION = {duration: 400, easing: Easing.out(Easing.cubic)};
/** A fling travels as far as this long at its release speed, which the easing then starts at. */
const FLING_DURATION_S = ANIMATION.duration / 3 / 1000;
const MAX_INITIAL_FONT_SCALE = 2;
const REVEAL_MARGIN = 24;
/** The floating buttons cover this much of the right edge. */
const BUTTON_COLUMN_WIDTH = sizes.mapButton + sizes.screenGutter;

export function useSchematicCamera(schematic: Schematic, viewport: Viewport) {
  const {bounds} = schematic;
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_INITIAL_FONT_SCALE);
  const initialCamera = getInitialCamera(schematic, viewport, fontScale);
  const minZoom = getMinZoom(bounds, viewport);
  const camera = useSharedValue({...initialCamera});
  const [renderCamera, setRenderCamera] = useState(quantizeCamera(initialCamera));

  useAnimatedReaction(
    () => quantizeCamera(camera.get()),
    (next, previous) => {
      const {x, y, zoom} = previous ?? next;
      if (next.x !== x || next.y !== y || next.zoom !== zoom) {
        scheduleOnRN(setRenderCamera, next);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, zoom} = camera.get();
    return {transform: [{scale: zoom}, {translateX: -x}, {translateY: -y}]};
  });

  const animateCamera = useCallback(
    (target: Camera) => {
      'worklet';
      camera.set(withTiming({...clampCamera(target, bounds, viewport)}, ANIMATION));
    },
    [camera, bounds, viewport],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {x, y, zoom} = camera.get();
        const target = {x: x - changeX / zoom, y: y - changeY / zoom, zoom};
        camera.set(clampCamera(target, bounds, viewport));
      })
      .onEnd(({velocityX, velocityY}) => {
        const {x, y, zoom} = camera.get();
        const factor = FLING_DURATION_S / zoom;
        animateCamera({x: x - velocityX * factor, y: y - velocityY * factor, zoom});
      });
    const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      const current = camera.get();
      const zoom = clamp(current.zoom * scaleChange, minZoom, MAX_ZOOM);
      const pivot = unprojectPoint(current, viewport, {x: focalX, y: focalY});
      camera.set(clampCamera(zoomCamera(current, zoom, pivot), bounds, viewport));
    });
    return Gesture.Simultaneous(pan, pinch);
  }, [animateCamera, camera, bounds, viewport, minZoom]);

  /** Centres `point` unless it is in view already. */
  const revealPoint = useCallback(
    (point: SchematicPoint) => {
      const {x, y, zoom} = camera.get();
      const isInView =
        (point.x - x) * zoom < viewport.width / 2 - BUTTON_COLUMN_WIDTH &&
        Math.abs(point.x - x) * zoom < viewport.width / 2 - REVEAL_MARGIN &&
        Math.abs(point.y - y) * zoom < viewport.height / 2 - REVEAL_MARGIN;
      if (!isInView) {
        animateCamera({x: point.x, y: point.y, zoom});
      }
    },
    [animateCamera, camera, viewport],
  );

  function multiplyZoom(factor: number) {
    const current = camera.get();
    animateCamera({...current, zoom: clamp(current.zoom * factor, minZoom, MAX_ZOOM)});
  }

  return {camera, renderCamera, animatedStyle, gesture, revealPoint, multiplyZoom};
}

import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {Box} from '@components';
import {findPressedNode, getPressedStationId} from '@domain/Transit/schematicGeometry';
import type {SchematicPoint} from '@types';

import {unprojectPoint, type Viewport} from './schematicCamera';
import {type SchematicContent, SchematicDrawing} from './SchematicDrawing';
import {useSchematicCamera} from './useSchematicCamera';
import {ZoomButtons} from './ZoomButtons';

const MAX_TAP_DISTANCE = 10;

interface SchematicViewProps extends SchematicContent {
  /** The diagram pans to this station when it changes. */
  revealedStationId?: string;
  onPressStation(stationId: string): void;
}

function InteractiveSchematic({
  viewport,
  revealedStationId,
  onPressStation,
  ...content
}: SchematicViewProps & {viewport: Viewport}) {
  const {t} = useTranslation();
  const {schematic, index} = content;
  const {camera, renderCamera, animatedStyle, gesture, revealPoint, multiplyZoom} =
    useSchematicCamera(schematic, viewport);
  const revealedNode = schematic.nodes.find(({stationIds}) =>
    stationIds.some(stationId => stationId === revealedStationId),
  );

  useEffect(() => {
    if (revealedNode) {
      revealPoint(revealedNode);
    }
  }, [revealedNode, revealPoint]);

  function pressPoint(viewportPoint: SchematicPoint) {
    const current = camera.get();
    const point = unprojectPoint(current, viewport, viewportPoint);
    const node = findPressedNode(schematic, point, current.zoom);
    if (node) {
      onPressStation(getPressedStationId(index, node, point));
    }
  }

  const tap = Gesture.Tap()
    .withTestId('schematic-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(event => pressPoint(event));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <Box accessible role="img" aria-label={t('transit.diagram.label')} flex={1}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.passive, animatedStyle]}>
            <SchematicDrawing {...content} camera={renderCamera} viewport={viewport} />
          </Animated.View>
        </Box>
      </GestureDetector>
      <ZoomButtons viewportHeight={viewport.height} onZoom={multiplyZoom} />
    </>
  );
}

/** A diagram with pinch, pan and zoom buttons. It draws beyond its own box, so a parent clips it. */
export function SchematicView(props: SchematicViewProps) {
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function measureViewport({nativeEvent: {layout}}: LayoutChangeEvent) {
    const {width, height} = layout;
    // A hidden screen reports a size of zero, which must not move the camera.
    if (height > 0 && (width !== viewport?.width || height !== viewport.height)) {
      setViewport({width, height});
    }
  }

  return (
    <Box testID="schematic" flex={1} onLayout={measureViewport}>
      {viewport && <InteractiveSchematic {...props} viewport={viewport} />}
    </Box>
  );
}

const styles = StyleSheet.create({passive: {pointerEvents: 'none'}});

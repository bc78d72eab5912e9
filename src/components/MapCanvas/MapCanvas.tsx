import {ThemeProvider} from '@shopify/restyle';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {type CameraTarget, MAX_ZOOM, MIN_ZOOM, type ViewSize} from '@domain/MapStyle/camera';
import type {Overlay} from '@domain/MapStyle/overlays/overlay';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {useServices} from '@hooks/useServices';
import type {MapInsets, MapViewProps} from '@services';
import {sizes, spacing} from '@theme/metrics';
import {themes} from '@theme/theme';
import type {ColorScheme} from '@types';

import {Box} from '../Box/Box';
import {CenterPuck} from './CenterPuck';
import {MapCredit} from './MapCredit';
import {StatusBarGradient} from './StatusBarGradient';
import {useMapCamera} from './useMapCamera';
import {useMapLayers} from './useMapLayers';

/** With a 24-wide icon, this gives a 48-wide touch target. */
const PRESS_RADIUS = 12;
const NO_INSETS: MapInsets = {top: 0, right: 0, bottom: 0, left: 0};

type MapCallbacks = Pick<
  MapViewProps,
  'onPress' | 'onLongPress' | 'onUserGesture' | 'onViewportChange' | 'onViewportIdle'
>;

export interface MapCanvasProps extends MapCallbacks {
  /** Applied when its identity changes. Undefined leaves the camera where it is. */
  camera?: CameraTarget;
  overlays?: readonly (Overlay | null | undefined | false)[];
  /** What the screen's bars and panels cover. It places the credit and pads the camera. */
  insets?: Partial<MapInsets>;
  /** Overrides the app's theme. */
  colorScheme?: ColorScheme;
  /** Uses the guidance style, and leaves `MapCredit` for the screen to place among its controls. */
  isGuidance?: boolean;
  /** Draws the navigation puck at the camera's centre. */
  hasCenterPuck?: boolean;
  /** Shown above the credit. */
  scaleBar?: ReactNode;
  /** Keeps the credit clear of a button in the bottom right corner. */
  hasCornerButton?: boolean;
}

/** The map of every screen. It fills its parent, behind any later sibling. */
export function MapCanvas({
  camera: target,
  overlays = [],
  insets: partialInsets,
  colorScheme: colorSchemeOverride,
  isGuidance = false,
  hasCenterPuck,
  scaleBar,
  hasCornerButton,
  onUserGesture,
  ...callbacks
}: MapCanvasProps) {
  const {t} = useTranslation();
  const {MapView} = useServices().mapRenderer;
  const appColorScheme = useAppColorScheme();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<ViewSize>(windowSize);
  const [creditHeight, measureCredit] = useMeasuredHeight();
  const colorScheme = colorSchemeOverride ?? appColorScheme;
  const insets = {...NO_INSETS, ...partialInsets};
  const {camera, releaseTarget} = useMapCamera(target, size, insets, isGuidance ? 0 : creditHeight);
  const layers = useMapLayers(
    overlays.flatMap(overlay => overlay || []),
    colorScheme,
    isGuidance,
  );

  function handleUserGesture() {
    releaseTarget();
    onUserGesture?.();
  }

  return (
    <ThemeProvider theme={themes[colorScheme]}>
      <Box
        backgroundColor="background"
        style={StyleSheet.absoluteFill}
        // A hidden screen reports a size of zero, which must not move the camera.
        onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setSize(layout)}>
        <MapView
          {...layers}
          {...callbacks}
          accessibilityLabel={t('map.title')}
          camera={camera}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          pressRadius={PRESS_RADIUS}
          onUserGesture={handleUserGesture}
        />
        <StatusBarGradient colorScheme={colorScheme} />
        {hasCenterPuck && <CenterPuck pitchDeg={camera.pitchDeg} {...camera.padding} />}
        <Box
          position="absolute"
          left={insets.left}
          right={insets.right + (hasCornerButton ? sizes.mapButton + spacing.xs : 0)}
          bottom={insets.bottom}
          gap="xs"
          paddingHorizontal="lg"
          alignItems="flex-start"
          pointerEvents="none">
          {scaleBar}
          {!isGuidance && <MapCredit paddingBottom="sm" onLayout={measureCredit} />}
        </Box>
      </Box>
    </ThemeProvider>
  );
}

import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type PropsWithChildren, type ReactNode, useMemo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '@hooks/useBottomInset';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import type {MapInsets} from '@services';
import {sizes, spacing} from '@theme/metrics';

import {Box} from '../Box/Box';
import {MapLayout} from '../MapLayout/MapLayout';
import {Row} from '../Row/Row';
import {ScreenScrollView} from '../Screen/ScreenScrollView';
import {DRAGGABLE_SHEET_PROPS, SHEET_HANDLE_HEIGHT} from '../Sheet/draggableSheet';
import {SheetHandleButton} from './SheetHandleButton';
import {EXPANDED_INDEX, getSnapHeights, RESTING_INDEX} from './snapHeights';
import {useSnapIndex} from './useSnapIndex';

const TOP_CONTROLS_HEIGHT = sizes.mapButton + 2 * spacing.sm;
/** The content fades in over this fraction of the way from collapsed to resting. */
const FADE_RANGE = 0.2;

interface MapSheetLayoutProps extends PropsWithChildren {
  /** `insets` are the safe area and the sheet. */
  renderMap(insets: MapInsets): ReactNode;
  topControls: ReactNode;
  /** Stays in view above the scrolling children, and is all that a collapsed sheet shows. */
  header: ReactNode;
}

function PortraitLayout({renderMap, topControls, header, children}: MapSheetLayoutProps) {
  const frame = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [measuredHeight, measureScreen] = useMeasuredHeight();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const {snapIndex, setSnapIndex, animatedIndex} = useSnapIndex();
  // Otherwise a collapsed sheet would show a strip of its content behind the home indicator.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() / FADE_RANGE),
  }));

  const topInset = safeArea.top + TOP_CONTROLS_HEIGHT;
  const maxHeight = (measuredHeight || frame.height) - topInset;
  const snapHeights = useMemo(
    () => getSnapHeights({maxHeight, headerHeight: headerHeight + bottomInset, contentHeight}),
    [maxHeight, headerHeight, bottomInset, contentHeight],
  );

  return (
    <Box flex={1} backgroundColor="background" onLayout={measureScreen}>
      {renderMap({...safeArea, bottom: snapHeights[Math.min(snapIndex, RESTING_INDEX)]})}
      <Row
        justifyContent="space-between"
        paddingHorizontal="lg"
        pointerEvents="box-none"
        style={{marginTop: safeArea.top + spacing.sm}}>
        {topControls}
      </Row>
      <BottomSheet
        {...DRAGGABLE_SHEET_PROPS}
        handleComponent={null}
        animateOnMount={false}
        snapPoints={snapHeights}
        topInset={topInset}
        index={snapIndex}
        animatedIndex={animatedIndex}
        onChange={setSnapIndex}>
        <Box onLayout={measureHeader} style={{paddingTop: SHEET_HANDLE_HEIGHT}}>
          {header}
          <SheetHandleButton
            isExpanded={snapIndex === EXPANDED_INDEX}
            onPress={() => setSnapIndex((snapIndex + 1) % snapHeights.length)}
          />
        </Box>
        <BottomSheetScrollView>
          <Animated.View style={[{paddingBottom: bottomInset}, fadeStyle]}>
            <Box paddingHorizontal="lg" paddingBottom="lg" onLayout={measureContent}>
              {children}
            </Box>
          </Animated.View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Box>
  );
}

/** A map with controls along its top, and a draggable sheet or, in landscape, a side panel. */
export function MapSheetLayout(props: MapSheetLayoutProps) {
  const {header, children, ...mapProps} = props;

  return useSidePanelWidth() > 0 ? (
    <MapLayout {...mapProps}>
      {header}
      <ScreenScrollView>{children}</ScreenScrollView>
    </MapLayout>
  ) : (
    <PortraitLayout {...props} />
  );
}

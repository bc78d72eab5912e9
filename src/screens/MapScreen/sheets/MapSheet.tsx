import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type PropsWithChildren, useLayoutEffect, useMemo} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box, DRAGGABLE_SHEET_PROPS, SHEET_HANDLE_HEIGHT, SheetHeader} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import {spacing} from '@theme/metrics';

const RESTING_HEIGHT_RATIO = 0.5;
/** Shows the Place sheet's buttons on the smallest phones. */
const MIN_RESTING_HEIGHT = 310;

export interface SheetCallbacks {
  onClose(): void;
  /** Reports the height at which the sheet rests, before the user expands it. */
  onHeightChange(height: number): void;
}

interface MapSheetProps extends SheetCallbacks, PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** Rests at half the screen, expands to fit its content and closes when dragged down. */
export function MapSheet({title, subtitle, onClose, onHeightChange, children}: MapSheetProps) {
  const frame = useSafeAreaFrame();
  const {top, bottom, left} = useSafeAreaInsets();
  const sideWidth = useSidePanelWidth();
  // With large text, a fixed header could leave no room for the content.
  const hasScrollingHeader = useIsLargeText();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [bodyHeight, measureBody] = useMeasuredHeight();

  const contentHeight = headerHeight && bodyHeight ? headerHeight + bodyHeight : Infinity;
  const fullHeight = Math.min(SHEET_HANDLE_HEIGHT + contentHeight, frame.height - top - spacing.sm);
  const halfHeight = Math.max(frame.height * RESTING_HEIGHT_RATIO, MIN_RESTING_HEIGHT);
  const restingHeight = sideWidth ? fullHeight : Math.min(fullHeight, halfHeight);
  // Both stay when they are equal: an expanded sheet that loses its snap point does not move.
  const snapPoints = useMemo(() => [restingHeight, fullHeight], [restingHeight, fullHeight]);

  useLayoutEffect(() => onHeightChange(restingHeight), [onHeightChange, restingHeight]);

  const header = (
    <Box paddingBottom="sm" style={{paddingLeft: left}} onLayout={measureHeader}>
      <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
    </Box>
  );

  return (
    <BottomSheet
      {...DRAGGABLE_SHEET_PROPS}
      enablePanDownToClose
      snapPoints={snapPoints}
      topInset={top}
      style={{width: sideWidth || frame.width}}
      onClose={onClose}>
      {!hasScrollingHeader && header}
      <BottomSheetScrollView>
        {hasScrollingHeader && header}
        <Box style={{paddingBottom: bottom + spacing.sm, paddingLeft: left}} onLayout={measureBody}>
          {children}
        </Box>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

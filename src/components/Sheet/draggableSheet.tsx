import type {BottomSheetBackgroundProps, BottomSheetProps} from '@gorhom/bottom-sheet';

import {Box} from '../Box/Box';
import {SheetPanel} from './SheetPanel';

export const SHEET_HANDLE_HEIGHT = 18;

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <SheetPanel pointerEvents="none" style={style} />;
}

export function SheetHandle() {
  return (
    <Box height={SHEET_HANDLE_HEIGHT} alignItems="center" justifyContent="center">
      <Box width={36} height={4} borderRadius="pill" backgroundColor="outline" opacity={0.45} />
    </Box>
  );
}

/** The app's look for a `BottomSheet` with explicit snap points. */
export const DRAGGABLE_SHEET_PROPS = {
  // An accessible container would hide its controls from VoiceOver.
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  enableDynamicSizing: false,
  enableOverDrag: false,
} satisfies Partial<BottomSheetProps>;

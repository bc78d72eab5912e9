import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import {spacing} from '@theme/metrics';

import {Box} from '../Box/Box';
import {SheetPanel} from '../Sheet/SheetPanel';

interface MapPanelProps extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  /** The main action, which stays in view while `children` scroll. */
  footer?: ReactNode;
}

/** A panel over a map: along the bottom in portrait, and in the bottom left corner in landscape. */
export function MapPanel({onLayout, footer, children}: MapPanelProps) {
  const {bottom, left} = useSafeAreaInsets();
  const sidePanelWidth = useSidePanelWidth();
  const placement =
    sidePanelWidth > 0
      ? {left: left + spacing.lg, width: sidePanelWidth - left - spacing.lg}
      : {left: 0, right: 0};

  return (
    <SheetPanel
      position="absolute"
      bottom={0}
      maxHeight={sidePanelWidth > 0 ? '92%' : '78%'}
      gap="sm"
      paddingTop="lg"
      style={{paddingBottom: Math.max(bottom, spacing.lg)}}
      onLayout={onLayout}
      {...placement}>
      <ScrollView bounces={false}>
        <Box gap="sm" paddingHorizontal="lg">
          {children}
        </Box>
      </ScrollView>
      {footer && <Box paddingHorizontal="lg">{footer}</Box>}
    </SheetPanel>
  );
}

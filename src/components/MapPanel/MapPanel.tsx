import type {PropsWithChildren} from 'react';
import {ScrollView, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import {spacing} from '@theme/metrics';

import {Box} from '../Box/Box';
import {SheetPanel} from '../Sheet/SheetPanel';

/** A panel over a map: along the bottom in portrait, and in the bottom left corner in landscape. */
export function MapPanel({onLayout, children}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>) {
  const {bottom, left} = useSafeAreaInsets();
  const sidePanelWidth = useSidePanelWidth();
  const placement =
    sidePanelWidth > 0
      ? {left: left + spacing.lg, width: sidePanelWidth - left - spacing.lg}
      : {left: 0, right: 0};

  return (
    <SheetPanel position="absolute" bottom={0} maxHeight="92%" onLayout={onLayout} {...placement}>
      <ScrollView bounces={false}>
        <Box gap="sm" padding="lg" style={{paddingBottom: Math.max(bottom, spacing.lg)}}>
          {children}
        </Box>
      </ScrollView>
    </SheetPanel>
  );
}

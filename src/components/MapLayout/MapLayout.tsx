import type {PropsWithChildren, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '@hooks/useBottomInset';
import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import type {MapInsets} from '@services';
import {spacing} from '@theme/metrics';

import {Box} from '../Box/Box';
import {Row} from '../Row/Row';
import {SheetPanel} from '../Sheet/SheetPanel';

interface MapLayoutProps extends PropsWithChildren {
  /** `insets` are the safe area and the panel. */
  renderMap(insets: MapInsets): ReactNode;
  topControls: ReactNode;
  /** In portrait. */
  maxPanelHeight?: `${number}%`;
}

/** A map with controls along its top, and a panel below it or, in landscape, at its left. */
export function MapLayout({renderMap, topControls, maxPanelHeight, children}: MapLayoutProps) {
  const safeArea = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sideWidth = useSidePanelWidth();
  const [panelHeight, measurePanel] = useMeasuredHeight();
  const insets = sideWidth
    ? {...safeArea, left: sideWidth, bottom: bottomInset}
    : {...safeArea, bottom: panelHeight};

  return (
    <Box flex={1} justifyContent="flex-end" backgroundColor="background">
      {renderMap(insets)}
      <Row
        position="absolute"
        top={insets.top + spacing.sm}
        left={insets.left + spacing.lg}
        right={insets.right + spacing.lg}
        gap="sm"
        justifyContent="space-between"
        pointerEvents="box-none">
        {topControls}
      </Row>
      <SheetPanel
        flexShrink={1}
        width={sideWidth || '100%'}
        maxHeight={sideWidth ? '100%' : maxPanelHeight}
        paddingTop="lg"
        style={{marginTop: safeArea.top + spacing.sm, paddingLeft: safeArea.left}}
        onLayout={measurePanel}>
        {children}
      </SheetPanel>
    </Box>
  );
}

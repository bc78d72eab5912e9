import {useState} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import type {MapInsets} from '@services';
import {sizes, spacing} from '@theme/metrics';

/** The map keeps the window's height, so that hiding the tab bar under a sheet does not resize it. */
export function useMapLayout(hasSheet: boolean) {
  const {height} = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const sidePanelWidth = useSidePanelWidth();
  const [sheetHeight, setSheetHeight] = useState(0);

  const sheetInsets = sidePanelWidth ? {left: sidePanelWidth} : {bottom: sheetHeight};
  const controlInsets: MapInsets = {
    ...safeArea,
    ...(hasSheet ? sheetInsets : {bottom: safeArea.bottom + sizes.tabBar}),
  };
  const mapInsets = {...controlInsets, top: safeArea.top + spacing.sm + sizes.searchBar};

  return {height, isLandscape: sidePanelWidth > 0, controlInsets, mapInsets, setSheetHeight};
}

import {useState} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import type {MapInsets} from '@services';
import {sizes, spacing} from '@theme/metrics';

const SIDE_SHEET_WIDTH = 360;

/** In landscape a sheet is a panel at the left, because one across the bottom would hide the map. */
export function useSideSheetWidth(): number | null {
  const {width, height} = useSafeAreaFrame();
  const {left} = useSafeAreaInsets();
  return width > height ? left + SIDE_SHEET_WIDTH : null;
}

/** The map keeps the window's height, so that hiding the tab bar under a sheet does not resize it. */
export function useMapLayout(hasSheet: boolean) {
  const {height} = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const sideSheetWidth = useSideSheetWidth();
  const [sheetHeight, setSheetHeight] = useState(0);

  const sheetInsets = sideSheetWidth ? {left: sideSheetWidth} : {bottom: sheetHeight};
  const controlInsets: MapInsets = {
    ...safeArea,
    ...(hasSheet ? sheetInsets : {bottom: safeArea.bottom + sizes.tabBar}),
  };
  const mapInsets = {...controlInsets, top: safeArea.top + spacing.sm + sizes.searchBar};

  return {height, controlInsets, mapInsets, setSheetHeight};
}

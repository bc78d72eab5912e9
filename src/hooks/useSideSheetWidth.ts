import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

const SIDE_SHEET_WIDTH = 360;

/** In landscape a sheet is a panel at the left, because one across the bottom would hide the map. */
export function useSideSheetWidth(): number | null {
  const {width, height} = useSafeAreaFrame();
  const {left} = useSafeAreaInsets();
  return width > height ? left + SIDE_SHEET_WIDTH : null;
}

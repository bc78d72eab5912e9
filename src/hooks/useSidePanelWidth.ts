import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

const MAX_CONTENT_WIDTH = 360;
const MAX_WIDTH_FRACTION = 0.55;

/** Width of the column that holds a map screen's panels in landscape. It is 0 in portrait. */
export function useSidePanelWidth(): number {
  const {width, height} = useSafeAreaFrame();
  const {left} = useSafeAreaInsets();
  return width > height ? left + Math.min(MAX_CONTENT_WIDTH, width * MAX_WIDTH_FRACTION) : 0;
}

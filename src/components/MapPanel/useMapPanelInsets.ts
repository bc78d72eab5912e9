import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useMeasuredHeight} from '@hooks/useMeasuredHeight';
import {useSidePanelWidth} from '@hooks/useSidePanelWidth';

/** The map area that a `MapPanel` and the system bars leave free. Pass it `measurePanel`. */
export function useMapPanelInsets() {
  const {top, right, bottom} = useSafeAreaInsets();
  const sidePanelWidth = useSidePanelWidth();
  const [panelHeight, measurePanel] = useMeasuredHeight();
  const isLandscape = sidePanelWidth > 0;

  return {
    insets: {top, right, bottom: isLandscape ? bottom : panelHeight, left: sidePanelWidth},
    isLandscape,
    measurePanel,
  };
}

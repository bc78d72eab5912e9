import {useWindowDimensions} from 'react-native';

import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

/** Whether the phone's text size is too large for labels to share a row, so that they must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_TEXT_MAX_SCALE;
}

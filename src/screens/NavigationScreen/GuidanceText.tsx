import type {ComponentProps} from 'react';

import {Text} from '@components';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

/** Text over the guidance map. It is large already, and scales less so that the road stays visible. */
export function GuidanceText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE} {...props} />;
}

import {useBottomInset} from '@hooks/useBottomInset';
import {spacing} from '@theme/metrics';

import {Box, type BoxProps} from '../Box/Box';

/** Holds a screen's main actions above the home indicator. */
export function ScreenFooter(props: BoxProps) {
  const paddingBottom = Math.max(useBottomInset(), spacing.md);

  return (
    <Box
      gap="sm"
      paddingHorizontal="lg"
      paddingTop="md"
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="divider"
      style={{paddingBottom}}
      {...props}
    />
  );
}

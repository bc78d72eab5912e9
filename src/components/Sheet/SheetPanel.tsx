import {shadows} from '@theme/metrics';

import {Box, type BoxProps} from '../Box/Box';

/** A fixed surface with rounded top corners, at the bottom of a screen. */
export function SheetPanel({style, ...boxProps}: BoxProps) {
  return (
    <Box
      backgroundColor="surface"
      borderWidth={1}
      borderBottomWidth={0}
      borderColor="cardBorder"
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      style={[shadows.sheet, style]}
      {...boxProps}
    />
  );
}

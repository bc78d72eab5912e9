import type {ComponentProps} from 'react';

import type {MapInsets} from '@services';
import {spacing} from '@theme/metrics';

import {IconButton} from '../IconButton/IconButton';

interface MapCornerButtonProps extends ComponentProps<typeof IconButton> {
  insets: MapInsets;
}

/** Floats in the bottom right corner of the area that `insets` leave. */
export function MapCornerButton({insets, ...buttonProps}: MapCornerButtonProps) {
  return (
    <IconButton
      variant="floating"
      color="primary"
      position="absolute"
      right={insets.right + spacing.lg}
      bottom={insets.bottom + spacing.md}
      {...buttonProps}
    />
  );
}

import {createText} from '@shopify/restyle';
import type {ComponentProps} from 'react';

import type {Theme} from '@theme/theme';
import {getMaxFontScale, type TextVariant} from '@theme/typography';

const ThemedText = createText<Theme>();

interface TextProps extends Omit<ComponentProps<typeof ThemedText>, 'variant'> {
  variant?: TextVariant;
}

/** Follows the phone's text size up to the limit of its variant. */
export function Text({variant = 'body', maxFontSizeMultiplier, ...textProps}: TextProps) {
  return (
    <ThemedText
      variant={variant}
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? getMaxFontScale(variant)}
      {...textProps}
    />
  );
}

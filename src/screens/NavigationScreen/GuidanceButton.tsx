import type {ComponentProps} from 'react';

import {IconButton} from '@components';
import {sizes} from '@theme/metrics';

/** Larger than other map buttons, for a phone at arm's length in a moving car. */
export function GuidanceButton(props: ComponentProps<typeof IconButton>) {
  return (
    <IconButton
      variant="floating"
      width={sizes.button}
      height={sizes.button}
      borderRadius="card"
      {...props}
    />
  );
}

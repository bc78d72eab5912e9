import {shadows} from '@theme/metrics';

import {Box, type BoxProps} from '../Box/Box';

interface CardProps extends BoxProps {
  /** For a card over the map. */
  isFloating?: boolean;
}

export function Card({isFloating, style, ...boxProps}: CardProps) {
  return (
    <Box
      backgroundColor={isFloating ? 'surfaceFloating' : 'surface'}
      borderRadius="card"
      borderWidth={isFloating ? 0 : 1}
      borderColor="cardBorder"
      style={[isFloating ? shadows.floating : shadows.card, style]}
      {...boxProps}
    />
  );
}

import type {PropsWithChildren} from 'react';

import {Box} from '../Box/Box';

interface CardListItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** One slice of a card, so that the rows of a virtualized list look like a single Card. */
export function CardListItem({index, itemCount, children}: CardListItemProps) {
  const isFirst = index === 0;
  const isLast = index === itemCount - 1;
  const topRadius = isFirst ? 'card' : 'none';
  const bottomRadius = isLast ? 'card' : 'none';

  return (
    <Box
      backgroundColor="surface"
      borderColor="cardBorder"
      borderWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}>
      {children}
    </Box>
  );
}

import {SvgXml} from 'react-native-svg';

import {Box, type BoxProps} from '../Box/Box';

interface ArticleCoverProps extends BoxProps {
  svg: string;
}

/** Crops a cover to the size that the box props give. */
export function ArticleCover({svg, ...boxProps}: ArticleCoverProps) {
  return (
    <Box aria-hidden overflow="hidden" backgroundColor="surfaceMuted" {...boxProps}>
      <SvgXml xml={svg} width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
    </Box>
  );
}

import {Box, type BoxProps} from '../Box/Box';

export function Row(props: BoxProps) {
  return <Box flexDirection="row" alignItems="center" {...props} />;
}

import {Box, type BoxProps} from '../Box/Box';

export function Divider(props: BoxProps) {
  return <Box height={1} backgroundColor="divider" {...props} />;
}

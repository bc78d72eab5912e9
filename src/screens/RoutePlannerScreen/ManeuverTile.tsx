import {Box, ManeuverIcon} from '@components';
import {sizes} from '@theme/metrics';
import type {Step} from '@types';

export function ManeuverTile({step, isFilled}: {step: Step; isFilled: boolean}) {
  return (
    <Box
      width={sizes.iconContainer}
      height={sizes.iconContainer}
      alignItems="center"
      justifyContent="center"
      borderRadius="tile"
      backgroundColor={isFilled ? 'primary' : 'primaryContainer'}>
      <ManeuverIcon step={step} color={isFilled ? 'onPrimary' : 'primary'} size={22} />
    </Box>
  );
}

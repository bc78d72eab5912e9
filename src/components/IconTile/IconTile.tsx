import {sizes} from '@theme/metrics';
import {type Tone, tones} from '@theme/tones';

import {Box} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';

const ICON_TO_TILE_RATIO = 0.55;

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A solid fill behind a white icon, instead of a tone. */
  fillColor?: string;
  isRound?: boolean;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  fillColor,
  isRound,
  size = sizes.iconContainer,
}: IconTileProps) {
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={isRound ? 'pill' : 'tile'}
      backgroundColor={tones[tone].fill}
      style={fillColor ? {backgroundColor: fillColor} : undefined}>
      <Icon
        name={icon}
        color={fillColor ? 'white' : tones[tone].content}
        size={Math.round(size * ICON_TO_TILE_RATIO)}
      />
    </Box>
  );
}

import {shadows, sizes} from '@theme/metrics';
import type {ThemeColor} from '@theme/theme';

import {Icon, type IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {PressableBox, type PressableBoxProps} from '../PressableBox/PressableBox';

interface IconButtonProps extends Omit<PressableBoxProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ThemeColor;
  /** `floating` sits over a map or picture; `muted` is a grey disc, such as a sheet's Close. */
  variant?: 'plain' | 'floating' | 'muted';
}

export function IconButton({icon, label, color, variant = 'plain', ...boxProps}: IconButtonProps) {
  const isFloating = variant === 'floating';

  return (
    <PressableBox
      aria-label={label}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
      borderRadius="control"
      backgroundColor={isFloating ? 'surfaceFloating' : 'transparent'}
      style={isFloating && shadows.floating}
      {...boxProps}>
      {variant === 'muted' ? (
        <IconTile icon={icon} tone="neutral" isRound />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </PressableBox>
  );
}

import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {ComponentProps} from 'react';

import {useAppTheme} from '@hooks/useAppTheme';
import {sizes} from '@theme/metrics';
import type {ThemeColor} from '@theme/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ThemeColor;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({name, color = 'text', size = sizes.icon}: IconProps) {
  const {colors} = useAppTheme();
  return <MaterialIcons aria-hidden name={name} color={colors[color]} size={size} />;
}

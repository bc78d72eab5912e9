import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';
import type {ThemeColor} from '@theme/theme';

import {Icon, type IconName} from '../Icon/Icon';
import {PressableBox, type PressableBoxProps} from '../PressableBox/PressableBox';
import {Spinner} from '../Spinner/Spinner';
import {Text} from '../Text/Text';

const BUTTON_COLORS = {
  primary: {fill: 'primary', content: 'onPrimary'},
  tonal: {fill: 'primaryContainer', content: 'primary'},
  danger: {fill: 'dangerContainer', content: 'danger'},
  text: {fill: 'transparent', content: 'primary'},
} satisfies Record<string, {fill: ThemeColor; content: ThemeColor}>;

export interface ButtonProps extends Omit<PressableBoxProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  /** Omitted with large text, where the label needs the width. */
  icon?: IconName;
  /** 48 high instead of 56. */
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  ...boxProps
}: ButtonProps) {
  const {fill, content} = BUTTON_COLORS[variant];
  const isLargeText = useIsLargeText();

  return (
    <PressableBox
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="sm"
      minHeight={isCompact ? sizes.touchTarget : sizes.button}
      paddingHorizontal="lg"
      paddingVertical="xs"
      borderRadius="control"
      backgroundColor={fill}
      {...boxProps}>
      {isLoading && <Spinner color={content} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} color={content} size={22} />}
      <Text variant="action" color={content} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </PressableBox>
  );
}

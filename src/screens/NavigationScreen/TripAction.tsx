import {Button, type ButtonProps, IconButton, type IconName} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

const ICON_COLORS = {
  danger: {color: 'danger', backgroundColor: 'dangerContainer'},
  tonal: {color: 'primary', backgroundColor: 'primaryContainer'},
} as const;

interface TripActionProps extends Pick<ButtonProps, 'label' | 'isCompact' | 'onPress'> {
  variant: keyof typeof ICON_COLORS;
  /** Replaces the label at large text sizes, which leaves the row to the trip's figures. */
  icon: IconName;
}

export function TripAction({icon, variant, isCompact, ...buttonProps}: TripActionProps) {
  return useIsLargeText() ? (
    <IconButton
      icon={icon}
      width={sizes.button}
      height={sizes.button}
      {...ICON_COLORS[variant]}
      {...buttonProps}
    />
  ) : (
    <Button variant={variant} isCompact={isCompact} minWidth="24%" {...buttonProps} />
  );
}

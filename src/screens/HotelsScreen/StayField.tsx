import {type BoxProps, Icon, type IconName, PressableBox, Row, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

interface StayFieldProps {
  label: string;
  value: string | number;
  icon: IconName;
  hasDivider: boolean;
  onPress(): void;
}

/** A column of the stay's card or, with large text, one of its lines. */
export function StayField({label, value, icon, hasDivider, onPress}: StayFieldProps) {
  const dividerWidth = hasDivider ? 1 : 0;
  const layout: BoxProps = useIsLargeText()
    ? {flexDirection: 'row', justifyContent: 'space-between', borderTopWidth: dividerWidth}
    : {flex: 1, justifyContent: 'center', borderLeftWidth: dividerWidth};

  return (
    <PressableBox
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      alignItems="center"
      minHeight={sizes.touchTarget}
      borderColor="divider"
      {...layout}>
      <Text variant="micro" color="textSecondary">
        {label}
      </Text>
      <Row gap="xs">
        <Icon name={icon} color="primary" size={18} />
        <Text variant="itemTitle">{value}</Text>
      </Row>
    </PressableBox>
  );
}

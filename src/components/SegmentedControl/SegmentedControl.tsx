import {useWindowDimensions} from 'react-native';

import {useIsLargeText} from '@hooks/useIsLargeText';
import {shadows, sizes} from '@theme/metrics';

import {Box, type BoxProps} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';
import {PressableBox} from '../PressableBox/PressableBox';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface SegmentedControlProps<Value> extends BoxProps {
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few. Enlarged segments wrap, and with large text they drop their icons. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  ...boxProps
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  const {fontScale} = useWindowDimensions();

  return (
    <Box
      role="radiogroup"
      flexDirection="row"
      flexWrap={fontScale > 1 ? 'wrap' : 'nowrap'}
      maxWidth="100%"
      borderRadius="control"
      backgroundColor="surfaceMuted"
      {...boxProps}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <PressableBox
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            flexShrink={1}
            minWidth={sizes.touchTarget}
            minHeight={sizes.segmentedControl}
            padding="xs">
            <Row
              flexGrow={1}
              gap="xs"
              justifyContent="center"
              paddingHorizontal="sm"
              paddingVertical="xxs"
              borderRadius="tile"
              borderWidth={1}
              borderColor={isSelected ? 'segmentBorder' : 'transparent'}
              backgroundColor={isSelected ? 'surfaceFloating' : 'transparent'}
              style={isSelected && shadows.card}>
              {option.icon && !isLargeText && <Icon name={option.icon} color={color} size={18} />}
              <Text variant="label" color={color} textAlign="center" flexShrink={1}>
                {option.label}
              </Text>
            </Row>
          </PressableBox>
        );
      })}
    </Box>
  );
}

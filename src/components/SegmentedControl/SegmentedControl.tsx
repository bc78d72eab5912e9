import {shadows, sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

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

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  ...boxProps
}: SegmentedControlProps<Value>) {
  return (
    <Box
      role="radiogroup"
      flexDirection="row"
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
              borderRadius="tile"
              backgroundColor={isSelected ? 'surfaceFloating' : 'transparent'}
              style={isSelected && shadows.card}>
              {option.icon && <Icon name={option.icon} color={color} size={18} />}
              <Text
                variant="label"
                color={color}
                textAlign="center"
                flexShrink={1}
                marginHorizontal="xxs"
                maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
                {option.label}
              </Text>
            </Row>
          </PressableBox>
        );
      })}
    </Box>
  );
}

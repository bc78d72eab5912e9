import type {ReactNode} from 'react';

import {shadows, sizes} from '@theme/metrics';

import {Icon} from '../Icon/Icon';
import {PressableBox} from '../PressableBox/PressableBox';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a checkbox. Omit it for a chip that is a plain button. */
  isSelected?: boolean;
  /** Replaced by a check mark while the chip is selected. */
  leading?: ReactNode;
  /** For a chip over the map. */
  isFloating?: boolean;
}

/** A 36-high pill inside a 48-high touch target. */
export function Chip({label, onPress, isSelected, leading, isFloating}: ChipProps) {
  const fill = isFloating ? 'surfaceFloating' : 'surface';
  const border = isFloating ? 'surfaceFloating' : 'divider';

  return (
    <PressableBox
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      minHeight={sizes.touchTarget}
      justifyContent="center">
      <Row
        gap="xs"
        justifyContent="center"
        minHeight={sizes.chip}
        minWidth={sizes.touchTarget}
        paddingHorizontal="md"
        borderRadius="pill"
        borderWidth={1}
        borderColor={isSelected ? 'primary' : border}
        backgroundColor={isSelected ? 'primaryContainer' : fill}
        style={isFloating && shadows.floating}>
        {isSelected ? <Icon name="check" color="primary" size={18} /> : leading}
        <Text variant="label" color={isSelected ? 'primary' : 'text'} marginHorizontal="xxs">
          {label}
        </Text>
      </Row>
    </PressableBox>
  );
}

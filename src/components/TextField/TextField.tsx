import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '@theme/metrics';

import {Box} from '../Box/Box';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {ThemedTextInput, type ThemedTextInputProps} from './ThemedTextInput';

interface TextFieldProps extends Omit<ThemedTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  errorMessage?: string;
  /** Shown as a counter. Longer text is kept, so that the form can report it. */
  lengthLimit?: number;
}

export function TextField({label, errorMessage, lengthLimit, ...inputProps}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'outline';

  return (
    <Box gap="xs" marginTop="sm">
      <Text variant="label" color="textSecondary" marginLeft="xs">
        {label}
      </Text>
      <Row
        minHeight={sizes.button}
        paddingHorizontal="lg"
        borderRadius="control"
        borderWidth={1.5}
        borderColor={errorMessage ? 'danger' : validBorderColor}
        backgroundColor="surface">
        <ThemedTextInput
          aria-label={label}
          style={inputProps.multiline && styles.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </Row>
      <Row gap="sm" alignItems="flex-start" marginHorizontal="xs">
        <Text aria-live="polite" variant="detail" color="danger" flex={1}>
          {errorMessage}
        </Text>
        {lengthLimit !== undefined && (
          <Text variant="detail" color={errorMessage ? 'danger' : 'textSecondary'}>
            {inputProps.value.length}/{lengthLimit}
          </Text>
        )}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});

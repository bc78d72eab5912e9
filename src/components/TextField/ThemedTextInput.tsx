import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {useAppTheme} from '@hooks/useAppTheme';
import {sizes} from '@theme/metrics';
import {TEXT_MAX_SCALE, typography} from '@theme/typography';

export type ThemedTextInputProps = TextInputProps & {ref?: Ref<TextInput>};

/** A borderless input. The field around it draws the border and the focus state. */
export function ThemedTextInput({style, ...inputProps}: ThemedTextInputProps) {
  const {colors} = useAppTheme();

  return (
    <TextInput
      keyboardAppearance={useAppColorScheme()}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={TEXT_MAX_SCALE}
      cursorColor={colors.primary}
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.action.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

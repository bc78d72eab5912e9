import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '../Box/Box';
import {Icon} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';
import {Row} from '../Row/Row';
import {ThemedTextInput, type ThemedTextInputProps} from './ThemedTextInput';

interface SearchFieldProps extends Omit<ThemedTextInputProps, 'onFocus' | 'onBlur'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Replaces the magnifier with a Back button. */
  onBack?(): void;
}

export function SearchField({onBack, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row
      padding="xxs"
      borderRadius="control"
      borderWidth={2}
      borderColor={isFocused ? 'primary' : 'divider'}
      backgroundColor="surface">
      {onBack ? (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />
      ) : (
        <Box paddingHorizontal="md">
          <Icon name="search" color="textSecondary" />
        </Box>
      )}
      <ThemedTextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="cancel"
          color="textSecondary"
          label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import {TextField} from '@components';
import type {BookmarkText} from '@domain/Bookmark/bookmarkService';

interface BookmarkFieldProps extends TextInputProps {
  control: Control<BookmarkText>;
  name: keyof BookmarkText;
  lengthLimit: number;
}

export function BookmarkField({control, name, lengthLimit, ...inputProps}: BookmarkFieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const errorMessage =
    fieldState.error?.type === 'too_big'
      ? t('bookmarks.tooLong', {limit: lengthLimit})
      : t('bookmarks.nameRequired');

  return (
    <TextField
      {...inputProps}
      ref={field.ref}
      label={t(`bookmarks.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      lengthLimit={lengthLimit}
      errorMessage={fieldState.error && errorMessage}
    />
  );
}

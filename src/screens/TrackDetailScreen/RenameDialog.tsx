import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Dialog, TextField} from '@components';
import {TRACK_NAME_MAX_LENGTH, trackTextSchema} from '@domain/Track/trackService';

interface RenameDialogProps {
  name: string;
  hasFailed: boolean;
  onSave(name: string): void;
  onCancel(): void;
}

export function RenameDialog({name, hasFailed, onSave, onCancel}: RenameDialogProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(trackTextSchema),
    defaultValues: {name},
    mode: 'onChange',
  });
  const {field, fieldState} = useController({control, name: 'name'});
  const submitName = handleSubmit(text => onSave(text.name));

  function getErrorMessage(): string | undefined {
    if (fieldState.error) {
      return fieldState.error.type === 'too_big'
        ? t('tracker.detail.nameTooLong', {limit: TRACK_NAME_MAX_LENGTH})
        : t('tracker.detail.nameRequired');
    }
    return hasFailed ? t('common.saveFailed') : undefined;
  }

  return (
    <Dialog
      title={t('tracker.detail.rename')}
      // A tap beside the dialog must not discard typed text.
      onDismiss={fieldState.isDirty ? Keyboard.dismiss : onCancel}
      actions={[
        {label: t('common.save'), onPress: () => submitName()},
        {label: t('common.cancel'), variant: 'text', onPress: onCancel},
      ]}>
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        label={t('tracker.detail.name')}
        value={field.value}
        lengthLimit={TRACK_NAME_MAX_LENGTH}
        errorMessage={getErrorMessage()}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitName()}
      />
    </Dialog>
  );
}

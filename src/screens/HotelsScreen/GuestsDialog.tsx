import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog, IconButton, Row, Text} from '@components';
import {MAX_GUEST_COUNT} from '@domain/Hotel/stay';

interface GuestsDialogProps {
  initialCount: number;
  onConfirm(guestCount: number): void;
  onCancel(): void;
}

export function GuestsDialog({initialCount, onConfirm, onCancel}: GuestsDialogProps) {
  const {t} = useTranslation();
  const [guestCount, setGuestCount] = useState(initialCount);

  return (
    <Dialog
      icon="people"
      title={t('hotels.guests')}
      onDismiss={onCancel}
      actions={[
        {label: t('common.done'), onPress: () => onConfirm(guestCount)},
        {label: t('common.cancel'), variant: 'text', onPress: onCancel},
      ]}>
      <Row justifyContent="center" gap="md">
        <IconButton
          variant="muted"
          icon="remove"
          label={t('hotels.removeGuest')}
          disabled={guestCount === 1}
          onPress={() => setGuestCount(guestCount - 1)}
        />
        <Text aria-live="polite" variant="metric" textAlign="center" minWidth={56}>
          {guestCount}
        </Text>
        <IconButton
          variant="muted"
          icon="add"
          label={t('hotels.addGuest')}
          disabled={guestCount === MAX_GUEST_COUNT}
          onPress={() => setGuestCount(guestCount + 1)}
        />
      </Row>
    </Dialog>
  );
}

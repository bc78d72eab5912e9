import {startOfToday} from 'date-fns/startOfToday';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, Icon, PressableBox, Row, Text} from '@components';
import {changeCheckIn, changeCheckOut, getEarliestCheckOut, type Stay} from '@domain/Hotel/stay';
import {useFormatter} from '@hooks/useFormatter';
import {useServices} from '@hooks/useServices';
import {sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import {GuestsDialog} from './GuestsDialog';

interface StayCardProps {
  stay: Stay;
  onChange(stay: Stay): void;
}

export function StayCard({stay, onChange}: StayCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {DatePicker} = useServices();
  const [editedField, setEditedField] = useState<'checkIn' | 'checkOut' | 'guests' | null>(null);
  const closeEditor = () => setEditedField(null);

  function applyStay(nextStay: Stay): void {
    closeEditor();
    onChange(nextStay);
  }

  const fields = [
    {name: 'checkIn', icon: 'calendar-month', value: formatDate(stay.checkIn, 'd MMM')},
    {name: 'checkOut', icon: 'calendar-month', value: formatDate(stay.checkOut, 'd MMM')},
    {name: 'guests', icon: 'people', value: stay.guestCount},
  ] as const;

  return (
    <Card flexDirection="row" marginHorizontal="lg" marginVertical="xs" paddingVertical="sm">
      {fields.map(({name, icon, value}, index) => (
        <PressableBox
          key={name}
          aria-label={`${t(`hotels.${name}`)}: ${value}`}
          onPress={() => setEditedField(name)}
          flex={1}
          alignItems="center"
          justifyContent="center"
          minHeight={sizes.touchTarget}
          borderLeftWidth={index > 0 ? 1 : 0}
          borderColor="divider">
          <Text
            variant="micro"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {t(`hotels.${name}`)}
          </Text>
          <Row gap="xs">
            <Icon name={icon} color="primary" size={18} />
            <Text variant="itemTitle" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
              {value}
            </Text>
          </Row>
        </PressableBox>
      ))}
      {editedField === 'checkIn' && (
        <DatePicker
          title={t('hotels.checkIn')}
          value={stay.checkIn}
          minimumDate={startOfToday()}
          onConfirm={date => applyStay(changeCheckIn(stay, date))}
          onCancel={closeEditor}
        />
      )}
      {editedField === 'checkOut' && (
        <DatePicker
          title={t('hotels.checkOut')}
          value={stay.checkOut}
          minimumDate={getEarliestCheckOut(stay)}
          onConfirm={date => applyStay(changeCheckOut(stay, date))}
          onCancel={closeEditor}
        />
      )}
      {editedField === 'guests' && (
        <GuestsDialog
          initialCount={stay.guestCount}
          onConfirm={guestCount => applyStay({...stay, guestCount})}
          onCancel={closeEditor}
        />
      )}
    </Card>
  );
}

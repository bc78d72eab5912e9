import {startOfToday} from 'date-fns/startOfToday';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@components';
import {changeCheckIn, changeCheckOut, getEarliestCheckOut, type Stay} from '@domain/Hotel/stay';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useServices} from '@hooks/useServices';

import {GuestsDialog} from './GuestsDialog';
import {StayField} from './StayField';

interface StayCardProps {
  stay: Stay;
  onChange(stay: Stay): void;
}

export function StayCard({stay, onChange}: StayCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {DatePicker} = useServices();
  const isLargeText = useIsLargeText();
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
    <Card
      flexDirection={isLargeText ? 'column' : 'row'}
      paddingHorizontal={isLargeText ? 'lg' : 'none'}
      paddingVertical={isLargeText ? 'xs' : 'sm'}>
      {fields.map(({name, icon, value}, index) => (
        <StayField
          key={name}
          label={t(`hotels.${name}`)}
          value={value}
          icon={icon}
          hasDivider={index > 0}
          onPress={() => setEditedField(name)}
        />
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

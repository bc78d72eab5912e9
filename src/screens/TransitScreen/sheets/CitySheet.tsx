import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Icon, ListRow, ModalSheet} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import type {TransitCity} from '@types';

interface CitySheetProps {
  cities: TransitCity[];
  selectedCityId: string;
  onSelect(cityId: string): void;
  onClose(): void;
}

export function CitySheet({cities, selectedCityId, onSelect, onClose}: CitySheetProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  function renderCity({id, name, fetchedAt}: TransitCity, rowIndex: number) {
    const status = fetchedAt
      ? t('transit.city.dataDate', {date: formatDate(fetchedAt)})
      : t('transit.city.notDownloaded');
    return (
      <ListRow
        key={id}
        role="radio"
        aria-label={`${name}, ${status}`}
        aria-checked={id === selectedCityId}
        title={name}
        subtitle={status}
        tile={fetchedAt ? {icon: 'directions-subway'} : {icon: 'download', tone: 'neutral'}}
        trailing={id === selectedCityId && <Icon name="check" color="primary" />}
        hasDivider={rowIndex > 0}
        paddingHorizontal="lg"
        onPress={() => onSelect(id)}
      />
    );
  }

  return (
    <ModalSheet title={t('transit.city.title')} onClose={onClose}>
      <ScrollView>{cities.map(renderCity)}</ScrollView>
    </ModalSheet>
  );
}

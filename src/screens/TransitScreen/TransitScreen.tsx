import {useTranslation} from 'react-i18next';

import {EmptyState, Screen, ScreenScrollView} from '@components';
import {useTransitCities} from '@domain/Transit/useCases/useTransitCities';

import type {TransitStackScreenProps} from '../screenParams';
import {CityView} from './CityView';

export function TransitScreen({navigation}: TransitStackScreenProps<'TransitHome'>) {
  const {t} = useTranslation();
  const {cities, selectedCity, selectCity} = useTransitCities();

  if (!selectedCity) {
    return (
      <Screen title={t('common.tabs.Transit')}>
        <ScreenScrollView>
          <EmptyState
            icon="directions-subway"
            title={t('transit.status.notDownloaded')}
            message={t('transit.status.noCities')}
            action={{label: t('mapPack.title'), onPress: () => navigation.navigate('MapPack')}}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  // The key resets the chosen stations and the diagram when the city changes.
  return (
    <CityView
      key={selectedCity.id}
      city={selectedCity}
      cities={cities}
      navigation={navigation}
      onSelectCity={selectCity}
    />
  );
}

import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box} from '@components';
import type {TransitCity} from '@types';

import {CityHeader} from './CityHeader';
import {CityStatus} from './CityStatus';
import {NetworkView} from './NetworkView';
import {CitySheet} from './sheets/CitySheet';
import {type TransitNavigation, useTransitScreen} from './useTransitScreen';

interface CityViewProps {
  city: TransitCity;
  cities: TransitCity[];
  navigation: TransitNavigation;
  onSelectCity(cityId: string): void;
}

export function CityView({city, cities, navigation, onSelectCity}: CityViewProps) {
  const screen = useTransitScreen(navigation, city.id);
  const {top, left, right} = useSafeAreaInsets();
  const {transit, schematic} = screen;

  function selectCity(cityId: string) {
    screen.closeSheet();
    onSelectCity(cityId);
  }

  return (
    <Box
      flex={1}
      backgroundColor="surface"
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <CityHeader cityName={city.name} screen={screen} />
      {transit && schematic ? (
        <NetworkView transit={transit} schematic={schematic} screen={screen} />
      ) : (
        <CityStatus isLoading={screen.isLoading} onRetry={screen.reloadCity} />
      )}
      {screen.sheet?.kind === 'cities' && (
        <CitySheet
          cities={cities}
          selectedCityId={city.id}
          onSelect={selectCity}
          onClose={screen.closeSheet}
        />
      )}
    </Box>
  );
}

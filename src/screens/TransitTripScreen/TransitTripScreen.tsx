import {useTranslation} from 'react-i18next';

import {
  IconButton,
  MapCanvas,
  MapLayout,
  MapSheetLayout,
  ScreenScrollView,
  TransitFallback,
} from '@components';
import type {MapInsets} from '@services';

import type {TransitStackScreenProps} from '../screenParams';
import {Itinerary} from './Itinerary';
import {TripFailureNotice} from './TripFailureNotice';
import {TripSummary} from './TripSummary';
import {useTransitTripScreen} from './useTransitTripScreen';

export function TransitTripScreen(props: TransitStackScreenProps<'TransitTrip'>) {
  const {t} = useTranslation();
  const {result, isLoading, goBack, routeByRoad} = useTransitTripScreen(props);

  if (!result) {
    return <TransitFallback isLoading={isLoading} onBack={goBack} />;
  }
  const {plan, map} = result;
  const layoutProps = {
    renderMap: (insets: MapInsets) => <MapCanvas {...map} insets={insets} />,
    topControls: (
      <IconButton variant="floating" icon="arrow-back" label={t('common.back')} onPress={goBack} />
    ),
  };

  return plan.status === 'found' ? (
    <MapSheetLayout {...layoutProps} header={<TripSummary trip={plan.trip} />}>
      <Itinerary result={result} segments={plan.trip.segments} />
    </MapSheetLayout>
  ) : (
    <MapLayout {...layoutProps} maxPanelHeight="75%">
      <ScreenScrollView>
        <TripFailureNotice
          result={result}
          failure={plan.status}
          onChangeStations={goBack}
          onRouteByRoad={() => routeByRoad(result.destination)}
        />
      </ScreenScrollView>
    </MapLayout>
  );
}

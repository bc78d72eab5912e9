import {useTranslation} from 'react-i18next';

import {
  Divider,
  IconButton,
  MapCanvas,
  MapLayout,
  ScreenScrollView,
  TransitFallback,
} from '@components';

import type {StackScreenProps} from '../screenParams';
import {Itinerary} from './Itinerary';
import {TripFailureNotice} from './TripFailureNotice';
import {TripSummary} from './TripSummary';
import {useTransitTripScreen} from './useTransitTripScreen';

export function TransitTripScreen(props: StackScreenProps<'TransitTrip'>) {
  const {t} = useTranslation();
  const {result, isLoading, goBack, routeByRoad} = useTransitTripScreen(props);

  if (!result) {
    return <TransitFallback isLoading={isLoading} onBack={goBack} />;
  }
  const {plan, map} = result;

  return (
    <MapLayout
      maxPanelHeight="62%"
      renderMap={insets => <MapCanvas {...map} insets={insets} />}
      topControls={
        <IconButton
          variant="floating"
          icon="arrow-back"
          label={t('common.back')}
          onPress={goBack}
        />
      }>
      {plan.status === 'found' ? (
        <>
          <TripSummary trip={plan.trip} />
          <Divider />
          <ScreenScrollView>
            <Itinerary result={result} segments={plan.trip.segments} />
          </ScreenScrollView>
        </>
      ) : (
        <ScreenScrollView>
          <TripFailureNotice
            result={result}
            failure={plan.status}
            onChangeStations={goBack}
            onRouteByRoad={() => routeByRoad(result.destination)}
          />
        </ScreenScrollView>
      )}
    </MapLayout>
  );
}

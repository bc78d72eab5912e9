import {useTranslation} from 'react-i18next';

import {Box, Button, type IconName, IconTile, Row, Text} from '@components';
import type {TripFailure} from '@domain/Transit/transitTypes';
import {useIsLargeText} from '@hooks/useIsLargeText';

import {getStationPairText} from './stationPairText';
import type {TripResult} from './useTransitTripScreen';

const FAILURE_ICONS: Record<TripFailure, IconName> = {
  same_station: 'where-to-vote',
  same_interchange: 'directions-walk',
  no_connection: 'link-off',
};

interface TripFailureNoticeProps {
  result: TripResult;
  failure: TripFailure;
  onChangeStations(): void;
  onRouteByRoad(): void;
}

export function TripFailureNotice({
  result: {index, from, to},
  failure,
  onChangeStations,
  onRouteByRoad,
}: TripFailureNoticeProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Box gap="sm">
      <Row gap="md" alignItems="flex-start" paddingBottom="sm">
        {!isLargeText && <IconTile icon={FAILURE_ICONS[failure]} tone="accent" size={48} />}
        <Box flex={1} gap="xxs">
          <Text role="heading" variant="section">
            {t(`transit.trip.${failure}.title`)}
          </Text>
          <Text color="textSecondary">
            {t(`transit.trip.${failure}.message`, getStationPairText(index, from, to))}
          </Text>
        </Box>
      </Row>
      <Button label={t('transit.trip.changeStations')} onPress={onChangeStations} />
      {failure === 'no_connection' && (
        <Button variant="tonal" label={t('transit.trip.routeByRoad')} onPress={onRouteByRoad} />
      )}
    </Box>
  );
}

import {useTranslation} from 'react-i18next';

import {Box, Text} from '@components';
import type {HotelOffer, LatLon} from '@types';
import {joinDetails} from '@utils/text';

import {OfferCard} from './OfferCard';

interface OfferListProps {
  offers: HotelOffer[];
  center: LatLon;
  nightCount: number;
  onBook(offer: HotelOffer): void;
}

export function OfferList({offers, center, nightCount, onBook}: OfferListProps) {
  const {t} = useTranslation();

  return (
    <Box gap="md">
      {offers.map(offer => (
        <OfferCard key={offer.id} offer={offer} center={center} onBook={() => onBook(offer)} />
      ))}
      <Text variant="detail" color="textSecondary" textAlign="center">
        {joinDetails(
          t('hotels.offerCount', {count: offers.length}),
          t('hotels.nightCount', {count: nightCount}),
        )}
      </Text>
    </Box>
  );
}

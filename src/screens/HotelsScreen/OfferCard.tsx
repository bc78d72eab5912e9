import {useTranslation} from 'react-i18next';

import {Box, Button, Card, Icon, Row, Text} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import type {HotelOffer, LatLon} from '@types';
import {getDistanceM} from '@utils/geo';

import {HotelIllustration} from './HotelIllustration';

const BOOK_BUTTON_MIN_WIDTH = 76;

interface OfferCardProps {
  offer: HotelOffer;
  center: LatLon;
  onBook(): void;
}

export function OfferCard({offer, center, onBook}: OfferCardProps) {
  const {t} = useTranslation();
  const {formatDistance, formatPrice} = useFormatter();
  const isLargeText = useIsLargeText();

  return (
    <Card flexDirection="row" gap="md" padding="md">
      {!isLargeText && <HotelIllustration offerId={offer.id} />}
      <Box flex={1} gap="sm" justifyContent="space-between">
        <Box>
          <Text variant="action">{offer.name}</Text>
          <Row flexWrap="wrap" columnGap="sm">
            <Row accessible role="img" aria-label={t('hotels.starCount', {count: offer.stars})}>
              {Array.from({length: offer.stars}, (_, index) => (
                <Icon key={index} name="star" color="accent" size={16} />
              ))}
            </Row>
            <Text variant="detail" color="textSecondary">
              {t('common.distanceAway', {distance: formatDistance(getDistanceM(center, offer))})}
            </Text>
          </Row>
        </Box>
        <Row flexWrap="wrap" justifyContent="space-between" gap="xs">
          <Box>
            <Text variant="micro" color="textSecondary">
              {t('hotels.priceFrom')}
            </Text>
            <Text variant="section">{formatPrice(offer.priceFrom, offer.currency)}</Text>
          </Box>
          <Button
            variant="tonal"
            isCompact
            paddingHorizontal="md"
            minWidth={isLargeText ? '100%' : BOOK_BUTTON_MIN_WIDTH}
            label={t('hotels.book')}
            aria-label={t('hotels.bookNamed', {name: offer.name})}
            onPress={onBook}
          />
        </Row>
      </Box>
    </Card>
  );
}

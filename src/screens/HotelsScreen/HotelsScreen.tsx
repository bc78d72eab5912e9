import {useTranslation} from 'react-i18next';

import {
  Banner,
  Box,
  Chip,
  ChipRow,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenScrollView,
  Text,
} from '@components';
import {HOTEL_SORT_ORDERS} from '@domain/Hotel/hotelService';
import {countNights} from '@domain/Hotel/stay';
import {getPlaceTitle} from '@i18n/placeText';
import {joinDetails} from '@utils/text';

import type {StackScreenProps} from '../screenParams';
import {MappedHotelList} from './MappedHotelList';
import {OfferCard} from './OfferCard';
import {StayCard} from './StayCard';
import {useHotelsScreen} from './useHotelsScreen';

export function HotelsScreen(props: StackScreenProps<'Hotels'>) {
  const {t} = useTranslation();
  const {place, state, offers, ...screen} = useHotelsScreen(props);

  return (
    <Screen
      title={t('hotels.title')}
      subtitle={t('hotels.near', {name: getPlaceTitle(place, t)})}
      onBack={screen.goBack}>
      {state !== 'unavailable' && <StayCard stay={screen.stay} onChange={screen.setStay} />}
      {(state === 'loading' || state === 'loaded') && (
        <ChipRow>
          {HOTEL_SORT_ORDERS.map(order => (
            <Chip
              key={order}
              label={t(`hotels.sort.${order}`)}
              isSelected={order === screen.sortOrder}
              onPress={() => screen.setSortOrder(order)}
            />
          ))}
        </ChipRow>
      )}
      <ScreenScrollView>
        {state === 'loading' && <ListSkeleton />}
        {state === 'empty' && (
          <EmptyState
            icon="hotel"
            title={t('hotels.emptyTitle')}
            message={t('hotels.emptyMessage')}
          />
        )}
        {state === 'loaded' && (
          <Box gap="md">
            {offers.map(offer => (
              <OfferCard
                key={offer.id}
                offer={offer}
                center={place}
                onBook={() => screen.bookOffer(offer)}
              />
            ))}
            <Text variant="detail" color="textSecondary" textAlign="center">
              {joinDetails(
                t('hotels.offerCount', {count: offers.length}),
                t('hotels.nightCount', {count: countNights(screen.stay)}),
              )}
            </Text>
          </Box>
        )}
        {state === 'needs_connection' && (
          <Banner
            icon="cloud-off"
            title={t('hotels.needsConnection')}
            message={t('hotels.contactDirectly')}
            action={{label: t('common.retry'), icon: 'refresh', onPress: screen.retrySearch}}
          />
        )}
        {state === 'unavailable' && (
          <Banner
            icon="info"
            tone="primary"
            title={t('hotels.unavailable')}
            message={t('hotels.contactDirectly')}
          />
        )}
        {(state === 'needs_connection' || state === 'unavailable') && (
          <MappedHotelList center={place} onRoute={screen.planRoute} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

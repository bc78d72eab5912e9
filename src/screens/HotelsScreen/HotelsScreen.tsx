import {useTranslation} from 'react-i18next';

import {Banner, EmptyState, ListSkeleton, Screen, ScreenScrollView} from '@components';
import {countNights} from '@domain/Hotel/stay';
import {getPlaceTitle} from '@i18n/placeText';

import type {StackScreenProps} from '../screenParams';
import {MappedHotelList} from './MappedHotelList';
import {OfferList} from './OfferList';
import {SortChips} from './SortChips';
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
      <ScreenScrollView>
        {state !== 'unavailable' && <StayCard stay={screen.stay} onChange={screen.setStay} />}
        {(state === 'loading' || state === 'loaded') && (
          <SortChips sortOrder={screen.sortOrder} onChange={screen.setSortOrder} />
        )}
        {state === 'loading' && <ListSkeleton />}
        {state === 'empty' && (
          <EmptyState
            icon="hotel"
            title={t('hotels.emptyTitle')}
            message={t('hotels.emptyMessage')}
          />
        )}
        {state === 'loaded' && (
          <OfferList
            offers={offers}
            center={place}
            nightCount={countNights(screen.stay)}
            onBook={screen.bookOffer}
          />
        )}
        {state === 'needs_connection' && (
          <Banner
            icon="cloud-off"
            marginTop="md"
            title={t('hotels.needsConnection')}
            message={t('hotels.mappedHotelsHint')}
            action={{label: t('common.retry'), icon: 'refresh', onPress: screen.retrySearch}}
          />
        )}
        {state === 'unavailable' && (
          <Banner
            icon="info"
            tone="primary"
            title={t('hotels.unavailable')}
            message={t('hotels.mappedHotelsHint')}
          />
        )}
        {(state === 'needs_connection' || state === 'unavailable') && (
          <MappedHotelList center={place} onRoute={screen.planRoute} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';

import {Banner, Box, ListSkeleton, PlaceRow} from '@components';
import {useUserPosition} from '@hooks/useLocation';
import type {Place} from '@types';

import type {PinnedPlaces} from '../usePinnedPlaces';
import {MapSheet, type SheetCallbacks} from './MapSheet';

interface ResultsSheetProps extends SheetCallbacks {
  pinned: PinnedPlaces;
  onSelect(place: Place): void;
}

/** Banners, because a full-screen state would not fit in the resting sheet. */
function ResultFallback({pinned}: {pinned: PinnedPlaces}) {
  const {t} = useTranslation();

  if (pinned.isLoading) {
    return <ListSkeleton isInSheet />;
  }
  return pinned.isError ? (
    <Banner
      icon="error-outline"
      tone="danger"
      title={t('common.errorTitle')}
      message={t('map.results.errorMessage')}
      action={{label: t('common.retry'), icon: 'refresh', onPress: () => pinned.retry()}}
    />
  ) : (
    <Banner
      icon="search-off"
      tone="neutral"
      title={t('map.results.emptyTitle')}
      message={t('map.results.emptyMessage')}
    />
  );
}

export function ResultsSheet({pinned, onSelect, ...sheetProps}: ResultsSheetProps) {
  const {t} = useTranslation();
  const userPosition = useUserPosition();
  const count = pinned.places.length;
  const subtitle = count > 0 ? t('map.results.count', {count}) : undefined;

  return (
    <MapSheet {...sheetProps} title={pinned.title} subtitle={subtitle}>
      {count === 0 && (
        <Box paddingHorizontal="lg" paddingVertical="sm">
          <ResultFallback pinned={pinned} />
        </Box>
      )}
      {pinned.places.map((place, index) => (
        <PlaceRow
          key={index}
          place={place}
          origin={userPosition}
          hasDivider={index > 0}
          paddingHorizontal="lg"
          onPress={() => onSelect(place)}
        />
      ))}
    </MapSheet>
  );
}

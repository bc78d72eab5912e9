import {useTranslation} from 'react-i18next';

import {Box, EmptyState, ErrorState, ListSkeleton, PlaceRow} from '@components';
import {useUserPosition} from '@hooks/useLocation';
import type {Place} from '@types';

import type {PinnedPlaces} from '../usePinnedPlaces';
import {MapSheet, type SheetCallbacks} from './MapSheet';

interface ResultListProps {
  pinned: PinnedPlaces;
  onSelect(place: Place): void;
}

function ResultList({pinned, onSelect}: ResultListProps) {
  const {t} = useTranslation();
  const userPosition = useUserPosition();

  if (pinned.isLoading) {
    return (
      <Box padding="lg">
        <ListSkeleton />
      </Box>
    );
  }
  if (pinned.isError) {
    return <ErrorState onRetry={pinned.retry} />;
  }
  if (pinned.places.length === 0) {
    return (
      <EmptyState title={t('map.results.emptyTitle')} message={t('map.results.emptyMessage')} />
    );
  }
  return pinned.places.map((place, index) => (
    <PlaceRow
      key={index}
      place={place}
      origin={userPosition}
      hasDivider={index > 0}
      paddingHorizontal="lg"
      onPress={() => onSelect(place)}
    />
  ));
}

export function ResultsSheet({pinned, onSelect, ...sheetProps}: ResultListProps & SheetCallbacks) {
  const {t} = useTranslation();
  const count = pinned.places.length;
  const subtitle = count > 0 ? t('map.results.count', {count}) : undefined;
  return (
    <MapSheet {...sheetProps} title={pinned.title} subtitle={subtitle}>
      <ResultList pinned={pinned} onSelect={onSelect} />
    </MapSheet>
  );
}

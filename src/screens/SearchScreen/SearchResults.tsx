import {memo, useDeferredValue, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView} from 'react-native';

import {Box, EmptyState, ErrorState, ListSkeleton} from '@components';
import {usePlaceSearch} from '@domain/Search/useCases/usePlaceSearch';
import {useScrollProps} from '@hooks/useScrollProps';
import type {LatLon} from '@types';

import {ResultGroup, type ResultGroupProps} from './ResultGroup';

interface SearchResultsProps extends Omit<ResultGroupProps, 'places'> {
  biasPosition: LatLon;
}

const ResultGroups = memo(({places, ...groupProps}: ResultGroupProps) => {
  const {t} = useTranslation();
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('search.noResults')}
        message={t('search.noResultsHint')}
      />
    );
  }

  // Places arrive best first, so this orders the groups by their best result.
  const kinds = [...new Set(places.map(({kind}) => kind))];
  return kinds.map(kind => (
    <ResultGroup key={kind} {...groupProps} places={places.filter(place => place.kind === kind)} />
  ));
});

export function SearchResults({query, biasPosition, ...listProps}: SearchResultsProps) {
  // Deferring lets the field show a keystroke before the search for it runs.
  const {data, isPending, isError, refetch} = usePlaceSearch(useDeferredValue(query), biasPosition);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [query]);

  return (
    <ScrollView ref={scrollRef} onScrollBeginDrag={Keyboard.dismiss} {...useScrollProps()}>
      {isPending && (
        <Box marginTop="md">
          <ListSkeleton />
        </Box>
      )}
      {isError && <ErrorState onRetry={refetch} />}
      {data && <ResultGroups {...data} {...listProps} />}
    </ScrollView>
  );
}

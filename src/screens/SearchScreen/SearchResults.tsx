import {Fragment, memo, useDeferredValue, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView} from 'react-native';

import {Card, EmptyState, ErrorState, ListSkeleton, PlaceRow, SectionLabel} from '@components';
import {usePlaceSearch} from '@domain/Search/useCases/usePlaceSearch';
import {useScrollProps} from '@hooks/useScrollProps';
import type {LatLon, Place} from '@types';

import {HighlightedName} from './HighlightedName';
import type {PlaceListProps} from './placeListProps';

interface ResultGroupsProps extends PlaceListProps {
  query: string;
  places: Place[];
}

interface SearchResultsProps extends PlaceListProps {
  query: string;
  biasPosition: LatLon;
}

const ResultGroups = memo(({query, places, origin, onOpenPlace}: ResultGroupsProps) => {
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
    <Fragment key={kind}>
      <SectionLabel>{t(`search.groups.${kind}`)}</SectionLabel>
      <Card>
        {places
          .filter(place => place.kind === kind)
          .map((place, index) => (
            <PlaceRow
              key={index}
              place={place}
              origin={origin}
              title={<HighlightedName place={place} query={query} />}
              hasDivider={index > 0}
              onPress={() => onOpenPlace(place)}
            />
          ))}
      </Card>
    </Fragment>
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
      {isPending && <ListSkeleton />}
      {isError && <ErrorState onRetry={refetch} />}
      {data && <ResultGroups {...data} {...listProps} />}
    </ScrollView>
  );
}

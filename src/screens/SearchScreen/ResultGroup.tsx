import {useTranslation} from 'react-i18next';

import {Card, PlaceRow} from '@components';
import {selectPinnablePlaces} from '@domain/Place/selectMapPlaces';
import {isCategoryQuery} from '@domain/Search/matchCategory';
import type {Place} from '@types';

import type {PlaceList} from '../screenParams';
import {HighlightedName} from './HighlightedName';
import type {PlaceListProps} from './placeListProps';
import {SectionHeader} from './SectionHeader';

export interface ResultGroupProps extends PlaceListProps {
  query: string;
  places: Place[];
  /** Omitted while the screen picks a stop for the Route planner. */
  onShowOnMap?(pins: PlaceList): void;
}

/** The results of one kind. `places` is not empty. */
export function ResultGroup({query, places, origin, onOpenPlace, onShowOnMap}: ResultGroupProps) {
  const {t} = useTranslation();
  const pins = {
    title: query.trim().replace(/^./, letter => letter.toUpperCase()),
    places: selectPinnablePlaces(places),
  };
  const mapAction = onShowOnMap && {label: t('search.showOnMap'), onPress: () => onShowOnMap(pins)};

  // Someone who asked for a category compares several results, so the others stay at hand.
  const openPlace = (place: Place) =>
    onOpenPlace(place, pins.places.includes(place) && isCategoryQuery(query) ? pins : undefined);

  return (
    <>
      <SectionHeader
        title={t(`search.groups.${places[0].kind}`)}
        action={pins.places.length > 0 ? mapAction : undefined}
      />
      <Card>
        {places.map((place, index) => (
          <PlaceRow
            key={index}
            place={place}
            origin={origin}
            title={<HighlightedName place={place} query={query} />}
            hasDivider={index > 0}
            onPress={() => openPlace(place)}
          />
        ))}
      </Card>
    </>
  );
}

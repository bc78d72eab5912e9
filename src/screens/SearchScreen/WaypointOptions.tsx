import {useTranslation} from 'react-i18next';

import {Card, IconTile, ListRow, PlaceRow, SectionLabel} from '@components';
import {convertBookmarkToPlace} from '@domain/Bookmark/bookmarkService';
import {useBookmarks} from '@domain/Bookmark/useCases/useBookmarks';

import type {PlaceListProps} from './placeListProps';

/** Older bookmarks are found by typing their name. */
const MAX_LISTED_BOOKMARKS = 30;

interface WaypointOptionsProps {
  onPickCurrentLocation(): void;
  onPickOnMap(): void;
}

export function WaypointOptions({onPickCurrentLocation, onPickOnMap}: WaypointOptionsProps) {
  const {t} = useTranslation();

  return (
    <Card marginTop="sm">
      <ListRow
        title={t('search.myLocation')}
        leading={<IconTile icon="my-location" isRound />}
        onPress={onPickCurrentLocation}
      />
      <ListRow
        title={t('search.chooseOnMap')}
        leading={<IconTile icon="pin-drop" isRound />}
        hasDivider
        onPress={onPickOnMap}
      />
    </Card>
  );
}

export function WaypointBookmarks({origin, onOpenPlace}: PlaceListProps) {
  const {t} = useTranslation();
  const {data: bookmarks = []} = useBookmarks();
  if (bookmarks.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel>{t('search.groups.bookmark')}</SectionLabel>
      <Card>
        {bookmarks.slice(0, MAX_LISTED_BOOKMARKS).map((bookmark, index) => (
          <PlaceRow
            key={bookmark.id}
            place={convertBookmarkToPlace(bookmark)}
            subtitle={bookmark.note}
            origin={origin}
            hasDivider={index > 0}
            onPress={() => onOpenPlace(convertBookmarkToPlace(bookmark))}
          />
        ))}
      </Card>
    </>
  );
}

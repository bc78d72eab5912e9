import {useTranslation} from 'react-i18next';

import {Box} from '@components';
import {getPlaceSubtitle} from '@i18n/placeText';
import type {Place} from '@types';

import {MapSheet, type SheetCallbacks} from './MapSheet';
import {PlaceActions} from './PlaceActions';
import {PlaceFacts} from './PlaceFacts';
import {PlaceTags} from './PlaceTags';
import {usePlaceSheet} from './usePlaceSheet';

export function PlaceSheet({place, ...sheetProps}: SheetCallbacks & {place: Place}) {
  const {t} = useTranslation();
  const sheet = usePlaceSheet(place);

  return (
    <MapSheet {...sheetProps} title={sheet.title} subtitle={getPlaceSubtitle(place, t)}>
      <Box gap="sm" paddingHorizontal="lg" paddingVertical="xs">
        <PlaceTags place={place} />
        <PlaceActions
          isBookmarked={sheet.bookmark !== undefined}
          onRoute={sheet.openRoute}
          onShare={sheet.sharePlace}
          onToggleBookmark={sheet.toggleBookmark}
          onOpenGuideEntry={sheet.openGuideEntry}
          onOpenHotels={sheet.openHotels}
        />
      </Box>
      <PlaceFacts
        place={place}
        bookmark={sheet.bookmark}
        onEditBookmark={sheet.editBookmark}
        onCopyCoordinates={sheet.copyCoordinates}
      />
    </MapSheet>
  );
}

import {useTranslation} from 'react-i18next';

import {Box, IconButton, PlaceRow, SwipeableCard} from '@components';
import {convertBookmarkToPlace} from '@domain/Bookmark/bookmarkService';
import {useFormatter} from '@hooks/useFormatter';
import type {Bookmark, LatLon} from '@types';

interface BookmarkCardProps {
  bookmark: Bookmark;
  userPosition: LatLon | null;
  onPress(): void;
  onEdit(): void;
  onDelete(): void;
}

export function BookmarkCard({
  bookmark,
  userPosition,
  onPress,
  onEdit,
  onDelete,
}: BookmarkCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  return (
    <Box marginBottom="sm">
      <SwipeableCard
        onPress={onPress}
        onDelete={onDelete}
        accessory={
          <IconButton
            icon="edit"
            color="textSecondary"
            label={t('bookmarks.editNamed', {name: bookmark.name})}
            onPress={onEdit}
          />
        }>
        <PlaceRow
          place={convertBookmarkToPlace(bookmark)}
          subtitle={bookmark.note || formatDate(bookmark.createdAt)}
          origin={userPosition}
          isDistanceInline
        />
      </SwipeableCard>
    </Box>
  );
}

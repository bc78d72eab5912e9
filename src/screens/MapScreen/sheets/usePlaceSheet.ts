import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useGuideEntry} from '@domain/Article/useCases/useGuideEntry';
import {useBookmarkAt} from '@domain/Bookmark/useCases/useBookmarkAt';
import {useDeleteBookmark} from '@domain/Bookmark/useCases/useDeleteBookmark';
import {getShareText} from '@domain/Place/placeLinks';
import {useServices} from '@hooks/useServices';
import {useToast} from '@hooks/useToast';
import {getPlaceTitle} from '@i18n/placeText';
import type {Place} from '@types';
import {formatCoordinates} from '@utils/geo';

import type {TabScreenProps} from '../../screenParams';

export function usePlaceSheet(place: Place) {
  const {t} = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Map'>['navigation']>();
  const {clipboard, sharing} = useServices();
  const showToast = useToast();
  const bookmark = useBookmarkAt(place);
  const deletion = useDeleteBookmark();
  const articleId = useGuideEntry(place);
  const title = getPlaceTitle(place, t);

  return {
    title,
    bookmark,
    openRoute: () => navigation.navigate('RoutePlanner', {destination: place}),
    openHotels: () => navigation.navigate('Hotels', {place}),
    openGuideEntry: articleId ? () => navigation.navigate('Article', {articleId}) : null,
    editBookmark: () => bookmark && navigation.navigate('BookmarkEditor', {bookmark}),
    toggleBookmark: () =>
      bookmark ? deletion.mutate(bookmark) : navigation.navigate('BookmarkEditor', {place}),
    copyCoordinates() {
      clipboard.copyText(formatCoordinates(place));
      showToast({message: t('map.place.coordinatesCopied'), tone: 'success'});
    },
    sharePlace: () =>
      sharing
        .shareText(getShareText(title, place))
        .catch(() => showToast({message: t('map.place.shareFailed'), tone: 'danger'})),
  };
}

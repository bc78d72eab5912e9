import {useTranslation} from 'react-i18next';

import {Icon, IconButton, type IconName, ListRow, type ListRowProps} from '@components';
import {formatOpeningHours} from '@domain/Place/openingHoursText';
import {
  getPhoneUrl,
  getWebsiteLabel,
  getWebsiteUrl,
  splitTagValues,
} from '@domain/Place/placeLinks';
import {useOpenUrl} from '@hooks/useOpenUrl';
import type {Bookmark, Place} from '@types';
import {formatCoordinates} from '@utils/geo';

type Fact = ListRowProps & {icon: IconName};

interface PlaceFactsProps {
  place: Place;
  bookmark: Bookmark | undefined;
  onEditBookmark(): void;
  onCopyCoordinates(): void;
}

/** The facts that OpenStreetMap has for `place`. */
function useMappedFacts({address, openingHours, phone, website}: Place): Fact[] {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const facts: Fact[] = [
    {icon: 'place', title: address, subtitle: t('map.place.address')},
    {
      icon: 'schedule',
      title: openingHours && formatOpeningHours(openingHours, t).join('\n'),
      subtitle: t('map.place.openingHours'),
    },
    ...splitTagValues(phone).map(number => ({
      icon: 'call' as const,
      title: number,
      subtitle: t('map.place.phone'),
      onPress: () => openUrl(getPhoneUrl(number)),
    })),
    ...splitTagValues(website).map(url => ({
      icon: 'language' as const,
      title: getWebsiteLabel(url),
      subtitle: t('map.place.website'),
      numberOfLines: 1,
      onPress: () => openUrl(getWebsiteUrl(url)),
    })),
  ];
  return facts.filter(({title}) => title);
}

export function PlaceFacts({place, bookmark, ...actions}: PlaceFactsProps) {
  const {t} = useTranslation();
  const bookmarkFact: Fact | undefined = bookmark && {
    icon: 'bookmark',
    title: bookmark.note || t('bookmarks.addNote'),
    subtitle: t('bookmarks.editTitle'),
    trailing: <Icon name="chevron-right" color="outline" />,
    onPress: actions.onEditBookmark,
  };
  const coordinatesFact: Fact = {
    icon: 'location-searching',
    title: formatCoordinates(place),
    subtitle: t('map.place.coordinates'),
    trailing: (
      <IconButton
        icon="content-copy"
        color="primary"
        label={t('map.place.copyCoordinates')}
        onPress={actions.onCopyCoordinates}
      />
    ),
  };
  const facts = [
    ...(bookmarkFact ? [bookmarkFact] : []),
    ...useMappedFacts(place),
    coordinatesFact,
  ];

  return facts.map(({icon, ...rowProps}, index) => (
    <ListRow
      key={index}
      tile={{icon, isRound: true, tone: rowProps.onPress ? 'primary' : 'neutral'}}
      hasDivider={index > 0}
      paddingHorizontal="lg"
      {...rowProps}
    />
  ));
}

import {useTranslation} from 'react-i18next';

import {PlaceRow, Row, Text} from '@components';
import type {LatLon, Place} from '@types';

interface ArticlePlacesProps {
  places: Place[];
  origin: LatLon | null;
  onOpenPlace(place: Place): void;
}

export function ArticlePlaces({places, origin, onOpenPlace}: ArticlePlacesProps) {
  const {t} = useTranslation();

  return (
    <>
      <Row
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="sm"
        marginTop="xxl"
        marginBottom="xs">
        <Text role="heading" variant="section" flexShrink={1}>
          {t('explore.article.places')}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('explore.article.placeCount', {count: places.length})}
        </Text>
      </Row>
      {places.map((place, index) => (
        <PlaceRow
          key={index}
          place={place}
          origin={origin}
          hasDivider={index > 0}
          paddingHorizontal="none"
          onPress={() => onOpenPlace(place)}
        />
      ))}
    </>
  );
}

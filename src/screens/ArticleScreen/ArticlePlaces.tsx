import {useTranslation} from 'react-i18next';

import {PlaceRow, Row, Text} from '@components';
import {findGuideAt} from '@domain/Article/articleService';
import type {Article, LatLon, Place} from '@types';

interface ArticlePlacesProps {
  article: Article;
  userPosition: LatLon | null;
  onOpenPlace(place: Place): void;
}

export function ArticlePlaces({article, userPosition, onOpenPlace}: ArticlePlacesProps) {
  const {t} = useTranslation();
  const {places, destination} = article;
  // From outside a guide's area, all its places are about equally far.
  const hasDistances = userPosition && (!destination || findGuideAt([article], userPosition));
  const distanceProps = hasDistances
    ? {origin: userPosition}
    : {origin: destination?.place ?? null, trailing: null};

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
          {...distanceProps}
          hasDivider={index > 0}
          paddingHorizontal="none"
          onPress={() => onOpenPlace(place)}
        />
      ))}
    </>
  );
}

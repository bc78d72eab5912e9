import {useTranslation} from 'react-i18next';

import {useFormatter} from '@hooks/useFormatter';
import {getPlaceSubtitle, getPlaceTitle} from '@i18n/placeText';
import {sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import type {LatLon, Place} from '@types';
import {getDistanceM} from '@utils/geo';

import {CategoryIcon} from '../CategoryIcon/CategoryIcon';
import {LineBadge} from '../LineBadge/LineBadge';
import {ListRow, type ListRowProps} from '../ListRow/ListRow';
import {Text} from '../Text/Text';

interface PlaceRowProps extends Partial<ListRowProps> {
  place: Place;
  /** The position that the distance is measured from. Null hides the distance. */
  origin: LatLon | null;
}

export function PlaceRow({place, origin, ...rowProps}: PlaceRowProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const line = place.lines?.[0];

  return (
    <ListRow
      title={getPlaceTitle(place, t)}
      subtitle={getPlaceSubtitle(place, t, origin)}
      numberOfLines={2}
      leading={
        line ? (
          <LineBadge label={line.ref} color={line.color} size={sizes.iconContainer} />
        ) : (
          <CategoryIcon category={place.category} />
        )
      }
      trailing={
        origin && (
          <Text variant="label" color="primary" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {formatDistance(getDistanceM(origin, place))}
          </Text>
        )
      }
      {...rowProps}
    />
  );
}

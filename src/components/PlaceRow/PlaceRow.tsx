import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {getPlaceSubtitle, getPlaceTitle} from '@i18n/placeText';
import {sizes} from '@theme/metrics';
import type {LatLon, Place} from '@types';
import {getDistanceM} from '@utils/geo';

import {CategoryIcon} from '../CategoryIcon/CategoryIcon';
import {LineBadge} from '../LineBadge/LineBadge';
import {ListRow, type ListRowProps} from '../ListRow/ListRow';
import {Text} from '../Text/Text';

interface PlaceRowProps extends Partial<ListRowProps> {
  place: Place;
  /** The position that the distance is measured from. Null hides it, as does `trailing`. */
  origin: LatLon | null;
  subtitle?: string;
  /** Starts the subtitle with the distance, for a narrow row. Large text always does. */
  isDistanceInline?: boolean;
}

function DistanceAndDetails({distance, details}: {distance: ReactNode; details: string}) {
  return (
    <>
      {distance}
      {details ? ' · ' : null}
      <Text variant="detail" color="textSecondary">
        {details}
      </Text>
    </>
  );
}

export function PlaceRow({place, origin, subtitle, isDistanceInline, ...rowProps}: PlaceRowProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const isLargeText = useIsLargeText();
  const line = place.lines?.[0];
  const details = subtitle ?? getPlaceSubtitle(place, t, origin);
  const distance = origin && !rowProps.trailing && (
    <Text variant="label" color="primary">
      {formatDistance(getDistanceM(origin, place))}
    </Text>
  );
  const isInline = distance && (isDistanceInline || isLargeText);

  return (
    <ListRow
      title={getPlaceTitle(place, t)}
      subtitle={isInline ? <DistanceAndDetails distance={distance} details={details} /> : details}
      numberOfLines={2}
      leading={
        line ? (
          <LineBadge label={line.ref} color={line.color} size={sizes.iconContainer} />
        ) : (
          <CategoryIcon category={place.category} />
        )
      }
      trailing={isInline ? null : distance}
      {...rowProps}
    />
  );
}

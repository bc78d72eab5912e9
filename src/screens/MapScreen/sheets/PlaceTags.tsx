import {useTranslation} from 'react-i18next';

import {Box, LineBadge, Row, Tag} from '@components';
import {isOpenAt, parseOpeningHours} from '@domain/Place/openingHours';
import {useNearestStation} from '@domain/Search/useCases/useNearestStation';
import {useFormatter} from '@hooks/useFormatter';
import {useUserPosition} from '@hooks/useLocation';
import {sizes} from '@theme/metrics';
import type {Place, StationLine} from '@types';
import {getDistanceM} from '@utils/geo';

function LineBadges({lines = [], size}: {lines?: StationLine[]; size: number}) {
  return lines.map(({ref, name, color}) => (
    <LineBadge key={name} label={ref} color={color} size={size} />
  ));
}

function StationTag({station, place}: {station: Place; place: Place}) {
  const {t} = useTranslation();
  const distance = useFormatter().formatDistance(getDistanceM(place, station));
  const label = t('map.place.nearestStation', {name: station.name, distance});
  return (
    <Box accessible aria-label={label} maxWidth="100%">
      <Tag label={station.name} leading={<LineBadges lines={station.lines} size={18} />} />
    </Box>
  );
}

function OpeningTag({openingHours}: {openingHours: string}) {
  const {t} = useTranslation();
  const hours = parseOpeningHours(openingHours);
  if (!hours) {
    return null;
  }
  return isOpenAt(hours, Date.now()) ? (
    <Tag tone="success" label={t('map.place.openNow')} />
  ) : (
    <Tag tone="danger" label={t('map.place.closedNow')} />
  );
}

export function PlaceTags({place}: {place: Place}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const userPosition = useUserPosition();
  const hasStationTag = place.kind !== 'station' && place.kind !== 'place';
  const {data: station} = useNearestStation(hasStationTag ? place : null);
  const distance = userPosition && formatDistance(getDistanceM(userPosition, place));

  return (
    <Row flexWrap="wrap" gap="sm" marginBottom="xs">
      {distance && (
        <Tag tone="primary" icon="near-me" label={t('common.distanceAway', {distance})} />
      )}
      {place.openingHours ? <OpeningTag openingHours={place.openingHours} /> : null}
      {station && <StationTag station={station} place={place} />}
      <LineBadges lines={place.lines} size={sizes.tag} />
    </Row>
  );
}

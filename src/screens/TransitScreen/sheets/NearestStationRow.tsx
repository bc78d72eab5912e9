import {useTranslation} from 'react-i18next';

import {LineBadgeRow, ListRow, Spinner} from '@components';
import {findNearestStation} from '@domain/Transit/stations';
import {useFormatter} from '@hooks/useFormatter';
import {useLocationStatus, useUserPosition} from '@hooks/useLocation';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Station} from '@types';
import {joinDetails} from '@utils/text';

interface NearestStationRowProps {
  index: TransitIndex;
  onSelect(station: Station): void;
}

/** GPS runs only while this row is mounted. */
export function NearestStationRow({index, onSelect}: NearestStationRowProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const {status, enableLocation} = useLocationStatus();
  const position = useUserPosition();
  const nearest = position && findNearestStation(index.stations, position);
  const rowProps = {
    title: t('transit.picker.nearest'),
    tile: {icon: 'my-location', isRound: true},
    paddingHorizontal: 'lg',
  } as const;

  if (nearest) {
    const {station, distanceM} = nearest;
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(station.name, formatDistance(distanceM))}
        trailing={<LineBadgeRow lines={index.getStationLines(station.id)} />}
        onPress={() => onSelect(station)}
      />
    );
  }
  if (status === 'granted' || status === 'approximate') {
    return <ListRow {...rowProps} subtitle={t('transit.picker.locating')} trailing={<Spinner />} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t(status === 'undetermined' ? 'common.location.allow' : 'common.location.enable')}
      onPress={enableLocation}
    />
  );
}

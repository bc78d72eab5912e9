import {useTranslation} from 'react-i18next';

import {getLinesText} from '@i18n/transitText';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Station} from '@types';

import {BadgeListRow} from './BadgeListRow';

interface StationRowProps {
  index: TransitIndex;
  station: Station;
  hasDivider: boolean;
  onPress(): void;
}

export function StationRow({index, station, ...rowProps}: StationRowProps) {
  const {t} = useTranslation();
  const lines = index.getStationLines(station.id);

  return (
    <BadgeListRow
      lines={lines}
      title={station.name}
      subtitle={getLinesText(lines, t)}
      {...rowProps}
    />
  );
}

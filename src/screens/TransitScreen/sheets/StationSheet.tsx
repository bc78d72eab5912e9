import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Box, Button, Icon, ModalSheet, Row, SectionLabel} from '@components';
import {getConnectedStations, getDepartureHeadsigns} from '@domain/Transit/stations';
import {getDirectionText, getLineTitle} from '@i18n/transitText';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Station} from '@types';

import type {TransitScreenState} from '../useTransitScreen';
import {BadgeListRow} from './BadgeListRow';
import {StationRow} from './StationRow';

interface StationSheetProps {
  index: TransitIndex;
  station: Station;
  screen: TransitScreenState;
}

export function StationSheet({index, station, screen}: StationSheetProps) {
  const {t} = useTranslation();
  const connectedStations = getConnectedStations(index, station.id);

  return (
    <ModalSheet title={station.name} onClose={screen.closeSheet}>
      <ScrollView>
        <Row flexWrap="wrap" gap="sm" paddingHorizontal="lg" paddingBottom="sm">
          <Button
            variant="tonal"
            icon="trip-origin"
            label={t('transit.station.from')}
            onPress={() => screen.chooseStation('from', station)}
            flexGrow={1}
            paddingHorizontal="sm"
          />
          <Button
            icon="place"
            label={t('transit.station.to')}
            onPress={() => screen.chooseStation('to', station)}
            flexGrow={1}
            paddingHorizontal="sm"
          />
          <Button
            isCompact
            variant="text"
            icon="map"
            label={t('transit.station.showOnMap')}
            onPress={() => screen.showOnMap(station)}
            width="100%"
          />
        </Row>
        {index.getStationLines(station.id).map(line => (
          <BadgeListRow
            key={line.id}
            lines={[line]}
            title={getLineTitle(line, t)}
            subtitle={getDirectionText(getDepartureHeadsigns(line, station.id), t)}
            trailing={<Icon name="chevron-right" color="textSecondary" />}
            onPress={() => screen.openLine(line)}
          />
        ))}
        {connectedStations.length > 0 && (
          <Box paddingHorizontal="md">
            <SectionLabel>{t('transit.station.connections')}</SectionLabel>
          </Box>
        )}
        {connectedStations.map((connectedStation, rowIndex) => (
          <StationRow
            key={connectedStation.id}
            index={index}
            station={connectedStation}
            hasDivider={rowIndex > 0}
            onPress={() => screen.openSheet({kind: 'station', stationId: connectedStation.id})}
          />
        ))}
      </ScrollView>
    </ModalSheet>
  );
}

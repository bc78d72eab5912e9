import {useState} from 'react';

import {useIsFeatureLocked} from '@domain/Entitlement/useCases/useIsFeatureLocked';
import {convertStationToPlace} from '@domain/Transit/stations';
import {useCityTransit} from '@domain/Transit/useCases/useCityTransit';
import type {Station, TransitLine, TransitMode} from '@types';

import type {TransitStackScreenProps} from '../screenParams';

export type TransitNavigation = TransitStackScreenProps<'TransitHome'>['navigation'];
export type TripEnd = 'from' | 'to';
export type TransitScreenState = ReturnType<typeof useTransitScreen>;

type Sheet =
  | {kind: 'cities' | 'lines'}
  | {kind: 'picker'; end: TripEnd}
  | {kind: 'station'; stationId: string};

export function useTransitScreen(navigation: TransitNavigation, cityId: string) {
  const {data: transit, isFetching, refetch} = useCityTransit(cityId);
  const isPlannerLocked = useIsFeatureLocked({name: 'transit_planner'});
  const [mode, setMode] = useState<TransitMode>('subway');
  const [sheet, setSheet] = useState<Sheet | null>(null);
  // IDs outlive a refresh of the network, which replaces every Station object.
  const [endIds, setEndIds] = useState<Partial<Record<TripEnd, string>>>({});
  const [lastChosenId, setLastChosenId] = useState<string>();

  const findStation = (stationId?: string) =>
    stationId === undefined ? undefined : transit?.index.findStation(stationId);
  const ends = {from: findStation(endIds.from), to: findStation(endIds.to)};
  const schematics = transit?.network.schematics ?? [];
  const closeSheet = () => setSheet(null);

  function chooseStation(end: TripEnd, station: Station) {
    setEndIds({...endIds, [end]: station.id});
    setLastChosenId(station.id);
    setMode(transit?.index.getLine(station.lineIds[0]).mode ?? mode);
    closeSheet();
  }

  function openTrip() {
    const {from, to} = ends;
    if (isPlannerLocked) {
      navigation.navigate('Upgrade');
    } else if (from && to) {
      navigation.navigate('TransitTrip', {cityId, fromStationId: from.id, toStationId: to.id});
    } else {
      setSheet({kind: 'picker', end: from ? 'to' : 'from'});
    }
  }

  function openLine(line: TransitLine) {
    closeSheet();
    navigation.navigate('TransitLine', {cityId: line.cityId, lineId: line.id});
  }

  function showOnMap(station: Station) {
    closeSheet();
    navigation.navigate('Map', {place: transit && convertStationToPlace(transit.index, station)});
  }

  return {
    transit,
    isLoading: isFetching,
    modes: schematics.map(schematic => schematic.mode),
    schematic: schematics.find(schematic => schematic.mode === mode) ?? schematics.at(0),
    ends,
    lastChosenId,
    isPlannerLocked,
    sheet,
    reloadCity: () => refetch(),
    setMode,
    openSheet: (nextSheet: Sheet) => setSheet(nextSheet),
    closeSheet,
    chooseStation,
    swapEnds: () => setEndIds({from: endIds.to, to: endIds.from}),
    openTrip,
    openLine,
    showOnMap,
  };
}

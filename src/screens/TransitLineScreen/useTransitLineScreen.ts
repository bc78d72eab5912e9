import {useState} from 'react';

import {getBranches} from '@domain/Transit/branches';
import {convertStationToPlace, getInterchangeLines} from '@domain/Transit/stations';
import {useCityTransit} from '@domain/Transit/useCases/useCityTransit';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Place, TransitLine} from '@types';

import type {TransitStackScreenProps} from '../screenParams';

interface Selection {
  branchIndex: number;
  reversalCount: number;
}

function createLineView(index: TransitIndex, line: TransitLine, selection: Selection) {
  const branches = getBranches(index, line);
  const branch = branches.at(selection.branchIndex) ?? branches[0];
  const {headsign, stationIds} = branch.routes[selection.reversalCount % branch.routes.length];
  const stops = stationIds.map(stationId => ({
    place: convertStationToPlace(index, index.getStation(stationId)),
    connections: getInterchangeLines(index, stationId).filter(other => other !== line),
  }));
  return {line, branches, branch, headsign, stops};
}

export type LineView = ReturnType<typeof createLineView>;

export function useTransitLineScreen({navigation, route}: TransitStackScreenProps<'TransitLine'>) {
  const {data: transit, isPending} = useCityTransit(route.params.cityId);
  const [selection, setSelection] = useState<Selection>({branchIndex: 0, reversalCount: 0});
  const line = transit?.index.findLine(route.params.lineId);

  return {
    view: transit && line && createLineView(transit.index, line, selection),
    isLoading: isPending,
    selectBranch: (branchIndex: number) => setSelection({branchIndex, reversalCount: 0}),
    reverseDirection: () =>
      setSelection({...selection, reversalCount: selection.reversalCount + 1}),
    showOnMap: (place: Place) => navigation.navigate('Map', {place}),
    goBack: () => navigation.goBack(),
  };
}

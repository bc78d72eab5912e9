import {useMemo} from 'react';

import {convertStationToPlace} from '@domain/Transit/stations';
import {createTripMap} from '@domain/Transit/tripMap';
import {planTrip} from '@domain/Transit/tripPlanner';
import {useCityTransit} from '@domain/Transit/useCases/useCityTransit';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Place} from '@types';

import type {TransitStackScreenProps} from '../screenParams';

/** Returns null when the network no longer has one of the stations. */
function createTripResult(index: TransitIndex, fromStationId: string, toStationId: string) {
  const from = index.findStation(fromStationId);
  const to = index.findStation(toStationId);
  if (!from || !to) {
    return null;
  }
  const plan = planTrip(index, from.id, to.id);
  const map = createTripMap(index, [from, to], plan.status === 'found' ? plan.trip.segments : []);
  return {index, from, to, plan, map, destination: convertStationToPlace(index, to)};
}

export type TripResult = NonNullable<ReturnType<typeof createTripResult>>;

export function useTransitTripScreen({navigation, route}: TransitStackScreenProps<'TransitTrip'>) {
  const {cityId, fromStationId, toStationId} = route.params;
  const {data: transit, isPending} = useCityTransit(cityId);
  const result = useMemo(
    () => transit && createTripResult(transit.index, fromStationId, toStationId),
    [transit, fromStationId, toStationId],
  );

  return {
    result,
    isLoading: isPending,
    goBack: () => navigation.goBack(),
    routeByRoad: (destination: Place) => navigation.navigate('RoutePlanner', {destination}),
  };
}

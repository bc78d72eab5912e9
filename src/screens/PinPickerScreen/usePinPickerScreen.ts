import {useState} from 'react';

import {useReverseGeocode} from '@domain/Search/useCases/useReverseGeocode';
import {useContainer} from '@hooks/useContainer';
import type {MapViewport} from '@services';
import type {LatLon} from '@types';
import {CAPITAL_POSITION} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';

const INITIAL_ZOOM = 15;

export function usePinPickerScreen({navigation, route}: StackScreenProps<'PinPicker'>) {
  const {locationStore} = useContainer();
  const [camera] = useState(() => {
    const {lat, lon} = locationStore.getState().fix ?? CAPITAL_POSITION;
    return {center: {lat, lon}, zoom: INITIAL_ZOOM};
  });
  // Null while the map moves.
  const [position, setPosition] = useState<LatLon | null>(camera.center);
  const {data: place} = useReverseGeocode(position);

  return {
    camera,
    place,
    goBack: navigation.goBack,
    clearPosition: () => setPosition(null),
    updatePosition: ({center}: MapViewport) => setPosition(center),
    confirmPlace() {
      if (place) {
        const pickedWaypoint = {waypointIndex: route.params.waypointIndex, place};
        navigation.popTo('RoutePlanner', {pickedWaypoint}, {merge: true});
      }
    },
  };
}

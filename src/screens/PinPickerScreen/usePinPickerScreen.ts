import {useMemo, useRef, useState} from 'react';

import type {CenterTarget} from '@domain/MapStyle/camera';
import {isInCoverage} from '@domain/MapStyle/framing';
import {useReverseGeocode} from '@domain/Search/useCases/useReverseGeocode';
import type {MapInsets, MapViewport} from '@services';
import type {LatLon} from '@types';
import {CAPITAL_POSITION} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';

const INITIAL_ZOOM = 15;

export function usePinPickerScreen(
  {navigation, route: {params}}: StackScreenProps<'PinPicker'>,
  {top, right, bottom, left}: MapInsets,
) {
  const {waypointIndex, initialPosition} = params;
  const viewportRef = useRef<CenterTarget>({
    center: initialPosition && isInCoverage(initialPosition) ? initialPosition : CAPITAL_POSITION,
    zoom: INITIAL_ZOOM,
  });
  // The pin moves with the insets, as on rotation, so the chosen point is centred under it again.
  const camera = useMemo(
    () => ({...viewportRef.current, padding: {top, right, bottom, left}}),
    [top, right, bottom, left],
  );
  // Null while the map moves.
  const [position, setPosition] = useState<LatLon | null>(camera.center);
  const {data: place} = useReverseGeocode(position);

  return {
    camera,
    place,
    goBack: navigation.goBack,
    clearPosition: () => setPosition(null),
    updatePosition(viewport: MapViewport) {
      viewportRef.current = viewport;
      setPosition(viewport.center);
    },
    confirmPlace() {
      if (place) {
        const pickedWaypoint = {waypointIndex, place};
        navigation.popTo('RoutePlanner', {pickedWaypoint}, {merge: true});
      }
    },
  };
}

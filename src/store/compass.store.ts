import {createStore, type StoreApi} from 'zustand/vanilla';

import {getDeclinationDeg, getMovingCourseDeg, smoothHeadingDeg} from '@domain/Compass/heading';
import type {Services, Unsubscribe} from '@services';
import type {LatLon} from '@types';
import {CAPITAL_POSITION, getDistanceM, normalizeDegrees} from '@utils/geo';

import type {LocationStore} from './location.store';

const DECLINATION_REFRESH_DISTANCE_M = 25_000;

interface CompassState {
  /** Whole degrees from true north. Without a sensor, the GPS course, or null at rest. */
  headingDeg: number | null;
  /** False once the phone has reported that it has no magnetometer. */
  hasSensor: boolean;
  /** Keeps the sensor running, in the foreground only, until the returned function is called. */
  acquireCompass(): Unsubscribe;
}

export type CompassStore = StoreApi<CompassState>;

export function createCompassStore(
  {appState, compass}: Pick<Services, 'appState' | 'compass'>,
  locationStore: LocationStore,
): CompassStore {
  const consumers = new Set<symbol>();
  let isForeground = true;
  let stopWatch: Unsubscribe | null = null;
  let magneticDeg: number | null = null;
  let declination: {position: LatLon; angleDeg: number} | null = null;

  const store = createStore<CompassState>(() => ({
    headingDeg: null,
    hasSensor: true,
    acquireCompass() {
      const consumer = Symbol();
      consumers.add(consumer);
      syncWatch();
      return () => {
        consumers.delete(consumer);
        syncWatch();
      };
    },
  }));

  function publishHeading(exactDeg: number | null, hasSensor: boolean): void {
    const headingDeg = exactDeg === null ? null : normalizeDegrees(Math.round(exactDeg));
    const state = store.getState();
    if (headingDeg !== state.headingDeg || hasSensor !== state.hasSensor) {
      store.setState({headingDeg, hasSensor});
    }
  }

  function getLocalDeclinationDeg(): number {
    const position = locationStore.getState().fix ?? declination?.position ?? CAPITAL_POSITION;
    if (
      !declination ||
      getDistanceM(declination.position, position) > DECLINATION_REFRESH_DISTANCE_M
    ) {
      declination = {position, angleDeg: getDeclinationDeg(position, Date.now())};
    }
    return declination.angleDeg;
  }

  function handleReading(readingDeg: number): void {
    magneticDeg = smoothHeadingDeg(magneticDeg ?? readingDeg, readingDeg);
    publishHeading(magneticDeg + getLocalDeclinationDeg(), true);
  }

  function publishCourse(): void {
    publishHeading(getMovingCourseDeg(locationStore.getState().fix), false);
  }

  function syncWatch(): void {
    if (isForeground && consumers.size > 0) {
      stopWatch ??= compass.watchHeading(handleReading, publishCourse);
    } else {
      stopWatch?.();
      stopWatch = null;
      magneticDeg = null;
    }
  }

  locationStore.subscribe(() => {
    if (!store.getState().hasSensor) {
      publishCourse();
    }
  });

  appState.watchForeground(nextIsForeground => {
    isForeground = nextIsForeground;
    syncWatch();
  });

  return store;
}

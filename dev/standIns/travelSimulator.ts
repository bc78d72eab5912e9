import type {Fix, LatLon, Route} from '@types';
import {offsetPosition} from '@utils/geo';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';
import {KMH_PER_MPS} from '@utils/speed';

export const FIX_INTERVAL_MS = 1000;
const FIX_ACCURACY_M = 5;
const WALK_SPEED_MPS = 5 / KMH_PER_MPS;
const MIN_DRIVE_SPEED_MPS = 40 / KMH_PER_MPS;
const DEVIATION_SPEED_MPS = 10;

interface RouteProgress {
  route: Route;
  distancesM: Float64Array;
  offsetM: number;
  /** Set after `leaveRoute`, until the app computes a new route. */
  deviationBearingDeg: number | null;
}

function getRouteSpeedMps({mode, distanceM, durationS}: Route): number {
  return mode === 'walk' ? WALK_SPEED_MPS : Math.max(MIN_DRIVE_SPEED_MPS, distanceM / durationS);
}

/** Moves a simulated user one second at a time: along the route if there is one, else north. */
export function createTravelSimulator(getRoute: () => Route | null) {
  let progress: RouteProgress | null = null;
  let courseDeg = 0;
  let timestampMs = 0;

  function createFix({lat, lon}: LatLon, speedMps: number): Fix {
    return {
      lat,
      lon,
      timestampMs,
      accuracyM: FIX_ACCURACY_M,
      speedMps,
      courseDeg: speedMps > 0 ? courseDeg : null,
    };
  }

  function moveStraight(position: LatLon, bearingDeg: number, speedMps: number): Fix {
    courseDeg = bearingDeg;
    return createFix(offsetPosition(position, bearingDeg, speedMps), speedMps);
  }

  function syncProgress(): RouteProgress | null {
    const route = getRoute();
    if (route !== progress?.route) {
      progress = route && {
        route,
        distancesM: getCumulativeDistancesM(route.polyline),
        offsetM: 0,
        deviationBearingDeg: null,
      };
    }
    return progress;
  }

  return {
    /** Simulated time runs ahead of the clock when this is called more than once a second. */
    createMovingFix(position: LatLon): Fix {
      timestampMs = Math.max(Date.now(), timestampMs + FIX_INTERVAL_MS);
      const current = syncProgress();
      if (!current) {
        return moveStraight(position, 0, WALK_SPEED_MPS);
      }
      if (current.deviationBearingDeg !== null) {
        return moveStraight(position, current.deviationBearingDeg, DEVIATION_SPEED_MPS);
      }
      const {route, distancesM} = current;
      const speedMps = Math.min(
        getRouteSpeedMps(route),
        distancesM[distancesM.length - 1] - current.offsetM,
      );
      current.offsetM += speedMps;
      const location = locateAlongPolyline(route.polyline, distancesM, current.offsetM);
      courseDeg = location.bearingDeg;
      return createFix(location.position, speedMps);
    },
    createRestingFix(position: LatLon): Fix {
      timestampMs = Math.max(Date.now(), timestampMs + FIX_INTERVAL_MS);
      return createFix(position, 0);
    },
    leaveRoute(): void {
      const current = syncProgress();
      if (current) {
        current.deviationBearingDeg = (courseDeg + 90) % 360;
      }
    },
  };
}

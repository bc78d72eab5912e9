import {formatUtterance} from '@domain/Navigation/announcementText';
import type {NavUpdate} from '@domain/Navigation/navigationTypes';
import {startNavSession, updateNavSession} from '@domain/Navigation/navSession';
import {createI18n} from '@i18n/createI18n';
import {createFormatter} from '@i18n/formatter';
import type {Fix, Language, Route, Step, Units} from '@types';
import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

import {offsetEastNorth} from '../../../tools/common/positions';

/** Metres east and north of the origin. */
type Point = [number, number];

export function toPosition([eastM, northM]: Point) {
  return offsetEastNorth(CAPITAL_POSITION, eastM, northM);
}

/** A vertex with step fields starts a step. The first vertex departs and the last one arrives. */
export function buildRoute(
  vertices: [number, number, Partial<Step>?][],
  {startPin, endPin, ...overrides}: Partial<Route> & {startPin?: Point; endPin?: Point} = {},
): Route {
  const polyline = vertices.map(([eastM, northM]) => toPosition([eastM, northM]));
  const steps: Step[] = [];
  vertices.forEach(([, , fields], polylineIndex) => {
    const isLast = polylineIndex === vertices.length - 1;
    if (fields || polylineIndex === 0 || isLast) {
      steps.push({
        index: steps.length,
        instruction: '',
        maneuver: isLast ? 'arrive' : 'straight',
        departBearingDeg: polylineIndex === 0 ? 0 : undefined,
        distanceM: 0,
        durationS: 0,
        at: polyline[polylineIndex],
        polylineIndex,
        ...fields,
      });
    }
    const lengthM = isLast ? 0 : getDistanceM(polyline[polylineIndex], polyline[polylineIndex + 1]);
    steps.at(-1).distanceM += lengthM;
    steps.at(-1).durationS += lengthM / 10;
  });

  const arrivals = steps.filter(step => step.maneuver === 'arrive');
  const roadPoints = [polyline[0], ...arrivals.map(step => step.at)];
  const from = startPin ? toPosition(startPin) : polyline[0];
  const to = endPin ? toPosition(endPin) : polyline.at(-1);
  const via = roadPoints.slice(1, -1);
  return {
    mode: 'car',
    from,
    to,
    via,
    avoid: [],
    polyline,
    steps,
    legs: arrivals.map((step, legIndex) => ({
      firstStepIndex: legIndex === 0 ? 0 : arrivals[legIndex - 1].index + 1,
      lastStepIndex: step.index,
    })),
    gaps: [from, ...via, to].map((pin, index) => ({
      pin,
      road: roadPoints[index],
      distanceM: getDistanceM(pin, roadPoints[index]),
    })),
    speedLimits: [],
    ...overrides,
  } as Route;
}

/** North for 1 km, then right onto Tucumán for 1 km. */
export const RIGHT_TURN_ROUTE = buildRoute([
  [0, 0, {streetName: 'Cerrito'}],
  [0, 1000, {maneuver: 'right', streetName: 'Tucumán'}],
  [1000, 1000],
]);

/** Starts a session with one fix at `start`, and records its effects. */
export function startGuidance(
  route: Route,
  {language = 'en' as Language, units = 'metric' as Units, start = [0, 0] as Point} = {},
) {
  const {t} = createI18n(language);
  const formatter = createFormatter(language, units);
  const firstUpdate = startNavSession(route);
  let point = start;
  let timestampMs = 0;

  const guidance = {
    session: firstUpdate.session,
    utterances: [] as string[],
    rerouteRequests: [],

    applyUpdate({session, effects}: NavUpdate) {
      guidance.session = session;
      for (const effect of effects) {
        if (effect.type === 'announce') {
          guidance.utterances.push(formatUtterance(effect.announcements, t, formatter));
        } else {
          guidance.rerouteRequests.push(effect.request);
        }
      }
    },

    sendFix(nextPoint: Point, {afterS = 1, ...fields}: Partial<Fix> & {afterS?: number} = {}) {
      point = nextPoint;
      timestampMs += afterS * 1000;
      const fix = {
        ...toPosition(point),
        timestampMs,
        accuracyM: 5,
        speedMps: null,
        courseDeg: null,
        ...fields,
      };
      guidance.applyUpdate(updateNavSession(guidance.session, fix));
    },

    /** Sends one fix a second along a straight line. */
    moveTo([eastM, northM]: Point, speedMps = 10) {
      const [startEastM, startNorthM] = point;
      const fixCount = Math.round(Math.hypot(eastM - startEastM, northM - startNorthM) / speedMps);
      for (let index = 1; index <= fixCount; index++) {
        const fraction = index / fixCount;
        guidance.sendFix([
          startEastM + (eastM - startEastM) * fraction,
          startNorthM + (northM - startNorthM) * fraction,
        ]);
      }
    },

    sendRepeatedFixes(nextPoint: Point, fixCount: number, fields: Partial<Fix> = {}) {
      for (let index = 0; index < fixCount; index++) {
        guidance.sendFix(nextPoint, fields);
      }
    },
  };

  guidance.applyUpdate(firstUpdate);
  guidance.sendFix(start);
  return guidance;
}

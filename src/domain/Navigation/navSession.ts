import type {Fix, Place, Route} from '@types';
import {getDistanceM} from '@utils/geo';

import {
  createTurnAnnouncement,
  findContinueAnnouncement,
  findDueAnnouncement,
  getRerouteAnnouncements,
} from './announcementTiming';
import {getArrivalAnnouncement, hasReachedLegEnd} from './arrival';
import {isFixAccurate} from './fixSpeed';
import {createIndexedRoute} from './indexedRoute';
import {isPositionJump} from './motion';
import type {Announcement, Itinerary, NavSession, NavUpdate} from './navigationTypes';
import {updateProgress} from './progress';

const OFF_ROUTE_DURATION_MS = 5000;
const REROUTE_RETRY_DELAY_MS = 5000;

function createUpdate(session: NavSession, announcements: Announcement[] = []): NavUpdate {
  return {session, effects: announcements.length > 0 ? [{type: 'announce', announcements}] : []};
}

function createNavSession(route: Route): NavSession {
  return {
    indexedRoute: createIndexedRoute(route),
    state: 'guiding',
    currentStep: 0,
    legIndex: 0,
    offsetM: 0,
    isOnRoute: false,
    offRouteSinceMs: null,
    rerouteRetryAtMs: null,
    rerouteFailureCount: 0,
    remainingVia: route.via,
    announcedTriggerM: Infinity,
    hasAnnouncedRoad: false,
    motion: null,
    ignoredJump: null,
    travelledM: 0,
    elapsedS: 0,
  };
}

export function isSessionActive({state}: NavSession): boolean {
  return state === 'guiding' || state === 'rerouting';
}

export function getRemainingStops({remainingVia}: NavSession, {stops}: Itinerary): Place[] {
  return stops.slice(stops.length - remainingVia.length);
}

export function startNavSession(route: Route): NavUpdate {
  return createUpdate(createNavSession(route), [createTurnAnnouncement(route, 0)]);
}

/** Whether the route still leads to a stop that the user skipped. */
function hasSkippedStop({indexedRoute, legIndex, remainingVia}: NavSession): boolean {
  return remainingVia.length < indexedRoute.route.via.length - legIndex;
}

/** Applies the ignored jump after all when `fix` stays near it, and discards it otherwise. */
function resolveIgnoredJump(session: NavSession, fix: Fix): NavSession {
  const {ignoredJump, motion} = session;
  if (ignoredJump === null || motion === null) {
    return session;
  }
  const isConfirmed = getDistanceM(ignoredJump, fix) < getDistanceM(motion.fix, fix);
  return {...(isConfirmed ? updateProgress(session, ignoredJump) : session), ignoredJump: null};
}

function returnToGuiding(session: NavSession): NavSession {
  return {...session, state: 'guiding', rerouteRetryAtMs: null, rerouteFailureCount: 0};
}

function completeLeg(session: NavSession): NavUpdate {
  const {route} = session.indexedRoute;
  if (session.remainingVia.length === 0) {
    return createUpdate({...session, state: 'arrived'}, [getArrivalAnnouncement(route)]);
  }
  const {arrivalSide} = route.steps[route.legs[session.legIndex].lastStepIndex];
  const legIndex = session.legIndex + 1;
  const currentStep = route.legs[legIndex].firstStepIndex;
  return createUpdate(
    {
      ...returnToGuiding(session),
      legIndex,
      currentStep,
      offRouteSinceMs: null,
      remainingVia: session.remainingVia.slice(1),
      announcedTriggerM: Infinity,
    },
    [{type: 'stop_reached', side: arrivalSide}, createTurnAnnouncement(route, currentStep)],
  );
}

function requestReroute(session: NavSession): NavUpdate {
  const {mode, from, to, avoid} = session.indexedRoute.route;
  const request = {
    mode,
    from: session.motion ? {lat: session.motion.fix.lat, lon: session.motion.fix.lon} : from,
    to,
    via: session.remainingVia,
    avoid,
    headingDeg: session.motion?.courseDeg ?? null,
  };
  return {
    session: {...session, state: 'rerouting', rerouteRetryAtMs: null},
    effects: [{type: 'reroute', request}],
  };
}

function isRerouteDue(session: NavSession, nowMs: number): boolean {
  if (session.state === 'rerouting') {
    return session.rerouteRetryAtMs !== null && nowMs >= session.rerouteRetryAtMs;
  }
  return (
    session.offRouteSinceMs !== null && nowMs - session.offRouteSinceMs >= OFF_ROUTE_DURATION_MS
  );
}

function makeDueAnnouncement(session: NavSession): NavUpdate {
  const due = findDueAnnouncement(session);
  if (due) {
    return createUpdate({...session, announcedTriggerM: due.triggerM}, [due.announcement]);
  }
  const continueAnnouncement = findContinueAnnouncement(session);
  return continueAnnouncement
    ? createUpdate({...session, hasAnnouncedRoad: true}, [continueAnnouncement])
    : createUpdate(session);
}

/** The guidance state machine: applies one fix and returns the next session with its effects. */
export function updateNavSession(previous: NavSession, fix: Fix): NavUpdate {
  if (!isSessionActive(previous) || !isFixAccurate(fix)) {
    return createUpdate(previous);
  }
  // Only a single jump is ignored: a second one means that the user really is elsewhere.
  if (previous.motion && !previous.ignoredJump && isPositionJump(previous.motion, fix)) {
    return createUpdate({...previous, ignoredJump: fix});
  }

  const session = updateProgress(resolveIgnoredJump(previous, fix), fix);
  if (!hasSkippedStop(session)) {
    if (hasReachedLegEnd(session, previous.motion?.fix ?? fix, fix)) {
      return completeLeg(session);
    }
    if (session.isOnRoute) {
      return makeDueAnnouncement(returnToGuiding(session));
    }
  }
  return isRerouteDue(session, fix.timestampMs) ? requestReroute(session) : createUpdate(session);
}

export function completeReroute(session: NavSession, route: Route): NavUpdate {
  const {motion, travelledM, elapsedS} = session;
  return createUpdate(
    {...createNavSession(route), motion, travelledM, elapsedS},
    getRerouteAnnouncements(session, route),
  );
}

/** Keeps the current route and schedules a retry, which a later fix triggers. */
export function failReroute(session: NavSession): NavUpdate {
  const rerouteRetryAtMs = (session.motion?.fix.timestampMs ?? 0) + REROUTE_RETRY_DELAY_MS;
  const rerouteFailureCount = session.rerouteFailureCount + 1;
  return createUpdate(
    {...session, rerouteRetryAtMs, rerouteFailureCount},
    rerouteFailureCount === 1 && !session.isOnRoute ? [{type: 'off_route'}] : [],
  );
}

export function skipNextStop(session: NavSession): NavUpdate {
  return requestReroute({...session, remainingVia: session.remainingVia.slice(1)});
}

export function endNavSession(session: NavSession): NavUpdate {
  return createUpdate({...session, state: 'ended'});
}

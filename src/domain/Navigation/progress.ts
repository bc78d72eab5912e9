import type {Fix, Step} from '@types';
import {getDistanceM} from '@utils/geo';

import {getNextManeuver} from './maneuvers';
import {isMoving, updateMotion} from './motion';
import type {NavSession} from './navigationTypes';
import {isInDepartureGap, matchRouteOffsetM} from './routeMatching';

/** A manoeuvre stays on screen until it is this far behind, so that noise cannot dismiss it. */
const MANEUVER_CLEARANCE_M = 10;
/** At rest, an advance shorter than this is position noise. */
const MAX_DRIFT_M = 15;

export function hasFollowedRoute({offsetM}: NavSession): boolean {
  return offsetM > MAX_DRIFT_M;
}

/** The step whose manoeuvre comes next. A leg's opening U-turn is next until it is made. */
export function getUpcomingStep({indexedRoute, currentStep, offsetM}: NavSession): Step {
  const {route, stepOffsetsM} = indexedRoute;
  const isUTurnPending =
    route.steps[currentStep].maneuver === 'u_turn' &&
    offsetM < stepOffsetsM[currentStep] + MANEUVER_CLEARANCE_M;
  return isUTurnPending ? route.steps[currentStep] : getNextManeuver(route, currentStep);
}

function advanceStep(session: NavSession): NavSession {
  const {route, stepOffsetsM} = session.indexedRoute;
  const {lastStepIndex} = route.legs[session.legIndex];
  let {currentStep} = session;
  while (
    currentStep + 1 < lastStepIndex &&
    session.offsetM >= stepOffsetsM[currentStep + 1] + MANEUVER_CLEARANCE_M
  ) {
    currentStep++;
  }
  if (currentStep === session.currentStep) {
    return session;
  }
  const hasPassedManeuver = currentStep >= getNextManeuver(route, session.currentStep).index;
  const announcedTriggerM = hasPassedManeuver ? Infinity : session.announcedTriggerM;
  return {...session, currentStep, announcedTriggerM, hasAnnouncedRoad: false};
}

/** Records where an accepted fix puts the user. It leaves every decision to the caller. */
export function updateProgress(previous: NavSession, fix: Fix): NavSession {
  const previousFix = previous.motion?.fix ?? fix;
  const motion = updateMotion(previous.motion, fix);
  const isAtRest = motion.speedMps !== null && !isMoving(motion.speedMps);
  const session = {
    ...previous,
    motion,
    travelledM: previous.travelledM + (isAtRest ? 0 : getDistanceM(previousFix, fix)),
    elapsedS: previous.elapsedS + Math.max(0, fix.timestampMs - previousFix.timestampMs) / 1000,
  };

  const matchedOffsetM = matchRouteOffsetM(previous, motion);
  if (matchedOffsetM === null) {
    const offRouteSinceMs = isInDepartureGap(previous, fix)
      ? null
      : Math.min(previous.offRouteSinceMs ?? Infinity, fix.timestampMs);
    return {...session, isOnRoute: false, offRouteSinceMs};
  }

  const isDrift = isAtRest && matchedOffsetM - previous.offsetM < MAX_DRIFT_M;
  const offsetM = isDrift ? previous.offsetM : matchedOffsetM;
  return advanceStep({
    ...session,
    offsetM,
    isOnRoute: true,
    offRouteSinceMs: null,
    // Progress along the line is free of the noise that inflates distances between fixes.
    travelledM: previous.isOnRoute
      ? previous.travelledM + offsetM - previous.offsetM
      : session.travelledM,
  });
}

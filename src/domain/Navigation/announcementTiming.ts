import type {Route, Step, TravelMode} from '@types';
import {clampNumber} from '@utils/number';
import {KMH_PER_MPS} from '@utils/speed';

import {getApproachM, getNextManeuver, getPreviousManeuver, isRenaming} from './maneuvers';
import type {Announcement, NavSession} from './navigationTypes';
import {hasFollowedRoute} from './progress';
import {startsOffRoad} from './routeMatching';

const AT_TURN_TRIGGER_M = 0;
const NEAR_TRIGGER_M = 150;
const TRIGGERS_M = [NEAR_TRIGGER_M, 500];
const HIGH_SPEED_TRIGGERS_M = [...TRIGGERS_M, 2000];
const HIGH_SPEED_MPS = 90 / KMH_PER_MPS;

/** A trigger overshot by more than this, as after a tunnel, is spoken with the real distance. */
const MAX_TRIGGER_OVERSHOOT_M = 40;
/** The instruction at the turn starts this long before it, so that it ends in time. */
const TURN_LEAD_S = 3;
/** On a motorway, a longer lead would cut off the announcement at 150 m before its direction. */
const MAX_TURN_LEAD_M = 60;
const MAX_CHAINED_STEP_COUNT = 2;

/** On a step this long, the user is told how far to continue. */
const MIN_LONG_STEP_M = 5000;
/** "Continue" keeps this far from the announcements around it, so that none is cut short. */
const CONTINUE_CLEARANCE_M = 200;

interface ModeThresholds {
  /** At low speed, the instruction at the turn is given at this distance. */
  minTurnLeadM: number;
  /** A manoeuvre closer than this to the previous one is chained to it with "then". */
  chainDistanceM: number;
  /** A manoeuvre closer than this to the previous one is spoken only in that chain. */
  minApproachM: number;
}

const THRESHOLDS: Record<TravelMode, ModeThresholds> = {
  car: {minTurnLeadM: 35, chainDistanceM: NEAR_TRIGGER_M, minApproachM: 45},
  walk: {minTurnLeadM: 20, chainDistanceM: 50, minApproachM: 25},
};

function getChainedSteps(route: Route, stepIndex: number): Step[] {
  const {chainDistanceM, minApproachM} = THRESHOLDS[route.mode];
  const chainedSteps: Step[] = [];
  let step = route.steps[stepIndex];
  while (step.maneuver !== 'arrive' && chainedSteps.length < MAX_CHAINED_STEP_COUNT) {
    step = getNextManeuver(route, step.index);
    const maxApproachM = chainedSteps.length === 0 ? chainDistanceM : minApproachM;
    if (getApproachM(route, step.index) >= maxApproachM) {
      break;
    }
    chainedSteps.push(step);
  }
  return chainedSteps;
}

/** The instruction of a step whose manoeuvre is due now. */
export function createTurnAnnouncement(route: Route, stepIndex: number): Announcement {
  const chainedSteps = getChainedSteps(route, stepIndex);
  return {type: 'maneuver', step: route.steps[stepIndex], distanceM: null, chainedSteps};
}

/** Whether an earlier announcement chains the step and leaves no time to repeat it. */
function isSpokenOnlyInChain(route: Route, stepIndex: number): boolean {
  let shortStepCount = 0;
  let step = route.steps[stepIndex];
  while (
    step.departBearingDeg === undefined &&
    getApproachM(route, step.index) < THRESHOLDS[route.mode].minApproachM
  ) {
    step = getPreviousManeuver(route, step.index);
    shortStepCount++;
  }
  // A run of short steps is spoken in groups: one step and those chained to it.
  return shortStepCount % (MAX_CHAINED_STEP_COUNT + 1) !== 0;
}

interface DueAnnouncement {
  announcement: Announcement;
  triggerM: number;
}

function getTriggersM({motion}: NavSession): number[] {
  return (motion?.speedMps ?? 0) > HIGH_SPEED_MPS ? HIGH_SPEED_TRIGGERS_M : TRIGGERS_M;
}

/** Returns the announcement of the next manoeuvre that is due and not yet made, if any. */
export function findDueAnnouncement(session: NavSession): DueAnnouncement | null {
  const {indexedRoute, currentStep, offsetM, announcedTriggerM, motion} = session;
  const {route, stepOffsetsM} = indexedRoute;
  const step = getNextManeuver(route, currentStep);
  const remainingM = stepOffsetsM[step.index] - offsetM;
  const speedMps = motion?.speedMps ?? 0;
  if (remainingM < 0 || announcedTriggerM === AT_TURN_TRIGGER_M) {
    return null;
  }

  const {minTurnLeadM} = THRESHOLDS[route.mode];
  if (remainingM <= clampNumber(speedMps * TURN_LEAD_S, minTurnLeadM, MAX_TURN_LEAD_M)) {
    return step.maneuver === 'arrive' || isSpokenOnlyInChain(route, step.index)
      ? null
      : {announcement: createTurnAnnouncement(route, step.index), triggerM: AT_TURN_TRIGGER_M};
  }

  const triggerM = getTriggersM(session).find(distanceM => remainingM <= distanceM);
  const approachM = getApproachM(route, step.index);
  if (triggerM === undefined || triggerM >= announcedTriggerM || triggerM > approachM) {
    return null;
  }
  const distanceM = triggerM - remainingM <= MAX_TRIGGER_OVERSHOOT_M ? triggerM : remainingM;
  const nearChain = getChainedSteps(route, step.index)
    .slice(0, 1)
    .filter(({maneuver}) => maneuver !== 'arrive');
  const chainedSteps = triggerM === NEAR_TRIGGER_M ? nearChain : [];
  return {announcement: {type: 'maneuver', step, distanceM, chainedSteps}, triggerM};
}

/** Returns "Continue on ..." once for a renamed or long road, while no manoeuvre is near. */
export function findContinueAnnouncement(session: NavSession): Announcement | null {
  const {indexedRoute, currentStep, offsetM, hasAnnouncedRoad} = session;
  const {route, stepOffsetsM} = indexedRoute;
  const step = route.steps[currentStep];
  const stepRemainingM = stepOffsetsM[currentStep + 1] - offsetM;
  const isLong = stepRemainingM >= MIN_LONG_STEP_M;
  const isWorthAnnouncing =
    isRenaming(route, currentStep) ||
    (isLong && step.departBearingDeg === undefined && !step.ferry);
  if (hasAnnouncedRoad || !isWorthAnnouncing) {
    return null;
  }

  const nextIndex = getNextManeuver(route, currentStep).index;
  const sinceManeuverM = offsetM - stepOffsetsM[getPreviousManeuver(route, nextIndex).index];
  const untilTriggerM = stepOffsetsM[nextIndex] - offsetM - Math.max(...getTriggersM(session));
  return Math.min(sinceManeuverM, untilTriggerM) < CONTINUE_CLEARANCE_M
    ? null
    : {type: 'continue', road: step, distanceM: isLong ? stepRemainingM : null};
}

/** A driver is already moving, so their departure matters only with a manoeuvre at hand. */
function isDepartureUseful(route: Route): boolean {
  return route.mode === 'walk' || startsWithUTurn(route) || getChainedSteps(route, 0).length > 0;
}

function startsWithUTurn({steps}: Route): boolean {
  return steps[0].maneuver === 'u_turn';
}

/**
 * What to say when `route` replaces the session's. On an unmapped road, or while a U-turn is
 * ignored, one reroute follows another every few seconds, and only the first is spoken.
 */
export function getRerouteAnnouncements(session: NavSession, route: Route): Announcement[] {
  const departure = isDepartureUseful(route) ? [createTurnAnnouncement(route, 0)] : [];
  if (hasFollowedRoute(session)) {
    return [{type: 'rerouted'}, ...departure];
  }
  const repeatsUTurn = startsWithUTurn(route) && startsWithUTurn(session.indexedRoute.route);
  return startsOffRoad(route) || repeatsUTurn ? [] : departure;
}

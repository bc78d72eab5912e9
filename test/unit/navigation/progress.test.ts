import {
  createIndexedRoute,
  getRemainingDurationS,
  getSpeedLimitKmh,
} from '@domain/Navigation/indexedRoute';
import {completeReroute} from '@domain/Navigation/navSession';
import {getUpcomingStep} from '@domain/Navigation/progress';

import {buildRoute, RIGHT_TURN_ROUTE, startGuidance} from './guidanceFixtures';

describe('speed', () => {
  it.each([
    ['is the GPS speed', 20, 13, 13],
    ['is distance over time when the GPS speed is missing', 20, null, 20],
    ['treats a reported 0 as missing when the position clearly moves', 20, 0, 20],
    ['stays 0 when the position only drifts', 3, 0, 0],
  ])('%s', (_title, distanceM, speedMps, expected) => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);

    guidance.sendFix([0, distanceM], {speedMps});

    expect(guidance.session.motion.speedMps).toBeCloseTo(expected);
  });
});

describe('progress', () => {
  it('keeps the turn on screen while the position drifts at a red light before it', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);
    guidance.moveTo([0, 990]);

    guidance.sendRepeatedFixes([8, 1001], 30, {speedMps: 0});

    expect(guidance.session.currentStep).toBe(0);
  });

  it('moves to the next step after the turn', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);

    guidance.moveTo([0, 1000]);
    guidance.moveTo([20, 1000]);

    expect(guidance.session.currentStep).toBe(1);
  });

  it("shows a route's opening U-turn until it is made", () => {
    const guidance = startGuidance(
      buildRoute([
        [0, 0, {maneuver: 'u_turn'}],
        [0, 1000],
      ]),
    );
    expect(getUpcomingStep(guidance.session).maneuver).toBe('u_turn');

    guidance.moveTo([0, 20]);
    expect(getUpcomingStep(guidance.session).maneuver).toBe('arrive');
  });

  it('counts the distance travelled across a reroute', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);
    guidance.moveTo([0, 500]);
    guidance.moveTo([500, 500]);

    guidance.applyUpdate(
      completeReroute(
        guidance.session,
        buildRoute([
          [500, 500],
          [500, 2000],
        ]),
      ),
    );
    guidance.moveTo([500, 1500]);

    expect(guidance.session.travelledM).toBeCloseTo(2000, -2);
  });

  it('interpolates the remaining time within a step', () => {
    expect(getRemainingDurationS(createIndexedRoute(RIGHT_TURN_ROUTE), 500)).toBeCloseTo(150, 0);
  });

  it.each([
    [500, 60],
    [1500, null],
  ])('reads the speed limit at %i m as %s', (offsetM, expected) => {
    const speedLimits = [
      {polylineIndex: 0, limitKmh: 60},
      {polylineIndex: 1, limitKmh: null},
    ];

    expect(getSpeedLimitKmh(createIndexedRoute({...RIGHT_TURN_ROUTE, speedLimits}), offsetM)).toBe(
      expected,
    );
  });
});

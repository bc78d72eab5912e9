import fc from 'fast-check';

import {completeReroute, failReroute} from '@domain/Navigation/navSession';

import {buildRoute, RIGHT_TURN_ROUTE, startGuidance, toPosition} from './guidanceFixtures';

const PARALLEL_ROUTE = buildRoute([
  [60, 200],
  [60, 1000, {maneuver: 'right'}],
  [1000, 1000],
]);

/** A loop to the right that crosses the first street at 800 m north. */
const LOOP_ROUTE = buildRoute([
  [0, 0],
  [0, 1000, {maneuver: 'right'}],
  [200, 1000, {maneuver: 'right'}],
  [200, 800, {maneuver: 'right'}],
  [-500, 800],
]);

function startAt200M(route = RIGHT_TURN_ROUTE) {
  const guidance = startGuidance(route);
  guidance.moveTo([0, 200]);
  return guidance;
}

function startRerouting(route = RIGHT_TURN_ROUTE) {
  const guidance = startAt200M(route);
  guidance.sendRepeatedFixes([60, 200], 6);
  return guidance;
}

describe('off-route detection', () => {
  it('reroutes after 5 s more than 40 m from the line', () => {
    expect(startRerouting().session.state).toBe('rerouting');
  });

  it('keeps guiding after 4 s off the line', () => {
    const guidance = startAt200M();

    guidance.sendRepeatedFixes([60, 200], 5);

    expect(guidance.session.state).toBe('guiding');
  });

  it('keeps guiding at 38 m from the line', () => {
    const guidance = startAt200M();

    guidance.sendRepeatedFixes([38, 200], 30);

    expect(guidance.rerouteRequests).toEqual([]);
  });

  it('restarts the 5 s after a return to the line', () => {
    const guidance = startAt200M();

    guidance.sendRepeatedFixes([45, 200], 4);
    guidance.sendFix([30, 200]);
    guidance.sendRepeatedFixes([45, 200], 4);

    expect(guidance.rerouteRequests).toEqual([]);
  });

  it('reroutes when the route is driven backwards', () => {
    const guidance = startAt200M();

    guidance.moveTo([0, 90]);

    expect(guidance.session.state).toBe('rerouting');
  });

  it('ignores fixes less accurate than 50 m', () => {
    const guidance = startAt200M();
    const {session} = guidance;

    guidance.sendRepeatedFixes([90, 200], 20, {accuracyM: 51});

    expect(guidance.session).toBe(session);
  });

  it('gives the same guidance with a single jump to anywhere', () => {
    const reference = startAt200M();
    reference.moveTo([0, 1000]);
    const coordinate = fc.integer({min: -1500, max: 1500});
    const jumpPoint = fc.oneof(
      fc.tuple(coordinate, coordinate),
      fc.constantFrom([0, 900], [1000, 1000]),
    );

    fc.assert(
      fc.property(jumpPoint, point => {
        const guidance = startAt200M();
        guidance.sendFix(point);
        guidance.sendFix([0, 220]);
        guidance.moveTo([0, 1000]);

        expect([guidance.utterances, guidance.rerouteRequests]).toEqual([reference.utterances, []]);
      }),
      {seed: 5, numRuns: 50},
    );
  });

  it('waits while the user is between a start pin and its road', () => {
    const route = buildRoute(
      [
        [0, 0],
        [0, 1000],
      ],
      {startPin: [120, 0]},
    );
    const guidance = startGuidance(route, {start: [120, 0]});

    guidance.sendRepeatedFixes([120, 0], 30);
    guidance.moveTo([0, 0], 3);

    expect(guidance.rerouteRequests).toEqual([]);
  });

  it('follows a ferry that sails beside its mapped line', () => {
    const guidance = startGuidance(
      buildRoute([
        [0, 0],
        [0, 200, {ferry: true}],
        [0, 4000, {}],
        [0, 5000],
      ]),
    );

    guidance.moveTo([0, 300]);
    guidance.moveTo([600, 2000]);

    expect(guidance.rerouteRequests).toEqual([]);
  });
});

describe('reroute', () => {
  it('starts from the current position and heading', () => {
    const guidance = startAt200M();

    guidance.moveTo([105, 200], 15);
    guidance.sendFix([120, 200]);

    expect(guidance.rerouteRequests).toMatchObject([
      {from: toPosition([120, 200]), headingDeg: expect.closeTo(90, 0)},
    ]);
  });

  it('keeps the mode and the avoid options', () => {
    const guidance = startRerouting({...RIGHT_TURN_ROUTE, avoid: ['toll']});

    expect(guidance.rerouteRequests).toMatchObject([{mode: 'car', avoid: ['toll']}]);
  });

  it('sends no second request while one is pending', () => {
    const guidance = startRerouting();

    guidance.sendRepeatedFixes([60, 200], 20);

    expect(guidance.rerouteRequests).toHaveLength(1);
  });

  it('returns to guiding on the new route', () => {
    const guidance = startRerouting();

    guidance.applyUpdate(completeReroute(guidance.session, PARALLEL_ROUTE));

    expect(guidance.session).toMatchObject({
      state: 'guiding',
      indexedRoute: {route: PARALLEL_ROUTE},
    });
  });

  it('speaks only the first of consecutive reroutes', () => {
    const guidance = startRerouting();
    guidance.applyUpdate(completeReroute(guidance.session, RIGHT_TURN_ROUTE));

    guidance.moveTo([300, 200]);
    guidance.applyUpdate(completeReroute(guidance.session, RIGHT_TURN_ROUTE));

    expect(guidance.utterances.slice(1)).toEqual(['Rerouting']);
  });

  it('asks for a U-turn only once while the driver ignores it', () => {
    const buildUTurnRoute = northM =>
      buildRoute([
        [60, northM, {maneuver: 'u_turn'}],
        [60, -1000],
      ]);
    const guidance = startRerouting();
    guidance.applyUpdate(completeReroute(guidance.session, buildUTurnRoute(200)));

    guidance.moveTo([60, 320]);
    guidance.applyUpdate(completeReroute(guidance.session, buildUTurnRoute(320)));

    expect(guidance.utterances.slice(1)).toEqual(['Rerouting. Make a U-turn']);
  });

  it('keeps the old line after a failure', () => {
    const guidance = startRerouting();

    guidance.applyUpdate(failReroute(guidance.session));

    expect(guidance.session.indexedRoute.route).toBe(RIGHT_TURN_ROUTE);
  });

  it('retries 5 s after a failure', () => {
    const guidance = startRerouting();
    guidance.applyUpdate(failReroute(guidance.session));

    guidance.sendRepeatedFixes([60, 200], 4);
    expect(guidance.rerouteRequests).toHaveLength(1);

    guidance.sendFix([60, 200]);
    expect(guidance.rerouteRequests).toHaveLength(2);
  });

  it('resumes the old route when the user returns to it', () => {
    const guidance = startRerouting();
    guidance.applyUpdate(failReroute(guidance.session));

    guidance.moveTo([0, 260]);

    expect(guidance.session.state).toBe('guiding');
  });
});

describe('a route that passes a place twice', () => {
  it('does not jump ahead at the first crossing', () => {
    const guidance = startGuidance(LOOP_ROUTE);
    guidance.moveTo([0, 790]);

    guidance.sendFix([-15, 800]);

    expect(guidance.session.offsetM).toBeCloseTo(800, 0);
  });

  it('does not jump back at the second crossing', () => {
    const guidance = startGuidance(LOOP_ROUTE);

    guidance.moveTo([0, 1000]);
    guidance.moveTo([200, 1000]);
    guidance.moveTo([200, 800]);
    guidance.moveTo([0, 800]);

    expect(guidance.session.offsetM).toBeCloseTo(1600, 0);
  });

  it('follows a user who really skips the loop', () => {
    const guidance = startGuidance(LOOP_ROUTE);

    guidance.moveTo([0, 800]);
    guidance.moveTo([-100, 800]);

    expect(guidance.session.offsetM).toBeCloseTo(1700, 0);
  });

  it('stays on the outbound carriageway when a fix is nearer the return one', () => {
    const guidance = startGuidance(
      buildRoute([
        [0, 0],
        [0, 500, {maneuver: 'u_turn'}],
        [-15, 500],
        [-15, -500],
      ]),
    );

    guidance.moveTo([-12, 300]);

    expect(guidance.session.offsetM).toBeCloseTo(300, 0);
  });
});

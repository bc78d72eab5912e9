import {endNavSession, skipNextStop} from '@domain/Navigation/navSession';

import {buildRoute, startGuidance, toPosition} from './guidanceFixtures';

const STRAIGHT_ROUTE = buildRoute([
  [0, 0],
  [0, 1000, {arrivalSide: 'right'}],
]);

/** Passes 15 m from its destination, then goes around the block to reach it. */
const AROUND_BLOCK_ROUTE = buildRoute([
  [0, 0],
  [0, 500, {maneuver: 'right'}],
  [150, 500, {maneuver: 'right'}],
  [150, 300, {maneuver: 'right'}],
  [15, 300],
]);

const TWO_STOP_ROUTE = buildRoute([
  [0, 0],
  [0, 1000, {maneuver: 'arrive', viaIndex: 0}],
  [0, 1000, {departBearingDeg: 0, streetName: 'Cerrito'}],
  [0, 2000, {maneuver: 'arrive', viaIndex: 1}],
  [0, 2000, {departBearingDeg: 0}],
  [0, 3000],
]);

describe('arrival', () => {
  it("arrives within 25 m of the route's end", () => {
    const guidance = startGuidance(STRAIGHT_ROUTE);

    guidance.moveTo([0, 974]);
    expect(guidance.session.state).toBe('guiding');

    guidance.sendFix([0, 976]);
    expect(guidance.session.state).toBe('arrived');
  });

  it('names the side of the destination', () => {
    const guidance = startGuidance(STRAIGHT_ROUTE);

    guidance.moveTo([0, 1000]);

    expect(guidance.utterances.at(-1)).toBe('You have arrived. Your destination is on the right');
  });

  it('arrives within 25 m of a pin that is away from the road', () => {
    const guidance = startGuidance(
      buildRoute(
        [
          [0, 0],
          [0, 1000],
        ],
        {endPin: [80, 1000]},
      ),
    );

    guidance.moveTo([0, 850]);
    guidance.moveTo([80, 980]);

    expect(guidance.session.state).toBe('arrived');
  });

  it('arrives when the end is passed between two fixes', () => {
    const guidance = startGuidance(STRAIGHT_ROUTE);
    guidance.moveTo([0, 930], 30);

    guidance.sendFix([0, 1080], {afterS: 5});

    expect(guidance.session.state).toBe('arrived');
  });

  it('does not arrive while following an earlier part of the route', () => {
    const guidance = startGuidance(AROUND_BLOCK_ROUTE);

    guidance.moveTo([0, 500]);

    expect(guidance.session.state).toBe('guiding');
  });

  it('says where the pin is when the road ends over 100 m from it', () => {
    const guidance = startGuidance(
      buildRoute(
        [
          [0, 0],
          [0, 1000],
        ],
        {endPin: [250, 1250]},
      ),
    );

    guidance.moveTo([0, 1000]);

    expect(guidance.utterances.at(-1)).toBe(
      'The road ends here. Your destination is 350 metres to the north-east',
    );
  });

  it('ignores fixes after the session has ended', () => {
    const guidance = startGuidance(STRAIGHT_ROUTE);
    guidance.applyUpdate(endNavSession(guidance.session));
    const {session} = guidance;

    guidance.moveTo([0, 1000]);

    expect(guidance.session).toBe(session);
  });
});

describe('intermediate stops', () => {
  it('announces a stop and the way on', () => {
    const guidance = startGuidance(TWO_STOP_ROUTE);

    guidance.moveTo([0, 1000]);

    expect(guidance.utterances.at(-1)).toBe('You have reached your stop. Head north on Cerrito');
  });

  it('continues through the stops to the destination', () => {
    const guidance = startGuidance(TWO_STOP_ROUTE);

    guidance.moveTo([0, 3000]);

    expect([guidance.session.state, guidance.rerouteRequests]).toEqual(['arrived', []]);
  });

  it('reroutes through the remaining stops only', () => {
    const guidance = startGuidance(TWO_STOP_ROUTE);

    guidance.moveTo([0, 1500]);
    guidance.moveTo([200, 1500]);

    expect(guidance.rerouteRequests).toMatchObject([{via: [toPosition([0, 2000])]}]);
  });

  it('requests a route without a skipped stop', () => {
    const guidance = startGuidance(TWO_STOP_ROUTE);

    guidance.applyUpdate(skipNextStop(guidance.session));

    expect(guidance.rerouteRequests).toMatchObject([{via: [toPosition([0, 2000])]}]);
  });

  it('does not resume the line that leads to a skipped stop', () => {
    const guidance = startGuidance(TWO_STOP_ROUTE);
    guidance.applyUpdate(skipNextStop(guidance.session));

    guidance.moveTo([0, 100]);

    expect(guidance.session.state).toBe('rerouting');
  });
});

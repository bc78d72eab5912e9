import {getUpcomingStep} from '@domain/Navigation/progress';
import {expandAbbreviations, getSpokenRoadName} from '@domain/Navigation/spokenNames';

import {buildRoute, RIGHT_TURN_ROUTE, startGuidance} from './guidanceFixtures';

const HIGHWAY_ROUTE = buildRoute([
  [0, 0],
  [0, 5000, {maneuver: 'left', routeRef: 'RN 40'}],
  [-5000, 5000],
]);

function buildTwoTurnRoute(gapM: number) {
  return buildRoute([
    [0, 0],
    [0, 1000, {maneuver: 'right', streetName: 'Tucumán'}],
    [gapM, 1000, {maneuver: 'left', streetName: 'Libertad'}],
    [gapM, 2000],
  ]);
}

describe('announcement timing', () => {
  it('speaks at 500 m, 150 m and the turn, once each, with the street name', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);

    guidance.moveTo([0, 1000]);

    expect(guidance.utterances).toEqual([
      'Head north on Cerrito',
      'In 500 metres, turn right onto Tucumán',
      'In 150 metres, turn right onto Tucumán',
      'Turn right onto Tucumán',
    ]);
  });

  it.each([500, 150])('speaks on the first fix within %i m', triggerM => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);
    const expected = `In ${triggerM} metres, turn right onto Tucumán`;

    guidance.moveTo([0, 995 - triggerM]);
    expect(guidance.utterances).not.toContain(expected);

    guidance.sendFix([0, 1005 - triggerM]);
    expect(guidance.utterances).toContain(expected);
  });

  it('does not repeat an announcement when the position wavers around its trigger', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);

    guidance.moveTo([0, 505]);
    guidance.moveTo([0, 490]);
    guidance.moveTo([0, 520]);

    expect(guidance.utterances.filter(text => text.includes('500'))).toHaveLength(1);
  });

  it('skips a trigger that is already passed when the step begins', () => {
    const guidance = startGuidance(buildTwoTurnRoute(300));

    guidance.moveTo([0, 1000]);
    guidance.moveTo([300, 1000]);

    expect(guidance.utterances.filter(text => text.includes('Libertad'))).toEqual([
      'In 150 metres, turn left onto Libertad',
      'Turn left onto Libertad',
    ]);
  });

  it('speaks the real distance when a trigger was passed without a fix', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);
    guidance.moveTo([0, 400]);

    guidance.sendFix([0, 700], {afterS: 30});

    expect(guidance.utterances.at(-1)).toBe('In 300 metres, turn right onto Tucumán');
  });

  it('says nothing about a turn that was passed without a fix', () => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE);
    guidance.moveTo([0, 400]);

    guidance.sendFix([5, 1000], {afterS: 60});

    expect(guidance.utterances).toEqual(['Head north on Cerrito']);
  });

  it('chains a turn that follows within 150 m', () => {
    const guidance = startGuidance(buildTwoTurnRoute(110));

    guidance.moveTo([0, 1000]);
    guidance.moveTo([110, 1000]);

    expect(guidance.utterances.slice(2)).toEqual([
      'In 150 metres, turn right onto Tucumán, then turn left',
      'Turn right onto Tucumán, then turn left onto Libertad',
      'Turn left onto Libertad',
    ]);
  });

  it('does not interrupt a chain to repeat a turn that follows at once', () => {
    const guidance = startGuidance(buildTwoTurnRoute(30));

    guidance.moveTo([0, 1000]);
    guidance.moveTo([30, 1000]);

    expect(guidance.utterances.at(-1)).toBe(
      'Turn right onto Tucumán, then turn left onto Libertad',
    );
  });

  it('adds an announcement at 2 km above 90 km/h', () => {
    const guidance = startGuidance(HIGHWAY_ROUTE);

    guidance.moveTo([0, 4000], 110 / 3.6);

    expect(guidance.utterances.slice(1)).toEqual([
      'In 2 kilometres, turn left onto Ruta Nacional 40',
    ]);
  });

  it('makes no announcement at 2 km at 80 km/h', () => {
    const guidance = startGuidance(HIGHWAY_ROUTE);

    guidance.moveTo([0, 4000], 80 / 3.6);

    expect(guidance.utterances).toEqual(['Head north']);
  });

  it('leaves time for the announcement at 150 m on a motorway', () => {
    const guidance = startGuidance(HIGHWAY_ROUTE);

    guidance.moveTo([0, 4930], 120 / 3.6);

    expect(guidance.utterances.at(-1)).toBe('In 150 metres, turn left onto Ruta Nacional 40');
  });

  it('makes all four announcements before the turn at 130 km/h', () => {
    const guidance = startGuidance(HIGHWAY_ROUTE);

    guidance.moveTo([0, 4950], 130 / 3.6);

    expect(guidance.utterances.filter(text => text.includes('Ruta Nacional 40'))).toHaveLength(4);
  });
});

describe('a road that changes its name', () => {
  function buildRenamedRoute(renamingM: number) {
    return buildRoute([
      [0, 0, {streetName: 'Cerrito'}],
      [0, renamingM, {maneuver: 'straight', streetName: 'Lima'}],
      [0, 3000, {maneuver: 'right', streetName: 'Chile'}],
      [1000, 3000],
    ]);
  }

  it('is announced once, where it begins', () => {
    const guidance = startGuidance(buildRenamedRoute(1000));

    guidance.moveTo([0, 990]);
    expect(guidance.utterances.slice(1)).toEqual([]);

    guidance.moveTo([0, 2000]);
    expect(guidance.utterances.slice(1)).toEqual(['Continue on Lima']);
  });

  it('leaves only the announcements of a turn that follows closely', () => {
    const guidance = startGuidance(buildRenamedRoute(2580));

    guidance.moveTo([0, 3000]);

    expect(guidance.utterances.slice(1)).toEqual([
      'In 500 metres, turn right onto Chile',
      'In 150 metres, turn right onto Chile',
      'Turn right onto Chile',
    ]);
  });

  it('is not chained to the turn before it', () => {
    const guidance = startGuidance(
      buildRoute([
        [0, 0],
        [0, 1000, {maneuver: 'right', streetName: 'Tucumán'}],
        [80, 1000, {maneuver: 'straight', streetName: 'Lavalle'}],
        [2000, 1000],
      ]),
    );

    guidance.moveTo([0, 1000]);

    expect(guidance.utterances.at(-1)).toBe('Turn right onto Tucumán');
  });

  it('is not the upcoming manoeuvre', () => {
    const {session} = startGuidance(buildRenamedRoute(1000));

    expect(getUpcomingStep(session).streetName).toBe('Chile');
  });
});

it('says how far to continue after a turn onto a long road', () => {
  const guidance = startGuidance(
    buildRoute([
      [0, 0],
      [0, 1000, {maneuver: 'left', routeRef: 'RN 5'}],
      [-120_000, 1000],
    ]),
  );

  guidance.moveTo([0, 1000]);
  guidance.moveTo([-1000, 1000]);

  expect(guidance.utterances.slice(-2)).toEqual([
    'Turn left onto Ruta Nacional 5',
    'Continue on Ruta Nacional 5 for 120 kilometres',
  ]);
});

describe('spoken text', () => {
  it.each([
    [
      'en',
      'imperial',
      ['In 0.3 miles, turn right onto Tucumán', 'In 500 feet, turn right onto Tucumán'],
    ],
    [
      'es',
      'metric',
      [
        'En 500 metros, doblá a la derecha en Tucumán',
        'En 150 metros, doblá a la derecha en Tucumán',
      ],
    ],
    [
      'es',
      'imperial',
      [
        'En 0,3 millas, doblá a la derecha en Tucumán',
        'En 500 pies, doblá a la derecha en Tucumán',
      ],
    ],
  ] as const)('uses the same trigger points in %s with %s units', (language, units, expected) => {
    const guidance = startGuidance(RIGHT_TURN_ROUTE, {language, units});

    guidance.moveTo([0, 860]);

    expect(guidance.utterances.slice(1)).toEqual(expected);
  });

  it.each([
    ['RN40', 'Ruta Nacional 40'],
    ['RP 11', 'Ruta Provincial 11'],
    ['R.N. 3', 'Ruta Nacional 3'],
    ['Av. Gral. Las Heras', 'Avenida General Las Heras'],
    ['Av.Cnel. Díaz', 'Avenida Coronel Díaz'],
    ['BV. Oroño', 'Bulevar Oroño'],
    ['Juan B. Justo', 'Juan B Justo'],
    ['Avellaneda', 'Avellaneda'],
  ])('pronounces "%s" as "%s"', (name, expected) => {
    expect(expandAbbreviations(name)).toBe(expected);
  });

  it('does not repeat a route number that the name contains', () => {
    expect(getSpokenRoadName({streetName: 'Ruta Nacional 3', routeRef: 'RN 3'})).toBe(
      'Ruta Nacional 3',
    );
  });
});

import {buildTestGraph, findInstructions, findTestRoute} from '../../support/testGraph';

const MITRE = {name: 'Mitre'};
const ROCA = {name: 'Roca'};

/** Leaves out the departure and the arrival. */
async function findManeuvers(map, from, to) {
  return (await findInstructions(buildTestGraph(map), {from, to})).slice(1, -1);
}

describe('a crossroads', () => {
  const map = {
    nodeMap: `
         n
        1 2
      w  j  e
         s`,
    ways: {wje: MITRE, njs: ROCA},
  };

  it('is told in English', async () => {
    expect(await findInstructions(buildTestGraph(map), {from: 'w', to: '1'})).toEqual([
      'Head east on Mitre',
      'Turn left onto Roca',
      'Your destination is on the left',
    ]);
  });

  it('is told in Spanish', async () => {
    const request = {from: 'e', to: '2', language: 'es'};

    expect(await findInstructions(buildTestGraph(map), request)).toEqual([
      'Andá hacia el oeste por Mitre',
      'Doblá a la derecha en Roca',
      'Tu destino está a la derecha',
    ]);
  });

  it('has no step for going straight across', async () => {
    expect(await findManeuvers(map, 'w', 'e')).toEqual([]);
  });

  it('keeps template syntax in a name as text', async () => {
    const name = '{{action}} $t(routing.action.left) & <b>';

    expect(await findManeuvers({...map, ways: {wje: {}, njs: {name}}}, 'w', 's')).toEqual([
      `Turn right onto ${name}`,
    ]);
  });

  it('marks the lanes that lead into the turn', async () => {
    const avenue = {oneway: 'yes', 'turn:lanes': 'left|left;through|'};
    const graph = buildTestGraph({...map, ways: {wj: avenue, je: {}, njs: ROCA}});

    const {steps} = await findTestRoute(graph, {from: 'w', to: 'n'});

    expect(steps[1].lanes).toEqual([
      {directions: ['left'], isActive: true},
      {directions: ['left', 'straight'], isActive: true},
      {directions: ['straight'], isActive: false},
    ]);
  });
});

describe('a street that bends', () => {
  const nodeMap = `
    a b d
      c`;

  it('has no step', async () => {
    expect(await findManeuvers({nodeMap, ways: {ab: MITRE, bc: MITRE}}, 'a', 'c')).toEqual([]);
  });

  it('has a step where another street goes straight on', async () => {
    expect(await findManeuvers({nodeMap, ways: {abc: MITRE, bd: ROCA}}, 'a', 'c')).toEqual([
      'Turn right to stay on Mitre',
    ]);
  });
});

describe('road names', () => {
  const nodeMap = 'a b c                 d';
  const route = {highway: 'trunk', ref: 'RN3'};

  it('announces a new name', async () => {
    expect(await findManeuvers({nodeMap, ways: {ab: MITRE, bd: ROCA}}, 'a', 'd')).toEqual([
      'Continue on Roca',
    ]);
  });

  it('does not announce a short bridge', async () => {
    const ways = {ab: MITRE, bc: {name: 'Puente Alsina'}, cd: MITRE};

    expect(await findManeuvers({nodeMap, ways}, 'a', 'd')).toEqual([]);
  });

  it('follows a numbered route through its local names in one step', async () => {
    const ways = {ab: {...route, ...MITRE}, bc: {...route, ...ROCA}, cd: route};

    expect(await findInstructions(buildTestGraph({nodeMap, ways}), {from: 'a', to: 'd'})).toEqual([
      'Head east on RN 3',
      'Arrive at your destination',
    ]);
  });

  it.each([
    [{name: 'Ruta Nacional 3'}, 'RN 3'],
    [{name: 'Acceso Sur'}, 'Acceso Sur (RN 3)'],
    [{ref: 'RN3;RP51'}, 'RN 3 / RP 51'],
  ])('labels a route with %j as %s', async (tags, label) => {
    const ways = {ab: MITRE, bd: {...route, ...tags}};

    expect(await findManeuvers({nodeMap, ways}, 'a', 'd')).toEqual([`Continue on ${label}`]);
  });
});

describe('two close turns', () => {
  const nodeMap = `
    d         c         e
    a         b         f`;

  it('are one U-turn across the median of an avenue', async () => {
    const carriageway = {...MITRE, oneway: 'yes'};
    const ways = {abf: carriageway, ecd: carriageway, bc: ROCA};

    expect(await findManeuvers({nodeMap, ways, rowHeightM: 30}, 'a', 'd')).toEqual([
      'Make a U-turn onto Mitre',
    ]);
  });

  it('are no step across a staggered junction', async () => {
    const ways = {ab: MITRE, bc: ROCA, ce: MITRE};

    expect(await findManeuvers({nodeMap, ways, rowHeightM: 10}, 'a', 'e')).toEqual([]);
  });
});

describe('a roundabout', () => {
  const nodeMap = `
        n
        c
    w d   b e
        a
        s`;
  const ways = {abcda: {junction: 'roundabout'}, sa: {}, be: {}, cn: MITRE, dw: ROCA};

  it.each([
    ['e', 'At the roundabout, take the first exit'],
    ['n', 'At the roundabout, take the second exit towards Mitre'],
    ['w', 'At the roundabout, take the third exit towards Roca'],
    ['c', 'Enter the roundabout'],
  ])('is one step on the way to %s', async (to, instruction) => {
    expect(await findManeuvers({nodeMap, ways}, 's', to)).toEqual([instruction]);
  });

  it.each([{oneway: '-1'}, {highway: 'footway'}])('does not count %j as an exit', async tags => {
    expect(await findManeuvers({nodeMap, ways: {...ways, be: tags}}, 's', 'n')).toEqual([
      'At the roundabout, take the first exit towards Mitre',
    ]);
  });
});

describe('a motorway', () => {
  const motorway = {highway: 'motorway', name: 'Acceso Norte'};
  const ramp = {highway: 'motorway_link', oneway: 'yes'};
  const nodeMap = `
    a           b   c           d
    e   f     g           h   i`;
  const ways = {abcd: motorway, efg: MITRE, fb: ramp, ch: ramp, hi: ROCA};

  it('is joined and left by ramps, with no step for merging', async () => {
    expect(await findManeuvers({nodeMap, ways}, 'e', 'i')).toEqual([
      'Take the ramp on the left towards Acceso Norte',
      'Take the exit on the right towards Roca',
    ]);
  });

  it('has no step for passing an exit', async () => {
    expect(await findManeuvers({nodeMap, ways}, 'a', 'd')).toEqual([]);
  });

  it('names an exit by its sign', async () => {
    const signedWays = {...ways, ch: {...ramp, destination: 'Tigre;San Fernando'}};

    expect(await findManeuvers({nodeMap, ways: signedWays}, 'a', 'i')).toEqual([
      'Take the exit on the right towards Tigre / San Fernando',
    ]);
  });

  it.each([
    ['c', 'Keep left towards Ramal Pilar'],
    ['d', 'Keep right towards Ramal Campana'],
  ])('tells the side of a fork on the way to %s', async (to, instruction) => {
    const map = {
      nodeMap: `
                      c
        a     b
                      d`,
      ways: {
        ab: motorway,
        bc: {...motorway, name: 'Ramal Pilar'},
        bd: {...motorway, name: 'Ramal Campana'},
      },
    };

    expect(await findManeuvers(map, 'a', to)).toEqual([instruction]);
  });
});

it('tells a slip lane as the turn that it makes', async () => {
  const map = {
    nodeMap: `
      a b   c
            d
            e`,
    ways: {abc: MITRE, cde: ROCA, bd: {highway: 'primary_link', oneway: 'yes'}},
    rowHeightM: 30,
  };

  expect(await findManeuvers(map, 'a', 'e')).toEqual(['Turn right onto Roca']);
});

it('tells both turns of a loop that leaves on the right to turn left', async () => {
  const map = {
    nodeMap: `
            n
      a b   c e
            d
            s`,
    ways: {
      abc: MITRE,
      ce: MITRE,
      sdc: ROCA,
      cn: ROCA,
      bd: {highway: 'primary_link', oneway: 'yes'},
    },
    restrictions: [{from: 'abc', via: 'c', to: 'cn', restriction: 'no_left_turn'}],
    rowHeightM: 30,
  };

  expect(await findManeuvers(map, 'a', 'n')).toEqual([
    'Keep right towards Roca',
    'Turn left onto Roca',
  ]);
});

it('has steps for a border, a ferry and the landing', async () => {
  const route = {highway: 'trunk', ref: 'CH-257'};
  const map = {
    nodeMap: 'a b c d e',
    ways: {abc: route, cd: {route: 'ferry', motorcar: 'yes', name: 'Primera Angostura'}, de: route},
    nodeTags: {b: {barrier: 'border_control'}},
  };

  expect(await findManeuvers(map, 'a', 'e')).toEqual([
    'Cross the border on CH-257',
    'Take the ferry: Primera Angostura',
    'Continue on CH-257',
  ]);
});

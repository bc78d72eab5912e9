import {buildTestGraph, findNodePath, findTestRoute} from '../../support/testGraph';

const ROUTE = {highway: 'primary'};
const FERRY = {route: 'ferry', motorcar: 'yes', duration: '00:05'};

describe.each([
  ['toll', {...ROUTE, toll: 'yes'}, undefined],
  ['toll', ROUTE, {barrier: 'toll_booth'}],
  ['unpaved', {...ROUTE, surface: 'gravel'}, undefined],
  ['ferry', FERRY, undefined],
])('avoiding %s, on %j with node %j', (option, wayTags, nodeTags) => {
  const map = {
    nodeMap: `
      axb
      d c`,
    nodeTags: {x: nodeTags},
    rowHeightM: 20_000,
  };
  const request = {from: 'a', to: 'b', avoid: [option]};

  it('takes the road when the option is off', async () => {
    const graph = buildTestGraph({...map, ways: {axb: wayTags, adcb: ROUTE}});

    expect(await findNodePath(graph, {...request, avoid: []})).toBe('axb');
  });

  it('takes a detour three times as long', async () => {
    const graph = buildTestGraph({...map, ways: {axb: wayTags, adcb: ROUTE}});

    expect(await findNodePath(graph, request)).toBe('adcb');
  });

  it('takes the road when there is no other, with its real duration', async () => {
    const graph = buildTestGraph({...map, ways: {axb: wayTags}});
    const {durationS} = await findTestRoute(graph, {...request, avoid: []});

    expect(await findTestRoute(graph, request)).toMatchObject({durationS});
  });
});

describe('avoiding gravel on an unmapped surface', () => {
  const unmapped = {...ROUTE, surface: undefined};
  const nodeMap = `
    a       b
    d       c




    f       e`;
  const request = {from: 'a', to: 'b', avoid: ['unpaved']};

  it('takes a short paved detour', async () => {
    const graph = buildTestGraph({nodeMap, ways: {ab: unmapped, adcb: ROUTE}, rowHeightM: 1000});

    expect(await findNodePath(graph, request)).toBe('adcb');
  });

  it('stays on a gravel trunk road rather than take longer farm roads', async () => {
    const ways = {
      ab: {highway: 'trunk', surface: 'gravel'},
      adcb: {highway: 'tertiary', surface: undefined},
    };

    expect(await findNodePath(buildTestGraph({nodeMap, ways, rowHeightM: 1000}), request)).toBe(
      'ab',
    );
  });

  it('does not take a long paved detour', async () => {
    const graph = buildTestGraph({nodeMap, ways: {ab: unmapped, afeb: ROUTE}, rowHeightM: 1000});

    expect(await findNodePath(graph, request)).toBe('ab');
  });
});

import {joinRoads} from '../../../dev/sample/generator/junctions';
import {OsmExtract} from '../../../dev/sample/generator/OsmExtract';
import {parsePath} from '../../../dev/sample/generator/path';

function countSharedNodes(highway, path) {
  const [street, other] = joinRoads(new OsmExtract(), [
    {tags: {highway: 'residential'}, path: parsePath('1000/150 1300/150')},
    {tags: {highway}, path: parsePath(path)},
  ]);
  return street.nodes.filter(node => other.nodes.includes(node)).length;
}

it('joins two streets where they cross', () => {
  expect(countSharedNodes('residential', '1150/0 1150/300')).toBe(1);
});

it('does not join a motorway to a street that it crosses', () => {
  expect(countSharedNodes('motorway', '1150/0 1150/300')).toBe(0);
});

it('joins a ramp to the street that it ends on', () => {
  expect(countSharedNodes('motorway_link', '1150/0 1150/150')).toBe(1);
});

import {getOverviewBadges} from '@domain/Transit/schematicGeometry';

const createPath = (lineId: string, endX: number) => ({
  lineId,
  points: [
    {x: 0, y: 0},
    {x: endX, y: 0},
  ],
});

it('gives each line one overview badge, at the end of its longest branch', () => {
  const paths = [createPath('mitre', 100), createPath('roca', 50), createPath('mitre', -300)];

  expect(getOverviewBadges({paths, focus: {x: 0, y: 0}})).toEqual([
    {lineId: 'mitre', x: -300, y: 0},
    {lineId: 'roca', x: 50, y: 0},
  ]);
});

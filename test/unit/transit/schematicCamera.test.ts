import {
  clampCamera,
  getInitialCamera,
  unprojectPoint,
  zoomCamera,
} from '@screens/TransitScreen/schematic/schematicCamera';

const VIEWPORT = {width: 400, height: 600};
const BOUNDS = {x: 0, y: 0, width: 2000, height: 100};

it('keeps the point under the fingers in place during a pinch', () => {
  const camera = {x: 500, y: 50, zoom: 1};
  const focalPoint = {x: 40, y: 100};
  const pivot = unprojectPoint(camera, VIEWPORT, focalPoint);

  expect(unprojectPoint(zoomCamera(camera, 2, pivot), VIEWPORT, focalPoint)).toEqual(pivot);
});

it('stops a pan 80 points beyond the edge of the diagram', () => {
  expect(clampCamera({x: -900, y: 50, zoom: 1}, BOUNDS, VIEWPORT).x).toBe(120);
});

it('lets the bottom of a tall diagram be pulled above the zoom buttons', () => {
  const {y} = clampCamera({x: 0, y: 9000, zoom: 1}, {...BOUNDS, height: 2000}, VIEWPORT);

  expect(y + VIEWPORT.height / 2 - 2000).toBe(136);
});

it('centres the diagram on an axis where it fits', () => {
  expect(clampCamera({x: 500, y: 900, zoom: 1}, BOUNDS, VIEWPORT).y).toBe(50);
});

it('starts zoomed in for a user with large text', () => {
  expect(getInitialCamera({bounds: BOUNDS, focus: {x: 0, y: 0}}, VIEWPORT, 2).zoom).toBe(2);
});

// The functions marked as worklets also run on the UI thread, during gestures.
import type {Schematic, SchematicBox, SchematicPoint} from '@types';

export interface Viewport {
  width: number;
  height: number;
}

/** `x` and `y` are the point of the schematic at the centre of the viewport. */
export interface Camera extends SchematicPoint {
  zoom: number;
}

export const MAX_ZOOM = 3;
/** Labels are too small to read below this zoom, so a diagram never starts there. */
const MIN_INITIAL_ZOOM = 0.9;
const FIT_MARGIN = 16;
/** Lets the edge of the diagram be pulled clear of the floating buttons. */
const PAN_MARGIN = 80;
/** The zoom buttons reach further from the bottom than `PAN_MARGIN`. */
const EXTRA_BOTTOM_MARGIN = 56;
const RENDER_STEPS_PER_OCTAVE = 4;
const RENDER_CELL_SIZE = 120;
/** Drawn beyond each side of the viewport, to cover a pan until the next redraw. */
const OVERSCAN = 230;

export function getMinZoom({width, height}: SchematicBox, viewport: Viewport): number {
  const margins = 2 * FIT_MARGIN;
  return Math.min(1, viewport.width / (width + margins), viewport.height / (height + margins));
}

/** Returns the limits of the centre on one axis. A diagram that fits on it stays centred. */
function getCenterRange(start: number, length: number, viewLength: number): [number, number] {
  'worklet';
  const inset = Math.min(viewLength, length) / 2;
  return [start + inset, start + length - inset];
}

export function clampCamera(
  {x, y, zoom}: Camera,
  bounds: SchematicBox,
  viewport: Viewport,
): Camera {
  'worklet';
  const [minX, maxX] = getCenterRange(
    bounds.x,
    bounds.width,
    (viewport.width - 2 * PAN_MARGIN) / zoom,
  );
  const [minY, maxY] = getCenterRange(
    bounds.y,
    bounds.height,
    (viewport.height - 2 * PAN_MARGIN) / zoom,
  );
  const lowestY = minY < maxY ? maxY + EXTRA_BOTTOM_MARGIN / zoom : maxY;
  return {x: Math.min(Math.max(x, minX), maxX), y: Math.min(Math.max(y, minY), lowestY), zoom};
}

/** Starts at the size of the user's text, or a little smaller if the whole width then fits. */
export function getInitialCamera(
  {bounds, focus}: Schematic,
  viewport: Viewport,
  fontScale: number,
): Camera {
  const fitZoom = (viewport.width - 2 * FIT_MARGIN) / bounds.width;
  const camera =
    fitZoom >= MIN_INITIAL_ZOOM * fontScale
      ? {x: bounds.x + bounds.width / 2, y: focus.y, zoom: Math.min(fitZoom, fontScale)}
      : {...focus, zoom: fontScale};
  return clampCamera(camera, bounds, viewport);
}

/** Converts a point of the viewport to the schematic's coordinates. */
export function unprojectPoint(
  {x, y, zoom}: Camera,
  viewport: Viewport,
  point: SchematicPoint,
): SchematicPoint {
  'worklet';
  return {
    x: x + (point.x - viewport.width / 2) / zoom,
    y: y + (point.y - viewport.height / 2) / zoom,
  };
}

/** Changes the zoom while `pivot`, a point of the schematic, stays where it is on screen. */
export function zoomCamera(camera: Camera, zoom: number, pivot: SchematicPoint): Camera {
  'worklet';
  const ratio = camera.zoom / zoom;
  return {
    x: pivot.x + (camera.x - pivot.x) * ratio,
    y: pivot.y + (camera.y - pivot.y) * ratio,
    zoom,
  };
}

/** Rounds the camera, so that the SVG is redrawn only every so often during a gesture. */
export function quantizeCamera(camera: Camera): Camera {
  'worklet';
  const step = Math.round(Math.log2(camera.zoom) * RENDER_STEPS_PER_OCTAVE);
  const zoom = 2 ** (step / RENDER_STEPS_PER_OCTAVE);
  const cellSize = RENDER_CELL_SIZE / zoom;
  return {
    x: Math.round(camera.x / cellSize) * cellSize,
    y: Math.round(camera.y / cellSize) * cellSize,
    zoom,
  };
}

/** Returns the part of the schematic to draw. Android cannot hold a whole network in one bitmap. */
export function getRenderWindow({x, y, zoom}: Camera, viewport: Viewport): SchematicBox {
  const width = (viewport.width + 2 * OVERSCAN) / zoom;
  const height = (viewport.height + 2 * OVERSCAN) / zoom;
  return {x: x - width / 2, y: y - height / 2, width, height};
}

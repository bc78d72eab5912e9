import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

/** Values by zoom level. */
export type ZoomStops<Value = number> = Record<number, Value>;

export const ROUND_LINE = {'line-cap': 'round', 'line-join': 'round'} as const;

/** A `base` above 1 makes the value grow faster towards the higher zoom, as the map itself does. */
export function interpolateByZoom(
  stops: ZoomStops<number | string | ExpressionSpecification>,
  base = 1,
): ExpressionSpecification {
  const interpolation = base === 1 ? ['linear'] : ['exponential', base];
  const sortedStops = Object.entries(stops)
    .map(([zoom, value]) => [Number(zoom), value] as const)
    .sort(([firstZoom], [secondZoom]) => firstZoom - secondZoom);
  return ['interpolate', interpolation, ['zoom'], ...sortedStops.flat()] as ExpressionSpecification;
}

export function mapStops(
  stops: ZoomStops,
  transform: (value: number, zoom: number) => number,
): ZoomStops {
  return Object.fromEntries(
    Object.entries(stops).map(([zoom, value]) => [zoom, transform(value, Number(zoom))]),
  );
}

export function hasValue(property: string, ...values: string[]): ExpressionSpecification {
  return values.length === 1
    ? ['==', ['get', property], values[0]]
    : ['match', ['get', property], values, true, false];
}

export function hasKind(...kinds: string[]): ExpressionSpecification {
  return hasValue('kind', ...kinds);
}

export function hasGeometry(type: 'Point' | 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

/** A tile of the highest zoom also holds the labels of every zoom above it. */
export const IS_PAST_MIN_ZOOM: ExpressionSpecification = [
  '>=',
  ['zoom'],
  ['number', ['get', 'min_zoom'], 0],
];

export function createTextPaint(color: string | ExpressionSpecification, haloColor: string) {
  return {'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.4};
}

import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

export type ZoomStops<Value = number> = [zoom: number, value: Value][];

export const ROUND_LINE = {'line-cap': 'round', 'line-join': 'round'} as const;

/** A `base` above 1 makes the value grow faster towards the higher zoom, as the map itself does. */
export function interpolateByZoom(
  stops: ZoomStops<number | string | ExpressionSpecification>,
  base = 1,
): ExpressionSpecification {
  const interpolation = base === 1 ? ['linear'] : ['exponential', base];
  return ['interpolate', interpolation, ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

export function hasValue(property: string, ...values: string[]): ExpressionSpecification {
  return values.length === 1
    ? ['==', ['get', property], values[0]]
    : ['match', ['get', property], values, true, false];
}

export function hasKind(...kinds: string[]): ExpressionSpecification {
  return hasValue('kind', ...kinds);
}

import {createPropertyExpression, isExpression} from '@maplibre/maplibre-gl-style-spec';
import latest from '@maplibre/maplibre-gl-style-spec/dist/latest.json';

import {createStyleWithOverlays} from './styleFixtures';

// MapLibre Native drops a layer that uses anything it lacks. The style specification lists, for
// each feature, the first SDK version that has it, or a link to the open request.
const layers = [false, true].flatMap(isGuidance => createStyleWithOverlays({isGuidance}).layers);
const properties = layers.flatMap(layer =>
  ['layout', 'paint'].flatMap(group =>
    Object.entries(layer[group] ?? {}).map(([name, value]) => ({
      name,
      value,
      specification: latest[`${group}_${layer.type}`][name],
    })),
  ),
);

function isSupportedOnPhones(specification, capability = 'basic functionality') {
  const {android, ios} = specification['sdk-support'][capability] ?? {};
  return /^\d/.test(android) && /^\d/.test(ios);
}

function findOperators(value) {
  if (!Array.isArray(value)) {
    return [];
  }
  return [...(isExpression(value) ? [value[0]] : []), ...value.flatMap(findOperators)];
}

function isDataDriven({name, value, specification}) {
  const kind =
    isExpression(value) && createPropertyExpression(value, name, specification).value.kind;
  return kind === 'source' || kind === 'composite';
}

it('uses only expression operators that MapLibre Native has', () => {
  const operators = findOperators([
    properties.map(({value}) => value),
    layers.map(({filter}) => filter),
  ]);
  const specifications = latest.expression_name.values;

  expect(operators).toContain('interpolate');
  expect(operators.filter(name => !isSupportedOnPhones(specifications[name]))).toEqual([]);
});

it('uses only layer properties that MapLibre Native has', () => {
  const unsupported = properties.filter(({specification}) => !isSupportedOnPhones(specification));

  expect(unsupported.map(({name}) => name)).toEqual([]);
});

it('reads feature data only in properties where MapLibre Native can', () => {
  const dataDriven = properties.filter(isDataDriven);
  const unsupported = dataDriven.filter(
    ({specification}) => !isSupportedOnPhones(specification, 'data-driven styling'),
  );

  expect(dataDriven.map(({name}) => name)).toContain('text-field');
  expect(unsupported.map(({name}) => name)).toEqual([]);
});

import fc from 'fast-check';

import {getMetersPerPixel, resolveCamera, toCameraOptions} from '@domain/MapStyle/camera';
import {getScaleBar} from '@domain/MapStyle/scaleBar';
import {createFormatter} from '@i18n/formatter';
import {CAPITAL_POSITION, getBounds, getDistanceM, offsetPosition} from '@utils/geo';

const SIZE = {width: 396, height: 844};
const INSETS = {top: 148, right: 0, bottom: 400, left: 0};

function fitLine(bearingDeg, lengthM, insets = INSETS) {
  const bounds = getBounds([
    CAPITAL_POSITION,
    offsetPosition(CAPITAL_POSITION, bearingDeg, lengthM),
  ]);
  return resolveCamera({bounds}, SIZE, insets);
}

describe('camera', () => {
  it('fits a wide area between the side margins', () => {
    const {center, zoom} = fitLine(90, 6000);

    expect(6000 / getMetersPerPixel(center.lat, zoom)).toBeCloseTo(300, 0);
  });

  it('fits a tall area between the insets', () => {
    const {center, zoom} = fitLine(0, 6000);

    expect(6000 / getMetersPerPixel(center.lat, zoom)).toBeCloseTo(200, 0);
  });

  it('keeps the bounds above the credit', () => {
    const bounds = getBounds([CAPITAL_POSITION, offsetPosition(CAPITAL_POSITION, 0, 6000)]);
    const target = {bounds, margins: {bottom: 0}};

    const {center, zoom} = resolveCamera(target, SIZE, INSETS, 24);

    const halfHeight = (SIZE.height - INSETS.top - INSETS.bottom) / 2;
    const southEdgePx =
      getDistanceM(center, CAPITAL_POSITION) / getMetersPerPixel(center.lat, zoom);
    expect(halfHeight - southEdgePx).toBeCloseTo(24, 0);
  });

  it('fits a single point at street zoom', () => {
    expect(fitLine(0, 0).zoom).toBe(16.5);
  });

  it('gives a usable zoom when the insets cover the whole view', () => {
    expect(fitLine(0, 6000, {...INSETS, bottom: 900}).zoom).toBeGreaterThan(8);
  });

  it('gives the renderer no key for an omitted zoom, bearing or pitch', () => {
    const options = toCameraOptions(resolveCamera({center: CAPITAL_POSITION}, SIZE, INSETS));

    expect(Object.keys(options)).toEqual(['center', 'padding']);
  });
});

describe('scale bar', () => {
  it.each([
    ['metric', 2.5, {label: '200 m', widthPx: 80}],
    ['metric', 625, {label: '50 km', widthPx: 80}],
    ['imperial', 2, {label: '500 ft', widthPx: 76}],
    ['imperial', 40, {label: '2 mi', widthPx: 80}],
  ])('shows a round %s length at %d m per pixel', (units, metersPerPixel, expected) => {
    expect(getScaleBar(metersPerPixel, 100, createFormatter('en', units))).toEqual(expected);
  });

  it('fills 40% to 100% of the available width at every zoom', () => {
    const formatter = createFormatter('es', 'metric');

    fc.assert(
      fc.property(fc.double({min: 2, max: 19, noNaN: true}), zoom => {
        const {widthPx} = getScaleBar(getMetersPerPixel(-40, zoom), 100, formatter);
        return widthPx >= 40 && widthPx <= 100;
      }),
      {seed: 1},
    );
  });
});

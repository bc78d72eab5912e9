import {featureFilter} from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';

import {dayFlavor} from '@domain/MapStyle/dayFlavor';
import {createMarkerOverlay} from '@domain/MapStyle/overlays/markerOverlay';
import {createTrackOverlay} from '@domain/MapStyle/overlays/pathOverlays';
import {createBookmarkOverlay, hideBookmark} from '@domain/MapStyle/overlays/placeOverlays';
import {createRouteLine} from '@domain/MapStyle/overlays/routeOverlays';
import {CAPITAL_POSITION, getBounds, offsetPosition} from '@utils/geo';
import {getCumulativeDistancesM} from '@utils/polyline';

/** 100 km due south, with a point every 100 m. */
const POLYLINE = Array.from({length: 1001}, (_, index) =>
  offsetPosition(CAPITAL_POSITION, 180, index * 100),
);

function getLengthM({geometry}) {
  return getCumulativeDistancesM(geometry.coordinates.map(([lon, lat]) => ({lat, lon}))).at(-1);
}

function getDrawnFeatures(overlay) {
  const {filter} = featureFilter(overlay.createLayers(dayFlavor)[0].filter, 'filter');
  return overlay.data.features.filter(feature => filter({zoom: 15}, feature));
}

function getLabels(markers, options = {}) {
  return createMarkerOverlay(markers, options)
    .data.features.map(({properties}) => properties)
    .filter(({anchor}) => anchor);
}

describe('route line', () => {
  it('greys exactly the driven distance', () => {
    const routeLine = createRouteLine(POLYLINE);

    fc.assert(
      fc.property(fc.integer({min: 0, max: 100_000}), drivenM => {
        const features = routeLine.getDrivenOverlays(drivenM).flatMap(getDrawnFeatures);

        expect(features.reduce((sumM, feature) => sumM + getLengthM(feature), 0)).toBeCloseTo(
          drivenM,
          0,
        );
      }),
      {seed: 1},
    );
  });

  it('sends only the points of the current chunk again as the driver advances', () => {
    const routeLine = createRouteLine(POLYLINE);
    const [earlierChunks] = routeLine.getDrivenOverlays(1_000);

    const [chunks, tail] = routeLine.getDrivenOverlays(90_000);

    expect(chunks.data).toBe(earlierChunks.data);
    expect(tail.data.features[0].geometry.coordinates.length).toBeLessThanOrEqual(33);
  });

  it('points the manoeuvre arrow along the road after the turn', () => {
    const corner = offsetPosition(CAPITAL_POSITION, 0, 200);
    const routeLine = createRouteLine([CAPITAL_POSITION, corner, offsetPosition(corner, 90, 200)]);

    const head = routeLine.getManeuverOverlay(200).data.features.at(-1);

    expect(head.properties.bearingDeg).toBeCloseTo(90, 0);
  });
});

describe('markers', () => {
  it('extends each label towards the middle of the screen and away from the route', () => {
    const labels = getLabels([
      {kind: 'ring', position: offsetPosition(CAPITAL_POSITION, 315, 5000), label: 'Aeroparque'},
      {kind: 'destination', position: CAPITAL_POSITION, label: 'Obelisco'},
    ]);

    expect(labels.map(({anchor}) => anchor)).toEqual(['bottom-left', 'top-right']);
  });

  it('extends a lone label towards the middle of the given bounds', () => {
    const bounds = getBounds([offsetPosition(CAPITAL_POSITION, 315, 5000), CAPITAL_POSITION]);

    const [label] = getLabels(
      [{kind: 'destination', position: CAPITAL_POSITION, label: 'Obelisco'}],
      {bounds},
    );

    expect(label.anchor).toBe('top-right');
  });

  it('shortens a long label', () => {
    const label = 'Aeropuerto Internacional Ministro Pistarini';

    const [bubble] = getLabels([{kind: 'bubble', position: CAPITAL_POSITION, label}]);

    expect(bubble.label).toBe('Aeropuerto Internacional Mi…');
  });
});

it('hides only the marker of the selected bookmark', () => {
  const overlay = createBookmarkOverlay(['b1', 'b2'].map(id => ({...CAPITAL_POSITION, id})));

  const drawn = getDrawnFeatures(hideBookmark(overlay, 'b1'));

  expect(drawn.map(({properties}) => properties.bookmarkId)).toEqual(['b2']);
});

it('draws no line for a track segment of one point', () => {
  expect(createTrackOverlay([[CAPITAL_POSITION], POLYLINE]).data.features).toHaveLength(1);
});

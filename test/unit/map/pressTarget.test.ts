import {createPoint} from '@domain/MapStyle/overlays/overlay';
import {findPressTarget} from '@domain/MapStyle/pressTarget';
import {CAPITAL_POSITION as position, offsetPosition} from '@utils/geo';

function createFeature(distanceM, properties) {
  return createPoint(offsetPosition(position, 0, distanceM), properties);
}

it('finds nothing on an empty part of the map', () => {
  expect(findPressTarget({position, features: []})).toBeNull();
});

it('chooses the label nearest to the finger', () => {
  const features = [
    createFeature(30, {kind: 'cafe', name: 'Far'}),
    createFeature(5, {kind: 'bar', name: 'Near'}),
  ];

  expect(findPressTarget({position, features}).place.name).toBe('Near');
});

it('prefers a bookmark to a nearer label', () => {
  const features = [createFeature(5, {kind: 'cafe'}), createFeature(30, {bookmarkId: 'b1'})];

  expect(findPressTarget({position, features})).toEqual({type: 'bookmark', bookmarkId: 'b1'});
});

it.each([
  [{kind: 'fuel'}, {kind: 'poi', category: 'fuel', name: ''}],
  [
    {kind: 'subway', name: 'Callao'},
    {kind: 'station', category: 'station'},
  ],
  [
    {kind: 'locality', kind_detail: 'town'},
    {kind: 'place', category: 'town'},
  ],
  [
    {kind: 'neighbourhood', kind_detail: 'suburb'},
    {kind: 'place', category: 'neighbourhood'},
  ],
])('reads the label %j as %j', (properties, expected) => {
  const features = [createFeature(0, properties)];

  expect(findPressTarget({position, features}).place).toMatchObject(expected);
});

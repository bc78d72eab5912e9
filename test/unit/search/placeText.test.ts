import {createI18n} from '@i18n/createI18n';
import {getPlaceSubtitle} from '@i18n/placeText';

const {t} = createI18n('en');
const POSITION = {lat: -34.62, lon: -58.37};
const CAPITAL = {
  ...POSITION,
  locality: 'Buenos Aires',
  province: 'Ciudad Autónoma de Buenos Aires',
};
const CAFE = {
  ...CAPITAL,
  name: 'Dorrego',
  kind: 'poi',
  category: 'cafe',
  neighbourhood: 'San Telmo',
};

it('names only the neighbourhood of a nearby POI', () => {
  expect(getPlaceSubtitle(CAFE, t, POSITION)).toBe('Café · San Telmo');
});

it('prefers the address of a nearby POI, which tells branches apart', () => {
  expect(getPlaceSubtitle({...CAFE, address: 'Defensa 1098'}, t, POSITION)).toBe(
    'Café · Defensa 1098',
  );
});

it('adds the city of a distant POI', () => {
  expect(getPlaceSubtitle(CAFE, t, {lat: -31.4, lon: -64.2})).toBe(
    'Café · San Telmo, Buenos Aires',
  );
});

it('omits a province that repeats the locality', () => {
  expect(
    getPlaceSubtitle({...CAPITAL, name: 'Defensa', kind: 'address', category: 'street'}, t),
  ).toBe('Street · Buenos Aires');
});

it('names the province of a town, not the town again', () => {
  const town = {
    ...POSITION,
    name: 'Cafayate',
    kind: 'place',
    category: 'town',
    locality: 'Cafayate',
    province: 'Salta',
  };

  expect(getPlaceSubtitle(town, t)).toBe('Town · Salta');
});

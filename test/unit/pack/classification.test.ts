import {
  classifyPlace,
  getCapitalLevel,
  getDisplayName,
  getPopulation,
} from '../../../tools/pack/classification/places';
import {classifyPoi} from '../../../tools/pack/classification/pois';
import {
  classifyRoad,
  getOnewayDirection,
  getRouteRefs,
} from '../../../tools/pack/classification/roads';

it.each([
  [{highway: 'trunk_link'}, {roadClass: 'trunk', isLink: true}],
  [{route: 'ferry'}, {roadClass: 'ferry'}],
  [{highway: 'primary'}, {surface: 'unknown'}],
  [{highway: 'primary', surface: 'concrete:plates'}, {surface: 'paved'}],
  [{highway: 'primary', surface: 'ripio'}, {surface: 'unpaved'}],
  [{highway: 'primary', surface: 'asphalt;gravel'}, {surface: 'unpaved'}],
  [{highway: 'track', tracktype: 'grade3'}, {surface: 'unpaved'}],
])('classifies the road %j as %j', (tags, expected) => {
  expect(classifyRoad(tags)).toMatchObject(expected);
});

it.each(['construction', 'proposed', 'constructor'])(
  'does not take highway=%s for a road',
  highway => {
    expect(classifyRoad({highway})).toBeUndefined();
  },
);

it.each([
  [{oneway: 'yes'}, 1],
  [{oneway: '-1'}, -1],
  [{highway: 'motorway'}, 1],
  [{highway: 'motorway', oneway: 'no'}, 0],
  [{junction: 'roundabout'}, 1],
  [{highway: 'primary'}, 0],
])('gives %j the one-way direction %d', (tags, expected) => {
  expect(getOnewayDirection(tags)).toBe(expected);
});

it('writes route references uniformly', () => {
  expect(getRouteRefs({ref: 'RN40; RP-11;RNA001;CH-257'})).toEqual([
    'RN 40',
    'RP 11',
    'RN A001',
    'CH-257',
  ]);
});

it.each([
  [{amenity: 'fuel', shop: 'convenience'}, 'fuel'],
  [{tourism: 'attraction', amenity: 'theatre'}, 'theatre'],
  [{shop: 'hardware'}, 'shop'],
  [{shop: 'vacant'}, undefined],
  [{natural: 'water', water: 'river'}, 'river'],
  [{boundary: 'protected_area', name: 'Parque Nacional Lanín'}, 'national_park'],
  [{amenity: 'bench'}, undefined],
])('classifies the POI %j as %s', (tags, expected) => {
  expect(classifyPoi(tags)).toBe(expected);
});

it.each([
  [{place: 'suburb'}, 'neighbourhood'],
  [{boundary: 'administrative', admin_level: '4'}, 'province'],
  [{office: 'government', admin_level: '4'}, undefined],
])('classifies the place %j as %s', (tags, expected) => {
  expect(classifyPlace(tags)).toBe(expected);
});

it.each([
  ['12.500', 12500],
  ['1 030 069', 1030069],
  ['820 (2010)', 820],
  ['unknown', 0],
])('reads the population "%s" as %d', (population, expected) => {
  expect(getPopulation({population})).toBe(expected);
});

it.each([
  [{capital: '4'}, 4],
  [{capital: 'yes', admin_level: '2'}, 2],
  [{capital: 'yes'}, undefined],
])('gives %j the capital level %s', (tags, expected) => {
  expect(getCapitalLevel(tags)).toBe(expected);
});

it('displays the name used in Argentina', () => {
  expect(getDisplayName({name: 'Falkland Islands', 'name:es': 'Islas Malvinas'})).toBe(
    'Islas Malvinas',
  );
});

import {extractBoundaries} from '../../../tools/pack/tiles/layers/boundaries';
import {extractLanduse} from '../../../tools/pack/tiles/layers/landuse';
import {extractPlaces} from '../../../tools/pack/tiles/layers/places';
import {extractPois} from '../../../tools/pack/tiles/layers/pois';
import {extractRoads} from '../../../tools/pack/tiles/layers/roads';
import {extractWater} from '../../../tools/pack/tiles/layers/water';
import {createSquare, Extract} from './fixtures';

const LINE = [
  [-65, -35],
  [-64.99, -35],
];

let extract;

beforeEach(() => {
  extract = new Extract();
});

function listFeatures(extractLayer) {
  return [...extractLayer(extract.createReader(), [])].map(({descriptor, geometry}) => ({
    ...descriptor,
    ...descriptor.properties,
    ...geometry,
  }));
}

const findNamed = (features, name) => features.find(feature => feature.name === name);

describe('roads', () => {
  it('points a reversed one-way street in its direction of travel', () => {
    extract.addWay(LINE, {highway: 'residential', oneway: '-1'});

    expect(listFeatures(extractRoads).find(road => road.oneway).coordinates).toEqual(
      LINE.toReversed(),
    );
  });

  it('gives a shared road the shield of the national route', () => {
    extract.addWay(LINE, {highway: 'primary', ref: 'RP11;RN40'});

    expect(listFeatures(extractRoads)[0]).toMatchObject({
      network: 'AR:national',
      shield_text: '40',
    });
  });

  it('leaves out sidewalks', () => {
    extract.addWay(LINE, {highway: 'footway', footway: 'sidewalk'});

    expect(listFeatures(extractRoads)).toEqual([]);
  });
});

describe('places', () => {
  it('shows an isolated village before a larger suburb of a city', () => {
    extract.addNode([-58.38, -34.6], {place: 'city', name: 'City', population: '3000000'});
    extract.addNode([-58.45, -34.65], {place: 'town', name: 'Suburb', population: '90000'});
    extract.addNode([-70.9, -47.4], {place: 'village', name: 'Village', population: '100'});

    const places = listFeatures(extractPlaces);

    expect(findNamed(places, 'Village').minZoom).toBeLessThan(findNamed(places, 'Suburb').minZoom);
  });

  it('labels a province once when it has both a node and a boundary', () => {
    extract.addNode([-64.2, -32], {place: 'state', name: 'Córdoba'});
    extract.addWay(createSquare(-66, -34, 4), {
      boundary: 'administrative',
      admin_level: '4',
      name: 'Córdoba',
    });

    const provinces = listFeatures(extractPlaces).filter(place => place.kind === 'region');

    expect(provinces.map(province => province.coordinates)).toEqual([[-64.2, -32]]);
  });
});

describe('POIs', () => {
  function addCluster(tags) {
    [1, 2, 3, 4].forEach(index =>
      extract.addNode([-58.4 + index / 1000, -34.6], {...tags, name: `Urban ${index}`}),
    );
  }

  it('shows a rural fuel station long before an urban one', () => {
    addCluster({amenity: 'fuel'});
    extract.addNode([-70.9, -47.4], {amenity: 'fuel', brand: 'YPF'});

    const pois = listFeatures(extractPois);

    expect([findNamed(pois, 'YPF').min_zoom, findNamed(pois, 'Urban 1').min_zoom]).toEqual([9, 15]);
  });

  it('shows a landmark before its neighbours', () => {
    addCluster({amenity: 'theatre'});
    extract.addNode([-58.4, -34.6], {amenity: 'theatre', name: 'Colón', wikidata: 'Q1'});

    const pois = listFeatures(extractPois);

    expect(findNamed(pois, 'Colón').min_zoom).toBeLessThan(findNamed(pois, 'Urban 1').min_zoom);
  });

  it('leaves out a shop with no name', () => {
    extract.addNode([-58.4, -34.6], {shop: 'clothes'});

    expect(listFeatures(extractPois)).toEqual([]);
  });
});

describe('boundaries', () => {
  const addBoundary = (level, outer) =>
    extract.addRelation(
      {outer},
      {type: 'boundary', boundary: 'administrative', admin_level: level},
    );

  it('draws a line between two provinces, but not along the coast of one', () => {
    const sharedWayId = extract.addWay(LINE);
    addBoundary('4', [
      sharedWayId,
      extract.addWay([
        [-57.5, -38],
        [-57.6, -38.1],
      ]),
    ]);
    addBoundary('4', [sharedWayId]);

    const lines = listFeatures(extractBoundaries).filter(line => line.kind === 'region');

    expect(lines.map(line => line.coordinates)).toEqual([LINE]);
  });

  it('draws the national border in the Andes, but not at sea', () => {
    const andesLine = [
      [-70, -32.8],
      [-70.05, -32.9],
    ];
    const seaLine = [
      [-57, -38],
      [-57.1, -38.2],
    ];
    addBoundary('2', [extract.addWay(andesLine), extract.addWay(seaLine)]);

    const lines = listFeatures(extractBoundaries).filter(line => line.maxZoom === undefined);

    expect(lines.map(line => line.coordinates)).toEqual([andesLine]);
  });
});

describe('areas and water', () => {
  it('does not fill a pedestrian street that forms a loop', () => {
    extract.addWay(createSquare(-65, -35, 0.001), {highway: 'pedestrian'});

    expect(listFeatures(extractLanduse)).toEqual([]);
  });

  it('adds a large glacier to the landcover of the overview', () => {
    extract.addWay(createSquare(-73.5, -50.5, 0.5), {natural: 'glacier'});

    expect(listFeatures(extractLanduse).map(area => area.layer)).toEqual(['landuse', 'landcover']);
  });

  it('shows the short ways of a long river as early as the long ones', () => {
    const tags = {waterway: 'river', name: 'Río Negro'};
    extract.addWay(
      [
        [-68, -39],
        [-63, -41],
      ],
      tags,
    );
    extract.addWay(
      [
        [-63, -41],
        [-62.999, -41],
      ],
      tags,
    );

    const rivers = listFeatures(extractWater).filter(feature => feature.kind === 'river');

    expect(rivers.map(river => river.minZoom)).toEqual([5, 5]);
  });
});

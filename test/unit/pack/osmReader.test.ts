import fc from 'fast-check';

import {listBoundaryWarnings, mergeOsmData} from '../../../tools/pack/osm/loadOsmData';
import {getAreaM2, getLabelPosition, isInsideRing} from '../../../tools/pack/osm/polygons';
import {createReader, createSquare, Extract} from './fixtures';

const createNode = (id, tags?) => ({type: 'node', id, lat: -34, lon: -58, tags});
const ROAD_TAGS = {highway: 'primary'};
const LAKE_TAGS = {type: 'multipolygon', natural: 'water'};

describe('elements', () => {
  it('resolves node IDs above 2^33, in any order', () => {
    const ids = fc.uniqueArray(fc.integer({min: 2 ** 33, max: 2 ** 36}), {minLength: 2});

    fc.assert(
      fc.property(ids, refs => {
        const reader = createReader([
          {type: 'way', id: 1, refs},
          ...refs.map(id => createNode(id)),
        ]);

        expect(
          Array.from(reader.getWay(1).nodeIndexes, index => reader.data.nodes.ids[index]),
        ).toEqual(refs);
      }),
      {seed: 1},
    );
  });

  it('keeps the first of two elements with the same ID', () => {
    const reader = createReader([createNode(1, {name: 'Ñandú'}), createNode(1, {name: 'Other'})]);

    expect([...reader.iterateNodes(['name'])].map(node => node.tags.name)).toEqual(['Ñandú']);
  });

  it('merges extra nodes with those of the files', () => {
    const ids = fc.array(fc.nat(30));

    fc.assert(
      fc.property(ids, ids, (fileIds, extraIds) => {
        const osm = mergeOsmData(
          [fileIds.map(id => createNode(id))],
          extraIds.map(id => createNode(id)),
        );

        expect([...osm.nodes.ids]).toEqual([
          ...Float64Array.from(new Set([...fileIds, ...extraIds])).sort(),
        ]);
      }),
      {seed: 1},
    );
  });

  it('yields only the elements that have one of the keys', () => {
    const reader = createReader([createNode(1, {shop: 'books'}), createNode(2, {place: 'town'})]);

    expect([...reader.iterateNodes(['place', 'amenity'])].map(node => node.id)).toEqual([2]);
  });

  it('keeps the longest complete run of a way with missing nodes', () => {
    const nodes = [1, 2, 4, 5, 6].map(id => createNode(id));
    const reader = createReader([...nodes, {type: 'way', id: 1, refs: [1, 2, 3, 4, 5, 6]}]);

    expect(Array.from(reader.getWay(1).nodeIndexes, index => reader.data.nodes.ids[index])).toEqual(
      [4, 5, 6],
    );
  });

  it('skips a way with a single node in the data', () => {
    const reader = createReader([
      createNode(1),
      {type: 'way', id: 1, refs: [1, 2], tags: ROAD_TAGS},
    ]);

    expect([...reader.iterateWays(['highway'])]).toEqual([]);
  });
});

describe('areas', () => {
  const square = createSquare(-65, -35, 1);
  const readAreas = extract => [...extract.createReader().iterateAreas(['natural'])];

  it('joins the ways of a ring in any order and direction', () => {
    const sideOrders = fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4});
    const reversals = fc.array(fc.boolean(), {minLength: 4, maxLength: 4});

    fc.assert(
      fc.property(sideOrders, reversals, (sideIndexes, isReversed) => {
        const extract = new Extract();
        const outer = sideIndexes.map(index => {
          const side = square.slice(index, index + 2);
          return extract.addWay(isReversed[index] ? side.reverse() : side);
        });
        extract.addRelation({outer}, LAKE_TAGS);

        expect(getAreaM2(readAreas(extract)[0].polygons) / getAreaM2([[square]])).toBeCloseTo(1);
      }),
      {seed: 1, numRuns: 30},
    );
  });

  it('assigns a hole to the smallest outer ring around it', () => {
    const extract = new Extract();
    const [lake, island, pond, islet] = [0, 1, 2, 3].map(depth =>
      createSquare(-65 + depth, -35 + depth, 8 - 2 * depth),
    );
    extract.addRelation(
      {
        outer: [extract.addWay(lake), extract.addWay(pond)],
        inner: [extract.addWay(island), extract.addWay(islet)],
      },
      LAKE_TAGS,
    );

    expect(readAreas(extract)[0].polygons).toEqual([
      [pond, islet],
      [lake, island],
    ]);
  });

  it('keeps the complete rings of a relation with missing members', () => {
    const extract = new Extract();
    const openWayId = extract.addWay(createSquare(-60, -35, 1).slice(0, 3));
    extract.addRelation({outer: [extract.addWay(square), openWayId, 999]}, LAKE_TAGS);

    expect(readAreas(extract)[0].polygons).toEqual([[square]]);
  });

  it('skips a relation with no complete ring', () => {
    const extract = new Extract();
    extract.addRelation({outer: [extract.addWay(square.slice(0, 3)), 999]}, LAKE_TAGS);

    expect(readAreas(extract)).toEqual([]);
  });

  it('warns of an Argentine province whose boundary does not close', () => {
    const extract = new Extract();
    extract.addRelation({outer: [999]}, {type: 'boundary', name: 'Salta', 'ISO3166-2': 'AR-A'});
    extract.addRelation({outer: [999]}, {type: 'boundary', name: 'Atacama', 'ISO3166-2': 'CL-AT'});

    expect(listBoundaryWarnings(extract.createReader())).toEqual([
      expect.stringContaining('Salta'),
    ]);
  });

  it('warns of a province in which only an island closes', () => {
    const extract = new Extract();
    const outer = [extract.addWay(createSquare(-60, -35, 1).slice(0, 3)), extract.addWay(square)];
    extract.addRelation({outer}, {type: 'boundary', name: 'Chubut', 'ISO3166-2': 'AR-U'});

    expect(listBoundaryWarnings(extract.createReader())).toEqual([
      expect.stringContaining('Chubut'),
    ]);
  });

  it('does not warn of a province whose ways join into a ring', () => {
    const extract = new Extract();
    const outer = [extract.addWay(square.slice(0, 3)), extract.addWay(square.slice(2))];
    extract.addRelation({outer}, {type: 'boundary', name: 'Chubut', 'ISO3166-2': 'AR-U'});

    expect(listBoundaryWarnings(extract.createReader())).toEqual([]);
  });

  it('measures a square degree at 35° S as about 10,200 km²', () => {
    expect(getAreaM2([[square]]) / 1e9).toBeCloseTo(10.2, 1);
  });

  it('puts the label of a lake outside its island', () => {
    const island = createSquare(-64.8, -34.8, 0.6);

    const position = getLabelPosition([[square, island]]);

    expect([isInsideRing(square, position), isInsideRing(island, position)]).toEqual([true, false]);
  });
});

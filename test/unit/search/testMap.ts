import Database from 'better-sqlite3';

import {createSearchService} from '@domain/Search/searchService';
import {getDistanceM} from '@utils/geo';

import {openNodeDatabase} from '../../../tools/common/openNodeDatabase';
import {offsetEastNorth} from '../../../tools/common/positions';
import {createOsmData} from '../../../tools/pack/osm/osmData';
import {OsmReader} from '../../../tools/pack/osm/OsmReader';
import {writeSearchIndex} from '../../../tools/pack/search/writeSearchIndex';

const ORIGIN = {lat: -34.6, lon: -58.4};

/** Converts a point of a test map, in metres east and north of its origin. */
export function toPosition([eastM, northM]) {
  return offsetEastNorth(ORIGIN, eastM, northM);
}

export function expectNear(place, point, toleranceM = 5) {
  expect(getDistanceM(place, toPosition(point))).toBeLessThan(toleranceM);
}

/** Collects OSM elements. Ways that pass through the same point share its node. */
export class TestMap {
  nodesByPoint = new Map();
  ways = [];
  transit = {lines: [], stations: []};

  addNode(point, tags) {
    const key = String(point);
    if (!this.nodesByPoint.has(key)) {
      this.nodesByPoint.set(key, {
        type: 'node',
        id: this.nodesByPoint.size + 1,
        ...toPosition(point),
      });
    }
    const node = this.nodesByPoint.get(key);
    node.tags = tags ?? node.tags;
    return this;
  }

  addWay(points, tags) {
    const refs = points.map(point => this.addNode(point).nodesByPoint.get(String(point)).id);
    this.ways.push({type: 'way', id: this.ways.length + 1, refs, tags});
    return this;
  }

  addStreet(name, points, tags = {}) {
    return this.addWay(points, {highway: 'residential', name, ...tags});
  }

  addSquare([x, y], halfSideM, tags) {
    const corners = [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ];
    return this.addWay(
      corners.map(([dx, dy]) => [x + dx * halfSideM, y + dy * halfSideM]),
      tags,
    );
  }

  addBoundary(name, adminLevel, center, halfSideM) {
    return this.addSquare(center, halfSideM, {
      boundary: 'administrative',
      admin_level: String(adminLevel),
      name,
    });
  }

  /** Adds streets 100 m apart: `rows` from south to north, and `columns` from west to east. */
  addGrid([x, y], rows, columns) {
    const getPoint = (row, column) => [x + 100 * column, y + 100 * row];
    rows.forEach((name, row) =>
      this.addStreet(
        name,
        columns.map((_, column) => getPoint(row, column)),
      ),
    );
    columns.forEach((name, column) =>
      this.addStreet(
        name,
        rows.map((_, row) => getPoint(row, column)),
      ),
    );
    return this;
  }

  addAddress(street, houseNumber, point) {
    return this.addNode(point, {'addr:street': street, 'addr:housenumber': String(houseNumber)});
  }

  addRange(street, [fromNumber, toNumber], points) {
    return this.addAddress(street, fromNumber, points[0])
      .addAddress(street, toNumber, points.at(-1))
      .addWay(points, {'addr:interpolation': fromNumber % 2 === 0 ? 'even' : 'odd'});
  }

  buildService() {
    const reader = new OsmReader(createOsmData([...this.nodesByPoint.values(), ...this.ways]));
    const database = new Database(':memory:');
    writeSearchIndex(database, {reader, transit: this.transit}, () => {});
    const service = createSearchService({searchDatabase: openNodeDatabase(database.serialize())});
    return {
      ...service,
      searchFrom: (query, point = [0, 0]) =>
        service.searchPlaces({query, biasPosition: toPosition(point)}),
    };
  }
}

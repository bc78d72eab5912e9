import {createOsmData} from '../../../tools/pack/osm/osmData';
import {OsmReader} from '../../../tools/pack/osm/OsmReader';

/** Collects OSM elements from [lon, lat] coordinates. Equal coordinates share a node. */
export class Extract {
  elements = [];
  nodeIdsByPosition = new Map();

  addElement(element) {
    const id = this.elements.length + 1;
    this.elements.push({id, ...element});
    return id;
  }

  addNode([lon, lat], tags?) {
    const id = this.addElement({type: 'node', lon, lat, tags});
    this.nodeIdsByPosition.set(String([lon, lat]), id);
    return id;
  }

  addWay(coordinates, tags?) {
    const refs = coordinates.map(
      position => this.nodeIdsByPosition.get(String(position)) ?? this.addNode(position),
    );
    return this.addElement({type: 'way', refs, tags});
  }

  addRelation(wayIdsByRole, tags) {
    const members = Object.entries(wayIdsByRole).flatMap(([role, refs]) =>
      refs.map(ref => ({type: 'way', ref, role})),
    );
    return this.addElement({type: 'relation', members, tags});
  }

  createReader() {
    return createReader(this.elements);
  }
}

export function createReader(elements) {
  return new OsmReader(createOsmData(elements));
}

export function createSquare(west, south, sideDeg) {
  const [east, north] = [west + sideDeg, south + sideDeg];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

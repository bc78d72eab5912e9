import type {LatLon} from '@types';

import type {
  NodeElement,
  OsmElement,
  OsmMember,
  OsmTags,
  RelationElement,
  WayElement,
} from '../../../tools/pack/osm/types';

/** Collects OSM elements and numbers each type from 1. */
export class OsmExtract {
  readonly nodes: NodeElement[] = [];
  readonly ways: WayElement[] = [];
  readonly relations: RelationElement[] = [];

  addNode({lat, lon}: LatLon, tags?: OsmTags): NodeElement {
    const node: NodeElement = {type: 'node', id: this.nodes.length + 1, lat, lon, tags};
    this.nodes.push(node);
    return node;
  }

  addWay(nodes: NodeElement[], tags: OsmTags): WayElement {
    const refs = nodes.map(node => node.id);
    const way: WayElement = {type: 'way', id: this.ways.length + 1, refs, tags};
    this.ways.push(way);
    return way;
  }

  /** Adds a closed way. `outline` does not repeat its first position. */
  addArea(outline: LatLon[], tags: OsmTags): WayElement {
    const nodes = outline.map(position => this.addNode(position));
    return this.addWay([...nodes, nodes[0]], tags);
  }

  addRelation(members: OsmMember[], tags: OsmTags): RelationElement {
    const relation: RelationElement = {
      type: 'relation',
      id: this.relations.length + 1,
      members,
      tags,
    };
    this.relations.push(relation);
    return relation;
  }

  /** Sorted by type, then ID. */
  getElements(): OsmElement[] {
    return [...this.nodes, ...this.ways, ...this.relations];
  }
}

export function toMember({type, id}: OsmElement, role = ''): OsmMember {
  return {type, ref: id, role};
}

import type {LatLon} from '@types';
import {toLonLat} from '@utils/geo';

import {assemblePolygons, isClosed} from './multipolygon';
import {E7_PER_DEGREE} from './osmData';
import {findIdIndex, getRow} from './typedArrays';
import type {
  ElementTable,
  OsmArea,
  OsmData,
  OsmElementType,
  OsmMember,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from './types';

const NON_RING_ROLES = new Set(['subarea', 'label', 'admin_centre']);

/**
 * Decodes elements from `OsmData`. Each `iterate` method yields, in order of ID, the elements that
 * have at least one of `keys`, and decodes no other.
 */
export class OsmReader {
  readonly data: OsmData;
  private readonly stringBytes: Buffer;
  private readonly decodedStrings: (string | undefined)[];

  constructor(data: OsmData) {
    this.data = data;
    this.stringBytes = Buffer.from(data.strings.values.buffer);
    this.decodedStrings = new Array(data.strings.offsets.length);
  }

  *iterateNodes(keys: readonly string[]): Generator<OsmNode> {
    const {taggedNodes, nodes} = this.data;
    for (const index of this.iterateIndexes(taggedNodes, keys)) {
      const nodeIndex = findIdIndex(nodes.ids, taggedNodes.ids[index]);
      yield this.readNode(nodeIndex, this.readTags(taggedNodes, index));
    }
  }

  *iterateWays(keys: readonly string[]): Generator<OsmWay> {
    for (const index of this.iterateIndexes(this.data.ways, keys)) {
      const way = this.readWay(index);
      if (way) {
        yield way;
      }
    }
  }

  *iterateRelations(keys: readonly string[]): Generator<OsmRelation> {
    for (const index of this.iterateIndexes(this.data.relations, keys)) {
      yield this.readRelation(index);
    }
  }

  /** Closed ways, then multipolygons and boundaries. `isIncluded` runs before any assembly. */
  *iterateAreas(
    keys: readonly string[],
    isIncluded: (tags: OsmTags) => boolean = () => true,
  ): Generator<OsmArea> {
    for (const elements of [this.iterateWays(keys), this.iterateRelations(keys)]) {
      for (const element of elements) {
        const area = isIncluded(element.tags) && this.getArea(element);
        if (area) {
          yield area;
        }
      }
    }
  }

  getNode(id: number): OsmNode | undefined {
    const {taggedNodes, nodes} = this.data;
    const nodeIndex = findIdIndex(nodes.ids, id);
    if (nodeIndex === -1) {
      return undefined;
    }
    const index = findIdIndex(taggedNodes.ids, id);
    return this.readNode(nodeIndex, index === -1 ? {} : this.readTags(taggedNodes, index));
  }

  getWay(id: number): OsmWay | undefined {
    const index = findIdIndex(this.data.ways.ids, id);
    return index === -1 ? undefined : this.readWay(index);
  }

  getRelation(id: number): OsmRelation | undefined {
    const index = findIdIndex(this.data.relations.ids, id);
    return index === -1 ? undefined : this.readRelation(index);
  }

  /** Returns the ways among `members` that are in the data. */
  getMemberWays(members: readonly OsmMember[]): OsmWay[] {
    return members.flatMap(({type, ref}) => (type === 'way' && this.getWay(ref)) || []);
  }

  /** Returns undefined when `element` is not an area or has no complete outer ring. */
  getArea(element: OsmWay | OsmRelation): OsmArea | undefined {
    const {type, id, tags} = element;
    if (element.type === 'way') {
      return isClosed(element.nodeIndexes) && tags.area !== 'no'
        ? {type, id, tags, polygons: [[this.getCoordinates(element.nodeIndexes)]]}
        : undefined;
    }
    if (tags.type !== 'multipolygon' && tags.type !== 'boundary') {
      return undefined;
    }
    const members = element.members.filter(
      member => member.type === 'way' && !NON_RING_ROLES.has(member.role),
    );
    const outerWays = this.getMemberWays(members.filter(({role}) => role !== 'inner'));
    const innerWays = this.getMemberWays(members.filter(({role}) => role === 'inner'));
    const isComplete = outerWays.length + innerWays.length === members.length;
    const polygons = assemblePolygons({outerWays, innerWays, isComplete}, nodeIndexes =>
      this.getCoordinates(nodeIndexes),
    );
    return polygons.length > 0 ? {type, id, tags, polygons} : undefined;
  }

  getPosition(nodeIndex: number): LatLon {
    const {latsE7, lonsE7} = this.data.nodes;
    return {lat: latsE7[nodeIndex] / E7_PER_DEGREE, lon: lonsE7[nodeIndex] / E7_PER_DEGREE};
  }

  getPositions(nodeIndexes: ArrayLike<number>): LatLon[] {
    const positions = [];
    for (let index = 0; index < nodeIndexes.length; index++) {
      positions.push(this.getPosition(nodeIndexes[index]));
    }
    return positions;
  }

  /** Returns GeoJSON coordinates. */
  getCoordinates(nodeIndexes: ArrayLike<number>): number[][] {
    return this.getPositions(nodeIndexes).map(toLonLat);
  }

  private *iterateIndexes(table: ElementTable, keys: readonly string[]): Generator<number> {
    const keySet = new Set(keys);
    const {offsets, values} = table.tags;
    for (let index = 0; index < table.ids.length; index++) {
      const rowIndex = table.rowIndexes[index];
      for (let offset = offsets[rowIndex]; offset < offsets[rowIndex + 1]; offset += 2) {
        if (keySet.has(this.readString(values[offset]))) {
          yield index;
          break;
        }
      }
    }
  }

  private readString(index: number): string {
    const {offsets} = this.data.strings;
    this.decodedStrings[index] ??= this.stringBytes.toString(
      'utf8',
      offsets[index],
      offsets[index + 1],
    );
    return this.decodedStrings[index];
  }

  private readTags(table: ElementTable, index: number): OsmTags {
    const {offsets, values} = table.tags;
    const rowIndex = table.rowIndexes[index];
    const tags: Record<string, string> = {};
    for (let offset = offsets[rowIndex]; offset < offsets[rowIndex + 1]; offset += 2) {
      tags[this.readString(values[offset])] = this.readString(values[offset + 1]);
    }
    return tags;
  }

  private readNode(nodeIndex: number, tags: OsmTags): OsmNode {
    const {lat, lon} = this.getPosition(nodeIndex);
    return {type: 'node', id: this.data.nodes.ids[nodeIndex], nodeIndex, lat, lon, tags};
  }

  private readWay(index: number): OsmWay | undefined {
    const {ways} = this.data;
    const nodeIndexes = getRow(ways.nodeIndexes, ways.rowIndexes[index]);
    return nodeIndexes.length < 2
      ? undefined
      : {type: 'way', id: ways.ids[index], nodeIndexes, tags: this.readTags(ways, index)};
  }

  private readRelation(index: number): OsmRelation {
    const {relations} = this.data;
    const values = getRow(relations.members, relations.rowIndexes[index]);
    const members: OsmMember[] = [];
    for (let offset = 0; offset < values.length; offset += 3) {
      members.push({
        type: this.readString(values[offset]) as OsmElementType,
        role: this.readString(values[offset + 1]),
        ref: values[offset + 2],
      });
    }
    const tags = this.readTags(relations, index);
    return {type: 'relation', id: relations.ids[index], members, tags};
  }
}

import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {deflateSync} from 'node:zlib';

import {PbfWriter} from 'pbf';

import type {
  NodeElement,
  OsmElement,
  OsmTags,
  RelationElement,
  WayElement,
} from '../pack/osm/types';

// Field numbers are those of fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format

/** Index of each string of a block. Index 0 is reserved as the delimiter of dense node tags. */
type StringTable = Map<string, number>;

const MAX_BLOCK_ELEMENT_COUNT = 8000;
const COORDINATE_UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPE_CODES = {node: 0, way: 1, relation: 2};

/**
 * Streams `elements` to an OSM PBF file in iteration order, holding one block in memory at a time.
 * Readers expect nodes, then ways, then relations, each by ascending ID.
 */
export async function writeOsmPbf(path: string, elements: Iterable<OsmElement>): Promise<void> {
  await pipeline(encodeFile(elements), createWriteStream(path));
}

function* encodeFile(elements: Iterable<OsmElement>): Generator<Uint8Array> {
  yield encodeBlob('OSMHeader', encodeHeaderBlock());
  let block: OsmElement[] = [];
  for (const element of elements) {
    const hasOtherType = block.length > 0 && block[0].type !== element.type;
    if (hasOtherType || block.length === MAX_BLOCK_ELEMENT_COUNT) {
      yield encodeBlob('OSMData', encodePrimitiveBlock(block));
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) {
    yield encodeBlob('OSMData', encodePrimitiveBlock(block));
  }
}

function encodeBlob(blobType: string, content: Uint8Array): Uint8Array {
  const blob = new PbfWriter();
  blob.writeVarintField(2, content.length);
  blob.writeBytesField(3, deflateSync(content));
  const blobBytes = blob.finish();

  const header = new PbfWriter();
  header.writeStringField(1, blobType);
  header.writeVarintField(3, blobBytes.length);
  const headerBytes = header.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(headerBytes.length);
  return Buffer.concat([headerLength, headerBytes, blobBytes]);
}

function encodeHeaderBlock(): Uint8Array {
  const pbf = new PbfWriter();
  pbf.writeStringField(4, 'OsmSchema-V0.6');
  pbf.writeStringField(4, 'DenseNodes');
  pbf.writeStringField(16, 'baqueano');
  return pbf.finish();
}

function encodePrimitiveBlock(elements: OsmElement[]): Uint8Array {
  const strings: StringTable = new Map();
  const group = new PbfWriter();
  const nodes = elements.filter(element => element.type === 'node');
  if (nodes.length > 0) {
    group.writeMessage(2, () => writeDenseNodes(group, nodes, strings), null);
  }
  for (const element of elements) {
    if (element.type === 'way') {
      group.writeMessage(3, () => writeWay(group, element, strings), null);
    } else if (element.type === 'relation') {
      group.writeMessage(4, () => writeRelation(group, element, strings), null);
    }
  }

  const pbf = new PbfWriter();
  pbf.writeMessage(1, writeStringTable, strings);
  pbf.writeBytesField(2, group.finish());
  return pbf.finish();
}

function writeStringTable(strings: StringTable, pbf: PbfWriter): void {
  for (const text of ['', ...strings.keys()]) {
    pbf.writeStringField(1, text);
  }
}

function writeDenseNodes(pbf: PbfWriter, nodes: NodeElement[], strings: StringTable): void {
  const toUnits = (degrees: number) => Math.round(degrees * COORDINATE_UNITS_PER_DEGREE);
  const tagIndexes: number[] = [];
  for (const {tags} of nodes) {
    if (tags) {
      tagIndexes.push(...internStrings(strings, listTags(tags).flat()));
    }
    tagIndexes.push(0);
  }
  pbf.writePackedSVarint(1, encodeDeltas(nodes.map(node => node.id)));
  pbf.writePackedSVarint(8, encodeDeltas(nodes.map(node => toUnits(node.lat))));
  pbf.writePackedSVarint(9, encodeDeltas(nodes.map(node => toUnits(node.lon))));
  pbf.writePackedVarint(10, tagIndexes);
}

function writeWay(pbf: PbfWriter, way: WayElement, strings: StringTable): void {
  writeIdAndTags(pbf, way, strings);
  pbf.writePackedSVarint(8, encodeDeltas(way.refs));
}

function writeRelation(pbf: PbfWriter, relation: RelationElement, strings: StringTable): void {
  const roles = relation.members.map(member => member.role);
  const typeCodes = relation.members.map(member => MEMBER_TYPE_CODES[member.type]);
  writeIdAndTags(pbf, relation, strings);
  pbf.writePackedVarint(8, internStrings(strings, roles));
  pbf.writePackedSVarint(9, encodeDeltas(relation.members.map(member => member.ref)));
  pbf.writePackedVarint(10, typeCodes);
}

function listTags(tags: OsmTags): [key: string, value: string][] {
  return Object.entries(tags).filter((tag): tag is [string, string] => tag[1] !== undefined);
}

function writeIdAndTags(pbf: PbfWriter, {id, tags = {}}: OsmElement, strings: StringTable): void {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(
    2,
    internStrings(
      strings,
      listTags(tags).map(([key]) => key),
    ),
  );
  pbf.writePackedVarint(
    3,
    internStrings(
      strings,
      listTags(tags).map(([, value]) => value),
    ),
  );
}

function internStrings(strings: StringTable, texts: string[]): number[] {
  return texts.map(text => {
    const index = strings.get(text) ?? strings.size + 1;
    strings.set(text, index);
    return index;
  });
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}

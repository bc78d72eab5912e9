import {
  createSharedArray,
  findIdIndex,
  isStrictlyAscending,
  JaggedArrayBuilder,
  NumberList,
  sortIds,
} from './typedArrays';
import type {ElementTable, JaggedArray, OsmData, OsmElement} from './types';

export const E7_PER_DEGREE = 1e7;

class StringTableBuilder {
  private readonly indexByText = new Map<string, number>();
  private readonly bytes = new JaggedArrayBuilder<Uint8Array>(Uint8Array);

  internString(text: string): number {
    let index = this.indexByText.get(text);
    if (index === undefined) {
      index = this.indexByText.size;
      this.indexByText.set(text, index);
      Buffer.from(text).forEach(byte => this.bytes.values.push(byte));
      this.bytes.endRow();
    }
    return index;
  }

  build(): OsmData['strings'] {
    return this.bytes.build();
  }
}

class ElementTableBuilder {
  private readonly ids = new NumberList<Float64Array>(Float64Array);
  private readonly tags = new JaggedArrayBuilder<Uint32Array>(Uint32Array);

  addElement({id, tags}: OsmElement, strings: StringTableBuilder): void {
    this.ids.push(id);
    for (const key in tags) {
      const value = tags[key];
      if (value) {
        this.tags.values.push(strings.internString(key));
        this.tags.values.push(strings.internString(value));
      }
    }
    this.tags.endRow();
  }

  build(): ElementTable {
    return {...sortIds(this.ids.moveToSharedArray()), tags: this.tags.build()};
  }
}

function selectValues(values: Int32Array, indexes: Uint32Array): Int32Array {
  const selectedValues = createSharedArray<Int32Array>(Int32Array, indexes.length);
  for (let index = 0; index < indexes.length; index++) {
    selectedValues[index] = values[indexes[index]];
  }
  return selectedValues;
}

function sortNodes(nodes: OsmData['nodes']): OsmData['nodes'] {
  if (isStrictlyAscending(nodes.ids)) {
    return nodes;
  }
  const {ids, rowIndexes} = sortIds(nodes.ids);
  return {
    ids,
    latsE7: selectValues(nodes.latsE7, rowIndexes),
    lonsE7: selectValues(nodes.lonsE7, rowIndexes),
  };
}

/** A way with missing nodes keeps its longest complete run, so that no segment is invented. */
function resolveWayNodes(
  {offsets, values: refs}: JaggedArray<Float64Array>,
  nodeIds: Float64Array,
): JaggedArray<Uint32Array> {
  const resolvedWays = new JaggedArrayBuilder<Uint32Array>(Uint32Array);
  let nodeIndex = -1;
  for (let rowIndex = 0; rowIndex < offsets.length - 1; rowIndex++) {
    let run: number[] = [];
    let longestRun = run;
    for (let offset = offsets[rowIndex]; offset < offsets[rowIndex + 1]; offset++) {
      nodeIndex = findIdIndex(nodeIds, refs[offset], nodeIndex + 1);
      if (nodeIndex === -1) {
        run = [];
      } else {
        run.push(nodeIndex);
        longestRun = run.length > longestRun.length ? run : longestRun;
      }
    }
    longestRun.forEach(index => resolvedWays.values.push(index));
    resolvedWays.endRow();
  }
  return resolvedWays.build();
}

/** Collects elements in any order. Of several with the same type and ID, the first is kept. */
export class OsmDataBuilder {
  private readonly strings = new StringTableBuilder();
  private readonly nodeIds = new NumberList<Float64Array>(Float64Array);
  private readonly latsE7 = new NumberList<Int32Array>(Int32Array);
  private readonly lonsE7 = new NumberList<Int32Array>(Int32Array);
  private readonly taggedNodes = new ElementTableBuilder();
  private readonly ways = new ElementTableBuilder();
  private readonly wayRefs = new JaggedArrayBuilder<Float64Array>(Float64Array);
  private readonly relations = new ElementTableBuilder();
  private readonly members = new JaggedArrayBuilder<Float64Array>(Float64Array);

  addElement(element: OsmElement): void {
    if (element.type === 'node') {
      this.nodeIds.push(element.id);
      this.latsE7.push(Math.round(element.lat * E7_PER_DEGREE));
      this.lonsE7.push(Math.round(element.lon * E7_PER_DEGREE));
      if (element.tags) {
        this.taggedNodes.addElement(element, this.strings);
      }
    } else if (element.type === 'way') {
      this.ways.addElement(element, this.strings);
      element.refs.forEach(ref => this.wayRefs.values.push(ref));
      this.wayRefs.endRow();
    } else {
      this.relations.addElement(element, this.strings);
      for (const {type, role, ref} of element.members) {
        this.members.values.push(this.strings.internString(type));
        this.members.values.push(this.strings.internString(role));
        this.members.values.push(ref);
      }
      this.members.endRow();
    }
  }

  build(): OsmData {
    const nodes = sortNodes({
      ids: this.nodeIds.moveToSharedArray(),
      latsE7: this.latsE7.moveToSharedArray(),
      lonsE7: this.lonsE7.moveToSharedArray(),
    });
    return {
      strings: this.strings.build(),
      nodes,
      taggedNodes: this.taggedNodes.build(),
      ways: {...this.ways.build(), nodeIndexes: resolveWayNodes(this.wayRefs.build(), nodes.ids)},
      relations: {...this.relations.build(), members: this.members.build()},
    };
  }
}

export function createOsmData(elements: Iterable<OsmElement>): OsmData {
  const builder = new OsmDataBuilder();
  for (const element of elements) {
    builder.addElement(element);
  }
  return builder.build();
}

import type {Bounds} from '@types';

import {DETAILED_REGION} from '../coverage';
import {InputError} from '../inputError';
import {defineTask, type ReportProgress} from '../tasks/task';
import {hasOpenChain} from './multipolygon';
import {E7_PER_DEGREE, OsmDataBuilder} from './osmData';
import {OsmReader} from './OsmReader';
import {type PbfFile, readPbfBlocks} from './pbfFile';
import type {OsmData, OsmElement, OsmRelation} from './types';

/** Leaves out the nodes beyond the detailed region, such as the boundary that reaches the pole. */
function getDataBounds({latsE7, lonsE7}: OsmData['nodes']): Bounds {
  const [west, south, east, north] = DETAILED_REGION;
  const bounds = {south: north, west: east, north: south, east: west};
  for (let index = 0; index < latsE7.length; index++) {
    const lat = latsE7[index] / E7_PER_DEGREE;
    const lon = lonsE7[index] / E7_PER_DEGREE;
    if (lat >= south && lat <= north && lon >= west && lon <= east) {
      bounds.south = Math.min(bounds.south, lat);
      bounds.west = Math.min(bounds.west, lon);
      bounds.north = Math.max(bounds.north, lat);
      bounds.east = Math.max(bounds.east, lon);
    }
  }
  if (bounds.south > bounds.north) {
    throw new InputError(`None of the ${latsE7.length} nodes of the OSM data is in Argentina`);
  }
  return bounds;
}

/**
 * Merges the nodes of `extraElements` into the blocks' order of ID, which saves sorting a copy of
 * every node of the country. A node that the blocks have at that point is left out.
 */
export function mergeOsmData(blocks: Iterable<OsmElement[]>, extraElements: OsmElement[]): OsmData {
  const builder = new OsmDataBuilder();
  const extraNodes = extraElements
    .filter(({type}) => type === 'node')
    .sort((first, second) => first.id - second.id);
  let index = 0;
  for (const block of blocks) {
    for (const element of block) {
      while (
        index < extraNodes.length &&
        element.type === 'node' &&
        extraNodes[index].id <= element.id
      ) {
        const extraNode = extraNodes[index++];
        if (extraNode.id < element.id) {
          builder.addElement(extraNode);
        }
      }
      builder.addElement(element);
    }
  }
  const otherElements = extraElements.filter(({type}) => type !== 'node');
  [...extraNodes.slice(index), ...otherElements].forEach(element => builder.addElement(element));
  return builder.build();
}

/** A province with a gap in its main ring still has an area: its islands. */
function isBoundaryBroken(reader: OsmReader, relation: OsmRelation): boolean {
  const outerWays = reader.getMemberWays(relation.members.filter(({role}) => role === 'outer'));
  return hasOpenChain(outerWays) || !reader.getArea(relation);
}

/** The neighbours' provinces are always cut off, so only Argentina's are checked. */
export function listBoundaryWarnings(reader: OsmReader): string[] {
  return [...reader.iterateRelations(['ISO3166-2'])]
    .filter(({tags}) => tags['ISO3166-2']?.startsWith('AR-'))
    .filter(relation => isBoundaryBroken(reader, relation))
    .map(({id, tags}) => `the boundary of ${tags.name} (relation ${id}) does not close`);
}

function loadOsmData(
  {files, elements}: {files: PbfFile[]; elements: OsmElement[]},
  reportProgress: ReportProgress,
): {osm: OsmData; bounds: Bounds; warnings: string[]} {
  function* readBlocks() {
    for (const file of files) {
      yield* readPbfBlocks(file, reportProgress);
    }
  }
  const osm = mergeOsmData(readBlocks(), elements);
  return {
    osm,
    bounds: getDataBounds(osm.nodes),
    warnings: listBoundaryWarnings(new OsmReader(osm)),
  };
}

export const loadOsmDataTask = defineTask(__filename, loadOsmData);

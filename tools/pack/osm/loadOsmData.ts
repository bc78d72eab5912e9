import type {Bounds} from '@types';

import {InputError} from '../inputError';
import {defineTask, type ReportProgress} from '../tasks/task';
import {DETAILED_REGION} from '../tiles/zoomBands';
import {E7_PER_DEGREE, OsmDataBuilder} from './osmData';
import {type PbfFile, readPbfBlocks} from './pbfFile';
import type {OsmData, OsmElement} from './types';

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

function loadOsmData(
  {files, elements}: {files: PbfFile[]; elements: OsmElement[]},
  reportProgress: ReportProgress,
): {osm: OsmData; bounds: Bounds} {
  const builder = new OsmDataBuilder();
  for (const file of files) {
    for (const block of readPbfBlocks(file, reportProgress)) {
      block.forEach(element => builder.addElement(element));
    }
  }
  elements.forEach(element => builder.addElement(element));
  reportProgress('indexing');
  const osm = builder.build();
  return {osm, bounds: getDataBounds(osm.nodes)};
}

export const loadOsmDataTask = defineTask(__filename, loadOsmData);

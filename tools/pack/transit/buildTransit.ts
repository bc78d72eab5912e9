import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {z} from 'zod';

import {getTransitFilePath, type PackManifest} from '@infra/packManifest';
import {transitNetworkSchema} from '@infra/transit/networkSchema';
import {TransitIndex} from '@infra/transit/TransitIndex';
import {getShortLineName} from '@utils/transitNames';

import {OsmReader} from '../osm/OsmReader';
import type {StageContext} from '../stage';
import {defineTask} from '../tasks/task';
import {deriveCities, type DerivedCity} from './deriveCities';
import {createSchematics} from './schematic/createSchematics';
import type {TransitMapData, TransitMapLine, TransitMapStation} from './transitMapData';

interface TransitStageResult {
  transitCities: PackManifest['transitCities'];
  mapData: TransitMapData;
}

function getMapLines({osmLines}: DerivedCity): TransitMapLine[] {
  return osmLines.map(({ref, name, color, mode, osmRoutes}) => ({
    ref,
    name: getShortLineName(name),
    color,
    mode,
    wayIds: osmRoutes.flatMap(route => route.trackWayIds),
  }));
}

function getMapStations({topology}: DerivedCity): TransitMapStation[] {
  const index = new TransitIndex(topology);
  return topology.stations.map(({id, name, lat, lon}) => {
    const lines = index.getStationLines(id);
    const [{mode, color}] = lines;
    return {name, mode, color, lineRefs: lines.map(line => line.ref), lat, lon};
  });
}

/** Returns false for an invalid network, so that bad tagging in one city does not stop a build. */
function writeCityFile(outputDirectory: string, {id, name, topology}: DerivedCity): boolean {
  const network = {id, name, ...topology, schematics: createSchematics(id, topology)};
  const {data, error} = transitNetworkSchema.safeParse(network);
  if (error) {
    console.warn(`Skipped the transit network of city "${id}": ${z.prettifyError(error)}`);
    return false;
  }
  const filePath = path.join(outputDirectory, getTransitFilePath(id));
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, JSON.stringify(data));
  return true;
}

function writeTransitFiles({
  osm,
  outputDirectory,
}: Pick<StageContext, 'osm' | 'outputDirectory'>): TransitStageResult {
  const cities = deriveCities(new OsmReader(osm));
  const writtenCities = cities.filter(city => writeCityFile(outputDirectory, city));
  return {
    transitCities: writtenCities.map(({id, name}) => ({id, name})),
    mapData: {lines: cities.flatMap(getMapLines), stations: cities.flatMap(getMapStations)},
  };
}

export const writeTransitFilesTask = defineTask(__filename, writeTransitFiles);

export function buildTransit({
  osm,
  outputDirectory,
  runTask,
}: StageContext): Promise<TransitStageResult> {
  return runTask(writeTransitFilesTask, {osm, outputDirectory});
}

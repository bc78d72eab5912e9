import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {getTransitFilePath, type PackManifest} from '@infra/packManifest';
import {transitNetworkSchema} from '@infra/transit/networkSchema';
import {TransitIndex} from '@infra/transit/TransitIndex';
import {getShortLineName} from '@utils/transitNames';

import {OsmReader} from '../osm/OsmReader';
import type {StageContext} from '../stage';
import {defineTask} from '../tasks/task';
import type {TransitMapData, TransitMapLine, TransitMapStation} from '../tiles/transitMapData';
import {deriveCities, type DerivedCity} from './deriveCities';
import {createSchematics} from './schematic/createSchematics';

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

function writeCityFile(outputDirectory: string, {id, name, topology}: DerivedCity): void {
  const network = {id, name, ...topology, schematics: createSchematics(id, topology)};
  const filePath = path.join(outputDirectory, getTransitFilePath(id));
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, JSON.stringify(transitNetworkSchema.parse(network)));
}

function writeTransitFiles({
  osm,
  outputDirectory,
}: Pick<StageContext, 'osm' | 'outputDirectory'>): TransitStageResult {
  const cities = deriveCities(new OsmReader(osm));
  cities.forEach(city => writeCityFile(outputDirectory, city));
  return {
    transitCities: cities.map(({id, name}) => ({id, name})),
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

import simplify from 'simplify-js';

import {projectOntoLines} from '@infra/search/projectOntoLines';
import {NATIONAL_ROUTE_PREFIX} from '@infra/search/searchFormat';
import {getTextKey} from '@infra/search/tokenizer';
import type {AddressCategory, LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';
import {getBounds, getDistanceM, METERS_PER_DEGREE} from '@utils/geo';

import {getDisplayName} from '../classification/places';
import {classifyRoad, getRouteRefs, type RoadClass} from '../classification/roads';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmTags} from '../osm/types';
import {readAltNames, selectAltNames} from './altNames';
import {measureLine} from './features';
import {getStreetImportance} from './importance';
import type {RegionLocator} from './RegionLocator';
import type {Region, Street} from './types';

const SIMPLIFICATION_TOLERANCE_DEG = 8 / METERS_PER_DEGREE;

/** A circle says little about where a longer road runs. */
const MAX_RADIUS_M = 50_000;

interface WayGroup {
  name: string;
  altNames: Set<string>;
  /** Node indexes. Consecutive ways are joined where they meet, so that they simplify together. */
  chains: number[][];
  regions: Set<Region>;
  lengthsByClassM: Map<RoadClass, number>;
}

const keysByName = new Map<string, string>();

/** Millions of ways and addresses share far fewer names. */
function getNameKey(name: string): string {
  return getOrCreate(keysByName, name, () => getTextKey(name));
}

/** A way belongs to the street of its name, and to each national or provincial route that uses it. */
function readStreetNames(tags: OsmTags): {name: string; altNames: string[]}[] {
  const routes = getRouteRefs(tags).flatMap(ref => {
    const [, network, number] = /^R([NP]) (.+)$/.exec(ref) ?? [];
    const name = `${network === 'N' ? NATIONAL_ROUTE_PREFIX : 'Ruta Provincial'} ${number}`;
    return network ? {name, altNames: [ref, `Ruta ${number}`]} : [];
  });
  const name = getDisplayName(tags);
  if (!name) {
    return routes;
  }
  const key = getNameKey(name);
  const sameRoute = routes.find(route =>
    [route.name, ...route.altNames].map(getNameKey).includes(key),
  );
  sameRoute?.altNames.push(...readAltNames(tags));
  return sameRoute || !key ? routes : [...routes, {name, altNames: readAltNames(tags)}];
}

export function getStreetKey(name: string, {locality}: Region): string {
  return `${locality?.id}/${getNameKey(name)}`;
}

/** Returns the `region_id` of a point on `street`: null, which takes no space, if it is the same. */
export function getOwnRegionId(region: Region, street: Street): number | null {
  return region === street.region ? null : region.id;
}

function appendWay(chains: number[][], nodeIndexes: Uint32Array): void {
  const chain = chains.findLast(candidate => candidate.at(-1) === nodeIndexes[0]);
  if (chain) {
    nodeIndexes.subarray(1).forEach(nodeIndex => chain.push(nodeIndex));
  } else {
    chains.push(Array.from(nodeIndexes));
  }
}

function groupWays(reader: OsmReader, locator: RegionLocator): Map<string, WayGroup> {
  const groups = new Map<string, WayGroup>();
  for (const {tags, nodeIndexes} of reader.iterateWays(['highway'])) {
    const road = classifyRoad(tags);
    const names = road ? readStreetNames(tags) : [];
    if (!road || names.length === 0) {
      continue;
    }
    const {midpoint, lengthM} = measureLine(reader.getPositions(nodeIndexes));
    const region = locator.locatePosition(midpoint);
    for (const {name, altNames} of names) {
      const group = getOrCreate(groups, getStreetKey(name, region), () => ({
        name,
        altNames: new Set<string>(),
        chains: [],
        regions: new Set<Region>(),
        lengthsByClassM: new Map(),
      }));
      altNames.forEach(altName => group.altNames.add(altName));
      appendWay(group.chains, nodeIndexes);
      group.regions.add(region);
      group.lengthsByClassM.set(
        road.roadClass,
        (group.lengthsByClassM.get(road.roadClass) ?? 0) + lengthM,
      );
    }
  }
  return groups;
}

export function classifyStreetName(name: string): AddressCategory {
  if (/^(Ruta|Autopista|Autov[ií]a|Camino|Acceso)\b/.test(name)) {
    return 'road';
  }
  return /\b(Avenida|Av|Bulevar|Boulevard)\b/.test(name) ? 'avenue' : 'street';
}

export function simplifyLine(line: readonly LatLon[]): LatLon[] {
  const points = line.map(({lat, lon}) => ({x: lon, y: lat}));
  return simplify(points, SIMPLIFICATION_TOLERANCE_DEG, true).map(({x, y}) => ({lat: y, lon: x}));
}

function createStreet(group: WayGroup, reader: OsmReader, locator: RegionLocator): Street {
  const {name, regions, chains, lengthsByClassM} = group;
  const lines = chains.map(chain => simplifyLine(reader.getPositions(chain)));
  const {south, west, north, east} = getBounds(lines.flat());
  const center = {lat: (south + north) / 2, lon: (west + east) / 2};
  const [mainClass] = findMinimum(lengthsByClassM, ([, lengthM]) => -lengthM) ?? [
    'residential' as const,
  ];
  const radiusM = Math.min(MAX_RADIUS_M, getDistanceM(center, {lat: north, lon: east}));
  return {
    id: 0,
    name,
    altNames: selectAltNames(name, group.altNames),
    category: classifyStreetName(name),
    importance: getStreetImportance(name, mainClass, 2 * radiusM),
    position: projectOntoLines(center, lines).position,
    radiusM,
    region: locator.getCommonRegion([...regions]),
    nodeIndexes: new Uint32Array(chains.flat()),
    lines,
    regions,
    addressRanges: [],
  };
}

export function collectStreets(reader: OsmReader, locator: RegionLocator): Street[] {
  const groups = groupWays(reader, locator);
  return Array.from(groups, ([key, group]) => {
    // Releasing each group at once lowers the peak memory.
    groups.delete(key);
    return createStreet(group, reader, locator);
  });
}

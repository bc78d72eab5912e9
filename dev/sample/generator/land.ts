import type {LatLon} from '@types';
import {toLonLat} from '@utils/geo';

import {readNaturalEarthLand} from '../../../tools/pack/land/naturalEarth';
import {isInsideRing} from '../../../tools/pack/osm/polygons';
import type {Polygon, Ring} from '../../../tools/pack/osm/types';
import {findNearest, toRing} from './geometry';
import {parseOutline, parsePath} from './path';
import {readTable} from './table';

const MAINLAND_POSITION = {lat: -35, lon: -64};

/** Returns Natural Earth's land, with its coast corrected where the sample has streets. */
export function generateLand(): Polygon[] {
  const riverbank = readTable<'path'>('riverbank').flatMap(row => parsePath(row.path));
  const patches = readTable<'outline'>('landPatches').map(row => [
    toRing(parseOutline(row.outline)),
  ]);
  const land = readNaturalEarthLand('10m').map(polygon =>
    polygon.map(ring =>
      isInsideRing(ring, MAINLAND_POSITION) ? replaceSection(ring, riverbank) : ring,
    ),
  );
  return [...land, ...patches];
}

/** Replaces the part of `ring` between the vertices nearest to the two ends of `section`. */
function replaceSection(ring: Ring, section: LatLon[]): Ring {
  const vertices = ring.map(([lon, lat], index) => ({lat, lon, index}));
  const startIndex = findNearest(vertices, section[0]).index;
  const endIndex = findNearest(vertices, section[section.length - 1]).index;
  return startIndex > endIndex
    ? replaceSection(ring, section.toReversed())
    : [...ring.slice(0, startIndex), ...section.map(toLonLat), ...ring.slice(endIndex + 1)];
}

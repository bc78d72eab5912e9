import {writeFile} from 'node:fs/promises';

import {type BoundingBox, clipPolygon, getBoundingBox, intersectsBox, padBox} from '../boundingBox';
import {DETAILED_REGION} from '../coverage';
import type {Polygon} from '../osm/types';
import {defineTask} from '../tasks/task';
import {readNaturalEarthLand} from './naturalEarth';
import {readLandFile} from './readLandFile';

/** Adjacent pieces overlap, so that simplification opens no line of sea between them. */
const SEAM_OVERLAP_DEG = 0.05;

/** Surrounds `land`, which ends at its own bounds or those of the detailed region, with the world. */
export function surroundWithWorldLand(land: readonly Polygon[]): Polygon[] {
  const detailedLand = land.flatMap(polygon => clipPolygon(polygon, DETAILED_REGION));
  const detailedBox = getBoundingBox(detailedLand.flatMap(([outerRing]) => outerRing));
  const [west, south, east, north] = detailedBox;
  const surroundingBoxes: BoundingBox[] = [
    [-180, north, 180, 90],
    [-180, -90, 180, south],
    [-180, south, west, north],
    [east, south, 180, north],
  ];
  const worldLand = readNaturalEarthLand('50m').flatMap(polygon =>
    intersectsBox(getBoundingBox(polygon[0]), detailedBox)
      ? surroundingBoxes.flatMap(box => clipPolygon(polygon, padBox(box, SEAM_OVERLAP_DEG)))
      : [polygon],
  );
  return [...worldLand, ...detailedLand];
}

async function prepareLand(input: {land?: string | Polygon[]; filePath: string}): Promise<void> {
  const {land = readNaturalEarthLand('10m'), filePath} = input;
  const polygons = typeof land === 'string' ? await readLandFile(land, DETAILED_REGION) : land;
  await writeFile(filePath, JSON.stringify(surroundWithWorldLand(polygons)));
}

export const prepareLandTask = defineTask(__filename, prepareLand);

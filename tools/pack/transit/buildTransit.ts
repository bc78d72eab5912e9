// PLACEHOLDER
import type {PackManifest} from '@infra/packManifest';

import type {StageContext} from '../stage';
import type {TransitMapData} from '../tiles/transitMapData';

export interface TransitStageResult {
  transitCities: PackManifest['transitCities'];
  mapData: TransitMapData;
}

export async function buildTransit(_context: StageContext): Promise<TransitStageResult> {
  return {transitCities: [], mapData: {lines: [], stations: []}};
}

import {subDays} from 'date-fns/subDays';

import {createRecording} from '@domain/Track/recording';
import {createRecordingService} from '@domain/Track/recordingService';
import type {StorageService} from '@services';
import type {Fix} from '@types';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

import {replayRecording} from '../../../tools/common/replayRecording';
import {saveSimulatedTrack} from '../../../tools/common/saveSimulatedTrack';
import {simulateActivity} from '../../../tools/common/simulateActivity';

// Model-written courses, as "lat,lon" pairs.
const RESERVE_LOOP =
  '-34.6165,-58.3560 -34.6070,-58.3590 -34.5995,-58.3620 -34.5975,-58.3600 -34.5970,-58.3565 -34.5995,-58.3520 -34.6040,-58.3475 -34.6090,-58.3465 -34.6130,-58.3500 -34.6168,-58.3525 -34.6165,-58.3558';
const PALERMO_RIDE =
  '-34.5887,-58.4298 -34.5810,-58.4210 -34.5752,-58.4146 -34.5620,-58.4300 -34.5580,-58.4200 -34.5720,-58.4030 -34.5830,-58.3910 -34.5920,-58.3750 -34.5990,-58.3820';
const SAN_TELMO_WALK =
  '-34.6083,-58.3722 -34.6205,-58.3718 -34.6207,-58.3680 -34.6270,-58.3690 -34.6300,-58.3640 -34.6390,-58.3620';
const RECOLETA_WALK =
  '-34.5950,-58.3760 -34.5880,-58.3830 -34.5850,-58.3910 -34.5900,-58.3960 -34.5985,-58.3930 -34.5990,-58.3820 -34.5955,-58.3800';
const RUN_SPEED_MPS = 3;
const INTERRUPTED_DURATION_S = 1280;

const TRACKS = [
  {name: 'Costanera Sur', activity: 'run', path: RESERVE_LOOP, speedMps: RUN_SPEED_MPS, ageDays: 0},
  {name: 'Palermo y Recoleta', activity: 'cycle', path: PALERMO_RIDE, speedMps: 5, ageDays: 2},
  {name: 'Hasta Caminito', activity: 'walk', path: SAN_TELMO_WALK, speedMps: 1.3, ageDays: 4},
  {
    name: 'Plaza San Martín, cementerio de la Recoleta y El Ateneo',
    activity: 'walk',
    path: RECOLETA_WALK,
    speedMps: 1.3,
    ageDays: 7,
  },
] as const;

/** Follows `path` to its end, at a speed that varies around `speedMps`. */
function simulatePath(path: string, speedMps: number, startMs: number): Fix[] {
  const polyline = path
    .split(' ')
    .map(pair => pair.split(',').map(Number))
    .map(([lat, lon]) => ({lat, lon}));
  const distancesM = getCumulativeDistancesM(polyline);
  const varyOffsetM = (offsetM: number) =>
    offsetM + 30 * Math.sin(offsetM / 700) + 5 * Math.sin(offsetM / 110);
  return simulateActivity({
    speedMps,
    startMs,
    durationS: distancesM[distancesM.length - 1] / speedMps,
    course: offsetM => locateAlongPolyline(polyline, distancesM, varyOffsetM(offsetM)).position,
  });
}

export function seedTracks({history}: StorageService): void {
  for (const {name, activity, path, speedMps, ageDays} of TRACKS) {
    const startMs = subDays(Date.now(), ageDays).getTime();
    saveSimulatedTrack(history, {name, activity, fixes: simulatePath(path, speedMps, startMs)});
  }
}

/** A run around the reserve: the fixes until now, and those of the next seconds. */
export function simulateCurrentRun(): {pastFixes: Fix[]; nextFixes: Fix[]} {
  const fixes = simulatePath(
    RESERVE_LOOP,
    RUN_SPEED_MPS,
    Date.now() - INTERRUPTED_DURATION_S * 1000,
  );
  return {
    pastFixes: fixes.slice(0, INTERRUPTED_DURATION_S),
    nextFixes: fixes.slice(INTERRUPTED_DURATION_S, INTERRUPTED_DURATION_S + 10),
  };
}

export function seedInterruptedRun({history}: StorageService): void {
  const {pastFixes} = simulateCurrentRun();
  const {header} = createRecording('interrupted', 'run', pastFixes[0].timestampMs);
  createRecordingService(history).saveRecording({...replayRecording(pastFixes), header}, null);
}

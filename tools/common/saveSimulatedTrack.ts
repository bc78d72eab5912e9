import {v4 as createUuid} from 'uuid';

import {createRecordingService} from '@domain/Track/recordingService';
import type {KeyValueStorage} from '@services';
import type {Activity, Fix, Track} from '@types';

import {replayRecording} from './replayRecording';
import {simulateActivity} from './simulateActivity';

interface SimulatedTrack {
  name: string;
  activity?: Activity;
  /** By default 2,400 m in 800 s. */
  fixes?: Fix[];
}

/** Records and stores a finished track, as the app does. */
export function saveSimulatedTrack(
  storage: KeyValueStorage,
  {name, activity, fixes = simulateActivity({speedMps: 3, durationS: 800})}: SimulatedTrack,
): Track {
  const service = createRecordingService(storage);
  const recording = replayRecording(fixes, activity, createUuid());
  service.saveRecording(recording, null);
  return service.finishRecording(recording, name);
}

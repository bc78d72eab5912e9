import {
  appendTrackFix,
  createRecording,
  pauseRecording,
  type Recording,
} from '@domain/Track/recording';
import type {Activity, Fix} from '@types';

/** Records `fixes` as the app does between Start and Stop. */
export function replayRecording(
  fixes: Fix[],
  activity: Activity = 'run',
  id = 'replay',
): Recording {
  const recording = fixes.reduce(
    (current, fix) => appendTrackFix(current, fix).recording,
    createRecording(id, activity, fixes[0]?.timestampMs ?? 0),
  );
  return pauseRecording(recording, fixes.at(-1)?.timestampMs ?? 0);
}

import {
  appendTrackFix,
  createRecording,
  pauseRecording,
  type Recording,
} from '@domain/Track/recording';
import type {Activity, Fix} from '@types';

export function appendFixes(recording: Recording, fixes: Fix[]): Recording {
  return fixes.reduce((current, fix) => appendTrackFix(current, fix).recording, recording);
}

/** Records `fixes` as the app does between Start and Stop. */
export function replayRecording(
  fixes: Fix[],
  activity: Activity = 'run',
  id = 'replay',
): Recording {
  const recording = appendFixes(createRecording(id, activity, fixes[0]?.timestampMs ?? 0), fixes);
  return pauseRecording(recording, fixes.at(-1)?.timestampMs ?? 0);
}

import fc from 'fast-check';

import {
  createRecording,
  getElapsedMs,
  getRecordingChunks,
  pauseRecording,
  resumeRecording,
} from '@domain/Track/recording';
import {createRecordingService} from '@domain/Track/recordingService';
import {createTrackService} from '@domain/Track/trackService';
import {addPointToTotals, EMPTY_TOTALS} from '@domain/Track/trackTotals';
import type {KeyValueStorage} from '@services';

import {createMemoryStorage} from '../../../tools/common/memoryStorage';
import {appendFixes} from '../../../tools/common/replayRecording';
import {saveSimulatedTrack} from '../../../tools/common/saveSimulatedTrack';
import {simulateActivity, SIMULATION_START_MS} from '../../../tools/common/simulateActivity';
import formatOneEntries from '../../fixtures/storage-format-1/tracks.json';

/** One point per fix, which fills two chunks and part of a third. */
const DRIVE = simulateActivity({speedMps: 20, durationS: 599});

/** What a new process finds: the points of all tracks and of the unfinished recording. */
function readPointsAfterRestart(storage: KeyValueStorage) {
  const service = createTrackService(storage);
  service.deleteOrphanedPoints();
  const recording = createRecordingService(storage).loadRecording();
  return [
    ...service.listTracks().flatMap(track => [...service.readPoints(track)]),
    ...(recording ? getRecordingChunks(recording).flat() : []),
  ];
}

function saveUnfinishedDrive() {
  const storage = createMemoryStorage();
  const service = createRecordingService(storage);
  service.saveRecording(
    appendFixes(createRecording('drive', 'other', SIMULATION_START_MS), DRIVE),
    null,
  );
  return {storage, service};
}

describe('an interrupted recording', () => {
  /** Records a track with one pause, and copies the storage after every write and removal. */
  function recordWithSnapshots(noiseSeed: number, durationS: number, pauseIndex: number) {
    const entries: Record<string, string> = {};
    const snapshots: {entries: typeof entries; savedPointCount: number}[] = [];
    let recording = createRecording('id', 'cycle', 0);
    const takeSnapshot = () =>
      snapshots.push({entries: {...entries}, savedPointCount: recording.totals.pointCount});
    const service = createRecordingService({
      getString: key => entries[key],
      getAllKeys: () => Object.keys(entries),
      setString(key, value) {
        entries[key] = value;
        takeSnapshot();
      },
      removeKey(key) {
        delete entries[key];
        takeSnapshot();
      },
    });
    const saveNext = (next: typeof recording) => {
      service.saveRecording(next, recording);
      recording = next;
    };

    service.saveRecording(recording, null);
    simulateActivity({speedMps: 25, durationS, noiseSeed}).forEach((fix, index) => {
      if (index === pauseIndex) {
        saveNext(pauseRecording(recording, fix.timestampMs));
        saveNext(resumeRecording(recording, fix.timestampMs));
      }
      saveNext(appendFixes(recording, [fix]));
    });
    saveNext(pauseRecording(recording, 0));
    service.finishRecording(recording, 'Ride');
    return {snapshots, points: getRecordingChunks(recording).flat()};
  }

  it('has every earlier point, once, after a kill that follows any write', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.integer({min: 240, max: 280}),
        fc.nat(280),
        (seed, durationS, pauseIndex) => {
          const {snapshots, points} = recordWithSnapshots(seed, durationS, pauseIndex);

          for (const {entries, savedPointCount} of snapshots) {
            const restored = readPointsAfterRestart(createMemoryStorage(entries));
            const expected = points.slice(0, Math.max(savedPointCount, restored.length));
            expect(JSON.stringify(restored)).toBe(JSON.stringify(expected));
          }
        },
      ),
      {seed: 7, numRuns: 5},
    );
  });

  it('is paused at the time of its last point', () => {
    const {header} = saveUnfinishedDrive().service.loadRecording()!;

    expect(getElapsedMs(header, Date.now())).toBe(599_000);
  });

  it('continues after its stored points when resumed', () => {
    const {storage, service} = saveUnfinishedDrive();
    const restored = service.loadRecording()!;

    service.saveRecording(appendFixes(resumeRecording(restored, 0), DRIVE), restored);

    expect(readPointsAfterRestart(storage)).toHaveLength(1200);
  });

  it('keeps the chunks on both sides of an unreadable one', () => {
    const {storage} = saveUnfinishedDrive();

    storage.setString('trackChunk/drive/1', '{"version":1,"da');

    expect(readPointsAfterRestart(storage)).toHaveLength(350);
  });
});

describe('stored tracks', () => {
  function saveDrive() {
    const storage = createMemoryStorage();
    const track = saveSimulatedTrack(storage, {name: 'Ruta 40', fixes: DRIVE});
    return {storage, track, service: createTrackService(storage)};
  }

  it('writes only the last chunk for a new point', () => {
    const storage = createMemoryStorage();
    const saved = appendFixes(createRecording('drive', 'other', 0), DRIVE.slice(0, -1));

    createRecordingService(storage).saveRecording(appendFixes(saved, DRIVE.slice(-1)), saved);

    expect(storage.getAllKeys()).toEqual(['trackChunk/drive/2']);
  });

  it('lists tracks without reading their points', () => {
    const {storage, track, service} = saveDrive();
    const getString = jest.spyOn(storage, 'getString');

    service.listTracks();

    expect(getString.mock.calls).toEqual([[`track/${track.id}`]]);
  });

  it('lists the newest track first', () => {
    const {storage, service} = saveDrive();
    const fixes = simulateActivity({
      speedMps: 3,
      durationS: 60,
      startMs: SIMULATION_START_MS + 1e7,
    });

    saveSimulatedTrack(storage, {name: 'Later', fixes});

    expect(service.listTracks().map(track => track.name)).toEqual(['Later', 'Ruta 40']);
  });

  it('erases the points of a deleted track at the next start', () => {
    const {storage, track, service} = saveDrive();

    service.deleteTrack(track);
    service.deleteOrphanedPoints();

    expect(storage.getAllKeys()).toEqual([]);
  });

  it('keeps the points of a track whose summary is unreadable', () => {
    const {storage, track, service} = saveDrive();

    storage.setString(`track/${track.id}`, '{"version":99}');
    service.deleteOrphanedPoints();

    expect([...service.readPoints(track)]).toHaveLength(600);
  });
});

describe('storage format 1', () => {
  const storage = createMemoryStorage(formatOneEntries);
  const service = createTrackService(storage);
  const findTrack = (name: string) => service.listTracks().find(track => track.name === name)!;

  it('opens the summary of a recorded track', () => {
    expect(findTrack('Ñandú & <río>')).toMatchObject({
      activity: 'cycle',
      startedAtMs: SIMULATION_START_MS,
      distanceM: expect.closeTo(5200, 0),
      movingTimeS: 260,
    });
  });

  it('opens all points and both segments of a recorded track', () => {
    const points = [...service.readPoints(findTrack('Ñandú & <río>'))];

    expect(points.reduce(addPointToTotals, EMPTY_TOTALS)).toMatchObject({
      pointCount: 262,
      distanceM: expect.closeTo(5200, 0),
      movingTimeS: 260,
      lastPoint: {lon: -58.3816, speedMps: 20, accuracyM: 5},
    });
  });

  it('opens an imported track without timestamps', () => {
    expect([...service.readPoints(findTrack('Senda'))]).toMatchObject([
      {lat: -41.3, lon: -71.5, timestampMs: null},
      {lat: -41.31, lon: -71.5, timestampMs: null},
    ]);
  });

  it('opens an interrupted recording', () => {
    expect(createRecordingService(storage).loadRecording()).toMatchObject({
      header: {activity: 'run', state: 'paused', previousElapsedMs: 50_000},
      totals: {pointCount: 6, distanceM: expect.closeTo(150, 0)},
    });
  });
});

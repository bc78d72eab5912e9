import {v4 as createUuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {isFeatureLocked} from '@domain/Entitlement/featureLocks';
import {
  appendTrackFix,
  createRecording,
  pauseRecording,
  type Recording,
  resumeRecording,
} from '@domain/Track/recording';
import {createRecordingService} from '@domain/Track/recordingService';
import {getDayPeriod} from '@domain/Track/trackCalendar';
import {createTrackService, TRACKS_QUERY_KEY} from '@domain/Track/trackService';
import {isStorageWriteError} from '@infra/recordCollection';
import type {Unsubscribe} from '@services';
import type {Activity, Fix, Track} from '@types';

import type {StoreDependencies} from './storeDependencies';

/** A new watch may first report a cached position, from wherever the phone was before. */
const MAX_FIRST_FIX_AGE_MS = 10_000;

interface RecordingState {
  recording: Recording | null;
  /** The recording is from an earlier process, and the user has not chosen what to do with it. */
  isResumeOffered: boolean;
  /** The last write failed. The unsaved points are in memory and go with the next write. */
  hasWriteError: boolean;
  isStartLocked(): boolean;
  /** Does nothing while Start is locked or precise location is unavailable. */
  startRecording(activity: Activity): void;
  pauseRecording(): void;
  resumeRecording(): void;
  /** Returns null when there were no points, or when saving failed and the recording stays. */
  stopRecording(): Track | null;
  dismissResumeOffer(): void;
}

const IDLE_STATE = {recording: null, isResumeOffered: false, hasWriteError: false};

export function createRecordingStore(dependencies: StoreDependencies): StoreApi<RecordingState> {
  const {services, i18n, queryClient, entitlementStore, locationStore, toastStore} = dependencies;
  const recordingService = createRecordingService(services.storage.history);
  const trackService = createTrackService(services.storage.history);
  let savedRecording: Recording | null = null;
  let releaseLocation: Unsubscribe | null = null;

  const store = createStore<RecordingState>((set, get) => ({
    ...IDLE_STATE,
    isStartLocked: () =>
      isFeatureLocked(
        {name: 'track_recording', savedTrackCount: trackService.listTracks().length},
        entitlementStore.getState().isAdvanced,
      ),
    startRecording(activity) {
      if (!get().recording && hasPreciseLocation() && !get().isStartLocked()) {
        updateRecording(createRecording(createUuid(), activity, Date.now()));
        watchFixes(activity);
      }
    },
    pauseRecording() {
      const {recording} = get();
      if (recording?.header.state === 'recording') {
        releaseLocation?.();
        updateRecording(pauseRecording(recording, Date.now()));
      }
    },
    resumeRecording() {
      const {recording} = get();
      if (recording?.header.state === 'paused' && hasPreciseLocation()) {
        updateRecording(resumeRecording(recording, Date.now()));
        watchFixes(recording.header.activity);
      }
    },
    stopRecording() {
      get().pauseRecording();
      const {recording} = get();
      const track = recording && attemptWrite(() => finishRecording(recording));
      if (get().hasWriteError) {
        dependencies.reportWriteError();
      }
      return track;
    },
    dismissResumeOffer: () => set({isResumeOffered: false}),
  }));

  function hasPreciseLocation(): boolean {
    return locationStore.getState().status === 'granted';
  }

  /** Returns null, and sets `hasWriteError`, when the storage rejects a write. */
  function attemptWrite<Result>(write: () => Result): Result | null {
    try {
      return write();
    } catch (error) {
      if (!isStorageWriteError(error)) {
        throw error;
      }
      store.setState({hasWriteError: true});
      return null;
    }
  }

  function saveRecording(recording: Recording): void {
    recordingService.saveRecording(recording, savedRecording);
    savedRecording = recording;
    store.setState({hasWriteError: false});
  }

  function updateRecording(recording: Recording): void {
    store.setState({recording});
    attemptWrite(() => saveRecording(recording));
  }

  function watchFixes(activity: Activity): void {
    let isFirstFix = true;

    function handleFix(fix: Fix): void {
      const {recording, hasWriteError} = store.getState();
      const isCached = isFirstFix && Date.now() - fix.timestampMs > MAX_FIRST_FIX_AGE_MS;
      isFirstFix = false;
      if (!recording || isCached) {
        return;
      }
      const next = appendTrackFix(recording, fix);
      if (next.addedPoints.length > 0 || hasWriteError) {
        updateRecording(next.recording);
      } else {
        store.setState({recording: next.recording});
      }
    }

    releaseLocation = locationStore.getState().acquireLocation({
      onFix: handleFix,
      backgroundNotification: {
        title: i18n.t(`tracker.notification.titles.${activity}`),
        description: i18n.t('tracker.notification.description'),
      },
    });
  }

  function getDefaultName({header, closedChunks, openChunk}: Recording): string {
    const [firstPoint] = closedChunks[0] ?? openChunk;
    const dayPeriod = getDayPeriod(firstPoint?.timestampMs ?? header.stateChangedAtMs);
    return i18n.t(`tracker.defaultNames.${header.activity}.${dayPeriod}`);
  }

  function finishRecording(recording: Recording): Track | null {
    let track: Track | null = null;
    if (recording.totals.pointCount === 0) {
      recordingService.deleteRecording(recording);
      toastStore.getState().showToast({message: i18n.t('tracker.nothingRecorded')});
    } else {
      saveRecording(recording);
      track = recordingService.finishRecording(recording, getDefaultName(recording));
      queryClient.invalidateQueries({queryKey: TRACKS_QUERY_KEY});
    }
    savedRecording = null;
    store.setState(IDLE_STATE);
    return track;
  }

  attemptWrite(trackService.deleteOrphanedPoints);
  savedRecording = attemptWrite(recordingService.loadRecording);
  store.setState({recording: savedRecording, isResumeOffered: savedRecording !== null});
  return store;
}

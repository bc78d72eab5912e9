import type {AppPage} from '../../browser/appPage';
import {chooseFile} from '../../browser/chooseFile';
import type {Scene} from '../scene';
import {createQueryStatusScenes} from './queryStatusScenes';
import {seedInterruptedRun, seedTracks, simulateCurrentRun} from './sampleTracks';

const TRIP_GPX = `<gpx>
  <wpt lat="-34.6083" lon="-58.3722"><name>Plaza de Mayo</name></wpt>
  <wpt lat="-34.6011" lon="-58.3832"><name>${'Teatro Colón, visita guiada. '.repeat(3)}</name></wpt>
  <wpt><name>Sin coordenadas</name></wpt>
  <rte><name>Casco histórico</name>
    <rtept lat="-34.6083" lon="-58.3722"/><rtept lat="-34.6092" lon="-58.3890"/>
    <rtept lat="-34.6042" lon="-58.3894"/><rtept lat="-34.6037" lon="-58.3816"/>
  </rte>
</gpx>`;

const trackSeedOptions = {seedStorage: seedTracks};
const withInterruptedRun = {
  seedStorage: seedInterruptedRun,
  conditions: {position: simulateCurrentRun().nextFixes[0], magneticHeadingDeg: 135},
};

const openTracker = (app: AppPage) => app.openTab(app.t('common.tabs.Tracker'));

async function resumeRun(app: AppPage): Promise<void> {
  await app.pressButton(app.t('tracker.resume'));
  await app.waitForText(app.t('tracker.pause'));
  await app.waitForMaps();
  await app.emitFixes(simulateCurrentRun().nextFixes);
}

async function openTracks(app: AppPage): Promise<void> {
  await openTracker(app);
  await app.pressButton(app.t('tracker.list.title'));
}

async function pressTrack(app: AppPage, name = /Costanera Sur/): Promise<void> {
  await openTracks(app);
  await app.pressButton(name);
}

async function openTrackDetail(app: AppPage, name?: RegExp): Promise<void> {
  await pressTrack(app, name);
  await app.waitForText(app.t('tracker.detail.splits'));
}

async function openImportExport(app: AppPage): Promise<void> {
  await app.openTab(app.t('common.tabs.Bookmarks'));
  await app.pressButton(app.t('settings.importExport'));
}

async function importTrip(app: AppPage): Promise<void> {
  await openImportExport(app);
  await chooseFile(app, 'buenos-aires.gpx', TRIP_GPX);
  await app.waitForText(app.t('tracker.importExport.summary.added'));
}

export const trackerScenes: Scene[] = [
  {name: 'tracker-ready', reachState: openTracker},
  {name: 'tracker-no-signal', setup: {conditions: {hasGpsSignal: false}}, reachState: openTracker},
  {
    name: 'tracker-location-denied',
    setup: {conditions: {permission: 'denied'}},
    reachState: openTracker,
  },
  {name: 'tracker-free-limit', setup: trackSeedOptions, reachState: openTracker},
  {
    name: 'tracker-battery-notice',
    async reachState(app) {
      await openTracker(app);
      await app.pressButton(app.t('tracker.start'));
    },
  },
  {
    name: 'tracker-battery-settings',
    async reachState(app) {
      await app.pressButton(app.t('settings.title'));
      await app.pressButton(new RegExp(app.t('settings.battery')));
    },
  },
  {
    name: 'tracker-interrupted',
    setup: withInterruptedRun,
    reachState: app => app.waitForText(app.t('tracker.interrupted.title')),
  },
  {name: 'tracker-recording', setup: withInterruptedRun, reachState: resumeRun},
  {
    name: 'tracker-paused',
    setup: withInterruptedRun,
    async reachState(app) {
      await resumeRun(app);
      await app.pressButton(app.t('tracker.pause'));
    },
  },
  {
    name: 'tracker-write-failed',
    setup: withInterruptedRun,
    async reachState(app) {
      await app.waitForText(app.t('tracker.interrupted.title'));
      await app.setConditions({isDiskFull: true});
      await resumeRun(app);
    },
  },
  {
    name: 'tracker-stop',
    setup: withInterruptedRun,
    async reachState(app) {
      await resumeRun(app);
      await app.pressButton(app.t('tracker.stop'));
    },
  },
  {name: 'tracks-empty', reachState: openTracks},
  {
    name: 'tracks-empty-recording',
    setup: withInterruptedRun,
    async reachState(app) {
      await resumeRun(app);
      await app.pressButton(app.t('tracker.list.title'));
    },
  },
  ...createQueryStatusScenes('tracks', {name: 'tracks', reachState: openTracks}),
  {name: 'tracks-list', setup: trackSeedOptions, reachState: openTracks},
  {
    name: 'tracks-undo',
    setup: trackSeedOptions,
    async reachState(app) {
      await openTrackDetail(app);
      await app.pressButton(app.t('tracker.detail.delete'));
    },
  },
  ...createQueryStatusScenes('trackAnalysis', {
    name: 'track-detail',
    setup: trackSeedOptions,
    reachState: pressTrack,
  }),
  {name: 'track-detail', setup: trackSeedOptions, reachState: openTrackDetail},
  {
    name: 'track-detail-map',
    setup: trackSeedOptions,
    async reachState(app) {
      await openTrackDetail(app);
      await app.pressButton(app.t('common.sheet.expand'));
      await app.pressButton(app.t('common.sheet.collapse'));
    },
  },
  {
    name: 'track-detail-ride-expanded',
    setup: trackSeedOptions,
    async reachState(app) {
      await openTrackDetail(app, /Palermo y Recoleta/);
      await app.pressButton(app.t('common.sheet.expand'));
    },
  },
  {
    name: 'track-detail-rename',
    setup: trackSeedOptions,
    async reachState(app) {
      await openTrackDetail(app);
      await app.pressButton(app.t('tracker.detail.rename'));
    },
  },
  {
    name: 'track-detail-no-times',
    async reachState(app) {
      await importTrip(app);
      await app.pressButton(new RegExp(app.t('tracker.importExport.summary.tracks')));
      await app.pressButton(/Casco histórico/);
    },
  },
  {name: 'import-export', setup: trackSeedOptions, reachState: openImportExport},
  {
    name: 'import-progress',
    async reachState(app) {
      await openImportExport(app);
      // A read that never ends, like that of a large file in cloud storage.
      await app.page.evaluate('File.prototype.arrayBuffer = () => new Promise(() => {}); null');
      await chooseFile(app, 'ruta-40.kmz', TRIP_GPX);
      await app.waitForText('ruta-40.kmz');
    },
  },
  {name: 'import-summary', reachState: importTrip},
  {
    name: 'import-duplicates',
    async reachState(app) {
      await importTrip(app);
      await chooseFile(app, 'buenos-aires.gpx', TRIP_GPX);
      await app.waitForText(app.t('tracker.importExport.summary.nothingAdded'));
    },
  },
  {
    name: 'import-malformed',
    async reachState(app) {
      await openImportExport(app);
      await chooseFile(app, 'buenos-aires.gpx', TRIP_GPX.slice(0, 100));
      await app.waitForText(app.t('tracker.importExport.failed'));
    },
  },
];

import type {AppPage} from '../../browser/appPage';
import type {Scene} from '../scene';

const openSettings = (app: AppPage) => app.pressButton(app.t('settings.title'));

async function openSettingsLink(app: AppPage, title: string): Promise<void> {
  await openSettings(app);
  await app.pressButton(new RegExp(`^${title}`));
}

const openUpgrade = (app: AppPage) => openSettingsLink(app, app.t('settings.upgrade'));
const openMapPack = (app: AppPage) => openSettingsLink(app, app.t('mapPack.title'));

async function checkForUpdate(app: AppPage): Promise<void> {
  await openMapPack(app);
  await app.pressButton(app.t('mapPack.checkForUpdate'));
  await app.waitForText(app.t('mapPack.updateAvailable'));
}

async function checkPublishedManifest(app: AppPage, manifest: object): Promise<void> {
  await app.page.route('**/published-pack/manifest.json', route => route.fulfill({json: manifest}));
  await app.pressButton(app.t('mapPack.checkForUpdate'));
}

async function startPausedDownload(app: AppPage): Promise<void> {
  await checkForUpdate(app);
  await app.setConditions({isPackTransferPaused: true});
  await app.pressButton(/MB$/);
}

async function purchaseUpgrade(app: AppPage): Promise<void> {
  await openUpgrade(app);
  await app.pressButton(app.t('upgrade.purchase'));
}

export const settingsScenes: Scene[] = [
  {name: 'settings-free', reachState: openSettings},
  {
    name: 'settings-no-offline-voice',
    setup: {isAdvanced: true, conditions: {hasOfflineVoice: false}},
    async reachState(app) {
      await openSettings(app);
      await app.page.getByText(app.t('settings.about.title')).scrollIntoViewIfNeeded();
    },
  },
  {name: 'settings-about', reachState: app => openSettingsLink(app, app.t('settings.about.title'))},
  {name: 'upgrade-offer', reachState: openUpgrade},
  {name: 'upgrade-purchased', reachState: purchaseUpgrade},
  {
    name: 'upgrade-unavailable',
    setup: {conditions: {billingOutcome: 'unavailable'}},
    reachState: purchaseUpgrade,
  },
  {
    name: 'upgrade-nothing-to-restore',
    setup: {conditions: {billingOutcome: 'cancelled'}},
    async reachState(app) {
      await openUpgrade(app);
      await app.pressButton(app.t('upgrade.restore'));
    },
  },
  {name: 'pack-ready', reachState: openMapPack},
  {name: 'pack-ready-offline', setup: {conditions: {isOnline: false}}, reachState: openMapPack},
  {
    name: 'pack-up-to-date',
    async reachState(app) {
      await openMapPack(app);
      const manifest = await app.page.evaluate(
        () => window.appContainer.mapPackStore.getState().pack!.manifest,
      );
      await checkPublishedManifest(app, manifest);
      await app.waitForText(app.t('mapPack.upToDate'));
    },
  },
  {
    name: 'pack-check-failed',
    async reachState(app) {
      await openMapPack(app);
      await checkPublishedManifest(app, {});
      await app.waitForText(app.t('mapPack.checkFailedTitle'));
    },
  },
  {
    name: 'pack-switch-pending',
    async reachState(app) {
      await openMapPack(app);
      await app.page.evaluate(() =>
        window.appContainer.mapPackStore.setState({activity: 'switching'}),
      );
    },
  },
  {name: 'pack-update-available', reachState: checkForUpdate},
  {name: 'pack-downloading', reachState: startPausedDownload},
  {
    name: 'pack-download-interrupted',
    async reachState(app) {
      await startPausedDownload(app);
      await app.setConditions({isOnline: false, isPackTransferPaused: false});
      await app.waitForText(app.t('mapPack.failedTitle'));
      await app.setConditions({isOnline: true});
    },
  },
  {
    name: 'pack-download-failed',
    async reachState(app) {
      await checkForUpdate(app);
      await app.setConditions({isDiskFull: true});
      await app.pressButton(/MB$/);
    },
  },
];

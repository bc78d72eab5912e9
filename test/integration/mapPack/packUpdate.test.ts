import {dropConnection, startPackServer, UPDATE_VERSION} from '../../support/packServer';
import {createPackFixture, downloadUpdate, getOpenVersion, waitForState} from './packFixture';

async function launchWithServer(serverOptions) {
  const fixture = await createPackFixture(await startPackServer(serverOptions));
  const store = await fixture.launchStore();
  return {fixture, store, previousPack: store.getState().installedPack};
}

async function expectUnchangedAfterRestart({fixture, previousPack}) {
  const store = await fixture.launchStore();
  expect(store.getState().installedPack).toEqual(previousPack);
  expect(fixture.listBookmarks()).toMatchObject([{name: 'Hotel base'}]);
}

/** Starts an update that waits for routing.sqlite for ever, with the earlier files written. */
async function startStalledUpdate() {
  const launch = await launchWithServer({sendRoutingFile: () => {}});
  const download = downloadUpdate(launch.store);
  await waitForState(launch.store, ({progress}) => progress?.pendingPaths[0] === 'routing.sqlite');
  return {...launch, download};
}

it('switches to a downloaded update', async () => {
  const {store} = await launchWithServer();

  await downloadUpdate(store);

  expect(getOpenVersion(store)).toBe(UPDATE_VERSION);
});

it('prefers a downloaded update to an older bundled pack', async () => {
  const {fixture, store} = await launchWithServer();
  await downloadUpdate(store);

  expect(getOpenVersion(await fixture.launchStore())).toBe(UPDATE_VERSION);
});

describe.each([
  ['a dropped connection', 'download_failed', dropConnection],
  ['a wrong hash', 'damaged_file', (response, bytes) => response.end(bytes.reverse())],
  ['a 404', 'server_error', response => response.writeHead(404).end()],
])('after %s', (_title, expectedCode, sendRoutingFile) => {
  it(`reports ${expectedCode}`, async () => {
    const {store} = await launchWithServer({sendRoutingFile});

    await downloadUpdate(store);

    expect(store.getState().failure.code).toBe(expectedCode);
  });

  it('keeps the previous pack and the user data', async () => {
    const launch = await launchWithServer({sendRoutingFile});

    await downloadUpdate(launch.store);

    await expectUnchangedAfterRestart(launch);
  });
});

it('keeps the previous pack and the user data when the disk fills during a download', async () => {
  const launch = await launchWithServer({
    sendRoutingFile(response, bytes) {
      launch.fixture.setConditions({isDiskFull: true});
      response.end(bytes);
    },
  });

  await downloadUpdate(launch.store);

  await expectUnchangedAfterRestart(launch);
});

it('keeps the previous pack and the user data after a kill during an install', async () => {
  await expectUnchangedAfterRestart(await startStalledUpdate());
});

it.each(['../user-data', '/etc/user-data', 'transit/../../user-data'])(
  'refuses a manifest with the path %s',
  async path => {
    const launch = await launchWithServer({
      manifestChanges: {files: [{path, sizeBytes: 1, sha256: '0'.repeat(64)}]},
    });

    await expect(downloadUpdate(launch.store)).rejects.toMatchObject({code: 'invalid_manifest'});
    await expectUnchangedAfterRestart(launch);
  },
);

it('refuses a manifest that lacks a database', async () => {
  const {store} = await launchWithServer({manifestChanges: {files: []}});

  await expect(downloadUpdate(store)).rejects.toMatchObject({code: 'invalid_manifest'});
});

it('refuses an unknown format version', async () => {
  const {store} = await launchWithServer({manifestChanges: {formatVersion: 999}});

  await expect(downloadUpdate(store)).rejects.toMatchObject({code: 'unsupported_format'});
});

it('reports no failure for a cancelled download', async () => {
  const {store, download} = await startStalledUpdate();

  store.getState().cancelDownload();
  await download;

  expect(store.getState()).toMatchObject({activity: 'idle', failure: null});
});

it('installs the update on retry', async () => {
  const sendRoutingFile = jest
    .fn((response, bytes) => response.end(bytes))
    .mockImplementationOnce(dropConnection);
  const {store} = await launchWithServer({sendRoutingFile});
  await downloadUpdate(store);

  await store.getState().failure.retryOperation();

  expect(getOpenVersion(store)).toBe(UPDATE_VERSION);
});

it('switches packs only after the open one is released', async () => {
  const {store, previousPack} = await launchWithServer();
  const releasePack = store.getState().holdPack();

  const download = downloadUpdate(store);
  await waitForState(store, ({activity}) => activity === 'switching');
  expect(getOpenVersion(store)).toBe(previousPack.manifest.dataVersion);

  releasePack();
  await download;
  expect(getOpenVersion(store)).toBe(UPDATE_VERSION);
});

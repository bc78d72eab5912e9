import {EventEmitter, once} from 'node:events';

import {addDays} from 'date-fns/addDays';

import {getRequiredBytes} from '@domain/MapPack/packSpace';

import {dropConnection, startPackServer, UPDATE_VERSION} from '../../support/packServer';
import {createPackFixture, downloadUpdate, getOpenVersion, waitForState} from './packFixture';

/** Only the first request for routing.sqlite gets `sendFirstResponse`. The map precedes that file. */
async function launchWithFault(sendFirstResponse, conditions = {}) {
  const requestedUrls: string[] = [];
  const manifestChanges = {};
  const baseUrl = await startPackServer({
    manifestChanges,
    onRequest: url => requestedUrls.push(url),
    sendRoutingFile: jest
      .fn((response, bytes) => response.end(bytes))
      .mockImplementationOnce(sendFirstResponse),
  });
  const fixture = await createPackFixture(baseUrl);
  fixture.setConditions(conditions);
  const store = await fixture.launchStore();
  const countMapRequests = () => requestedUrls.filter(url => url === '/tiles.mbtiles').length;
  return {fixture, store, manifestChanges, countMapRequests};
}

async function interruptDownload(conditions = {}) {
  const launch = await launchWithFault(dropConnection, conditions);
  await downloadUpdate(launch.store);
  return launch;
}

/** Leaves a download waiting for routing.sqlite, with the earlier files written. */
async function stallDownload() {
  const server = new EventEmitter();
  const launch = await launchWithFault(() => server.emit('stall'));
  const download = downloadUpdate(launch.store);
  await once(server, 'stall');
  return {...launch, download};
}

afterEach(() => jest.useRealTimers());

describe('a later attempt', () => {
  it('skips the files that are complete', async () => {
    const {store, countMapRequests} = await interruptDownload();

    await store.getState().failure.retryOperation();

    expect([getOpenVersion(store), countMapRequests()]).toEqual([UPDATE_VERSION, 1]);
  });

  it('skips the files that were complete before a kill', async () => {
    const {fixture, countMapRequests} = await stallDownload();
    const store = await fixture.launchStore();

    await downloadUpdate(store);

    expect([getOpenVersion(store), countMapRequests()]).toEqual([UPDATE_VERSION, 1]);
  });

  it('resumes the replacement of a corrupt bundled pack after a restart', async () => {
    const {fixture, countMapRequests} = await interruptDownload({isBundledPackCorrupt: true});
    const store = await fixture.launchStore();

    await downloadUpdate(store);

    expect([getOpenVersion(store), countMapRequests()]).toEqual([UPDATE_VERSION, 1]);
  });

  it('downloads a kept file again when its hash is wrong', async () => {
    const {fixture, store, countMapRequests} = await interruptDownload();
    jest.spyOn(fixture.packFiles, 'hashFile').mockResolvedValueOnce('0'.repeat(64));

    await downloadUpdate(store);

    expect([getOpenVersion(store), countMapRequests()]).toEqual([UPDATE_VERSION, 2]);
  });

  it('counts the kept files as progress', async () => {
    const {fixture, store} = await interruptDownload();

    const download = downloadUpdate(store);
    const {progress} = await waitForState(
      store,
      state => state.progress?.pendingPaths[0] === 'routing.sqlite',
    );
    await download;

    expect(progress.completedBytes).toBeGreaterThanOrEqual(
      fixture.bundledManifest.files[0].sizeBytes,
    );
  });

  it('needs free space for the missing files only', async () => {
    const {fixture, store} = await interruptDownload();
    const filesAfterMap = fixture.bundledManifest.files.slice(1);
    jest
      .spyOn(fixture.packFiles, 'getFreeBytes')
      .mockResolvedValue(getRequiredBytes(filesAfterMap));

    await downloadUpdate(store);

    expect(getOpenVersion(store)).toBe(UPDATE_VERSION);
  });

  it('starts from the first file for another version', async () => {
    const {store, manifestChanges, countMapRequests} = await interruptDownload();
    Object.assign(manifestChanges, {dataVersion: 'next-update'});

    await downloadUpdate(store);

    expect([getOpenVersion(store), countMapRequests()]).toEqual(['next-update', 2]);
  });
});

describe('a partial download', () => {
  it('keeps no file that arrived damaged', async () => {
    const {fixture, store} = await launchWithFault((response, bytes) =>
      response.end(bytes.reverse()),
    );
    const downloadFile = jest.spyOn(fixture.packFiles, 'downloadFile');

    await downloadUpdate(store);

    const [{destinationPath}] = downloadFile.mock.lastCall;
    expect(await fixture.packFiles.getFileSize(destinationPath)).toBeNull();
  });

  it('is removed when the user cancels', async () => {
    const {fixture, store, download} = await stallDownload();

    store.getState().cancelDownload();
    await download;

    expect(await fixture.listPackDirectories()).toHaveLength(1);
  });

  it('is removed when the disk fills', async () => {
    const {fixture, store} = await launchWithFault((response, bytes) => {
      fixture.setConditions({isDiskFull: true});
      response.end(bytes);
    });

    await downloadUpdate(store);

    expect(await fixture.listPackDirectories()).toHaveLength(1);
  });

  it('is removed at a launch after seven days', async () => {
    const {fixture} = await interruptDownload();
    jest.useFakeTimers({now: addDays(new Date(), 7), advanceTimers: true});

    await fixture.launchStore();

    expect(await fixture.listPackDirectories()).toHaveLength(1);
  });

  it('is removed when an app update brings a newer pack', async () => {
    const {fixture} = await interruptDownload();
    await fixture.replaceBundledManifest({
      dataVersion: 'app-update',
      builtAt: '2101-01-01T00:00:00.000Z',
    });

    await fixture.launchStore();

    expect(await fixture.listPackDirectories()).toHaveLength(1);
  });

  it('is removed when the bundled pack needs its space', async () => {
    const {fixture} = await interruptDownload();
    await fixture.replaceBundledManifest({dataVersion: 'app-update'});
    fixture.setConditions({isDiskFull: true});

    await fixture.launchStore();

    expect(await fixture.listPackDirectories()).toHaveLength(1);
  });

  it('becomes the only pack directory when it completes', async () => {
    const {fixture, store} = await interruptDownload();

    await downloadUpdate(store);

    expect(await fixture.listPackDirectories()).toEqual([
      store.getState().installedPack.directoryName,
    ]);
  });
});

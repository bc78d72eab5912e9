import {countTables, createPackFixture, getOpenVersion, waitForState} from './packFixture';

async function triggerCorruption(store) {
  expect(() => countTables(store)).toThrow('not a database');
  await waitForState(store, ({activity}) => activity === 'idle');
}

async function launchWithCorruptPack(conditions = {}) {
  const fixture = await createPackFixture();
  await fixture.launchStore();
  fixture.corruptInstalledPack();
  fixture.setConditions(conditions);
  return {fixture, store: await fixture.launchStore()};
}

it('copies the bundled pack on the first launch', async () => {
  const store = await (await createPackFixture()).launchStore();

  expect(store.getState().pack.tilesPath).toMatch(/^\/packs\/.+\/tiles.mbtiles$/);
});

it('reads the bundled pack in place where the platform can', async () => {
  const fixture = await createPackFixture();
  fixture.packFiles.bundledPack.isReadableInPlace = true;

  const store = await fixture.launchStore();

  expect(store.getState().pack.tilesPath).toBe('/bundle/tiles.mbtiles');
});

it('hashes no file on a later launch', async () => {
  const fixture = await createPackFixture();
  await fixture.launchStore();
  const hashFile = jest.spyOn(fixture.packFiles, 'hashFile');

  await fixture.launchStore();

  expect(hashFile).not.toHaveBeenCalled();
});

it('installs the pack that an app update brings', async () => {
  const fixture = await createPackFixture();
  await fixture.launchStore();
  await fixture.replaceBundledManifest({dataVersion: 'app-update'});

  expect(getOpenVersion(await fixture.launchStore())).toBe('app-update');
});

it('removes the replaced pack', async () => {
  const fixture = await createPackFixture();
  await fixture.launchStore();
  await fixture.replaceBundledManifest({dataVersion: 'app-update'});

  await fixture.launchStore();

  expect(await fixture.listPackDirectories()).toHaveLength(1);
});

it('keeps the installed pack when the pack of an app update does not fit', async () => {
  const fixture = await createPackFixture();
  await fixture.launchStore();
  await fixture.replaceBundledManifest({dataVersion: 'app-update'});
  fixture.setConditions({isDiskFull: true});

  expect(getOpenVersion(await fixture.launchStore())).toBe(fixture.bundledManifest.dataVersion);
});

it('restores a pack whose files are missing', async () => {
  const fixture = await createPackFixture();
  await fixture.launchStore();
  await fixture.packFiles.removePath('/packs');

  expect(countTables(await fixture.launchStore())).toBeGreaterThan(0);
});

it('restores the pack from the bundle after a database corruption error', async () => {
  const {store} = await launchWithCorruptPack();

  await triggerCorruption(store);

  expect(countTables(store)).toBeGreaterThan(0);
});

it('opens no pack when the bundled copy is corrupt too', async () => {
  const {store} = await launchWithCorruptPack({isBundledPackCorrupt: true});

  await triggerCorruption(store);

  expect(store.getState()).toMatchObject({pack: null, failure: {code: 'damaged_file'}});
});

it('remembers a corruption across a restart', async () => {
  const {fixture, store} = await launchWithCorruptPack({isBundledPackCorrupt: true});
  await triggerCorruption(store);

  expect((await fixture.launchStore()).getState().pack).toBeNull();
});

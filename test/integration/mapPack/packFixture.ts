import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {createMapPackStore} from '@store/mapPack.store';

import {createDeviceStorages} from '../../../dev/standIns/deviceStorages';
import {createFileContent} from '../../../dev/standIns/packContents';
import {createSimulatedDevice} from '../../../dev/standIns/simulatedDevice';
import {createVirtualPackFiles} from '../../../dev/standIns/virtualPackFiles';
import {openNodeDatabase} from '../../../tools/common/openNodeDatabase';
import {loadSampleContents} from '../../support/samplePack';

/** A phone with one bookmark and the sample as its bundled pack. */
export async function createPackFixture(baseUrl = null) {
  const storages = await createDeviceStorages({});
  const device = createSimulatedDevice(storages.system);
  const bundledContents = await loadSampleContents();
  const files = createVirtualPackFiles({
    device,
    storage: storages.system,
    bundledContents,
    baseUrl,
  });
  const packDatabase = {
    openDatabase: path => openNodeDatabase(Buffer.from(files.readBytes(path).buffer)),
  };
  const bookmarkService = createBookmarkService(storages.profile);
  const bundledManifest = JSON.parse(await files.service.readTextFile('/bundle/manifest.json'));
  bookmarkService.createBookmark({name: 'Hotel base', note: '', lat: -34.6, lon: -58.38});

  return {
    bundledManifest,
    packFiles: files.service,
    corruptInstalledPack: files.corruptInstalledPack,
    setConditions: device.conditions.setState,
    listBookmarks: bookmarkService.listBookmarks,
    listPackDirectories: () => files.service.listDirectory(files.service.packsDirectory),
    async replaceBundledManifest(changes) {
      const bytes = new TextEncoder().encode(JSON.stringify({...bundledManifest, ...changes}));
      bundledContents.set('manifest.json', await createFileContent(bytes));
    },
    async launchStore() {
      const store = createMapPackStore({packDatabase, packFiles: files.service, storage: storages});
      await store.getState().loadPack();
      return store;
    },
  };
}

export async function downloadUpdate(store) {
  await store.getState().downloadPack(await store.getState().fetchRemoteManifest());
}

export function getOpenVersion(store) {
  return store.getState().pack?.manifest.dataVersion;
}

export function countTables(store) {
  return store.getState().pack.searchDatabase.selectRows('SELECT name FROM sqlite_master').length;
}

export function waitForState(store, isExpected) {
  return new Promise(resolve => store.subscribe(state => isExpected(state) && resolve(state)));
}

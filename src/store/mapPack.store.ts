import {createStore, type StoreApi} from 'zustand/vanilla';

import {createMapPackService, isNewerPack} from '@domain/MapPack/mapPackService';
import type {InstalledPack, InstallProgress} from '@domain/MapPack/mapPackTypes';
import {openInstalledPack} from '@domain/MapPack/openInstalledPack';
import {getPackErrorCode, type PackErrorCode} from '@domain/MapPack/packErrors';
import type {PackManifest} from '@infra/packManifest';
import type {Services, Unsubscribe} from '@services';
import {createReferenceCounter} from '@utils/referenceCounter';

import {type ActivePack, createActivePack} from './activePack';

export interface MapPackStoreState {
  /** Null while no usable pack is open. */
  pack: ActivePack | null;
  /** The record of the open pack, or of the damaged one while `pack` is null. */
  installedPack: InstalledPack | null;
  /** `switching` lasts until guidance releases the open pack. */
  activity: 'idle' | 'checking' | 'installing' | 'switching';
  progress: InstallProgress | null;
  /** The pack of the current or last failed install. */
  targetManifest: PackManifest | null;
  failure: {code: PackErrorCode; cause: unknown; retryOperation(): Promise<void>} | null;
  /** Opens the installed pack, and installs the bundled one when that is needed or newer. */
  loadPack(): Promise<void>;
  fetchRemoteManifest(): Promise<PackManifest>;
  downloadPack(manifest: PackManifest): Promise<void>;
  cancelDownload(): void;
  /** Defers every pack switch until the returned function is called. */
  holdPack(): Unsubscribe;
}

export type MapPackStore = StoreApi<MapPackStoreState>;

export function createMapPackStore(
  services: Pick<Services, 'packDatabase' | 'packFiles' | 'storage'>,
): MapPackStore {
  const service = createMapPackService(services.packFiles, services.storage.history);
  const holds = createReferenceCounter();
  let downloadController = new AbortController();
  // Operations run one at a time, because each may remove the other's directory.
  let operationQueue = Promise.resolve();
  let hasRepairedPack = false;

  const store = createStore<MapPackStoreState>(() => ({
    pack: null,
    installedPack: service.getInstalledPack(),
    activity: 'checking',
    progress: null,
    targetManifest: null,
    failure: null,
    loadPack: () => enqueueOperation(loadPack),
    fetchRemoteManifest: service.fetchRemoteManifest,
    downloadPack: manifest => enqueueOperation(() => downloadPack(manifest)),
    cancelDownload: () => downloadController.abort(),
    holdPack: holds.acquireReference,
  }));

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    operationQueue = operationQueue.then(async () => {
      store.setState({activity: 'checking', failure: null});
      try {
        await operation();
      } catch (error) {
        const retryOperation = () => enqueueOperation(operation);
        store.setState({failure: {code: getPackErrorCode(error), cause: error, retryOperation}});
      }
      store.setState({activity: 'idle', progress: null});
    });
    return operationQueue;
  }

  function reportProgress(progress: InstallProgress): void {
    store.setState({activity: 'installing', progress});
  }

  function replacePack(pack: ActivePack | null, installedPack: InstalledPack): void {
    const previousPack = store.getState().pack;
    store.setState({pack, installedPack});
    previousPack?.searchDatabase.close();
    previousPack?.routingDatabase.close();
  }

  function openPack(installedPack: InstalledPack): void {
    const {manifest, directoryName} = installedPack;
    const location = {manifest, directory: service.getPackDirectory(directoryName)};
    const handleCorruption = () => enqueueOperation(() => repairPack(installedPack));
    replacePack(
      createActivePack(openInstalledPack(services, location, handleCorruption)),
      installedPack,
    );
  }

  async function switchPack(installedPack: InstalledPack): Promise<void> {
    store.setState({activity: 'switching'});
    await holds.waitUntilReleased();
    openPack(installedPack);
    await service.removeOtherPacks(installedPack);
  }

  async function loadPack(): Promise<void> {
    const {installedPack, pack} = store.getState();
    const intactPack =
      installedPack && (await service.isPackIntact(installedPack)) ? installedPack : null;
    if (intactPack && !pack) {
      openPack(intactPack);
    }
    await service.removeOtherPacks(intactPack);

    const bundledManifest = await service.readBundledManifest();
    if (!intactPack || isSupersededByBundle(intactPack, bundledManifest)) {
      store.setState({targetManifest: bundledManifest});
      await switchPack(await service.installBundledPack(bundledManifest, reportProgress));
    }
  }

  async function downloadPack(manifest: PackManifest): Promise<void> {
    downloadController = new AbortController();
    const {signal} = downloadController;
    store.setState({targetManifest: manifest});
    try {
      await switchPack(await service.installRemotePack(manifest, signal, reportProgress));
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  async function repairPack(corruptPack: InstalledPack): Promise<void> {
    // Several queries may report the same corruption.
    if (store.getState().installedPack !== corruptPack) {
      return;
    }
    service.markPackCorrupt(corruptPack);
    await holds.waitUntilReleased();
    replacePack(null, {...corruptPack, isCorrupt: true});
    // A second corruption in one run means that the bundled copy is bad, whatever its hash.
    if (!hasRepairedPack) {
      hasRepairedPack = true;
      await loadPack();
    }
  }

  return store;
}

/** An app update always brings its map, unless the user has downloaded a newer one. */
function isSupersededByBundle(
  {origin, manifest}: InstalledPack,
  bundledManifest: PackManifest,
): boolean {
  return origin === 'bundle'
    ? manifest.dataVersion !== bundledManifest.dataVersion
    : isNewerPack(bundledManifest, manifest);
}

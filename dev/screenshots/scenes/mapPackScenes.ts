import type {Scene} from '../scene';

export const mapPackScenes: Scene[] = [
  {
    name: 'first-run-installing',
    setup: {isFreshInstall: true, conditions: {isPackTransferPaused: true}},
  },
  {name: 'first-run-ready', setup: {isFreshInstall: true}},
  {name: 'pack-missing-disk-full', setup: {conditions: {isDiskFull: true}}},
  {name: 'pack-corrupt-online', setup: {conditions: {isBundledPackCorrupt: true}}},
  {
    name: 'pack-corrupt-offline',
    setup: {conditions: {isBundledPackCorrupt: true, isOnline: false}},
  },
];

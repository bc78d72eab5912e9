import type {KeyValueStorage, MapRenderer, PackDatabase, Services, SharingService} from '@services';
import {getAppContainer} from '@store/createAppContainer';

import {createFakeBilling} from '../../test/support/fakeBilling';
import {createDeviceServices} from './deviceServices';
import {createFakeKeychain, type DeviceStorages} from './deviceStorages';
import {FakeDatePicker} from './FakeDatePicker';
import {createFakeHotelSource} from './fakeHotelSource';
import {createFakeTransitSource} from './fakeTransitSource';
import {createFakeWebView} from './fakeWebView';
import type {PackContents} from './packContents';
import {
  createSimulatedDevice,
  type DeviceConditions,
  type SimulatedDevice,
} from './simulatedDevice';
import {createSimulatedGps} from './simulatedGps';
import {createTravelSimulator} from './travelSimulator';
import {createVirtualPackFiles} from './virtualPackFiles';

/** The parts that differ between the browser and Jest. */
interface StandInHost {
  storages: DeviceStorages;
  initialConditions?: Partial<DeviceConditions>;
  bundledContents: PackContents;
  packBaseUrl: string | null;
  mapRenderer: MapRenderer;
  openDatabase(bytes: Uint8Array<ArrayBuffer>): PackDatabase;
  pickFile: SharingService['pickFile'];
}

export type StandIns = ReturnType<typeof createStandIns>;

function limitToFreeSpace(
  storage: KeyValueStorage,
  {conditions}: SimulatedDevice,
): KeyValueStorage {
  return {
    ...storage,
    setString(key, value) {
      if (conditions.getState().isDiskFull) {
        throw new Error(`ENOSPC: no space left to write key ${key}`);
      }
      storage.setString(key, value);
    },
  };
}

/** Builds `services` on a simulated phone, with the controls that drive it. */
export function createStandIns(host: StandInHost) {
  const {storages, bundledContents} = host;
  const device = createSimulatedDevice(storages.system, host.initialConditions);
  const {conditions, outputs} = device;
  const deviceServices = createDeviceServices(device);
  const gps = createSimulatedGps(device);
  const packFiles = createVirtualPackFiles({
    device,
    storage: storages.system,
    bundledContents,
    baseUrl: host.packBaseUrl,
  });
  const isOnline = () => conditions.getState().isOnline;

  const services: Services = {
    ...deviceServices.services,
    billing: createFakeBilling(() => conditions.getState().billingOutcome),
    hotelSource: createFakeHotelSource(() => conditions.getState().hotelOutcome),
    location: gps.service,
    mapRenderer: host.mapRenderer,
    packDatabase: {openDatabase: path => host.openDatabase(packFiles.readBytes(path))},
    packFiles: packFiles.service,
    secureStorage: createFakeKeychain(storages.system),
    sharing: {
      pickFile: host.pickFile,
      shareText: async text =>
        outputs.setState(({sharedTexts}) => ({sharedTexts: [...sharedTexts, text]})),
      async shareFile({name, mimeType, textChunks}) {
        const file = {name, mimeType, text: [...textChunks].join('')};
        outputs.setState(({sharedFiles}) => ({sharedFiles: [...sharedFiles, file]}));
      },
    },
    storage: {
      profile: limitToFreeSpace(storages.profile, device),
      history: limitToFreeSpace(storages.history, device),
    },
    transitSource: createFakeTransitSource(packFiles.service, isOnline),
    DatePicker: FakeDatePicker,
    WebView: createFakeWebView(() => isOnline() && !conditions.getState().isWebPageFailing),
  };

  const simulator = createTravelSimulator(() =>
    getAppContainer(services).navigationStore.getState().getGuidedRoute(),
  );

  return {
    services,
    conditions,
    outputs,
    corruptInstalledPack: packFiles.corruptInstalledPack,
    receiveUrl: deviceServices.receiveUrl,
    emitFix: gps.emitFix,
    emitRestingFix: () => gps.emitFix(simulator.createRestingFix(conditions.getState().position)),
    leaveRoute: simulator.leaveRoute,
    /** Emits one fix per simulated second: along the guided route, or walking north. */
    simulateTravel(durationS: number): void {
      for (let second = 0; second < durationS; second++) {
        gps.emitFix(simulator.createMovingFix(conditions.getState().position));
      }
    },
  };
}

import {act, fireEvent, render, screen} from '@testing-library/react-native';

import type {Services} from '@services';
import {type AppContainer, getAppContainer} from '@store/createAppContainer';

import {App} from '../../App';
import {createStandIns} from '../../dev/standIns/createStandIns';
import {
  createDeviceStorages,
  type DeviceSetup,
  type DeviceStorages,
} from '../../dev/standIns/deviceStorages';
import type {DeviceConditions} from '../../dev/standIns/simulatedDevice';
import type {PartialFix} from '../../dev/standIns/simulatedGps';
import {openNodeDatabase} from '../../tools/common/openNodeDatabase';
import {loadSampleContents} from './samplePack';
import {testMapRenderer} from './testMapRenderer';

interface RenderOptions extends DeviceSetup {
  /** Replaces whole stand-ins. */
  services?: Partial<Services>;
  pickFile?: Services['sharing']['pickFile'];
  packBaseUrl?: string;
}

const sampleContents = loadSampleContents();
const containers: AppContainer[] = [];

afterEach(() => containers.splice(0).forEach(({queryClient}) => queryClient.clear()));

async function launchApp(storages: DeviceStorages, options: RenderOptions) {
  const standIns = createStandIns({
    storages,
    bundledContents: await sampleContents,
    packBaseUrl: options.packBaseUrl ?? null,
    mapRenderer: testMapRenderer,
    openDatabase: bytes => openNodeDatabase(Buffer.from(bytes.buffer)),
    pickFile: options.pickFile ?? (async () => null),
  });
  const services = Object.assign(standIns.services, options.services);
  const container = getAppContainer(services);
  containers.push(container);

  render(<App services={services} />);
  await act(() => container.mapPackStore.getState().loadPack());

  return {
    services,
    container,
    getOutputs: standIns.outputs.getState,
    corruptInstalledPack: standIns.corruptInstalledPack,
    leaveRoute: standIns.leaveRoute,
    setConditions: (changes: Partial<DeviceConditions>) =>
      act(async () => standIns.conditions.setState(changes)),
    receiveUrl: (url: string) => act(async () => standIns.receiveUrl(url)),
    emitFixes: (fixes: PartialFix[]) => act(async () => fixes.forEach(standIns.emitFix)),
    simulateTravel: (durationS: number) => act(async () => standIns.simulateTravel(durationS)),
    /** Starts a new process on the same phone, as after a kill. */
    restartApp() {
      screen.unmount();
      return launchApp(storages, options);
    },
  };
}

/** Renders the real App on a simulated phone that has the sample pack. */
export async function renderApp(options: RenderOptions = {}) {
  return launchApp(await createDeviceStorages(options), options);
}

/** Waits for a control and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const [control] = await screen.findAllByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: string) => pressControl('tab', name);

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

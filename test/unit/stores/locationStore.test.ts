import {setImmediate as flushPromises} from 'node:timers/promises';

import {createLocationStore} from '@store/location.store';

import {createDeviceServices} from '../../../dev/standIns/deviceServices';
import {createSimulatedDevice} from '../../../dev/standIns/simulatedDevice';
import {createSimulatedGps} from '../../../dev/standIns/simulatedGps';
import {createMemoryStorage} from '../../../tools/common/memoryStorage';

const guidance = {backgroundNotification: {title: 'Guidance', description: ''}};
const recording = {backgroundNotification: {title: 'Recording', description: ''}};

async function createFixture(permission = 'granted') {
  const device = createSimulatedDevice(createMemoryStorage(), {permission});
  const services = {
    ...createDeviceServices(device).services,
    location: createSimulatedGps(device).service,
  };
  const store = createLocationStore(services, jest.fn());
  await flushPromises();

  return {
    ...store.getState(),
    store,
    services,
    setConditions: device.conditions.setState,
    readOutputs: () => flushPromises().then(device.outputs.getState),
  };
}

it('leaves GPS off with no consumer', async () => {
  const {readOutputs} = await createFixture();

  expect((await readOutputs()).isGpsActive).toBe(false);
});

it('starts nothing without permission', async () => {
  const {acquireLocation, readOutputs} = await createFixture('denied');

  acquireLocation(guidance);

  expect(await readOutputs()).toMatchObject({isGpsActive: false, backgroundNotification: null});
});

it('stops GPS in the background when only a screen uses it', async () => {
  const {acquireLocation, setConditions, readOutputs} = await createFixture();
  acquireLocation();

  setConditions({isForeground: false});

  expect((await readOutputs()).isGpsActive).toBe(false);
});

it('keeps GPS running in the background for guidance', async () => {
  const {acquireLocation, setConditions, readOutputs} = await createFixture();
  acquireLocation(guidance);

  setConditions({isForeground: false});

  expect((await readOutputs()).isGpsActive).toBe(true);
});

it('keeps the background task for guidance when a recording releases it', async () => {
  const {acquireLocation, readOutputs} = await createFixture();
  acquireLocation(guidance);
  const releaseRecording = acquireLocation(recording);

  releaseRecording();

  expect(await readOutputs()).toMatchObject({isGpsActive: true, ...guidance});
});

it('stops GPS and the background task with the last consumer', async () => {
  const {acquireLocation, readOutputs} = await createFixture();
  const releaseGuidance = acquireLocation(guidance);

  releaseGuidance();

  expect(await readOutputs()).toMatchObject({isGpsActive: false, backgroundNotification: null});
});

it('drops the fix when the permission is revoked', async () => {
  const {store, acquireLocation, setConditions} = await createFixture();
  acquireLocation();
  await flushPromises();

  setConditions({permission: 'denied'});

  expect(store.getState()).toMatchObject({status: 'denied', fix: null});
});

it('reads the permission again on returning to the foreground', async () => {
  const {store, setConditions} = await createFixture('denied');

  setConditions({isForeground: false});
  setConditions({isForeground: true, permission: 'granted'});
  await flushPromises();

  expect(store.getState().status).toBe('granted');
});

it('opens the app settings to enable a denied permission', async () => {
  const {enableLocation, readOutputs} = await createFixture('denied');

  await enableLocation();

  expect((await readOutputs()).openedUrls).toEqual(['settings:app']);
});

it('retries a refused background task on returning to the foreground', async () => {
  const {services, acquireLocation, setConditions, readOutputs} = await createFixture();
  jest.spyOn(services.backgroundTask, 'startTask').mockRejectedValueOnce(new Error('Refused'));
  setConditions({isForeground: false});
  acquireLocation(guidance);
  await flushPromises();

  setConditions({isForeground: true});

  expect(await readOutputs()).toMatchObject(guidance);
});

it('drops an old fix on returning to the foreground', async () => {
  const {store, setConditions} = await createFixture();
  setConditions({isForeground: false});
  store.setState({fix: {lat: -34.6, lon: -58.38, timestampMs: Date.now() - 3_600_000}});

  setConditions({isForeground: true});
  await flushPromises();

  expect(store.getState().fix).toBeNull();
});

import {AppRegistry} from 'react-native';
import {requestNotifications} from 'react-native-permissions';

import {flushPromises, installNativeModule, setPlatform} from './support/nativeModule';

jest.mock('react-native-permissions', () => ({requestNotifications: jest.fn()}));

const service = installNativeModule('RNBackgroundActions', {
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
});
const {createNativeBackgroundTask} = require('@native/nativeBackgroundTask');

const GUIDANCE = {title: 'Baqueano', description: 'Guiding you'};
let backgroundTask;

/** Does what Android does once the service is in the foreground. */
async function runHeadlessTask() {
  await flushPromises();
  AppRegistry.startHeadlessTask(1, service.start.mock.lastCall[0].taskName, {});
}

function startService() {
  return Promise.all([backgroundTask.startTask(GUIDANCE), runHeadlessTask()]);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  backgroundTask = createNativeBackgroundTask();
});

afterEach(() => backgroundTask.stopTask());

it('starts a foreground service of type location', async () => {
  await startService();

  expect(service.start.mock.lastCall[0]).toMatchObject({
    taskDesc: 'Guiding you',
    foregroundServiceType: ['location'],
  });
});

it('posts the notification again after the permission prompt', async () => {
  await startService();

  expect(service.updateNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    requestNotifications.mock.invocationCallOrder[0],
  );
});

it('replaces the notification of a running service without a restart', async () => {
  await startService();
  await backgroundTask.startTask({title: 'Baqueano', description: 'Recording'});

  expect(service.start).toHaveBeenCalledTimes(1);
  expect(service.updateNotification.mock.lastCall[0].taskDesc).toBe('Recording');
});

it('finishes starting only when the service is in the foreground', async () => {
  const onStarted = jest.fn();
  const start = backgroundTask.startTask(GUIDANCE).then(onStarted);
  await flushPromises();
  expect(onStarted).not.toHaveBeenCalled();

  await Promise.all([start, runHeadlessTask()]);
  expect(onStarted).toHaveBeenCalled();
});

it('rejects when Android refuses the service', async () => {
  service.start.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));

  await expect(backgroundTask.startTask(GUIDANCE)).rejects.toThrow('not allowed');
});

it('starts no expiring background task on iOS', async () => {
  setPlatform('ios');
  await createNativeBackgroundTask().startTask(GUIDANCE);

  expect(service.start).not.toHaveBeenCalled();
});

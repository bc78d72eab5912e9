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
  await Promise.all([
    startService(),
    backgroundTask.startTask({title: 'Baqueano', description: 'Recording'}),
  ]);

  expect(service.start).toHaveBeenCalledTimes(1);
  expect(service.updateNotification.mock.lastCall[0].taskDesc).toBe('Recording');
});

it('delays a stop until the service is in the foreground', async () => {
  const operations = [backgroundTask.startTask(GUIDANCE), backgroundTask.stopTask()];
  await flushPromises();
  expect(service.stop).not.toHaveBeenCalled();

  await Promise.all([...operations, runHeadlessTask()]);
  expect(service.stop).toHaveBeenCalledTimes(1);
});

it('starts after an earlier start was refused', async () => {
  service.start.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));
  await expect(backgroundTask.startTask(GUIDANCE)).rejects.toThrow('not allowed');
  await startService();

  expect(service.start).toHaveBeenCalledTimes(2);
});

it('starts no expiring background task on iOS', async () => {
  setPlatform('ios');
  await createNativeBackgroundTask().startTask(GUIDANCE);

  expect(service.start).not.toHaveBeenCalled();
});

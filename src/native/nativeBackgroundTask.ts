import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';

import type {BackgroundNotification, BackgroundTaskService} from '@services';
import {lightColors} from '@theme/colors';

const SERVICE_START_TIMEOUT_MS = 10_000;

/**
 * Resolves once the service is in the foreground. The library's own promise resolves earlier, and
 * Android kills an app that stops the service in between.
 */
function startForegroundService({title, description}: BackgroundNotification): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(new Error(`The foreground service did not start in ${SERVICE_START_TIMEOUT_MS} ms`)),
      SERVICE_START_TIMEOUT_MS,
    );
    // The service, and with it the JS timers, run for as long as the task is pending.
    const runTask = () => {
      resolve();
      return new Promise<void>(() => {});
    };
    BackgroundService.start(runTask, {
      taskName: 'Location',
      taskTitle: title,
      taskDesc: description,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: lightColors.primary,
      foregroundServiceType: ['location'],
    }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function startTask(notification: BackgroundNotification): Promise<void> {
  if (!BackgroundService.isRunning()) {
    await startForegroundService(notification).catch(async error => {
      // The library still counts a service that refused to start as running.
      await BackgroundService.stop();
      throw error;
    });
    // The service does not depend on the answer: a refusal only hides its notification.
    await requestNotifications();
  }
  await BackgroundService.updateNotification({
    taskTitle: notification.title,
    taskDesc: notification.description,
  });
}

/** The calls must not overlap; the location store awaits each before it makes the next. */
const androidBackgroundTask: BackgroundTaskService = {
  startTask,
  stopTask: () => BackgroundService.stop(),
};

/** The "location" background mode keeps an iOS app running for as long as it watches the GPS. */
const iosBackgroundTask: BackgroundTaskService = {
  startTask: () => Promise.resolve(),
  stopTask: () => Promise.resolve(),
};

export function createNativeBackgroundTask(): BackgroundTaskService {
  return Platform.OS === 'android' ? androidBackgroundTask : iosBackgroundTask;
}

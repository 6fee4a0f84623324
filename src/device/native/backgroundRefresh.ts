import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../types';

const MIN_INTERVAL_MINUTES = 30;

export const backgroundRefresh: BackgroundRefresh = {
  register(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    // Android uses the headless task after the app's process was terminated.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
      if (timeout) BackgroundFetch.finish(taskId);
      else await runTask(taskId);
    });
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => void runTask(taskId),
      taskId => BackgroundFetch.finish(taskId),
      // Rejects when background refresh is off in the system settings; foreground refresh remains.
    ).catch(() => undefined);
  },
};

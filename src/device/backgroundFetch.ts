import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch } from '@shared/device/deviceServices';

/** The shortest interval that either platform accepts. */
const FETCH_INTERVAL_MINUTES = 15;

function finishTask(taskId: string): void {
  NativeBackgroundFetch.finish(taskId);
}

export const backgroundFetch: BackgroundFetch = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        finishTask(taskId);
      }
    }

    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );

    // No network is required, so that the task can also expire stale statuses while offline.
    const config = {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    };
    NativeBackgroundFetch.configure(config, runTask, finishTask).catch(() => {
      // iOS rejects when the user has turned Background App Refresh off, which is not a fault.
    });
  },
};

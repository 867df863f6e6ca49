import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MINUTE_MS } from '../../../domain/dates';

const TASK_NAME = 'health-sync';

export const backgroundTask = {
  /**
   * runTask resolves to whether it succeeded. Call this at the entry's module scope: the system
   * unregisters a task that is undefined when it is due.
   */
  defineTask(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },

  registerTask: (minIntervalMs) =>
    registerTaskAsync(TASK_NAME, { minimumInterval: minIntervalMs / MINUTE_MS }),

  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};

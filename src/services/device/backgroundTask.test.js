import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('registers the interval in minutes', async () => {
  await backgroundTask.registerTask(21_600_000);

  expect(registerTaskAsync).toHaveBeenCalledWith('health-sync', { minimumInterval: 360 });
});

test.each([
  [true, 1],
  [false, 2],
])('reports a task that resolves to %s as result %d', async (isSuccessful, expectedResult) => {
  backgroundTask.defineTask(async () => isSuccessful);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(expectedResult);
});

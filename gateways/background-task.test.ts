import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTaskGateway } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runDefinedTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

it('registers the defined task with an interval of 15 minutes', async () => {
  await backgroundTaskGateway.register(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('reports a resolved task as a success', async () => {
  await backgroundTaskGateway.register(() => Promise.resolve());

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected task as a failure', async () => {
  await backgroundTaskGateway.register(() => Promise.reject(new Error('the device is offline')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});

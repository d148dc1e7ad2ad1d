import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskGateway } from '@/types/gateways';

const TASK_NAME = 'sync-notifications';
// The shortest interval that the platforms accept. The default is 12 hours.
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundTaskGateway: BackgroundTaskGateway = {
  register(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
  },
};

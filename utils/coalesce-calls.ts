import { createSerialExecutor } from './serial-executor';

/** Runs `task` serially. All calls that arrive during a run share one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runSerially = createSerialExecutor();
  let queuedRun: Promise<void> | undefined;
  return () =>
    (queuedRun ??= runSerially(() => {
      queuedRun = undefined;
      return task();
    }));
}

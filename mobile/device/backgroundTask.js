import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'replay-queue';

/** Best effort: the system decides when it runs, and at most every 15 minutes. */
export function runInBackground(work) {
  TaskManager.defineTask(TASK, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 }).catch(console.warn);
}

import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { runPeriodicSync, SYNC_INTERVAL_MINUTES } from "@/lib/offline/periodic-sync";

const TASK_NAME = "rotapin.periodicSync";

// Defined at module scope, because the system starts the task without mounting the app.
TaskManager.defineTask(TASK_NAME, async () =>
  (await runPeriodicSync())
    ? BackgroundTask.BackgroundTaskResult.Success
    : BackgroundTask.BackgroundTaskResult.Failed,
);

/** The system picks the actual run times, by battery, network and usage. */
export async function registerBackgroundSync(): Promise<void> {
  // Expo Go and the iOS simulator have no background tasks.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES });
}

export async function unregisterBackgroundSync(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  }
}

import { getServices } from "@/lib/services";
import { getSession } from "@/lib/state/session-store";
import type { Notifier } from "./notifier";

// Work on the notifier runs one task at a time. Otherwise an older sync could overwrite a newer
// one, or schedule a reminder after sign-out has cleared them.
let lastTask: Promise<unknown> = Promise.resolve();

export function enqueueNotifierTask(task: (notifier: Notifier) => Promise<void>): Promise<void> {
  const result = lastTask.then(() => task(getServices().notifier));
  lastTask = result.catch(() => undefined);
  return result;
}

/** Skips `task` if the user has signed out by the time that it would start. */
export function enqueueSessionTask(
  task: (notifier: Notifier, userId: string) => Promise<void>,
): Promise<void> {
  const userId = getSession()?.user.id;
  return enqueueNotifierTask(async (notifier) => {
    if (userId && userId === getSession()?.user.id) await task(notifier, userId);
  });
}

import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "../logger";

/** Forwards graphile-worker's warnings and errors, and drops its per-job progress messages. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === "error" || level === "warning") logger.warn({ err: message }, "Job queue error");
  });
}

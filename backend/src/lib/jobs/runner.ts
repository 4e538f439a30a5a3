import { parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { ServerContext } from "../../context";
import { alertJobs } from "../alerts/jobs";
import { importJobs } from "../imports/jobs";
import { swapJobs } from "../swaps/jobs";
import { pruneJob } from "./prune";
import type { JobDefinition } from "./queue";
import { createWorkerLogger } from "./worker-logger";

const JOB_CONCURRENCY = 8;

export const jobDefinitions: JobDefinition[] = [pruneJob, ...alertJobs, ...importJobs, ...swapJobs];

export function startJobRunner(context: ServerContext): Promise<Runner> {
  const tasks = jobDefinitions.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(context, payload, helpers.abortSignal),
  ]);
  // The next scheduled run is the retry of a periodic job.
  const cronItems = jobDefinitions.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { maxAttempts: 1, jobKey: name } }] : [],
  );
  return run({
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
  });
}

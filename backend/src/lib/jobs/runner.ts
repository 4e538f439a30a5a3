import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { ServerContext } from "../../context";
import { alertJobs } from "../alerts/jobs";
import { importJobs } from "../imports/jobs";
import { expireRequestsJob } from "../swaps/expiry";
import { purgeTeamsJob } from "../teams/deletion";
import { pruneJob } from "./prune";
import type { JobDefinition } from "./queue";
import { createWorkerLogger } from "./worker-logger";

const JOB_CONCURRENCY = 8;
const RESTART_DELAY_MS = 1000;

export const jobDefinitions: JobDefinition[] = [
  pruneJob,
  purgeTeamsJob,
  expireRequestsJob,
  ...alertJobs,
  ...importJobs,
];

function createRunner(context: ServerContext): Promise<Runner> {
  const tasks = jobDefinitions.map((job): [string, Task] => [
    job.name,
    (_payload, helpers) => job.run(context, helpers.abortSignal),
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
    // Unless results are batched, a failure to record one is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** graphile-worker stops when it cannot record a job's result, so a stopped runner is replaced. */
export async function startJobRunner(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const shutdown = new AbortController();
  const stopRequested = once(shutdown.signal, "abort");

  async function superviseRunner(runner: Runner) {
    await Promise.race([runner.promise, stopRequested]);
    if (shutdown.signal.aborted) await runner.stop();
  }

  async function restartUntilStopped(firstRunner: Runner) {
    const logFailure = (error: unknown) => context.logger.warn({ err: error }, "Job runner failed");
    await superviseRunner(firstRunner).catch(logFailure);
    while (!shutdown.signal.aborted) {
      await delay(RESTART_DELAY_MS);
      await createRunner(context).then(superviseRunner).catch(logFailure);
    }
  }

  const stopped = restartUntilStopped(await createRunner(context));
  return {
    stop() {
      shutdown.abort();
      return stopped;
    },
  };
}

import type { ServerContext } from "../../context";
import type { DatabaseClient } from "../database/client";

export interface JobDefinition {
  name: string;
  /** A crontab schedule in UTC, for a job that also runs periodically. */
  cron?: string;
  /** `signal` aborts when the server shuts down. A job that throws is retried with backoff. */
  run(context: ServerContext, signal: AbortSignal): Promise<void>;
}

interface JobOptions {
  runAt?: Date;
  maxAttempts?: number;
}

/**
 * Adds a job in the caller's transaction. The job of a killed process stays locked for hours, so
 * work that must happen promptly also needs a periodic job that finds it in the database.
 */
export async function enqueueJob(
  db: DatabaseClient,
  name: string,

  { runAt, maxAttempts = 5 }: JobOptions = {},
): Promise<void> {
  await db.$executeRaw`
    SELECT FROM graphile_worker.add_job(
      ${name}::text, run_at => ${runAt ?? null}::timestamptz, max_attempts => ${maxAttempts}::int
    )`;
}

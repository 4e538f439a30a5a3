import { DAY_MS } from "@rotapin/core/time/intervals";
import type { JobDefinition } from "../jobs/queue";
import { IMPORT_RETENTION_DAYS } from "./limits";
import { READ_JOB_NAME } from "./reading/queue";
import { readQueuedImports } from "./reading/read-imports";

export const importJobs: JobDefinition[] = [
  {
    name: READ_JOB_NAME,
    run: (context, signal) => readQueuedImports(context, signal),
  },
  {
    name: "deleteExpiredImports",
    cron: "43 * * * *",
    async run({ db, clock }) {
      const cutoff = new Date(clock.now().getTime() - IMPORT_RETENTION_DAYS * DAY_MS);
      await db.importJob.deleteMany({ where: { createdAt: { lt: cutoff } } });
    },
  },
];

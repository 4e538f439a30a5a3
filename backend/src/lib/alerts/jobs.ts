import { DAY_MS } from "@rotapin/core/time/intervals";
import type { JobDefinition } from "../jobs/queue";
import { sendDueFallbacks } from "./fallback-delivery";
import { FALLBACK_JOB_NAME } from "./fallback-queue";

const ALERT_RETENTION_MS = 60 * DAY_MS;
const FALLBACK_RETRY_WINDOW_MS = 2 * DAY_MS;

export const alertJobs: JobDefinition[] = [
  {
    name: FALLBACK_JOB_NAME,
    cron: "* * * * *",
    run: (context, signal) => sendDueFallbacks(context, signal),
  },
  {
    name: "pruneAlerts",
    cron: "37 * * * *",
    async run({ db, clock }) {
      const now = clock.now();
      const buildAgeFilter = (ageMs: number) => ({ lt: new Date(now.getTime() - ageMs) });
      await db.alert.deleteMany({ where: { createdAt: buildAgeFilter(ALERT_RETENTION_MS) } });
      await db.alertFallback.deleteMany({
        where: { dueAt: buildAgeFilter(FALLBACK_RETRY_WINDOW_MS) },
      });
      await db.reminder.deleteMany({ where: { fireAt: buildAgeFilter(DAY_MS) } });
    },
  },
];

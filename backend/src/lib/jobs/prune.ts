import { DAY_MS } from "@rotapin/core/time/intervals";
import { SESSION_TTL_DAYS } from "../auth/sessions";
import type { JobDefinition } from "./queue";

const EVENT_RETENTION_DAYS = 7;

export const pruneJob: JobDefinition = {
  name: "pruneExpiredRecords",
  cron: "17 * * * *",
  async run({ db, clock }) {
    const now = clock.now();
    const getCutoff = (dayCount: number) => new Date(now.getTime() - dayCount * DAY_MS);
    const expired = { where: { expiresAt: { lt: now } } };

    await db.session.deleteMany(expired);
    await db.verification.deleteMany(expired);
    await db.smsCode.deleteMany(expired);
    await db.rateLimitCounter.deleteMany({ where: { expire: { lt: now.getTime() } } });
    await db.teamEvent.deleteMany({
      where: { createdAt: { lt: getCutoff(EVENT_RETENTION_DAYS) } },
    });
    // A phone can retry a queued write for as long as its session lasts.
    await db.idempotencyKey.deleteMany({
      where: { createdAt: { lt: getCutoff(SESSION_TTL_DAYS) } },
    });
  },
};

import type { FallbackPriority, MergedAlert } from "@rotapin/core/alerts/merge";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import type { ServerContext } from "../../context";
import type { AlertFallback } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { enqueueJob } from "../jobs/queue";
import type { TeamTransaction } from "../teams/transaction";

export const FALLBACK_JOB_NAME = "sendAlertFallbacks";

// Each delay leaves room for a retry within the promised 2 minutes and 1 hour.
const DELAY_MS: Record<FallbackPriority, number> = { urgent: 30_000, digest: 45 * MINUTE_MS };
const LEASE_MS = MINUTE_MS;
const MAX_LEASE_MULTIPLIER = 10;
const RECIPIENTS_PER_CLAIM = 10;
// The job runner compares `runAt` with the database's clock, which may be ahead of this host's.
const CLOCK_SKEW_MS = 1000;

/** The periodic run of the same job covers a wake-up that is lost. */
function enqueueWakeUp(db: DatabaseClient, now: Date, delayMs: number) {
  const runAt = new Date(now.getTime() + delayMs + CLOCK_SKEW_MS);
  return enqueueJob(db, FALLBACK_JOB_NAME, { runAt, maxAttempts: 1 });
}

export async function scheduleFallbacks(
  { db, now }: TeamTransaction,
  alerts: (MergedAlert & { id: string })[],
): Promise<void> {
  const rows = alerts.flatMap(({ id, userId, fallbackPriority }) =>
    fallbackPriority
      ? { alertId: id, userId, dueAt: new Date(now.getTime() + DELAY_MS[fallbackPriority]) }
      : [],
  );
  await db.$executeRaw`
    INSERT INTO "AlertFallback" ("alertId", "userId", "dueAt")
    SELECT "alertId", "userId", "dueAt"
    FROM jsonb_populate_recordset(NULL::"AlertFallback", ${JSON.stringify(rows)}::jsonb)`;
  if (alerts.some(({ fallbackPriority }) => fallbackPriority === "urgent")) {
    await enqueueWakeUp(db, now, DELAY_MS.urgent);
  }
}

/**
 * Leases every waiting fallback of a few users who have one that is due, so that each user gets one
 * message. If sending fails or the process dies, the lease expires and the rows are claimed again.
 */
export function claimDueFallbacks({ db, clock }: ServerContext): Promise<AlertFallback[]> {
  return db.$transaction(async (client) => {
    // Serializes claims, so that two processes never split one user's rows between them.
    await client.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${FALLBACK_JOB_NAME}))`;
    const now = clock.now();
    const fallbacks = await client.$queryRaw<AlertFallback[]>`
      WITH recipient AS (
        SELECT "userId" FROM "AlertFallback"
        WHERE "dueAt" <= ${now}::timestamptz AND coalesce("lockedUntil" <= ${now}::timestamptz, true)
        GROUP BY "userId" ORDER BY min("attemptCount"), min("dueAt") LIMIT ${RECIPIENTS_PER_CLAIM}
      ), claimed AS (
        SELECT "alertId" FROM "AlertFallback" JOIN recipient USING ("userId")
        WHERE coalesce("lockedUntil" <= ${now}::timestamptz, true)
        FOR UPDATE OF "AlertFallback" SKIP LOCKED
      )
      UPDATE "AlertFallback" SET
        "attemptCount" = "attemptCount" + 1,
        "lockedUntil" = ${now}::timestamptz + interval '1 millisecond' * ${LEASE_MS}::int
          * least("attemptCount" + 1, ${MAX_LEASE_MULTIPLIER}::int)
      WHERE "alertId" IN (SELECT "alertId" FROM claimed)
      RETURNING *`;
    if (fallbacks.length > 0) await enqueueWakeUp(client, now, LEASE_MS);
    return fallbacks;
  });
}

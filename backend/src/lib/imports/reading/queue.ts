import type { ServerContext } from "../../../context";
import type { ImportStatus, Prisma } from "../../../generated/prisma/client";
import type { DatabaseClient } from "../../database/client";
import { enqueueJob } from "../../jobs/queue";
import { IMPORT_TIMEOUT_MS } from "../limits";

// The ImportJob table is the queue. Worker jobs only wake a server to look at it, so a backlog of
// imports occupies no more worker slots than there are readers.

export const READ_JOB_NAME = "readImports";
export const LEASE_DURATION_MS = 10_000;
export const UNREAD_STATUSES: ImportStatus[] = ["uploaded", "processing"];
export const TIMEOUT_MESSAGE = "Reading took more than a minute. Please try again.";

/** Later wake-ups resume the import if its server was killed, and finally time it out. */
const RECOVERY_DELAYS_MS = [15_000, 30_000, 45_000, IMPORT_TIMEOUT_MS];

export interface ClaimedImport {
  id: string;
  teamId: string;
  attemptCount: number;
  createdAt: Date;
}

export async function enqueueReading(db: DatabaseClient, now: Date): Promise<void> {
  await enqueueJob(db, READ_JOB_NAME);
  for (const delayMs of RECOVERY_DELAYS_MS) {
    await enqueueJob(db, READ_JOB_NAME, { runAt: new Date(now.getTime() + delayMs) });
  }
}

/** Leases the next import, preferring a team that has none in progress. */
export async function claimNextImport({
  db,
  clock,
}: ServerContext): Promise<ClaimedImport | undefined> {
  const now = clock.now();
  const leaseExpiresAt = new Date(now.getTime() + LEASE_DURATION_MS);
  const [claimed] = await db.$queryRaw<ClaimedImport[]>`
    UPDATE "ImportJob"
    SET status = 'processing', "attemptCount" = "attemptCount" + 1,
      "leaseExpiresAt" = ${leaseExpiresAt}::timestamptz
    WHERE id = (
      SELECT id FROM "ImportJob"
      WHERE (status = 'uploaded' AND upload IS NOT NULL)
        OR (status = 'processing' AND "leaseExpiresAt" <= ${now}::timestamptz)
      ORDER BY "teamId" IN (
        SELECT "teamId" FROM "ImportJob"
        WHERE status = 'processing' AND "leaseExpiresAt" > ${now}::timestamptz
      ), "createdAt"
      LIMIT 1 FOR UPDATE SKIP LOCKED
    )
    RETURNING id, "teamId", "attemptCount", "createdAt"`;
  return claimed;
}

export async function renewLease({ db, clock }: ServerContext, id: string): Promise<void> {
  const leaseExpiresAt = new Date(clock.now().getTime() + LEASE_DURATION_MS);
  await db.importJob.updateMany({ where: { id, status: "processing" }, data: { leaseExpiresAt } });
}

export async function requeueImport({ db }: ServerContext, id: string): Promise<void> {
  await db.importJob.updateMany({
    where: { id, status: "processing" },
    data: { status: "uploaded" },
  });
  await enqueueJob(db, READ_JOB_NAME);
}

/** Fails the imports that match `where` and have not been read yet. */
export async function failImports(
  db: DatabaseClient,
  where: Prisma.ImportJobWhereInput,
  error: string,
): Promise<void> {
  await db.importJob.updateMany({
    where: { ...where, status: { in: UNREAD_STATUSES } },
    data: { status: "failed", error, upload: null },
  });
}

export function failOverdueImports({ db, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - IMPORT_TIMEOUT_MS);
  return failImports(db, { createdAt: { lte: cutoff } }, TIMEOUT_MESSAGE);
}

import type { ServerContext } from "../../../context";
import { RosterFileError } from "../../roster/errors";
import type { RosterResult } from "../../roster/types";
import { runTeamTransaction } from "../../teams/transaction";
import { emitImportsChanged } from "../access";
import { findUpload, savePages } from "../file-store";
import { IMPORT_TIMEOUT_MS } from "../limits";
import { createDraft } from "./create-draft";
import { applyEarlierCorrections } from "./earlier-corrections";
import {
  claimNextImport,
  failImports,
  failOverdueImports,
  LEASE_DURATION_MS,
  renewLease,
  requeueImport,
  TIMEOUT_MESSAGE,
  UNREAD_STATUSES,
  type ClaimedImport,
} from "./queue";
import type { ReaderSlot } from "./reader-pool";
import { loadRosterContext } from "./roster-context";

const MAX_ATTEMPTS = 2;
const CRASH_MESSAGE = "Something went wrong on our side. Please try again.";

async function saveResult(
  context: ServerContext,
  { id, teamId }: ClaimedImport,
  result: RosterResult,
) {
  const draft = await applyEarlierCorrections(context.db, teamId, createDraft(result));
  await savePages(context.pool, id, result.pageImages);
  await runTeamTransaction(context, teamId, async (transaction) => {
    const { count } = await transaction.db.importJob.updateMany({
      where: { id, status: { in: UNREAD_STATUSES } },
      data: { status: "ready", draft, upload: null },
    });
    // The count is zero if the import was discarded or timed out during the read.
    if (count > 0) await emitImportsChanged(transaction);
  });
}

async function readImport(
  context: ServerContext,
  slot: ReaderSlot,
  claimed: ClaimedImport,
  shutdownSignal: AbortSignal,
) {
  const { db, pool, clock, logger } = context;
  const { id, createdAt } = claimed;
  const remainingMs = createdAt.getTime() + IMPORT_TIMEOUT_MS - clock.now().getTime();
  const timeoutSignal = AbortSignal.timeout(Math.max(0, remainingMs));
  const heartbeat = setInterval(() => {
    renewLease(context, id).catch((err) =>
      logger.warn({ err, importId: id }, "Lease renewal failed"),
    );
  }, LEASE_DURATION_MS / 3);

  try {
    const bytes = await findUpload(pool, id);
    if (!bytes) return;
    const request = { bytes, context: await loadRosterContext(db, claimed.teamId, createdAt) };
    const result = await slot.read(request, AbortSignal.any([timeoutSignal, shutdownSignal]));
    await saveResult(context, claimed, result);
  } catch (error) {
    if (error instanceof RosterFileError) return await failImports(db, { id }, error.message);
    if (timeoutSignal.aborted) return await failImports(db, { id }, TIMEOUT_MESSAGE);
    if (shutdownSignal.aborted) return await requeueImport(context, id);
    logger.error({ err: error, importId: id }, "Reading an import failed");
    if (claimed.attemptCount < MAX_ATTEMPTS) await requeueImport(context, id);
    else await failImports(db, { id }, CRASH_MESSAGE);
  } finally {
    clearInterval(heartbeat);
  }
}

/** Reads queued imports until none is left. With no free reader, the busy ones will take them. */
export async function readQueuedImports(
  context: ServerContext,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const slot = context.rosterReader.acquireSlot();
  if (!slot) return;
  try {
    while (!shutdownSignal.aborted) {
      await failOverdueImports(context);
      const claimed = await claimNextImport(context);
      if (!claimed) return;
      await readImport(context, slot, claimed, shutdownSignal);
    }
  } finally {
    slot.release();
  }
}

import { listConfirmationRequests } from "@rotapin/core/alerts/confirmation";
import type { ChangeBatch } from "@rotapin/core/alerts/recipients";
import type { Acknowledgement } from "@rotapin/core/schemas/acknowledgements";
import type { UserContext } from "../../context";
import { emitEvent } from "../events/emit";
import { getShift } from "../shifts/queries";
import { runMemberTransaction, type MemberTransaction } from "../teams/transaction";

/** Confirms, for the actor, each of `changeIds` and the earlier changes to the same shift. */
async function recordAcknowledgements(transaction: MemberTransaction, changeIds: string[]) {
  const { db, team, actor, now } = transaction;
  const rowCount = await db.$executeRaw`
    UPDATE "ShiftAcknowledgement" SET "acknowledgedAt" = ${now}::timestamptz
    WHERE "userId" = ${actor.userId}::uuid AND "teamId" = ${team.id}::uuid
      AND "acknowledgedAt" IS NULL AND "expiresAt" > ${now}::timestamptz AND "changeId" IN (
        SELECT earlier.id FROM "ShiftChange" confirmed JOIN "ShiftChange" earlier USING ("shiftId")
        WHERE confirmed.id = ANY(${changeIds}::uuid[]) AND earlier.version <= confirmed.version
      )`;
  if (rowCount === 0) return;
  emitEvent(transaction, { type: "acknowledgements.changed" });
  emitEvent(transaction, { type: "alerts.changed" }, [actor.userId]);
}

export async function requestAcknowledgements(
  transaction: MemberTransaction,
  batch: ChangeBatch,
): Promise<void> {
  const { db, team } = transaction;
  // A manual write passed the version check, so its author has seen the earlier changes.
  if (batch.cause === "manual") {
    const changeIds = batch.changes.map(({ id }) => id);
    await recordAcknowledgements(transaction, changeIds);
  }
  const rows = listConfirmationRequests(batch).map((request) => ({ ...request, teamId: team.id }));
  await db.$executeRaw`
    INSERT INTO "ShiftAcknowledgement" SELECT *
    FROM jsonb_populate_recordset(NULL::"ShiftAcknowledgement", ${JSON.stringify(rows)}::jsonb)`;
}

/** Idempotent. Changes that the user was not asked to confirm are ignored. */
export function acknowledgeChanges(
  context: UserContext,
  teamId: string,
  changeIds: string[],
): Promise<void> {
  return runMemberTransaction(context, teamId, (transaction) =>
    recordAcknowledgements(transaction, changeIds),
  );
}

/** Lists the confirmations of a shift's history entries, and those that are still awaited. */
export async function listShiftAcknowledgements(
  context: UserContext,
  shiftId: string,
): Promise<Acknowledgement[]> {
  await getShift(context, shiftId);
  const records = await context.db.shiftAcknowledgement.findMany({
    where: {
      change: { shiftId },
      OR: [{ acknowledgedAt: { not: null } }, { expiresAt: { gt: context.clock.now() } }],
    },
    include: { user: { select: { name: true } } },
    orderBy: [{ change: { version: "desc" } }, { userId: "asc" }],
  });
  return records.map(({ changeId, userId, user, acknowledgedAt }) => ({
    changeId,
    userId,
    displayName: user.name,
    acknowledgedAt: acknowledgedAt?.toISOString() ?? null,
  }));
}

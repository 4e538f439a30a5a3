import { sortNearestFirst, summarizeChange } from "@rotapin/core/alerts/changes";
import { collapseChanges, getNudgeCooldownMs } from "@rotapin/core/alerts/confirmation";
import { MAX_OWN_CHANGES } from "@rotapin/core/alerts/merge";
import { groupBy } from "@rotapin/core/collections";
import type { UnconfirmedMember } from "@rotapin/core/schemas/acknowledgements";
import type { ShiftState } from "@rotapin/core/schemas/shifts";
import type { UserContext } from "../../context";
import type { DatabaseClient } from "../database/client";
import { ConflictError, RateLimitError } from "../errors";
import { emitEvent } from "../events/emit";
import { requireAdmin } from "../teams/access";
import { runAdminTransaction } from "../teams/transaction";
import { loadPreferences } from "./preferences";
import { summarizeShiftRecord, type ShiftSummaryRecord } from "./serialize";

/** An unconfirmed history entry, with its shift's current state. */
interface PendingRow extends ShiftSummaryRecord {
  id: string;
  shiftId: string;
  before: ShiftState | null;
  after: ShiftState | null;
  userId: string;
  displayName: string;
  /** The user's latest nudge. */
  nudgedAt: Date | null;
}

/** One net change per person and shift, grouped by person. The nearest shift's person is first. */
async function findUnconfirmedMembers(db: DatabaseClient, teamId: string, now: Date) {
  const rows = await db.$queryRaw<PendingRow[]>`
    SELECT change.id, "shiftId", before, after, "userId", "User".name AS "displayName",
      max("nudgedAt") OVER (PARTITION BY "userId") AS "nudgedAt",
      "assigneeId", start, "end", "roleLabel", "Shift"."deletedAt"
    FROM "ShiftAcknowledgement" pending
      JOIN "ShiftChange" change ON change.id = "changeId"
      JOIN "Shift" ON "Shift".id = "shiftId"
      JOIN "User" ON "User".id = "userId"
    WHERE pending."teamId" = ${teamId}::uuid AND "acknowledgedAt" IS NULL
      AND "expiresAt" > ${now}::timestamptz
    ORDER BY change.version`;
  const rowGroups = [...groupBy(rows, ({ userId, shiftId }) => userId + shiftId).values()];
  const netChanges = rowGroups.flatMap((shiftRows) => {
    const [row] = shiftRows;
    const changes = shiftRows.map((change) => summarizeChange(row.shiftId, change));
    const change = collapseChanges(changes, summarizeShiftRecord(row), row.userId);
    return change ? { row, change } : [];
  });
  const memberGroups = groupBy(sortNearestFirst(netChanges, now), ({ row }) => row.userId);
  return [...memberGroups.values()].map((entries) => {
    const { userId, displayName, nudgedAt } = entries[0].row;
    const changes = entries.map(({ change }) => change);
    return { userId, displayName, changes, nudgedAt: nudgedAt?.toISOString() ?? null };
  });
}

export async function listUnconfirmedMembers(
  context: UserContext,
  teamId: string,
): Promise<UnconfirmedMember[]> {
  const { db, clock } = context;
  await requireAdmin(context, teamId);
  const members = await findUnconfirmedMembers(db, teamId, clock.now());
  const userIds = members.map(({ userId }) => userId);
  const getPreferences = await loadPreferences(db, userIds);
  return members.map((member) => ({
    ...member,
    changes: member.changes.slice(0, MAX_OWN_CHANGES),
    shiftCount: member.changes.length,
    isMuted: !getPreferences(member.userId).notifyChanges,
  }));
}

/** Alerts `userIds` to their unconfirmed changes again. Returns the ids of those who were nudged. */
export function nudgeMembers(
  context: UserContext,
  teamId: string,
  userIds: string[],
): Promise<string[]> {
  return runAdminTransaction(context, teamId, async (transaction) => {
    const { db, now } = transaction;
    const requestedIds = new Set(userIds.filter((userId) => userId !== context.userId));
    const members = (await findUnconfirmedMembers(db, teamId, now))
      .filter(({ userId }) => requestedIds.has(userId))
      .map((member) => ({ ...member, cooldownMs: getNudgeCooldownMs(member.nudgedAt, now) }));
    if (members.length === 0) {
      throw new ConflictError("NOTHING_TO_CONFIRM", "They have no changes left to confirm");
    }
    const shortestCooldownMs = Math.min(...members.map(({ cooldownMs }) => cooldownMs));
    if (shortestCooldownMs > 0) throw new RateLimitError(Math.ceil(shortestCooldownMs / 1000));

    const recipients = members.filter(({ cooldownMs }) => cooldownMs === 0);
    for (const { userId, changes } of recipients) {
      for (const change of changes) {
        transaction.pendingAlerts.push({ userId, cause: "nudge", change });
      }
    }
    const recipientIds = recipients.map(({ userId }) => userId);
    await db.shiftAcknowledgement.updateMany({
      where: { teamId, userId: { in: recipientIds }, acknowledgedAt: null, expiresAt: { gt: now } },
      data: { nudgedAt: now },
    });
    emitEvent(transaction, { type: "acknowledgements.changed" });
    return recipientIds;
  });
}

import { randomUUID } from "node:crypto";
import { mergeAlertEntries } from "@rotapin/core/alerts/merge";
import type { Notice } from "@rotapin/core/schemas/alerts";
import { emitEvent } from "../events/emit";
import type { TeamTransaction } from "../teams/transaction";
import { scheduleFallbacks } from "./fallback-queue";
import { createMentionFinder } from "./mentions";
import { loadPreferences } from "./preferences";
import { serializeNewAlerts } from "./serialize";

/** Queues `notice` for `userIds`. The actor and people who are not active members are skipped. */
export function queueNotice(transaction: TeamTransaction, userIds: string[], notice: Notice): void {
  for (const userId of new Set(userIds)) transaction.pendingAlerts.push({ userId, notice });
}

/** Includes former members, whom an alert may name. */
function listTeamPeople({ db, team }: TeamTransaction) {
  return db.$queryRaw<{ userId: string; displayName: string; isActive: boolean }[]>`
    SELECT "userId", name AS "displayName", status = 'active' AS "isActive"
    FROM "Membership" JOIN "User" ON "User".id = "userId"
    WHERE "teamId" = ${team.id}::uuid`;
}

/** Merges everything queued in the transaction into one alert per person. */
export async function savePendingAlerts(transaction: TeamTransaction): Promise<void> {
  const { db, team, now, pendingAlerts } = transaction;
  const actorId = transaction.actor?.userId ?? null;
  if (pendingAlerts.every(({ userId }) => userId === actorId)) return;

  const people = await listTeamPeople(transaction);
  const memberIds = people.flatMap(({ userId, isActive }) => (isActive ? userId : []));
  const getPreferences = await loadPreferences(db, memberIds);
  const mergedAlerts = mergeAlertEntries(pendingAlerts, {
    activeMembers: memberIds.map((userId) => ({ userId, ...getPreferences(userId) })),
    actorId,
    timeZone: team.timezone,
    now,
  });

  const findMentions = createMentionFinder(people);
  const records = mergedAlerts.map((alert) => ({
    ...alert,
    id: randomUUID(),
    teamId: team.id,
    actorId,
    mentions: findMentions(alert.content.notices),
    createdAt: now,
    seenAt: alert.isMuted ? now : null,
    readAt: null,
  }));
  await db.$executeRaw`
    INSERT INTO "Alert"
    SELECT * FROM jsonb_populate_recordset(NULL::"Alert", ${JSON.stringify(records)}::jsonb)`;
  await scheduleFallbacks(transaction, records);
  const names = new Map(people.map(({ userId, displayName }) => [userId, displayName]));
  for (const alert of await serializeNewAlerts(transaction, records, { names, getPreferences })) {
    emitEvent(transaction, { type: "alerts.changed", alert }, [alert.userId]);
  }
}

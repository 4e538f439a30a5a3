import type { TeamEvent } from "@rotapin/core/schemas/events";
import type { TeamTransaction } from "../teams/transaction";

/** The NOTIFY channel whose payload is the id of a team that has new events. */
export const TEAM_EVENTS_CHANNEL = "team_events";

export interface PendingEvent {
  payload: TeamEvent;
  /** Empty means every active member. */
  audience: string[];
}

/** Queues an event for the users in `audience` or, by default, for every active member. */
export function emitEvent(
  transaction: TeamTransaction,
  payload: TeamEvent,
  audience?: string[],
): void {
  if (audience?.length === 0) return;
  transaction.pendingEvents.push({ payload, audience: audience ?? [] });
}

/** Numbers and stores the queued events. PostgreSQL delivers the notification on commit. */
export async function savePendingEvents(transaction: TeamTransaction): Promise<void> {
  const { db, team, now, pendingEvents } = transaction;
  if (pendingEvents.length === 0) return;
  const rows = pendingEvents.map((event, index) => ({ ...event, position: index + 1 }));
  await db.$executeRaw`
    WITH counter AS (
      UPDATE "Team" SET "eventSequence" = "eventSequence" + ${rows.length}::int
      WHERE id = ${team.id}::uuid
      RETURNING id, "eventSequence" - ${rows.length}::int AS previous
    ), inserted AS (
      INSERT INTO "TeamEvent" ("teamId", sequence, payload, audience, "createdAt")
      SELECT counter.id, counter.previous + event.position, payload, audience, ${now}::timestamptz
      FROM counter, jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
        AS event(position int, payload jsonb, audience uuid[])
    )
    SELECT pg_notify(${TEAM_EVENTS_CHANNEL}, id::text) FROM counter`;
}

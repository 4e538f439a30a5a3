import type { TeamEvent } from "@rotapin/core/schemas/events";
import { Prisma } from "../../generated/prisma/client";
import type { TeamTransaction } from "../teams/transaction";
import { TEAM_EVENTS_CHANNEL } from "./notification";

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

/**
 * Continues a WITH clause that defines `pending("teamId", position, payload, audience)`: events of
 * locked teams, with positions from 1 in each. Numbers and stores them, and defines `stored`.
 */
export function buildStoreEventsClauses(now: Date): Prisma.Sql {
  // The ANY condition is redundant, but keeps the planner from scanning every team.
  return Prisma.sql`
    counter AS (
      UPDATE "Team" SET "eventSequence" = "eventSequence" + increment
      FROM (SELECT "teamId", max(position) AS increment FROM pending GROUP BY "teamId") total
      WHERE id = "teamId" AND id = ANY(ARRAY(SELECT "teamId" FROM pending))
      RETURNING "teamId", "eventSequence" - increment AS previous
    ), stored AS (
      INSERT INTO "TeamEvent" ("teamId", sequence, payload, audience, "createdAt")
      SELECT "teamId", previous + position, payload, audience, ${now.toISOString()}::timestamptz
      FROM counter JOIN pending USING ("teamId")
      RETURNING *
    )`;
}

/** Stores the queued events. PostgreSQL delivers the notification on commit. */
export async function savePendingEvents(transaction: TeamTransaction): Promise<void> {
  const { db, team, now, pendingEvents } = transaction;
  if (pendingEvents.length === 0) return;
  const rows = pendingEvents.map((event, index) => ({ ...event, position: index + 1 }));
  await db.$executeRaw`
    WITH pending AS (
      SELECT ${team.id}::uuid AS "teamId", *
      FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
        AS event(position int, payload jsonb, audience uuid[])
    ), ${buildStoreEventsClauses(now)}
    SELECT pg_notify(${TEAM_EVENTS_CHANNEL}, ${team.id})`;
}

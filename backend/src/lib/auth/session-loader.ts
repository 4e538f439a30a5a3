import { setImmediate } from "node:timers/promises";
import type { Pool } from "pg";
import { Prisma, type Session } from "../../generated/prisma/client";
import { queryPrepared } from "../database/client";

type SessionRow = Pick<Session, "id" | "userId" | "token" | "expiresAt">;

export type SessionLoader = (token: string) => Promise<SessionRow | undefined>;

/** Requests that arrive in one turn of the event loop share a query. Nothing is cached. */
export function createSessionLoader(pool: Pool): SessionLoader {
  const tokens: string[] = [];
  let nextBatch: Promise<Map<string, SessionRow>> | null = null;

  async function loadBatch() {
    await setImmediate();
    nextBatch = null;
    // The subquery hides the array's length, so that PostgreSQL does not plan every batch anew.
    const sql = Prisma.sql`
      SELECT id, "userId", token, "expiresAt" FROM "Session"
      WHERE token = ANY((SELECT ${tokens.splice(0)}::text[])::text[])`;
    const sessions = await queryPrepared<SessionRow>(pool, "loadSessions", sql);
    return new Map(sessions.map((session) => [session.token, session]));
  }

  return async (token) => {
    tokens.push(token);
    nextBatch ??= loadBatch();
    return (await nextBatch).get(token);
  };
}

import { createHmac, timingSafeEqual } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { DAY_MS, HOUR_MS } from "@rotapin/core/time/intervals";
import type { ServerContext, UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";

export const SESSION_TTL_DAYS = 90;
const RENEWAL_INTERVAL_MS = HOUR_MS;

/** The NOTIFY channel whose payload is the id of a session that was just revoked. */
export const SESSION_REVOKED_CHANNEL = "session_revoked";

export interface ActiveSession {
  sessionId: string;
  userId: string;
}

export function getSessionExpiry(lastUsedAt: Date): Date {
  return new Date(lastUsedAt.getTime() + SESSION_TTL_DAYS * DAY_MS);
}

export function getBearerToken({ headers }: IncomingMessage): string | undefined {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** A bearer token is Better Auth's signed value: `<session token>.<base64 HMAC-SHA256>`. */
function verifyBearerToken(secret: string, bearerToken: string): string | null {
  const [sessionToken = ""] = bearerToken.split(".");
  const signature = createHmac("sha256", secret).update(sessionToken).digest("base64");
  const expected = Buffer.from(`${sessionToken}.${signature}`);
  const actual = Buffer.from(bearerToken);
  const isValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isValid ? sessionToken : null;
}

/** Resolves and renews a session with one look-up; Better Auth's `getSession` needs about ten. */
export async function resolveSession(
  { loadSession, db, settings, clock }: ServerContext,
  bearerToken: string,
): Promise<ActiveSession | null> {
  const sessionToken = verifyBearerToken(settings.AUTH_SECRET, bearerToken);
  if (!sessionToken) return null;
  const session = await loadSession(sessionToken);
  const now = clock.now();
  if (!session || session.expiresAt <= now) return null;

  const expiresAt = getSessionExpiry(now);
  if (expiresAt.getTime() - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
    await db.session.updateMany({ where: { id: session.id }, data: { expiresAt } });
  }
  return { sessionId: session.id, userId: session.userId };
}

async function revokeSessions(db: DatabaseClient, condition: Prisma.Sql): Promise<void> {
  await db.$executeRaw`
    WITH revoked AS (DELETE FROM "Session" WHERE ${condition} RETURNING id)
    SELECT pg_notify(${SESSION_REVOKED_CHANNEL}, id::text) FROM revoked`;
}

export function revokeCurrentSession({ db, sessionId }: UserContext): Promise<void> {
  return revokeSessions(db, Prisma.sql`id = ${sessionId}::uuid`);
}

export function revokeUserSessions(db: DatabaseClient, userId: string): Promise<void> {
  return revokeSessions(db, Prisma.sql`"userId" = ${userId}::uuid`);
}

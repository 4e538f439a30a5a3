import { randomUUID } from "node:crypto";
import type { Message } from "@rotapin/core/schemas/chat";
import type { ServerContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import { queryPrepared, type DatabaseClient } from "../database/client";
import { ApiError, ConflictError, ForbiddenError, NotFoundError } from "../errors";
import { buildStoreEventsClauses } from "../events/emit";
import { NOTIFY_MESSAGE_QUERY } from "../events/notification";
import type { MemberTransaction } from "../teams/transaction";
import { MESSAGE_JSON } from "./message-json";

interface MessageInput {
  messageId?: string;
  conversationId: string;
  body: string;
  shiftId?: string | null;
  swapRequestId?: string;
  photo?: Message["photo"];
}

const REJECTION_ERRORS = {
  unknownShift: () => new NotFoundError("shift"),
  peerLeft: () => new ConflictError("PEER_LEFT", "This person is no longer in the team"),
  blocked: () => new ApiError(403, "BLOCKED", "You can't send direct messages to this person"),
};

interface SendRow {
  rejection: keyof typeof REJECTION_ERRORS | null;
  isNew: boolean;
}

/**
 * Authorizes, stores, numbers and announces a message in one statement. It returns no row if the
 * author may not see the conversation. The statement's snapshot is older than the team lock, so it
 * also locks the membership, which makes PostgreSQL recheck that row against a concurrent removal.
 */
function buildSendStatement(authorId: string, input: MessageInput, now: Date): Prisma.Sql {
  const { messageId = randomUUID(), conversationId, body, photo } = input;
  const { shiftId = null, swapRequestId = null } = input;
  return Prisma.sql`
    WITH conversation AS (
      SELECT "Conversation".*, "eventSequence", ${shiftId}::uuid AS "shiftId"
      FROM "Conversation" JOIN "Team" ON "Team".id = "teamId"
      WHERE "Conversation".id = ${conversationId}::uuid
      FOR NO KEY UPDATE OF "Team"
    ), target AS (
      SELECT conversation.*, author."userId" AS "authorId", CASE
        WHEN "shiftId" IS NOT NULL AND conversation."teamId" IS DISTINCT FROM (
          SELECT "teamId" FROM "Shift" WHERE id = "shiftId"
        ) THEN 'unknownShift'
        WHEN kind = 'team' THEN NULL
        WHEN EXISTS (
          SELECT FROM "Membership" WHERE "teamId" = conversation."teamId"
            AND "userId" = ANY("participantIds") AND status <> 'active'
        ) THEN 'peerLeft'
        WHEN EXISTS (
          SELECT FROM "UserBlock"
          WHERE "blockerId" = ANY("participantIds") AND "blockedId" = ANY("participantIds")
        ) THEN 'blocked'
      END AS rejection
      FROM conversation JOIN "Membership" author USING ("teamId")
      WHERE author."userId" = ${authorId}::uuid AND author.status = 'active'
        AND (kind = 'team' OR author."userId" = ANY("participantIds"))
      FOR SHARE OF author
    ), message AS (
      INSERT INTO "Message" (id, "conversationId", sequence, "authorId", body, "shiftId",
        "swapRequestId", "photoSize", "createdAt")
      SELECT ${messageId}::uuid, id, "eventSequence" + 1, "authorId", ${body}::text, "shiftId",
        ${swapRequestId}::uuid, ${photo ? JSON.stringify(photo) : null}::jsonb,
        ${now.toISOString()}::timestamptz
      FROM target WHERE rejection IS NULL
      ON CONFLICT (id) DO NOTHING
      RETURNING *
    ), pending AS (
      SELECT "teamId", 1 AS position, ${MESSAGE_JSON} || '{"type": "message"}' AS payload,
        "participantIds" AS audience
      FROM message, target
    ), ${buildStoreEventsClauses(now)}, notified AS (${NOTIFY_MESSAGE_QUERY})
    SELECT rejection, EXISTS (SELECT FROM notified) AS "isNew" FROM target`;
}

async function checkSendResult(
  db: DatabaseClient,
  authorId: string,
  { messageId, conversationId }: MessageInput,
  [row]: SendRow[],
) {
  if (!row) throw new ForbiddenError();
  if (row.rejection) throw REJECTION_ERRORS[row.rejection]();
  const retryCondition = { id: messageId, authorId, conversationId };
  if (!row.isNew && (await db.message.count({ where: retryCondition })) === 0) {
    throw new ConflictError("DUPLICATE_MESSAGE_ID", "Another message already has this id");
  }
  return { isNew: row.isNew };
}

/** Sends a message in one round trip. `isNew` is false for a retry of a stored message. */
export async function sendMessage(
  { db, pool, clock }: ServerContext,
  authorId: string,
  input: MessageInput,
): Promise<{ isNew: boolean }> {
  const statement = buildSendStatement(authorId, input, clock.now());
  const rows = await queryPrepared<SendRow>(pool, "sendMessage", statement);
  return checkSendResult(db, authorId, input, rows);
}

/** Like `sendMessage`, for a message that must commit together with other writes. */
export async function sendMessageInTransaction(
  { db, actor, now }: MemberTransaction,
  input: MessageInput,
): Promise<{ isNew: boolean }> {
  const rows = await db.$queryRaw<SendRow[]>(buildSendStatement(actor.userId, input, now));
  return checkSendResult(db, actor.userId, input, rows);
}

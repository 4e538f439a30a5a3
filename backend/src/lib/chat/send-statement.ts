import type { Message } from "@rotapin/core/schemas/chat";
import { Prisma } from "../../generated/prisma/client";
import { buildStoreEventsClauses } from "../events/emit";
import { NOTIFY_MESSAGE_QUERY } from "../events/notification";
import { MESSAGE_JSON } from "./message-json";

export interface NewMessage {
  messageId: string;
  authorId: string;
  conversationId: string;
  body: string;
  shiftId?: string | null;
  swapRequestId?: string;
  photo?: Message["photo"];
}

export interface SendRow {
  /** The message's index in the statement's input. */
  index: number;
  rejection: "unknownShift" | "peerLeft" | "blocked" | null;
  /** False, without a rejection, if a message with this id already exists. */
  isNew: boolean;
}

const REJECTION = Prisma.sql`
  CASE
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
  END`;

/**
 * Authorizes, stores, numbers and announces messages in one statement. A message has no `SendRow`
 * if its author may not see the conversation or, with `skipLockedTeams`, if its team is locked.
 *
 * The statement's snapshot is older than the team lock, so it also locks the author's membership,
 * which makes PostgreSQL recheck that row against a concurrent removal.
 */
export function buildSendStatement(
  messages: NewMessage[],
  now: Date,
  { skipLockedTeams = false } = {},
): Prisma.Sql {
  const rows = messages.map((message, index) => ({ ...message, index }));
  return Prisma.sql`
    WITH authorized AS (
      SELECT input.*, conversation.*, ${REJECTION} AS rejection
      FROM json_to_recordset(${JSON.stringify(rows)}::json) AS input(
        index int, "messageId" uuid, "authorId" uuid, "conversationId" uuid, body text,
        "shiftId" uuid, "swapRequestId" uuid, photo jsonb
      ), LATERAL (
        SELECT "teamId", kind, "participantIds", "eventSequence"
        FROM "Conversation" JOIN "Team" ON "Team".id = "teamId"
        WHERE "Conversation".id = "conversationId"
          AND (kind = 'team' OR "authorId" = ANY("participantIds"))
        FOR NO KEY UPDATE OF "Team" ${skipLockedTeams ? Prisma.sql`SKIP LOCKED` : Prisma.empty}
      ) conversation, LATERAL (
        SELECT FROM "Membership"
        WHERE "teamId" = conversation."teamId" AND "userId" = "authorId" AND status = 'active'
        FOR SHARE
      ) membership
    ), accepted AS (
      SELECT *, row_number() OVER (PARTITION BY "teamId" ORDER BY index) AS position
      FROM authorized
      WHERE rejection IS NULL AND (SELECT id FROM "Message" WHERE id = "messageId") IS NULL
    ), message AS (
      INSERT INTO "Message" (id, "conversationId", sequence, "authorId", body, "shiftId",
        "swapRequestId", "photoSize", "createdAt")
      SELECT "messageId", "conversationId", "eventSequence" + position, "authorId", body, "shiftId",
        "swapRequestId", photo, ${now.toISOString()}::timestamptz
      FROM accepted
      ON CONFLICT (id) DO NOTHING
      RETURNING *
    ), pending AS (
      SELECT index, "teamId", position, ${MESSAGE_JSON} || '{"type": "message"}' AS payload,
        "participantIds" AS audience
      FROM message JOIN accepted USING ("conversationId")
      WHERE sequence = "eventSequence" + position
    ), ${buildStoreEventsClauses(now)}, notified AS (${NOTIFY_MESSAGE_QUERY})
    SELECT index, rejection, index IN (SELECT index FROM pending) AS "isNew"
    FROM authorized, (SELECT count(*) FROM notified) notifications`;
}

import { MAX_UNREAD_COUNT, type Conversation } from "@rotapin/core/schemas/chat";
import type { UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { NotFoundError, ValidationError } from "../errors";
import { emitEvent } from "../events/emit";
import { requireMember } from "../teams/access";
import { getActiveMember } from "../teams/members";
import { runMemberTransaction } from "../teams/transaction";
import { requireConversation } from "./access";
import { MESSAGE_JSON } from "./message-json";

function queryConversations(db: DatabaseClient, userId: string, condition: Prisma.Sql) {
  return db.$queryRaw<Conversation[]>`
    SELECT conversation.id, conversation."teamId", kind::text,
      coalesce("lastReadSequence", 0) AS "lastReadSequence",
      (SELECT jsonb_build_object('userId', id, 'displayName', name, 'isActive', status = 'active')
        FROM "User" JOIN "Membership" ON "userId" = id AND "teamId" = conversation."teamId"
        WHERE id = ANY("participantIds") AND id <> viewer."userId") AS peer,
      (SELECT ${MESSAGE_JSON} WHERE message.id IS NOT NULL) AS "lastMessage",
      (SELECT count(*)::int FROM (
          SELECT * FROM "Message"
          WHERE "conversationId" = conversation.id AND sequence > coalesce("lastReadSequence", 0)
          ORDER BY sequence DESC LIMIT ${MAX_UNREAD_COUNT}
        ) unread
        WHERE "authorId" <> viewer."userId" AND "deletedAt" IS NULL
          AND "createdAt" >= viewer."joinedAt") AS "unreadCount"
    FROM "Conversation" conversation
    JOIN "Membership" viewer
      ON viewer."teamId" = conversation."teamId" AND viewer."userId" = ${userId}::uuid
    LEFT JOIN "ConversationMember" reader
      ON reader."conversationId" = conversation.id AND reader."userId" = viewer."userId"
    LEFT JOIN LATERAL (
      SELECT * FROM "Message" WHERE "conversationId" = conversation.id
      ORDER BY sequence DESC LIMIT 1
    ) message ON TRUE
    WHERE ${condition} AND (kind = 'team' OR viewer."userId" = ANY("participantIds"))
    ORDER BY conversation.kind, message.sequence DESC NULLS LAST, conversation.id`;
}

/** The team channel, then the user's direct conversations, most recently active first. */
export async function listConversations(
  context: UserContext,
  teamId: string,
): Promise<Conversation[]> {
  await requireMember(context, teamId);
  const condition = Prisma.sql`conversation."teamId" = ${teamId}::uuid`;
  return queryConversations(context.db, context.userId, condition);
}

/** Returns the user's direct conversation with `peerId`, creating it if there is none. */
export function openDirectConversation(
  context: UserContext,
  teamId: string,
  peerId: string,
): Promise<Conversation> {
  const { userId } = context;
  return runMemberTransaction(context, teamId, async (transaction) => {
    const { db } = transaction;
    if (peerId === userId) throw new ValidationError("Choose someone other than yourself");
    await getActiveMember(transaction, peerId);
    const participantIds = [userId, peerId].sort();
    const { count } = await db.conversation.createMany({
      data: { teamId, kind: "direct", participantIds },
      skipDuplicates: true,
    });
    if (count > 0) emitEvent(transaction, { type: "conversations.changed" }, participantIds);
    const [conversation] = await queryConversations(
      db,
      userId,
      Prisma.sql`
        conversation."teamId" = ${teamId}::uuid AND "participantIds" = ${participantIds}::uuid[]`,
    );
    if (!conversation) throw new NotFoundError("conversation");
    return conversation;
  });
}

/** Moves the user's read position forward to `sequence`, and tells their other devices. */
export async function markConversationRead(
  context: UserContext,
  conversationId: string,
  sequence: number,
): Promise<void> {
  const { userId } = context;
  const { teamId } = await requireConversation(context, conversationId);
  await runMemberTransaction(context, teamId, async (transaction) => {
    const lastReadSequence = Math.min(sequence, transaction.team.eventSequence);
    const rowCount = await transaction.db.$executeRaw`
      INSERT INTO "ConversationMember" AS reader ("conversationId", "userId", "lastReadSequence")
      VALUES (${conversationId}::uuid, ${userId}::uuid, ${lastReadSequence}::int)
      ON CONFLICT ("conversationId", "userId") DO UPDATE
      SET "lastReadSequence" = excluded."lastReadSequence"
      WHERE reader."lastReadSequence" < excluded."lastReadSequence"`;
    if (rowCount === 0) return;
    const event = { type: "conversation.read", conversationId, lastReadSequence } as const;
    emitEvent(transaction, event, [userId]);
  });
}

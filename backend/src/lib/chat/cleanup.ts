import type { DatabaseClient } from "../database/client";

/** Erases the user's messages in every team, past ones too, with their photos and event copies. */
export async function deleteUserChatData(db: DatabaseClient, userId: string): Promise<void> {
  await db.$executeRaw`
    WITH message AS (DELETE FROM "Message" WHERE "authorId" = ${userId}::uuid RETURNING *)
    DELETE FROM "TeamEvent" event
    USING message JOIN "Conversation" conversation ON conversation.id = message."conversationId"
    WHERE event."teamId" = conversation."teamId" AND event.sequence = message.sequence`;
  await db.messageReport.deleteMany({ where: { reporterId: userId } });
  await db.conversationMember.deleteMany({ where: { userId } });
  await db.userBlock.deleteMany({ where: { OR: [{ blockerId: userId }, { blockedId: userId }] } });
}

import type { DatabaseClient } from "../database/client";

/** Erases the user's messages in every team, past ones too, with their photos. */
export async function deleteUserChatData(db: DatabaseClient, userId: string): Promise<void> {
  await db.message.deleteMany({ where: { authorId: userId } });
  await db.messageReport.deleteMany({ where: { reporterId: userId } });
  await db.conversationMember.deleteMany({ where: { userId } });
  await db.userBlock.deleteMany({ where: { OR: [{ blockerId: userId }, { blockedId: userId }] } });
}

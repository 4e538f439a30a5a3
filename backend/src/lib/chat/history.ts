import { MESSAGE_PAGE_SIZE, type Message } from "@rotapin/core/schemas/chat";
import type { UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { NotFoundError } from "../errors";
import { requireConversation } from "./access";
import { MESSAGE_JSON } from "./message-json";

async function queryNewestMessages(db: DatabaseClient, condition: Prisma.Sql) {
  const rows = await db.$queryRaw<{ message: Message }[]>`
    SELECT ${MESSAGE_JSON} AS message FROM (
      SELECT * FROM "Message" WHERE ${condition} ORDER BY sequence DESC LIMIT ${MESSAGE_PAGE_SIZE}
    ) message
    ORDER BY sequence`;
  return rows.map(({ message }) => message);
}

/** The newest page of messages, or the page that precedes `beforeSequence`. Oldest first. */
export async function listMessages(
  context: UserContext,
  conversationId: string,
  beforeSequence?: number,
): Promise<Message[]> {
  await requireConversation(context, conversationId);
  return queryNewestMessages(
    context.db,
    Prisma.sql`"conversationId" = ${conversationId}::uuid
      ${beforeSequence === undefined ? Prisma.empty : Prisma.sql`AND sequence < ${beforeSequence}::int`}`,
  );
}

/** Returns a message of any team; the caller authorizes. */
export async function getMessage(db: DatabaseClient, messageId: string): Promise<Message> {
  const [message] = await queryNewestMessages(db, Prisma.sql`id = ${messageId}::uuid`);
  if (!message) throw new NotFoundError("message");
  return message;
}

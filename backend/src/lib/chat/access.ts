import type { UserContext } from "../../context";
import type { Conversation as ConversationRecord } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { ForbiddenError, NotFoundError } from "../errors";
import { requireMember, type Actor } from "../teams/access";

/** The audience of a conversation's events, in the form that `emitEvent` takes. */
export function getAudience({ kind, participantIds }: ConversationRecord): string[] | undefined {
  return kind === "direct" ? participantIds : undefined;
}

export function assertParticipant(conversation: ConversationRecord, { userId }: Actor): void {
  if (getAudience(conversation)?.includes(userId) === false) throw new ForbiddenError();
}

/** Returns a conversation that the user may see. */
export async function requireConversation(
  context: UserContext,
  conversationId: string,
): Promise<ConversationRecord> {
  const conversation = await context.db.conversation.findUnique({ where: { id: conversationId } });
  if (!conversation) throw new NotFoundError("conversation");
  assertParticipant(conversation, await requireMember(context, conversation.teamId));
  return conversation;
}

/** Returns a message of any team with its conversation; the caller authorizes. */
export async function getMessageRecord(db: DatabaseClient, messageId: string) {
  const message = await db.message.findUnique({
    where: { id: messageId },
    include: { conversation: true },
  });
  if (!message) throw new NotFoundError("message");
  return message;
}

/** Admins moderate the team channel, and a direct message only while it is reported. */
export async function canModerate(
  db: DatabaseClient,
  actor: Actor,
  message: { id: string; conversation: ConversationRecord },
): Promise<boolean> {
  if (actor.role !== "admin") return false;
  if (message.conversation.kind === "team") return true;
  return (await db.messageReport.count({ where: { messageId: message.id } })) > 0;
}

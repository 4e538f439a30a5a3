import { randomUUID } from "node:crypto";
import type { DatabaseClient } from "../database/client";
import { ApiError, ConflictError, ForbiddenError, NotFoundError } from "../errors";
import type { MemberTransaction } from "../teams/transaction";
import { buildSendStatement, type NewMessage, type SendRow } from "./send-statement";

export type MessageInput = Omit<NewMessage, "messageId" | "authorId"> & { messageId?: string };

export interface SendResult {
  /** False for a retry of a stored message. */
  isNew: boolean;
}

const REJECTION_ERRORS = {
  unknownShift: () => new NotFoundError("shift"),
  peerLeft: () => new ConflictError("PEER_LEFT", "This person is no longer in the team"),
  blocked: () => new ApiError(403, "BLOCKED", "You can't send direct messages to this person"),
};

export function buildNewMessage(authorId: string, input: MessageInput): NewMessage {
  return { ...input, authorId, messageId: input.messageId ?? randomUUID() };
}

/** Throws the error for a message that the send statement refused. */
export async function checkSendRow(
  db: DatabaseClient,
  { messageId, authorId, conversationId }: NewMessage,
  row: SendRow | undefined,
): Promise<SendResult> {
  if (!row) throw new ForbiddenError();
  if (row.rejection) throw REJECTION_ERRORS[row.rejection]();
  const retryCondition = { id: messageId, authorId, conversationId };
  if (!row.isNew && (await db.message.count({ where: retryCondition })) === 0) {
    throw new ConflictError("DUPLICATE_MESSAGE_ID", "Another message already has this id");
  }
  return { isNew: row.isNew };
}

/** Sends a message from the actor that commits together with the transaction's other writes. */
export async function sendMessageInTransaction(
  { db, actor, now }: MemberTransaction,
  input: MessageInput,
): Promise<SendResult> {
  const message = buildNewMessage(actor.userId, input);
  const [row] = await db.$queryRaw<SendRow[]>(buildSendStatement([message], now));
  return checkSendRow(db, message, row);
}

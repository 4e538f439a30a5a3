import type { Message } from "@rotapin/core/schemas/chat";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import type { OutgoingMessage } from "@/lib/state/chat-store";

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export interface StoredMessageRow {
  kind: "stored";
  message: Message;
  /** The message's date, if it is the first message of that day. */
  separatorDate: string | null;
  /** False when it closely follows a message by the same author, and shares that one's heading. */
  isGroupStart: boolean;
}

export type MessageRow = StoredMessageRow | { kind: "outgoing"; message: OutgoingMessage };

/** The stored `messages`, oldest first, followed by the outgoing ones that are not among them. */
export function buildMessageRows(
  messages: Message[],
  outgoingMessages: OutgoingMessage[],
  timeZone: string,
): MessageRow[] {
  const dates = messages.map(({ createdAt }) => toWallTime(createdAt, timeZone).date);
  const storedRows = messages.map((message, index): MessageRow => {
    const previous = messages[index - 1];
    const separatorDate = dates[index] === dates[index - 1] ? null : (dates[index] ?? null);
    const isGroupStart =
      separatorDate !== null ||
      previous?.authorId !== message.authorId ||
      Date.parse(message.createdAt) - Date.parse(previous.createdAt) > MAX_GROUP_GAP_MS;
    return { kind: "stored", message, separatorDate, isGroupStart };
  });
  const outgoingRows = outgoingMessages
    .filter((outgoing) => !messages.some(({ id }) => id === outgoing.id))
    .map((message): MessageRow => ({ kind: "outgoing", message }));
  return [...storedRows, ...outgoingRows];
}

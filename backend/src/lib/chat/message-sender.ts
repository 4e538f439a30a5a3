import { setTimeout as sleep } from "node:timers/promises";
import type { ServerContext } from "../../context";
import { BatchQueue } from "../batch-queue";
import { queryPrepared } from "../database/client";
import { buildNewMessage, checkSendRow, type MessageInput, type SendResult } from "./send";
import { buildSendStatement, type NewMessage, type SendRow } from "./send-statement";

/** While several sockets are sending, this pause lets the next batch grow. */
const BUSY_PAUSE_MS = 50;

export type MessageSender = (authorId: string, input: MessageInput) => Promise<SendResult>;

interface QueuedMessage {
  message: NewMessage;
  resolve(row: SendRow | undefined): void;
}

/**
 * Stores concurrent messages with one statement and one commit. A batch never waits for a team's
 * lock, so one team cannot delay another; a message that its batch did not handle is sent alone.
 */
export function createMessageSender(context: ServerContext): MessageSender {
  const { db, pool, lockQueue, clock, logger } = context;
  const queue = new BatchQueue<QueuedMessage>(logger, async (batch) => {
    const messages = batch.map(({ message }) => message);
    const statement = buildSendStatement(messages, clock.now(), { skipLockedTeams: true });
    const rows = await queryPrepared<SendRow>(pool, "sendMessageBatch", statement).catch(
      (error) => {
        logger.warn({ err: error }, "Message batch failed");
        return [];
      },
    );
    const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
    batch.forEach(({ resolve }, index) => resolve(rowsByIndex.get(index)));
    if (batch.length > 1) await sleep(BUSY_PAUSE_MS);
  });

  /** Waits its turn in this process, so that a locked team's senders cannot fill the pool. */
  function sendAlone(message: NewMessage) {
    return lockQueue.runExclusively(message.conversationId, async () => {
      const statement = buildSendStatement([message], clock.now());
      const [row] = await queryPrepared<SendRow>(pool, "sendMessage", statement);
      return row;
    });
  }

  return async (authorId, input) => {
    const message = buildNewMessage(authorId, input);
    const row = await new Promise<SendRow | undefined>((resolve) =>
      queue.add({ message, resolve }),
    );
    return checkSendRow(db, message, row ?? (await sendAlone(message)));
  };
}

import { idSchema } from "@rotapin/core/schemas/common";
import { clientFrameSchema, type ClientFrame } from "@rotapin/core/schemas/frames";
import { parseJson } from "@rotapin/core/text/json";
import * as z from "zod";
import { toApiError } from "../../middleware/errors";
import type { MessageSender } from "../chat/message-sender";
import { ValidationError } from "../errors";
import type { Logger } from "../logger";
import type { Connection } from "./connection";

const identifiedFrameSchema = z.object({ messageId: idSchema });

function validateFrame(value: unknown): ClientFrame {
  const result = clientFrameSchema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (!issue?.path.length) throw new ValidationError("A frame must be a JSON object");
  throw new ValidationError(`${issue.path.join(".")}: ${issue.message}`);
}

async function executeFrame(
  sendMessage: MessageSender,
  connection: Connection,
  frame: ClientFrame,
) {
  if (frame.type === "ping") return connection.sendFrame({ type: "pong" });
  const { messageId } = frame;
  // A new message is acknowledged by its own event, which also reaches its author.
  const { isNew } = await sendMessage(connection.session.userId, frame);
  if (!isNew && messageId) connection.sendFrame({ type: "duplicate", messageId });
}

/** Handles one frame from a client. Never rejects: a failure becomes an error frame. */
export async function handleClientFrame(
  { logger, sendMessage }: { logger: Logger; sendMessage: MessageSender },
  connection: Connection,
  text: string,
): Promise<void> {
  const value = parseJson(text);
  try {
    await executeFrame(sendMessage, connection, validateFrame(value));
  } catch (error) {
    const { status, code, message } = toApiError(error);
    if (status >= 500) logger.error({ err: error }, "Frame failed");
    const messageId = identifiedFrameSchema.safeParse(value).data?.messageId;
    connection.sendFrame({ type: "error", code, message, messageId });
  }
}

import { randomUUID } from "node:crypto";
import type { Message } from "@rotapin/core/schemas/chat";
import sharp from "sharp";
import type { UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import { queryPrepared } from "../database/client";
import { NotFoundError } from "../errors";
import { sanitizePhoto } from "../images/sanitize-photo";
import type { RateLimit } from "../rate-limiter";
import { requireMember } from "../teams/access";
import { runMemberTransaction } from "../teams/transaction";
import { assertParticipant, canModerate, getMessageRecord, requireConversation } from "./access";
import { getMessage } from "./history";
import { sendMessageInTransaction } from "./send";

const PREVIEW_EDGE_PIXELS = 720;
const PHOTOS_PER_USER: RateLimit = { name: "chatPhotos", maxCount: 60, windowSeconds: 3600 };

interface PhotoMessageInput {
  conversationId: string;
  bytes: Uint8Array;
  body: string;
  messageId?: string;
}

async function createPreview(bytes: Uint8Array) {
  const preview = await sharp(bytes)
    .resize(PREVIEW_EDGE_PIXELS, PREVIEW_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
  return new Uint8Array(preview);
}

/** A retry with the same `messageId` returns the stored message. */
export async function sendPhotoMessage(
  context: UserContext,
  { conversationId, bytes: uploadedBytes, body, messageId = randomUUID() }: PhotoMessageInput,
): Promise<Message> {
  const { teamId } = await requireConversation(context, conversationId);
  await context.rateLimiter.consume(PHOTOS_PER_USER, context.userId);
  const { bytes, contentType, width, height } = await sanitizePhoto(uploadedBytes);
  const previewJpeg = await createPreview(bytes);

  return runMemberTransaction(context, teamId, async (transaction) => {
    const { db } = transaction;
    const input = { messageId, conversationId, body, photo: { width, height } };
    const { isNew } = await sendMessageInTransaction(transaction, input);
    if (isNew) {
      const data = { messageId, contentType, bytes, previewJpeg };
      await db.messagePhoto.create({ data, select: { messageId: true } });
    }
    return getMessage(db, messageId);
  });
}

/** Returns the message's team if the user may see its conversation or must judge a report of it. */
async function authorizePhotoRead(context: UserContext, messageId: string): Promise<string> {
  const message = await getMessageRecord(context.db, messageId);
  const { conversation } = message;
  const actor = await requireMember(context, conversation.teamId);
  if (!(await canModerate(context.db, actor, message))) assertParticipant(conversation, actor);
  return conversation.teamId;
}

/** Reads through the driver, because Prisma blocks the event loop while it re-encodes megabytes. */
async function readPhoto(context: UserContext, messageId: string, column: "bytes" | "previewJpeg") {
  const teamId = await authorizePhotoRead(context, messageId);
  const [photo] = await queryPrepared<{ bytes: Uint8Array<ArrayBuffer>; contentType: string }>(
    context.pool,
    `readPhoto.${column}`,
    Prisma.sql`
      SELECT "${Prisma.raw(column)}" AS bytes, "contentType" FROM "MessagePhoto"
      WHERE "messageId" = ${messageId}::uuid`,
  );
  if (!photo) throw new NotFoundError("photo");
  return { teamId, ...photo };
}

export function getMessagePhoto(context: UserContext, messageId: string) {
  return readPhoto(context, messageId, "bytes");
}

export async function getMessagePhotoPreview(context: UserContext, messageId: string) {
  const { bytes } = await readPhoto(context, messageId, "previewJpeg");
  return { bytes, contentType: "image/jpeg" };
}

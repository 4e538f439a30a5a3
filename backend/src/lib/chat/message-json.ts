import { Prisma } from "../../generated/prisma/client";

/** The only message serializer: a `Message` as jsonb, from a row that is aliased `message`. */
export const MESSAGE_JSON = Prisma.sql`
  jsonb_build_object(
    'id', message.id,
    'conversationId', message."conversationId",
    'sequence', message.sequence,
    'authorId', message."authorId",
    'authorName', (SELECT name FROM "User" WHERE id = message."authorId"),
    'body', message.body,
    'shiftId', message."shiftId",
    'swapRequestId', message."swapRequestId",
    'photo', message."photoSize",
    'isDeleted', message."deletedAt" IS NOT NULL,
    'createdAt', to_char(message."createdAt", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  )`;

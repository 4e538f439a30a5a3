import * as z from "zod";
import { MAX_MESSAGE_LENGTH } from "../limits";
import { createNullableTextSchema, createTextSchema, idSchema, instantSchema } from "./common";

export const MESSAGE_PAGE_SIZE = 50;
/** Unread messages are counted among this many of the newest, so the count has a fixed cost. */
export const MAX_UNREAD_COUNT = 100;
const MAX_REPORT_REASON_LENGTH = 300;

export const sequenceSchema = z.int32().min(0);
export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** A deleted message keeps its position in the conversation and loses its content. */
export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** The number of the team event that announced the message. It orders a conversation. */
  sequence: sequenceSchema,
  authorId: idSchema,
  authorName: z.string(),
  body: z.string(),
  shiftId: idSchema.nullable(),
  swapRequestId: idSchema.nullable(),
  photo: z.object({ width: z.int(), height: z.int() }).nullable(),
  isDeleted: z.boolean(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const personSchema = z.object({ userId: idSchema, displayName: z.string() });
export type Person = z.infer<typeof personSchema>;

/** A conversation as one of its participants sees it. */
export const conversationSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  kind: z.enum(["team", "direct"]),
  /** The other participant of a direct conversation. */
  peer: personSchema.extend({ isActive: z.boolean() }).nullable(),
  lastMessage: messageSchema.nullable(),
  lastReadSequence: sequenceSchema,
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const reportMessageSchema = z.object({
  reason: createNullableTextSchema(MAX_REPORT_REASON_LENGTH).optional(),
});

export const reportedMessageSchema = z.object({
  message: messageSchema,
  conversationKind: conversationSchema.shape.kind,
  reports: z.array(z.object({ reporterName: z.string(), reason: z.string().nullable() })),
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;

export const chatEventSchemas = [
  messageSchema.extend({ type: z.literal("message") }),
  z.object({ type: z.literal("message.deleted"), message: messageSchema }),
  z.object({
    type: z.literal("conversation.read"),
    conversationId: idSchema,
    lastReadSequence: sequenceSchema,
  }),
  z.object({ type: z.literal("conversations.changed") }),
  z.object({ type: z.literal("messageReports.changed") }),
] as const;

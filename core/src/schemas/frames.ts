import * as z from "zod";
import { messageBodySchema, sequenceSchema } from "./chat";
import { idSchema } from "./common";
import { teamEventSchema } from "./events";

export const SOCKET_PATH = "/chat";
/** Browsers cannot set headers, so they offer this subprotocol and then the token as another. */
export const SOCKET_PROTOCOL = "rotapin";
/** Followed by the session token in base64url. */
export const TOKEN_PROTOCOL_PREFIX = "bearer.";
/** The query parameter in which a resuming client sends its `TeamSequences` as JSON. */
export const RESUME_PARAMETER = "after";

export const CloseCode = {
  goingAway: 1001,
  tryAgainLater: 1013,
  badRequest: 4400,
  unauthorized: 4401,
  rateLimited: 4429,
} as const;

/** An event sequence number for each team id. */
export const teamSequencesSchema = z.record(idSchema, sequenceSchema);
export type TeamSequences = z.infer<typeof teamSequencesSchema>;

const sendFrameSchema = z
  .object({
    type: z.literal("send"),
    conversationId: idSchema,
    body: messageBodySchema,
    shiftId: idSchema.nullish(),
    /** Becomes the message's id, so that a retry stores no second copy. */
    messageId: idSchema.optional(),
  })
  .refine(({ body, shiftId }) => body || shiftId, { path: ["body"], error: "Write a message" });

export const clientFrameSchema = z.discriminatedUnion("type", [
  sendFrameSchema,
  z.object({ type: z.literal("ping") }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const eventFrameSchema = teamEventSchema.and(
  z.object({ teamId: idSchema, sequence: sequenceSchema }),
);
export type EventFrame = z.infer<typeof eventFrameSchema>;

const controlFrameSchema = z.discriminatedUnion("type", [
  /** Every subscribed team with its latest event. Sent on resuming, and when the teams change. */
  z.object({ type: z.literal("subscribed"), sequences: teamSequencesSchema }),
  z.object({ type: z.literal("pong") }),
  /** The reply to a retry of a message that is already stored. */
  z.object({ type: z.literal("duplicate"), messageId: idSchema }),
  z.object({
    type: z.literal("error"),
    code: z.string(),
    message: z.string(),
    messageId: idSchema.optional(),
  }),
]);

export const serverFrameSchema = z.union([eventFrameSchema, controlFrameSchema]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

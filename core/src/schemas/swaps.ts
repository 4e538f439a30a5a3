import * as z from "zod";
import { MAX_REQUEST_NOTE_LENGTH } from "../swaps/limits";
import { createNullableTextSchema, idSchema, instantInputSchema, instantSchema } from "./common";
import { shiftStateSchema, shiftVersionSchema } from "./shifts";

export const REQUEST_TYPES = ["swap", "cover", "openShift"] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_ACTIONS = [
  "cancel",
  "withdraw",
  "decline",
  "reject",
  "offer",
  "accept",
  "approve",
] as const;
export type RequestAction = (typeof REQUEST_ACTIONS)[number];

/** A shift as it was when requested. Edits cancel a request, so it is current until that closes. */
export const shiftSnapshotSchema = shiftStateSchema.pick({
  start: true,
  end: true,
  roleLabel: true,
});
export type ShiftSnapshot = z.infer<typeof shiftSnapshotSchema>;

export const swapRequestSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  type: z.enum(REQUEST_TYPES),
  status: z.enum(["open", "offered", "accepted", "approved", "rejected", "cancelled", "expired"]),
  shiftId: idSchema,
  shift: shiftSnapshotSchema,
  /** The first or last part of the shift that a cover is limited to; null for the whole shift. */
  part: shiftStateSchema.pick({ start: true, end: true }).nullable(),
  /** The shift that was created for `part` on completion. */
  partShiftId: idSchema.nullable(),
  targetShiftId: idSchema.nullable(),
  targetShift: shiftSnapshotSchema.nullable(),
  requesterId: idSchema,
  requesterName: z.string(),
  targetUserId: idSchema.nullable(),
  targetUserName: z.string().nullable(),
  takerId: idSchema.nullable(),
  takerName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
  /** The start of the earlier shift. */
  expiresAt: instantSchema,
  /** When the shifts were reassigned; null if they were not. */
  completedAt: instantSchema.nullable(),
  /** Null while the request is unfinished. */
  closedAt: instantSchema.nullable(),
  /** Whose action closed the request, such as the approving admin. */
  closedById: idSchema.nullable(),
  closedByName: z.string().nullable(),
  /** Set if the request was cancelled automatically. */
  cancelReason: z.enum(["shiftEdited", "shiftDeleted", "memberLeft"]).nullable(),
});
export type SwapRequest = z.infer<typeof swapRequestSchema>;

export const requestNoteSchema = createNullableTextSchema(MAX_REQUEST_NOTE_LENGTH);

/** A request that names a version is refused if the shift has changed since that version. */
const requestInputSchema = z.object({
  shiftId: idSchema,
  shiftVersion: shiftVersionSchema.optional(),
});

export const createRequestSchema = z.discriminatedUnion("type", [
  requestInputSchema.extend({
    type: z.literal("swap"),
    targetShiftId: idSchema,
    targetShiftVersion: shiftVersionSchema.optional(),
  }),
  requestInputSchema.extend({
    type: z.literal("cover"),
    part: z.object({ start: instantInputSchema, end: instantInputSchema }).nullish(),
    note: requestNoteSchema.optional(),
  }),
  requestInputSchema.extend({ type: z.literal("openShift"), note: requestNoteSchema.optional() }),
]);
export type CreateRequestInput = z.infer<typeof createRequestSchema>;

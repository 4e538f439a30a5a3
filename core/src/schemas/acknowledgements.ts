import * as z from "zod";
import { MAX_TEAM_MEMBERS } from "../limits";
import { changeSummarySchema } from "./alerts";
import { idSchema, instantSchema } from "./common";

const MAX_CHANGES_PER_REQUEST = 100;

/** One person's confirmation of one history entry. */
export const acknowledgementSchema = z.object({
  changeId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  /** Null until the person confirms. */
  acknowledgedAt: instantSchema.nullable(),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const acknowledgeChangesSchema = z.object({
  changeIds: z.array(idSchema).min(1).max(MAX_CHANGES_PER_REQUEST),
});

export const unconfirmedMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** The net change to each of the nearest shifts. */
  changes: z.array(changeSummarySchema),
  shiftCount: z.int(),
  /** True if the person turned change alerts off, so a nudge only reaches their inbox. */
  isMuted: z.boolean(),
  nudgedAt: instantSchema.nullable(),
});
export type UnconfirmedMember = z.infer<typeof unconfirmedMemberSchema>;

export const nudgeSchema = z.object({ userIds: z.array(idSchema).min(1).max(MAX_TEAM_MEMBERS) });

import * as z from "zod";
import { idSchema, instantSchema, localDateSchema } from "./common";
import { shiftChangeSchema, shiftStateSchema } from "./shifts";

export const MAX_INBOX_ALERTS = 100;

/** What opens when an alert is tapped. */
export const alertTargetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("shift"), shiftId: idSchema }),
  z.object({ screen: z.literal("swaps"), tab: z.enum(["open", "mine", "approval"]) }),
  z.object({ screen: z.literal("schedule"), date: localDateSchema.optional() }),
  z.object({ screen: z.enum(["timeOff", "messageReports"]) }),
]);

/** An alert that is not a shift change. Times are data, so each reader gets their clock format. */
const noticeSchema = z.object({
  title: z.string(),
  detail: z.string().optional(),
  interval: z.object({ start: instantSchema, end: instantSchema }).optional(),
  /** The shift that `interval` is from. If it changes later, the alert also states the new time. */
  shiftId: idSchema.optional(),
  /** True if it concerns the recipient's own shift, so it is also sent by e-mail or SMS if unseen. */
  isAboutOwnShift: z.boolean().optional(),
  target: alertTargetSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

const shiftSummarySchema = shiftStateSchema.omit({ notes: true, printedName: true });
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;

/** A history entry without names or free-text notes. */
export const changeSummarySchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  before: shiftSummarySchema.nullable(),
  after: shiftSummarySchema.nullable(),
  hasNewNotes: z.boolean(),
});
export type ChangeSummary = z.infer<typeof changeSummarySchema>;

const alertCauseSchema = z.enum([...shiftChangeSchema.shape.cause.options, "nudge"]);
export type AlertCause = z.infer<typeof alertCauseSchema>;

/** The stored form of an alert. Its lists are truncated, nearest shift first. */
export const alertContentSchema = z.object({
  version: z.literal(1),
  /** The team's zone when the alert was created. */
  timeZone: z.string(),
  /** Null if the alert has only notices. */
  cause: alertCauseSchema.nullable(),
  ownChanges: z.array(changeSummarySchema),
  ownChangeCount: z.int(),
  /** How many of `ownChangeCount` gave the recipient a shift. */
  newShiftCount: z.int(),
  /** Changes to other people's shifts: a co-worker's new time, or a gap for an admin to fill. */
  teamChanges: z.array(changeSummarySchema),
  notices: z.array(noticeSchema),
  isTruncated: z.boolean(),
});
export type AlertContent = z.infer<typeof alertContentSchema>;

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  teamId: idSchema,
  teamName: z.string(),
  teamTimeZone: z.string(),
  actorName: z.string().nullable(),
  /** `title` and `body` use the clock format that the recipient's device last reported. */
  title: z.string(),
  body: z.string(),
  target: alertTargetSchema,
  /** Null unless the alert is about exactly one shift. */
  shiftId: idSchema.nullable(),
  content: alertContentSchema,
  /** The current display names of the assignees in `content`, by user id. */
  names: z.record(z.string(), z.string()),
  /** The shifts in `content` that changed after the alert, by id. Null means deleted. */
  updatedShifts: z.record(z.string(), shiftSummarySchema.nullable()),
  /** The changes in `content` that the recipient has yet to confirm. */
  unconfirmedChangeIds: z.array(idSchema),
  createdAt: instantSchema,
  /** When a foreground app showed it. A muted alert counts as seen from its creation. */
  seenAt: instantSchema.nullable(),
  /** When the recipient opened it, in the inbox or from its notification. */
  readAt: instantSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertIdsSchema = z.object({ alertIds: z.array(idSchema).max(MAX_INBOX_ALERTS) });

export const alertEventSchemas = [
  /** `alert` is set when the change is a new alert. */
  z.object({ type: z.literal("alerts.changed"), alert: alertSchema.optional() }),
  z.object({ type: z.literal("acknowledgements.changed") }),
  z.object({ type: z.literal("preferences.changed") }),
] as const;

import * as z from "zod";
import { idSchema, instantSchema } from "./common";

/** What opens when an alert is tapped. */
export const alertTargetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("shift"), shiftId: idSchema }),
  z.object({ screen: z.literal("swaps"), tab: z.enum(["open", "mine", "approval"]) }),
  z.object({ screen: z.enum(["schedule", "timeOff", "messageReports"]) }),
]);

/** An alert that is not a shift change. Times are data, so each reader gets their clock format. */
export const noticeSchema = z.object({
  title: z.string(),
  detail: z.string().optional(),
  interval: z.object({ start: instantSchema, end: instantSchema }).optional(),
  /** True if it concerns the recipient's own shift, so it is also sent by e-mail or SMS if unseen. */
  isAboutOwnShift: z.boolean().optional(),
  target: alertTargetSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const alertEventSchemas = [z.object({ type: z.literal("alerts.changed") })] as const;

import * as z from "zod";
import { idSchema, instantSchema } from "./common";

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_SCHEDULED_REMINDERS = 60;

/** The reminder of a shift that has not started, with what the device needs to word it. */
export const reminderSchema = z.object({
  shiftId: idSchema,
  shiftVersion: z.int(),
  fireAt: instantSchema,
  start: instantSchema,
  end: instantSchema,
  roleLabel: z.string().nullable(),
  teamId: idSchema,
  teamName: z.string(),
  timeZone: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;

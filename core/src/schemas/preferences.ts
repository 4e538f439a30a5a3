import * as z from "zod";

export const REMINDER_LEAD_MINUTES = [15, 30, 60, 120] as const;

export const preferencesSchema = z.object({
  /** Null turns reminders off. */
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).nullable(),
  notifyChanges: z.boolean(),
  notifyChat: z.boolean(),
  /** Whether an unseen alert about the user's own shift is sent by e-mail or SMS. */
  notifyFallback: z.boolean(),
  /** The clock format that the user's device last reported. */
  uses24HourClock: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const updatePreferencesSchema = preferencesSchema.partial();

export const DEFAULT_PREFERENCES: Preferences = {
  reminderLeadMinutes: 60,
  notifyChanges: true,
  notifyChat: true,
  notifyFallback: true,
  uses24HourClock: true,
};

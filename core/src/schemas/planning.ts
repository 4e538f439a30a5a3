import * as z from "zod";
import { MAX_SHIFT_RANGE_DAYS, MAX_SHIFTS_PER_BATCH } from "../limits";
import { countRangeDays } from "../planning/date-ranges";
import {
  MAX_REPEAT_DATES,
  MAX_TIME_OFF_DAYS,
  MAX_TIME_OFF_REASON_LENGTH,
} from "../planning/limits";
import { getWeekday } from "../time/calendar";
import { createNullableTextSchema, idSchema, instantSchema, localDateSchema } from "./common";
import { shiftVersionSchema } from "./shifts";

function createDateRangeSchema(maxDayCount: number) {
  return z
    .object({ startDate: localDateSchema, endDate: localDateSchema })
    .superRefine((range, context) => {
      const addIssue = (message: string) =>
        context.addIssue({ code: "custom", path: ["endDate"], message });
      const dayCount = countRangeDays(range);
      if (dayCount < 1) addIssue("Can't be before the first day");
      if (dayCount > maxDayCount) addIssue(`Choose ${maxDayCount} days or fewer`);
    });
}

export const copyWeekSchema = z
  .object({
    sourceWeekStart: localDateSchema,
    targetWeekStart: localDateSchema,
    /** Shifts of the source week to leave out. */
    excludedShiftIds: z.array(idSchema).max(MAX_SHIFTS_PER_BATCH).default([]),
  })
  .refine(
    ({ sourceWeekStart, targetWeekStart }) =>
      sourceWeekStart !== targetWeekStart &&
      getWeekday(sourceWeekStart) === getWeekday(targetWeekStart),
    { path: ["targetWeekStart"], error: "Must be the same weekday in another week" },
  );
export type CopyWeekInput = z.infer<typeof copyWeekSchema>;

export const repeatShiftSchema = z.object({
  version: shiftVersionSchema,
  dates: z.array(localDateSchema).min(1, "Choose at least one day").max(MAX_REPEAT_DATES),
});
export type RepeatShiftInput = z.infer<typeof repeatShiftSchema>;

export const copySummarySchema = z.object({
  createdCount: z.int(),
  /** Copies that were not created because an identical shift exists. */
  skippedCount: z.int(),
  /** Created shifts whose times a clock change moved. */
  adjustedCount: z.int(),
  /** Created shifts that are unassigned because their assignee left the team. */
  unassignedCount: z.int(),
});
export type CopySummary = z.infer<typeof copySummarySchema>;

export const timeOffSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  userId: idSchema,
  userName: z.string(),
  startDate: localDateSchema,
  endDate: localDateSchema,
  status: z.enum(["pending", "approved", "rejected", "cancelled"]),
  /** Null unless the viewer is the person taking the time off or an admin. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type TimeOff = z.infer<typeof timeOffSchema>;

export const createTimeOffSchema = createDateRangeSchema(MAX_TIME_OFF_DAYS).safeExtend({
  /** Defaults to the caller. Only admins may name another member. */
  userId: idSchema.optional(),
  reason: createNullableTextSchema(MAX_TIME_OFF_REASON_LENGTH).optional(),
});
export type CreateTimeOffInput = z.infer<typeof createTimeOffSchema>;

/** Without `endDate`, the range has no upper bound. */
export const timeOffFilterSchema = z.object({
  startDate: localDateSchema,
  endDate: localDateSchema.optional(),
});
export type TimeOffFilter = z.infer<typeof timeOffFilterSchema>;

export const exportFilterSchema = createDateRangeSchema(MAX_SHIFT_RANGE_DAYS).safeExtend({
  assigneeId: idSchema.optional(),
});
export type ExportFilter = z.infer<typeof exportFilterSchema>;

export const scheduleExportSchema = z.object({
  fileName: z.string(),
  csv: z.string(),
  shiftCount: z.int(),
});
export type ScheduleExport = z.infer<typeof scheduleExportSchema>;

/** `url` is null while the user has no feed. */
export const calendarFeedSchema = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

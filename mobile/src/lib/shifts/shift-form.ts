import { idSchema, localDateSchema, localTimeSchema } from "@rotapin/core/schemas/common";
import { notesSchema, roleLabelSchema } from "@rotapin/core/schemas/shifts";
import { getShiftIntervalError } from "@rotapin/core/shifts/rules";
import { addDays } from "@rotapin/core/time/calendar";
import { formatDate, formatWallTime, type TimeDisplay } from "@rotapin/core/time/format";
import type { Interval } from "@rotapin/core/time/intervals";
import { resolveWallInterval, toWallInterval, type WallInterval } from "@rotapin/core/time/zones";
import * as z from "zod";
import type { EditableValues } from "@/lib/offline/queued-edit";

export const wallIntervalSchema = z.object({
  date: localDateSchema,
  start: localTimeSchema,
  end: localTimeSchema,
});

const shiftFieldsSchema = wallIntervalSchema.extend({
  assigneeId: idSchema.nullable(),
  roleLabel: roleLabelSchema,
  notes: notesSchema,
});
export type ShiftFormValues = z.input<typeof shiftFieldsSchema>;

export function toFormValues(shift: EditableValues, timeZone: string): ShiftFormValues {
  return {
    ...toWallInterval(shift, timeZone),
    assigneeId: shift.assigneeId,
    roleLabel: shift.roleLabel ?? "",
    notes: shift.notes ?? "",
  };
}

/** An end at or before the start is on the next day. */
export function getEndDate({ date, start, end }: WallInterval): string {
  return end <= start ? addDays(date, 1) : date;
}

/**
 * Converts the form's times to instants. A time that the user did not change keeps its instant
 * from `original`, which may be the second occurrence of an hour that a clock change repeats.
 */
export function resolveFormInterval(values: WallInterval, timeZone: string, original?: Interval) {
  const resolved = resolveWallInterval(values, timeZone);
  if (!original) return resolved;
  const unchanged = resolveWallInterval(toWallInterval(original, timeZone), timeZone);
  return {
    start: resolved.start === unchanged.start ? original.start : resolved.start,
    end: resolved.end === unchanged.end ? original.end : resolved.end,
    skippedTime: resolved.skippedTime,
  };
}

/** Validates the form and outputs the shift's values with instants. */
export function createShiftFormSchema(display: TimeDisplay, original?: Interval) {
  return shiftFieldsSchema.transform((values, context): EditableValues => {
    const { skippedTime, ...interval } = resolveFormInterval(values, display.timeZone, original);
    const intervalError = getShiftIntervalError(interval);
    if (skippedTime) {
      const time = formatWallTime(values[skippedTime], display.uses24HourClock);
      const date = formatDate(skippedTime === "start" ? values.date : getEndDate(values));
      const message = `There is no ${time} on ${date}, because the clocks go forward`;
      context.addIssue({ code: "custom", path: [skippedTime], message });
    } else if (intervalError) {
      context.addIssue({ code: "custom", path: ["end"], message: intervalError });
    }
    const { assigneeId, roleLabel, notes } = values;
    return { ...interval, assigneeId, roleLabel, notes };
  });
}

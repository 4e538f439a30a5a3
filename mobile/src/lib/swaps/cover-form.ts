import { localTimeSchema } from "@rotapin/core/schemas/common";
import { requestNoteSchema } from "@rotapin/core/schemas/swaps";
import { MIN_SHIFT_PART_MINUTES } from "@rotapin/core/swaps/limits";
import { getShiftPartError } from "@rotapin/core/swaps/shift-parts";
import { getDurationMs, MINUTE_MS, type Interval } from "@rotapin/core/time/intervals";
import { resolveWallInterval, toWallInterval, toWallTime } from "@rotapin/core/time/zones";
import * as z from "zod";

const fieldsSchema = z.object({
  extent: z.enum(["whole", "first", "last"]),
  /** HH:MM in the team's zone: where the first part ends or the last part starts. */
  splitTime: z.string(),
  note: requestNoteSchema,
});
export type CoverFields = z.input<typeof fieldsSchema>;

export function getDefaultCoverFields(shift: Interval, timeZone: string): CoverFields {
  const stepMs = MIN_SHIFT_PART_MINUTES * MINUTE_MS;
  const midpointMs =
    Date.parse(shift.start) + Math.round(getDurationMs(shift) / 2 / stepMs) * stepMs;
  return { extent: "whole", splitTime: toWallTime(new Date(midpointMs), timeZone).time, note: "" };
}

/** The part of `shift` that the fields describe. It is null for the whole shift and on error. */
export function resolveCoverPart(
  shift: Interval,
  { extent, splitTime }: Omit<CoverFields, "note">,
  timeZone: string,
): { part: Interval | null; error: string | null } {
  if (extent === "whole") return { part: null, error: null };
  if (!localTimeSchema.safeParse(splitTime).success) return { part: null, error: "Enter a time" };
  const firstPart = { ...toWallInterval(shift, timeZone), end: splitTime };
  const { end: split, skippedTime } = resolveWallInterval(firstPart, timeZone);
  if (skippedTime) return { part: null, error: "The clocks go forward, so this time is skipped" };

  const part =
    extent === "first" ? { start: shift.start, end: split } : { start: split, end: shift.end };
  const error = getShiftPartError(shift, part);
  return { part: error ? null : part, error };
}

export function createCoverFormSchema(shift: Interval, timeZone: string) {
  return fieldsSchema.transform(({ note, ...fields }, context) => {
    const { part, error } = resolveCoverPart(shift, fields, timeZone);
    if (error) context.addIssue({ code: "custom", path: ["splitTime"], message: error });
    return { part, note };
  });
}

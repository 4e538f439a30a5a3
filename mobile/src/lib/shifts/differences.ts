import type { NamedShiftState } from "@rotapin/core/schemas/shifts";
import {
  formatDateAndTimeRange,
  formatTimeRange,
  type TimeDisplay,
} from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import { getAssigneeName } from "@/lib/format";

export interface Difference {
  field: "time" | "assignee" | "role" | "notes";
  before: string;
  after: string;
}

/** The fields that read differently in `before` and `after`, formatted for display. */
export function listDifferences(
  before: NamedShiftState,
  after: NamedShiftState,
  display: TimeDisplay,
): Difference[] {
  const getDate = (state: NamedShiftState) => toWallTime(state.start, display.timeZone).date;
  const formatInterval =
    getDate(before) === getDate(after) ? formatTimeRange : formatDateAndTimeRange;
  const formatters: [Difference["field"], (state: NamedShiftState) => string][] = [
    ["time", (state) => formatInterval(state, display)],
    ["assignee", getAssigneeName],
    ["role", (state) => state.roleLabel ?? "No role"],
    ["notes", (state) => state.notes ?? "No notes"],
  ];
  return formatters
    .map(([field, formatField]) => ({
      field,
      before: formatField(before),
      after: formatField(after),
    }))
    .filter((difference) => difference.before !== difference.after);
}

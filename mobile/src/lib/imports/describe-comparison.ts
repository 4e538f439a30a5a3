import type { Comparison, ImportRow, WallShift } from "@rotapin/core/schemas/imports";
import { formatDate } from "@rotapin/core/time/format";
import { joinDetails } from "@/lib/format";
import { formatPersonName, formatRowTimes } from "./format";

type ShiftValues = ImportRow | WallShift;

/** The parts of `values` that differ from `reference`. */
function formatDifferences(values: ShiftValues, reference: ShiftValues, uses24HourClock: boolean) {
  const hasOtherTimes = values.start !== reference.start || values.end !== reference.end;
  return joinDetails(
    values.name !== reference.name && formatPersonName(values.name),
    values.date !== reference.date && formatDate(values.date),
    hasOtherTimes && formatRowTimes(values, uses24HourClock),
    values.roleLabel !== reference.roleLabel && values.roleLabel,
  );
}

/** Lines that explain how the published shift relates to the stored shift and to the sheet. */
export function describeComparison(
  { outcome, shift, result, keepsAppEdit }: Comparison,
  row: ImportRow | undefined,
  uses24HourClock: boolean,
): string[] {
  if (!shift) return [];
  if (!row) return outcome === "kept" ? ["Not on this sheet"] : [];
  if (!result) return ["Deleted in the app"];
  if (shift.isDeleted) return ["Was deleted"];

  const notes = [];
  if (outcome === "changed") {
    const previousState = shift.memberId === result.memberId ? "without a role" : "unassigned";
    notes.push(`Was ${formatDifferences(shift, result, uses24HourClock) || previousState}`);
  }
  if (keepsAppEdit) {
    // An uncertain row shows the sheet's values, and any other row shows the result.
    notes.push(
      row.uncertainty
        ? `The app keeps ${formatDifferences(result, row, uses24HourClock) || "no role"}`
        : `The sheet says ${formatDifferences(row, result, uses24HourClock) || row.name}`,
    );
  }
  return notes;
}

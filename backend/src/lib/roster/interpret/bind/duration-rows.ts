import type { Clock } from "../../grammar/clocks";
import { listGroups, listPairs } from "../collections";
import type { Lexicon } from "../lexicon";
import type { ShiftDraft } from "./draft";

const toMinutes = ({ hour, minute }: Clock) => hour * 60 + minute;

/** True if the two values of `lower` add up to the length of `upper`. */
function isBreakdown({ range: upper }: ShiftDraft, { range: lower }: ShiftDraft): boolean {
  return (
    upper.end !== null &&
    lower.end !== null &&
    lower.fragments.length === 2 &&
    toMinutes(lower.start) + toMinutes(lower.end) === toMinutes(upper.end) - toMinutes(upper.start)
  );
}

const hasSeconds = ({ range }: ShiftDraft) => /\d:\d\d:\d\d/.test(range.fragments[0].text);

/** True for a lone value such as "14:15:00" beside the name of a department. */
function isSubtotal(shift: ShiftDraft, lexicon: Lexicon): boolean {
  return !shift.range.end && hasSeconds(shift) && !lexicon.isMember(shift.person?.text ?? "");
}

/** Removes the rows of subtotals, and those with the paid hours and the break under each shift. */
export function removeDurationRows(shifts: ShiftDraft[], lexicon: Lexicon): ShiftDraft[] {
  const breakdowns = new Set(
    listGroups(shifts, ({ day }) => day)
      .flatMap(listPairs)
      .filter(([upper, lower]) => isBreakdown(upper, lower))
      .filter(
        ([upper, { person }]) => person === upper.person || !lexicon.isMember(person?.text ?? ""),
      )
      .map(([, lower]) => lower),
  );
  const omitsSeconds = shifts.some((shift) => shift.range.end && !hasSeconds(shift));
  const durations = new Set(
    listGroups(shifts, ({ range }) => range.fragments[0].cell.row)
      .filter(
        (row) =>
          row.length > 1 &&
          row.every(
            (shift) => breakdowns.has(shift) || (omitsSeconds && isSubtotal(shift, lexicon)),
          ),
      )
      .flat(),
  );
  return shifts.filter((shift) => !durations.has(shift));
}

import { countWhere } from "../collections";
import { isDefiniteTime } from "../fragments";
import { isRecognized } from "../grid";
import type { Entry, ShiftDraft } from "./draft";
import type { RangeEntry } from "./ranges";

// Hours on a public holiday are either worked or only paid.
const PUBLIC_HOLIDAY_PATTERN = /^(?:[pb]h|(?:public|bank|stat) holiday|feiertag|festivo|férié)$/i;

/** True for the extra text in "N till 3am", "9 or 10-5", "9-5/6" and "9-5 TBC". */
function qualifiesRange(other: Entry, { range, entry }: RangeEntry): boolean {
  if (entry.kind !== "range") return false;
  if (other.line !== entry.line && !(entry.isCode && isDefiniteTime(other))) return false;
  if (other.kind !== "time") return range.end !== null && /^tb[acd]$|\d or$/i.test(other.text);
  const repeatsStart = other.clock.hour % 12 === range.start.hour % 12;
  return !repeatsStart && (entry.isCode || / or |\d\/\d/.test(entry.line.text));
}

/** Characters that touch a recognized range are probably a misread part of it. */
function touchesRange({ kind, text, line }: Entry, { entry }: RangeEntry): boolean {
  if (entry.kind !== "range" || kind === "range" || line !== entry.line) return false;
  const isAdjacent = line.text.includes(text + entry.text) || line.text.includes(entry.text + text);
  return isRecognized(line) && isAdjacent && /\d|^.$/.test(text);
}

/** Finds text beside a range that casts doubt on it. */
export function findConflict(rangeEntry: RangeEntry, neighbors: Entry[]): ShiftDraft["conflict"] {
  const { range, entry } = rangeEntry;
  const parts = neighbors.filter((other) => range.fragments.includes(other));
  const others = neighbors.filter((other) => other.cell === entry.cell && !parts.includes(other));
  if (others.some(({ kind }) => kind === "struckOut")) return "struckOut";

  // Times under "AM" and "PM" headings can be the starts of two shifts.
  const spansDayParts = parts.some(
    ({ heading }) => !heading.field && heading.dayPart !== entry.heading.dayPart,
  );
  const castsDoubt = (other: Entry) =>
    PUBLIC_HOLIDAY_PATTERN.test(other.text) ||
    qualifiesRange(other, rangeEntry) ||
    touchesRange(other, rangeEntry);
  // One "Off" beside a start and an end may cancel them; two are the other half of a split shift.
  const isMarkedOff =
    parts.length > 1 &&
    countWhere(
      neighbors,
      ({ kind, text, cell }) =>
        kind === "dayOff" &&
        /^off$/i.test(text) &&
        parts.every((part) => part.cell.row === cell.row),
    ) === 1;
  return spansDayParts || isMarkedOff || others.some(castsDoubt) ? "unclearTime" : null;
}

/** True if `other` is a further column of the record that holds a start and an end. */
function isInSameRecord({ cell, heading }: Entry, { range, entry }: RangeEntry): boolean {
  if (entry.heading.field === null || heading.field === "start" || heading.field === "end")
    return false;
  return (["row", "column"] as const).some((axis) =>
    range.fragments.every((fragment) => fragment.cell[axis] === cell[axis]),
  );
}

/** True if the range states the hours of leave, as in "Holiday 9-5" or "00:00-23:59". */
export function isLeaveRange(rangeEntry: RangeEntry, neighbors: Entry[]): boolean {
  const { entry } = rangeEntry;
  const { start, end } = rangeEntry.range;
  if (start.hour === 0 && start.minute === 0 && end?.hour === 23 && end.minute === 59) return true;
  if (entry.kind === "range" && entry.isInSentence) return false;

  const isOnlyRange = neighbors.every((other) => other.kind !== "range" || other === entry);
  return neighbors
    .filter(({ kind, text }) => kind === "leave" && !PUBLIC_HOLIDAY_PATTERN.test(text))
    .filter(({ heading }) => heading.field !== "notes" && heading.field !== "ignored")
    .some(
      (leave) =>
        leave.line === entry.line ||
        (isOnlyRange && (leave.cell === entry.cell || isInSameRecord(leave, rangeEntry))),
    );
}

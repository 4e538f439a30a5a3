import { findDayPart } from "../../grammar/vocabulary";
import { isDefiniteTime, isTimed } from "../fragments";
import { isRecognized } from "../grid";
import type { Entry, PrintedName, ShiftDraft } from "./draft";
import type { RangeEntry } from "./ranges";

const PUBLIC_HOLIDAY_PATTERN = /^(?:[pb]h|(?:public|bank|stat) holiday|feiertag|festivo|férié)$/i;

/** True for an entry that can hold a person or a time. */
export const isShiftContent = ({ heading: { field } }: Entry) =>
  field !== "ignored" && field !== "notes" && field !== "role";

function findConflict({ range, entry }: RangeEntry, neighbors: Entry[]): ShiftDraft["conflict"] {
  const cellEntries = neighbors.filter(({ cell }) => cell === entry.cell);
  if (cellEntries.some(({ kind }) => kind === "struckOut")) return "struckOut";
  // Hours on a public holiday are either worked or only paid.
  if (cellEntries.some(({ text }) => PUBLIC_HOLIDAY_PATTERN.test(text))) return "unclearTime";
  // "N till 3am", "9 or 10-5", "9-5/6" and "9-5 TBC" leave the times open.
  const isCode = entry.kind === "range" && entry.isCode;
  const changesRange = (other: Entry) =>
    other.kind === "time"
      ? other.clock.hour % 12 !== range.start.hour % 12 &&
        (isCode || / or |\d\/\d/.test(entry.line.text))
      : /^tb[acd]$|\d or$/i.test(other.text) && range.end !== null;
  if (
    cellEntries.some(
      (other) =>
        (other.line === entry.line || (isCode && isDefiniteTime(other))) &&
        !range.fragments.includes(other) &&
        entry.kind === "range" &&
        changesRange(other),
    )
  )
    return "unclearTime";
  // Times under "AM" and "PM" headings can be the starts of two shifts.
  const rangeEntries = neighbors.filter((other) => range.fragments.includes(other));
  if (
    rangeEntries.some(({ heading }) => heading.dayPart !== entry.heading.dayPart && !heading.field)
  )
    return "unclearTime";
  // Digits that touch a recognized range are probably a part of it.
  const touchesRange = ({ text, line }: Entry) =>
    line === entry.line &&
    (line.text.includes(text + entry.text) || line.text.includes(entry.text + text));
  const hasStrayDigits = cellEntries.some(
    (other) =>
      other.kind !== "range" &&
      !range.fragments.includes(other) &&
      /\d|^.$/.test(other.text) &&
      touchesRange(other),
  );
  return hasStrayDigits && entry.kind === "range" && isRecognized(entry.line)
    ? "unclearTime"
    : null;
}

/** Builds a draft, taking its role, notes and hours from `neighbors`: the entries around the range. */
export function createDraft(
  rangeEntry: RangeEntry,
  person: PrintedName | null,
  neighbors: Entry[],
): ShiftDraft {
  const { range, entry } = rangeEntry;
  const findField = (field: string) => neighbors.find(({ heading }) => heading.field === field);
  const words = neighbors.filter(
    (other) =>
      isShiftContent(other) &&
      !range.fragments.includes(other) &&
      (other.kind === "role" ||
        (other.kind === "name" && !other.isMember && other.cell === entry.cell)),
  );
  const nearestWords =
    [words.filter(({ line }) => line === entry.line), words].find((group) => group.length > 0) ??
    [];
  const hours = findField("hours");
  return {
    person,
    isPersonCertain: true,
    day: entry.day,
    range,
    sources: isTimed(entry) ? range.fragments : [entry],
    role:
      findField("role")?.cell.text ??
      nearestWords.find(({ text }) => !findDayPart(text))?.text ??
      entry.heading.role,
    notes:
      findField("notes")
        ?.cell.source.lines.map(({ text }) => text)
        .join("\n") ?? null,
    dayPart:
      range.dayPart ??
      findDayPart(nearestWords.map(({ text }) => text).join(" ")) ??
      entry.heading.dayPart,
    totalCell: hours?.kind === "time" ? hours.cell : null,
    conflict: findConflict(rangeEntry, neighbors),
  };
}

/** True if the range states the hours of leave, as in "Holiday 9-5". */
export function isLeaveRange({ range, entry }: RangeEntry, neighbors: Entry[]): boolean {
  if (entry.kind === "range" && entry.isInSentence) return false;
  const isAllDay =
    range.start.hour === 0 &&
    range.start.minute === 0 &&
    range.end?.hour === 23 &&
    range.end.minute === 59;
  const isOnlyRange = neighbors.every((other) => other.kind !== "range" || other === entry);
  const isSameRecord = ({ cell, heading }: Entry) =>
    cell === entry.cell ||
    (entry.heading.field !== null &&
      heading.field !== "start" &&
      heading.field !== "end" &&
      range.fragments.every((fragment) => fragment.cell.row === cell.row) !==
        range.fragments.every((fragment) => fragment.cell.column === cell.column));
  const describesRange = (other: Entry) =>
    other.line === entry.line || (isOnlyRange && isSameRecord(other));
  return (
    isAllDay ||
    neighbors.some(
      (other) =>
        other.kind === "leave" &&
        !PUBLIC_HOLIDAY_PATTERN.test(other.text) &&
        other.heading.field !== "notes" &&
        other.heading.field !== "ignored" &&
        describesRange(other),
    )
  );
}

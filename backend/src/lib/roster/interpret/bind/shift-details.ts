import { findDayPart } from "../../grammar/vocabulary";
import { isTimed } from "../fragments";
import { findConflict } from "./conflicts";
import type { Entry, PrintedName, ShiftDraft } from "./draft";
import type { RangeEntry } from "./ranges";

/** True for an entry that can hold a person or a time. */
export const isShiftContent = ({ heading: { field } }: Entry) =>
  field !== "ignored" && field !== "notes" && field !== "role";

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

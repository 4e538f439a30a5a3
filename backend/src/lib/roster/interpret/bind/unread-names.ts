import { getShare } from "../collections";
import { isMemberName } from "../fragments";
import { isRecognized } from "../grid";
import {
  type Entry,
  type NeighborLookup,
  type ShiftDraft,
  toPerson,
  type UnreadDraft,
} from "./draft";
import { isShiftContent } from "./shift-details";

/** Reports a person who has no time, with the text that may stand for one. */
function toUnread(entry: Entry, neighbors: Entry[], isWorkingDay: boolean): UnreadDraft[] {
  const { day, cell, heading } = entry;
  const person = toPerson(entry);
  const others = neighbors.filter(
    (other) => other !== entry && isShiftContent(other) && other.heading.field !== "hours",
  );
  const struckOut = others.find(({ kind }) => kind === "struckOut");
  if (struckOut)
    return [{ kind: "struckOut", person, day, text: struckOut.text, cell: struckOut.cell }];
  const unparsed = others.find(({ kind, text }) => kind === "illegible" || /\d.*\d/.test(text));
  const title = heading.field === null || heading.dayPart ? heading.title : null;
  const code =
    others.find((other) => other.heading.field === "time") ??
    (unparsed
      ? null
      : (title ?? (isMemberName(entry) ? others.find(({ kind }) => kind !== "name") : null)));
  if (code && code !== unparsed)
    return [{ kind: "unknownCode", person, day, text: code.text, cell }];
  return unparsed || (isMemberName(entry) && isWorkingDay)
    ? [
        {
          kind: "illegible",
          person,
          day,
          text: (unparsed ?? entry).cell.text,
          cell: (unparsed ?? entry).cell,
        },
      ]
    : [];
}

/** True for a recognized line in a time band that is probably a misread name. */
const isMisreadName = (entry: Entry) =>
  entry.kind === "text" &&
  entry.heading.bands.length > 0 &&
  isRecognized(entry.line) &&
  isShiftContent(entry) &&
  entry.text === entry.line.text &&
  /\p{Lu}\p{L}{2}/u.test(entry.text);

/** Lists what gives no shift in a block that has names in its cells, although it may be one. */
export function listUnreadCells(
  entries: Entry[],
  unpairedNames: Entry[],
  shifts: ShiftDraft[],
  getNeighbors: NeighborLookup,
): UnreadDraft[] {
  // On a sheet of marks under time bands, a name without a mark has the day off.
  const hasMarks =
    getShare(
      entries,
      (entry) => entry.kind === "range" && entry.isCode && entry.heading.bands.length > 0,
    ) > 0.3;
  const workingDays = new Set(shifts.map(({ day }) => day));
  const unread = (hasMarks ? [] : unpairedNames).flatMap((name) =>
    toUnread(name, getNeighbors(name), shifts.length === 0 || workingDays.has(name.day)),
  );
  const reportedCells = new Set(unread.map(({ cell }) => cell));
  for (const entry of entries) {
    const { day, text, cell } = entry;
    const kind = isMisreadName(entry) ? "illegible" : entry.kind;
    if ((kind === "struckOut" || kind === "illegible") && !reportedCells.has(cell))
      unread.push({ kind, person: null, day, text, cell });
  }
  return unread;
}

import { createClock, getRangeMinutes, MAX_SLOT_MINUTES, toMinutes } from "../clock-arithmetic";
import { countWhere, getShare, listGroups } from "../collections";
import { isDefiniteTime } from "../fragments";
import { CHECK_MARK_PATTERN } from "../tokens";
import type { Entry, LocatedRange } from "./draft";

const WORK_MARK_PATTERN = /^(?:1|y|yes|w|p|on|work|working|true|ja|si|oui)$/i;
const SLOT_MARK_PATTERN = /^(?:0[.,]\d+|\p{L}{1,2})$/u;

const isSlot = (band: LocatedRange) => getRangeMinutes(band) <= MAX_SLOT_MINUTES;
const isWorkMark = ({ text, cell, heading }: Entry) =>
  text === cell.text &&
  !heading.field &&
  (CHECK_MARK_PATTERN.test(text) || WORK_MARK_PATTERN.test(text));
const isTask = ({ kind, text, cell }: Entry) => kind === "role" && text === cell.text;
const isCross = ({ cell }: Entry) => /^x$/i.test(cell.text);

/** On a timeline, a slot can also hold its length in hours or the initial of a task. */
function isSlotMark(entry: Entry): boolean {
  const isOtherMark = /time|text/.test(entry.kind) && SLOT_MARK_PATTERN.test(entry.cell.text);
  return isWorkMark(entry) || isTask(entry) || isCross(entry) || isOtherMark;
}

/** The part of an hour that a mark covers, where one heading is merged over several slots. */
function narrowBand(band: LocatedRange, { cell }: Entry): LocatedRange {
  const { row, rowEnd } = band.fragments[0].cell;
  if (rowEnd - row === 1 || !isSlot(band)) return band;
  const toClock = (edge: number) => {
    const share = Math.min(1, Math.max(0, (edge - row) / (rowEnd - row)));
    return createClock(
      toMinutes(band.start) + Math.round(share * getRangeMinutes(band)),
      band.start,
    );
  };
  return { ...band, start: toClock(cell.row), end: toClock(cell.rowEnd) };
}

/** The numbers of each line of bands that goes above 1, which counts people and marks nothing. */
function listHeadCounts(bandEntries: Entry[]): Entry[] {
  return listGroups(
    bandEntries.filter(({ cell }) => /^\d+$/.test(cell.text)),
    ({ cell }) => cell.column,
  ).flatMap((line) => (line.some(({ text }) => Number(text) > 1) ? line : []));
}

/** Turns a mark under a time band into that band. "X" means off if the sheet has another mark. */
export function expandMarks(entries: Entry[]): Entry[] {
  const bandEntries = entries.filter(({ heading }) => heading.bands.length > 0);
  const isTimeline = getShare(bandEntries, ({ heading }) => heading.bands.every(isSlot)) > 0.8;
  const isMark = (isTimeline ? [isSlotMark] : [isWorkMark, isTask, isCross]).find(
    (test) =>
      countWhere(bandEntries, test) >
      countWhere(bandEntries, (entry) => !test(entry) && /range|name/.test(entry.kind)),
  );
  // Beside a grid of shifts, the numbers under a shift's name are head counts.
  if (!isMark || countWhere(entries, isDefiniteTime) > countWhere(bandEntries, isMark) / 2)
    return entries;
  const headCounts = new Set(isTimeline ? listHeadCounts(bandEntries) : []);
  // A time in a slot, such as "7:15" in the first, changes the shift that the other slots mark.
  const amendedLines = new Set(
    bandEntries
      .filter((entry) => isTimeline && isDefiniteTime(entry))
      .map(({ cell }) => cell.column),
  );
  const toRange = (band: LocatedRange, entry: Entry): LocatedRange => {
    const range = narrowBand(band, entry);
    return amendedLines.has(entry.cell.column)
      ? { ...range, start: { ...range.start, isSuspect: true } }
      : range;
  };
  return entries.flatMap((entry): Entry[] => {
    if (entry.heading.bands.length === 0) return [entry];
    if (headCounts.has(entry) || entry.cell.text === "0") return [];
    if (!isMark(entry)) return [entry];
    const heading = { ...entry.heading, role: isTask(entry) ? entry.text : entry.heading.role };
    return heading.bands.map((band) => ({
      ...entry,
      heading,
      kind: "range",
      range: toRange(band, entry),
      isCode: true,
      isInSentence: false,
    }));
  });
}

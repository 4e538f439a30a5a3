import { isNextDayClock } from "../../grammar/clocks";
import { createClock, toMinutes } from "../clock-arithmetic";
import type { Fragment, FragmentOf } from "../fragments";
import { type Block, getPageRow } from "../layout/block";
import type { Entry, LocatedRange } from "./draft";
import { findTimePairs, isTime, isUnlabeled, type TimeEntry } from "./time-pairs";

const MIN_LATE_START_HOUR = 14;

/** A range in a day's cells, with the entry that holds its start. */
export interface RangeEntry {
  range: LocatedRange;
  entry: Entry;
}

const DURATION_PATTERN = /^\d\d?(?:[.,]\d+)? ?h(?:rs?)?$/i;

export function toLocatedRange(fragment: FragmentOf<"range">): LocatedRange {
  return { ...fragment.range, fragments: [fragment] };
}

/** Builds a range from a start and an end that is a time, a word such as "close", or absent. */
export function pairTimes(start: FragmentOf<"time">, end?: Fragment): LocatedRange {
  return {
    start: start.clock,
    end: end?.kind === "time" ? end.clock : null,
    endWord: end && end.kind !== "time" && /\p{L}/u.test(end.text) ? end.text : null,
    fragments: end ? [start, end] : [start],
  };
}

const isMidnight = (entry?: Entry) =>
  entry?.kind === "time" && entry.clock.hour === 0 && entry.clock.minute === 0;

/** A number above 24 is a count or a code unless it ends a late shift. */
function hasPlausibleHours([start, end]: [TimeEntry, Entry?]): boolean {
  if (isNextDayClock(start.clock)) return false;
  return (
    end?.kind !== "time" || !isNextDayClock(end.clock) || start.clock.hour >= MIN_LATE_START_HOUR
  );
}

/** Ends a range after the hours that its record prints. They can exclude a break, so the end is suspect. */
function addDuration(start: TimeEntry, hours: TimeEntry): LocatedRange {
  const decimalHours = Number(hours.text.replace(",", ".").replace(/h(?:rs?)?$/i, ""));
  const minutes = Number.isNaN(decimalHours)
    ? toMinutes(hours.clock)
    : Math.round(60 * decimalHours);
  const end = createClock(toMinutes(start.clock) + minutes, { ...start.clock, isSuspect: true });
  return { ...pairTimes(start), end };
}

/**
 * Collects the time ranges of some entries, which must be in reading order. `spansCells` permits a
 * start and an end in different cells without headings. `unusedTimes` are in no range.
 */
export function assembleRanges(entries: Entry[], block: Block, spansCells: boolean) {
  const pairs = findTimePairs(entries, block, spansCells).filter(hasPlausibleHours);
  const usedEntries = new Set(pairs.flat());
  const hasEndField = entries.some(({ heading }) => heading.field === "end");
  const hoursByRow = new Map(
    entries
      .filter(isTime)
      .filter((entry) => !hasEndField && entry.heading.field === "hours" && !isMidnight(entry))
      .map((entry) => [getPageRow(block, entry.cell), entry]),
  );
  const toRange = (start: TimeEntry, end?: Entry) => {
    // In "13:30 10h", the second value is the length of the shift.
    if (end && isTime(end) && start.text.includes(":") && DURATION_PATTERN.test(end.text))
      return addDuration(start, end);
    const hours = !end && hoursByRow.get(getPageRow(block, start.cell));
    return hours ? addDuration(start, hours) : pairTimes(start, end);
  };
  const rangesByStart = new Map<Entry, LocatedRange>(
    // Spreadsheets fill the start and end of a day off with zeros.
    pairs
      .filter(([start, end]) => !isMidnight(start) || (end && !isMidnight(end)))
      .map(([start, end]) => [start, toRange(start, end)]),
  );
  return {
    ranges: entries.flatMap((entry): RangeEntry[] => {
      const range = entry.kind === "range" ? toLocatedRange(entry) : rangesByStart.get(entry);
      return range ? [{ range, entry }] : [];
    }),
    unusedTimes: entries
      .filter(isTime)
      .filter(
        (entry) =>
          !usedEntries.has(entry) &&
          !isMidnight(entry) &&
          (isUnlabeled(entry) || entry.heading.field === "end"),
      ),
  };
}

const isCode = ({ entry }: RangeEntry) => entry.kind === "range" && entry.isCode;

/** A printed range takes precedence over a lone start beside it, and both over a code. */
export function preferPrintedRanges(ranges: RangeEntry[]): RangeEntry[] {
  const printed = ranges.filter(
    (range) => !isCode(range) && (range.entry.kind === "range" || range.range.fragments.length > 1),
  );
  // "Early 5:30" only repeats the start of its code.
  const codes = ranges.filter(isCode);
  const getStart = ({ range }: RangeEntry) => toMinutes(range.start) % 720;
  const codeStarts = new Set(codes.map(getStart));
  const starts = ranges.filter((range) => !codeStarts.has(getStart(range)));
  return [printed, starts].find((group) => group.length > 0) ?? codes;
}

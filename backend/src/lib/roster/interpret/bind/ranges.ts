import { isOpenEndWord } from "../../grammar/times";
import { createClock, getStepMinutes, toMinutes } from "../clock-arithmetic";
import { listGroups } from "../collections";
import { type Fragment, type FragmentOf, isMemberName } from "../fragments";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import type { Entry, LocatedRange } from "./draft";

/** A range in a day's cells, with the entry that holds its start. */
export interface RangeEntry {
  range: LocatedRange;
  entry: Entry;
}

type TimeEntry = Entry & { kind: "time" };

const MAX_BREAK_MINUTES = 60;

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

const isTime = (entry: Entry): entry is TimeEntry => entry.kind === "time";
const isMidnight = (entry?: Entry) =>
  entry?.kind === "time" && entry.clock.hour === 0 && entry.clock.minute === 0;
const isBreakLength = ({ text }: Entry) => /^0:\d\d$/.test(text);
const isOpenEnd = (entry: Entry) =>
  entry.kind !== "range" && isOpenEndWord(entry.text) && !/\d/.test(entry.line.text);

/** Without headings, two plain numbers are more often counts than the hours of a shift. */
function resemblesShift({ clock: start }: TimeEntry, { clock: end }: TimeEntry): boolean {
  const hours = (end.hour - start.hour + 24) % 24;
  return (
    start.hasMinutes ||
    end.hasMinutes ||
    (start.hour >= 1 && start.hour < 24 && (hours > 12 ? hours - 12 : hours) >= 2)
  );
}

/** Removes the hours and the break from the three or four times of one shift, if they add up. */
function removeDurations(group: Entry[]): Entry[] {
  const [first, second, third, fourth] = group.filter(isTime);
  if (!first || !second || !third || group.length > 4) return group;
  const isLengthOf = (minutes: number, start: TimeEntry, end: TimeEntry) => {
    const breakMinutes = getStepMinutes(start.clock, end.clock) - minutes;
    return breakMinutes >= 0 && breakMinutes <= MAX_BREAK_MINUTES;
  };
  const getDuration = ({ clock }: TimeEntry) =>
    clock.notation === "resolved" ? NaN : toMinutes(clock);
  if (fourth) {
    const durations = [getDuration(third), getDuration(fourth)];
    const isBreakdown =
      Math.min(...durations) <= MAX_BREAK_MINUTES &&
      getDuration(third) + getDuration(fourth) === getStepMinutes(first.clock, second.clock) &&
      (second.clock.hour > 13 || Math.min(...durations) < MAX_BREAK_MINUTES);
    return isBreakdown ? [first, second] : group;
  }
  if (isLengthOf(getDuration(third), first, second)) return group;
  if (getDuration(second) <= MAX_BREAK_MINUTES && third.clock.hour > first.clock.hour)
    return [first, third];
  const startsWithHours =
    third.clock.hour > second.clock.hour && isLengthOf(getDuration(first), second, third);
  return startsWithHours ? [second, third] : group;
}

/** Ends a range after the hours that its record prints. They can exclude a break, so the end is suspect. */
function addDuration(start: TimeEntry, hours: TimeEntry): LocatedRange {
  const decimalHours = Number(hours.text.replace(",", "."));
  const minutes = Number.isNaN(decimalHours)
    ? toMinutes(hours.clock)
    : Math.round(60 * decimalHours);
  const end = createClock(toMinutes(start.clock) + minutes, { ...start.clock, isSuspect: true });
  return { ...pairTimes(start), end };
}

/** Pairs the times under "Start" and "End" headings, in reading order. */
function pairByField(entries: Entry[]): [TimeEntry, Entry?][] {
  const pairs: [TimeEntry, Entry?][] = [];
  let openPairs: [TimeEntry, Entry?][] = [];
  const fields = entries
    .map(({ heading }) => heading.field)
    .filter((field) => field === "start" || field === "end");
  const isEndFirst = fields[0] === "end" && fields.at(-1) === "start";
  // One person's duty can start on its first row and end on its last.
  const isOnePerson = entries.every(({ kind }) => kind !== "name");
  for (const entry of isEndFirst ? entries.toReversed() : entries) {
    if (entry.heading.field === "start" && isTime(entry)) {
      const pair: [TimeEntry, Entry?] = [entry];
      pairs.push(pair);
      openPairs.push(pair);
    } else if (
      entry.heading.field === "end" &&
      (isTime(entry) ||
        isOpenEnd(entry) ||
        (entry.kind === "name" && entry.text === entry.cell.text))
    ) {
      const aligned = openPairs.filter(
        ([{ cell }]) => cell.row === entry.cell.row || cell.column === entry.cell.column,
      );
      // A cell can hold several starts, which pair with the ends in the same order.
      const pair =
        aligned.find(([{ cell }]) => cell === aligned.at(-1)?.[0].cell) ??
        (isOnePerson ? openPairs.at(-1) : undefined);
      pair?.push(entry);
      openPairs = openPairs.filter((other) => other !== pair).slice(-64);
    }
  }
  return pairs;
}

/** Pairs times that have no heading: within a cell, then along a row, then down a column. */
function pairByPosition(entries: Entry[], block: Block, spansCells: boolean): [TimeEntry, Entry][] {
  const unpaired = new Set(entries.filter((entry) => isTime(entry) || isOpenEnd(entry)));
  const namedLines = new Set(entries.filter(({ kind }) => kind === "name").map(({ line }) => line));
  const startsNamedLine = ({ line, text }: Entry) =>
    namedLines.has(line) && line.text.startsWith(`${text} `);
  const getRow = ({ cell }: Entry) => getPageRow(block, cell);
  const memberRows = new Set(entries.filter(isMemberName).map(getRow));
  // "8:00 Anna" over "10:00 Ben" are two starts.
  const areSeparateStarts = (start: Entry, end: Entry) =>
    (start.cell !== end.cell && end.heading.field === "start") ||
    (start.line !== end.line && [start, end].every(startsNamedLine)) ||
    (getRow(start) !== getRow(end) && [start, end].every((time) => memberRows.has(getRow(time))));
  const scopes = [
    (entry: Entry) => entry.cell,
    getRow,
    (entry: Entry) => getPageColumn(block, entry.cell),
  ].slice(0, spansCells ? 3 : 1);
  const isAmount = (entry: Entry) => isTime(entry) && entry.clock.isBareNumber;

  return scopes.flatMap((getScope) =>
    listGroups(unpaired, getScope).flatMap((group) => {
      // Beside "9:00" and "17:00", or "0900" and "1700", a short number is a count of hours.
      const candidates = [
        group.filter(({ text }) => /^\d{4}$/.test(text) && group.some(isBreakLength)),
        removeDurations(group.filter((entry) => !isAmount(entry))),
        group.filter(({ text }) => /\d{3}|[.,]\d\d|\p{L}/u.test(text)),
        group,
      ];
      const isOneCell =
        group.length % 2 === 0 &&
        group.every(({ cell }) => cell === group[0]?.cell) &&
        group.slice(0, 2).some(isAmount);
      const times = isOneCell
        ? group
        : (candidates.find((candidate) => candidate.length > 1) ?? []);
      const pairs: [TimeEntry, Entry][] = [];
      for (let index = 0; index + 1 < times.length; index += 2) {
        const [start, end] = [times[index], times[index + 1]];
        // After the first pair, "0:30" is the length of a break.
        if (!start || !end || !isTime(start) || (index > 0 && start.clock.hour === 0)) break;
        if (isAmount(start) && /\p{L}/u.test(start.line.text)) break;
        if (areSeparateStarts(start, end)) break;
        if (
          start.cell !== end.cell &&
          isAmount(start) &&
          isTime(end) &&
          !resemblesShift(start, end)
        )
          break;
        pairs.push([start, end]);
      }
      if (pairs.length > 0) for (const entry of group) unpaired.delete(entry);
      return pairs;
    }),
  );
}

/**
 * Collects the time ranges of some entries, which must be in reading order. `spansCells` permits a
 * start and an end in different cells without headings. `unusedTimes` are in no range.
 */
export function assembleRanges(entries: Entry[], block: Block, spansCells: boolean) {
  const isUnlabeled = ({ heading: { field } }: Entry) =>
    field === null || field === "time" || field === "date";
  const fieldPairs = pairByField(entries);
  // Where one of "Start" and "End" is illegible or unknown, the times are paired by position.
  const isCandidate = (entry: Entry) =>
    fieldPairs.length === 0
      ? isUnlabeled(entry) || entry.heading.field === "end"
      : entry.heading.field === "start" ||
        (isUnlabeled(entry) && entry.heading.title?.kind !== "role");
  const positionPairs = fieldPairs.some(([, end]) => end)
    ? []
    : pairByPosition(entries.filter(isCandidate), block, spansCells);
  const pairs: [TimeEntry, Entry?][] = positionPairs.length > 0 ? positionPairs : fieldPairs;
  const usedEntries = new Set(pairs.flat());
  const hasEndField = entries.some(({ heading }) => heading.field === "end");
  const hoursByRow = new Map(
    entries
      .filter(isTime)
      .filter((entry) => !hasEndField && entry.heading.field === "hours" && !isMidnight(entry))
      .map((entry) => [getPageRow(block, entry.cell), entry]),
  );
  const toRange = (start: TimeEntry, end?: Entry) => {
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
  const codeStarts = new Set(
    codes.map(({ range: { start } }) => (start.hour % 12) * 60 + start.minute),
  );
  const starts = ranges.filter(
    ({ range: { start } }) => !codeStarts.has((start.hour % 12) * 60 + start.minute),
  );
  return [printed, starts].find((group) => group.length > 0) ?? codes;
}

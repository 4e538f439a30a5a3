import { isOpenEndWord } from "../../grammar/times";
import { listGroups } from "../collections";
import type { Fragment, FragmentOf } from "../fragments";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import type { Entry, LocatedRange } from "./draft";

/** A range in a day's cells, with the entry that holds its start. */
export interface RangeEntry {
  range: LocatedRange;
  entry: Entry;
}

type TimeEntry = Entry & { kind: "time" };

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

/** Pairs the times under "Start" and "End" headings, in reading order. */
function pairByField(entries: Entry[]): [TimeEntry, Entry?][] {
  const pairs: [TimeEntry, Entry?][] = [];
  let openPairs: [TimeEntry, Entry?][] = [];
  const fields = entries
    .map(({ heading }) => heading.field)
    .filter((field) => field === "start" || field === "end");
  const isEndFirst = fields[0] === "end" && fields.at(-1) === "start";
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
      const pair = aligned.find(([{ cell }]) => cell === aligned.at(-1)?.[0].cell);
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
  const scopes = [
    (entry: Entry) => entry.cell,
    (entry: Entry) => getPageRow(block, entry.cell),
    (entry: Entry) => getPageColumn(block, entry.cell),
  ].slice(0, spansCells ? 3 : 1);
  const isAmount = (entry: Entry) => isTime(entry) && entry.clock.isBareNumber;

  return scopes.flatMap((getScope) =>
    listGroups(unpaired, getScope).flatMap((group) => {
      // Beside "9:00" and "17:00", or "0900" and "1700", a short number is a count of hours.
      const candidates = [
        group.filter((entry) => !isAmount(entry)),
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
        // "8:00 Anna" over "10:00 Ben" are two starts.
        if (start.line !== end.line && [start, end].every(startsNamedLine)) break;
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
  // An "End" heading alone, as when "Start" is illegible, leaves the times to be paired by position.
  const hasStartField = entries.some(({ heading }) => heading.field === "start");
  const isUnlabeled = ({ heading: { field } }: Entry) =>
    field === null || field === "time" || field === "date";
  const fieldPairs = hasStartField ? pairByField(entries) : [];
  const pairs = fieldPairs.some(([, end]) => end)
    ? fieldPairs
    : [
        ...pairByPosition(
          entries.filter(
            (entry) =>
              isUnlabeled(entry) || entry.heading.field === (hasStartField ? "start" : "end"),
          ),
          block,
          spansCells && !hasStartField,
        ),
      ];
  if (pairs.length === 0) pairs.push(...fieldPairs);
  const usedEntries = new Set(pairs.flat());
  const rangesByStart = new Map<Entry, LocatedRange>(
    // Spreadsheets fill the start and end of a day off with zeros.
    pairs
      .filter(([start, end]) => !isMidnight(start) || (end && !isMidnight(end)))
      .map(([start, end]) => [start, pairTimes(start, end)]),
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

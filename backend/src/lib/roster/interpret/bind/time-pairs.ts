import { isOpenEndWord } from "../../grammar/times";
import { getStepMinutes, toMinutes } from "../clock-arithmetic";
import { listGroups, listPairs } from "../collections";
import { isMemberName } from "../fragments";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import type { Entry } from "./draft";

export type TimeEntry = Entry & { kind: "time" };
/** A start and, if there is one, the time or word that ends it. */
type TimePair = [TimeEntry, Entry?];

const MAX_SPECK_CONFIDENCE = 0.6;
const MAX_BREAK_MINUTES = 60;

export const isTime = (entry: Entry): entry is TimeEntry => entry.kind === "time";
export const isUnlabeled = ({ heading: { field } }: Entry) =>
  field === null || field === "time" || field === "date";
const isAmount = (entry: Entry) => isTime(entry) && entry.clock.isBareNumber;
const isSpeck = ({ text, confidence }: Entry) => text === "1" && confidence < MAX_SPECK_CONFIDENCE;
const isYearBesideNumber = (year: Entry, other: Entry) =>
  /^20[1-3]\d$/.test(year.text) && (other.text === year.text || /^\d\d?$/.test(other.text));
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

/** Selects the starts and ends among the times of one cell, row or column. The rest count hours. */
function selectShiftTimes(group: Entry[]): Entry[] {
  const isOneCell =
    group.length % 2 === 0 &&
    group.every(({ cell }) => cell === group[0]?.cell) &&
    group.slice(0, 2).some((entry) => isAmount(entry) && !isSpeck(entry));
  if (isOneCell) return group;
  // In order of how surely the notation is a time of day.
  const candidates = [
    group.some(isBreakLength) ? group.filter(({ text }) => /^\d{4}$/.test(text)) : [],
    removeDurations(group.filter((entry) => !isAmount(entry))),
    group.filter(({ text }) => /\d{3}|[.,]\d\d|\p{L}/u.test(text)),
    group,
  ];
  return candidates.find((candidate) => candidate.length > 1) ?? [];
}

/** Pairs a cell of starts with a cell of ends line by line, if that puts all the times in order. */
function pairStackedTimes(times: Entry[]): TimePair[] {
  const [starts = [], ends = [], other] = listGroups(times.filter(isTime), ({ cell }) => cell);
  if (other || starts.length < 2 || starts.length !== ends.length) return [];
  const pairs = starts.map((start, index): [TimeEntry, TimeEntry?] => [start, ends[index]]);
  const minutes = pairs
    .flat()
    .flatMap((time) => (time && !isAmount(time) ? toMinutes(time.clock) : NaN));
  return listPairs(minutes).every(([earlier, later]) => earlier <= later) ? pairs : [];
}

/** Pairs times that have no heading: within a cell, then along a row, then down a column. */
function pairByPosition(
  times: Entry[],
  entries: Entry[],
  block: Block,
  spansCells: boolean,
): TimePair[] {
  const stackedPairs = spansCells ? pairStackedTimes(times) : [];
  if (times.length < 2 || stackedPairs.length > 0) return stackedPairs;
  const getRow = ({ cell }: Entry) => getPageRow(block, cell);
  const namedLines = new Set(entries.filter(({ kind }) => kind === "name").map(({ line }) => line));
  const personRows = new Set(
    entries.filter((entry) => isMemberName(entry) || entry.heading.field === "name").map(getRow),
  );
  const startsNamedLine = ({ line, text }: Entry) =>
    namedLines.has(line) && line.text.startsWith(`${text} `);
  const isShift = (start: TimeEntry, end: Entry) => {
    // "7h" is a start above "14h" in the same cell, and otherwise a number of hours.
    const isStacked =
      start.cell === end.cell && [start, end].every(({ line }) => /^\d+h\d*$/i.test(line.text));
    if (isAmount(start) && /\p{L}/u.test(start.line.text) && !isStacked) return false;
    if (isYearBesideNumber(start, end) || isYearBesideNumber(end, start)) return false;
    // "8:00 Anna" over "10:00 Ben" are two starts.
    if (start.line !== end.line && [start, end].every(startsNamedLine)) return false;
    if (start.cell === end.cell) return true;
    if (getRow(start) !== getRow(end) && [start, end].every((time) => personRows.has(getRow(time))))
      return false;
    return (
      end.heading.field !== "start" &&
      (!isAmount(start) || !isTime(end) || resemblesShift(start, end))
    );
  };

  const unpaired = new Set(times);
  const scopes = [
    ({ cell }: Entry) => cell,
    getRow,
    ({ cell }: Entry) => getPageColumn(block, cell),
  ];
  return scopes.slice(0, spansCells ? 3 : 1).flatMap((getScope) =>
    listGroups(unpaired, getScope).flatMap((group) => {
      const selected = selectShiftTimes(group);
      const pairs: TimePair[] = [];
      for (let index = 0; index + 1 < selected.length; index += 2) {
        const [start, end] = [selected[index], selected[index + 1]];
        if (!start || !end || !isTime(start) || !isShift(start, end)) break;
        // After the first pair, "0:30" is the length of a break.
        if (index > 0 && start.clock.hour === 0) break;
        pairs.push([start, end]);
      }
      if (pairs.length > 0) for (const entry of group) unpaired.delete(entry);
      return pairs;
    }),
  );
}

/** In a row that prints times as "10:00", two bare numbers are counts. */
function removeCountPairs(pairs: TimePair[], block: Block): TimePair[] {
  const getRow = ([{ cell }]: TimePair) => getPageRow(block, cell);
  const matches = (pair: TimePair, pattern: RegExp) =>
    pair.every((time) => pattern.test(time?.text ?? ""));
  const fullRows = new Set(
    pairs.filter((pair) => matches(pair, /:\d\d/) && !matches(pair, /:[1-5]/)).map(getRow),
  );
  return pairs.filter((pair) => !(fullRows.has(getRow(pair)) && matches(pair, /^\d\d?$/)));
}

/** Pairs starts with ends by their headings or, where one of those is missing or illegible, by position. */
export function findTimePairs(entries: Entry[], block: Block, spansCells: boolean): TimePair[] {
  if (!entries.some(isTime)) return [];
  const fieldPairs = pairByField(entries);
  if (fieldPairs.some(([, end]) => end)) return fieldPairs;
  const isCandidate = (entry: Entry) =>
    fieldPairs.length === 0
      ? isUnlabeled(entry) || entry.heading.field === "end"
      : entry.heading.field === "start" ||
        (isUnlabeled(entry) && entry.heading.title?.kind !== "role");
  const times = entries.filter(
    (entry) => isCandidate(entry) && (isTime(entry) || isOpenEnd(entry)),
  );
  const positionPairs = removeCountPairs(pairByPosition(times, entries, block, spansCells), block);
  const pairedStarts = new Set(positionPairs.flat());
  return [...positionPairs, ...fieldPairs.filter(([start]) => !pairedStarts.has(start))];
}

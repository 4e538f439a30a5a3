import { findWeekdays, resolveWeekdayMasks, shiftWeekdayMask } from "../../grammar/calendar-names";
import {
  type DateReading,
  parseLeadingDate,
  type PrintedDate,
  toEpochDay,
} from "../../grammar/dates";
import { repairDigits } from "../../grammar/ocr-repair";
import { classifyField } from "../../grammar/vocabulary";
import { MAX_PARSED_LINE_LENGTH } from "../../limits";
import type { TextLine } from "../../sheet";
import { countWhere, getShare, listPairs, memoize } from "../collections";
import { type Cell, getConfidence, isRecognized, replaceLines } from "../grid";
import type { DayLabel } from "./block";

export interface LabeledCell extends DayLabel {
  cell: Cell;
  /** The cell without its date, or null if nothing else is in it. */
  remainder: Cell | null;
  /** False for a bare number or a one- or two-letter weekday, which are dates only in a series. */
  isDistinctive: boolean;
}

/** Finds the day labels among the cells of one row or column. */
export type LabelReader = (cells: Cell[], hasDateHeading?: boolean) => LabeledCell[];

interface ParsedCell {
  cell: Cell;
  date: PrintedDate;
  confidence: number;
  /** The cell's text without the date. */
  lines: TextLine[];
}

const MIN_WORD_CONFIDENCE = 0.9;
const MAX_LABEL_LINES = 3;
const MIN_TIME_LIKE_STEPS = 3;
const MAX_LIST_STEP_DAYS = 14;
// "F1" is also a shift code, and "2 - C" a shift that lasts until closing time.
const SHIFT_LIKE_PATTERN = /^\p{L}\d|^\d+ ?- ?\p{L}/u;

function countDaysBetween(first: DateReading, second: DateReading): number[] {
  if (first.order && second.order && first.order !== second.order) return [];
  const { month: firstMonth } = first;
  const { month: secondMonth } = second;
  if (firstMonth === undefined || secondMonth === undefined) {
    if (second.day >= first.day) return [second.day - first.day];
    return [second.day + Math.max(0, (second.day === 1 ? 28 : 30) - first.day)];
  }
  // Without a printed year, February can have either length.
  return (first.year ? [first.year] : [2023, 2024]).flatMap((year) => {
    const secondYear = (first.year && second.year) ?? year + (secondMonth < firstMonth ? 1 : 0);
    const start = toEpochDay(year, firstMonth, first.day);
    const end = toEpochDay(secondYear, secondMonth, second.day);
    return start !== null && end !== null && end >= start ? end - start : [];
  });
}

/** The fewest days by which `second` can follow `first`; Infinity if it cannot. */
export function getDayStep(first: DayLabel, second: DayLabel): number {
  if (first.readings.length > 0 && second.readings.length > 0) {
    return Math.min(
      ...first.readings.flatMap((start) =>
        second.readings.flatMap((end) => countDaysBetween(start, end)),
      ),
    );
  }
  const isStep = (step: number) => shiftWeekdayMask(first.weekdayMask, step) & second.weekdayMask;
  return [1, 0, 2, 3, 4, 5, 6].find(isStep) ?? Infinity;
}

/** The steps between successive labels, without those between repeats of one day. */
export function listDaySteps(labels: DayLabel[]): number[] {
  return listPairs(labels)
    .map(([first, second]) => getDayStep(first, second))
    .filter((step) => step > 0);
}

export const hasDay = ({ readings }: DayLabel) => readings.length > 0;
export const hasMonth = ({ readings }: DayLabel) => readings[0]?.month !== undefined;

/** Combines two cells that describe one day, such as a weekday and a date. */
export function mergeLabels<Label extends DayLabel>(label: Label, other: DayLabel): Label {
  const prefersOther = !hasDay(label) || (hasMonth(other) && !hasMonth(label));
  return {
    ...label,
    weekdayMask: label.weekdayMask || other.weekdayMask,
    readings: prefersOther ? other.readings : label.readings,
    confidence: prefersOther ? other.confidence : label.confidence,
  };
}

/** Joins a date that is split over neighboring cells of one row, as in "Wed | 1 Sep". */
export function joinSplitDates(cells: Cell[]): Cell[] {
  const joined: Cell[] = [];
  for (const cell of cells) {
    const previous = joined.at(-1);
    // Later lines can be a note, but a number on the next line belongs to the date.
    const dateText = /^\d/.test(cell.lines[1]?.text ?? "")
      ? cell.text
      : (cell.lines[0]?.text ?? "");
    const text = `${previous?.text} ${dateText}`;
    // A bare number before a weekday can be a row number.
    const isCandidate =
      previous?.columnEnd === cell.column &&
      text.length <= 30 &&
      /^\p{L}{2}|^\d+\D+[\p{L}\d]/u.test(previous.text) &&
      /^(?!\p{L}\d)[\p{L}\d][^:]*$/u.test(dateText);
    const date = isCandidate ? parseLeadingDate(text) : null;
    if (previous && date?.weekdays && !date.rest) {
      joined[joined.length - 1] = replaceLines({ ...previous, columnEnd: cell.columnEnd }, [
        ...previous.lines,
        ...cell.lines,
      ]);
    } else {
      joined.push(cell);
    }
  }
  // In a longer row, a single such pair is a title beside the first day.
  return cells.length - joined.length > 1 || cells.length <= 3 ? joined : cells;
}

/** Rewrites the headings "MondayStart" and "Start Monday" as "Monday Start". */
function moveFieldAfterDay(text: string): string {
  const [, first = "", second = ""] =
    /^(\p{L}\p{Ll}+)(?:[ _]|(?=\p{Lu}))(\p{L}+)$/u.exec(text) ?? [];
  const isField = (word: string) => /start|end/.test(classifyField(word) ?? "");
  if (!first || isField(first) === isField(second)) return text;
  return isField(first) ? `${second} ${first}` : `${first} ${second}`;
}

/** Corrects the digits of a recognized line, and drops an illegible weekday before a numeric date. */
function repairDateLine(line: TextLine): string {
  if (!isRecognized(line)) return line.text;
  const [, word = "", date = ""] = /^(\p{L}{3}) ?(\d\d?\/\d\d?(?:\/\d+)?)$/u.exec(line.text) ?? [];
  return date && !findWeekdays(word) && line.confidence < MIN_WORD_CONFIDENCE
    ? date
    : repairDigits(line.text);
}

function createCellParser(acceptsTimeLikeDates: boolean) {
  const parseText = memoize((text: string) =>
    text.length > MAX_PARSED_LINE_LENGTH
      ? null
      : parseLeadingDate(moveFieldAfterDay(text), acceptsTimeLikeDates),
  );
  const parseFrom = (cell: Cell, start: number): ParsedCell | undefined => {
    for (let end = Math.min(start + MAX_LABEL_LINES, cell.lines.length); end > start; end--) {
      const lines = cell.lines.slice(start, end);
      const text = lines.map(repairDateLine).join(" ");
      const date = parseText(text);
      if (!date || (date.rest && end > 1)) continue;
      // "T. Hill" is a name.
      if (date.weekdayWord.length === 1 && date.rest) continue;
      const restLines = date.rest
        ? lines.map((line) => ({ ...line, text: date.rest, alternatives: [] }))
        : [];
      const otherLines = cell.lines.toSpliced(start, end - start, ...restLines);
      return { cell, date, confidence: getConfidence(lines), lines: otherLines };
    }
    return undefined;
  };
  return (cell: Cell): ParsedCell[] => {
    const leading = parseFrom(cell, 0);
    if (
      cell.lines.length === 1 ||
      leading?.date.readings[0] ||
      (leading?.date.weekdayWord.length ?? 0) > 1
    )
      return leading ? [leading] : [];
    // The date can also stand under a speck or an event, or at the foot of a calendar's cell.
    const later = [parseFrom(cell, 1), parseFrom(cell, cell.lines.length - 1)].find(
      (parsed) => parsed && (parsed.date.readings.length > 0 || parsed.date.weekdayWord.length > 2),
    );
    return [later ?? leading].filter((parsed) => parsed !== undefined);
  };
}

function toLabels(entries: ParsedCell[]): LabeledCell[] {
  const printsWeekdays = entries.some(
    ({ date }) => date.weekdays && date.readings.length > 0 && !date.isWeekdayOrMonth,
  );
  const masks = resolveWeekdayMasks(
    entries.map(({ date }) => (date.isWeekdayOrMonth && !printsWeekdays ? null : date.weekdays)),
  );
  return entries.flatMap(({ cell, date, confidence, lines }, index) => {
    const weekdayMask = masks[index] ?? 0;
    const readings =
      date.isWeekdayOrMonth && weekdayMask
        ? date.readings.map(({ day }) => ({ day }))
        : date.readings;
    const label = { weekdayMask, readings, confidence };
    if (!weekdayMask && date.weekdays && !hasMonth(label)) return [];
    const isDistinctive =
      hasMonth(label) ||
      /^\d+(?:st|nd|rd|th)$/.test(cell.text) ||
      (weekdayMask > 0 && date.weekdayWord.length > 2) ||
      (weekdayMask > 0 && hasDay(label) && !SHIFT_LIKE_PATTERN.test(cell.text));
    return {
      ...label,
      cell,
      isDistinctive,
      remainder: lines.length > 0 ? replaceLines(cell, lines) : null,
    };
  });
}

/** True for "Ma 7-2, Wo 9-2, Do 10-2", and false for "Mon 7-2, Wed 7-2, Thu 9-5". */
function advancesWithWeekdays(labels: DayLabel[]): boolean {
  const pairs = listPairs(labels).filter(
    ([first, second]) => first.weekdayMask !== second.weekdayMask,
  );
  const agrees = ([first, second]: [DayLabel, DayLabel]) =>
    getDayStep(first, second) === getDayStep({ ...first, readings: [] }, second);
  return pairs.length >= MIN_TIME_LIKE_STEPS && getShare(pairs, agrees) >= 0.7;
}

/** True if labels such as "4-1" and "24-7", which resemble time ranges, advance as dates do. */
function advancesAsDates(labels: LabeledCell[]): boolean {
  const steps = listDaySteps(labels);
  const hasLabel = (pattern: RegExp) => labels.some(({ cell }) => pattern.test(cell.text));
  const isAscending = getShare(steps, (step) => step <= MAX_LIST_STEP_DAYS) >= 0.8;
  // No hour is above 24, and few shifts run from the afternoon to an unpadded hour.
  if (isAscending && hasLabel(/^(?:2[5-9]|3[01])-\d\d?$/)) return true;
  if (steps.length < MIN_TIME_LIKE_STEPS) return false;
  return (
    getShare(steps, (step) => step === 1) >= 0.8 ||
    (isAscending && hasLabel(/^(?:1[3-6]|24)-[1-9]\d?$/))
  );
}

export function createLabelReader(): LabelReader {
  const parseStrictly = createCellParser(false);
  const parseLeniently = createCellParser(true);
  return (cells, hasDateHeading = false) => {
    const labels = toLabels(cells.flatMap(parseStrictly));
    if (getShare(labels, hasMonth) > 0.8 && labels.length > cells.length / 2) return labels;
    const lenientLabels = toLabels(cells.flatMap(parseLeniently));
    if (countWhere(lenientLabels, hasMonth) <= countWhere(labels, hasMonth)) return labels;
    const datedLabels = lenientLabels.filter(hasMonth);
    // Under "Day total", only some numbers have a decimal point.
    const areAllDates =
      hasDateHeading && datedLabels.length > 0.7 * countWhere(lenientLabels, hasDay);
    return areAllDates || advancesAsDates(datedLabels) || advancesWithWeekdays(datedLabels)
      ? lenientLabels
      : labels;
  };
}

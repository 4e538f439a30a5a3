import { getCenterX, getUnion } from "./geometry";
import { findBestBoundary } from "./gutters";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { comparePositions, getBandIndex, type Separator } from "./separators";
import { groupConsecutive } from "./statistics";
import { getPattern, isDay, isDayNumber } from "./text-kinds";
import { groupPhrases, groupTextRows, type TextRow } from "./text-rows";

// A row of day headings is the best evidence of where a table begins and of its columns.

const MIN_DAY_COUNT = 4;
/** More than the hours on the time axis of a working day. */
const MIN_MONTH_DAY_COUNT = 18;
const MAX_HEADING_SHIFT = 1.2 * TEXT_HEIGHT;

/** The day headings in `row`, or none if it is not a heading row. */
export function listDayHeadings({ boxes }: TextRow): TextBox[] {
  if (boxes.length < MIN_DAY_COUNT) return [];
  const days = boxes.filter(isDay);
  // Shift codes such as "FR" repeat, and days do not.
  const distinctCount = new Set(days.map(({ text }) => text)).size;
  return distinctCount >= MIN_DAY_COUNT && days.length >= 0.4 * boxes.length ? days : [];
}

export const isDayRow = (row: TextRow) => listDayHeadings(row).length > 0;

/** The numbers in `row`, if most of them count up by one, as the days of a month do. */
function listDayNumbers({ boxes }: TextRow): TextBox[] {
  const numbers = boxes.filter(isDayNumber);
  const successors = numbers.filter(
    ({ text }, index) => Number(text) === Number(numbers[index - 1]?.text) + 1,
  );
  return successors.length >= MIN_MONTH_DAY_COUNT ? numbers : [];
}

/** Adds a boundary wherever the headings of two days share a column. */
export function separateDayColumns(boxes: TextBox[], known: Separator[]): Separator[] {
  const rows = groupTextRows(boxes);
  const headings = rows.map((row) => (isDayRow(row) ? listDayHeadings(row) : listDayNumbers(row)));
  const headingIndex = headings.findIndex((row) => row.length > 0);
  const days = headings[headingIndex] ?? [];
  const gutters = days.slice(1).flatMap((day, index) => {
    const previous = days[index]!;
    const [start, end] = [getCenterX(previous), getCenterX(day)];
    // A weekday and a date beside it are one heading.
    if (getPattern(previous) !== getPattern(day)) return [];
    if (getBandIndex(known, start) !== getBandIndex(known, end)) return [];
    const position = findBestBoundary(rows.slice(headingIndex), {
      start: previous.right,
      end: day.left,
    });
    return [{ position, rules: [] }];
  });
  return [...known, ...gutters].sort(comparePositions);
}

/** Splits stacked weeks whose columns differ in width, so that each gets its own gutters. */
export function splitAtShiftedHeadings(rows: TextRow[]): TextRow[][] {
  const headings = rows
    .map((row, index) => ({ index, centers: listDayHeadings(row).map(getCenterX) }))
    .filter(({ centers }) => centers.length > 0);
  const firstRows = headings.slice(1).flatMap(({ index, centers }, previousIndex) => {
    const previous = headings[previousIndex]!;
    const isShifted = (x: number) =>
      x > previous.centers[0]! &&
      x < previous.centers.at(-1)! &&
      previous.centers.every((other) => Math.abs(other - x) > MAX_HEADING_SHIFT);
    if (
      index - previous.index <= 2 ||
      centers.length !== previous.centers.length ||
      !centers.some(isShifted)
    )
      return [];
    const above = rows[index - 1]!;
    const isTitle =
      groupPhrases(above.boxes).length === 1 &&
      getUnion(above.boxes).left < centers[0]! &&
      above.boxes.some(({ text }) => /\d/.test(text));
    return [isTitle ? above : rows[index]!];
  });
  return groupConsecutive(rows, (_, row) => !firstRows.includes(row));
}

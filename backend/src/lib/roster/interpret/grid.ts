import { addDays } from "@rotapin/core/time/calendar";
import { toWallTime } from "@rotapin/core/time/zones";
import { findMonths, findWeekdays } from "../grammar/calendar-names";
import type { TableCell, TextLine } from "../sheet";
import type { RosterContext } from "../types";

/** A non-empty cell with normalized text. `rowEnd` and `columnEnd` are exclusive. */
export interface Cell {
  row: number;
  rowEnd: number;
  column: number;
  columnEnd: number;
  lines: TextLine[];
  text: string;
  source: TableCell;
}

// Bounds the work for one merged cell; a spreadsheet can merge a million rows.
const MAX_SPAN = 64;
const RELATIVE_DAY_CONFIDENCE = 0.3;
const UNCERTAIN_POSITION_CONFIDENCE = 0.5;
const MAX_SPECK_CONFIDENCE = 0.35;
const INSTANT_PATTERN =
  /\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?(?: ?UTC|[+-](?:0\d|1[0-4]):?\d\d(?!:))|(?::[\d.]+)?Z)$/;
const WRAPPED_LINE_END_PATTERN = /\d\s?(?:[ap]m?|h)?\s?(?:-|to)$/i;
const WRAPPED_LINE_START_PATTERN = /^(?:[ap]m\b(?! \d)|-$|to$|(?:-|to)\s?\d)/i;

/** True if the text came from OCR and can therefore contain recognition errors. */
export const isRecognized = (line: TextLine) => line.confidence < 1;

export const getConfidence = (lines: TextLine[]) =>
  lines.reduce((lowest, line) => Math.min(lowest, line.confidence), 1);

export function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\p{Pd}−]|(?<=\d ?)一/gu, "-")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Dates "Today" and "Tomorrow" with low confidence, because a screenshot can be older than its upload. */
function resolveRelativeDay(line: TextLine, today: string): TextLine {
  const offset = ["today", "tomorrow"].indexOf(line.text.trim().toLowerCase());
  return offset < 0
    ? line
    : {
        ...line,
        text: addDays(today, offset),
        confidence: RELATIVE_DAY_CONFIDENCE,
        alternatives: [],
      };
}

function localizeInstant(text: string, timezone: string): string {
  return text.replace(INSTANT_PATTERN, (instant) => {
    if (Number.isNaN(Date.parse(instant))) return instant;
    const { date, time } = toWallTime(instant, timezone);
    return `${date} ${time}`;
  });
}

/** Reports can print a weekday before a date that includes it: "Monday Monday, March 8". */
function removeRepeatedWeekday(lines: TextLine[]): TextLine[] {
  const [first, second] = lines;
  const [, weekday] = /^(\p{L}{6,12}) \1,/u.exec(`${first?.text} ${second?.text}`) ?? [];
  if (!first || !weekday || !findWeekdays(weekday)) return lines;
  const text = first.text.slice(weekday.length + 1);
  return text ? [{ ...first, text, alternatives: [] }, ...lines.slice(1)] : lines.slice(1);
}

/** Normalizes each line, and joins a time range that wraps onto the next line. */
function normalizeLines(sourceLines: TextLine[], timezone: string): TextLine[] {
  const lines: TextLine[] = [];
  for (const sourceLine of sourceLines) {
    const line = { ...sourceLine, text: localizeInstant(normalizeText(sourceLine.text), timezone) };
    const previous = lines.at(-1);
    const previousEnd = previous?.text.slice(-8) ?? "";
    const isWrapped =
      WRAPPED_LINE_END_PATTERN.test(previousEnd) ||
      (/\d/.test(previousEnd) && WRAPPED_LINE_START_PATTERN.test(line.text));
    if (previous && isWrapped && previous.isStruckOut === line.isStruckOut) {
      previous.text += ` ${line.text}`;
      previous.confidence = getConfidence([previous, line]);
      previous.alternatives = [];
      previous.region = null;
    } else if (line.text || isRecognized(line)) {
      lines.push(line);
    }
  }
  return removeRepeatedWeekday(lines);
}

/** Removes the dashes and stray characters that OCR finds in dirt beside a cell's real text. */
function removeSpecks(lines: TextLine[]): TextLine[] {
  const isSpeck = (line: TextLine) =>
    isRecognized(line) &&
    (/^[-.,'" ]+$/.test(line.text) ||
      (line.text.length === 1 && line.confidence < MAX_SPECK_CONFIDENCE));
  return lines.every(isSpeck) ? lines : lines.filter((line) => !isSpeck(line));
}

/** OCR reads the O in a word of capitals as a zero. */
function repairCapitals(line: TextLine): TextLine {
  if (!isRecognized(line)) return line;
  return {
    ...line,
    text: line.text.replace(/(?<=\p{Lu}{3})0(?= |$)|(?<=\p{Lu})0(?=\p{Lu})/gu, "O"),
  };
}

export function replaceLines(cell: Omit<Cell, "lines" | "text">, lines: TextLine[]): Cell {
  return {
    ...cell,
    lines,
    text: lines
      .map(({ text }) => text)
      .join(" ")
      .trim(),
  };
}

/** Returns `cell` with one line of `text`, which is as uncertain as the lines that it replaces. */
export function replaceText(cell: Cell, text: string): Cell {
  const confidence = getConfidence(cell.lines);
  return replaceLines(
    cell,
    cell.lines.slice(0, 1).map((line) => ({ ...line, text, confidence, alternatives: [] })),
  );
}

/** A table cell that holds only `line`, for text outside a table. */
export function createLineCell(line: TextLine, rowIndex: number): TableCell {
  const position = { rowIndex, columnIndex: 0, rowSpan: 1, columnSpan: 1, positionConfidence: 1 };
  return { ...position, lines: [line], region: line.region, cellReference: null };
}

/** A cell for text that is not on the page, such as the name of a tab. */
export function createTextCell(text: string): Cell {
  const line = { text, confidence: 1, alternatives: [], isStruckOut: false, region: null };
  const source = createLineCell(line, -1);
  return replaceLines({ row: -1, rowEnd: 0, column: 0, columnEnd: 1, source }, [line]);
}

/** Marks `cell` as possibly belonging to a neighboring row or column, which flags its shifts. */
export function distrustPosition(cell: Cell): Cell {
  return { ...cell, source: { ...cell.source, positionConfidence: UNCERTAIN_POSITION_CONFIDENCE } };
}

export function sortCells(cells: Cell[]): Cell[] {
  return cells.toSorted((first, second) => first.row - second.row || first.column - second.column);
}

/** The table's non-empty cells in reading order. */
export function listCells(tableCells: TableCell[], { today, timezone }: RosterContext): Cell[] {
  // In a wider table, "Today" is a calendar's button.
  const isAgenda =
    tableCells.every(({ columnIndex }) => columnIndex < 4) &&
    tableCells.some(({ lines }) =>
      lines.some(({ text }) => /\d:\d\d.*\d:\d\d/.test(text.slice(0, 40))),
    );
  // OCR reads the initials I and O as digits, but "1." can also start a numbered list.
  const isNumberedList = tableCells.some(({ lines }) =>
    lines.some(({ text }) => /^[2-9]\. ?\p{Lu}/u.test(text)),
  );
  const repairInitial = (line: TextLine): TextLine => {
    const [, digit, surname = ""] = /^([01l])\. ?(\p{Lu}[\p{L}']+)/u.exec(line.text) ?? [];
    if (!digit || isNumberedList || !isRecognized(line) || findMonths(surname).length > 0)
      return line;
    return { ...line, text: line.text.replace(digit, digit === "0" ? "O" : "I") };
  };
  const cells = tableCells.map((source) => {
    const position = {
      row: source.rowIndex,
      rowEnd: source.rowIndex + Math.min(source.rowSpan, MAX_SPAN),
      column: source.columnIndex,
      columnEnd: source.columnIndex + Math.min(source.columnSpan, MAX_SPAN),
    };
    return replaceLines(
      { ...position, source },
      removeSpecks(
        normalizeLines(
          source.lines.map((line) =>
            repairCapitals(repairInitial(isAgenda ? resolveRelativeDay(line, today) : line)),
          ),
          timezone,
        ),
      ),
    );
  });
  return sortCells(cells.filter(({ lines }) => lines.length > 0));
}

export function transposeCell(cell: Cell): Cell {
  return {
    ...cell,
    row: cell.column,
    rowEnd: cell.columnEnd,
    column: cell.row,
    columnEnd: cell.rowEnd,
  };
}

export function listRows({ row, rowEnd }: Pick<Cell, "row" | "rowEnd">): number[] {
  return Array.from({ length: rowEnd - row }, (_, offset) => row + offset);
}

import { splitWords } from "@rotapin/core/names/normalize";
import type { PrintedRange } from "../../grammar/times";
import { ROLE, SHIFT } from "../../grammar/vocabulary";
import { countDistinct, listGroups, memoize } from "../collections";
import type { Cell } from "../grid";
import type { Lexicon } from "../lexicon";
import {
  createDefinitions,
  type Definition,
  describesAbsence,
  isShortCode,
  LEGEND_TITLE_PATTERN,
  parseDefinitions,
} from "./definitions";
import { createTimeCellReader, isNumber } from "./time-cells";

/** Cells that have the form of a legend entry, such as "E | Early | 7:00 | 15:00". */
export interface TableEntry {
  /** The first cell after any title or row number. */
  anchor: Cell;
  /** The cells that can hold the code: the anchor, and the next ones if it is a shift's name. */
  codeCells: Cell[];
  cells: Cell[];
  definitions: Definition[];
  /** True for a single cell in a row that holds nothing but such entries. */
  isAmongEntries?: boolean;
}

/** Part of a row: cells without times, then cells with times. */
interface Segment {
  labels: Cell[];
  times: Cell[];
}

const MAX_LABEL_CELLS = 3;
const MAX_TRAILING_CELLS = 3;
const MAX_ENTRY_RANGES = 3;
const CONNECTOR_CELL_PATTERN = /^(?:-|=|to|bis|à|as|às)$/;

const isAdjacent = (left?: Cell, right?: Cell) => left?.columnEnd === (right?.column ?? NaN);
const isRole = (text: string) => ROLE.covers(splitWords(text));

function isShiftName(text: string): boolean {
  const words = splitWords(text);
  const isCompound = /(?:shift|dienst|schicht|va[gk]t|vuoro)\b/i.test(text);
  return (
    !/\d/.test(text) && (isCompound || ROLE.covers(words.slice(0, 1)) || SHIFT.occursIn(words))
  );
}

/** The cells after the last empty cell. */
function getLastRun(cells: Cell[]): Cell[] {
  return cells.slice(cells.findLastIndex((cell, index) => !isAdjacent(cells[index - 1], cell)));
}

/** Returns a function that lists the candidate legend entries in the rows of one table. */
export function createEntryFinder(lexicon: Lexicon): (rows: Cell[][]) => TableEntry[] {
  const { hasTime, readRanges } = createTimeCellReader();
  const resemblesCode = memoize(
    (code: string) =>
      (isShortCode(code) || /\d/.test(code) || isRole(code)) && !lexicon.findMembers(code).isExact,
  );
  const isPlausible = ({ code, form }: Definition) => form === "explicit" || resemblesCode(code);
  const parseCell = memoize((text: string) => parseDefinitions(text).filter(isPlausible));
  const isHeading = ({ text }: Cell) =>
    !text.replace(LEGEND_TITLE_PATTERN, "") || lexicon.findField(text) !== null;
  const isRowLabel = ({ text }: Cell) =>
    (!isShortCode(text) && lexicon.isMember(text)) ||
    (text.length > 1 && /start|end/.test(lexicon.findField(text) ?? ""));

  const createEntry = (labels: Cell[], values: Cell[], ranges: PrintedRange[]): TableEntry[] => {
    if (
      labels.length > MAX_LABEL_CELLS ||
      ranges.length > MAX_ENTRY_RANGES ||
      labels.some(isRowLabel)
    )
      return [];
    const [first, second] = labels;
    const hasPrefix =
      first && second && (isHeading(first) || (isNumber(first) && isShortCode(second.text)));
    const [anchor, ...others] = labels.slice(hasPrefix ? 1 : 0);
    if (!anchor) return [];
    const label = [anchor, ...others].map(({ text }) => text).join(" · ");
    const definitions = createDefinitions(label, ranges).filter(isPlausible);
    const codeCells = isShiftName(anchor.text) ? [anchor, ...others] : [anchor];
    const hasCode = definitions.some(({ code }) =>
      codeCells.some(({ text }) => text.includes(code)),
    );
    return hasCode ? [{ anchor, codeCells, cells: [...labels, ...values], definitions }] : [];
  };

  const createTimedEntry = ({ labels, times }: Segment): TableEntry[] => {
    const ranges = times.length <= 2 * MAX_ENTRY_RANGES + 1 ? readRanges(times) : [];
    return ranges.length > 0 ? createEntry(labels, times, ranges) : [];
  };

  /** Reads the rows that have no time after a label: "E | 7 | 15", "7-15 | E" and "U | Urlaub". */
  const readShortRow = (row: Cell[]): TableEntry[] => {
    const [first, ...others] = getLastRun(row);
    const last = others.at(-1);
    if (!first || !last || others.length > 2) return [];
    const isLetterCode = (cell: Cell) => /^\p{L}\S{0,2}$/u.test(cell.text);
    if (first === row[0] && row.slice(0, -1).every(hasTime) && isLetterCode(last))
      return createTimedEntry({ labels: [last], times: row.slice(0, -1) });
    if (!isLetterCode(first)) return [];
    if (others.length === 1 && describesAbsence(last.text)) return createEntry([first], others, []);
    return first === row[0] && others.every(isNumber) && Number(last.text) > 12
      ? createTimedEntry({ labels: [first], times: others })
      : [];
  };

  const splitSegments = (row: Cell[]): Segment[] => {
    const segments: Segment[] = [];
    for (const cell of row) {
      const segment = segments.at(-1);
      const isTime = hasTime(cell) || CONNECTOR_CELL_PATTERN.test(cell.text);
      if (segment && isTime) segment.times.push(cell);
      else if (segment?.times.length === 0) segment.labels.push(cell);
      else segments.push(isTime ? { labels: [], times: [cell] } : { labels: [cell], times: [] });
    }
    return segments;
  };

  /** Reads the cells that hold whole entries, such as "E 7-15". */
  const readCellEntries = (row: Cell[]): TableEntry[] => {
    const entryCells = row.filter(({ text }) => parseCell(text).length > 0);
    const fillsRow = entryCells.length === row.length && row[0]?.column === 0;
    return entryCells.map((cell) => ({
      anchor: cell,
      codeCells: [cell],
      cells: [cell],
      definitions: parseCell(cell.text),
      isAmongEntries: fillsRow && row.length > 1,
    }));
  };

  /** `amountColumns` hold breaks and totals, according to the last row of headings. */
  const readRow = (row: Cell[], amountColumns: Set<number>): TableEntry[] => {
    const entries: TableEntry[] = [];
    const segments = splitSegments(row);
    segments.forEach(({ labels, times }, index) => {
      const previousCell = segments[index - 1]?.times.at(-1);
      const isAfterShift =
        isAdjacent(previousCell, getLastRun(labels)[0]) &&
        !entries.at(-1)?.cells.some((cell) => cell === previousCell);
      // Names or codes after the times make this a band or a person's row.
      const next = segments[index + 1];
      const trailing = next && isAdjacent(times.at(-1), next.labels[0]) ? next.labels : [];
      const isInGrid =
        trailing.length > MAX_TRAILING_CELLS || trailing.some(({ text }) => lexicon.isMember(text));
      if (isAfterShift || isInGrid) return;
      const shiftTimes = times.filter(({ column }) => !amountColumns.has(column));
      const [entry] = [index === 0 ? labels : [], getLastRun(labels)].flatMap((candidate) =>
        candidate.length > 0 ? createTimedEntry({ labels: candidate, times: shiftTimes }) : [],
      );
      if (entry) entries.push({ ...entry, cells: [...new Set([...entry.cells, ...times])] });
    });
    if (entries.length > 0) return entries;
    const cellEntries = readCellEntries(row);
    return cellEntries.length > 0 ? cellEntries : readShortRow(row);
  };

  /** Reads a row of distinct codes over a row of ranges, or over a row of starts and one of ends. */
  const readColumns = (rows: Cell[][]): TableEntry[] => {
    const [codes = [], ...below] = rows.map((row) =>
      row[0] && isHeading(row[0]) && lexicon.findField(row[0].text) !== "name" ? row.slice(1) : row,
    );
    const isTimeRow = (row: Cell[] = []) =>
      row.length === codes.length &&
      row.every((cell, index) => cell.column === codes[index]?.column && hasTime(cell));
    if (codes.length < 2 || !isTimeRow(below[0])) return [];
    if (countDistinct(codes, ({ text }) => text) < codes.length) return [];
    const hasEndRow = readRanges(below[0]?.slice(0, 1) ?? []).length === 0 && isTimeRow(below[1]);
    const cells = [codes, ...below.slice(0, hasEndRow ? 2 : 1)].flat();
    return listGroups(cells, ({ column }) => column).flatMap((column) =>
      createTimedEntry({ labels: column.slice(0, 1), times: column.slice(1) }),
    );
  };

  return (rows) => {
    let amountColumns = new Set<number>();
    let headingCells: Cell[] = [];
    return rows.flatMap((row, index) => {
      const entries = [
        ...readRow(row, amountColumns),
        ...readColumns(rows.slice(index, index + 3)),
      ];
      // The legend's own "Start" and "End" must not remain as headings of the grid.
      entries.find(({ cells }) => cells.length > 2)?.cells.push(...headingCells);
      const getField = ({ text }: Cell) => lexicon.findField(text);
      const fields = row.some(hasTime) ? [] : row.map(getField);
      headingCells = fields.includes("start") && fields.includes("end") ? getLastRun(row) : [];
      if (headingCells.length > 0) {
        const amountCells = row.filter((cell) => /hours|ignored/.test(getField(cell) ?? ""));
        amountColumns = new Set(amountCells.map(({ column }) => column));
      }
      return entries;
    });
  };
}

import { groupBy } from "@rotapin/core/collections";
import { type Field, findDayPart } from "../../grammar/vocabulary";
import { countDistinct, getShare, listGroups, listPairs, maxBy } from "../collections";
import { type Classifier, type Fragment, isTimed } from "../fragments";
import { type Cell, listRows, sortCells } from "../grid";
import type { Block } from "../layout/block";
import { readTimeLabels, spanBandLabels } from "./band-labels";
import { EMPTY_HEADING, type Heading } from "./draft";
import { pairTimes, toLocatedRange } from "./ranges";

const FIELD_PRECEDENCE: Field[] = [
  "ignored",
  "notes",
  "start",
  "end",
  "hours",
  "role",
  "name",
  "time",
  "date",
];
const CLOCKED_HEADING_PATTERN = /clock|punch|check|log/i;

const coversColumn = (cell: Cell, column: number) =>
  cell.column <= column && column < cell.columnEnd;

/** Reads the labels of one row or column. Only those in `fieldCells` can name a field. */
export function readHeading(cells: Cell[], fieldCells: Cell[], classifier: Classifier): Heading {
  const fragments = cells.flatMap(classifier.readCell);
  const ranges = fragments
    .filter((fragment) => fragment.kind === "range")
    .filter(({ isInSentence }) => !isInSentence);
  const printedRanges = ranges.filter(({ isCode }) => !isCode);
  const [start, end] = fragments
    .filter((fragment) => fragment.kind === "time")
    .filter(({ clock, text }) => !clock.isBareNumber || text.length >= 4);
  const bands = (printedRanges.length > 0 ? printedRanges : ranges).map(toLocatedRange);
  if (start && end && printedRanges.length === 0)
    bands.splice(0, bands.length, pairTimes(start, end));

  const fields = fieldCells.map(({ text }) => classifier.findField(text));
  const field = FIELD_PRECEDENCE.find((candidate) => fields.includes(candidate)) ?? null;
  const isAbsence = ({ kind, text }: Fragment) =>
    kind === "leave" || (kind === "dayOff" && /\p{L}{2}/u.test(text));
  const words = fragments.filter((fragment) => !isTimed(fragment));
  // "Day notes" is not the heading of a day shift.
  const dayPart = field === "notes" ? null : findDayPart(words.map(({ text }) => text).join(" "));
  return {
    field:
      fieldCells.flatMap(classifier.readCell).some(isAbsence) && field !== "end"
        ? "ignored"
        : bands.length > 0 && field !== "ignored"
          ? null
          : field,
    bands,
    title: words[0] ?? null,
    role:
      words.find(
        ({ kind, text }) => kind === "role" && !findDayPart(text) && !classifier.findField(text),
      )?.text ?? null,
    dayPart,
  };
}

/** The headings of clocked times, in a list that also has the scheduled times. */
function listClockedHeadings(cells: Cell[], classifier: Classifier): Cell[] {
  const headings = cells.filter(({ text }) => /start|end/.test(classifier.findField(text) ?? ""));
  const clocked = headings.filter(({ text }) => CLOCKED_HEADING_PATTERN.test(text));
  return headings.length - clocked.length >= 2 ? clocked : [];
}

/** Where the last of several bands across a page ends: it is no wider than the widest of the others. */
function findBandsEnd(cells: Cell[], classifier: Classifier): number {
  const bands = sortCells(
    cells.filter((cell) => classifier.readCell(cell).some(({ kind }) => kind === "range")),
  );
  const maxWidth = maxBy(
    listPairs(bands).map(([left, right]) => right.row - left.row),
    (width) => width,
  );
  const labelsEnd = cells.reduce((end, { rowEnd }) => Math.max(end, rowEnd), 0);
  return maxWidth ? Math.max(labelsEnd, (bands.at(-1)?.row ?? 0) + maxWidth) : Infinity;
}

/**
 * Reads the heading of each row. A time band or an absence also applies to the unlabeled rows below
 * it. `nameCells` are the labels that name people, if the rows are people.
 */
export function readRowHeadings(
  { days, labelCells, isTransposed }: Block,
  nameCells: Cell[] | null,
  classifier: Classifier,
): Map<number, Heading> {
  const bodyCells = days.flatMap(({ cells }) => cells);
  const rows = bodyCells.map(({ row }) => row);
  const personRows = new Set(nameCells?.flatMap(listRows));
  const [nameCell] = nameCells ?? [];
  const isInNameColumn = ({ column }: Cell) =>
    nameCell !== undefined && coversColumn(nameCell, column);
  const columns = listGroups(
    labelCells.filter((cell) => !(isInNameColumn(cell) && personRows.has(cell.row))),
    ({ column }) => column,
  ).map((column) =>
    nameCells || isTransposed ? column : spanBandLabels(column, rows, classifier),
  );
  const cells = columns.flat();
  const acceptsStarts =
    !nameCells && getShare(bodyCells, (cell) => classifier.readCell(cell).some(isTimed)) < 0.1;
  const slots = new Map(
    columns.flatMap((column) => readTimeLabels(column, acceptsStarts, classifier)),
  );
  const clockedRows = new Set(listClockedHeadings(cells, classifier).map(({ row }) => row));
  // Beside a name, "Front End" is a department unless the whole column consists of field names.
  const hasFields = (column: Cell[]) =>
    getShare(column, ({ text }) => classifier.findField(text)) > 0.6 &&
    countDistinct(column, ({ text }) => classifier.findField(text)) > 1;
  const fieldColumnCells = new Set(columns.filter(hasFields).flat());
  const cellsByRow = groupBy(
    cells.flatMap((cell) => listRows(cell).map((row) => ({ row, cell }))),
    ({ row }) => row,
  );

  const bandsEnd = isTransposed ? findBandsEnd(cells, classifier) : Infinity;
  const headings = new Map<number, Heading>();
  const bodyRows = new Set(rows);
  // A label on a row of its own heads a section, which also contains labeled rows.
  let group: { heading: Heading; column: number; isSection: boolean } | null = null;
  for (const row of [...new Set([...rows, ...cellsByRow.keys()])].sort(
    (first, second) => first - second,
  )) {
    const rowCells = cellsByRow.get(row)?.map(({ cell }) => cell) ?? [];
    const fieldCells = rowCells.filter(
      (cell) => !personRows.has(row) || fieldColumnCells.has(cell),
    );
    const heading = readHeading(rowCells, fieldCells, classifier);
    if (clockedRows.has(row)) heading.field = "ignored";
    const [slot] = rowCells.flatMap((cell) => slots.get(cell) ?? []);
    if (slot && heading.bands.every(({ fragments }) => fragments.at(-1) === slot.fragments[0]))
      heading.bands = [slot];

    const isInSection: boolean =
      group?.isSection === true &&
      group.heading.bands.length > 0 &&
      bodyRows.has(row) &&
      heading.field !== "ignored";
    const startsGroup =
      heading.bands.length > 0 ||
      (!isInSection && rowCells.some((cell) => coversColumn(cell, group?.column ?? cell.column)));
    if (startsGroup) {
      const column = (heading.bands[0]?.fragments[0] ?? heading.title)?.cell.column;
      group =
        column === undefined || personRows.has(row)
          ? null
          : { heading, column, isSection: !bodyRows.has(row) };
    } else if (group && row < bandsEnd) {
      heading.bands = group.heading.bands;
      heading.title = group.heading.title;
      heading.dayPart ??= group.heading.dayPart;
      if (!nameCells && group.heading.field === "ignored") heading.field ??= "ignored";
      if (!nameCells) heading.role ??= group.heading.role;
    }
    headings.set(row, heading);
  }
  return headings;
}

export function mergeHeadings(row: Heading = EMPTY_HEADING, column?: Heading): Heading {
  if (!column) return row;
  return {
    field: FIELD_PRECEDENCE.find((field) => field === row.field || field === column.field) ?? null,
    bands: column.bands.length > 0 ? column.bands : row.bands,
    title: column.field ? row.title : (column.title ?? row.title),
    role: row.role ?? column.role,
    dayPart: column.dayPart ?? row.dayPart,
  };
}

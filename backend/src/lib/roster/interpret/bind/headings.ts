import { groupBy } from "@rotapin/core/collections";
import type { Clock } from "../../grammar/clocks";
import { type Field, findDayPart } from "../../grammar/vocabulary";
import { countDistinct, getShare, listGroups, listPairs } from "../collections";
import { type Classifier, type Fragment, isMemberName, isTimed } from "../fragments";
import { type Cell, listRows, transposeCell } from "../grid";
import type { Block } from "../layout/block";
import type { Heading, LocatedRange } from "./draft";
import { pairTimes, toLocatedRange } from "./ranges";

const EMPTY_HEADING: Heading = { field: null, bands: [], title: null, role: null, dayPart: null };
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
const MAX_SLOT_MINUTES = 240;
const MAX_SUBHEADER_ROWS = 3;

function readHeading(cells: Cell[], fieldCells: Cell[], classifier: Classifier): Heading {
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

/** Reads labels such as "9:00, 10:00, 11:00" as slots that each last until the next label. */
function readTimeSlots(column: Cell[], classifier: Classifier): [Cell, LocatedRange][] {
  const times = column.flatMap((cell) => {
    const [fragment, ...others] = classifier.readCell(cell);
    return fragment?.kind === "time" && others.length === 0 ? fragment : [];
  });
  const toMinutes = ({ hour, minute }: Clock) => hour * 60 + minute;
  const steps = listPairs(times).map(
    ([first, second]) => (toMinutes(second.clock) - toMinutes(first.clock) + 1440) % 720,
  );
  const [first] = times;
  if (!first || steps.length < 3 || steps.some((step) => step === 0 || step > MAX_SLOT_MINUTES))
    return [];
  // Row numbers also count upward, but they start near 1.
  if (first.clock.isBareNumber && first.clock.hour < 5) return [];

  const toClock = (minutes: number): Clock => ({
    ...first.clock,
    hour: Math.floor(minutes / 60) % 24,
    minute: minutes % 60,
    notation: "resolved",
  });
  let minutes = toMinutes(first.clock);
  return times.map((fragment, index) => {
    const start = toClock(minutes);
    minutes += steps[index] ?? steps.at(-1) ?? 0;
    return [fragment.cell, { start, end: toClock(minutes), endWord: null, fragments: [fragment] }];
  });
}

/**
 * Reads the heading of each row. A time band or an absence also applies to the unlabeled rows below
 * it. `nameCells` are the labels that name people, if the rows are people.
 */
export function readRowHeadings(
  labelCells: Cell[],
  rows: number[],
  nameCells: Cell[] | null,
  classifier: Classifier,
): Map<number, Heading> {
  const personRows = new Set(nameCells?.flatMap(listRows));
  const [nameCell] = nameCells ?? [];
  const isInNameColumn = ({ column }: Cell) =>
    nameCell !== undefined && column >= nameCell.column && column < nameCell.columnEnd;
  const cells = labelCells.filter((cell) => !(isInNameColumn(cell) && personRows.has(cell.row)));
  const columns = listGroups(cells, ({ column }) => column);
  const slots = new Map(columns.flatMap((column) => readTimeSlots(column, classifier)));
  // Beside a name, "Front End" is a department unless the whole column consists of field names.
  const hasFields = (column: Cell[]) =>
    getShare(column, ({ text }) => classifier.findField(text)) > 0.6 &&
    countDistinct(column, ({ text }) => classifier.findField(text)) > 1;
  const fieldColumnCells = new Set(columns.filter(hasFields).flat());
  const cellsByRow = groupBy(
    cells.flatMap((cell) => listRows(cell).map((row) => ({ row, cell }))),
    ({ row }) => row,
  );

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
    if (heading.bands.length === 0)
      heading.bands = rowCells.flatMap((cell) => slots.get(cell) ?? []);

    const isInSection: boolean =
      group?.isSection === true &&
      group.heading.bands.length > 0 &&
      bodyRows.has(row) &&
      heading.field !== "ignored";
    const startsGroup =
      heading.bands.length > 0 ||
      (!isInSection && rowCells.some(({ column }) => column === (group?.column ?? column)));
    if (startsGroup) {
      const column = (heading.bands[0]?.fragments[0] ?? heading.title)?.cell.column;
      group =
        column === undefined || personRows.has(row)
          ? null
          : { heading, column, isSection: !bodyRows.has(row) };
    } else if (group) {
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

/** Finds the rows that label the columns within each day, such as "In | Out" or "Lunch | Dinner". */
export function readColumnHeadings(block: Block, classifier: Classifier) {
  const datedDays = block.days.filter(({ label }) => label);
  const rows = listGroups(
    datedDays.flatMap(({ cells }) => cells),
    ({ row }) => row,
  ).sort((first, second) => (first[0]?.row ?? 0) - (second[0]?.row ?? 0));
  const namedRows = new Set(
    block.labelCells
      .filter((cell) => classifier.readCell(cell).some(({ kind }) => kind === "name"))
      .map(({ row }) => row),
  );
  const isSubheader = (cells: Cell[], index: number) => {
    const fields = cells.map(({ text }) => classifier.findField(text));
    if (fields.includes("start") && fields.includes("end")) return getShare(fields, Boolean) >= 0.5;
    const repeatsDaily =
      cells.length >= 1.8 * datedDays.length &&
      countDistinct(cells, ({ text }) => text) <= cells.length / datedDays.length + 1;
    const isLabel = (fragment: Fragment) =>
      fragment.kind === "role" || (fragment.kind === "range" && !namedRows.has(fragment.cell.row));
    return (
      !block.isTransposed &&
      index < MAX_SUBHEADER_ROWS &&
      repeatsDaily &&
      !cells.flatMap(classifier.readCell).some(isMemberName) &&
      getShare(
        cells,
        (cell) => classifier.findField(cell.text) ?? classifier.readCell(cell).some(isLabel),
      ) > 0.8
    );
  };
  const subheaderCells = rows.filter(isSubheader).flat();
  const cellsByColumn = groupBy(
    subheaderCells.flatMap((cell) =>
      listRows(transposeCell(cell)).map((column) => ({ column, cell })),
    ),
    ({ column }) => column,
  );
  const headings = new Map(
    [...cellsByColumn].map(([column, entries]) => {
      const cells = listGroups(entries, ({ cell }) => cell.text).flatMap(
        (group) => group[0]?.cell ?? [],
      );
      return [column, readHeading(cells, cells, classifier)];
    }),
  );
  return { headings, subheaderCells: new Set(subheaderCells) };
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

import { groupBy } from "@rotapin/core/collections";
import { countDistinct, getShare, listGroups } from "../collections";
import { type Classifier, type Fragment, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, listRows, sortCells, transposeCell } from "../grid";
import type { Block } from "../layout/block";
import { readHeading } from "./headings";

const MAX_SUBHEADER_ROWS = 3;

function hasStartAndEnd(cells: Cell[], classifier: Classifier): boolean {
  const fields = cells.map(({ text }) => classifier.findField(text));
  return fields.includes("start") && fields.includes("end") && getShare(fields, Boolean) >= 0.5;
}

/** The first rows of a grid that repeat the same few labels under each day. */
function listRepeatedRows(
  rows: Cell[][],
  dayCount: number,
  namedRows: Set<number>,
  classifier: Classifier,
) {
  const isLabel = ({ kind, cell }: Fragment) =>
    kind === "role" || (kind === "range" && !namedRows.has(cell.row));
  const isLabelCell = (cell: Cell) =>
    classifier.findField(cell.text) ?? classifier.readCell(cell).some(isLabel);
  return rows
    .slice(0, MAX_SUBHEADER_ROWS)
    .filter(
      (cells) =>
        cells.length >= 1.8 * dayCount &&
        countDistinct(cells, ({ text }) => text) <= cells.length / dayCount + 1 &&
        !cells.flatMap(classifier.readCell).some(isMemberName) &&
        getShare(cells, isLabelCell) > 0.8,
    );
}

/** The times beside the dates of a list that has a column of marks for each person. */
function listBandRows(rows: Cell[][], namedRows: Set<number>, classifier: Classifier) {
  const isNamed = ([cell]: Cell[]) => cell !== undefined && namedRows.has(cell.row);
  const personRows = rows.filter(isNamed);
  if (
    personRows.length < 2 ||
    getShare(personRows.flat(), ({ text }) => /^(?:\D|[01])$/.test(text)) < 0.9
  )
    return [];
  const leadingRows = rows.slice(0, rows.findIndex(isNamed));
  const hasTime = (cell: Cell) => classifier.readCell(cell).some(isDefiniteTime);
  return leadingRows.every((cells) => getShare(cells, hasTime) > 0.8) ? leadingRows : [];
}

/** Finds the rows that label the columns within each day, such as "In | Out" or "Lunch | Dinner". */
export function readColumnHeadings(block: Block, classifier: Classifier) {
  const days = block.days.filter(({ label }) => label);
  const rows = listGroups(sortCells(days.flatMap(({ cells }) => cells)), ({ row }) => row);
  const namedRows = new Set(
    block.labelCells
      .filter((cell) => classifier.readCell(cell).some(({ kind }) => kind === "name"))
      .map(({ row }) => row),
  );
  const subheaderCells = new Set(
    [
      ...rows.filter((cells) => hasStartAndEnd(cells, classifier)),
      ...(block.isTransposed
        ? listBandRows(rows, namedRows, classifier)
        : listRepeatedRows(rows, days.length, namedRows, classifier)),
    ].flat(),
  );
  const cellsByColumn = groupBy(
    sortCells([...subheaderCells]).flatMap((cell) =>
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
  return { headings, subheaderCells };
}

import { groupBy } from "@rotapin/core/collections";
import { listPairs } from "../collections";
import { isDefiniteTime } from "../fragments";
import { listRows } from "../grid";
import { assignRows, type Ownership } from "../layout/ownership";
import type { Entry, NameLabel } from "./draft";
import { isShiftContent } from "./shift-details";

export type Owners = Map<number, Ownership<NameLabel>>;

const listDistinctRows = (entries: Entry[]) =>
  [...new Set(entries.map(({ cell }) => cell.row))].sort((first, second) => first - second);

/** Gives a row of starts and the row of ends after it to one person: the one whose name is beside either. */
function joinStartAndEndRows(owners: Owners, entries: Entry[], labeledRows: Set<number>): void {
  const timeEntries = entries.filter(({ heading }) => /start|end/.test(heading.field ?? ""));
  const fields = new Map(timeEntries.map(({ cell, heading }) => [cell.row, heading.field]));
  for (const [startRow, endRow] of listPairs(listDistinctRows(timeEntries))) {
    if (fields.get(startRow) !== "start" || fields.get(endRow) !== "end") continue;
    const [source, target] = labeledRows.has(endRow) ? [endRow, startRow] : [startRow, endRow];
    const owner = owners.get(source);
    if (owner && !labeledRows.has(target)) owners.set(target, owner);
  }
}

/**
 * Where most people have one row, a row without a name can have lost its name, lie just above it, or
 * be a note. Only a few plain times are certainly further shifts of the person above.
 */
function reviewStrayRows(
  owners: Owners,
  entries: Entry[],
  labels: NameLabel[],
  labeledRows: Set<number>,
): void {
  const rangesByRow = groupBy(
    entries.filter(({ kind }) => kind === "range"),
    ({ cell }) => cell.row,
  );
  const strayRows = [...rangesByRow].filter(([row]) => !labeledRows.has(row));
  if (strayRows.length >= labels.length / 3) return;
  const labelsByRow = new Map(labels.map((label) => [label.row, label]));
  const filledRows = new Set(listDistinctRows(entries));
  for (const [row, ranges] of strayRows) {
    const next = labelsByRow.get(row + 1);
    const isFullRow = ranges.length > 2;
    const label =
      isFullRow && next?.person && !filledRows.has(next.row) ? next : owners.get(row)?.label;
    if (label && (isFullRow || ranges.some(({ text, line }) => text !== line.text)))
      owners.set(row, { label, isCertain: false });
  }
}

/** Rows that an empty row parts from the last person's can belong to nobody. */
function reviewTrailingRows(owners: Owners, rows: number[], last: NameLabel | undefined): void {
  const lastRows = rows.filter((row) => row >= (last?.row ?? Infinity));
  const [, firstDetachedRow = Infinity] =
    listPairs(lastRows).find(([upper, lower]) => lower > Math.max(upper + 1, last?.rowEnd ?? 0)) ??
    [];
  for (const row of lastRows.filter((other) => other >= firstDetachedRow)) {
    const owner = owners.get(row);
    if (owner) owners.set(row, { ...owner, isCertain: false });
  }
}

/** Assigns each row of a grid to the label of its person. */
export function findOwners(entries: Entry[], labels: NameLabel[]): Owners {
  const firstRow = labels[0]?.row ?? 0;
  const isPlainTime = (entry: Entry) =>
    (isDefiniteTime(entry) || entry.heading.field === "start") &&
    entry.text === entry.line.text &&
    isShiftContent(entry);
  const owners = assignRows(
    labels,
    listDistinctRows(entries.filter((entry) => entry.cell.row >= firstRow || isPlainTime(entry))),
  );
  const labeledRows = new Set(labels.flatMap(listRows));
  joinStartAndEndRows(owners, entries, labeledRows);
  reviewTrailingRows(owners, listDistinctRows(entries), labels.at(-1));
  reviewStrayRows(owners, entries, labels, labeledRows);
  return owners;
}

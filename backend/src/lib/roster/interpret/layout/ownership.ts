import { countWhere } from "../collections";
import { listRows } from "../grid";

interface Span {
  row: number;
  rowEnd: number;
}

export interface Ownership<Label> {
  label: Label;
  /** False if the row could equally belong to the neighboring label. */
  isCertain: boolean;
}

/** Where labels stand in their rows. `freeRows` are those of `rows` that have no label. */
function findAlignment(labels: Span[], rows: Set<number>, freeRows: Set<number>) {
  const hasRowAbove = ({ row }: Span) => freeRows.has(row - 1);
  const liesBetweenRows = (label: Span) =>
    !rows.has(label.row) && hasRowAbove(label) && freeRows.has(label.rowEnd);
  const [firstRow, endRow] = [labels[0]?.row ?? 0, labels.at(-1)?.rowEnd ?? 0];
  if (rows.has(firstRow) && countWhere(labels, liesBetweenRows) > 1) return "center";
  if (!freeRows.has(firstRow - 1) || freeRows.size <= Math.min(1, labels.length - 1)) return "top";
  const hasRowsBelow = [...freeRows].some((row) => row >= endRow);
  return hasRowsBelow || (freeRows.size >= labels.length && !labels.every(hasRowAbove))
    ? "center"
    : "bottom";
}

/**
 * Assigns rows to labels where one label heads several rows without a merged cell. A label heads
 * the rows below it, unless rows precede the first label, which shows that labels are centered in
 * their rows or aligned with the last one. `labels` and `rows` must be in ascending order.
 */
export function assignRows<Label extends Span>(
  labels: Label[],
  rows: number[],
): Map<number, Ownership<Label>> {
  const owners = new Map<number, Ownership<Label>>();
  for (const label of labels) {
    for (const row of listRows(label)) owners.set(row, { label, isCertain: true });
  }
  const freeRows = new Set(rows.filter((row) => !owners.has(row)));
  const alignment = findAlignment(labels, new Set(rows), freeRows);
  const isConvention = freeRows.size >= labels.length / 3;

  let nextIndex = 0;
  const firstRows = new Map<Label, number>();
  for (const row of freeRows) {
    while ((labels[nextIndex]?.row ?? Infinity) < row) nextIndex += 1;
    const [previous, next] = [labels[nextIndex - 1], labels[nextIndex]];
    // A centered label has as many rows below it as above it.
    const rowsAbove = previous ? previous.row - (firstRows.get(previous) ?? previous.row) : 0;
    const isWithinPrevious =
      alignment === "top" || (alignment === "center" && row < (previous?.rowEnd ?? 0) + rowsAbove);
    if (previous && (isWithinPrevious || !next)) {
      owners.set(row, { label: previous, isCertain: isWithinPrevious });
    } else if (next && alignment !== "top") {
      if (!firstRows.has(next)) firstRows.set(next, row);
      owners.set(row, { label: next, isCertain: isConvention && (!previous || rowsAbove > 0) });
    }
  }
  return owners;
}

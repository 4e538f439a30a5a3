import { listRows } from "../grid";

export interface Ownership<Label> {
  label: Label;
  /** False if the row could equally belong to the neighboring label. */
  isCertain: boolean;
}

/**
 * Assigns rows to labels where one label heads several rows without a merged cell. A label heads
 * the rows below it, unless rows precede the first label, which shows that labels are centered in
 * their rows or aligned with the last one. `labels` and `rows` must be in ascending order.
 */
export function assignRows<Label extends { row: number; rowEnd: number }>(
  labels: Label[],
  rows: number[],
): Map<number, Ownership<Label>> {
  const owners = new Map<number, Ownership<Label>>();
  for (const label of labels) {
    for (const row of listRows(label)) owners.set(row, { label, isCertain: true });
  }
  const unlabeledRows = rows.filter((row) => !owners.has(row));
  const [firstLabel, lastLabel] = [labels[0], labels.at(-1)];
  if (!firstLabel || !lastLabel) return owners;
  const [allRows, freeRows] = [new Set(rows), new Set(unlabeledRows)];
  const liesBetweenRows = ({ row, rowEnd }: Label) =>
    !allRows.has(row) && freeRows.has(row - 1) && freeRows.has(rowEnd);
  const isTopAligned =
    !(freeRows.has(firstLabel.row - 1) && freeRows.size > Math.min(1, labels.length - 1)) &&
    !(allRows.has(firstLabel.row) && labels.filter(liesBetweenRows).length > 1);
  const isBottomAligned = labels.every(({ row }) => freeRows.has(row - 1));
  const isCentered =
    unlabeledRows.some((row) => row >= lastLabel.rowEnd) ||
    (unlabeledRows.length >= labels.length && !isBottomAligned);
  const isConvention = unlabeledRows.length >= labels.length / 3;

  let nextIndex = 0;
  const firstRows = new Map<Label, number>();
  for (const row of unlabeledRows) {
    while ((labels[nextIndex]?.row ?? Infinity) < row) nextIndex += 1;
    const [previous, next] = [labels[nextIndex - 1], labels[nextIndex]];
    // A centered label has as many rows below it as above it.
    const rowsAbove = previous ? previous.row - (firstRows.get(previous) ?? previous.row) : 0;
    const isWithinPrevious = previous && isCentered && row < previous.rowEnd + rowsAbove;
    if (previous && (isTopAligned || isWithinPrevious || !next)) {
      owners.set(row, { label: previous, isCertain: isTopAligned || Boolean(isWithinPrevious) });
    } else if (next && !isTopAligned) {
      if (!firstRows.has(next)) firstRows.set(next, row);
      owners.set(row, {
        label: next,
        isCertain: previous ? rowsAbove > 0 && (isCentered || isBottomAligned) : isConvention,
      });
    }
  }
  return owners;
}

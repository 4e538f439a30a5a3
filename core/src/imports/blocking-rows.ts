import type { Comparison, ImportRow } from "../schemas/imports";
import { isWrite } from "./reconcile";

/** The rows that prevent publishing: those with no end, and unconfirmed new 24-hour shifts. */
export function listBlockingRows<Row extends Pick<ImportRow, "id" | "end" | "uncertainty">>(
  rows: Row[],
  comparisons: Comparison[],
): Row[] {
  const writtenRowIds = new Set(comparisons.filter(isWrite).map(({ rowId }) => rowId));
  return rows.filter(
    ({ id, end, uncertainty }) =>
      end === null || (uncertainty?.reason === "fullDay" && writtenRowIds.has(id)),
  );
}

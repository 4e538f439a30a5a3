import { RosterFileError } from "../errors";
import { MAX_FILE_CELLS } from "../limits";
import type { Sheet, TableCell } from "../sheet";

export interface SpreadsheetCell extends Pick<
  TableCell,
  "rowIndex" | "columnIndex" | "rowSpan" | "columnSpan"
> {
  text: string;
}

export function assertCellCount(cellCount: number): void {
  if (cellCount <= MAX_FILE_CELLS) return;
  throw new RosterFileError(
    "FILE_TOO_LARGE",
    `This file has more than ${MAX_FILE_CELLS.toLocaleString("en-US")} filled cells. Keep only the weeks you need.`,
  );
}

function formatColumn(columnIndex: number): string {
  const prefix = columnIndex >= 26 ? formatColumn(Math.floor(columnIndex / 26) - 1) : "";
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function createSheet(name: string | null, cells: SpreadsheetCell[]): Sheet {
  const referencePrefix = name === null ? "" : `${name}!`;
  const table = {
    rowCount: cells.reduce((count, cell) => Math.max(count, cell.rowIndex + 1), 0),
    columnCount: cells.reduce((count, cell) => Math.max(count, cell.columnIndex + 1), 0),
    hasInferredRows: false,
    cells: cells.map(({ text, ...position }) => ({
      ...position,
      lines: text.split(/\r\n?|\n/).map((lineText) => ({
        text: lineText,
        confidence: 1,
        alternatives: [],
        isStruckOut: false,
        region: null,
      })),
      positionConfidence: 1,
      region: null,
      cellReference: `${referencePrefix}${formatColumn(position.columnIndex)}${position.rowIndex + 1}`,
    })),
  };
  return { name, tables: [table], captions: [] };
}

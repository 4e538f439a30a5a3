import { RosterFileError } from "../errors";
import { MAX_CELL_LINES, MAX_FILE_CELLS, MAX_PARSED_LINE_LENGTH } from "../limits";
import type { Sheet, TableCell } from "../sheet";

export interface SpreadsheetCell extends Pick<
  TableCell,
  "rowIndex" | "columnIndex" | "rowSpan" | "columnSpan"
> {
  text: string;
  isStruckOut?: boolean;
}

export function checkCellCount(cellCount: number): void {
  if (cellCount <= MAX_FILE_CELLS) return;
  throw new RosterFileError(
    "FILE_TOO_LARGE",
    `This file has more than ${MAX_FILE_CELLS.toLocaleString("en-US")} filled cells. Keep only the weeks you need.`,
  );
}

/** Returns a function to call with each cell's text, which throws past `MAX_FILE_CELLS`. */
export function createCellCounter(): (text: string) => void {
  let cellCount = 0;
  return (text) => {
    cellCount += Math.max(
      text.split("\n", MAX_CELL_LINES).length,
      Math.floor(text.length / MAX_PARSED_LINE_LENGTH),
    );
    checkCellCount(cellCount);
  };
}

function formatColumn(columnIndex: number): string {
  const prefix = columnIndex >= 26 ? formatColumn(Math.floor(columnIndex / 26) - 1) : "";
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

function splitLines(text: string, cellReference: string): string[] {
  const lines = text.split(/\r\n?|\n/, MAX_CELL_LINES + 1);
  if (lines.length <= MAX_CELL_LINES) return lines;
  throw new RosterFileError(
    "FILE_TOO_LARGE",
    `Cell ${cellReference} has more than ${MAX_CELL_LINES} lines. Split it into several cells.`,
  );
}

export function createSheet(name: string | null, cells: SpreadsheetCell[]): Sheet {
  const referencePrefix = name === null ? "" : `${name}!`;
  const table = {
    rowCount: cells.reduce((count, cell) => Math.max(count, cell.rowIndex + 1), 0),
    columnCount: cells.reduce((count, cell) => Math.max(count, cell.columnIndex + 1), 0),
    hasInferredRows: false,
    cells: cells.map(
      ({ rowIndex, columnIndex, rowSpan, columnSpan, text, isStruckOut = false }) => {
        const cellReference = `${referencePrefix}${formatColumn(columnIndex)}${rowIndex + 1}`;
        const lines = splitLines(text, cellReference).map((lineText) => ({
          text: lineText,
          confidence: 1,
          alternatives: [],
          isStruckOut,
          region: null,
        }));
        return {
          rowIndex,
          columnIndex,
          rowSpan,
          columnSpan,
          lines,
          positionConfidence: 1,
          region: null,
          cellReference,
        };
      },
    ),
  };
  return { name, tables: [table], captions: [] };
}

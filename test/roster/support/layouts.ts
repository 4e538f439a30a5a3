import { recoverSheet } from "@rotapin/backend/lib/roster/table/index";
import { TEXT_HEIGHT } from "@rotapin/backend/lib/roster/table/layout";

export const CHARACTER_WIDTH = 10;
export const COLUMN_WIDTH = 160;
export const ROW_HEIGHT = 56;

export const WEEK = [
  ["Name", "Mon", "Tue", "Wed"],
  ["Anna Berg", "9:00-17:00", "OFF", "9:00-17:00"],
  ["Ben Cole", "", "14:00-22:00", "6:00-14:00"],
  ["Cara Diaz", "6:00-14:00", "6:00-14:00", ""],
  ["Dev Rao", "OFF", "9:00-17:00", "14:00-22:00"],
];

/** A text box in a monospaced font. */
export function createBox(text, left, centerY) {
  const getX = (index) => left + index * CHARACTER_WIDTH;
  return {
    text,
    left,
    right: getX(text.length),
    top: centerY - TEXT_HEIGHT / 2,
    bottom: centerY + TEXT_HEIGHT / 2,
    confidence: 1,
    alternatives: [],
    isStruckOut: false,
    wordGaps: [...text.matchAll(/ /g)].map(({ index }) => ({
      start: getX(index),
      end: getX(index + 1),
    })),
    slice({ start, end }) {
      const indices = [...text.matchAll(/\S/g)]
        .map(({ index }) => index)
        .filter((index) => getX(index + 0.5) >= start && getX(index + 0.5) < end);
      return indices.length > 0
        ? createBox(text.slice(indices[0], indices.at(-1) + 1), getX(indices[0]), centerY)
        : null;
    },
  };
}

/** A box centered on a cell; fractional indices place it between cells. */
export function createCellBox(text, rowIndex, columnIndex) {
  return createBox(
    text,
    (columnIndex + 0.5) * COLUMN_WIDTH - (text.length * CHARACTER_WIDTH) / 2,
    (rowIndex + 0.5) * ROW_HEIGHT,
  );
}

export function createCellBoxes(rows) {
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((text, columnIndex) => (text ? [createCellBox(text, rowIndex, columnIndex)] : [])),
  );
}

/** `WEEK` without the cells at the given [row, column] positions. */
export function createWeekBoxes(...omitted) {
  const rows = structuredClone(WEEK);
  for (const [rowIndex, columnIndex] of omitted) rows[rowIndex][columnIndex] = "";
  return createCellBoxes(rows);
}

export function createGridRules(rowCount, columnCount) {
  const createRules = (count, pitch, end) =>
    Array.from({ length: count + 1 }, (_, index) => ({ position: index * pitch, start: 0, end }));
  return {
    horizontal: createRules(rowCount, ROW_HEIGHT, columnCount * COLUMN_WIDTH),
    vertical: createRules(columnCount, COLUMN_WIDTH, rowCount * ROW_HEIGHT),
  };
}

export function recoverLayout(boxes, rules = {}) {
  return recoverSheet({ boxes, rules: { horizontal: [], vertical: [], ...rules } }, () => null);
}

/** The text of each cell by row and column, with "⏎" between the lines of a cell. */
export function getCellTexts({ rowCount, columnCount, cells }) {
  const rows = Array.from({ length: rowCount }, () => new Array(columnCount).fill(""));
  for (const { rowIndex, columnIndex, lines } of cells)
    rows[rowIndex][columnIndex] = lines.map((line) => line.text).join("⏎");
  return rows;
}

export function findCell({ cells }, text) {
  return cells.find((cell) => cell.lines[0].text === text);
}

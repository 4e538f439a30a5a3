import { getShare, listGroups, listPairs } from "../collections";
import { type Cell, isRecognized } from "../grid";

const MIN_HEADER_COUNT = 3;
const MIN_SUCCESSOR_SHARE = 0.6;

function isSequence(cells: Cell[], getOrdinal: (text: string) => number): boolean {
  const ordinals = cells.map(({ text }) => getOrdinal(text));
  return (
    cells.length >= MIN_HEADER_COUNT &&
    getShare(listPairs(ordinals), ([first, second]) => second === first + 1) >= MIN_SUCCESSOR_SHARE
  );
}

const getLetterOrdinal = (text: string) => (/^[a-z]{1,2}$/i.test(text) ? parseInt(text, 36) : NaN);

/** Removes the column letters, row numbers and tab bar from a screenshot of a spreadsheet program. */
export function removeSpreadsheetHeaders(cells: Cell[]): Cell[] {
  if (!cells.some(({ lines }) => lines.some(isRecognized))) return cells;
  const letters = listGroups(cells, ({ row }) => row).find((row) =>
    isSequence(row, getLetterOrdinal),
  );
  const firstLetter = letters?.find(({ text }) => getLetterOrdinal(text) > 0);
  if (!letters || !firstLetter) return cells;
  const numbers = cells.filter(
    ({ row, column }) => row > firstLetter.row && column < firstLetter.column,
  );
  if (!isSequence(numbers, Number)) return cells;
  const headers = new Set([...letters, ...numbers]);
  const lastRow = numbers.findLast(({ text }) => Number(text) > 0)?.row ?? Infinity;
  const timedRows = new Set(
    cells.filter(({ text }) => /\d ?[-:] ?\d/.test(text)).map(({ row }) => row),
  );
  const isTabBar = ({ row }: Cell) => row > lastRow + 1 && !timedRows.has(row);
  return cells.filter((cell) => !headers.has(cell) && !isTabBar(cell));
}

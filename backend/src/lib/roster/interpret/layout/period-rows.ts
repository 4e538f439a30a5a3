import { parsePeriod } from "../../grammar/periods";
import type { Cell } from "../grid";
import type { Block } from "./block";
import { hasDay } from "./day-labels";

const MAX_PERIOD_ROWS = 60;
const MIN_MONTH_DAYS = 28;

/** The labels that name months, if most do. */
function listMonthLabels({ labelCells }: Block): Cell[] {
  const months = labelCells.filter(
    ({ text }) => !/ \D/.test(text) && parsePeriod(text)?.kind === "month",
  );
  return months.length > Math.max(1, 0.7 * labelCells.length) ? months : [];
}

/** The labels that give a week's date or number. */
function listWeekLabels({ labelCells, cornerCells }: Block): Cell[] {
  const weekColumn = cornerCells.find(
    ({ text }) => parsePeriod(`${text} 10`)?.kind === "week",
  )?.column;
  const weeks = labelCells.filter(
    ({ text, column }) =>
      /\d/.test(text) &&
      (column === weekColumn || /start|end|day|week/.test(parsePeriod(text)?.kind ?? "")),
  );
  return weekColumn !== undefined ||
    weeks.some(({ text, row }) => text !== weeks[0]?.text && row !== weeks[0]?.row)
    ? weeks
    : [];
}

/** Under weekday names alone, each dated row is one week; under day numbers, each month's row is. */
export function splitPeriodRows(block: Block): Block[] {
  const hasDayNumbers = block.days.some(({ label }) => label && hasDay(label));
  const periodCells = hasDayNumbers ? listMonthLabels(block) : listWeekLabels(block);
  const changes = periodCells.filter(({ text }, index) => text !== periodCells[index - 1]?.text);
  const firstRows = [...new Set(changes.map(({ row }) => row))].sort(
    (first, second) => first - second,
  );
  if (firstRows.length === 0 || firstRows.length > MAX_PERIOD_ROWS) return [block];

  // If each period is one row, the rows after the last are a footer.
  const footerRow = Math.max(...firstRows) + 1;
  if (firstRows.length > 2 && footerRow - Math.min(...firstRows) === firstRows.length)
    firstRows.push(footerRow);

  const periodCellSet = new Set(periodCells);
  const toTitle = (cell: Cell) =>
    /^\d+$/.test(cell.text) ? { ...cell, text: `Week ${cell.text}` } : cell;
  // A title such as "17 August - 15 November" gives the start of the first row only.
  const laterTitleCells = block.titleCells.filter(
    ({ text }) => parsePeriod(text)?.kind !== "start",
  );
  return [-1, ...firstRows].map((firstRow, index) => {
    const isInPeriod = ({ row }: Cell) => row >= firstRow && row < (firstRows[index] ?? Infinity);
    const days = block.days.map(({ label, cells }) => ({ label, cells: cells.filter(isInPeriod) }));
    return {
      ...block,
      days: days.slice(
        0,
        Math.max(MIN_MONTH_DAYS, days.findLastIndex(({ cells }) => cells.length > 0) + 1),
      ),
      labelCells: block.labelCells.filter((cell) => isInPeriod(cell) && !periodCellSet.has(cell)),
      trailingCells: block.trailingCells.filter(isInPeriod),
      titleCells: [
        ...(index > 1 ? laterTitleCells : block.titleCells),
        ...periodCells.filter(isInPeriod).slice(0, 2).map(toTitle).reverse(),
      ],
    };
  });
}

import { getNameKey } from "@rotapin/core/names/normalize";
import { findMonths } from "../../grammar/calendar-names";
import { listGroups, listPairs } from "../collections";
import { type Cell, replaceLines, replaceText } from "../grid";

const DAY_HEADING_PATTERN = /^(?:day|date|tag|dia|jour|giorno|dag|dzien|den)$/;
const MONTH_HEADING_PATTERN = /^(?:month|monat|mes|mois|mese|maand|manad|maned|miesiac|mesic)$/;
const YEAR_HEADING_PATTERN = /^(?:year|jahr|ano|annee|anno|jaar|ar|rok)$/;
const DAY_RANGE_PATTERN = /^(\d\d?)\.? ?- ?(\d\d?)\.? (\p{L}+)( 20\d\d)?$/u;
const MAX_HEADING_DEPTH = 6;
const MONTH_NAMES = "Jan Feb March Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

const listColumns = (row: Cell[], headingPattern: RegExp) =>
  row.filter(({ text }) => headingPattern.test(getNameKey(text))).map(({ column }) => column);

/** Rewrites "8-10 March" as "8 March - 10 March", so that both ends are whole dates. */
export function repeatSharedMonth(cell: Cell): Cell {
  const [, firstDay, lastDay, month = "", year = ""] = DAY_RANGE_PATTERN.exec(cell.text) ?? [];
  if (!month || Number(firstDay) >= Number(lastDay) || findMonths(month).length === 0) return cell;
  return replaceText(cell, `${firstDay} ${month}${year} - ${lastDay} ${month}${year}`);
}

/** Joins the cells under "Year", "Month" and "Day" headings into one date for each row. */
export function joinDateParts(cells: Cell[]): Cell[] {
  const rows = listGroups(cells, ({ row }) => row);
  const header = rows
    .slice(0, MAX_HEADING_DEPTH)
    .find((row) => listColumns(row, MONTH_HEADING_PATTERN).length === 1);
  if (!header) return cells;
  const dayColumns = listColumns(header, DAY_HEADING_PATTERN);
  const [monthColumn] = listColumns(header, MONTH_HEADING_PATTERN);
  const [yearColumn] = listColumns(header, YEAR_HEADING_PATTERN);

  // The month and the year can be printed only where they change.
  let month: Cell | undefined;
  let year: Cell | undefined;
  return rows.flatMap((row) => {
    const day = row.find(({ column, text }) => dayColumns.includes(column) && /^\d\d?$/.test(text));
    if (!day) return row;
    month = row.find(({ column }) => column === monthColumn) ?? month;
    year = row.find(({ column }) => column === yearColumn) ?? year;
    if (!month) return row;
    const monthName = MONTH_NAMES[Number(month.text) - 1] ?? month.text;
    const date = replaceText(day, `${day.text} ${monthName} ${year?.text ?? ""}`);
    return row
      .filter((cell) => cell !== month && cell !== year)
      .map((cell) => (cell === day ? date : cell));
  });
}

/** Joins a day number with the month above or below it, as in the date badges of an agenda. */
export function joinStackedMonths(cells: Cell[]): Cell[] {
  const isMonth = ({ text }: Cell) => /^\p{L}{3,9}\.?$/u.test(text) && findMonths(text).length > 0;
  const isDay = ({ text }: Cell) => /^\d\d?$/.test(text);
  const replacements = new Map<Cell, Cell[]>();
  for (const column of listGroups(cells, (cell) => cell.column)) {
    const dayCount = column.filter(isDay).length;
    if (dayCount < 2 || dayCount > column.length / 2) continue;
    const pairs = listPairs(column);
    const badges = [
      pairs.filter(([upper, lower]) => isDay(lower) && isMonth(upper)),
      pairs.filter(([upper, lower]) => isDay(upper) && isMonth(lower)),
    ].find((candidates) => candidates.length === dayCount);
    for (const [upper, lower] of badges ?? []) {
      const lines = [...upper.lines, ...lower.lines];
      replacements.set(upper, [replaceLines({ ...upper, rowEnd: lower.rowEnd }, lines)]);
      replacements.set(lower, []);
    }
  }
  return cells.flatMap((cell) => replacements.get(cell) ?? cell);
}

import { getNameKey } from "@rotapin/core/names/normalize";
import { findMonths } from "../../grammar/calendar-names";
import { listGroups } from "../collections";
import { type Cell, replaceText } from "../grid";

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

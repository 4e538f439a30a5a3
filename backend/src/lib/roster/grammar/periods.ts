import { foldText } from "@rotapin/core/names/normalize";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { correctCalendarName, findMonths } from "./calendar-names";
import { type DateReading, parseLeadingDate } from "./dates";

/** What a title says about the dates of the table below it. */
export type Period =
  | { kind: "start" | "end"; readings: DateReading[] }
  | { kind: "month"; months: number[]; year?: number }
  | { kind: "week"; week: number; year?: number }
  | { kind: "year"; year: number };

const PRINT_DATE_PATTERN =
  /\b(?:print|generated|created|updated|revised|issued|posted|published|exported|as of|run (?:on|date)|stand\b|entwurf|erstellt|gedruckt|druck|imprim|impres|edite|mis a jour|actualizad|stampat|aggiornat|afgedrukt|wydruk|utskri)\D{0,24}(?:\d+[-/.]\d+(?:[-/.]\d+)?|\d+\D{0,12}\d{4}|\d+(?: \p{L}+)?)/gu;
const WEEK_END_PATTERN =
  /(?:ending|ended|ends?|\bw\s?[/.]\s?e|until|through|bis|hasta|jusquau)\W*$/;
const WEEK_NUMBER_PATTERN =
  /(?:week|wk|kw|woche|semaine|semana|settimana|vecka|uge|uke|viikko|tydzien|tyden)\W{0,3}(?:n[or]?\W{1,2})?(\d{1,2})(?![\d/-]|\.\d|st|nd|rd|th)/;
// Titles in which "22-06" or "8.02" is a date: they name a week, or consist of two such dates.
const TIME_LIKE_TITLE_PATTERN =
  /week|woche|sem[ae]|settimana|vecka|uge|uke|tydzien|^\d+\.(?:0[1-9]|1[0-2]) ?- ?\d+\.(?:0[1-9]|1[0-2])$|^\d+-\d\d - \d+-\d\d$/;
// The first day of "8-14 March" and "del 8 al 14 de marzo", which shares the last day's month.
const LEADING_DAY_PATTERN =
  /(?<![\d/.-])(\d{1,2})(?:st|nd|rd|th|er|\.)?\s*(?:-|to|bis|al?|au|tot|t\/m)\s*$/;

function moveToFirstDay(
  { day, month = 1, year, order }: DateReading,
  firstDay: number,
): DateReading {
  if (firstDay <= day) return { day: firstDay, month, year, order };
  if (month > 1) return { day: firstDay, month: month - 1, year, order };
  return { day: firstDay, month: 12, year: year && year - 1, order };
}

/** Finds each date that has a month, together with the text before it. */
function findDates(text: string): { readings: DateReading[]; prefix: string }[] {
  const dates = [];
  let consumedLength = 0;
  for (const { index } of text.matchAll(/\p{L}{3,}|\d+/gu)) {
    if (index < consumedLength) continue;
    // Without the comma, "March 8-14" would be a month followed by a time range.
    const input = text.slice(index).replace(/^(\p{L}+\.? ?\d{1,2}) ?(?:-|to)/u, "$1, to");
    const date = parseLeadingDate(
      input,
      /^\d\d?[-.](?:0\d|1[0-2])(?! ?\p{L})/u.test(input) && TIME_LIKE_TITLE_PATTERN.test(text),
    );
    const readings = date?.readings.filter(({ month }) => month !== undefined) ?? [];
    if (!date || readings.length === 0) continue;
    dates.push({ readings, prefix: text.slice(consumedLength, index) });
    consumedLength = Math.max(index + 1, text.length - date.rest.length);
  }
  return dates;
}

/** True for a line such as "Printed 3 May 14:05". */
export function isPrintStamp(line: string): boolean {
  return foldText(line).search(PRINT_DATE_PATTERN) >= 0 && /\d[/.]\d+[/.]\d|20\d\d/.test(line);
}

/** Extracts the period that a title or caption names. A print or revision date is ignored. */
export function parsePeriod(title: string): Period | null {
  if (title.length > MAX_PARSED_LINE_LENGTH) return null;
  const text = foldText(
    title.replace(/(\p{Ll}|\bOF|WEEKOF)(?=\p{Lu})/gu, "$1 ").replaceAll("_", " "),
  ).replace(PRINT_DATE_PATTERN, " ");
  const year =
    Number(/(?<![\d:-])20\d\d(?!\d|-\d{4})|(?<=\p{L}-)20\d\d/u.exec(text)?.[0]) || undefined;

  const [date, endDate] = findDates(text);
  if (date) {
    const firstDay = Number(LEADING_DAY_PATTERN.exec(date.prefix)?.[1]);
    const readings = date.readings.map((reading) => {
      const crossesNewYear =
        reading.month === 12 && endDate?.readings.some(({ month }) => month === 1);
      const dated = {
        ...reading,
        year: reading.year ?? (year && crossesNewYear ? year - 1 : year),
      };
      return firstDay ? moveToFirstDay(dated, firstDay) : dated;
    });
    return { kind: !firstDay && WEEK_END_PATTERN.test(date.prefix) ? "end" : "start", readings };
  }

  const words = text.match(/\p{L}{3,}/gu) ?? [];
  // Many three-letter words abbreviate a month in some language.
  const monthWords = words.filter(
    (word) => word.length > 3 || year || (words.length <= 2 && !/^(?:out|set|ago)$/.test(word)),
  );
  const months = monthWords.flatMap((word) => findMonths(year ? correctCalendarName(word) : word));
  const numericMonth = /(?<![\d/.])(\d{1,2})[/. -]20\d\d|20\d\d[/.-](\d{1,2})(?!\d)/.exec(text);
  const week = Number(WEEK_NUMBER_PATTERN.exec(text.replace(/\/20\d\d/, ""))?.[1]);
  if (week >= 1 && week <= 53 && (months.length === 0 || week > 5))
    return { kind: "week", week, year };
  if (months.length > 0) return { kind: "month", months, year };
  if (numericMonth)
    return { kind: "month", months: [Number(numericMonth[1] ?? numericMonth[2])], year };
  // The month of "Week of June 28, 2027" can be illegible while its day is not.
  const [, dayBeforeYear, dayAfterLabel] =
    /(?<!\d)(\d{1,2}), ?20\d\d|(?:week ?(?:of|[a-z]+ing)|w\/[ce])\D{0,12}(\d{1,2})(?!\d)/.exec(
      text,
    ) ?? [];
  const day = Number(dayBeforeYear ?? dayAfterLabel);
  if (day >= 1 && day <= 31)
    return { kind: /ending|w\/e/.test(text) ? "end" : "start", readings: [{ day }] };
  return year ? { kind: "year", year } : null;
}

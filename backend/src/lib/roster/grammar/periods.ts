import { foldText } from "@rotapin/core/names/normalize";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { correctCalendarName, findMonths, joinSpacedLetters } from "./calendar-names";
import { type DateReading, parseLeadingDate } from "./dates";
import { applyRewrites, type Rewrite } from "./rewrites";

/** What a title says about the dates of the table below it. */
export type Period =
  /** "day" is a lone date, and "event" is one with a time, as in "Fire drill 14 March, 10:30". */
  | { kind: "start" | "end" | "day" | "event"; readings: DateReading[] }
  | { kind: "month"; months: number[]; year?: number }
  | { kind: "week"; week: number; year?: number }
  | { kind: "year"; year: number };

interface TitleDate {
  readings: DateReading[];
  prefix: string;
  rest: string;
}

const PRINT_DATE_PATTERN =
  /\b(?:print|generat|created|updated|modified|revised|issued|posted|published|exported|as of|run (?:on|date)|report date|stand\b|entwurf|erstellt|gedruckt|druck|imprim|impres|edite|mis a jour|actualizad|atualizad|emiss|stampa|aggiornat|afgedrukt|wydruk|utskri|tulost)\D{0,24}(?:\d+[-/.]\d+(?:[-/.]\d+)?|\d+\D{0,12}\d{4}|\d+(?: \p{L}+)?)/gu;
const WEEK = String.raw`(?:week|wk|kw|woche|semaine|semana|settimana|vecka|\buge|\buke|viikko|vko|tydzien|tyden|\bhet|saptamana)`;
const PERIOD_START_PATTERN = new RegExp(
  String.raw`${WEEK}|\bw\W{0,3}[bc]\b|period|start|begin|commenc|\b(?:from|vom|ab|du|del|dal|vanaf)\b`,
);
const PERIOD_END_PATTERN =
  /(?:ending|ended|ends?|\bw\W{0,3}e|until|through|bis|hasta|jusquau)(?: on| date)?\W*$/;
// "Week 11", "11. KW", and "W11", "S11" or "v.11", which count only as the last words of a title.
const WEEK_NUMBER_PATTERN = new RegExp(
  [
    String.raw`(?:${WEEK}|\bcw|\bsem)\W{0,3}(?:(?:number|nummer|n[or]?)\W{1,2})?(\d{1,2})(?![\d/]|[.:-]\d|st|nd|rd|th)`,
    String.raw`(?<![\d.])(\d{1,2})\. ?(?:kalender)?${WEEK}`,
    String.raw`\b[wsv]\.? ?(\d\d)$`,
  ].join("|"),
);
const NUMERIC_MONTH_PATTERN =
  /(?<![\d/.])(\d{1,2})[/. -]20\d\d|20\d\d[/.年-](\d{1,2})(?!\d)|\b(?:month|monat|mese?|mois|maand|miesiac|manad|mesic)\W{1,3}(\d{1,2})$/;
// Titles in which "22-06" or "8.02" is a date: they name a week, or consist of two such dates.
const TIME_LIKE_TITLE_PATTERN = new RegExp(
  String.raw`${WEEK}|w/[bce]|^\d+\.(?:0[1-9]|1[0-2]) ?- ?\d+\.(?:0[1-9]|1[0-2])$|^\d+-\d\d - \d+-\d\d$`,
);
const RANGE_CONNECTOR = String.raw`\s*(?:[-~]|to|thru|through|till?|until|bis(?: zum)?|al?|au|ate|do|tot|t/m)\s*`;
// The first day of "8-14 March" and "del 8 al 14 de marzo", which shares the last day's month.
const LEADING_DAY_PATTERN = new RegExp(
  String.raw`(?<![\d/.-])(\d{1,2})(?:st|nd|rd|th|er|\.)?${RANGE_CONNECTOR}$`,
);
const NUMBERED_NOUN_PATTERN =
  /(?:#|\b(?:week|wk|kw|period|ward|store|unit|team|station|version|rev|v|n[or]))\W{0,2}$/;
// The month of "Week of June 28, 2027" can be illegible while its day is not.
const DAY_WITHOUT_MONTH_PATTERN =
  /(?<!\d)(\d{1,2}), ?20\d\d|(?:week ?(?:of|[a-z]+ing)|w\/[ce])\D{0,12}(\d{1,2})(?!\d)/;
// Many three-letter words abbreviate a month in some language; these rarely mean anything else.
const COMMON_MONTH_PATTERN = /^(?:jan|feb|mar|apr|ma[ijy]|mei|ju[ln]|aug|sep|o[ck]t|nov|de[cz])$/;

const TITLE_REWRITES: Rewrite[] = [
  [PRINT_DATE_PATTERN, " "],
  // The ranges "15.03-21.03.2027" and "March 8th-14th" would otherwise contain times.
  [/(?<![\d.])(\d\d?\.(?:0\d|1[0-2])) ?- ?(?=\d\d?\.\d\d\.\d)/, "$1. - "],
  [/(?<=\d\.\d\d)-(?=\d\d?\.\d\d$)/, " - "],
  [/(?<=\p{L}{3}\.? ?\d{1,2})(?:st|nd|rd|th)(?= ?-)/u, ""],
  // "KW 11/27" has a year.
  [/(?<=\b[ck]w ?\d\d?)\/(?=\d\d\b)/, "/20"],
];

function moveToFirstDay(
  { day, month = 1, year, order }: DateReading,
  firstDay: number,
): DateReading {
  if (firstDay <= day) return { day: firstDay, month, year, order };
  if (month > 1) return { day: firstDay, month: month - 1, year, order };
  return { day: firstDay, month: 12, year: year && year - 1, order };
}

/** Finds each date that has a month, together with the text before and after it. */
function findDates(text: string): TitleDate[] {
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
    dates.push({ readings, prefix: text.slice(consumedLength, index), rest: date.rest });
    consumedLength = Math.max(index + 1, text.length - date.rest.length);
  }
  return dates;
}

/** True for a line such as "Printed 3 May 14:05". */
export function isPrintStamp(line: string): boolean {
  return foldText(line).search(PRINT_DATE_PATTERN) >= 0 && /\d[/.]\d+[/.]\d|20\d\d/.test(line);
}

/** The first day of a range that ends on `date`. In "Ward 4 - 15 March", 4 is no day. */
function findFirstDay({ prefix, readings }: TitleDate): number | null {
  const match = LEADING_DAY_PATTERN.exec(prefix);
  if (!match) return null;
  const firstDay = Number(match[1]);
  const spansWeek = readings.some(({ day }) => day - firstDay === 6 || firstDay - day >= 22);
  return spansWeek || !NUMBERED_NOUN_PATTERN.test(prefix.slice(0, match.index)) ? firstDay : null;
}

function parseDatedPeriod(text: string, year?: number): Period | null {
  const [date, endDate] = findDates(text);
  if (!date) return null;
  const firstDay = findFirstDay(date);
  const readings = date.readings.map((reading) => {
    const crossesNewYear =
      reading.month === 12 && endDate?.readings.some(({ month }) => month === 1);
    const dated = { ...reading, year: reading.year ?? (year && crossesNewYear ? year - 1 : year) };
    return firstDay ? moveToFirstDay(dated, firstDay) : dated;
  });
  if (!firstDay && PERIOD_END_PATTERN.test(date.prefix)) return { kind: "end", readings };
  const isRange = firstDay !== null || endDate !== undefined || /^to ?\d/.test(date.rest);
  if (isRange || PERIOD_START_PATTERN.test(date.prefix)) return { kind: "start", readings };
  return { kind: /^(?!00:00)\d\d?:\d\d/.test(date.rest) ? "event" : "day", readings };
}

function findMonthNames(text: string, year?: number): number[] {
  const words = text.match(/\p{L}{3,}/gu) ?? [];
  const isLikelyMonth = (word: string, index: number) =>
    words.length <= 2
      ? !/^(?:out|set|ago)$/.test(word)
      : (index === 0 || index === words.length - 1) && COMMON_MONTH_PATTERN.test(word);
  return words
    .filter((word, index) => word.length > 3 || year || isLikelyMonth(word, index))
    .flatMap((word) => findMonths(year ? correctCalendarName(word) : word));
}

/** The number in whichever group of `pattern` matches, if it is from 1 to `maxValue`. */
function findNumber(text: string, pattern: RegExp, maxValue: number): number | null {
  const value = Number(pattern.exec(text)?.slice(1).find(Boolean));
  return value >= 1 && value <= maxValue ? value : null;
}

/** Extracts the period that a title or caption names. A print or revision date is ignored. */
export function parsePeriod(title: string): Period | null {
  if (title.length > MAX_PARSED_LINE_LENGTH) return null;
  const spacedTitle = joinSpacedLetters(title)
    .replace(/(\p{Ll}|\bOF|WEEKOF)(?=\p{Lu})/gu, "$1 ")
    .replaceAll("_", " ");
  const text = applyRewrites(foldText(spacedTitle), TITLE_REWRITES);
  const year =
    Number(/(?<![\d:-])20\d\d(?!\d|-\d{4})|(?<=\p{L}-)20\d\d/u.exec(text)?.[0]) || undefined;
  const datedPeriod = parseDatedPeriod(text, year);
  if (datedPeriod) return datedPeriod;

  const months = findMonthNames(text, year);
  const week = findNumber(text.replace(/[/ ]20\d\d/, ""), WEEK_NUMBER_PATTERN, 53);
  // "March, week 2" counts the weeks of the month.
  if (week && (months.length === 0 || week > 5)) return { kind: "week", week, year };
  if (months.length > 0) return { kind: "month", months, year };
  const month = findNumber(text, NUMERIC_MONTH_PATTERN, 12);
  if (month) return { kind: "month", months: [month], year };
  const day = findNumber(text, DAY_WITHOUT_MONTH_PATTERN, 31);
  if (day) return { kind: /ending|w\/e/.test(text) ? "end" : "start", readings: [{ day }] };
  return year ? { kind: "year", year } : null;
}

import { DAY_MS } from "@rotapin/core/time/intervals";
import {
  correctCalendarName,
  findMonths,
  findWeekdays,
  joinSpacedLetters,
  type WeekdayMasks,
} from "./calendar-names";

export type DateOrder = "dayFirst" | "monthFirst";

/** One way to read a printed date. Parts that are not printed are absent. */
export interface DateReading {
  day: number;
  month?: number;
  year?: number;
  /** Set if the reading holds only under this order of numeric day and month. */
  order?: DateOrder;
}

export interface PrintedDate {
  /** Empty if only a weekday is printed. */
  readings: DateReading[];
  weekdays: WeekdayMasks | null;
  weekdayWord: string;
  /** True if one word is either the weekday or the month, as in "Mar 2". */
  isWeekdayOrMonth: boolean;
  /** The text after the date. */
  rest: string;
}

const EXCEL_SERIAL_OF_UNIX_EPOCH = 25_569;
// Monday is also written "2ª feira".
const PORTUGUESE_WEEKDAYS = ["segunda", "terça", "quarta", "quinta", "sexta"];
const SEPARATOR_PATTERN = /^[\s,.()[\]'"/:|*_·-]+/;
const FILLER_PATTERN =
  /^(?:de|del|of|the|le|el|den|dia|day|today|tomorrow|date|datum|fecha|feira|dé|dydd)$/i;
const ORDINAL = String.raw`(?:(?:st|nd|rd|th|er|o|°)(?!\p{Ll}))?`;
const NOT_A_TIME = String.raw`(?!\d|[:.,hu/]\d|[hu]\b|\s?[ap]\.?m\b|[ap]\b|\s?(?:-|to|tot|till?|bis|do|[aà]s?|alle)\s?\d)`;
const DAY_PATTERN = new RegExp(
  String.raw`^(\d{1,2})(?:(?= - \d[\d:.apm ]*-)|${NOT_A_TIME})${ORDINAL}`,
  "iu",
);
const YEAR_PATTERN = /^(20\d\d)(?!\d|\s?-\s?\d{4})(?:\s?[rг]\.)?/;
const YEAR_FIRST_PATTERN =
  /^(20\d\d)(?:[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})|(\d\d)(\d\d))(?!\d)(?:T(?=\d)|日)?/;
const YEAR_LAST_PATTERN = /^(\d{1,2}) ?([-/.]) ?(\d{1,2}) ?\2(?: ?(20\d\d)|(\d\d)(?![:.]\d))(?!\d)/;
const YEARLESS_PATTERN = /^(\d{1,2})(?: ?\/ ?(\d{1,2})(?![\d:])|\. ?(\d{1,2})\.(?!\d))/;
const TIME_LIKE_PATTERN = /^(\d{1,2})[-.](\d{1,2})(?![\d:]|[-.]\d)/;

/** Days since 1970-01-01, or null if the month has no such day. `month` may overflow the year. */
export function toEpochDay(year: number, month: number, day: number): number | null {
  const timestamp = Date.UTC(year, month - 1, day);
  return new Date(timestamp).getUTCDate() === day ? timestamp / DAY_MS : null;
}

export function getDateParts(epochDay: number) {
  const date = new Date(epochDay * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}

function isPossible({ day, month = 1, year = 2024 }: DateReading): boolean {
  return month >= 1 && month <= 12 && toEpochDay(year, month, day) !== null;
}

function listOrders(first: number, second: number, year?: number): DateReading[] {
  return [
    { day: first, month: second, year, order: "dayFirst" },
    { day: second, month: first, year, order: "monthFirst" },
  ];
}

function matchNumericDate(text: string, acceptsTimeLikeDates: boolean) {
  const toResult = (match: RegExpExecArray, readings: DateReading[]) =>
    readings.some(isPossible)
      ? { length: match[0].length, readings: readings.filter(isPossible) }
      : null;

  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    const [year, month, day = 0] = yearFirst.slice(1).filter(Boolean).map(Number);
    return toResult(yearFirst, [{ year, month, day }]);
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const year = Number(yearLast[4] ?? `20${yearLast[5]}`);
    const [first, second] = [Number(yearLast[1]), Number(yearLast[3])];
    // Sweden and Hungary also write a two-digit year first.
    const reversed =
      yearLast[5] && yearLast[2] !== "/" && first >= 15
        ? [{ year: 2000 + first, month: second, day: year - 2000 }]
        : [];
    return toResult(yearLast, [...listOrders(first, second, year), ...reversed]);
  }
  const yearless =
    YEARLESS_PATTERN.exec(text) ?? (acceptsTimeLikeDates ? TIME_LIKE_PATTERN.exec(text) : null);
  if (yearless) {
    return toResult(yearless, listOrders(Number(yearless[1]), Number(yearless[2] ?? yearless[3])));
  }
  const serial = acceptsTimeLikeDates ? /^[45]\d{4}$/.exec(text) : null;
  return serial && toResult(serial, [getDateParts(Number(text) - EXCEL_SERIAL_OF_UNIX_EPOCH)]);
}

/** Decides which of up to two words is the weekday and which is the month. */
function assignWords(words: string[], acceptsMonth: boolean) {
  const [first = "", second = ""] = words;
  const options = [
    { weekdayWord: first, monthWord: second },
    { weekdayWord: second, monthWord: first },
  ];
  return options.filter(
    ({ weekdayWord, monthWord }) =>
      words.length <= 2 &&
      (!weekdayWord || findWeekdays(weekdayWord)) &&
      (!monthWord || (acceptsMonth && findMonths(monthWord).length > 0)),
  );
}

/**
 * Parses the date at the start of `text`: any combination of weekday, day, month and year that
 * includes a weekday or a day. "4-1", "4.10" and Excel serial numbers are more often times or
 * amounts, so they are dates only if `acceptsTimeLikeDates` is set.
 */
export function parseLeadingDate(text: string, acceptsTimeLikeDates = false): PrintedDate | null {
  const words: string[] = [];
  let numericReadings: DateReading[] | undefined;
  let day: number | undefined;
  let year: number | undefined;
  let rest = text;
  let remaining = joinSpacedLetters(text).replace(
    /^([2-6])\.?a[ -]?f(?:eira)?\b/i,
    (_, number: string) => PORTUGUESE_WEEKDAYS[Number(number) - 2] ?? "",
  );

  /** Records the date part at the start of `input` and returns its length, or 0 if there is none. */
  const consumePart = (input: string, separator: string): number => {
    const hasDay = day !== undefined || numericReadings !== undefined;
    const numeric = hasDay ? null : matchNumericDate(input, acceptsTimeLikeDates);
    if (numeric && assignWords(words, false).length > 0) {
      numericReadings = numeric.readings;
      return numeric.length;
    }
    const dayMatch =
      hasDay || (separator === "-" && words.length === 0) ? null : DAY_PATTERN.exec(input);
    if (dayMatch && isPossible({ day: Number(dayMatch[1]) })) {
      day = Number(dayMatch[1]);
      return dayMatch[0].length;
    }
    // In "6 Sep-12 Sep", 12 is the day of another date.
    const precedesMonth = findMonths(/^\d\d\.? ?(\p{L}+)/u.exec(input)?.[1] ?? "").length > 0;
    const isShortYear =
      hasDay && words.length > 0 && /^(?:[-/]| ')$/.test(separator) && !precedesMonth;
    const yearMatch =
      YEAR_PATTERN.exec(input) ??
      (isShortYear ? /^(\d\d)(?![\d:-]|st|nd|rd|th)/.exec(input) : null);
    if (yearMatch && year === undefined && !numericReadings) {
      year = 2000 + (Number(yearMatch[1]) % 100);
      return yearMatch[0].length;
    }
    // OCR can put a space inside a word: "Novem ber".
    const [twoWords = "", firstWord = ""] = /^(\p{L}+)(?: \p{L}+)?/u.exec(input) ?? [];
    const joinedWord = twoWords.replace(" ", "");
    const isSplitWord = joinedWord.length > 4 && assignWords([joinedWord], true).length > 0;
    const word = isSplitWord ? twoWords : firstWord;
    const name = isSplitWord ? joinedWord : correctCalendarName(word);
    // After the day, a short weekday that is followed by more text is usually a name or a code.
    const isName =
      hasDay && word.length < 5 && findMonths(word).length === 0 && /^\S+\s+\S/.test(input);
    // In "Mar 8 - Mar 14" and "Mar-8 Mar-9", the second month starts another date.
    const isSecondMonth =
      hasDay &&
      (separator.includes("-") || /^\p{L}+-\d+ \p{L}+-\d/u.test(text)) &&
      [words.at(-1) ?? "", name].every((other) => findMonths(other).length > 0) &&
      /^\S+ ?\d/.test(input);
    if (
      !word ||
      isName ||
      isSecondMonth ||
      assignWords([...words, name], !numericReadings).length === 0
    )
      return 0;
    words.push(name);
    return word.length;
  };

  for (;;) {
    const separator = SEPARATOR_PATTERN.exec(remaining)?.[0] ?? "";
    remaining = remaining.slice(separator.length);
    const word = /^\p{L}+(?=[\s:,]|$)/u.exec(remaining)?.[0] ?? "";
    const isFiller = FILLER_PATTERN.test(word);
    const length = isFiller ? word.length : consumePart(remaining, separator);
    if (length === 0) break;
    remaining = remaining.slice(length);
    if (!isFiller || !remaining) rest = remaining;
  }

  const assignments = assignWords(words, day !== undefined);
  const weekdayWord = assignments[0]?.weekdayWord ?? "";
  const monthWord = assignments.find((assignment) => assignment.monthWord)?.monthWord;
  const months = monthWord ? findMonths(monthWord) : [undefined];
  const readings =
    numericReadings ??
    months.flatMap((month) => (day ? { day, month, year } : [])).filter(isPossible);
  if (readings.length === 0 && (!weekdayWord || year !== undefined)) return null;
  return {
    readings,
    weekdays: weekdayWord ? findWeekdays(weekdayWord) : null,
    weekdayWord,
    isWeekdayOrMonth: words.length === 1 && assignments.length === 2,
    rest: rest.replace(SEPARATOR_PATTERN, ""),
  };
}

import { findMonths, findWeekdays } from "../grammar/calendar-names";
import { parseLeadingDate } from "../grammar/dates";
import { memoize } from "../interpret/collections";
import type { ExtractionHints } from "../sheet";
import { getComparisonKey } from "./lookalikes";
import { countRecurrences, getProduct, type Sample } from "./odds";
import { createSpellingRestorer, listNameWords } from "./spelling";
import { createTimePrior, getDigits, NUMBER, type TimePrior } from "./time-prior";

/** What the reader expects to find on a sheet. */
export interface Lexicon extends Pick<TimePrior, "hasUnlikelyTime"> {
  getOdds(text: string): number;
  hasTimeOrDate(text: string): boolean;
  /** A cheap estimate of the odds of the best text that starts with `prefix`. */
  estimateOdds(prefix: string): number;
  restoreSpelling(text: string): string;
}

const CALENDAR_NAME_ODDS = 5;
const SHORT_WORD_ODDS = 8;
/** A longer word is less likely to resemble an expected one by chance. */
const LONG_WORD_ODDS = 30;
const MIN_WEEKDAY_COUNT = 4;
const MIN_LONG_WORD_LENGTH = 5;
/** With less, digits resemble a time or date only by chance. */
const MIN_NUMERIC_ODDS = 4;
const TOKEN = new RegExp(String.raw`\p{L}+|${NUMBER.source}`, "gu");
/** Where a word changes to a capital or a digit, or a digit to a word, without a space. */
const IRREGULAR_JOINT = /\p{Ll}\p{Lu}|(?:\p{L}{2}|\d\p{Lu})\d|\d\p{L}{3}/gu;
const IRREGULAR_JOINT_ODDS = 0.2;
/** The digits of each quarter hour of a day, with and without a leading zero. */
const QUARTER_HOURS = Array.from({ length: 24 * 4 }, (_, index) => {
  const digits = String(Math.floor(index / 4) * 100 + (index % 4) * 15);
  return [digits.padStart(3, "0"), digits.padStart(4, "0")];
}).flat();

const listTokens = (text: string): string[] => text.match(TOKEN) ?? [];
const isNumber = (token: string) => /^\d/.test(token);
const listWords = (text: string) => listTokens(text).filter((token) => !isNumber(token));
const getTokenKey = (token: string) =>
  isNumber(token) ? getDigits(token) : getComparisonKey(token);

const getRegularityOdds = (text: string) =>
  IRREGULAR_JOINT_ODDS ** (text.match(IRREGULAR_JOINT)?.length ?? 0);

/** The months that `text` can name, if it is a date and nothing else. */
function listMonths(text: string): string[] {
  const date = /\d/.test(text) && /\/|\p{L}{3}/u.test(text) && parseLeadingDate(text);
  return date && date.rest === ""
    ? date.readings.flatMap(({ month }) => month?.toString() ?? [])
    : [];
}

/** For each prefix of a token's key, the highest odds of the `tokens` that have this prefix. */
function indexPrefixes(tokens: string[], getOdds: (token: string) => number): Map<string, number> {
  return new Map(
    tokens
      .filter((token) => getOdds(token) > 1)
      .sort((first, second) => getOdds(first) - getOdds(second))
      .flatMap((token) => {
        const key = getTokenKey(token);
        return Array.from(key, (_, index) => [key.slice(0, index + 1), getOdds(token)] as const);
      }),
  );
}

/** Expects the team's names and codes, and the notation and recurring values of `samples`. */
export function createLexicon({ names, codes }: ExtractionHints, samples: Sample[] = []): Lexicon {
  const timePrior = createTimePrior(samples);
  const restoreSpelling = createSpellingRestorer(names);
  const nameWords = listNameWords(names);
  const nameKeys = new Set(nameWords.map(getComparisonKey));
  const codeKeys = new Set(codes.map(getComparisonKey));
  const getWordRecurrence = countRecurrences(samples, (text) =>
    listWords(text)
      .filter((word) => word.length > 1)
      .map(getComparisonKey),
  );
  const getCodeRecurrence = countRecurrences(samples, (text) =>
    /^\p{L}\d*$/u.test(text) ? [getComparisonKey(text)] : [],
  );

  const sampleWeekdays = [...new Set(samples.map(({ text }) => text))].flatMap((text) =>
    text.length > 1 ? (findWeekdays(text) ?? []) : [],
  );
  // Two letters are a weekday in some language by chance, so the sheet must use that language.
  const continuesWeekdays = (text: string) =>
    text.length === 2 &&
    [...(findWeekdays(text)?.keys() ?? [])].some(
      (language) =>
        sampleWeekdays.filter((masks) => masks.has(language)).length >= MIN_WEEKDAY_COUNT,
    );

  const getWordOdds = (word: string) => {
    if (nameKeys.has(getComparisonKey(restoreSpelling(word))))
      return word.length >= MIN_LONG_WORD_LENGTH ? LONG_WORD_ODDS : SHORT_WORD_ODDS;
    const isCalendarName =
      word.length > 3 && (findMonths(word).length > 0 || findWeekdays(word) !== null);
    return isCalendarName ? CALENDAR_NAME_ODDS : 1;
  };
  const getTokenOdds = memoize((token: string) =>
    isNumber(token)
      ? timePrior.getNumberOdds(token)
      : getProduct(token.split(/(?<=\p{Ll}{2})(?=\p{Lu})/u).map(getWordOdds)) *
        getWordRecurrence(getComparisonKey(token)),
  );
  const getNumericOdds = memoize((text: string) =>
    Math.max(timePrior.getLineOdds(text), getDateOdds(text)),
  );
  const getMonthRecurrence = countRecurrences(samples, listMonths);
  // "May S" is not a misread date if a member is called May.
  const getDateOdds = (text: string) =>
    listWords(text).some((word) => nameKeys.has(getComparisonKey(word)))
      ? 1
      : Math.max(1, ...listMonths(text).map(getMonthRecurrence)) ** 2;
  const oddsByPrefix = indexPrefixes(
    [
      ...new Set([
        ...nameWords,
        ...QUARTER_HOURS,
        ...samples.flatMap(({ text }) => listTokens(text)),
      ]),
    ],
    getTokenOdds,
  );
  const getUnfinishedTokenOdds = memoize(
    (token: string) => oddsByPrefix.get(getTokenKey(token)) ?? 1,
  );

  return {
    getOdds(text) {
      const key = getComparisonKey(text);
      return getProduct([
        codeKeys.has(key) ? SHORT_WORD_ODDS : 1,
        continuesWeekdays(text) ? LONG_WORD_ODDS : 1,
        getCodeRecurrence(key),
        getNumericOdds(text),
        getRegularityOdds(text),
        ...listWords(text).map(getTokenOdds),
      ]);
    },
    hasTimeOrDate: (text) => getNumericOdds(text) >= MIN_NUMERIC_ODDS,
    estimateOdds: (prefix) =>
      getRegularityOdds(prefix) *
      getProduct(
        listTokens(prefix).map((token, index, { length }) =>
          index === length - 1 && prefix.endsWith(token)
            ? getUnfinishedTokenOdds(token)
            : getTokenOdds(token),
        ),
      ),
    hasUnlikelyTime: timePrior.hasUnlikelyTime,
    restoreSpelling,
  };
}

import { foldText } from "@rotapin/core/names/normalize";
import { distance } from "fastest-levenshtein";

// On a tie between languages, the earlier one wins.
const LOCALES = (
  "en de es fr it pt nl pl sv da nb fi cs sk hu ro el bg hr sl sr sr-Latn bs mk sq et lv lt is " +
  "ga cy mt ca eu gl lb tr uk ru be id"
).split(" ");
// Common abbreviations that Intl does not produce; 0 is Sunday.
const EXTRA_WEEKDAYS: Record<string, Record<string, number>> = {
  en: { weds: 3, thurs: 4, thr: 4, r: 4 },
  de: { sonnabend: 6 },
  es: { mierc: 3 },
  pl: { pn: 1, sb: 6, nd: 0, ndz: 0 },
};
const MIN_MISSPELLED_LENGTH = 6;

/** For each locale, the weekdays that a word can name: bit 0 is Sunday and bit 6 is Saturday. */
export type WeekdayMasks = ReadonlyMap<string, number>;

const toKey = (name: string) => foldText(name).replace(/[^\p{L}]/gu, "");

function listNames(locale: string, options: Intl.DateTimeFormatOptions, dates: number[]): string[] {
  const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  const partType = options.weekday ? "weekday" : "month";
  return dates.map((date) => {
    const name = formatter.formatToParts(date).find(({ type }) => type === partType)?.value ?? "";
    // Some languages add an article or a word for "day" that rosters omit.
    return toKey(name.replace(/-feira$|^(?:Dé|Dydd|de|e) /, ""));
  });
}

function buildDictionary() {
  const weekdays = new Map<string, Map<string, number>>();
  const months = new Map<string, Set<number>>();
  const monthPrefixes = new Map<string, Set<number>>();
  const longNames = new Set<string>();
  const weekDates = Array.from({ length: 7 }, (_, index) => Date.UTC(2023, 0, 1 + index));
  const monthDates = Array.from({ length: 12 }, (_, index) => Date.UTC(2023, index, 1));
  const addWeekday = (word: string, locale: string, weekday: number) => {
    const masks = weekdays.get(word) ?? new Map<string, number>();
    weekdays.set(word, masks.set(locale, (masks.get(locale) ?? 0) | (1 << weekday)));
  };
  const addMonth = (target: typeof months, word: string, index: number) => {
    if (word.length >= 3) target.set(word, (target.get(word) ?? new Set<number>()).add(index + 1));
  };

  for (const locale of LOCALES) {
    for (const width of ["long", "short", "narrow"] as const) {
      listNames(locale, { weekday: width }, weekDates).forEach((name, weekday) => {
        // Every Catalan weekday starts with "di", and Indonesian initials equal common shift codes.
        const minLength = locale === "ca" || locale === "id" ? 3 : 1;
        for (const length of [1, 2, 3, 4, name.length]) {
          const word = name.slice(0, length);
          if (word.length >= minLength || (word === name && word.length > 1))
            addWeekday(word, locale, weekday);
        }
        if (name.length >= MIN_MISSPELLED_LENGTH) longNames.add(name);
      });
    }
    // With a day number, Slavic, Baltic and Greek month names take the genitive.
    for (const options of [
      { month: "long" },
      { month: "short" },
      { month: "long", day: "numeric" },
    ] as const) {
      listNames(locale, options, monthDates).forEach((name, index) => {
        addMonth(months, name, index);
        for (const length of [3, 4]) addMonth(monthPrefixes, name.slice(0, length), index);
        if (name.length >= MIN_MISSPELLED_LENGTH) longNames.add(name);
      });
    }
  }
  // These prefixes of weekdays mean a day off or minutes.
  for (const word of ["frei", "vrij", "min"]) weekdays.delete(word);
  for (const [locale, abbreviations] of Object.entries(EXTRA_WEEKDAYS)) {
    for (const [word, weekday] of Object.entries(abbreviations)) addWeekday(word, locale, weekday);
  }
  addMonth(months, "mrz", 2);
  addMonth(months, "janner", 0);
  return { weekdays, months: new Map([...monthPrefixes, ...months]), longNames: [...longNames] };
}

let dictionary: ReturnType<typeof buildDictionary> | undefined;
const getDictionary = () => (dictionary ??= buildDictionary());

export function findWeekdays(word: string): WeekdayMasks | null {
  return getDictionary().weekdays.get(toKey(word)) ?? null;
}

/** The months (1 to 12) that `word` names; "listopad" is October in Croatia and November in Poland. */
export function findMonths(word: string): number[] {
  return [...(getDictionary().months.get(toKey(word)) ?? [])];
}

/** Returns the long day or month name that is one edit from `word`, or `word` itself. */
export function correctCalendarName(word: string): string {
  if (word.length < MIN_MISSPELLED_LENGTH) return word;
  const { weekdays, months, longNames } = getDictionary();
  const key = toKey(word);
  if (weekdays.has(key) || months.has(key)) return word;
  const isOneEditAway = (name: string) =>
    (name[0] === key[0] || name[2] === key[2]) &&
    Math.abs(name.length - key.length) <= 1 &&
    distance(name, key) === 1;
  return longNames.find(isOneEditAway) ?? word;
}

/** Turns the letter-spaced heading "M A R C H" into "MARCH". */
export function joinSpacedLetters(text: string): string {
  return text.replace(/(?<!\S)(?:\p{Lu} ){2,}\p{Lu}(?!\S)|\b2 0 \d \d\b/gu, (run) =>
    run.replaceAll(" ", ""),
  );
}

/** Moves every weekday in `mask` forward by `dayCount` (0 to 7) days. */
export function shiftWeekdayMask(mask: number, dayCount: number): number {
  return ((mask << dayCount) | (mask >> (7 - dayCount))) & 0x7f;
}

/**
 * Reads a series of weekday words in the one language that explains it best, so that "Sam" among
 * English day names is not Saturday. A word that the language lacks gets the mask 0.
 */
export function resolveWeekdayMasks(series: (WeekdayMasks | null)[]): number[] {
  let best = { score: 0, masks: series.map(() => 0) };
  if (!series.some(Boolean)) return best.masks;
  for (const locale of LOCALES) {
    const masks = series.map((entry) => entry?.get(locale) ?? 0);
    const score = masks.reduce((total, mask, index) => {
      const isSuccessor = (shiftWeekdayMask(masks[index - 1] ?? 0, 1) & mask) !== 0;
      return total + (mask ? 1 : 0) + (isSuccessor ? 0.5 : 0);
    }, 0);
    if (score > best.score) best = { score, masks };
  }
  return best.masks;
}

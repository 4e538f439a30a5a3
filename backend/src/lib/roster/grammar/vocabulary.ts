import { getNameKey, splitWords } from "@rotapin/core/names/normalize";
import * as lists from "./word-lists";

/** What the cells under a row or column heading hold. */
export type Field =
  "name" | "date" | "start" | "end" | "time" | "hours" | "role" | "notes" | "ignored";

export type DayPart = "morning" | "evening" | "night";

class WordSet {
  private readonly keys: Set<string>;

  constructor(...wordLists: string[]) {
    this.keys = new Set(wordLists.flatMap((list) => list.trim().split(/\s+/)).map(getNameKey));
  }

  /** True if `words` as a whole are one entry. */
  equals(words: string[]): boolean {
    return this.keys.has(words.join(""));
  }

  /** True if an entry of at least `minLength` letters occurs in `words`. */
  occursIn(words: string[], minLength = 1): boolean {
    return words.some((_, start) => {
      let phrase = "";
      return words.slice(start, start + 3).some((word) => {
        phrase += word;
        return phrase.length >= minLength && this.keys.has(phrase);
      });
    });
  }

  /** True if every word is an entry, numbers and single letters aside. */
  covers(words: string[]): boolean {
    const significant = words.filter((word) => /\D./.test(word));
    return (
      this.equals(words) ||
      (significant.length > 0 && significant.every((word) => this.keys.has(word)))
    );
  }
}

export const DAY_OFF = new WordSet(lists.DAY_OFF_WORDS);
export const BREAK = new WordSet(lists.BREAK_WORDS);
export const NON_SHIFT_LABEL = new WordSet(lists.NON_SHIFT_LABELS);
export const SHIFT = new WordSet(lists.SHIFT_WORDS);
export const MEAL = new WordSet(lists.MEAL_WORDS);
export const UNASSIGNED = new WordSet(lists.UNASSIGNED_WORDS);
export const ROSTER = new WordSet(lists.ROSTER_WORDS);
export const NON_ROSTER = new WordSet(lists.NON_ROSTER_WORDS);
export const PLANNING = new WordSet(lists.PLANNING_WORDS);
export const COMMAND = new WordSet(lists.COMMAND_WORDS);
/** Roles, departments and names of shifts. */
export const ROLE = new WordSet(
  lists.ROLE_WORDS,
  lists.MORNING_WORDS,
  lists.EVENING_WORDS,
  lists.NIGHT_WORDS,
);

const LEAVE = new WordSet(lists.LEAVE_WORDS);
const DAY_PARTS: [DayPart, WordSet][] = [
  ["morning", new WordSet(lists.MORNING_WORDS)],
  ["evening", new WordSet(lists.EVENING_WORDS)],
  ["night", new WordSet(lists.NIGHT_WORDS)],
];
const TIME_FIELD = new WordSet(lists.TIME_FIELD_WORDS);
const START_PREPOSITION = new WordSet(lists.START_PREPOSITIONS);
const END_PREPOSITION = new WordSet(lists.END_PREPOSITIONS);
// In order of precedence: "Break start" is ignored, and "Start date" is a start.
const FIELD_SETS: [Field, WordSet][] = [
  [
    "ignored",
    new WordSet(
      lists.IGNORED_FIELD_WORDS,
      lists.BREAK_WORDS,
      "lunch_start lunch_end lunch_in lunch_out",
    ),
  ],
  ["date", new WordSet("week_ending week_starting week_start")],
  ["notes", new WordSet(lists.NOTES_FIELD_WORDS)],
  ["start", new WordSet(lists.START_FIELD_WORDS)],
  ["end", new WordSet(lists.END_FIELD_WORDS)],
  ["hours", new WordSet(lists.HOURS_FIELD_WORDS)],
  ["role", new WordSet(lists.ROLE_FIELD_WORDS)],
  ["time", new WordSet("shift_name")],
  ["name", new WordSet(lists.NAME_FIELD_WORDS)],
  ["date", new WordSet(lists.DATE_FIELD_WORDS)],
];
const MAX_HEADING_WORDS = 5;

export function classifyField(heading: string): Field | null {
  // "9h" and "9a" are times, although "H" and "A" alone are headings.
  if (/^\d[\d:.,]* ?[ah]\d*$/i.test(heading)) return null;
  const words = splitWords(heading).filter(
    (word, index) => /\D/.test(word) && !(word === "id" && index > 0),
  );
  if (words.length === 0 || words.length > MAX_HEADING_WORDS) return null;
  const qualifiers = words.filter((word) => !TIME_FIELD.equals([word]));
  if (qualifiers.length === 0) return "time";
  if (START_PREPOSITION.equals(qualifiers)) return "start";
  // "Do 14.1." is a Thursday, not the Polish word for "until".
  if (END_PREPOSITION.equals(qualifiers) && !/\d\D?\d|\d\./.test(heading)) return "end";
  // A single letter beside other words is an initial, not "H" for hours.
  return FIELD_SETS.find(([, set]) => set.equals(words) || set.occursIn(words, 2))?.[0] ?? null;
}

/** True for leave and sickness. Two-letter codes count only alone, because "Al" is also a name. */
export function isLeave(words: string[]): boolean {
  return LEAVE.equals(words) || LEAVE.occursIn(words, 3);
}

export function findDayPart(text: string): DayPart | null {
  const words = splitWords(text);
  // "Open/close" names both ends of the day.
  if (
    words.some((word) => word.startsWith("open")) &&
    words.some((word) => word.startsWith("clos"))
  )
    return null;
  const matches = DAY_PARTS.filter(([, set]) => set.occursIn(words));
  return matches.length === 1 ? (matches[0]?.[0] ?? null) : null;
}

import { foldText } from "@rotapin/core/names/normalize";
import { findMonths } from "../grammar/calendar-names";
import { maxBy } from "../table/statistics";
import { getComparisonKey } from "./lookalikes";

/** Letters that the recognizer lacks or rarely outputs, and a pattern of what it outputs instead. */
const SUBSTITUTES: [letters: string, pattern: string][] = [
  ["äãâåąă", "[aáàāä]?"],
  ["çćč", "[cg]?"],
  ["ëêęě", "(?: ?[eéèēË]| \\.)?"],
  ["ïî", "(?:[iíīìlrtf1]'?)?"],
  ["ł", "[ltk]?"],
  ["ñńň", "(?:[nh]|[fr][il])?"],
  ["öôõő", "[oóòō06]?"],
  ["ø", "[oea0]?"],
  ["šşșś", "s?"],
  ["ß", "(?:[bß]|ss?)"],
  ["üűů", "(?:[uüúū]i?|ii?)"],
  ["žźż", "z?"],
];

/** Names of shifts and posts that have such letters. */
const ROSTER_WORDS = ["Früh", "Frühdienst", "Frühschicht", "Küche", "Mañana"];

const MIN_REMNANT_LENGTH = 4;

/** A word and then a lookalike of "I" or "O" that no time or date continues. */
const WORD_AND_INITIAL = /(\p{L}{3,})( ?[01]| [lo])(?=$|[,;] ?\p{L}| \d| ?\()/gu;

/** Matches the readings of `word`; null if the recognizer has all of its letters. */
function createMisreadingPattern(word: string): RegExp | null {
  const lowercase = word.toLowerCase();
  const source = [...lowercase]
    .map((letter) => SUBSTITUTES.find(([letters]) => letters.includes(letter))?.[1] ?? letter)
    .join("");
  return source === lowercase
    ? null
    : new RegExp(`(?<!\\p{L})(?=\\p{L}{2})${source}(?!\\p{L})`, "giu");
}

export function listNameWords(names: string[]): string[] {
  return [...new Set(names.flatMap((name) => name.normalize().match(/\p{L}{3,}/gu) ?? []))];
}

/** Completes the leading words of `text` if they are a part of exactly one of `names`. */
export function completeCutName(text: string, names: string[]): string {
  const findWords = (name: string, key: string) => {
    const words = name.split(" ");
    const runs = words.flatMap((_, start) =>
      words.slice(start).map((_, index) => words.slice(start, start + index + 1).join(" ")),
    );
    return maxBy(
      runs.filter((run) => getComparisonKey(run).includes(key)),
      (run) => -run.length,
    );
  };
  return text.replace(/^\P{L}?(\p{L}[\p{L} ]{2,}\p{L})/u, (match, remnant: string) => {
    // The first character may be only a part of a letter.
    const [completion, rival] =
      [remnant, remnant.slice(1)]
        .map(getComparisonKey)
        .filter((key) => key.length >= MIN_REMNANT_LENGTH)
        .map((key) => names.flatMap((name) => findWords(name, key) ?? []))
        .find((completions) => completions.length > 0) ?? [];
    return completion && !rival ? completion : match;
  });
}

/** Returns a function that restores, in `names`, the letters that the recognizer lacks or confuses. */
export function createSpellingRestorer(names: string[]): (text: string) => string {
  const words = listNameWords(names);
  const wordsByKey = new Map(words.map((word) => [getComparisonKey(word), word]));
  const nameKeys = names.filter((name) => !/\d/.test(name)).map(getComparisonKey);
  const corrections = [...words, ...ROSTER_WORDS].flatMap((word) => {
    const pattern = createMisreadingPattern(word);
    return pattern ? [{ word, pattern }] : [];
  });

  /** "I", "l" and "i" look alike, and capitals such as "O" differ from lowercase only in size. */
  const settleHomoglyphs = (word: string) => {
    const expected = wordsByKey.get(getComparisonKey(word)) ?? word;
    const hasOddCase = /^[cjlopsuvwxz]|\p{Ll}I|.I\p{Ll}/u.test(word);
    const hasOtherLetters = word.length >= 5 && foldText(word) !== foldText(expected);
    return hasOddCase || hasOtherLetters ? expected : word;
  };
  const restoreLetters = (text: string) =>
    corrections.reduce(
      // A reading that is already some member's name keeps its letters.
      (result, { word, pattern }) =>
        result.replace(pattern, (match) =>
          !match.includes(" ") && wordsByKey.has(getComparisonKey(match)) ? match : word,
        ),
      text,
    );
  const restoreInitial = (match: string, word: string, initial: string) =>
    nameKeys.some((key) => key.startsWith(getComparisonKey(match))) && findMonths(word).length === 0
      ? `${word} ${/[0o]/.test(initial) ? "O" : "I"}`
      : match;

  return (text) =>
    restoreLetters(text.replace(/\p{L}{3,}/gu, settleHomoglyphs)).replace(
      WORD_AND_INITIAL,
      restoreInitial,
    );
}

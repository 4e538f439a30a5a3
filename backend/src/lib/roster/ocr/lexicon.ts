import { foldText } from "@rotapin/core/names/normalize";
import { findMonths, findWeekdays } from "../grammar/calendar-names";
import type { ExtractionHints } from "../sheet";

/** What the reader expects to find on a sheet. */
export interface Lexicon {
  /** The prior odds of `text` against a text without any expected word. */
  getPrior(text: string): number;
  /** Restores, in expected names, the letters that the recognizer cannot output. */
  restoreSpelling(text: string): string;
}

const CALENDAR_NAME_PRIOR = 5;
const SHORT_WORD_PRIOR = 8;
/** A longer word is less likely to resemble an expected one by chance. */
const LONG_WORD_PRIOR = 30;
const MIN_LONG_WORD_LENGTH = 5;
const WORD = /\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})/gu;

/** Letters that the recognizer lacks or rarely outputs, and a pattern of what it outputs instead. */
const SUBSTITUTES: [letters: string, pattern: string][] = [
  ["äãâåąă", "[aáàāä]?"],
  ["çćč", "[cg]?"],
  ["ëêęě", "(?: ?[eéèēË]| \\.)?"],
  ["ïî", "[iíīìlrtf1]?"],
  ["ł", "[ltk]?"],
  ["ñńň", "(?:[nh]|[fr][il])?"],
  ["öôõő", "[oóòō06]?"],
  ["ø", "[oea0]?"],
  ["šşșś", "s?"],
  ["ß", "(?:[bß]|ss)"],
  ["üűů", "(?:[uüúū]i?|ii?)"],
  ["žźż", "z?"],
];

/** Equal for texts that differ only in case, accents, spacing, minor punctuation or homoglyphs. */
export function getComparisonKey(text: string): string {
  const key = text.normalize("NFD").replace(/[\p{M}\s.,:;'"]/gu, "");
  // As a code, "L" differs from "I" and "1".
  return key === "L" ? key : key.toLowerCase().replace(/[il]/g, "1").replaceAll("o", "0");
}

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

export function createLexicon({ names, codes }: ExtractionHints): Lexicon {
  const nameWords = [
    ...new Set(names.flatMap((name) => name.normalize().match(/\p{L}{3,}/gu) ?? [])),
  ];
  const wordsByKey = new Map(nameWords.map((word) => [getComparisonKey(word), word]));
  const isNameWord = (word: string) => wordsByKey.has(getComparisonKey(word));
  const getWordPrior = (word: string) => {
    if (isNameWord(word))
      return word.length >= MIN_LONG_WORD_LENGTH ? LONG_WORD_PRIOR : SHORT_WORD_PRIOR;
    const isCalendarName =
      word.length > 3 && (findMonths(word).length > 0 || findWeekdays(word) !== null);
    return isCalendarName ? CALENDAR_NAME_PRIOR : 1;
  };
  /** "I", "l" and "i" look alike, and capitals such as "O" differ from lowercase only in size. */
  const settleHomoglyphs = (word: string) => {
    const expected = wordsByKey.get(getComparisonKey(word)) ?? word;
    const hasOddCase = /^[cjlopsuvwz]|\p{Ll}I|.I\p{Ll}/u.test(word);
    const hasOtherLetters =
      word.length >= MIN_LONG_WORD_LENGTH && foldText(word) !== foldText(expected);
    return hasOddCase || hasOtherLetters ? expected : word;
  };
  const codeKeys = new Set(codes.map(getComparisonKey));
  const corrections = nameWords.flatMap((word) => {
    const pattern = createMisreadingPattern(word);
    return pattern ? [{ word, pattern }] : [];
  });
  return {
    getPrior(text) {
      if (codeKeys.has(getComparisonKey(text))) return SHORT_WORD_PRIOR;
      return (text.match(WORD) ?? []).reduce((odds, word) => odds * getWordPrior(word), 1);
    },
    restoreSpelling: (text) =>
      corrections.reduce(
        // A reading that is already some member's name keeps its letters.
        (result, { word, pattern }) =>
          result.replace(pattern, (match) =>
            !match.includes(" ") && isNameWord(match) ? match : word,
          ),
        text.replace(/\p{L}{3,}/gu, settleHomoglyphs),
      ),
  };
}

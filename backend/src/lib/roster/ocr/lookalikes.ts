import { findMonths } from "../grammar/calendar-names";
import { memoize } from "../interpret/collections";
import { decodeBestPath, joinEmissions, type Frame } from "./ctc";

/** What the recognizer reads for handwritten digits, such as a crossed 7 or a 1 that touches a 3. */
const LOOKALIKES = {
  0: "Oo",
  1: "Il|/()",
  2: "ZzQ",
  4: "uyY",
  5: "Ss",
  6: "bG",
  7: "+#fT",
  8: "B",
  9: "gq",
  11: '"nH',
  13: "Bß",
  16: "Kk",
};
const listDigits = memoize((glyph: string) =>
  Object.entries(LOOKALIKES).flatMap(([digits, glyphs]) =>
    glyph && glyphs.includes(glyph) ? digits : [],
  ),
);
const DIGIT = String.raw`[\dOoIlSsbGq]`;
/** Text that can only be a time, if it has at least one true digit. */
const TIME_SHAPE = new RegExp(
  String.raw`(?<!\p{L})${DIGIT}{1,2}[:.hu]${DIGIT}{2}(?=\P{L}|[aApP]|$)`,
  "gu",
);
const DAY_SHAPE = /(?<=^|(\p{L}*) )(?:[123Il][OoIlSsbqyu]|[Il]\d|[IlS])(?=$|,| (\p{L}*))/gu;
/** Three or more letters, unless they may be a misread "9am" or "14:00". */
const WORD = /(?<!\p{L})(?!..?(?:[ap]m|oo)(?!\p{L}))\p{L}{3,}/giu;
/** The probability of a digit relative to that of its lookalike. */
const LOOKALIKE_RATIO = 0.15;

/** Equal for texts that differ only in case, accents, spacing, minor punctuation or homoglyphs. */
export function getComparisonKey(text: string): string {
  const key = text.normalize("NFD").replace(/[\p{M}\s.,:;'"]/gu, "");
  // As a code, "L" differs from "I" and "1".
  return key === "L" ? key : key.toLowerCase().replace(/[il]/g, "1").replaceAll("o", "0");
}

function addDigits(frame: Frame): Frame {
  const result = new Map(frame);
  for (const [character, probability] of frame) {
    for (const digits of listDigits(character)) {
      const ratio = LOOKALIKE_RATIO / digits.length;
      result.set(digits, (result.get(digits) ?? 0) + ratio * probability);
    }
  }
  return result;
}

/** Outside words, lets a character that resembles a digit be read as that digit. */
export function addDigitLookalikes(frames: Frame[]): Frame[] {
  const emissions = decodeBestPath(frames);
  const words = [...joinEmissions(emissions).matchAll(WORD)].map(({ 0: word, index }) => ({
    start: emissions[index]!.frameIndex - 1,
    end: emissions[index + word.length - 1]!.frameIndex + 1,
  }));
  return frames.map((frame, index) =>
    words.some(({ start, end }) => start <= index && index <= end) ? frame : addDigits(frame),
  );
}

const convertToDigits = (text: string) =>
  text.replace(/\D/g, (glyph) => listDigits(glyph)[0] ?? glyph);

/** Replaces the letters in a time such as "1S:4o". */
export function restoreTimeDigits(text: string): string {
  return text.replace(TIME_SHAPE, (time) =>
    /\d/.test(time) ? time.replace(/[^u]+/g, convertToDigits) : time,
  );
}

/** Replaces the letters in a day beside its month, as in "2S May" and "May S, 2028". */
export function restoreDayDigits(text: string): string {
  if (!/\d/.test(text)) return text;
  const isMonth = (word = "") => word.length >= 3 && findMonths(word).length > 0;
  return text.replace(DAY_SHAPE, (day, previousWord?: string, nextWord?: string) => {
    if (!isMonth(previousWord) && !isMonth(nextWord)) return day;
    // Without a digit, a year or a second month, "May S" is probably a person.
    const isDate =
      /\d/.test(day) || /20\d\d$/.test(text) || text.split(/\P{L}/u).filter(isMonth).length > 1;
    return isDate && Number(convertToDigits(day)) <= 31 ? convertToDigits(day) : day;
  });
}

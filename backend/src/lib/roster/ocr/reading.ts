import type { ExtractionHints, TextLine } from "../sheet";
import { sumBy } from "../table/statistics";
import { searchBeam, type Frame, type Hypothesis } from "./ctc";

export type Reading = Pick<TextLine, "text" | "confidence" | "alternatives">;

/** The comparison keys of expected names, name parts and codes. */
export type Lexicon = Set<string>;

/** The prior odds of a text in the lexicon against any other text. */
const LEXICON_PRIOR = 8;
const MAX_ALTERNATIVES = 4;
const MIN_ALTERNATIVE_CONFIDENCE = 0.01;

/** Equal for texts that differ only in case, accents, spacing, minor punctuation or homoglyphs. */
function getComparisonKey(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\p{M}\s.,:;'"|]/gu, "")
    .replace(/[Il]/g, "1")
    .toLowerCase()
    .replaceAll("i", "1")
    .replaceAll("o", "0");
}

/** Removes what rules and specks add to a line: bars, and punctuation around a short code. */
function cleanText(text: string): string {
  return text
    .replace(/[\s|]+/g, " ")
    .replace(/^[\s.,:;'"]*(\p{Lu}\d?)[\s.,:;'"]*$/u, "$1")
    .trim();
}

export function createLexicon({ names, codes }: ExtractionHints): Lexicon {
  const nameForms = names.flatMap((name) => {
    const words = name.split(/\s+/);
    return [name, words.toReversed().join(" "), ...words.filter((word) => word.length > 2)];
  });
  return new Set(
    [...nameForms, ...codes].flatMap((text) => [text, text.toUpperCase()]).map(getComparisonKey),
  );
}

/** The least probability that any frame gives to the Latin alphabet: low for icons and scribbles. */
function getLegibility(frames: Frame[]): number {
  return Math.min(1, ...frames.map((frame) => sumBy([...frame.values()], (value) => value)));
}

/** The posterior over distinct readings, averaged over `passes`, most probable first. */
function rankHypotheses(passes: Frame[][], lexicon: Lexicon): (Hypothesis & { key: string })[] {
  const hypotheses = passes.flatMap((frames) => normalizeProbabilities(searchBeam(frames)));
  const groups = new Map<string, Hypothesis & { key: string }>();
  for (const { text, probability } of hypotheses.sort((a, b) => b.probability - a.probability)) {
    const key = getComparisonKey(text);
    const group = groups.get(key) ?? {
      key,
      text: cleanText(text),
      probability: 0,
    };
    group.probability += probability * (lexicon.has(key) ? LEXICON_PRIOR : 1);
    groups.set(key, group);
  }
  return normalizeProbabilities([...groups.values()]).sort((a, b) => b.probability - a.probability);
}

function normalizeProbabilities<Item extends Hypothesis>(hypotheses: Item[]): Item[] {
  const total = sumBy(hypotheses, ({ probability }) => probability);
  return hypotheses.map((item) => ({ ...item, probability: item.probability / total }));
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

/**
 * Decodes one or more recognition passes over the same line. The confidence is the posterior of
 * the least likely character: each competing reading counts against the first character that it
 * replaces, omits or inserts.
 */
export function decodeReading(passes: Frame[][], lexicon: Lexicon): Reading {
  const [best, ...others] = rankHypotheses(passes, lexicon);
  if (!best || best.text === "") return { text: "", confidence: 0, alternatives: [] };
  const errorProbabilities = new Array<number>(best.key.length + 1).fill(0);
  for (const { key, probability } of others) {
    errorProbabilities[getCommonPrefixLength(best.key, key)]! += probability;
  }
  const legibility = Math.max(...passes.map(getLegibility));
  return {
    text: best.text,
    confidence: Math.min(1 - Math.max(...errorProbabilities), Math.sqrt(legibility)),
    alternatives: others
      .filter(({ text, probability }) => text !== "" && probability >= MIN_ALTERNATIVE_CONFIDENCE)
      .slice(0, MAX_ALTERNATIVES)
      .map(({ text, probability }) => ({ text, confidence: probability * legibility })),
  };
}

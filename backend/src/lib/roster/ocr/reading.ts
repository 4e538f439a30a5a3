import { groupBy, sumBy } from "@rotapin/core/collections";
import { memoize } from "../interpret/collections";
import type { TextLine } from "../sheet";
import { cleanText, expandOnes } from "./cleanup";
import { decodeBestPath, joinEmissions, searchBeam, type Frame, type Hypothesis } from "./ctc";
import type { Lexicon } from "./lexicon";
import { addDigitLookalikes, getComparisonKey } from "./lookalikes";
import { getProduct } from "./odds";

export type Reading = Pick<TextLine, "text" | "confidence" | "alternatives">;

type KeyedHypothesis = Hypothesis & { key: string };

interface SearchSettings {
  /** Prefixes with less than this fraction of the highest probability are pruned. */
  minRatio: number;
  /** Below 1, it flattens the recognizer's odds. */
  exponent: number;
  /** The odds that each `SIGNIFICANT_CHARACTER` adds. */
  characterOdds: number;
}

const FIRST_SEARCH: SearchSettings = { minRatio: 0.003, exponent: 1, characterOdds: 1 };
/** The model is overconfident on text that needed a second pass. */
const DOUBTFUL_SEARCH: SearchSettings = { minRatio: 0.001, exponent: 0.75, characterOdds: 1 };
/** It also tends to skip the narrow characters of a time, whose odds can justify a rare reading. */
const NUMERIC_SEARCH: SearchSettings = { minRatio: 0.0001, exponent: 0.7, characterOdds: 2.5 };
const SIGNIFICANT_CHARACTER = /[\p{L}\d/]|(?<=\d)[:.](?!\D)|\?\?/gu;
const MAX_TIME_LENGTH = 5;
const MAX_ALTERNATIVES = 4;
const MIN_ALTERNATIVE_CONFIDENCE = 0.01;

const getFrameTotal = (frame: Frame) => sumBy([...frame.values()], (value) => value);

/** The least probability that any frame gives to the Latin alphabet: low for icons and scribbles. */
function getLegibility(frames: Frame[]): number {
  return Math.min(1, ...frames.map(getFrameTotal));
}

/** The posterior over distinct readings, averaged over `passes`, most probable first. */
function rankHypotheses(
  passes: Frame[][],
  lexicon: Lexicon,
  { minRatio, exponent, characterOdds }: SearchSettings,
): KeyedHypothesis[] {
  const getLengthOdds = (text: string) =>
    characterOdds === 1 ? 1 : characterOdds ** (text.match(SIGNIFICANT_CHARACTER)?.length ?? 0);
  // `exponent` is applied to whole products below, so odds are first raised to its reciprocal.
  const estimateOdds = memoize(
    (prefix: string) => (lexicon.estimateOdds(prefix) * getLengthOdds(prefix)) ** (1 / exponent),
  );
  const candidates = passes.flatMap((frames, passIndex) => {
    // A later pass reads a larger crop and is the more reliable.
    const weight = (passIndex === 0 ? 1 : 3) / getProduct(frames.map(getFrameTotal));
    return searchBeam(frames, minRatio, estimateOdds)
      .flatMap(expandOnes)
      .map((hypothesis) => {
        const text = cleanText(hypothesis.text);
        const odds = lexicon.getOdds(text) * getLengthOdds(text);
        return { text, odds, probability: weight * hypothesis.probability };
      });
  });
  // Relative odds cannot overflow on a line of many times.
  const maxOdds = Math.max(...candidates.map(({ odds }) => odds));
  const hypotheses = candidates.map(({ text, odds, probability }) => ({
    text,
    probability: probability * (odds / maxOdds) ** (1 / exponent),
  }));
  const groups = groupBy(sortByProbability(hypotheses), ({ text }) => getComparisonKey(text));
  const posteriors = [...groups].map(([key, group]) => ({
    key,
    text: group[0].text,
    probability: sumBy(group, ({ probability }) => probability) ** exponent,
  }));
  return sortByProbability(normalizeProbabilities(posteriors));
}

function mayBeNumeric(frames: Frame[]): boolean {
  const text = joinEmissions(decodeBestPath(frames));
  return text.length <= MAX_TIME_LENGTH || /[\d-]/.test(text);
}

/** A doubtful line is read as a time or date if that is its best reading, and otherwise as text. */
function rankReadings(passes: Frame[][], lexicon: Lexicon): KeyedHypothesis[] {
  if (passes.length === 1) return rankHypotheses(passes, lexicon, FIRST_SEARCH);
  if (passes.some(mayBeNumeric)) {
    const hypotheses = rankHypotheses(passes.map(addDigitLookalikes), lexicon, NUMERIC_SEARCH);
    if (lexicon.hasTimeOrDate(hypotheses[0]?.text ?? "")) return hypotheses;
  }
  return rankHypotheses(passes, lexicon, DOUBTFUL_SEARCH);
}

function sortByProbability<Item extends Hypothesis>(hypotheses: Item[]): Item[] {
  return hypotheses.toSorted((a, b) => b.probability - a.probability);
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
  const hypotheses = rankReadings(passes, lexicon);
  // The line is known to hold ink, so an empty reading only lowers the confidence of the others.
  const best = hypotheses.find(({ key }) => key !== "");
  if (!best || best.probability < MIN_ALTERNATIVE_CONFIDENCE)
    return { text: "", confidence: 0, alternatives: [] };
  const others = hypotheses.filter((hypothesis) => hypothesis !== best);
  const errorProbabilities = new Array<number>(best.key.length + 1).fill(0);
  for (const { key, probability } of others) {
    errorProbabilities[getCommonPrefixLength(best.key, key)]! += probability;
  }
  const legibility = Math.max(...passes.map(getLegibility));
  return {
    text: lexicon.restoreSpelling(best.text),
    confidence: Math.min(1 - Math.max(...errorProbabilities), Math.sqrt(legibility)),
    alternatives: others
      .filter(({ text, probability }) => text !== "" && probability >= MIN_ALTERNATIVE_CONFIDENCE)
      .slice(0, MAX_ALTERNATIVES)
      .map(({ text, probability }) => ({ text, confidence: probability * legibility })),
  };
}

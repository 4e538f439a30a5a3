import { groupBy } from "@rotapin/core/collections";
import { memoize } from "../interpret/collections";
import type { TextLine } from "../sheet";
import { sumBy } from "../table/statistics";
import { decodeBestPath, searchBeam, type Frame, type Hypothesis } from "./ctc";
import type { Lexicon } from "./lexicon";
import { addDigitLookalikes, getComparisonKey, restoreTimeDigits } from "./lookalikes";
import { getProduct } from "./odds";

export type Reading = Pick<TextLine, "text" | "confidence" | "alternatives">;

type KeyedHypothesis = Hypothesis & { key: string };

interface SearchSettings {
  /** Prefixes with less than this fraction of the highest probability are pruned. */
  minRatio: number;
  /** Below 1, it flattens the recognizer's odds. */
  exponent: number;
  /** The odds that each letter or digit adds. */
  characterOdds: number;
}

const FIRST_SEARCH: SearchSettings = { minRatio: 0.003, exponent: 1, characterOdds: 1 };
/** On text that needed a second pass, the model is overconfident and tends to skip characters. */
const DOUBTFUL_SEARCH: SearchSettings = { minRatio: 0.0001, exponent: 0.7, characterOdds: 2.5 };
const SIGNIFICANT_CHARACTER = /[\p{L}\d/]|(?<=\d)[:.](?!\D)|\?\?/gu;
const MAX_TIME_LENGTH = 5;
const MAX_ALTERNATIVES = 4;
const MIN_ALTERNATIVE_CONFIDENCE = 0.01;

/**
 * A plain "1" may be read as a bar, which is otherwise the remnant of a rule, or be lost in the
 * colon beside it. Returns the readings with and without that digit.
 */
function expandOnes({ text, probability }: Hypothesis): Hypothesis[] {
  const readings = new Set(
    [text.replace(/\|(?=\d)|(?<=\d)\||(?<=\d[:;])(?=5(?!\d))/g, "1"), text].map((reading) =>
      reading.replaceAll("|", " "),
    ),
  );
  return [...readings].map((reading) => ({
    text: reading,
    probability: probability / readings.size,
  }));
}

/**
 * Normalizes spacing, removes a leading bullet and the punctuation that specks add around a short
 * code, and settles lookalikes by their context: "0", "I" and "l" in a word, and "b" and "q" in a
 * handwritten number.
 */
function cleanText(text: string): string {
  return restoreTimeDigits(text)
    .replace(/^[●.]*●[.\s]*(?=[\p{L}\d])/u, "")
    .replace(/\s+|(?<=[,;])(?=\p{L})/gu, " ")
    .replace(/^[\s.,:;'"]*(\p{Lu}[\d.]?)[\s.,:;'"]*$/u, "$1")
    .replace(/^0(?=\p{Ll}{3})|(?<!\d)0(?='\p{L})/gu, "O")
    .replace(/(?<=(?<!\p{L})\p{Lu})I(?=\p{Ll}{2})/gu, "l")
    .replace(/^l(?=[bdgmnrsv])/, "I")
    .replace(/(?<=\d ?)- ?-(?= ?\d)/g, "-")
    .replace(/(?<![\p{L}\d])[\dbq]+(?: ?[-:./] ?[\dbq]+)*(?![\p{L}\d])/gu, (token) =>
      /\d/.test(token) ? token.replaceAll("b", "6").replaceAll("q", "9") : token,
    )
    .trim();
}

const getFrameTotal = (frame: Frame) => sumBy([...frame.values()], (value) => value);

/** The least probability that any frame gives to the Latin alphabet: low for icons and scribbles. */
function getLegibility(frames: Frame[]): number {
  return Math.min(1, ...frames.map(getFrameTotal));
}

/** The posterior over distinct readings, averaged over `passes`, most probable first. */
function rankHypotheses(passes: Frame[][], lexicon: Lexicon): KeyedHypothesis[] {
  const { minRatio, exponent, characterOdds } = passes.length > 1 ? DOUBTFUL_SEARCH : FIRST_SEARCH;
  // The exponent, applied to each product below, must flatten only the recognizer's probability.
  const combineOdds = (text: string, odds: number) =>
    (odds * characterOdds ** (text.match(SIGNIFICANT_CHARACTER)?.length ?? 0)) ** (1 / exponent);
  const estimateOdds = memoize((prefix: string) =>
    combineOdds(prefix, lexicon.estimateOdds(prefix)),
  );
  const hypotheses = passes.flatMap((frames, passIndex) => {
    // A later pass reads a larger crop and is the more reliable.
    const weight = (passIndex + 1) / getProduct(frames.map(getFrameTotal));
    return searchBeam(frames, minRatio, estimateOdds)
      .flatMap(expandOnes)
      .map((hypothesis) => {
        const text = cleanText(hypothesis.text);
        return {
          text,
          probability: weight * hypothesis.probability * combineOdds(text, lexicon.getOdds(text)),
        };
      });
  });
  const groups = groupBy(sortByProbability(hypotheses), ({ text }) => getComparisonKey(text));
  const posteriors = [...groups].map(([key, group]) => ({
    key,
    text: group[0].text,
    probability: sumBy(group, ({ probability }) => probability) ** exponent,
  }));
  return sortByProbability(normalizeProbabilities(posteriors));
}

function mayBeNumeric(frames: Frame[]): boolean {
  const characters = decodeBestPath(frames).map(({ character }) => character);
  return characters.length <= MAX_TIME_LENGTH || /\d|-/.test(characters.join(""));
}

/** Ranks a doubtful line with its lookalikes as digits. Null if that yields no time or date. */
function rankAsNumeric(passes: Frame[][], lexicon: Lexicon): KeyedHypothesis[] | null {
  if (passes.length === 1 || !passes.some(mayBeNumeric)) return null;
  const hypotheses = rankHypotheses(
    passes.map((frames) => frames.map(addDigitLookalikes)),
    lexicon,
  );
  return lexicon.hasTimeOrDate(hypotheses[0]?.text ?? "") ? hypotheses : null;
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
  const hypotheses = rankAsNumeric(passes, lexicon) ?? rankHypotheses(passes, lexicon);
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

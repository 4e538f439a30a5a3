import type { TextLine } from "../sheet";
import { sumBy } from "../table/statistics";
import { searchBeam, type Frame, type Hypothesis } from "./ctc";
import { getComparisonKey, type Lexicon } from "./lexicon";

export type Reading = Pick<TextLine, "text" | "confidence" | "alternatives">;

/** The model is overconfident on text that needed a second pass, so its odds are flattened. */
const DOUBTFUL_EXPONENT = 0.75;
const MAX_ALTERNATIVES = 4;
const MIN_ALTERNATIVE_CONFIDENCE = 0.01;

/** A vertical bar is the remnant of a rule or, beside a digit, just as likely a plain "1". */
function resolveBars({ text, probability }: Hypothesis): Hypothesis[] {
  const readings = new Set(
    [text.replace(/\|(?=\d)|(?<=\d)\|/g, "1"), text].map((reading) => reading.replaceAll("|", " ")),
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
  return text
    .replace(/^[●.]*●[.\s]*(?=[\p{L}\d])/u, "")
    .replace(/\s+|(?<=[,;])(?=\p{L})/gu, " ")
    .replace(/^[\s.,:;'"]*(\p{Lu}[\d.]?)[\s.,:;'"]*$/u, "$1")
    .replace(/^0(?=\p{Ll}{3})/u, "O")
    .replace(/(?<=(?<!\p{L})\p{Lu})I(?=\p{Ll}{2})/gu, "l")
    .replace(/^l(?=[bdgmnrsv])/, "I")
    .replace(/(?<=\d ?)- ?-(?= ?\d)/g, "-")
    .replace(/(?<![\p{L}\d])[\dbq]+(?: ?[-:./] ?[\dbq]+)*(?![\p{L}\d])/gu, (token) =>
      /\d/.test(token) ? token.replaceAll("b", "6").replaceAll("q", "9") : token,
    )
    .trim();
}

/** The least probability that any frame gives to the Latin alphabet: low for icons and scribbles. */
function getLegibility(frames: Frame[]): number {
  return Math.min(1, ...frames.map((frame) => sumBy([...frame.values()], (value) => value)));
}

/** The posterior over distinct readings, averaged over `passes`, most probable first. */
function rankHypotheses(passes: Frame[][], lexicon: Lexicon): (Hypothesis & { key: string })[] {
  const exponent = passes.length > 1 ? DOUBTFUL_EXPONENT : 1;
  const hypotheses = passes.flatMap((frames, passIndex) =>
    // A later pass reads a wider crop and is the more reliable.
    normalizeProbabilities(searchBeam(frames).flatMap(resolveBars)).map(
      ({ text, probability }) => ({
        text: cleanText(text),
        probability: probability * (passIndex + 1),
      }),
    ),
  );
  const groups = new Map<string, Hypothesis & { key: string }>();
  for (const { text, probability } of hypotheses.sort((a, b) => b.probability - a.probability)) {
    const key = getComparisonKey(text);
    const group = groups.get(key) ?? { key, text, probability: 0 };
    group.probability += probability;
    groups.set(key, group);
  }
  const posteriors = [...groups.values()].map((group) => ({
    ...group,
    probability: group.probability ** exponent * lexicon.getPrior(group.text),
  }));
  return normalizeProbabilities(posteriors).sort((a, b) => b.probability - a.probability);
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
  const hypotheses = rankHypotheses(passes, lexicon);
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

import { splitWords } from "@rotapin/core/names/normalize";
import { guessDigits, repairDigits } from "../grammar/ocr-repair";
import { NON_SHIFT_LABEL } from "../grammar/vocabulary";
import type { TextLine } from "../sheet";
import { memoize } from "./collections";
import { type Cell, isRecognized, normalizeText } from "./grid";
import type { Lexicon } from "./lexicon";
import { isLabeledBreak, type Token, tokenizeLine } from "./tokens";

/** A token with its location and recognition confidence. */
export type Fragment = Token & {
  cell: Cell;
  line: TextLine;
  confidence: number;
  /** This token in the other OCR readings of its line. */
  alternatives: Token[];
};

export type FragmentOf<Kind extends Token["kind"]> = Extract<Fragment, { kind: Kind }>;

export interface Classifier extends Lexicon {
  tokenize: (text: string) => Token[];
  readCell: (cell: Cell) => Fragment[];
}

const GUESSED_CONFIDENCE = 0.4;

export const isName = ({ kind }: Token) => kind === "name";
export const isRange = ({ kind }: Token) => kind === "range";
export const isTimed = ({ kind }: Token) => kind === "range" || kind === "time";
/** True for a time that cannot be a count or an amount. */
export const isDefiniteTime = (token: Token) =>
  token.kind === "range" || (token.kind === "time" && !token.clock.isBareNumber);
export const isMemberName = (token: Token) => token.kind === "name" && token.isMember;

/** False if digits are left over, or if one side of a range did not parse. */
function isFullyParsed(text: string, tokens: Token[]): boolean {
  const isBreak = tokens.length === 0;
  if (isBreak) return true;
  const hasRange = tokens.some(({ kind }) => kind === "range");
  return (
    tokens.every((token) => token.kind !== "text" || !/\d/.test(token.text)) &&
    (hasRange
      ? tokens.every((token) => !isTimed(token) || isDefiniteTime(token) || text.includes(" "))
      : !/\d.*-.|.-.*\d/.test(text))
  );
}

/** Tokenizes the most likely OCR reading of `line` that parses completely. */
function readLine(line: TextLine, cell: Cell, tokenize: (text: string) => Token[]): Fragment[] {
  const toFragments = (tokens: Token[], confidence: number, others: Token[][] = []) =>
    tokens.map((token, index) => {
      const alternatives = others.flatMap((other) =>
        other.length === tokens.length ? (other[index] ?? []) : [],
      );
      return { ...token, cell, line, confidence, alternatives };
    });
  if (line.isStruckOut)
    return toFragments([{ kind: "struckOut", text: line.text }], line.confidence);
  if (!isRecognized(line)) return toFragments(tokenize(line.text), 1);

  const readings = [line, ...line.alternatives]
    .map(({ text, confidence }) => ({ text: repairDigits(normalizeText(text)), confidence }))
    .map((reading) => ({ ...reading, tokens: tokenize(reading.text) }));
  const [best, ...others] = readings.filter(
    ({ text, tokens }, index) =>
      isFullyParsed(text, tokens) && (index === 0 || tokens.some(isTimed)),
  );
  if (best) {
    const confidence = Math.min(line.confidence, best.confidence);
    return toFragments(
      best.tokens,
      confidence,
      others.map(({ tokens }) => tokens),
    );
  }
  const guessedTokens = tokenize(guessDigits(line.text));
  return guessedTokens.every(({ kind }) => kind === "range")
    ? toFragments(guessedTokens, Math.min(line.confidence, GUESSED_CONFIDENCE))
    : toFragments(readings[0]?.tokens ?? [], line.confidence);
}

/** Removes the breaks that a cell lists after its shift, each with its label on another line. */
function removeLabeledBreaks(fragments: Fragment[]): Fragment[] {
  const shift = fragments.find(isTimed);
  return fragments.filter((fragment) => {
    if (fragment === shift || fragment.kind !== "range") return true;
    const { lines } = fragment.cell;
    const index = lines.indexOf(fragment.line);
    return !isLabeledBreak(fragment, [lines[index - 1]?.text ?? "", lines[index + 1]?.text ?? ""]);
  });
}

/** Classifies a label such as "Personal" as leave if its cell also has a range. */
function markTimeOff(fragments: Fragment[]): Fragment[] {
  if (!fragments.some(({ kind }) => kind === "range")) return fragments;
  const isLabel = (fragment: Fragment) =>
    !isTimed(fragment) &&
    !isMemberName(fragment) &&
    NON_SHIFT_LABEL.equals(splitWords(fragment.text));
  return fragments.map((fragment) =>
    isLabel(fragment) ? { ...fragment, kind: "leave" } : fragment,
  );
}

export function createClassifier(lexicon: Lexicon): Classifier {
  const tokenize = memoize((text: string) => tokenizeLine(text, lexicon));
  const readCell = memoize((cell: Cell) =>
    markTimeOff(removeLabeledBreaks(cell.lines.flatMap((line) => readLine(line, cell, tokenize)))),
  );
  return { ...lexicon, tokenize, readCell };
}

import { foldText } from "@rotapin/core/names/normalize";
import { findMonths } from "./calendar-names";
import { type Clock, createResolvedClock, isNextDayClock, parseClock } from "./clocks";
import { normalizeTimes } from "./time-spellings";
import type { DayPart } from "./vocabulary";

export interface PrintedRange {
  start: Clock;
  end: Clock | null;
  /** The unknown word printed instead of an end time. */
  endWord: string | null;
  /** What the legend entry's label says about am or pm, as in "N = Night 11-7". */
  dayPart?: DayPart | null;
}

export type TimeToken = { text: string } & (
  { kind: "range"; range: PrintedRange } | { kind: "time"; clock: Clock } | { kind: "text" }
);

/** Folded words that stand for one HH:MM time. */
export type TimeWords = ReadonlyMap<string, string>;

const FIXED_TIME_WORDS: TimeWords = new Map([
  ..."noon midday midi mediodia mezzogiorno".split(" ").map((word) => [word, "12:00"] as const),
  ..."midnight midnite mn minuit medianoche mezzanotte mitternacht"
    .split(" ")
    .map((word) => [word, "00:00"] as const),
]);

const DIGITS = String.raw`\d{1,2}(?: ?[:;] ?|[.,'hu]| h )\d\d(?::\d\d(?:\.\d+)?)?(?!\d)|\d{1,2}[.,]\d(?![\d:-]\d*[:.]\d\d)|\d+`;
const SUFFIX = String.raw`(?: ?(?:[ap]\.? ?m\.?|noon|midnight|mn|uhr|uur|hrs?|hs|h)|[apu]|(?<=12|12:00)n)(?!\p{L})|pm|[ap]m?(?=to ?\d)|h(?=[aà]\d)`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
// These are matched so that their digits are not read as times.
const NON_TIME = [
  // Identifiers
  String.raw`[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\d+(?:-\d+){4}|\w+_\d+_\w+`,
  // Dates
  String.raw`\d{4}-\d\d-\d\dT?|\d{1,4}/\d{1,2}/\d{2,4}|\d{1,2}[.-]\d{1,2}[.-]20\d\d(?!\d)|\d\d\.\d\d\.\d\d(?![\d.])`,
  // Periods: "6.12.-11.12.", "12/3-15/3" and "3/12-3/15"
  String.raw`\d\d?\.(?:${MONTH}\.)? ?- ?\d\d?\.${MONTH}\.\d*`,
  String.raw`\d\d?/${MONTH} ?- ?\d\d?/${MONTH}(?![\d:.])|${MONTH}/\d\d? ?- ?${MONTH}/\d\d?(?![\d:.])`,
  // A time that lost a digit
  String.raw`\d+[:h]\d(?![\dh:])`,
  // Phone numbers
  String.raw`\(?\d{3}[-). ]+\d{3}[-. ]\d{4}(?!-)|[1-9]\d\d-0\d{3}`,
  // Amounts
  String.raw`[$€£#] ?[\d.,]+|[\d.,]+ ?(?:[%€]|°[CF])`,
].join("|");
const ATOM_PATTERN = new RegExp(`(${NON_TIME})|(${DIGITS})(${SUFFIX})?|\\p{L}+|\\?+`, "giu");
const CONNECTOR_PATTERN =
  /^[\s.]*(?:-+>?|=>|[~>→➔➜⇒÷_]|to|'?till?|until|thru|through|t\/m|s\/d|at[eé]|a[zž]|bis|[aà]|[aà]s|a las|alle|au|hasta|tot|do|до)[\s.]*$/iu;
const OPEN_END_PATTERN =
  /^(?:\?+|c|cl|cls|clo|close[ds]?|closing|f|fin|finish|end|ende|late|l|tb[acd]|bd|cut|vol|cierre|fermeture|chiusura|schluss|sluit|fecho|last)$/;
const START_PREFIX_PATTERN = /(?:^@|(?:^|[ (])(?:from|ab|vanaf|dalle|desde|od|fra|från|dès)) ?$/i;
const MIN_IMPLAUSIBLE_HOURS = 19;

export const isOpenEndWord = (word: string) => OPEN_END_PATTERN.test(foldText(word));

export function markSuspect(range: PrintedRange): PrintedRange {
  return { ...range, start: { ...range.start, isSuspect: true } };
}

/** True for "07:00-1": whoever prints zero minutes on one side prints minutes on the other. */
export function isTruncated({ start, end }: PrintedRange): boolean {
  return (
    end !== null &&
    start.hasMinutes !== end.hasMinutes &&
    start.minute + end.minute === 0 &&
    [start, end].every(({ notation }) => notation !== "resolved")
  );
}

/** A time, or a word that can end a range, with its offsets in the line. */
interface Atom {
  text: string;
  start: number;
  end: number;
  clock: Clock | null;
  isEndWord?: boolean;
}

interface Line {
  text: string;
  atoms: Atom[];
  /** False if the line has only numbers, units of time and punctuation. */
  hasWords: boolean;
}

function listAtoms(text: string, timeWords?: TimeWords): Atom[] {
  return [...text.matchAll(ATOM_PATTERN)].flatMap((match) => {
    const [atomText, nonTime, digits, suffix = ""] = match;
    const position = { text: atomText, start: match.index, end: match.index + atomText.length };
    if (nonTime) return [];
    if (digits) {
      // "7-3AMDEL" ends at 3 am, unless the letters are a name such as AMBER.
      const isAmJoined = !suffix && /^AM\p{Lu}{2,4}$/u.test(text.slice(position.end));
      const clock = parseClock(digits, isAmJoined ? "am" : suffix);
      // An hour above 24 is a time only as a lone number or in a range such as "18:00-26:00".
      const allowsNextDay =
        (atomText === text && clock?.isBareNumber) ||
        /\d:\d\d ?- ?\d\d:\d\d$/.test(text.slice(0, position.end));
      if (!clock || (isNextDayClock(clock) && !allowsNextDay)) return { ...position, clock: null };
      if (!isAmJoined) return { ...position, clock };
      return { ...position, end: position.end + 2, clock: { ...clock, isSuspect: true } };
    }
    const word = foldText(atomText);
    const time = timeWords?.get(word) ?? FIXED_TIME_WORDS.get(word);
    if (time) return { ...position, clock: createResolvedClock(time) };
    // Teams have their own words for closing time: "17:30-stängning" and "2 - V".
    const isEndWord =
      isOpenEndWord(word) ||
      /^[\d:]+ - \p{L}{1,2}$/u.test(text) ||
      (/^\p{Ll}{4,}$/u.test(text.slice(match.index)) &&
        /[\dm]-$|(?:\d\d|[ap]m) (?:-|to|till?|bis|tot) $/.test(text.slice(0, match.index)));
    return isEndWord ? { ...position, clock: null, isEndWord } : [];
  });
}

/** The text between the time at `index` and the next atom; null if either is missing. */
function getSeparator({ text, atoms }: Line, index: number): string | null {
  const [atom, next] = [atoms[index], atoms[index + 1]];
  return atom?.clock && next ? text.slice(atom.end, next.start) : null;
}

const hasConnector = (line: Line, index: number) =>
  CONNECTOR_PATTERN.test(getSeparator(line, index) ?? "");

/** True for "09:00/17:00" and "9h 17h", whose separators can also divide two ranges. */
function hasWeakConnector(line: Line, index: number): boolean {
  const pair = line.atoms.slice(index, index + 2);
  const separator = getSeparator(line, index)?.trim();
  if (pair.every(({ text }) => /^\d+h\d*$/i.test(text)))
    return separator === "/" || separator === "";
  return separator === "/" && pair.every(({ clock }) => clock?.isBareNumber === false);
}

/** The atom that ends the range which starts at `index`, if any. */
function findRangeEnd(line: Line, index: number): Atom | undefined {
  const [atom, next, following] = line.atoms.slice(index, index + 3);
  if (next?.clock) {
    const isNextFree = !hasConnector(line, index + 1) || hasWeakConnector(line, index + 2);
    return hasConnector(line, index) || (hasWeakConnector(line, index) && isNextFree)
      ? next
      : undefined;
  }
  if (!next?.isEndWord) return undefined;
  // In "2 - Close 4pm-11pm", "Close" is the name of the shift.
  const isShiftName =
    atom?.clock?.isBareNumber &&
    hasConnector(line, index + 2) &&
    !/[,/;&]/.test(line.text.slice(next.end, following?.start));
  // "5cl", "5/CL" and "5 close"
  const isJoinedClose =
    /^cl/i.test(next.text) &&
    (getSeparator(line, index) === "" || /^[\d:apm]+[ /]\p{L}+$/iu.test(line.text));
  return !isShiftName && (hasConnector(line, index) || isJoinedClose) ? next : undefined;
}

/** Corrects "4pm-12pm" and "12am-8pm", in which noon and midnight are confused. */
function correctTwelve(start: Clock, end: Clock): { start: Clock; end: Clock } {
  const isTooLong = (end.hour - start.hour + 24) % 24 >= MIN_IMPLAUSIBLE_HOURS;
  if (!isTooLong || [start, end].some(({ notation }) => notation !== "resolved"))
    return { start, end };
  const correct = (clock: Clock) =>
    clock.hour % 12 === 0 ? { ...clock, hour: 12 - clock.hour, isSuspect: true } : clock;
  return { start: correct(start), end: correct(end) };
}

function createRange(start: Clock, { clock, text }: Atom): PrintedRange {
  if (clock) return { ...correctTwelve(start, clock), endWord: null };
  return { start, end: null, endWord: text.startsWith("?") ? null : text };
}

/** True for "4 au 17 mars". Without a year, "April" in "9-17 April" can be a name. */
function isDayRange(rangeText: string, textAfter: string): boolean {
  const word = /^ (?:de )?(\p{Ll}{4,}|\p{L}{3,}(?= 20\d\d))/u.exec(textAfter)?.[1];
  return word !== undefined && /^\d\d?\D+\d\d?$/.test(rangeText) && findMonths(word).length > 0;
}

/** The range or time that starts with the atom at `index`; null if the atom belongs to the text. */
function readTimeToken(line: Line, index: number): TimeToken | null {
  const { text, atoms, hasWords } = line;
  const atom = atoms[index];
  if (!atom?.clock) return null;
  const { clock } = atom;
  // In "Till 2 - 9:00-17:00", the first number belongs to the text.
  const precedesRange = hasConnector(line, index + 1) && !hasConnector(line, index + 2);
  const isLabel = hasWords || (!clock.hasMinutes && /^\d+(?::| -) /.test(text.slice(atom.start)));
  if (clock.isBareNumber && precedesRange && isLabel) return null;

  const end = findRangeEnd(line, index);
  if (end) {
    const rangeText = text.slice(atom.start, end.end);
    return isDayRange(rangeText, text.slice(end.end))
      ? null
      : { kind: "range", range: createRange(clock, end), text: rangeText };
  }
  const [before, after] = [text.slice(0, atom.start), text.slice(atom.end)];
  const startClock = { ...clock, isBareNumber: false };
  if (/^ ?[-+]$/.test(after)) return { kind: "time", clock: startClock, text: atom.text + after };
  if (START_PREFIX_PATTERN.test(before) && /^\)?$/.test(after))
    return { kind: "time", clock: startClock, text: atom.text };
  // "930 Bar" and "9 (bar)" are starts, but "8 hours" is an amount.
  const isLeadingStart =
    !before &&
    (clock.hasMinutes ? /^ / : /^ [(\p{Ll}]/u).test(after) &&
    !/^ (?:h|min|std)/.test(after);
  return !clock.isBareNumber || !hasWords || isLeadingStart
    ? { kind: "time", clock, text: atom.text }
    : null;
}

/** Splits one line into time ranges, single times and the text between them, in order. */
export function scanTimes(lineText: string, timeWords?: TimeWords): TimeToken[] {
  const text = /\d/.test(lineText) ? normalizeTimes(lineText) : lineText;
  const line = {
    text,
    atoms: listAtoms(text, timeWords),
    hasWords: /\p{L}/u.test(text.replace(/(?<=\d) ?(?:h|u|uhr|uur|hrs?)\b/gi, "")),
  };
  const tokens: TimeToken[] = [];
  let consumedLength = 0;
  const addTextBefore = (offset: number) => {
    const between = text.slice(consumedLength, offset).trim();
    if (between) tokens.push({ kind: "text", text: between });
  };
  line.atoms.forEach(({ start }, index) => {
    const token = start < consumedLength ? null : readTimeToken(line, index);
    if (!token) return;
    addTextBefore(start);
    tokens.push(token);
    consumedLength = start + token.text.length;
  });
  addTextBefore(text.length);
  return tokens;
}

import { foldText } from "@rotapin/core/names/normalize";
import type { DayPart } from "./vocabulary";

/** A time of day as printed, before a missing am or pm is resolved. */
export interface Clock {
  /** From 0 to 24. If `notation` is "resolved", this is on the 24-hour clock. */
  hour: number;
  minute: number;
  /** "resolved" has am, pm or a known meaning; "padded" has a leading zero. */
  notation: "resolved" | "padded" | "plain";
  /** True for digits that can also be an amount, such as "8" or "7.5". */
  isBareNumber: boolean;
  hasMinutes: boolean;
  /** True if the digits are probably wrong, as in the typing error "17015". */
  isSuspect: boolean;
}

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
const SUFFIX = String.raw`(?: ?(?:[ap]\.? ?m\.?|noon|midnight|mn|uhr|uur|hrs?|hs|h)|[apnu])(?!\p{L})|[ap]m?(?=to ?\d)|h(?=[aà]\d)`;
// UUIDs, dates, phone numbers and amounts are matched so that their digits are not read as times.
const NON_TIME = String.raw`[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\d+(?:-\d+){4}|\w+_\d+_\w+|\d{4}-\d\d-\d\dT?|\d{1,4}/\d{1,2}/\d{2,4}|\d{1,2}[.-]\d{1,2}[.-]20\d\d(?!\d)|\d\d\.\d\d\.\d\d(?![\d.])|\(?\d{3}[-). ]+\d{3}[-. ]\d{4}|[1-9]\d\d-0\d{3}|[$€£#] ?[\d.,]+|[\d.,]+ ?[%€]`;
const ATOM_PATTERN = new RegExp(`(${NON_TIME})|(${DIGITS})(${SUFFIX})?|\\p{L}+|\\?+`, "giu");
const CONNECTOR_PATTERN =
  /^[\s.]*(?:-+>?|[~>→_]|to|till?|until|thru|bis|[aà]|[aà]s|a las|alle|au|hasta|tot|do|до)[\s.]*$/iu;
const ZONE_PATTERN = /(?<=:\d\d|\d ?[AaPp][Mm]) (?:[PMCE][SD]T|BST|GMT|CES?T|IST|AE[SD]T)\b/g;
const OPEN_END_PATTERN =
  /^(?:\?+|c|cl|cls|clo|close[ds]?|closing|f|fin|finish|end|ende|late|l|tb[acd]|bd|cut|vol|cierre|fermeture|chiusura|schluss|sluit|fecho)$/;

export function createResolvedClock(time: string): Clock {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return {
    hour,
    minute,
    notation: "resolved",
    isBareNumber: false,
    hasMinutes: true,
    isSuspect: false,
  };
}

export const isOpenEndWord = (word: string) => OPEN_END_PATTERN.test(foldText(word));

/** True for "07:00-1": whoever prints zero minutes on one side prints minutes on the other. */
export function isTruncated({ start, end }: PrintedRange): boolean {
  return (
    end !== null &&
    start.hasMinutes !== end.hasMinutes &&
    start.minute + end.minute === 0 &&
    [start, end].every(({ notation }) => notation !== "resolved")
  );
}

function splitDigits(digits: string): { hour: number; minute: number } | null {
  const [whole = "", fraction] = digits.split(/\D+/);
  if (fraction !== undefined) {
    // "9.5" and "9.75" are decimal hours; "9.3" is 9.30 without its trailing zero.
    const decimalMinutes: Record<string, number> = { 0: 0, 3: 30, 5: 30, 75: 45 };
    const isDecimal = /[.,](?:\d|75)$/.test(digits);
    const minute = isDecimal ? decimalMinutes[fraction] : Number(fraction);
    return minute === undefined ? null : { hour: Number(whole), minute };
  }
  if (whole.length <= 2) return { hour: Number(whole), minute: 0 };
  if (whole.length > 5) return null;
  const minute = Number(whole.slice(-2));
  // Other digit runs are ids and years more often than times.
  if (minute % 5 !== 0 && minute !== 59 && !whole.startsWith("0")) return null;
  return { hour: Number(whole.slice(0, Math.min(2, whole.length - 2))), minute };
}

function parseClock(digits: string, suffix: string): Clock | null {
  const parts = splitDigits(digits);
  if (!parts || parts.hour > 24 || parts.minute > 59) return null;
  const marker = suffix.trim().toLowerCase()[0] ?? "";
  const hasMeridiem = /[apnm]/.test(marker) && parts.hour <= 12;
  if (/[nm]/.test(marker) && parts.hour !== 12) return null;
  const unresolvedNotation = digits.startsWith("0") ? "padded" : "plain";
  return {
    hour: hasMeridiem ? (parts.hour % 12) + (/[pn]/.test(marker) ? 12 : 0) : parts.hour,
    minute: parts.minute,
    notation: hasMeridiem ? "resolved" : unresolvedNotation,
    isBareNumber: !hasMeridiem && (/^\d+(?:[.,]\d+)?$/.test(digits) || /hr/i.test(suffix)),
    hasMinutes: digits.length > 2,
    isSuspect: /^\d{5}$/.test(digits),
  };
}

/** Restores the separators that people and OCR omit between two times. */
function separateTimes(text: string): string {
  return text
    .replace(/(\d:\d\d)(?=\d{1,2}[:.]\d\d)|(-\d\d?\.\d\d)(?=\d\d?\.\d\d-)/g, "$1$2 ")
    .replace(/(?<![\d:.])(\d\d?[:.]\d\d)[:.](?=\d\d?[:.]\d\d(?!\d))/g, "$1-")
    .replace(/^([012]\d[0-5][05])([012]\d[0-5][05])$/, "$1-$2")
    .replace(/(-\d{4})(?=\d{4}-)/g, "$1 ")
    .replace(/(?<!,\d)(\d-\d{1,2}),(?=\d{1,2}(?::\d\d)?-\d)/g, "$1, ")
    .replace(/(\d) ?([ap]) ?- ?([\d:]+) ([ap])\b/gi, "$1$2-$3$4");
}

interface Atom {
  text: string;
  start: number;
  end: number;
  clock: Clock | null;
  isEndWord?: boolean;
}

function listAtoms(text: string, timeWords?: TimeWords): Atom[] {
  return [...text.matchAll(ATOM_PATTERN)].flatMap((match) => {
    const [atomText, nonTime, digits, suffix = ""] = match;
    const position = { text: atomText, start: match.index, end: match.index + atomText.length };
    if (nonTime) return [];
    if (digits) return { ...position, clock: parseClock(digits, suffix) };
    const word = foldText(atomText);
    const time = timeWords?.get(word) ?? FIXED_TIME_WORDS.get(word);
    if (time) return { ...position, clock: createResolvedClock(time) };
    // Teams have their own words for closing time: "17:30-stängning" and "2 - V".
    const isEndWord =
      isOpenEndWord(word) ||
      /^[\d:]+ - \p{L}{1,2}$/u.test(text) ||
      (/^\p{Ll}{4,}$/u.test(text.slice(match.index)) &&
        /[\dm]-$|(?:\d\d|[ap]m) - $/.test(text.slice(0, match.index)));
    return isEndWord ? { ...position, clock: null, isEndWord } : [];
  });
}

/** Splits one line into time ranges, single times and the text between them, in order. */
export function scanTimes(line: string, timeWords?: TimeWords): TimeToken[] {
  const text = separateTimes(line.replace(ZONE_PATTERN, ""));
  const atoms = listAtoms(text, timeWords);
  const isLinked = (index: number) => {
    const [atom, next] = [atoms[index], atoms[index + 1]];
    return Boolean(atom?.clock && next && CONNECTOR_PATTERN.test(text.slice(atom.end, next.start)));
  };
  const hasWords = /\p{L}/u.test(text.replace(/(?<=\d) ?(?:h|u|uhr|uur|hrs?)\b/gi, ""));
  const tokens: TimeToken[] = [];
  let consumedLength = 0;
  const addTextBefore = (end: number) => {
    const between = text.slice(consumedLength, end).trim();
    if (between) tokens.push({ kind: "text", text: between });
  };
  const addToken = (start: number, token: TimeToken) => {
    addTextBefore(start);
    tokens.push(token);
    consumedLength = start + token.text.length;
  };

  atoms.forEach(({ clock, start, end, text: atomText }, index) => {
    if (!clock || start < consumedLength) return;
    const next = atoms[index + 1];
    // In "Till 2 - 9:00-17:00", the first number belongs to the text.
    if (clock.isBareNumber && hasWords && isLinked(index + 1) && !isLinked(index + 2)) return;
    // In "2 - Close 4pm-11pm", "Close" is the name of the shift.
    const isOpenEnd =
      next?.isEndWord &&
      !(
        clock.isBareNumber &&
        isLinked(index + 2) &&
        !/[,/;&]/.test(text.slice(next.end, atoms[index + 2]?.start))
      ) &&
      (isLinked(index) || (next.start === end && /^cl/i.test(next.text)));
    if (next && (isOpenEnd || (next.clock && isLinked(index)))) {
      const endWord = next.clock || next.text.startsWith("?") ? null : next.text;
      const range = { start: clock, end: next.clock, endWord };
      addToken(start, { kind: "range", range, text: text.slice(start, next.end) });
    } else if (/^ ?[-+]$/.test(text.slice(end))) {
      addToken(start, {
        kind: "time",
        clock: { ...clock, isBareNumber: false },
        text: text.slice(start),
      });
    } else if (
      !clock.isBareNumber ||
      !hasWords ||
      (start === 0 &&
        (clock.hasMinutes ? /^ / : /^ [(\p{Ll}]/u).test(text.slice(end)) &&
        !/^ (?:h|min|std)/.test(text.slice(end)))
    ) {
      addToken(start, { kind: "time", clock, text: atomText });
    }
  });
  addTextBefore(text.length);
  return tokens;
}

const DIGITS_BY_LOOKALIKE: Record<string, string> = Object.fromEntries(
  ["OoQD", "lI|i!t", "Zz", "", "", "Ss", "bG", "T", "B", "gq"].flatMap((letters, digit) =>
    [...letters].map((letter) => [letter, String(digit)]),
  ),
);
const toDigits = (text: string) =>
  text.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter);

/** Corrects OCR output where only one reading is possible: "1O:3 0" and "0ctober". */
export function repairDigits(text: string): string {
  return text
    .replace(/(?<=[\dm] ?)t0(?= ?\d)/g, "to")
    .replace(/(?<=\p{L} \d\d?),(?=20\d\d$)/gu, ", ")
    .replace(/(\d[:.]\d) (?=\d(?!\d))/g, "$1")
    .replace(/(?<=^\d\d?) (?=[03]0 ?-)|(?<=- ?\d\d?) (?=[03]0$)/g, ":")
    .replace(/(?<=^|\d\d|[^\d:.])0(?=[ck]t|ut|ff)/gi, "O")
    .replace(/(?<![\p{L}\d])[\dOolI][\dOolI:.-]*(?=$|[^\p{L}]|[ap]m?\b|[AP]M\b|h)/gu, (run) =>
      /\d/.test(run) && !/^O\d$/.test(run) ? toDigits(run) : run,
    );
}

/** Replaces every letter that resembles a digit. The result is a guess. */
export function guessDigits(text: string): string {
  return toDigits(text);
}

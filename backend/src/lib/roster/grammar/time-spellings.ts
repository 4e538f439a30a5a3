import { applyRewrites, type Rewrite } from "./rewrites";

const ANNOTATIONS: Rewrite[] = [
  // "5pm EST"
  [/(?<=:\d\d|\d ?[AaPp][Mm]) (?:[PMCE][SD]T|ET|BST|GMT|CES?T|IST|AE[SD]T|WIB)\b/g, ""],
  // "06:00 (+1)"
  [/(?<=\d\d|[ap]m) ?(?:\(\+1d?\)|\+1d?$)/gi, ""],
];

const CLOCK_SPELLINGS: Rewrite[] = [
  // "9½", after Unicode normalization
  [/(?<=\d) ?1⁄2/g, ":30"],
  // "9:0" and "9:OO"
  [/(?<=\d):(?:0|[Oo]{2})(?!\d)/g, ":00"],
  // "9 30-17 30"
  [
    /(?<=^\d\d?) (?=(?:[03]0|[14]5) ?-)|(?<=- ?\d\d?) (?=[03]0$)|(?<=^\d\d? \d\d ?- ?\d\d?) (?=[14]5$)/g,
    ":",
  ],
  // "9h 30"
  [/(?<=\dh) (?=(?:[03]0|[14]5)(?: ?-|$))/gi, ""],
  // "9-00 - 17-30"
  [/^(\d\d?)-([03]0) ?- ?(\d\d?)-([03]0)$/, "$1:$2-$3:$4"],
  // "12NN" and "12md"
  [/(?<=12|12:00) ?(?:nn|md)\b/gi, " noon"],
  // "4-mid"; alone, "Mid" is the name of a shift.
  [/(?<=\d(?: ?pm?)? ?- ?)mid$/i, "midnight"],
];

const MISSING_SEPARATORS: Rewrite[] = [
  // "09:00-13:0017:00-21:00"
  [/(\d:\d\d)(?=\d{1,2}[:.]\d\d)|(-\d\d?\.\d\d)(?=\d\d?\.\d\d-)/g, "$1$2 "],
  // "09:00:17:00"
  [/(?<![\d:.])(\d\d?[:.]\d\d)[:.](?=\d\d?[:.]\d\d(?!\d))/g, "$1-"],
  // "09001700"
  [/^([012]\d[0-5][05])([012]\d[0-5][05])$/, "$1-$2"],
  // "0900-13001700-2100" and "1130-7301130-730"
  [/(-\d\d?[0-5][05])(?=\d\d?[0-5][05]-)/g, "$1 "],
  // "9h17h" and "9h3017h30"
  [/(\dh(?:[0-5]\d)?)(?=\d\d?h)/gi, "$1 "],
  // "9-12,14-18" and "9-12;14-18"
  [/(?<!,\d)(\d-\d{1,2})[,;](?=\d{1,2}(?::\d\d)?-\d)/g, "$1, "],
  // "5 PMAnna"
  [/(?<=\d ?[AP]M)(?=\p{Lu}\p{Ll})/gu, " "],
  // "9:00 A - 5:00 P"
  [/(\d) ?([ap]) ?- ?([\d:]+) ([ap])\b/gi, "$1$2-$3$4"],
];

const TIME_REWRITES = [...ANNOTATIONS, ...CLOCK_SPELLINGS, ...MISSING_SEPARATORS];

/** Rewrites the rarer spellings of times to those that `scanTimes` parses. */
export function normalizeTimes(text: string): string {
  return applyRewrites(text, TIME_REWRITES);
}

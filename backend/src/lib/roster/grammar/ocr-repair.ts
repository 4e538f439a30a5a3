import { applyRewrites, type Rewrite } from "./rewrites";

const DIGITS_BY_LOOKALIKE: Record<string, string> = Object.fromEntries(
  ["OoQD", "lI|i!t", "Zz", "", "", "Ss", "bG", "T", "B", "gq"].flatMap((letters, digit) =>
    [...letters].map((letter) => [letter, String(digit)]),
  ),
);

const REPAIRS: Rewrite[] = [
  // "3 t0 10"
  [/(?<=[\dm] ?)t0(?= ?\d)/g, "to"],
  // "March 8,2027"
  [/(?<=\p{L} \d\d?),(?=20\d\d$)/gu, ", "],
  // "3:3 0"
  [/(\d[:.]\d) (?=\d(?!\d))/g, "$1"],
  // "0ctober", "90ct" and "0ff"
  [/(?<![:.]\d?)0(?=[ck]t)|(?<=^|\d\d|[^\d:.])0(?=ut|ff)/gi, "O"],
  // "SABAD0" and "N0VEMBER"
  [/(?<=\p{Lu}{3})0(?![\d:.-])|(?<=\p{Lu})0(?=\p{Lu}{3})/gu, "O"],
  // "M0N" and "TVE"
  [/\bM0(?=N\b)/g, "MO"],
  [/(?<=\bT)V(?=ES?\b)|(?<=\bTH)V|(?<=\bS)V(?=N\b)/g, "U"],
  // An icon before the time: "109:00 - 17:00"
  [/^1(?=[012]\d:\d\d ?- ?\d)/, ""],
  // "07has13h20"
  [/(?<=\dh(?:\d\d)?)as ?(?=\d)/g, " as "],
  // "6am-l pm"
  [/(?<=[\dm.] ?- ?)[lI](?= ?[ap]\.?m\b)/g, "1"],
  // "gam-5pm"
  [/\b[gq](?=[ap]m ?-)|(?<=[ap]m ?- ?)[gq](?=[ap]m\b)/g, "9"],
];

// A number or a range in which some digits are the letters O, l or I.
const DIGIT_RUN_PATTERN =
  /(?<![\p{L}\d])[\dOolI](?:[\dOolI:.-]|h(?=[\dOo]{2}))*(?=$|[^\p{L}]|[ap]m?\b|[AP]M\b|h)/gu;

/** Replaces every letter that resembles a digit. The result is a guess. */
export function guessDigits(text: string): string {
  return text.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter);
}

/** Corrects OCR output where only one reading is possible: "1O:3 0" and "0ctober". */
export function repairDigits(text: string): string {
  return applyRewrites(text, REPAIRS).replace(DIGIT_RUN_PATTERN, (run) =>
    /\d/.test(run) && !/^O\d$/.test(run) ? guessDigits(run) : run,
  );
}

import { splitWords } from "@rotapin/core/names/normalize";
import { repairDigits } from "../../grammar/ocr-repair";
import { applyRewrites, type Rewrite } from "../../grammar/rewrites";
import { type PrintedRange, scanTimes } from "../../grammar/times";
import { DAY_OFF, findDayPart, isLeave, ROLE, SHIFT } from "../../grammar/vocabulary";
import { MAX_PARSED_LINE_LENGTH } from "../../limits";

export interface Definition {
  code: string;
  /** Empty for a code that means time off. All codes of one legend entry share this array. */
  ranges: PrintedRange[];
  /**
   * "explicit" is a form that only a legend uses: "E = 7-15" or "E1 Early 7-15". "implied" is the
   * initial of an entry that prints no code: E for "Early 7-15".
   */
  form: "explicit" | "plain" | "implied";
}

export const LEGEND_TITLE_PATTERN =
  /^(?:key|legend[ae]?|légende|leyenda|horarios|horaires|orari|turnos|codes?|shifts?|shift (?:codes|times))\b\s*:?\s*/i;
const CODE_AND_NAME_PATTERN = /^\W*\p{Lu}\d?\W+\p{L}{3,}\W*$/u;
const LABEL_SEPARATOR_PATTERN = /[=:·()[\]"“”→>]|(?:^|[ .])-|-(?: |$)/;
const SPLIT_SHIFT_SEPARATOR_PATTERN = /^[\s/+&,]*(?:y|e|et|und|and)?$/;
// "U = Urlaub" and "Urlaub (U)"
const ABSENCE_PATTERN =
  /(?<![^\s,;(])(\p{Lu}[\p{Lu}/\d]{0,3}|\p{L}{1,2}) ?[=:] ?(?=([\p{L} ]+))|(\p{L}[\p{L} ]{2,30})\((\p{L}{1,3})\)/gu;
// The codes in "1: 07:00-15:00" and "AM: 7-3 PM: 2-10" are no part of a time.
const CODE_SEPARATIONS: Rewrite[] = [
  [/(?<=\d): (?=\d\d?[:.]\d\d)/g, " · "],
  [/(?<=^AM\b\D*[\d:.]+ ?- ?[\d:.]+) (?=PM[ :=]+\d)/, ", "],
];
const MAX_LABEL_WORDS = 4;
const MAX_SHORT_CODE_LENGTH = 3;

export const isShortCode = (text: string) => text.length <= MAX_SHORT_CODE_LENGTH;

/** True if `text` starts with a word for a day off or leave. */
export function describesAbsence(text: string): boolean {
  const words = splitWords(text);
  return (
    text.trim().length > 2 &&
    [words.slice(0, 1), words.slice(0, 2)].some((start) => DAY_OFF.equals(start) || isLeave(start))
  );
}

/** Reduces "Shift E", "Early shift" and "1st shift" to what a grid prints. */
function removeShiftWord(part: string): string {
  const words = part.split(/[ -]/);
  const others = words.filter((word) => !SHIFT.equals(splitWords(word)));
  return others.length === words.length ? part : others.join(" ").replace(/(?<=^\d)\D{1,2}$/, "");
}

/** The ways in which a grid can abbreviate a label such as "E = Early" or "Early (E)". */
function listCodes(label: string): string[] {
  const entry = /\S+ ?=[^=]*$/.exec(label)?.[0] ?? label.split(/[,;|]/).at(-1) ?? "";
  const parts = entry
    .replace(/^[^\p{L}\d]*(?:\d\. (?=\p{Lu}\b))?/u, "")
    .replace(LEGEND_TITLE_PATTERN, (title) => (title.includes(":") ? "" : title))
    .split(LABEL_SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
  const words = parts.join(" ").split(" ");
  if (words.length > MAX_LABEL_WORDS && !label.includes("="))
    return parts.slice(0, 1).filter((part) => /^\p{Lu}[\p{Lu}\d]?$/u.test(part));
  const [firstWord = ""] = words;
  const codeAfterName = findDayPart(firstWord) && words.length === 2 ? words.slice(1) : [];
  const shortCodes = [firstWord, ...codeAfterName].filter(isShortCode);
  return [...new Set([...parts, ...parts.map(removeShiftWord), ...shortCodes])].filter(Boolean);
}

/** The definitions of one legend entry. */
export function createDefinitions(label: string, printedRanges: PrintedRange[]): Definition[] {
  const dayPart = findDayPart(label);
  const ranges = printedRanges.map((range) => ({ ...range, dayPart }));
  const isExplicit = label.includes("=") || (CODE_AND_NAME_PATTERN.test(label) && dayPart !== null);
  const codes = listCodes(label);
  const definitions = codes.map((code): Definition => ({
    code,
    ranges,
    form: isExplicit ? "explicit" : "plain",
  }));
  const name = codes.find((code) => findDayPart(code) ?? /^(?:open|mid)/i.test(code));
  const hasOnlyNames = codes.every((code) => ROLE.covers(splitWords(code)) && !/\b\w\b/.test(code));
  if (name && hasOnlyNames) definitions.push({ code: name.charAt(0), ranges, form: "implied" });
  return definitions;
}

/** Each group of ranges in `text` with its label, which is before it or, in "7-15 = E", after it. */
function listLabeledRanges(text: string): { label: string; ranges: PrintedRange[] }[] {
  const groups: PrintedRange[][] = [];
  const labels: string[] = [];
  let label = "";
  for (const token of scanTimes(applyRewrites(repairDigits(text), CODE_SEPARATIONS))) {
    if (token.kind !== "range") {
      label += ` ${token.text}`;
      continue;
    }
    if (groups.length === 0 || !SPLIT_SHIFT_SEPARATOR_PATTERN.test(label)) {
      groups.push([]);
      labels.push(label);
    }
    groups.at(-1)?.push(token.range);
    label = "";
  }
  labels.push(label);

  const isReversed = !labels[0]?.trim().replace(LEGEND_TITLE_PATTERN, "") && label !== "";
  const reverseLabel = (following = "") => {
    const [, code, plainCode = ""] =
      /^ ?= ?([^\s,;]+)|^\W*(\p{Lu}[\p{Lu}\d]?)\W*$/u.exec(following) ?? [];
    return code ? `${code} =` : plainCode;
  };
  return groups.map((ranges, index) => ({
    label: isReversed ? reverseLabel(labels[index + 1]) : (labels[index] ?? ""),
    ranges,
  }));
}

function parseAbsenceDefinitions(text: string): Definition[] {
  return [...text.matchAll(ABSENCE_PATTERN)].flatMap((match): Definition[] => {
    const [code = "", meaning = ""] = [match[1] ?? match[4], match[2] ?? match[3]];
    const form = match[0].includes("=") ? "explicit" : "plain";
    return describesAbsence(meaning) ? [{ code, ranges: [], form }] : [];
  });
}

/** The codes that a caption or a cell defines, as in "E = 7-15, L = 14-22, U = Urlaub". */
export function parseDefinitions(text: string): Definition[] {
  if (text.length > MAX_PARSED_LINE_LENGTH) return [];
  // A line with a date is a title or a note.
  if (/\d\/\d+ ?- ?\d+\/\d|\d[./-]\d+[./-]20\d\d(?!\d)/.test(text)) return [];
  const labeledRanges = /\d/.test(text) ? listLabeledRanges(text) : [];
  return [
    ...labeledRanges.flatMap(({ label, ranges }) => createDefinitions(label, ranges)),
    ...(/[=:(]/.test(text) ? parseAbsenceDefinitions(text) : []),
  ];
}

import { parseLeadingDate } from "../grammar/dates";

// Coarse kinds of text, for layout decisions that geometry alone cannot settle.

type Text = { text: string };

const MIN_PROSE_LENGTH = 30;

export const isLabel = ({ text }: Text) => /\p{L}{2}/u.test(text) && !/\d/.test(text);

export const isValue = ({ text }: Text) => /\d/.test(text) || text.length <= 3;

export const isDayNumber = ({ text }: Text) => /^\d{1,2}$/.test(text);

/** True for a date with its month, or a weekday. */
export function isDay({ text }: Text): boolean {
  const date = parseLeadingDate(text);
  if (!date || date.rest.length > 3 || isTime({ text })) return false;
  return date.readings.some(({ month }) => month !== undefined) || date.weekdayWord.length > 1;
}

export const isTime = ({ text }: Text) =>
  !/^\D*\d+-\d+-\d+\D*$/.test(text) &&
  /\d[:h]\d\d|\d\S*\s*[-–]\s*\d|\d ?[ap]\.?m?\b|^[012]?\d[0-5][05]$/i.test(text);

export const isRange = (box: Text) =>
  isTime(box) && /\d\D{0,4}(?:[-–]| to| bis| [aà]s?) ?\d/.test(box.text);

export const isSingleTime = ({ text }: Text) => /^\d\d?[:.]\d\d$/.test(text);

/** True for a sentence; a list of names or times has more capitals and digits. */
export const isProse = ({ text }: Text) =>
  text.length >= MIN_PROSE_LENGTH && text.replace(/[^\p{Lu}\d]/gu, "").length < 0.08 * text.length;

/** In text heights: the widest gap between a dash and the time beside it. */
export const MAX_DASH_GAP = 1.8;

export const meetAtDash = (left: Text, right: Text) =>
  /[-–]$/.test(left.text) || /^[-–]( |$)/.test(right.text);

/** Equal for texts such as "Mon 3" and "Tue 14". */
export const getPattern = ({ text }: Text) =>
  text
    .replace(/\p{L}+/gu, "a")
    .replace(/\d+/g, "9")
    .replace(/[\s.,]/g, "");

export const mayBeSpeck = (box: Text & { confidence: number }) =>
  box.confidence < 0.5 && box.text.length < 3;

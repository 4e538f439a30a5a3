// Coarse kinds of text, for layout decisions that geometry alone cannot settle.

type Text = { text: string };

const MIN_PROSE_LENGTH = 30;

export const isLabel = ({ text }: Text) => /\p{L}{2}/u.test(text) && !/\d/.test(text);

export const isValue = ({ text }: Text) => /\d/.test(text) || text.length <= 3;

export const isDayNumber = ({ text }: Text) => /^\d{1,2}$/.test(text);

export const isTime = ({ text }: Text) =>
  /\d[:h]\d\d|\d\S*\s*[-–]\s*\d|\d ?[ap]\.?m?\b|^[012]?\d[0-5][05]$/i.test(text);

export const isSingleTime = ({ text }: Text) => /^\d\d?[:.]\d\d$/.test(text);

/** True for a sentence; a list of names or times has more capitals and digits. */
export const isProse = ({ text }: Text) =>
  text.length >= MIN_PROSE_LENGTH && text.replace(/[^\p{Lu}\d]/gu, "").length < 0.08 * text.length;

/** In text heights: the widest gap between a dash and the time beside it. */
export const MAX_DASH_GAP = 1.8;

export const meetAtDash = (left: Text, right: Text) =>
  /[-–]$/.test(left.text) || /^[-–]( |$)/.test(right.text);

export const mayBeSpeck = (box: Text & { confidence: number }) =>
  box.confidence < 0.5 && box.text.length < 3;

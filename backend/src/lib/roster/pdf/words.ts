import {
  getCenterX,
  getGaps,
  getHeight,
  getUnion,
  getWidth,
  getXRange,
  type Rectangle,
} from "../table/geometry";
import type { Rule, TextBox } from "../table/layout";
import { groupConsecutive, sumBy } from "../table/statistics";
import { groupTextRows } from "../table/text-rows";

export interface Word extends Rectangle {
  text: string;
}

// Gaps are in text heights.
const MIN_SPACE_WIDTH = 0.2;
const MAX_SPACE_WIDTH = 1;

/** PDF.js gives only the width of a whole run, so positions within it are estimated. */
function estimateWidth(text: string): number {
  return sumBy([...text], (character) => {
    if (/[\s.,:;'/()\-fijlrtI]/.test(character)) return 0.55;
    return /[\p{Lu}mw]/u.test(character) ? 1.25 : 1;
  });
}

export function splitWords(run: Word): Word[] {
  const getX = (index: number) =>
    run.left + (getWidth(run) * estimateWidth(run.text.slice(0, index))) / estimateWidth(run.text);
  return [...run.text.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    ...run,
    text,
    left: getX(index),
    right: getX(index + text.length),
  }));
}

function createTextBox(words: Word[], isStruckOut: (bounds: Rectangle) => boolean): TextBox {
  const bounds = getUnion(words);
  const gaps = getGaps(words.map(getXRange));
  const wordGaps = gaps.filter((gap) => gap.end - gap.start >= MIN_SPACE_WIDTH * getHeight(bounds));
  return {
    ...bounds,
    text: words
      .map((word, index) => (wordGaps.includes(gaps[index]!) ? `${word.text} ` : word.text))
      .join(""),
    confidence: 1,
    alternatives: [],
    isStruckOut: isStruckOut(bounds),
    wordGaps,
    slice({ start, end }) {
      const members = words.filter((word) => getCenterX(word) >= start && getCenterX(word) < end);
      return members.length > 0 ? createTextBox(members, isStruckOut) : null;
    },
  };
}

/** Joins the words of each line into boxes, except across a wide gap or a vertical rule. */
export function joinWords(
  words: Word[],
  verticalRules: Rule[],
  isStruckOut: (bounds: Rectangle) => boolean,
): TextBox[] {
  return groupTextRows(words).flatMap(({ y, boxes }) => {
    const rules = verticalRules.filter((rule) => rule.start < y && rule.end > y);
    const phrases = groupConsecutive(
      boxes,
      (previous, word) =>
        word.left - previous.right <= MAX_SPACE_WIDTH * getHeight(word) &&
        !rules.some(
          ({ position }) => position > getCenterX(previous) && position < getCenterX(word),
        ),
    );
    return phrases.map((phrase) => createTextBox(phrase, isStruckOut));
  });
}

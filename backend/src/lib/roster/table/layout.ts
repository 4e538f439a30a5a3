import { RosterFileError } from "../errors";
import type { TextLine } from "../sheet";
import { getGaps, getUnion, getXRange, type Interval, type Rectangle } from "./geometry";

// The input of table recovery, in coordinates where rows are horizontal and columns vertical.

/** The typical height of a digit or capital letter in layout coordinates. */
export const TEXT_HEIGHT = 16;

/** A run of text on one line, without wide gaps. */
export interface TextBox extends Rectangle, Omit<TextLine, "region"> {
  /** The x ranges of the spaces between words. */
  wordGaps: Interval[];
  /** The part of the text within an x range, or null if there is none. */
  slice(range: Interval): TextBox | null;
}

/** One box for `boxes`, which follow each other on a line. */
export function joinBoxes(boxes: TextBox[]): TextBox {
  const joinTexts = (getText: (box: TextBox) => string) => boxes.map(getText).join(" ").trim();
  return {
    ...getUnion(boxes),
    text: joinTexts((box) => box.text),
    confidence: Math.min(...boxes.map((box) => box.confidence)),
    alternatives: boxes
      .flatMap((varied) =>
        varied.alternatives.map(({ text, confidence }) => ({
          text: joinTexts((box) => (box === varied ? text : box.text)),
          confidence,
        })),
      )
      .sort((a, b) => b.confidence - a.confidence),
    isStruckOut: boxes.some((box) => box.isStruckOut),
    wordGaps: [...boxes.flatMap((box) => box.wordGaps), ...getGaps(boxes.map(getXRange))].sort(
      (a, b) => a.start - b.start,
    ),
    slice(range) {
      const parts = boxes.flatMap((box) => box.slice(range) ?? []);
      return parts.length > 0 ? joinBoxes(parts) : null;
    },
  };
}

/** A ruled line or the boundary of a fill, which extends from `start` to `end` at `position`. */
export interface Rule extends Interval {
  position: number;
}

export interface Rules {
  horizontal: Rule[];
  vertical: Rule[];
}

export interface Layout {
  boxes: TextBox[];
  rules: Rules;
}

/** Admits a month grid of 120 people. */
const MAX_TEXT_COUNT = 4000;

/** Throws if a page has more pieces of text than the reader accepts. */
export function checkTextCount(count: number): void {
  if (count <= MAX_TEXT_COUNT) return;
  throw new RosterFileError(
    "FILE_TOO_LARGE",
    `This page has more than ${MAX_TEXT_COUNT} entries. Send it in smaller parts.`,
  );
}

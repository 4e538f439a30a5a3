import type { Lexicon } from "../ocr/lexicon";
import { completeCutName } from "../ocr/spelling";
import type { ExtractionHints } from "../sheet";
import {
  containsPoint,
  getCenterY,
  getFrame,
  getHeight,
  getOverlap,
  getWidth,
  mergeIntervals,
} from "../table/geometry";
import { TEXT_HEIGHT, type TextBox } from "../table/layout";
import { getMedian } from "../table/statistics";
import { getWordGaps } from "./omissions";
import type { SheetPixels } from "./passes";
import { decodeSegment, recognizeSegments, type RecognizedSegment } from "./recognition";
import type { Segment } from "./segments";
import { padUpToRules } from "./strokes";

const TRUNCATED_CONFIDENCE = 0.5;
/** In pixels of the picture. On smaller text, the recognizer misreads digits with high confidence. */
const MIN_RELIABLE_TEXT_HEIGHT = 7.5;
const SMALL_TEXT_CONFIDENCE = 0.65;

function createTextBox(
  { segment, passes, text, confidence, alternatives }: RecognizedSegment,
  maxConfidence: number,
  lexicon: Lexicon,
): TextBox {
  const { left, top, right, bottom } = segment;
  return {
    left,
    top,
    right,
    bottom,
    text,
    confidence: Math.min(confidence, maxConfidence),
    alternatives,
    isStruckOut: false,
    wordGaps: getWordGaps(segment),
    slice(range) {
      const inkRuns = segment.inkRuns.filter((run) => getOverlap(run, range) > 0);
      const [extent] = mergeIntervals(inkRuns, Infinity);
      if (!extent) return null;
      const part = decodeSegment(
        {
          ...segment,
          inkRuns,
          left: Math.max(extent.start, range.start),
          right: Math.min(extent.end, range.end),
        },
        passes.map((pass) => pass.filter(({ x }) => x >= range.start && x < range.end)),
        lexicon,
      );
      return part.text === "" ? null : createTextBox(part, maxConfidence, lexicon);
    },
  };
}

/** The ends of `segment` from which the boundary of the picture may have cut characters. */
function findCutEnds(segment: Segment, { source, view, mask }: SheetPixels) {
  const isOutside = (x: number) =>
    !containsPoint(getFrame(source), view.toSource({ x, y: getCenterY(segment) }));
  // The remnant of a last character can be too small to be part of the segment.
  const { right } = padUpToRules(segment, { x: TEXT_HEIGHT / 2, y: 0 }, mask);
  return {
    isStartCut: isOutside(segment.left - 1.5),
    isEndCut: isOutside(Math.max(segment.right + 4, right + 1)),
  };
}

function getSourceHeight({ left, top, bottom }: Segment, { view }: SheetPixels): number {
  const from = view.toSource({ x: left, y: top });
  const to = view.toSource({ x: left, y: bottom });
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Specks and icons: marks that do not read as text and that the detector did not take for text. */
function isNoise(box: TextBox, segment: Segment): boolean {
  const hasContent = /[\p{L}\d?/-]/u.test(box.text);
  const height = getHeight(box) / TEXT_HEIGHT;
  const isIcon = height > 2 && box.text.length === 1 && box.confidence < 0.6;
  if (isIcon) return true;
  if (segment.isDetected)
    return !hasContent && Math.min(getWidth(box), getHeight(box)) < 0.75 * TEXT_HEIGHT;
  const minConfidence = height < 0.8 || height > 2 ? 0.7 : 0.25;
  return (
    getWidth(box) < 2 * Math.max(TEXT_HEIGHT, getHeight(box)) &&
    (!hasContent || box.confidence < minConfidence)
  );
}

/** Reads the text of `segments`. Ink that is not legible becomes a box with empty text. */
export async function readSegments(
  pixels: SheetPixels,
  segments: Segment[],
  hints: ExtractionHints,
): Promise<TextBox[]> {
  const textHeight = getMedian(
    segments
      .filter(({ isDetected }) => isDetected)
      .map((segment) => getSourceHeight(segment, pixels)),
  );
  const sheetConfidence = textHeight < MIN_RELIABLE_TEXT_HEIGHT ? SMALL_TEXT_CONFIDENCE : 1;
  const { entries, lexicon } = await recognizeSegments(pixels, segments, hints);
  return entries.flatMap((entry) => {
    const { segment } = entry;
    const { isStartCut, isEndCut } = findCutEnds(segment, pixels);
    const maxConfidence = isStartCut || isEndCut ? TRUNCATED_CONFIDENCE : sheetConfidence;
    const text = isStartCut ? completeCutName(entry.text, hints.names) : entry.text;
    const box = createTextBox({ ...entry, text }, maxConfidence, lexicon);
    return isNoise(box, segment) ? [] : [box];
  });
}

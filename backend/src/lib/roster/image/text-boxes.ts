import { decodeBestPath, type Frame } from "../ocr/ctc";
import type { Lexicon } from "../ocr/lexicon";
import {
  containsPoint,
  getCenterY,
  getFrame,
  getGaps,
  getHeight,
  getLength,
  getMidpoint,
  getOverlap,
  getWidth,
  mergeIntervals,
  type Interval,
} from "../table/geometry";
import { TEXT_HEIGHT, type TextBox } from "../table/layout";
import { maxBy } from "../table/statistics";
import {
  decodePasses,
  recognizeSegments,
  type Pass,
  type SegmentPasses,
  type SheetPixels,
} from "./passes";
import type { Segment } from "./segments";

/** In line heights. */
const MIN_WORD_GAP = 0.25;
const TRUNCATED_CONFIDENCE = 0.5;

const SPACE_FRAME: Frame = new Map([[" ", 1]]);

function getWordGaps(segment: Segment): Interval[] {
  return getGaps(segment.inkRuns).filter(
    (gap) => getLength(gap) >= MIN_WORD_GAP * Math.min(TEXT_HEIGHT, getHeight(segment)),
  );
}

/** `pair` holds the characters on both sides of a gap of `gapWidth` line heights. */
function isWordBoundary(pair: string, gapWidth: number, spaceProbability: number): boolean {
  // A narrow "1" leaves a gap on each side, and handwritten digits are unevenly spaced.
  if (/^[\d:.]+$/.test(pair)) return gapWidth >= 0.75;
  if (/\p{Ll}\p{Lu}|\p{L}\d|\d\p{Lu}/u.test(pair))
    return gapWidth >= 0.4 || spaceProbability > 0.01;
  return gapWidth >= 0.5 || spaceProbability > 0.15;
}

/** The recognizer often omits spaces, so a space is inserted where the ink has a clear gap. */
function insertSpaces(pass: Pass, segment: Segment): Pass {
  const emissions = decodeBestPath(pass.map(({ frame }) => frame));
  const spaces = getWordGaps(segment).flatMap((gap) => {
    const nextIndex = emissions.findIndex(
      ({ frameIndex }) => pass[frameIndex]!.x > getMidpoint(gap),
    );
    const [previous, next] = [emissions[nextIndex - 1], emissions[nextIndex]];
    if (!previous || !next || previous.character === " " || next.character === " ") return [];
    const between = pass.slice(previous.frameIndex + 1, next.frameIndex);
    const spaceProbability = Math.max(0, ...between.map(({ frame }) => frame.get(" ") ?? 0));
    const isSpace = isWordBoundary(
      previous.character + next.character,
      getLength(gap) / getHeight(segment),
      spaceProbability,
    );
    return isSpace ? [maxBy(between, ({ frame }) => frame.get("") ?? 0)] : [];
  });
  return pass.map((step) => (spaces.includes(step) ? { x: step.x, frame: SPACE_FRAME } : step));
}

interface RecognizedSegment extends SegmentPasses {
  maxConfidence: number;
}

function createTextBox(recognized: RecognizedSegment, lexicon: Lexicon): TextBox {
  const { segment, passes, maxConfidence } = recognized;
  const { left, top, right, bottom } = segment;
  const reading = decodePasses(passes, lexicon);
  return {
    left,
    top,
    right,
    bottom,
    ...reading,
    confidence: Math.min(reading.confidence, maxConfidence),
    isStruckOut: false,
    wordGaps: getWordGaps(segment),
    slice(range) {
      const inkRuns = segment.inkRuns.filter((run) => getOverlap(run, range) > 0);
      const [extent] = mergeIntervals(inkRuns, Infinity);
      if (!extent) return null;
      const part = createTextBox(
        {
          ...recognized,
          segment: {
            ...segment,
            inkRuns,
            left: Math.max(extent.start, range.start),
            right: Math.min(extent.end, range.end),
          },
          passes: passes.map((pass) => pass.filter(({ x }) => x >= range.start && x < range.end)),
        },
        lexicon,
      );
      return part.text === "" ? null : part;
    },
  };
}

/** True if the boundary of the picture may have cut characters off either end of `segment`. */
function touchesFrame(segment: Segment, { source, view }: SheetPixels): boolean {
  const y = getCenterY(segment);
  return [segment.left - 1.5, segment.right + 4].some(
    (x) => !containsPoint(getFrame(source), view.toSource({ x, y })),
  );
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
  lexicon: Lexicon,
): Promise<TextBox[]> {
  return (await recognizeSegments(pixels, segments, lexicon)).flatMap(({ segment, passes }) => {
    const box = createTextBox(
      {
        segment,
        passes: passes.map((pass) => insertSpaces(pass, segment)),
        maxConfidence: touchesFrame(segment, pixels) ? TRUNCATED_CONFIDENCE : 1,
      },
      lexicon,
    );
    return isNoise(box, segment) ? [] : [box];
  });
}

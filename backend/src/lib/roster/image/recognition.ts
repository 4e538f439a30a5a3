import { COMPACT_STYLE, ENLARGED_STYLE, WIDE_STYLE, type CropStyle } from "../ocr/crop";
import { decodeBestPath, joinEmissions } from "../ocr/ctc";
import { createLexicon, type Lexicon } from "../ocr/lexicon";
import { getComparisonKey } from "../ocr/lookalikes";
import type { Reading } from "../ocr/reading";
import { isMalformedRange } from "../ocr/time-prior";
import type { ExtractionHints } from "../sheet";
import { getWidth } from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { getFraction, maxBy } from "../table/statistics";
import { isProse } from "../table/text-kinds";
import {
  decodePasses,
  recognizeSideways,
  recognizeUpright,
  type Pass,
  type SheetPixels,
} from "./passes";
import { isDash, isSideways, type Segment } from "./segments";

// Decides which passes each segment of a sheet gets.

export interface RecognizedSegment extends Reading {
  segment: Segment;
  passes: Pass[];
}

interface PassOptions {
  style: CropStyle;
  context?: Segment;
  isSelected: (entry: RecognizedSegment) => boolean;
}

const LEGIBLE_CONFIDENCE = 0.9;
/** With more than this fraction of its lines not legible, a sheet is handwritten or blurred. */
const DIFFICULT_FRACTION = 0.25;
const RETRY_CONFIDENCE = 0.95;
const DIFFICULT_RETRY_CONFIDENCE = 0.99;
/** The model can read a handwritten "11" as "1" with high confidence. */
const LONE_ONE = /(?<![\d:.])1(?:[0134][05])?(?!\d)/;
const MAX_CONTEXT_WIDTH = 5 * TEXT_HEIGHT;

export function decodeSegment(
  segment: Segment,
  passes: Pass[],
  lexicon: Lexicon,
): RecognizedSegment {
  return { segment, passes, ...decodePasses(passes, lexicon) };
}

function isDifficult(entries: RecognizedSegment[]): boolean {
  // Single characters are often icons or specks.
  const lines = entries.filter(({ text }) => text.length > 1);
  return (
    getFraction(lines, ({ confidence }) => confidence < LEGIBLE_CONFIDENCE) > DIFFICULT_FRACTION
  );
}

function isDoubtful(reading: Reading, minConfidence: number): boolean {
  return (
    !isProse(reading) && (reading.confidence < minConfidence || isMalformedRange(reading.text))
  );
}

/** The short, legible segment with the most digits. */
function chooseContext(entries: RecognizedSegment[]): Segment | undefined {
  const candidates = entries.filter(
    ({ segment, confidence }) =>
      confidence >= LEGIBLE_CONFIDENCE && getWidth(segment) < MAX_CONTEXT_WIDTH,
  );
  return maxBy(candidates, ({ text }) => text.replace(/\D/g, "").length)?.segment;
}

function doPassesAgree({ passes }: RecognizedSegment): boolean {
  const texts = passes.map((pass) => joinEmissions(decodeBestPath(pass.map(({ frame }) => frame))));
  return new Set(texts.map(getComparisonKey)).size === 1;
}

/** Adds a pass to the `entries` that `isSelected` accepts, and decodes all their passes together. */
async function addPass(
  pixels: SheetPixels,
  entries: RecognizedSegment[],
  lexicon: Lexicon,
  { style, context, isSelected }: PassOptions,
): Promise<RecognizedSegment[]> {
  const segments = entries.filter(isSelected).map(({ segment }) => segment);
  const passes = await recognizeUpright(pixels, segments, style, context);
  return entries.map((entry) => {
    const pass = passes[segments.indexOf(entry.segment)];
    return pass ? decodeSegment(entry.segment, [...entry.passes, pass], lexicon) : entry;
  });
}

async function retryClearSheet(
  pixels: SheetPixels,
  entries: RecognizedSegment[],
  lexicon: Lexicon,
): Promise<RecognizedSegment[]> {
  const retried = await addPass(pixels, entries, lexicon, {
    style: ENLARGED_STYLE,
    isSelected: (entry) =>
      isDoubtful(entry, RETRY_CONFIDENCE) || lexicon.hasUnlikelyTime(entry.text),
  });
  // Clear print that both passes read alike is accepted, however unlikely its time is.
  return retried.map((entry, index) =>
    isDoubtful(entries[index]!, RETRY_CONFIDENCE) || !doPassesAgree(entry)
      ? entry
      : entries[index]!,
  );
}

async function retryDifficultSheet(
  pixels: SheetPixels,
  entries: RecognizedSegment[],
  lexicon: Lexicon,
): Promise<RecognizedSegment[]> {
  const retried = await addPass(pixels, entries, lexicon, {
    style: ENLARGED_STYLE,
    context: chooseContext(entries),
    isSelected: (entry) =>
      isDoubtful(entry, DIFFICULT_RETRY_CONFIDENCE) || lexicon.hasUnlikelyTime(entry.text),
  });
  return addPass(pixels, retried, lexicon, {
    style: WIDE_STYLE,
    context: chooseContext(retried),
    isSelected: (entry) =>
      LONE_ONE.test(entry.text) || (/\d/.test(entry.text) && isDoubtful(entry, LEGIBLE_CONFIDENCE)),
  });
}

/** Also returns the lexicon that it learned from the sheet. */
export async function recognizeSegments(
  pixels: SheetPixels,
  segments: Segment[],
  hints: ExtractionHints,
): Promise<{ entries: RecognizedSegment[]; lexicon: Lexicon }> {
  const upright = segments.filter((segment) => !isDash(segment) && !isSideways(segment));
  const teamLexicon = createLexicon(hints);
  const firstEntries = (await recognizeUpright(pixels, upright, COMPACT_STYLE)).map((pass, index) =>
    decodeSegment(upright[index]!, [pass], teamLexicon),
  );
  const lexicon = createLexicon(hints, firstEntries);

  const retry = isDifficult(firstEntries) ? retryDifficultSheet : retryClearSheet;

  const sideways = segments.filter(isSideways);
  const entries = [
    ...(await retry(pixels, firstEntries, lexicon)),
    ...segments
      .filter(isDash)
      .map((segment) =>
        decodeSegment(segment, [[{ x: segment.left, frame: new Map([["-", 1]]) }]], lexicon),
      ),
    ...(await recognizeSideways(pixels, sideways, lexicon)).map((pass, index) =>
      decodeSegment(sideways[index]!, [pass], lexicon),
    ),
  ];
  return { entries, lexicon };
}

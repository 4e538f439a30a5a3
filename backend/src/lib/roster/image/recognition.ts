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

interface RecognizedSheet {
  entries: RecognizedSegment[];
  /** Learned from the sheet's own readings. */
  lexicon: Lexicon;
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

/** Adds a pass to the `entries` that `isSelected` accepts. Their readings stay as they are. */
async function addPass(
  pixels: SheetPixels,
  entries: RecognizedSegment[],
  { style, context, isSelected }: PassOptions,
): Promise<RecognizedSegment[]> {
  const segments = entries.filter(isSelected).map(({ segment }) => segment);
  const passes = await recognizeUpright(pixels, segments, style, context);
  return entries.map((entry) => {
    const pass = passes[segments.indexOf(entry.segment)];
    return pass ? { ...entry, passes: [...entry.passes, pass] } : entry;
  });
}

/** Updates the readings of the `entries` that have `passCount` passes. */
function decodeAgain(entries: RecognizedSegment[], passCount: number, lexicon: Lexicon) {
  return entries.map((entry) =>
    entry.passes.length === passCount ? decodeSegment(entry.segment, entry.passes, lexicon) : entry,
  );
}

async function retryClearSheet(
  pixels: SheetPixels,
  { entries, lexicon }: RecognizedSheet,
): Promise<RecognizedSheet> {
  const retried = await addPass(pixels, entries, {
    style: ENLARGED_STYLE,
    isSelected: (entry) =>
      isDoubtful(entry, RETRY_CONFIDENCE) || lexicon.hasUnlikelyTime(entry.text),
  });
  // Clear print that both passes read alike is accepted, however unlikely its time is.
  const isAccepted = (entry: RecognizedSegment) =>
    !isDoubtful(entry, RETRY_CONFIDENCE) && doPassesAgree(entry);
  return {
    entries: retried.map((entry) =>
      isAccepted(entry) ? entry : decodeSegment(entry.segment, entry.passes, lexicon),
    ),
    lexicon,
  };
}

async function retryDifficultSheet(
  pixels: SheetPixels,
  first: RecognizedSheet,
  hints: ExtractionHints,
): Promise<RecognizedSheet> {
  const enlarged = await addPass(pixels, first.entries, {
    style: ENLARGED_STYLE,
    context: chooseContext(first.entries),
    isSelected: (entry) =>
      isDoubtful(entry, DIFFICULT_RETRY_CONFIDENCE) || first.lexicon.hasUnlikelyTime(entry.text),
  });
  // First passes misread a recurring value alike each time, so the lexicon is learned again.
  const teamLexicon = createLexicon(hints);
  const lexicon = createLexicon(
    hints,
    enlarged.map(({ passes }) => decodePasses(passes.slice(-1), teamLexicon)),
  );
  const entries = decodeAgain(enlarged, 2, lexicon);

  const widened = await addPass(pixels, entries, {
    style: WIDE_STYLE,
    context: chooseContext(entries),
    isSelected: (entry) =>
      entry.passes.length === 2 &&
      (LONE_ONE.test(entry.text) ||
        (/\d/.test(entry.text) && isDoubtful(entry, LEGIBLE_CONFIDENCE))),
  });
  return { entries: decodeAgain(widened, 3, lexicon), lexicon };
}

export async function recognizeSegments(
  pixels: SheetPixels,
  segments: Segment[],
  hints: ExtractionHints,
): Promise<RecognizedSheet> {
  const upright = segments.filter((segment) => !isDash(segment) && !isSideways(segment));
  const teamLexicon = createLexicon(hints);
  const firstEntries = (await recognizeUpright(pixels, upright, COMPACT_STYLE)).map((pass, index) =>
    decodeSegment(upright[index]!, [pass], teamLexicon),
  );
  const first = { entries: firstEntries, lexicon: createLexicon(hints, firstEntries) };
  const { entries, lexicon } = isDifficult(firstEntries)
    ? await retryDifficultSheet(pixels, first, hints)
    : await retryClearSheet(pixels, first);

  const dashEntries = segments
    .filter(isDash)
    .map((segment) =>
      decodeSegment(segment, [[{ x: segment.left, frame: new Map([["-", 1]]) }]], lexicon),
    );
  const sideways = segments.filter(isSideways);
  const sidewaysEntries = (await recognizeSideways(pixels, sideways, lexicon)).map((pass, index) =>
    decodeSegment(sideways[index]!, [pass], lexicon),
  );
  return { entries: [...entries, ...dashEntries, ...sidewaysEntries], lexicon };
}

import { COMPACT_STYLE, ENLARGED_STYLE } from "../ocr/crop";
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
import { DASH_FRAME } from "./omissions";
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

const RETRY_CONFIDENCE = 0.95;
const LEGIBLE_CONFIDENCE = 0.9;
/** On a sheet where this fraction of the text is not legible, confident readings are checked too. */
const DIFFICULT_FRACTION = 0.25;
const DIFFICULT_RETRY_CONFIDENCE = 0.99;
const MAX_CONTEXT_WIDTH = 5 * TEXT_HEIGHT;

export function decodeSegment(
  segment: Segment,
  passes: Pass[],
  lexicon: Lexicon,
): RecognizedSegment {
  return { segment, passes, ...decodePasses(passes, lexicon) };
}

/** The short, legible segment with the most digits. */
function chooseContext(entries: RecognizedSegment[]): Segment | undefined {
  const candidates = entries.filter(
    ({ segment, confidence }) =>
      confidence >= LEGIBLE_CONFIDENCE && getWidth(segment) < MAX_CONTEXT_WIDTH,
  );
  return maxBy(candidates, ({ text }) => text.replace(/\D/g, "").length)?.segment;
}

function isConfirmed({ text }: Reading, pass: Pass): boolean {
  const emissions = decodeBestPath(pass.map(({ frame }) => frame));
  return getComparisonKey(joinEmissions(emissions)) === getComparisonKey(text);
}

/** Reads the doubtful `entries` again from an enlarged crop, and decodes both passes together. */
async function retryDoubtful(
  pixels: SheetPixels,
  entries: RecognizedSegment[],
  lexicon: Lexicon,
): Promise<RecognizedSegment[]> {
  const isDifficult =
    getFraction(entries, ({ confidence }) => confidence < LEGIBLE_CONFIDENCE) > DIFFICULT_FRACTION;
  const minConfidence = isDifficult ? DIFFICULT_RETRY_CONFIDENCE : RETRY_CONFIDENCE;
  const isClear = ({ text, confidence }: Reading) =>
    confidence >= minConfidence && !isMalformedRange(text);
  const doubtful = entries.filter(
    (entry) => !isProse(entry) && (!isClear(entry) || lexicon.hasUnlikelyTime(entry.text)),
  );
  const retries = await recognizeUpright(
    pixels,
    doubtful.map(({ segment }) => segment),
    ENLARGED_STYLE,
    isDifficult ? chooseContext(entries) : undefined,
  );
  return entries.map((entry) => {
    const retry = retries[doubtful.indexOf(entry)];
    if (!retry) return entry;
    // Clear print that both passes read alike is accepted, however unlikely its time is.
    if (!isDifficult && isClear(entry) && isConfirmed(entry, retry)) return entry;
    return decodeSegment(entry.segment, [...entry.passes, retry], lexicon);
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

  const sideways = segments.filter(isSideways);
  const entries = [
    ...(await retryDoubtful(pixels, firstEntries, lexicon)),
    ...segments
      .filter(isDash)
      .map((segment) =>
        decodeSegment(segment, [[{ x: segment.left, frame: DASH_FRAME }]], lexicon),
      ),
    ...(await recognizeSideways(pixels, sideways, lexicon)).map((pass, index) =>
      decodeSegment(sideways[index]!, [pass], lexicon),
    ),
  ];
  return { entries, lexicon };
}

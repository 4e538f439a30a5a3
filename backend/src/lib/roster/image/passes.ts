import { cropLine, type LineCrop } from "../ocr/crop";
import type { Frame } from "../ocr/ctc";
import type { Lexicon } from "../ocr/lexicon";
import { decodeReading, type Reading } from "../ocr/reading";
import { FRAME_WIDTH, recognizeCrops } from "../ocr/recognize";
import {
  getBounds,
  getCenter,
  getCenterX,
  getHeight,
  getWidth,
  padRectangle,
  type PointTransform,
} from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { clamp, getFraction, maxBy } from "../table/statistics";
import { isProse } from "../table/text-kinds";
import { normalizeInk } from "./ink";
import { findRuns } from "./profiles";
import { cropImage, joinImages, type GrayImage } from "./raster";
import type { RuleMasks } from "./rules";
import { isDash, isSideways, type Segment } from "./segments";
import { padUpToRules } from "./strokes";
import type { View } from "./view";

/** The frames of one recognition of a segment, each with its x coordinate on the sheet. */
export type Pass = { x: number; frame: Frame }[];

export interface SegmentPasses {
  segment: Segment;
  passes: Pass[];
}

/** The rectified sheet, its rules and the picture that it was rendered from. */
export interface SheetPixels {
  source: GrayImage;
  view: View;
  masks: RuleMasks;
}

const INK_HEIGHT = 32;
/** The crop width for each vertical stroke. With less, narrow letters vanish; more is slower. */
const PIXELS_PER_STROKE = 10.5;
const RETRY_CONFIDENCE = 0.9;
const RETRY_STRETCH = 1.5;
/** On a sheet where this fraction of the text is doubtful, confident readings are checked too. */
const DIFFICULT_FRACTION = 0.25;
const DIFFICULT_RETRY_CONFIDENCE = 0.99;
const MAX_SHORT_WIDTH = 2.2 * TEXT_HEIGHT;
const MAX_CONTEXT_WIDTH = 5 * TEXT_HEIGHT;
/** Upward, downward and upright. Spreadsheets turn text upward by default. */
const DIRECTION_PRIORS = [1.2, 1, 1];
const CLIP_PADDING = { x: 4, y: 3 };
export const DASH_FRAME: Frame = new Map([["-", 1]]);

export function decodePasses(passes: Pass[], lexicon: Lexicon): Reading {
  return decodeReading(
    passes.map((pass) => pass.map(({ frame }) => frame)),
    lexicon,
  );
}

/** Widens condensed writing and narrows wide type, by the density of its vertical strokes. */
function chooseStretch(sheet: GrayImage, segment: Segment): number {
  const { width, height, pixels } = normalizeInk(cropImage(sheet, padRectangle(segment, 2)));
  const strokeCounts = [0.4, 0.5, 0.6].map((fraction) => {
    const offset = Math.floor(fraction * height) * width;
    const darkness = pixels.subarray(offset, offset + width).map((level) => 255 - level);
    return findRuns(darkness, 0.45 * 255).length;
  });
  const naturalWidth = (INK_HEIGHT * getWidth(segment)) / getHeight(segment);
  return clamp((PIXELS_PER_STROKE * Math.max(...strokeCounts)) / naturalWidth, 0.8, 1.9);
}

function cropSegment(
  { source, view, masks }: SheetPixels,
  segment: Segment,
  extraStretch: number,
): LineCrop {
  const area = { bounds: segment, clip: padUpToRules(segment, CLIP_PADDING, masks, 2) };
  // Long ascenders and descenders leave the other letters small, so a retry enlarges such a line.
  const zoom =
    extraStretch > 1 &&
    getHeight(segment) > 1.3 * TEXT_HEIGHT &&
    getWidth(segment) > 3 * getHeight(segment)
      ? 1.25
      : 1;
  const stretch = (extraStretch * chooseStretch(view.image, segment)) / zoom;
  return cropLine(source, view.toSource, area, { inkHeight: zoom * INK_HEIGHT, stretch });
}

/** Short segments are read after `context`, which tells the model that the script is Latin. */
async function recognizeOnce(
  pixels: SheetPixels,
  segments: Segment[],
  stretch: number,
  context?: GrayImage,
): Promise<Pass[]> {
  const crops = segments.map((segment) => cropSegment(pixels, segment, stretch));
  const images = crops.map(({ image }, index) =>
    context && getWidth(segments[index]!) < MAX_SHORT_WIDTH ? joinImages(context, image) : image,
  );
  const results = await recognizeCrops(images);
  return crops.map((crop, index) =>
    results[index]!.slice((images[index]!.width - crop.image.width) / FRAME_WIDTH).map(
      (frame, frameIndex) => ({ x: crop.getFrameX(frameIndex), frame }),
    ),
  );
}

/** Reads each segment upward, downward and, as it may be one large digit, upright; keeps the best. */
async function recognizeSideways(
  pixels: SheetPixels,
  segments: Segment[],
  lexicon: Lexicon,
): Promise<SegmentPasses[]> {
  const images = segments.flatMap((segment) => {
    const bounds = padRectangle(
      getBounds([{ x: 0, y: 0 }]),
      getHeight(segment) / 2,
      getWidth(segment) / 2,
    );
    const area = { bounds, clip: padRectangle(bounds, 2) };
    const center = getCenter(segment);
    const turned = [1, -1].map((sign) => {
      const toSource: PointTransform = ({ x, y }) =>
        pixels.view.toSource({ x: center.x + sign * y, y: center.y - sign * x });
      return cropLine(pixels.source, toSource, area, { inkHeight: INK_HEIGHT, stretch: 1 });
    });
    return [...turned, cropSegment(pixels, segment, 1)].map((crop) => crop.image);
  });
  const results = await recognizeCrops(images);
  return segments.map((segment) => {
    const passes = results
      .splice(0, DIRECTION_PRIORS.length)
      .map((frames) => frames.map((frame) => ({ x: getCenterX(segment), frame })));
    const best = maxBy(passes, (pass) => {
      const { text, confidence } = decodePasses([pass], lexicon);
      return /[\p{L}\d]/u.test(text) ? confidence * DIRECTION_PRIORS[passes.indexOf(pass)]! : 0;
    });
    return { segment, passes: best ? [best] : [] };
  });
}

/** Recognizes every segment once, and the doubtful ones again from a wider crop. */
export async function recognizeSegments(
  pixels: SheetPixels,
  segments: Segment[],
  lexicon: Lexicon,
): Promise<SegmentPasses[]> {
  const textSegments = segments.filter((segment) => !isDash(segment) && !isSideways(segment));
  const entries = (await recognizeOnce(pixels, textSegments, 1)).map((pass, index) => ({
    segment: textSegments[index]!,
    passes: [pass],
    ...decodePasses([pass], lexicon),
  }));

  const isDifficult =
    getFraction(entries, ({ confidence }) => confidence < RETRY_CONFIDENCE) > DIFFICULT_FRACTION;
  const doubtful = entries.filter(
    (entry) =>
      !isProse(entry) &&
      entry.confidence < (isDifficult ? DIFFICULT_RETRY_CONFIDENCE : RETRY_CONFIDENCE),
  );
  const example = maxBy(
    entries.filter(
      ({ segment, confidence }) =>
        confidence >= RETRY_CONFIDENCE && getWidth(segment) < MAX_CONTEXT_WIDTH,
    ),
    ({ text }) => text.replace(/\D/g, "").length,
  );
  const retries = await recognizeOnce(
    pixels,
    doubtful.map(({ segment }) => segment),
    RETRY_STRETCH,
    isDifficult && example ? cropSegment(pixels, example.segment, 1).image : undefined,
  );
  doubtful.forEach(({ passes }, index) => passes.push(retries[index]!));

  const dashes = segments
    .filter(isDash)
    .map((segment) => ({ segment, passes: [[{ x: segment.left, frame: DASH_FRAME }]] }));
  return [
    ...entries,
    ...dashes,
    ...(await recognizeSideways(pixels, segments.filter(isSideways), lexicon)),
  ];
}

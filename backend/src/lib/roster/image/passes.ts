import { COMPACT_STYLE, cropLine, type CropStyle, type LineCrop } from "../ocr/crop";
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
import { clamp, maxBy } from "../table/statistics";
import { normalizeInk } from "./ink";
import { insertDashes, insertSpaces } from "./omissions";
import { findRuns } from "./profiles";
import { cropImage, joinImages, type GrayImage } from "./raster";
import type { RuleMask } from "./rule-mask";
import type { Segment } from "./segments";
import { padUpToRules } from "./strokes";
import type { View } from "./view";

/** The frames of one recognition of a segment, each with its x coordinate on the sheet. */
export type Pass = { x: number; frame: Frame }[];

/** The rectified sheet, its rules and the picture that it was rendered from. */
export interface SheetPixels {
  source: GrayImage;
  view: View;
  mask: RuleMask;
}

/** In a compact crop. With less, narrow letters vanish; more is slower. */
const PIXELS_PER_STROKE = 10.5;
/** Upward, downward and upright. Spreadsheets turn text upward by default. */
const DIRECTION_PRIORS = [1.2, 1, 1];
const CLIP_PADDING = { x: 4, y: 3 };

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
  const naturalWidth = (COMPACT_STYLE.squareWidth * getWidth(segment)) / getHeight(segment);
  return clamp((PIXELS_PER_STROKE * Math.max(...strokeCounts)) / naturalWidth, 0.8, 1.9);
}

function cropSegment(
  { source, view, mask }: SheetPixels,
  segment: Segment,
  style: CropStyle,
): LineCrop {
  const area = { bounds: segment, clip: padUpToRules(segment, CLIP_PADDING, mask, 2) };
  const squareWidth = style.squareWidth * chooseStretch(view.image, segment);
  return cropLine(source, view.toSource, area, { ...style, squareWidth });
}

/** Each segment is read after `context`, a legible one that tells the model what script to expect. */
export async function recognizeUpright(
  pixels: SheetPixels,
  segments: Segment[],
  style: CropStyle,
  context?: Segment,
): Promise<Pass[]> {
  const prefix =
    context &&
    cropSegment(pixels, context, { ...style, squareWidth: COMPACT_STYLE.squareWidth }).image;
  const crops = segments.map((segment) => cropSegment(pixels, segment, style));
  const results = await recognizeCrops(
    crops.map(({ image }) => (prefix ? joinImages(prefix, image) : image)),
  );
  return segments.map((segment, index) => {
    const frames = results[index]!.slice((prefix?.width ?? 0) / FRAME_WIDTH);
    const pass = frames.map((frame, frameIndex) => ({
      x: crops[index]!.getFrameX(frameIndex),
      frame,
    }));
    return insertSpaces(insertDashes(pass, segment, pixels.view.image), segment);
  });
}

/** Reads each segment upward, downward and, as it may be one large digit, upright; keeps the best. */
export async function recognizeSideways(
  pixels: SheetPixels,
  segments: Segment[],
  lexicon: Lexicon,
): Promise<Pass[]> {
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
      return cropLine(pixels.source, toSource, area, COMPACT_STYLE);
    });
    return [...turned, cropSegment(pixels, segment, COMPACT_STYLE)].map((crop) => crop.image);
  });
  const results = await recognizeCrops(images);
  return segments.map((segment) => {
    const passes = results
      .splice(0, DIRECTION_PRIORS.length)
      .map((frames) => frames.map((frame) => ({ x: getCenterX(segment), frame })));
    return maxBy(passes, (pass) => {
      const { text, confidence } = decodePasses([pass], lexicon);
      return /[\p{L}\d]/u.test(text) ? confidence * DIRECTION_PRIORS[passes.indexOf(pass)]! : 0;
    })!;
  });
}

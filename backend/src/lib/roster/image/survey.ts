import { sumBy } from "@rotapin/core/collections";
import { COMPACT_STYLE, cropLine } from "../ocr/crop";
import { decodeBestPath } from "../ocr/ctc";
import { detectText, findTextCores } from "../ocr/detect";
import { recognizeCrops } from "../ocr/recognize";
import { getLength, padRectangle, rotatePoint, type PointTransform } from "../table/geometry";
import { getMedian, maxBy } from "../table/statistics";
import type { OrientedBox } from "./components";
import { findTextBand } from "./profiles";
import { scaleImage, warpImage, type GrayImage } from "./raster";

/** A coarse description of the text in an image, in its pixels. */
export interface TextSurvey {
  lines: OrientedBox[];
  /** The reading direction, in radians clockwise from the x axis. */
  angle: number;
  /** The typical height of a digit or capital letter. */
  textHeight: number;
}

interface Direction {
  lines: OrientedBox[];
  /** The confident characters in a sample of `lines`. */
  characterCount: number;
  score: number;
}

/** The second size is used only when the text is too small for the first. */
const DETECTION_PIXEL_COUNTS = [400_000, 1_400_000];
/** In pixels of the detector's input. */
const MIN_TEXT_HEIGHT = 4.8;
/** Few lines may be only the headings of a page whose other text is too small to detect. */
const MIN_SPARSE_TEXT_HEIGHT = 9;
export const MIN_COMPLETE_LINE_COUNT = 40;
const DIRECTION_SAMPLE_SIZE = 8;
const HEIGHT_SAMPLE_SIZE = 40;
const MAX_SAMPLE_ASPECT_RATIO = 6;
const SAMPLE_STYLE = { ...COMPACT_STYLE, inkHeight: 24, squareWidth: 21 };
/** A direction whose samples yield this many confident characters needs no comparison. */
const DECISIVE_CHARACTER_COUNT = 16;
const MIN_CHARACTER_COUNT = 6;
/** Characters that do not look like a character when upside down. */
const ASYMMETRIC_CHARACTER = /[2-57ABCDFGJKPQRTUVYacefghjkrtvy]/;
const QUARTER_TURN = Math.PI / 2;

export const isElongated = (line: OrientedBox) => line.length >= 2.5 * line.thickness;

function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)]!,
  );
}

/** Maps coordinates along and across a line, relative to its center, to the image. */
function createLineTransform({ center, angle }: OrientedBox): PointTransform {
  return (point) => {
    const { x, y } = rotatePoint(point, angle);
    return { x: center.x + x, y: center.y + y };
  };
}

async function detectLines(image: GrayImage, scale: number): Promise<OrientedBox[]> {
  const cores = findTextCores(await detectText(await scaleImage(image, scale)));
  return cores.map(({ center, angle, length, thickness }) => ({
    center: { x: center.x / scale, y: center.y / scale },
    angle,
    length: length / scale,
    thickness: thickness / scale,
  }));
}

function measureInkHeight(image: GrayImage, line: OrientedBox): number {
  const size = { width: 128, height: 64 };
  const step = (4 * line.thickness) / size.height;
  const length = Math.min(line.length, 12 * line.thickness);
  const toImage = createLineTransform(line);
  const patch = warpImage(image, size, ({ x, y }) =>
    toImage({ x: (x / size.width - 0.5) * length, y: (y - size.height / 2) * step }),
  );
  return getLength(findTextBand(patch)) * step;
}

/** The lines within 30 degrees of the axis of `angle`, each turned to point along `angle`. */
function alignLines(lines: OrientedBox[], angle: number): OrientedBox[] {
  return lines
    .map((line) => ({
      ...line,
      angle: line.angle + Math.PI * Math.round((angle - line.angle) / Math.PI),
    }))
    .filter((line) => Math.abs(line.angle - angle) < Math.PI / 6);
}

async function countConfidentCharacters(image: GrayImage, lines: OrientedBox[]): Promise<number> {
  const crops = lines.map((line) => {
    const height = measureInkHeight(image, line);
    const start = -(line.length + line.thickness) / 2;
    const end = Math.min(-start, start + MAX_SAMPLE_ASPECT_RATIO * height);
    const bounds = { left: start, right: end, top: -height / 2, bottom: height / 2 };
    const area = { bounds, clip: padRectangle(bounds, 0.4 * height) };
    return cropLine(image, createLineTransform(line), area, SAMPLE_STYLE).image;
  });
  return (await recognizeCrops(crops))
    .flatMap(decodeBestPath)
    .filter(
      ({ character, probability }) => probability > 0.95 && ASYMMETRIC_CHARACTER.test(character),
    ).length;
}

/** Of the four directions along and across the dominant axis of `lines`, the most legible. */
async function findReadingDirection(
  image: GrayImage,
  lines: OrientedBox[],
): Promise<Direction | undefined> {
  const axis =
    Math.atan2(
      sumBy(lines, (line) => line.length * Math.sin(4 * line.angle)),
      sumBy(lines, (line) => line.length * Math.cos(4 * line.angle)),
    ) / 4;
  const candidates: Direction[] = [];
  for (const turnCount of [0, 1, 3, 2]) {
    const aligned = alignLines(lines, axis + turnCount * QUARTER_TURN);
    if (aligned.length <= Math.min(5, 0.15 * lines.length)) continue;
    const samples = sampleEvenly(aligned, DIRECTION_SAMPLE_SIZE);
    const characterCount = await countConfidentCharacters(image, samples);
    // Most pictures are upright, and a sheet with rotated headings has legible text on both axes.
    const prior = turnCount === 0 ? 1.5 : 1;
    const score = (prior * (characterCount + 0.5) * Math.sqrt(aligned.length)) / samples.length;
    candidates.push({ lines: aligned, characterCount, score });
    if (
      characterCount >= DECISIVE_CHARACTER_COUNT &&
      aligned.length > (turnCount === 0 ? 0.2 : 0.7) * lines.length
    )
      break;
  }
  return maxBy(candidates, ({ score }) => score);
}

/** Returns null for an image without text. */
export async function surveyText(image: GrayImage): Promise<TextSurvey | null> {
  let survey: TextSurvey | null = null;
  for (const pixelCount of DETECTION_PIXEL_COUNTS) {
    const scale = Math.min(2, Math.sqrt(pixelCount / image.pixels.length));
    const lines = await detectLines(image, scale);
    const direction = await findReadingDirection(image, lines.filter(isElongated));
    if (!direction) continue;
    const heights = sampleEvenly(direction.lines, HEIGHT_SAMPLE_SIZE).map((line) =>
      measureInkHeight(image, line),
    );
    survey = {
      lines,
      angle: getMedian(direction.lines.map((line) => line.angle)),
      textHeight: getMedian(heights),
    };
    const minHeight =
      lines.length < MIN_COMPLETE_LINE_COUNT ? MIN_SPARSE_TEXT_HEIGHT : MIN_TEXT_HEIGHT;
    if (direction.characterCount >= MIN_CHARACTER_COUNT && survey.textHeight * scale >= minHeight)
      break;
  }
  return survey;
}

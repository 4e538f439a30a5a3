import { decodeBestPath, joinEmissions, type Frame } from "../ocr/ctc";
import {
  getGaps,
  getHeight,
  getLength,
  getMidpoint,
  padRectangle,
  type Interval,
} from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { maxBy } from "../table/statistics";
import { normalizeInk, PAPER_LEVEL } from "./ink";
import type { Pass } from "./passes";
import { findRuns } from "./profiles";
import { cropImage, type GrayImage } from "./raster";
import type { Segment } from "./segments";

// Restores, from the ink, the characters that the recognizer skips.

/** In line heights. */
const MIN_WORD_GAP = 0.25;
// A bar is a dash only between two whole values that have no dash yet; elsewhere it is part of a glyph.
const RANGE_START = /(?<![-\d:.]|\d[hu])\d{1,4}(?:[:.hu]\d\d)?(?:[ap]\.?m?\.?|[AP]M?|[hu])?$/;
const RANGE_END = /^(?![\d:.]+-|[ap]?m(?!\p{L}))[\p{L}\d]/u;
const WHOLE_RANGE = /^[\d:.]{1,5}[ap.mh]*-[\d:.]{1,5}[ap.mh]*$/i;
const MIN_DASH_LENGTH = 0.42;
const DASH_BAND = { start: 0.3, end: 0.8 };
const MAX_DASH_THICKNESS = 0.28;

// The blanks let the lexicon reject an insertion inside an expected word or time.
const DASH_FRAME: Frame = new Map([
  ["-", 0.975],
  ["", 0.025],
]);
const SPACE_FRAME: Frame = new Map([
  [" ", 0.9],
  ["", 0.1],
]);

export function getWordGaps(segment: Segment): Interval[] {
  return getGaps(segment.inkRuns).filter(
    (gap) => getLength(gap) >= MIN_WORD_GAP * Math.min(TEXT_HEIGHT, getHeight(segment)),
  );
}

/** `pair` holds the characters on both sides of a gap of `gapWidth` line heights. */
function isWordBoundary(pair: string, gapWidth: number, spaceProbability: number): boolean {
  // A narrow "1" leaves a gap on each side, and handwritten digits are unevenly spaced.
  if (/^[\d:.]+$/.test(pair)) return gapWidth >= 0.75;
  if (gapWidth < 0.15) return spaceProbability > 0.25;
  if (/\p{Ll}[\p{Lu}\d]|\d\p{Lu}/u.test(pair)) return gapWidth >= 0.4 || spaceProbability > 0.01;
  // A capital and a digit are often one code.
  return gapWidth >= 0.5 || spaceProbability > (/\p{Lu}\d/u.test(pair) ? 0.15 : 0.05);
}

/** The recognizer often omits spaces, so a space is inserted where the ink has a clear gap. */
export function insertSpaces(pass: Pass, segment: Segment): Pass {
  const emissions = decodeBestPath(pass.map(({ frame }) => frame));
  const spaces = getGaps(segment.inkRuns).flatMap((gap) => {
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

/** The x ranges in which the only ink is a thin bar at about half the height of the line. */
function findBars(sheet: GrayImage, segment: Segment): Interval[] {
  const patch = normalizeInk(cropImage(sheet, padRectangle(segment, 0, 2)));
  const profile = Array.from({ length: patch.width }, (_, x) => {
    let inkCount = 0;
    for (let y = 0; y < patch.height; y++) {
      if (patch.pixels[y * patch.width + x]! > 0.7 * PAPER_LEVEL) continue;
      if (y < DASH_BAND.start * patch.height || y > DASH_BAND.end * patch.height) return 0;
      inkCount++;
    }
    return inkCount <= MAX_DASH_THICKNESS * patch.height ? inkCount : 0;
  });
  return findRuns(profile, 0)
    .filter((run) => getLength(run) >= MIN_DASH_LENGTH * getHeight(segment))
    .map(({ start, end }) => ({ start: segment.left + start, end: segment.left + end }));
}

/** The model has no class for the en dash, and would read "15–23" as "1523" with full confidence. */
export function insertDashes(pass: Pass, segment: Segment, sheet: GrayImage): Pass {
  const emissions = decodeBestPath(pass.map(({ frame }) => frame)).filter(
    ({ character }) => character !== " ",
  );
  const text = joinEmissions(emissions);
  if (!/\d./.test(text) || WHOLE_RANGE.test(text)) return pass;
  const steps = findBars(sheet, segment)
    .map(getMidpoint)
    .flatMap((x) => {
      const nextIndex = emissions.findIndex(({ frameIndex }) => pass[frameIndex]!.x > x);
      const [previous, next] = [emissions[nextIndex - 1], emissions[nextIndex]];
      if (!previous || !next) return [];
      const before = text.slice(0, nextIndex);
      const after = text.slice(nextIndex);
      if (!RANGE_START.test(before) || !RANGE_END.test(after)) return [];
      return [
        maxBy(
          pass.slice(previous.frameIndex + 1, next.frameIndex),
          (step) => -Math.abs(step.x - x),
        ),
      ];
    });
  return pass.map((step) => (steps.includes(step) ? { x: step.x, frame: DASH_FRAME } : step));
}

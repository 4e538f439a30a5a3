import { clamp } from "../table/statistics";
import { createImage, getLevelQuantile, getMaxLevel, type GrayImage } from "./raster";

/** The levels of paper and of full ink in a normalized patch. */
export const PAPER_LEVEL = 235;
export const INK_LEVEL = 20;
const MIN_CONTRAST = 15;
/** Relative to the contrast: smaller changes of the background along a line are noise. */
const MIN_SHADING = 0.3;

function hasDarkInk(patch: GrayImage): boolean {
  const { width, height, pixels } = patch;
  const border = createImage({ width, height: 2 });
  border.pixels.set(pixels.subarray(0, width));
  border.pixels.set(pixels.subarray((height - 1) * width), width);
  const typicalLevel = (getLevelQuantile(border, 0.5) + getLevelQuantile(patch, 0.5)) / 2;
  return (
    typicalLevel - getLevelQuantile(patch, 0.02) >= getLevelQuantile(patch, 0.98) - typicalLevel
  );
}

/** The highest level within `radius` of each index. */
function dilateLevels(levels: Uint8Array, radius: number): Uint8Array {
  const result = new Uint8Array(levels.length);
  for (let index = 0; index < levels.length; index++) {
    const end = Math.min(levels.length - 1, index + radius);
    let highest = 0;
    for (let other = Math.max(0, index - radius); other <= end; other++)
      highest = getMaxLevel(highest, levels[other]!);
    result[index] = highest;
  }
  return result;
}

function invertLevels(levels: Uint8Array): Uint8Array {
  return levels.map((level) => 255 - level);
}

/** Evens out a shadow or glare that begins partway along a line of dark ink, in place. */
function removeShading(patch: GrayImage): void {
  const { width, height, pixels } = patch;
  const lightest = new Uint8Array(width);
  for (let y = Math.floor(0.15 * height); y < 0.85 * height; y++) {
    for (let x = 0; x < width; x++) lightest[x] = getMaxLevel(lightest[x]!, pixels[y * width + x]!);
  }
  // A morphological closing removes the stems of letters and keeps the edge of a shadow.
  const radius = Math.ceil(height / 4);
  const paper = invertLevels(dilateLevels(invertLevels(dilateLevels(lightest, radius)), radius));
  const brightest = Math.max(...paper);
  if (brightest - Math.min(...paper) < MIN_SHADING * (brightest - getLevelQuantile(patch, 0.02)))
    return;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(
      255,
      (pixels[index]! * brightest) / Math.max(1, paper[index % width]!),
    );
  }
}

/**
 * Converts a patch around one line of text to dark ink on even, light paper. A `gamma` below 1
 * lightens the edges of strokes.
 */
export function normalizeInk(patch: GrayImage, gamma = 1): GrayImage {
  const pixels = hasDarkInk(patch) ? patch.pixels.slice() : invertLevels(patch.pixels);
  const result = { ...patch, pixels };
  removeShading(result);
  const paper = getLevelQuantile(result, 0.7);
  const contrast = Math.max(MIN_CONTRAST, paper - getLevelQuantile(result, 0.02));
  const levels = new Uint8Array(256);
  for (let level = 0; level < levels.length; level++) {
    const lightness = 1 - (paper - level) / contrast;
    const adjusted = gamma === 1 ? lightness : Math.max(0, lightness) ** gamma;
    levels[level] = clamp(INK_LEVEL + (PAPER_LEVEL - INK_LEVEL) * adjusted, 0, 255);
  }
  for (let index = 0; index < pixels.length; index++) pixels[index] = levels[pixels[index]!]!;
  return result;
}

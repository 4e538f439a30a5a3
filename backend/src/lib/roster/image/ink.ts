import { clamp } from "../table/statistics";
import { createImage, getLevelQuantile, type GrayImage } from "./raster";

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

function filterWindow(
  levels: Uint8Array,
  radius: number,
  select: (first: number, second: number) => number,
): Uint8Array {
  return levels.map((level, index) => {
    const end = Math.min(levels.length - 1, index + radius);
    let result = level;
    for (let other = Math.max(0, index - radius); other <= end; other++)
      result = select(result, levels[other]!);
    return result;
  });
}

/** Evens out a shadow or glare that begins partway along a line of dark ink, in place. */
function removeShading(patch: GrayImage): void {
  const { width, height, pixels } = patch;
  const lightest = new Uint8Array(width);
  for (let y = Math.floor(0.15 * height); y < 0.85 * height; y++) {
    for (let x = 0; x < width; x++) lightest[x] = Math.max(lightest[x]!, pixels[y * width + x]!);
  }
  // A morphological closing removes the stems of letters and keeps the edge of a shadow.
  const radius = Math.ceil(height / 4);
  const paper = filterWindow(filterWindow(lightest, radius, Math.max), radius, Math.min);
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

/** Converts a patch around one line of text to dark ink on even, light paper. */
export function normalizeInk(patch: GrayImage): GrayImage {
  const pixels = hasDarkInk(patch)
    ? patch.pixels.slice()
    : patch.pixels.map((level) => 255 - level);
  const result = { ...patch, pixels };
  removeShading(result);
  const paper = getLevelQuantile(result, 0.7);
  const gain =
    (PAPER_LEVEL - INK_LEVEL) / Math.max(MIN_CONTRAST, paper - getLevelQuantile(result, 0.02));
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = clamp(PAPER_LEVEL + (pixels[index]! - paper) * gain, 0, 255);
  }
  return result;
}

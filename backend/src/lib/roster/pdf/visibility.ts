import { sumBy } from "@rotapin/core/collections";
import type { ColorImage } from "../image/raster";
import {
  getBounds,
  getFrame,
  getHeight,
  getIntersection,
  getWidth,
  padRectangle,
  type Rectangle,
} from "../table/geometry";
import { getFraction, groupConsecutive } from "../table/statistics";
import type { Glyph } from "./text-layer";

/** The least difference in one color channel, out of 255, at which print is legible. */
const MIN_CONTRAST = 24;
/** In text heights. With this margin, even a bold glyph covers less than half of its area. */
const GLYPH_MARGIN = 0.2;

/** The fraction of the pixels in `area` that are indistinguishable from `color`. */
function getColorShare(picture: ColorImage, area: Rectangle, color: ArrayLike<number>): number {
  const { pixels, width, channels } = picture;
  const { left, top, right, bottom } = getIntersection(area, getFrame(picture));
  let [matchCount, pixelCount] = [0, 0];
  for (let y = Math.floor(top); y < bottom; y++) {
    for (let x = Math.floor(left); x < right; x++) {
      const offset = (y * width + x) * channels;
      const contrast = Math.max(
        Math.abs(pixels[offset]! - color[0]!),
        Math.abs(pixels[offset + 1]! - color[1]!),
        Math.abs(pixels[offset + 2]! - color[2]!),
      );
      if (contrast < MIN_CONTRAST) matchCount += 1;
      pixelCount += 1;
    }
  }
  return matchCount / pixelCount;
}

function isBlank(picture: ColorImage, area: Rectangle): boolean {
  const { left, top } = getIntersection(area, getFrame(picture));
  const offset = (Math.floor(top) * picture.width + Math.floor(left)) * picture.channels;
  return getColorShare(picture, area, picture.pixels.subarray(offset)) === 1;
}

function isVisible(word: Glyph[], picture: ColorImage): boolean {
  const unclipped = word
    .map((glyph) => ({ ...glyph, area: getBounds(glyph.corners) }))
    .filter(({ area }) => getWidth(area) * getHeight(area) > 0);
  if (unclipped.length === 0) return true;
  const isCovered = getFraction(unclipped, ({ area }) => isBlank(picture, area)) > 0.5;
  const ownColorShare =
    sumBy(unclipped, ({ area, color, textHeight }) =>
      getColorShare(picture, padRectangle(area, GLYPH_MARGIN * textHeight), color),
    ) / unclipped.length;
  return !isCovered && ownColorShare < 0.5;
}

/** Removes the words that `picture` does not show: covered ones, and those in the background color. */
export function removeHiddenWords(glyphs: Glyph[], picture: ColorImage): Glyph[] {
  return groupConsecutive(
    glyphs,
    (previous, glyph) => !glyph.followsSpace && String(glyph.color) === String(previous.color),
  )
    .filter((word) => isVisible(word, picture))
    .flat();
}

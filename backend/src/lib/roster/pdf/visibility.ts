import type { ColorImage } from "../image/raster";
import { getBounds, getFrame, getIntersection } from "../table/geometry";
import { getFraction, groupConsecutive } from "../table/statistics";
import type { Glyph } from "./text-layer";

const COLOR_CHANNEL_COUNT = 3;
/** The least difference in one color channel, out of 255, at which print is legible. */
const MIN_CONTRAST = 24;

function hasInk(picture: ColorImage, { corners }: Glyph): boolean {
  const { left, top, right, bottom } = getIntersection(getBounds(corners), getFrame(picture));
  for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
    let [darkest, lightest] = [255, 0];
    for (let y = Math.floor(top); y < bottom; y++) {
      for (let x = Math.floor(left); x < right; x++) {
        const value = picture.pixels[(y * picture.width + x) * picture.channels + channel]!;
        darkest = Math.min(darkest, value);
        lightest = Math.max(lightest, value);
        if (lightest - darkest >= MIN_CONTRAST) return true;
      }
    }
  }
  return false;
}

/** Removes the words that `picture` does not show: covered ones, and those in the background color. */
export function removeHiddenWords(glyphs: Glyph[], picture: ColorImage): Glyph[] {
  return groupConsecutive(glyphs, (_, glyph) => !glyph.followsSpace)
    .filter((word) => getFraction(word, (glyph) => hasInk(picture, glyph)) >= 0.5)
    .flat();
}

import { padRectangle, type Rectangle, type Size } from "../table/geometry";
import { createImage, snapToPixels, type GrayImage } from "./raster";

/** Each pixel holds a combination of the flags below. */
export type RuleMask = GrayImage;

export const ON_HORIZONTAL_RULE = 1;
export const ON_VERTICAL_RULE = 2;
export const ON_RULE = ON_HORIZONTAL_RULE | ON_VERTICAL_RULE;
export const BESIDE_HORIZONTAL_RULE = 4;
export const BESIDE_VERTICAL_RULE = 8;

/** The gradient of a blurred rule reaches this many pixels beyond it. */
const BLUR_RADIUS = 3;

function setFlag(mask: RuleMask, area: Rectangle, flag: number): void {
  const { width, pixels } = mask;
  const { left, top, right, bottom } = snapToPixels(area, mask);
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) pixels[y * width + x]! |= flag;
  }
}

export function createRuleMask(
  size: Size,
  horizontalAreas: Rectangle[],
  verticalAreas: Rectangle[],
): RuleMask {
  const mask = createImage(size);
  for (const area of horizontalAreas) {
    setFlag(mask, area, ON_HORIZONTAL_RULE);
    setFlag(mask, padRectangle(area, 0, BLUR_RADIUS), BESIDE_HORIZONTAL_RULE);
  }
  for (const area of verticalAreas) {
    setFlag(mask, area, ON_VERTICAL_RULE);
    setFlag(mask, padRectangle(area, BLUR_RADIUS, 0), BESIDE_VERTICAL_RULE);
  }
  return mask;
}

/** A copy of `image` that is 0 on the rules. */
export function eraseRules(image: GrayImage, { pixels: flags }: RuleMask): GrayImage {
  const pixels = image.pixels.slice();
  for (let index = 0; index < pixels.length; index++) {
    if (flags[index]! & ON_RULE) pixels[index] = 0;
  }
  return { width: image.width, height: image.height, pixels };
}

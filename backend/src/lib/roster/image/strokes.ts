import { getCenterX, getCenterY, type Rectangle } from "../table/geometry";
import { findComponents } from "./components";
import {
  createImage,
  cropImage,
  getLevelQuantile,
  getMaxLevel,
  snapToPixels,
  type GrayImage,
} from "./raster";
import {
  BESIDE_HORIZONTAL_RULE,
  BESIDE_VERTICAL_RULE,
  ON_HORIZONTAL_RULE,
  ON_RULE,
  ON_VERTICAL_RULE,
  type RuleMask,
} from "./rule-mask";

/**
 * The gradient magnitude of everything but the rules. Unlike a threshold on gray levels, it treats
 * dark and light ink alike and ignores shading. Beside a rule only the gradient across the rule is
 * dropped, so a glyph that touches it survives.
 */
export function computeStrokeMap(sheet: GrayImage, mask: RuleMask): GrayImage {
  const { width, pixels } = sheet;
  const maskPixels = mask.pixels;
  const strokes = createImage(sheet);
  const output = strokes.pixels;
  for (let index = 3 * width; index < pixels.length - 3 * width; index++) {
    const flags = maskPixels[index]!;
    if (flags & ON_RULE) continue;
    output[index] = getMaxLevel(
      flags & BESIDE_VERTICAL_RULE ? 0 : Math.abs(pixels[index + 1]! - pixels[index - 1]!),
      flags & BESIDE_HORIZONTAL_RULE
        ? 0
        : Math.abs(pixels[index + width]! - pixels[index - width]!),
    );
  }
  return strokes;
}

/** The level of the strongest strokes within `bounds`. */
export const measurePeak = (strokes: GrayImage, bounds: Rectangle) =>
  getLevelQuantile(cropImage(strokes, bounds), 0.95);

/** The bounds of each component above `threshold` within `window`, which lies on whole pixels. */
export function findInkBounds(
  strokes: GrayImage,
  window: Rectangle,
  threshold: number,
): Rectangle[] {
  return findComponents(cropImage(strokes, window), threshold).map(({ bounds }) => ({
    left: window.left + bounds.left,
    top: window.top + bounds.top,
    right: window.left + bounds.right,
    bottom: window.top + bounds.bottom,
  }));
}

/** The number of pixels above `threshold` in each row and in each column of `patch`. */
export function projectStrokes(
  { width, height, pixels }: GrayImage,
  threshold: number,
): { rows: Uint16Array; columns: Uint16Array } {
  const rows = new Uint16Array(height);
  const columns = new Uint16Array(width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x]! <= threshold) continue;
      rows[y]!++;
      columns[x]!++;
    }
  }
  return { rows, columns };
}

/** Grows `rectangle` by up to the given padding, and stops `clearance` pixels before a rule. */
export function padUpToRules(
  rectangle: Rectangle,
  padding: { x: number; y: number },
  mask: RuleMask,
  clearance = 0,
): Rectangle {
  const { width, pixels } = mask;
  const { left, top, right, bottom } = snapToPixels(rectangle, mask);
  const rowOffset = Math.floor(getCenterY(rectangle)) * width;
  const column = Math.floor(getCenterX(rectangle));
  const measureSpace = (flag: number, firstIndex: number, step: number, limit: number) => {
    const isClear = (distance: number) => !((pixels[firstIndex + distance * step] ?? flag) & flag);
    let distance = 0;
    while (distance < limit + clearance && isClear(distance)) distance++;
    return Math.max(0, distance - clearance);
  };
  return snapToPixels(
    {
      left: left - measureSpace(ON_VERTICAL_RULE, rowOffset + left - 1, -1, padding.x),
      right: right + measureSpace(ON_VERTICAL_RULE, rowOffset + right, 1, padding.x),
      top: top - measureSpace(ON_HORIZONTAL_RULE, (top - 1) * width + column, -width, padding.y),
      bottom: bottom + measureSpace(ON_HORIZONTAL_RULE, bottom * width + column, width, padding.y),
    },
    mask,
  );
}

import { getCenterX, getCenterY, type Rectangle } from "../table/geometry";
import { createImage, snapToPixels, type GrayImage } from "./raster";
import type { RuleMasks } from "./rules";

/**
 * The gradient magnitude of everything but the rules. Unlike a threshold on gray levels, it treats
 * dark and light ink alike and ignores shading. Beside a rule only the gradient across the rule is
 * dropped, so a glyph that touches it survives.
 */
export function computeStrokeMap(sheet: GrayImage, masks: RuleMasks): GrayImage {
  const { width, pixels } = sheet;
  const horizontal = masks.horizontalMask.pixels;
  const vertical = masks.verticalMask.pixels;
  const strokes = createImage(sheet);
  const output = strokes.pixels;
  for (let index = 3 * width; index < pixels.length - 3 * width; index++) {
    let gradientX = Math.abs(pixels[index + 1]! - pixels[index - 1]!);
    let gradientY = Math.abs(pixels[index + width]! - pixels[index - width]!);
    if (gradientX > 3 && isNearRule(vertical, index, 1)) gradientX = 0;
    if (gradientY > 3 && isNearRule(horizontal, index, width)) gradientY = 0;
    if (horizontal[index] === 0 && vertical[index] === 0)
      output[index] = Math.max(gradientX, gradientY);
  }
  return strokes;
}

function isNearRule(mask: Uint8Array, index: number, step: number): boolean {
  for (let offset = step; offset <= 3 * step; offset += step) {
    if (mask[index - offset] !== 0 || mask[index + offset] !== 0) return true;
  }
  return false;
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
  masks: RuleMasks,
  clearance = 0,
): Rectangle {
  const { horizontalMask, verticalMask } = masks;
  const { width } = horizontalMask;
  const { left, top, right, bottom } = snapToPixels(rectangle, horizontalMask);
  const rowOffset = Math.floor(getCenterY(rectangle)) * width;
  const column = Math.floor(getCenterX(rectangle));
  const measureSpace = (mask: GrayImage, firstIndex: number, step: number, limit: number) => {
    let distance = 0;
    while (distance < limit + clearance && mask.pixels[firstIndex + distance * step] === 0)
      distance++;
    return Math.max(0, distance - clearance);
  };
  return snapToPixels(
    {
      left: left - measureSpace(verticalMask, rowOffset + left - 1, -1, padding.x),
      right: right + measureSpace(verticalMask, rowOffset + right, 1, padding.x),
      top: top - measureSpace(horizontalMask, (top - 1) * width + column, -width, padding.y),
      bottom: bottom + measureSpace(horizontalMask, bottom * width + column, width, padding.y),
    },
    horizontalMask,
  );
}

import { measureContrast } from "../ocr/crop";
import { getHeight, getWidth, padRectangle, type Rectangle } from "../table/geometry";
import { cropImage, type GrayImage } from "./raster";

const MIN_ASPECT_RATIO = 1.6;
/** Relative to the contrast of the text; the gaps between glyphs stay below it even when blurred. */
const INK_THRESHOLD = 0.55;

/** The largest share of ink on any straight line from end to end through the middle of the text. */
function measureStrikeCoverage(sheet: GrayImage, bounds: Rectangle): number {
  if (getWidth(bounds) < MIN_ASPECT_RATIO * getHeight(bounds)) return 0;
  const { background, contrast } = measureContrast(cropImage(sheet, padRectangle(bounds, 2)));
  const { width, height, pixels } = cropImage(sheet, bounds);
  const ink = pixels.map((level) => Number((level - background) / contrast > INK_THRESHOLD));
  let fewestMisses = Math.ceil(0.4 * width);
  for (let leftY = 0; leftY < height - 1; leftY++) {
    for (let rightY = 0; rightY < height - 1; rightY++) {
      const middle = (leftY + rightY + 2) / 2 / height;
      if (middle < 0.3 || middle > 0.66) continue;
      const slope = (rightY - leftY) / width;
      let missCount = 0;
      for (let x = 2; x < width - 2 && missCount < fewestMisses; x++) {
        const index = Math.round(leftY + slope * x) * width + x;
        if (ink[index] === 0 && ink[index + width] === 0) missCount++;
      }
      fewestMisses = Math.min(fewestMisses, missCount);
    }
  }
  return 1 - fewestMisses / width;
}

export function hasStrikeLine(sheet: GrayImage, bounds: Rectangle): boolean {
  return measureStrikeCoverage(sheet, bounds) >= 0.97;
}

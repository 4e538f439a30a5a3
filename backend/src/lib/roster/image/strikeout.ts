import { measureContrast } from "../ocr/crop";
import {
  getGaps,
  getHeight,
  getLength,
  getWidth,
  padRectangle,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT, type TextBox } from "../table/layout";
import { cropImage, type GrayImage } from "./raster";

const MIN_ASPECT_RATIO = 1.6;
const MIN_WORD_ASPECT_RATIO = 3;
const MIN_COVERAGE = 0.97;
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

function markStruckOut(box: TextBox): TextBox {
  return {
    ...box,
    isStruckOut: true,
    slice(range) {
      const part = box.slice(range);
      return part && markStruckOut(part);
    },
  };
}

/** Marks the text that is struck out. A box with struck and intact words is split between them. */
export function markStrikeouts(sheet: GrayImage, boxes: TextBox[]): TextBox[] {
  return boxes.flatMap((box) => {
    if (getHeight(box) < 0.6 * TEXT_HEIGHT) return [box];
    if (measureStrikeCoverage(sheet, box) >= MIN_COVERAGE) return [markStruckOut(box)];
    // The stroke closes the gaps that it crosses, so struck words form one long word.
    const words = getGaps([
      { start: -Infinity, end: box.left },
      ...box.wordGaps,
      { start: box.right, end: Infinity },
    ]);
    const struck = words.filter(
      (word) =>
        getLength(word) >= MIN_WORD_ASPECT_RATIO * getHeight(box) &&
        words.length > 1 &&
        measureStrikeCoverage(sheet, { ...box, left: word.start, right: word.end }) >= MIN_COVERAGE,
    );
    if (struck.length === 0) return [box];
    const intact = getGaps([
      { start: -Infinity, end: box.left },
      ...struck,
      { start: box.right, end: Infinity },
    ]);
    return [...struck.map(markStruckOut(box).slice), ...intact.map(box.slice)].filter(
      (part) => part !== null,
    );
  });
}

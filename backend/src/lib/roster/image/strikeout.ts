import {
  getFrame,
  getHeight,
  getLength,
  getWidth,
  padRectangle,
  type Interval,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT, type TextBox } from "../table/layout";
import { getQuantile } from "../table/statistics";
import { INK_LEVEL, normalizeInk } from "./ink";
import { cropImage, getLevelQuantile, type GrayImage } from "./raster";

/** Relative to the contrast of the text; the gaps between glyphs stay below it even when blurred. */
const INK_THRESHOLD = 0.45;
// Lengths are in line heights.
const MIN_STROKE_LENGTH = 1.5;
/** Bold glyphs and a hyphen can form an unbroken line of up to this length. */
const MAX_ACCIDENTAL_LENGTH = 2.6;
const MIN_DOUBTFUL_LENGTH = 2.2;
const DOUBTFUL_CONFIDENCE = 0.5;
const MIN_PARTIAL_STROKE_LENGTH = 3.5;
const MAX_STROKE_THICKNESS = 0.35;
const MAX_END_GAP = 0.2;
const MIN_INTACT_LENGTH = 1.5;

interface Stroke extends Interval {
  /** True if both ends stick out of the glyphs, which an accidental line seldom does. */
  hasFreeEnds: boolean;
}

/** The x range of the longest unbroken, straight line of ink through the middle of the text. */
function findLongestStroke(sheet: GrayImage, bounds: Rectangle): Stroke {
  const patch = normalizeInk(cropImage(sheet, padRectangle(bounds, 0, 2)));
  const { width, height, pixels } = cropImage(patch, padRectangle(getFrame(patch), 0, -2));
  // A highlighter tints the middle of the line, and it is that tint which a stroke must exceed.
  const tint = getLevelQuantile(
    cropImage(patch, padRectangle(getFrame(patch), 0, -0.25 * patch.height)),
    0.8,
  );
  const threshold = tint + INK_THRESHOLD * (INK_LEVEL - tint);
  const ink = new Uint8Array(pixels.length);
  for (let index = 0; index + width < ink.length; index++) {
    // Two rows count as one, because a stroke drawn by hand wavers.
    ink[index] = Number(Math.min(pixels[index]!, pixels[index + width]!) < threshold);
  }

  let longest = { start: 0, end: 0 };
  for (let leftY = 0; leftY < height - 1; leftY++) {
    for (let rightY = leftY % 2; rightY < height - 1; rightY += 2) {
      const middleY = (leftY + rightY + 2) / 2 / height;
      if (middleY < 0.3 || middleY > 0.66) continue;
      const slope = (rightY - leftY) / width;
      // A longer stroke cannot fit between two of these probes.
      const hasInk = (x: number) =>
        x >= 0 && x < width && ink[((leftY + 0.5 + slope * x) | 0) * width + x] === 1;
      for (let x = getLength(longest); x < width; x += getLength(longest) + 1) {
        if (!hasInk(x)) continue;
        let start = x;
        while (hasInk(start - 1)) start--;
        while (hasInk(x)) x++;
        if (x - start > getLength(longest)) longest = { start, end: x };
      }
    }
  }
  const isFree = (x: number) => {
    let inkCount = 0;
    for (let y = 0; y < height; y++) inkCount += ink[y * width + x] ?? 0;
    return inkCount <= MAX_STROKE_THICKNESS * height;
  };
  return {
    start: bounds.left + longest.start,
    end: bounds.left + longest.end,
    hasFreeEnds: isFree(longest.start + 2) && isFree(longest.end - 3),
  };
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

/** `markPart` examines the words that `stroke` leaves, which may have strokes of their own. */
function applyStroke(
  box: TextBox,
  stroke: Stroke,
  markPart: (part: TextBox) => TextBox[],
): TextBox[] {
  const height = getHeight(box);
  const length = getLength(stroke) / height;
  // A hyphen has free ends too.
  const isEvident = stroke.hasFreeEnds && !/.-./.test(box.text);
  const remainders = [
    { start: box.left, end: stroke.start },
    { start: stroke.end, end: box.right },
  ];
  if (remainders.every((range) => getLength(range) <= MAX_END_GAP * height)) {
    const mayBeAccidental = !isEvident && box.confidence >= (/\d-\d/.test(box.text) ? 0.7 : 0.95);
    if (length > (mayBeAccidental ? MAX_ACCIDENTAL_LENGTH : MIN_STROKE_LENGTH))
      return [markStruckOut(box)];
  }
  if (length < MIN_DOUBTFUL_LENGTH) return [box];
  if (length < MIN_PARTIAL_STROKE_LENGTH && !isEvident)
    return [{ ...box, confidence: Math.min(box.confidence, DOUBTFUL_CONFIDENCE) }];
  const intact = remainders.filter((range) => getLength(range) >= MIN_INTACT_LENGTH * height);
  if (intact.length === 0) return [markStruckOut(box)];
  const struck = markStruckOut(box).slice(stroke);
  const others = intact.flatMap((range) => box.slice(range) ?? []).flatMap(markPart);
  return struck ? [struck, ...others] : others;
}

/** Marks the text that is struck out. A box with struck and intact words is split between them. */
export function markStrikeouts(sheet: GrayImage, boxes: TextBox[]): TextBox[] {
  const strokes = new Map(
    boxes
      .filter(
        (box) =>
          getHeight(box) >= 0.6 * TEXT_HEIGHT && getWidth(box) > MIN_STROKE_LENGTH * getHeight(box),
      )
      .map((box) => [box, findLongestStroke(sheet, box)]),
  );
  // In a blurred picture glyphs run together, so a stroke must be much longer than is typical.
  const typicalLength = getQuantile([...strokes.values()].map(getLength), 0.4);
  const markBox = (box: TextBox, stroke?: Stroke): TextBox[] =>
    stroke && getLength(stroke) > 1.8 * typicalLength
      ? applyStroke(box, stroke, (part) => markBox(part, findLongestStroke(sheet, part)))
      : [box];
  return boxes.flatMap((box) => markBox(box, strokes.get(box)));
}

import { normalizeInk, PAPER_LEVEL } from "../image/ink";
import { createImage, drawImage, warpImage, type GrayImage } from "../image/raster";
import {
  getCenterY,
  getHeight,
  getWidth,
  type PointTransform,
  type Rectangle,
} from "../table/geometry";
import { FRAME_WIDTH } from "./recognize";

export interface CropArea {
  /** The extent of the ink. */
  bounds: Rectangle;
  /** Contains `bounds`. Pixels outside it, such as rules and other lines, become background. */
  clip: Rectangle;
}

/** Lengths are in pixels of the crop. */
export interface CropStyle {
  /** From 33 to 48. The recognizer's cost is nearly proportional to it. */
  height: number;
  inkHeight: number;
  /** The width of a part of the line that is as long as the line is high. */
  squareWidth: number;
  /** Below 1, it lightens the edges of strokes, which separates characters that touch. */
  gamma: number;
}

export interface LineCrop {
  image: GrayImage;
  /** The x coordinate, in the space of `CropArea`, of the center of a CTC frame. */
  getFrameX(frameIndex: number): number;
}

/** Reads print as accurately as the model's usual height of 48 does. */
export const COMPACT_STYLE: CropStyle = { height: 36, inkHeight: 28, squareWidth: 32, gamma: 1 };
/** Costs twice as much, and reads handwriting better. */
export const ENLARGED_STYLE: CropStyle = { height: 48, inkHeight: 40, squareWidth: 48, gamma: 0.5 };
/** Separates condensed digits that touch. */
export const WIDE_STYLE: CropStyle = { height: 48, inkHeight: 34, squareWidth: 64, gamma: 0.35 };

const SIDE_MARGIN = 8;
const MAX_CROP_WIDTH = 4000;

/** Renders one text line for the recognizer as dark ink on a light background. */
export function cropLine(
  source: GrayImage,
  toSource: PointTransform,
  { bounds, clip }: CropArea,
  { height, inkHeight, squareWidth, gamma }: CropStyle,
): LineCrop {
  const scaleY = inkHeight / getHeight(bounds);
  const scaleX = Math.min(squareWidth / getHeight(bounds), MAX_CROP_WIDTH / getWidth(bounds));
  const inkWidth = getWidth(bounds) * scaleX;
  const width = Math.ceil((inkWidth + 2 * SIDE_MARGIN) / FRAME_WIDTH) * FRAME_WIDTH;
  const originX = bounds.left - (width - inkWidth) / 2 / scaleX;
  const originY = getCenterY(bounds) - height / 2 / scaleY;
  const left = Math.max(0, Math.floor((clip.left - originX) * scaleX));
  const top = Math.max(0, Math.floor((clip.top - originY) * scaleY));
  const right = Math.min(width - 1, Math.ceil((clip.right - originX) * scaleX));
  const bottom = Math.min(height, Math.ceil((clip.bottom - originY) * scaleY));
  const patch = warpImage(source, { width: right - left, height: bottom - top }, ({ x, y }) =>
    toSource({ x: originX + (left + x) / scaleX, y: originY + (top + y) / scaleY }),
  );

  const image = createImage({ width, height });
  image.pixels.fill(PAPER_LEVEL);
  drawImage(image, normalizeInk(patch, gamma), { x: left, y: top });
  return {
    image,
    getFrameX: (frameIndex) => originX + ((frameIndex + 0.5) * FRAME_WIDTH) / scaleX,
  };
}

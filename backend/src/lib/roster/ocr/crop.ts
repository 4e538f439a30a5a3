import { normalizeInk, PAPER_LEVEL } from "../image/ink";
import { createImage, drawImage, warpImage, type GrayImage } from "../image/raster";
import {
  getCenterY,
  getHeight,
  getWidth,
  type PointTransform,
  type Rectangle,
} from "../table/geometry";
import { CROP_HEIGHT, FRAME_WIDTH } from "./recognize";

export interface CropArea {
  /** The extent of the ink. */
  bounds: Rectangle;
  /** Contains `bounds`. Pixels outside it, such as rules and other lines, become background. */
  clip: Rectangle;
}

export interface CropStyle {
  /** The height of the ink in the crop, in pixels. */
  inkHeight: number;
  /** The horizontal scale relative to the vertical scale. */
  stretch: number;
}

export interface LineCrop {
  image: GrayImage;
  /** The x coordinate, in the space of `CropArea`, of the center of a CTC frame. */
  getFrameX(frameIndex: number): number;
}

const SIDE_MARGIN = 8;
const MAX_CROP_WIDTH = 1600;

/** Renders one text line for the recognizer as dark ink on a light background. */
export function cropLine(
  source: GrayImage,
  toSource: PointTransform,
  { bounds, clip }: CropArea,
  style: CropStyle,
): LineCrop {
  const scaleY = style.inkHeight / getHeight(bounds);
  const scaleX = Math.min(scaleY * style.stretch, MAX_CROP_WIDTH / getWidth(bounds));
  const inkWidth = getWidth(bounds) * scaleX;
  const width = Math.ceil((inkWidth + 2 * SIDE_MARGIN) / FRAME_WIDTH) * FRAME_WIDTH;
  const originX = bounds.left - (width - inkWidth) / 2 / scaleX;
  const originY = getCenterY(bounds) - CROP_HEIGHT / 2 / scaleY;
  const left = Math.max(0, Math.floor((clip.left - originX) * scaleX));
  const top = Math.max(0, Math.floor((clip.top - originY) * scaleY));
  const right = Math.min(width - 1, Math.ceil((clip.right - originX) * scaleX));
  const bottom = Math.min(CROP_HEIGHT, Math.ceil((clip.bottom - originY) * scaleY));
  const patch = warpImage(source, { width: right - left, height: bottom - top }, ({ x, y }) =>
    toSource({ x: originX + (left + x) / scaleX, y: originY + (top + y) / scaleY }),
  );

  const image = createImage({ width, height: CROP_HEIGHT });
  image.pixels.fill(PAPER_LEVEL);
  drawImage(image, normalizeInk(patch), { x: left, y: top });
  return {
    image,
    getFrameX: (frameIndex) => originX + ((frameIndex + 0.5) * FRAME_WIDTH) / scaleX,
  };
}

import { createImage, getLevelQuantile, warpImage, type GrayImage } from "../image/raster";
import {
  getCenterY,
  getHeight,
  getWidth,
  type PointTransform,
  type Rectangle,
} from "../table/geometry";
import { clamp } from "../table/statistics";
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
const BACKGROUND_LEVEL = 235;
const INK_LEVEL = 20;
const MIN_CONTRAST = 20;

/** The background level and the signed difference from it to the ink level. */
export function measureContrast(patch: GrayImage): { background: number; contrast: number } {
  const { width, height, pixels } = patch;
  const border = createImage({ width, height: 2 });
  border.pixels.set(pixels.subarray(0, width));
  border.pixels.set(pixels.subarray((height - 1) * width), width);
  const darkest = getLevelQuantile(patch, 0.02);
  const lightest = getLevelQuantile(patch, 0.98);
  const typicalLevel = (getLevelQuantile(border, 0.5) + getLevelQuantile(patch, 0.5)) / 2;
  const isDarkInk = typicalLevel - darkest >= lightest - typicalLevel;
  const background = getLevelQuantile(patch, isDarkInk ? 0.7 : 0.3);
  const contrast = isDarkInk
    ? Math.min(-MIN_CONTRAST, darkest - background)
    : Math.max(MIN_CONTRAST, lightest - background);
  return { background, contrast };
}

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

  const { background, contrast } = measureContrast(patch);
  const gain = (INK_LEVEL - BACKGROUND_LEVEL) / contrast;
  const image = createImage({ width, height: CROP_HEIGHT });
  image.pixels.fill(BACKGROUND_LEVEL);
  for (let y = 0; y < patch.height; y++) {
    for (let x = 0; x < patch.width; x++) {
      const level = BACKGROUND_LEVEL + (patch.pixels[y * patch.width + x]! - background) * gain;
      image.pixels[(top + y) * width + left + x] = clamp(level, 0, 255);
    }
  }
  return {
    image,
    getFrameX: (frameIndex) => originX + ((frameIndex + 0.5) * FRAME_WIDTH) / scaleX,
  };
}

import type { PageRegion } from "@rotapin/core/schemas/roster";
import sharp from "sharp";
import {
  getBounds,
  getCorners,
  getHeight,
  getWidth,
  rotatePoint,
  type PointTransform,
  type Rectangle,
  type Size,
} from "../table/geometry";
import { clamp } from "../table/statistics";
import type { PageImage } from "../types";
import type { ColorImage } from "./raster";

/** A picture or rendered PDF page, and the clockwise quarter turns that make it upright. */
export interface OrientedPage<Picture extends Size = ColorImage> {
  picture: Picture;
  pageIndex: number;
  turnCount: number;
}

const MAX_PAGE_IMAGE_SIDE = 2000;
const JPEG_QUALITY = 82;

/** The turn count for text that reads in the direction `angle`, in radians clockwise. */
export function getTurnCount(angle: number): number {
  return (8 - Math.round(angle / (Math.PI / 2))) % 4;
}

export async function encodePageImage({ picture, turnCount }: OrientedPage): Promise<PageImage> {
  const { pixels, width, height, channels } = picture;
  const { data, info } = await sharp(pixels, { raw: { width, height, channels } })
    .resize(MAX_PAGE_IMAGE_SIDE, MAX_PAGE_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true })
    .rotate(90 * turnCount)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** The region of the page image that shows `rectangle`, which `toPicture` maps to picture pixels. */
export function getPageRegion(
  { picture, pageIndex, turnCount }: OrientedPage<Size>,
  toPicture: PointTransform,
  rectangle: Rectangle,
): PageRegion {
  const bounds = getBounds(
    getCorners(rectangle)
      .map(toPicture)
      .map(({ x, y }) => {
        const turned = rotatePoint(
          { x: x / picture.width - 0.5, y: y / picture.height - 0.5 },
          (turnCount * Math.PI) / 2,
        );
        return { x: clamp(turned.x + 0.5, 0, 1), y: clamp(turned.y + 0.5, 0, 1) };
      }),
  );
  return {
    pageIndex,
    left: bounds.left,
    top: bounds.top,
    width: getWidth(bounds),
    height: getHeight(bounds),
  };
}

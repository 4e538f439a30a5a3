import {
  getCenter,
  getHeight,
  getWidth,
  type PointTransform,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT } from "../table/layout";
import { scaleImage, warpImage, type GrayImage } from "./raster";

/** A resampled part of a source image. */
export interface View {
  image: GrayImage;
  /** Maps pixels of `image` to pixels of the source. */
  toSource: PointTransform;
}

const MAX_SHEET_PIXELS = 7_000_000;

/** Renders `area` of the space that `toSource` maps from, at `scale` pixels per unit. */
export async function renderView(
  source: GrayImage,
  toSource: PointTransform,
  area: Rectangle,
  scale: number,
): Promise<View> {
  const center = getCenter(area);
  const origin = toSource(center);
  const neighbor = toSource({ x: center.x, y: center.y + 1 / scale });
  const zoom = 1 / Math.hypot(neighbor.x - origin.x, neighbor.y - origin.y);
  // Bilinear sampling skips thin lines when it shrinks by much, so the source is filtered first.
  const filtered = zoom < 0.8 ? await scaleImage(source, zoom) : source;
  const size = {
    width: Math.max(1, Math.floor(getWidth(area) * scale)),
    height: Math.max(1, Math.floor(getHeight(area) * scale)),
  };
  const pixelToSource: PointTransform = ({ x, y }) =>
    toSource({ x: area.left + x / scale, y: area.top + y / scale });
  const image = warpImage(filtered, size, (point) => {
    const { x, y } = pixelToSource(point);
    return { x: (x * filtered.width) / source.width, y: (y * filtered.height) / source.height };
  });
  return { image, toSource: pixelToSource };
}

/** The pixels per text height at which to render `area`, which is given in text heights. */
export function getSheetScale(area: Rectangle): number {
  return Math.min(TEXT_HEIGHT, Math.sqrt(MAX_SHEET_PIXELS / (getWidth(area) * getHeight(area))));
}

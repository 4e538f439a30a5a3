import { encodePageImage, getPageRegion, getTurnCount } from "../image/page-image";
import { convertToGray, type ColorImage } from "../image/raster";
import type { ExtractedPage } from "../image/read-page";
import { findRules } from "../image/rules";
import { markStrikeouts } from "../image/strikeout";
import { getSheetScale, renderView } from "../image/view";
import { recoverSheet } from "../table";
import {
  getBounds,
  getCorners,
  getFrame,
  getIntersection,
  getUnion,
  padRectangle,
  rotatePoint,
  type PointTransform,
} from "../table/geometry";
import { checkTextCount } from "../table/layout";
import { getFraction, getMedian, maxBy } from "../table/statistics";
import { createPhraseBox, groupPhrases } from "./phrases";
import type { Glyph } from "./text-layer";
import { removeHiddenWords } from "./visibility";

/** In text heights; includes the borders of a table whose outer cells are empty. */
const SHEET_MARGIN = 8;

/** Recovers the tables of a page from its exact text and from the rules in its rendering. */
export async function readTextPage(
  picture: ColorImage,
  pageIndex: number,
  glyphs: Glyph[],
): Promise<ExtractedPage> {
  const turnCount =
    maxBy([0, 1, 2, 3], (count) =>
      getFraction(glyphs, (glyph) => getTurnCount(glyph.angle) === count),
    ) ?? 0;
  const page = { picture, pageIndex, turnCount };
  const rotation = (turnCount * Math.PI) / 2;
  const textHeight = getMedian(glyphs.map((glyph) => glyph.textHeight));
  const toSheet: PointTransform = ({ x, y }) =>
    rotatePoint({ x: x / textHeight, y: y / textHeight }, rotation);
  const toPicture: PointTransform = ({ x, y }) =>
    rotatePoint({ x: x * textHeight, y: y * textHeight }, -rotation);
  const area = getIntersection(
    padRectangle(getBounds(glyphs.flatMap((glyph) => glyph.corners).map(toSheet)), SHEET_MARGIN),
    getBounds(getCorners(getFrame(picture)).map(toSheet)),
  );
  const scale = getSheetScale(area);
  const view = await renderView(convertToGray(picture), toPicture, area, scale);
  const toView: PointTransform = ({ x, y }) => ({
    x: (x - area.left) * scale,
    y: (y - area.top) * scale,
  });

  const isWatermark = (glyph: Glyph) =>
    Math.abs(Math.sin(2 * glyph.angle)) > 0.2 && glyph.textHeight > 2 * textHeight;
  const placedGlyphs = removeHiddenWords(glyphs, picture)
    .filter((glyph) => !isWatermark(glyph))
    .map(({ text, followsSpace, corners, angle }) => ({
      ...getBounds(corners.map(toSheet).map(toView)),
      text,
      followsSpace,
      isUpright: getTurnCount(angle) === turnCount,
    }));
  const textAreas = groupPhrases(placedGlyphs, []).map(getUnion);
  checkTextCount(textAreas.length);
  const rules = findRules(view.image, textAreas);
  const boxes = markStrikeouts(
    view.image,
    groupPhrases(placedGlyphs, rules.vertical).map(createPhraseBox),
  );
  return {
    sheet: recoverSheet({ boxes, rules }, (rectangle) =>
      getPageRegion(page, view.toSource, rectangle),
    ),
    pageImage: await encodePageImage(page),
  };
}

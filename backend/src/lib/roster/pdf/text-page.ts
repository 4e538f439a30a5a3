import { encodePageImage, getPageRegion, getTurnCount } from "../image/page-image";
import { convertToGray, snapToPixels, type ColorImage } from "../image/raster";
import type { ExtractedPage } from "../image/read-page";
import { findRules } from "../image/rules";
import { hasStrikeLine } from "../image/strikeout";
import { getSheetScale, renderView } from "../image/view";
import { recoverSheet } from "../table";
import {
  getBounds,
  getCorners,
  getFrame,
  getIntersection,
  padRectangle,
  rotatePoint,
  type Point,
  type PointTransform,
} from "../table/geometry";
import { checkTextCount } from "../table/layout";
import { getMedian, maxBy, sumBy } from "../table/statistics";
import type { TextRun } from "./text-layer";
import { joinWords, splitWords } from "./words";

/** The height of a digit as a fraction of the font size. */
const DIGIT_HEIGHT = 0.74;
/** In text heights; includes the borders of a table whose outer cells are empty. */
const SHEET_MARGIN = 8;

function getRunCorners({ origin, angle, width, fontSize }: TextRun): Point[] {
  return getCorners({ left: 0, top: -DIGIT_HEIGHT * fontSize, right: width, bottom: 0 })
    .map((corner) => rotatePoint(corner, angle))
    .map(({ x, y }) => ({ x: origin.x + x, y: origin.y + y }));
}

/** Recovers the tables of a page from its exact text and from the rules in its rendering. */
export async function readTextPage(
  picture: ColorImage,
  pageIndex: number,
  runs: TextRun[],
): Promise<ExtractedPage> {
  checkTextCount(runs.length);
  const turnCount =
    maxBy([0, 1, 2, 3], (count) =>
      sumBy(runs, (run) => (getTurnCount(run.angle) === count ? run.text.length : 0)),
    ) ?? 0;
  const page = { picture, pageIndex, turnCount };
  const rotation = (turnCount * Math.PI) / 2;
  const textHeight = DIGIT_HEIGHT * getMedian(runs.map((run) => run.fontSize));
  const toSheet: PointTransform = ({ x, y }) =>
    rotatePoint({ x: x / textHeight, y: y / textHeight }, rotation);
  const toPicture: PointTransform = ({ x, y }) =>
    rotatePoint({ x: x * textHeight, y: y * textHeight }, -rotation);
  const area = getIntersection(
    padRectangle(getBounds(runs.flatMap(getRunCorners).map(toSheet)), SHEET_MARGIN),
    getBounds(getCorners(getFrame(picture)).map(toSheet)),
  );
  const scale = getSheetScale(area);
  const view = await renderView(convertToGray(picture), toPicture, area, scale);
  const toView: PointTransform = ({ x, y }) => ({
    x: (x - area.left) * scale,
    y: (y - area.top) * scale,
  });

  const lines = runs
    // Diagonal text is a watermark.
    .filter(
      (run) =>
        Math.abs(Math.sin(2 * run.angle)) < 0.2 || DIGIT_HEIGHT * run.fontSize < 2 * textHeight,
    )
    .map((run) => ({ ...getBounds(getRunCorners(run).map(toSheet).map(toView)), text: run.text }));
  const rules = findRules(view.image, lines);
  const boxes = joinWords(lines.flatMap(splitWords), rules.vertical, (bounds) =>
    hasStrikeLine(view.image, snapToPixels(bounds, view.image)),
  );
  return {
    sheet: recoverSheet({ boxes, rules }, (rectangle) =>
      getPageRegion(page, view.toSource, rectangle),
    ),
    pageImage: await encodePageImage(page),
  };
}

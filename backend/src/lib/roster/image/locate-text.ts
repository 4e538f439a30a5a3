import { detectText } from "../ocr/detect";
import { getCenter, getCenterX, getCenterY, getHeight, getWidth } from "../table/geometry";
import type { Rules } from "../table/layout";
import { getFraction, getMedian } from "../table/statistics";
import type { OrientedBox } from "./components";
import { resizeImage, scaleImage, type GrayImage } from "./raster";
import { rectifySheet } from "./rectify";
import { findRules, type MaskedRules } from "./rules";
import { estimateTextAreas, findSegments, isDash, type Segment } from "./segments";
import type { TextSurvey } from "./survey";
import type { View } from "./view";

/** The rectified sheet, and its rules and text in the pixels of `view`. */
interface LocatedText {
  view: View;
  rules: MaskedRules;
  segments: Segment[];
}

/** The detector needs fewer pixels per text line than the search for rules does. */
const DETECTION_SCALE = 0.7;

/** A grid with this many rules in each direction was rectified well, whatever the survey missed. */
const MIN_GRID_RULE_COUNT = 5;

async function segmentSheet(source: GrayImage, survey: TextSurvey): Promise<LocatedText> {
  const view = await rectifySheet(source, survey);
  const textMap = await resizeImage(
    await detectText(await scaleImage(view.image, DETECTION_SCALE)),
    view.image,
  );
  const rules = findRules(view.image, estimateTextAreas(view.image, textMap));
  return { view, rules, segments: findSegments(view.image, textMap, rules) };
}

function isGrid({ horizontal, vertical }: Rules, segments: Segment[]): boolean {
  const x = getMedian(segments.map(getCenterX));
  const y = getMedian(segments.map(getCenterY));
  const rows = horizontal.filter((rule) => rule.start < x && x < rule.end);
  const columns = vertical.filter(
    ({ start, end, position }) =>
      start < y &&
      y < end &&
      getFraction(rows, (row) => row.start < position && position < row.end) > 0.5,
  );
  return Math.min(rows.length, columns.length) >= MIN_GRID_RULE_COUNT;
}

/** The center line of `segment` in the source image. */
function convertToSourceLine(segment: Segment, { toSource }: View): OrientedBox {
  const y = getCenterY(segment);
  const from = toSource({ x: segment.left, y });
  const to = toSource({ x: segment.right, y });
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return {
    center: toSource(getCenter(segment)),
    angle: Math.atan2(to.y - from.y, to.x - from.x) + segment.angle,
    length,
    thickness: (length * getHeight(segment)) / getWidth(segment),
  };
}

export async function locateText(source: GrayImage, survey: TextSurvey): Promise<LocatedText> {
  const first = await segmentSheet(source, survey);
  // If the survey missed most of the text, the geometry is fitted again to all of it.
  const lines = first.segments
    .filter((segment) => !isDash(segment))
    .map((segment) => convertToSourceLine(segment, first.view));
  const needsRefit = lines.length > 2 * survey.lines.length && !isGrid(first.rules, first.segments);
  return needsRefit ? segmentSheet(source, { ...survey, lines }) : first;
}

import { detectText } from "../ocr/detect";
import { createLexicon } from "../ocr/reading";
import type { ExtractionHints, Sheet } from "../sheet";
import { recoverSheet } from "../table";
import { checkTextCount } from "../table/layout";
import type { PageImage } from "../types";
import { encodePageImage, getPageRegion, getTurnCount, type OrientedPage } from "./page-image";
import { convertToGray, resizeImage, scaleImage, type ColorImage, type GrayImage } from "./raster";
import { rectifySheet } from "./rectify";
import { findRules } from "./rules";
import { estimateTextAreas, findSegments } from "./segments";
import { markStrikeouts } from "./strikeout";
import { surveyText, type TextSurvey } from "./survey";
import { readSegments } from "./text-boxes";

export interface ExtractedPage {
  sheet: Sheet;
  pageImage: PageImage;
}

/** The detector needs fewer pixels per text line than the search for rules does. */
const DETECTION_SCALE = 0.7;

async function readSheet(
  page: OrientedPage,
  source: GrayImage,
  survey: TextSurvey,
  hints: ExtractionHints,
): Promise<Sheet> {
  const view = await rectifySheet(source, survey);
  const textMap = await resizeImage(
    await detectText(await scaleImage(view.image, DETECTION_SCALE)),
    view.image,
  );
  const rules = findRules(view.image, estimateTextAreas(view.image, textMap));
  const segments = findSegments(view.image, textMap, rules);
  checkTextCount(segments.length);
  const boxes = markStrikeouts(
    view.image,
    await readSegments(source, view, rules, segments, createLexicon(hints)),
  );
  return recoverSheet({ boxes, rules }, (rectangle) =>
    getPageRegion(page, view.toSource, rectangle),
  );
}

/** Reads a photo, screenshot or scanned page by OCR. */
export async function readPage(
  picture: ColorImage,
  pageIndex: number,
  hints: ExtractionHints,
): Promise<ExtractedPage> {
  const source = convertToGray(picture);
  const survey = await surveyText(source);
  const page = { picture, pageIndex, turnCount: getTurnCount(survey?.angle ?? 0) };
  const [pageImage, sheet] = await Promise.all([
    encodePageImage(page),
    survey ? readSheet(page, source, survey, hints) : { name: null, tables: [], captions: [] },
  ]);
  return { sheet, pageImage };
}

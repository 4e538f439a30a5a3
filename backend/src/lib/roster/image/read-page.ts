import type { ExtractionHints, Sheet } from "../sheet";
import { recoverSheet } from "../table";
import type { PageImage } from "../types";
import { locateText } from "./locate-text";
import { encodePageImage, getPageRegion, getTurnCount, type OrientedPage } from "./page-image";
import { convertToGray, type ColorImage, type GrayImage } from "./raster";
import { markStrikeouts } from "./strikeout";
import { surveyText, type TextSurvey } from "./survey";
import { readSegments } from "./text-boxes";

export interface ExtractedPage {
  sheet: Sheet;
  pageImage: PageImage;
}

async function readSheet(
  page: OrientedPage,
  source: GrayImage,
  survey: TextSurvey,
  hints: ExtractionHints,
): Promise<Sheet> {
  const { view, rules, segments } = await locateText(source, survey);
  const boxes = markStrikeouts(
    view.image,
    await readSegments({ source, view, masks: rules }, segments, hints),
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

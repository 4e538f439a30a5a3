import type { ExtractionHints, Sheet } from "../sheet";
import { recoverSheet } from "../table";
import type { PageImage } from "../types";
import { locateText } from "./locate-text";
import { encodePageImage, getPageRegion, getTurnCount } from "./page-image";
import { convertToGray, type ColorImage, type GrayImage } from "./raster";
import { markStrikeouts } from "./strikeout";
import { surveyText, type TextSurvey } from "./survey";
import { readSegments } from "./text-boxes";

export interface ExtractedPage {
  sheet: Sheet;
  pageImage: PageImage;
}

/** What is known of a page once its colors are no longer needed. */
interface SurveyedPage {
  source: GrayImage;
  survey: TextSurvey | null;
  turnCount: number;
  pageImage: Promise<PageImage>;
}

async function surveyPage(picture: ColorImage, pageIndex: number): Promise<SurveyedPage> {
  const source = convertToGray(picture);
  const survey = await surveyText(source);
  const turnCount = getTurnCount(survey?.angle ?? 0);
  return {
    source,
    survey,
    turnCount,
    pageImage: encodePageImage({ picture, pageIndex, turnCount }),
  };
}

async function readSheet(
  { source, survey, turnCount }: SurveyedPage,
  pageIndex: number,
  hints: ExtractionHints,
): Promise<Sheet> {
  if (!survey) return { name: null, tables: [], captions: [] };
  const { view, rules, segments } = await locateText(source, survey);
  const boxes = markStrikeouts(
    view.image,
    await readSegments({ source, view, mask: rules.mask }, segments, hints),
  );
  return recoverSheet({ boxes, rules }, (rectangle) =>
    getPageRegion({ picture: source, pageIndex, turnCount }, view.toSource, rectangle),
  );
}

/** Reads a photo, screenshot or scanned page by OCR. */
export function readPage(
  picture: ColorImage,
  pageIndex: number,
  hints: ExtractionHints,
): Promise<ExtractedPage> {
  // An async function would retain `picture`, up to 39 MB, until the whole sheet is read.
  return surveyPage(picture, pageIndex).then(async (page) => {
    const [pageImage, sheet] = await Promise.all([
      page.pageImage,
      readSheet(page, pageIndex, hints),
    ]);
    return { sheet, pageImage };
  });
}

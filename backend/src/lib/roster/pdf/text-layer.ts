import { getResolvedPDFJS, type getDocumentProxy } from "unpdf";
import { containsPoint, getFrame, type Point } from "../table/geometry";
import { getFraction } from "../table/statistics";

export type TextDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type TextPage = Awaited<ReturnType<TextDocument["getPage"]>>;

/** Text that a PDF draws in one piece, in pixels of the rendered page. */
export interface TextRun {
  text: string;
  /** The start of the baseline. */
  origin: Point;
  /** The reading direction, in radians clockwise. */
  angle: number;
  width: number;
  fontSize: number;
}

/** A page with a large image and less text than this is a picture with a heading or a stamp. */
const MIN_TEXT_LENGTH_BESIDE_IMAGE = 250;
const LARGE_IMAGE_PIXELS = 200_000;
const INVISIBLE_RENDERING_MODE = 3;
const MAX_UNMAPPED_FRACTION = 0.1;

async function isPicturePage(page: TextPage, textLength: number): Promise<boolean> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const listArguments = (operator: number) =>
    argsArray.filter((_, index) => fnArray[index] === operator);
  const hasLargeImage = listArguments(OPS.paintImageXObject).some(
    ([, width, height]) => width * height >= LARGE_IMAGE_PIXELS,
  );
  // The invisible text of a scan comes from an OCR engine that states no confidence.
  const hasInvisibleText = listArguments(OPS.setTextRenderingMode).some(
    ([mode]) => mode === INVISIBLE_RENDERING_MODE,
  );
  page.cleanup();
  return hasInvisibleText || (hasLargeImage && textLength < MIN_TEXT_LENGTH_BESIDE_IMAGE);
}

/** The text of a page rendered `pixelWidth` pixels wide, or null if the page needs OCR. */
export async function readTextLayer(
  document: TextDocument,
  pageIndex: number,
  pixelWidth: number,
): Promise<TextRun[] | null> {
  const page = await document.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
  const toPixels = (pageX: number, pageY: number): Point => {
    const [x, y] = viewport.convertToViewportPoint(pageX, pageY);
    return { x, y };
  };
  const scale = viewport.scale * viewport.userUnit;
  const runs = (await page.getTextContent()).items.flatMap((item): TextRun[] => {
    if (!("str" in item) || item.str.trim() === "" || item.width <= 0) return [];
    const [directionX, directionY, upX, upY, x, y] = item.transform;
    const origin = toPixels(x, y);
    const ahead = toPixels(x + directionX, y + directionY);
    if (!containsPoint(getFrame(viewport), origin)) return [];
    return [
      {
        text: item.str.normalize("NFKC"),
        origin,
        angle: Math.atan2(ahead.y - origin.y, ahead.x - origin.x),
        width: item.width * scale,
        fontSize: Math.hypot(upX, upY) * scale,
      },
    ];
  });
  // A font without a Unicode mapping yields control and private-use characters.
  const characters = runs.flatMap((run) => [...run.text]);
  const isUnmapped =
    getFraction(characters, (character) => /[\p{C}\uFFFD]/u.test(character)) >
    MAX_UNMAPPED_FRACTION;
  return runs.length === 0 || isUnmapped || (await isPicturePage(page, characters.length))
    ? null
    : runs;
}

import { RosterFileError } from "../errors";
import { readPage, type ExtractedPage } from "../image/read-page";
import type { ExtractedDocument, ExtractionHints } from "../sheet";
import type { Size } from "../table/geometry";
import {
  createCorruptPdfError,
  flattenPage,
  getPageSize,
  renderPage,
  withDocument,
  withPage,
  type PdfHandle,
} from "./pdfium";
import { readTextLayer } from "./text-layer";
import { readTextPage } from "./text-page";

const MAX_PAGE_COUNT = 20;
const MAX_PAGE_SIDE_CENTIMETERS = 200;
const POINTS_PER_CENTIMETER = 72 / 2.54;
/** About 230 dots per inch for A4 and US Letter. */
const RENDERED_PIXEL_COUNT = 5_000_000;
const MAX_RENDERED_SIDE = 6000;

/** The pixel size at which to render each page. Throws if the document exceeds a limit. */
function listRenderSizes(document: PdfHandle): Size[] {
  const pageCount = document.library.FPDF_GetPageCount(document.pointer);
  if (pageCount === 0) throw createCorruptPdfError();
  if (pageCount > MAX_PAGE_COUNT) {
    throw new RosterFileError(
      "FILE_TOO_LARGE",
      `This PDF has ${pageCount} pages. Send at most ${MAX_PAGE_COUNT} at a time.`,
    );
  }
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const { width, height } = getPageSize(document, pageIndex);
    if (!(width * height > 0)) throw createCorruptPdfError();
    const longSide = Math.max(width, height);
    if (longSide > MAX_PAGE_SIDE_CENTIMETERS * POINTS_PER_CENTIMETER) {
      throw new RosterFileError(
        "FILE_TOO_LARGE",
        `Page ${pageIndex + 1} of this PDF is over ${MAX_PAGE_SIDE_CENTIMETERS} cm long. Export it at a smaller paper size.`,
      );
    }
    const scale = Math.min(
      Math.sqrt(RENDERED_PIXEL_COUNT / (width * height)),
      MAX_RENDERED_SIDE / longSide,
    );
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  });
}

/** Extracts one sheet per page: from the page's own text where it has any, otherwise by OCR. */
export function extractPdfDocument(
  bytes: Uint8Array,
  hints: ExtractionHints,
): Promise<ExtractedDocument> {
  return withDocument(bytes, async (document) => {
    const pages: ExtractedPage[] = [];
    for (const [pageIndex, size] of listRenderSizes(document).entries()) {
      withPage(document, pageIndex, flattenPage);
      const { picture, glyphs } = withPage(document, pageIndex, (page) => ({
        glyphs: readTextLayer(page, size),
        picture: renderPage(page, size),
      }));
      pages.push(
        await (glyphs
          ? readTextPage(picture, pageIndex, glyphs)
          : readPage(picture, pageIndex, hints)),
      );
    }
    return {
      sheets: pages.map((page) => page.sheet),
      pageImages: pages.map((page) => page.pageImage),
    };
  });
}
